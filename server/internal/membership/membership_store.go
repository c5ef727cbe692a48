package membership

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/api"
	"matspot/server/internal/gymview"
	"matspot/server/internal/postgres"
)

const selectMembershipsSQL = `
	SELECT ` + gymview.Columns + `, m.id, m.gym_id, m.user_id, m.role, m.state, m.joined_at,
		m.role = 'admin' AND NOT EXISTS (
			SELECT FROM memberships other
			WHERE other.gym_id = m.gym_id AND other.state = 'active' AND other.role = 'admin' AND other.id <> m.id
		)
	FROM memberships m
	JOIN gyms g ON g.id = m.gym_id
	WHERE m.user_id = $1 AND m.state IN ('active', 'pending')`

func listMemberships(ctx context.Context, db postgres.Querier, userID uuid.UUID, now time.Time) ([]api.Membership, error) {
	scanRow := func(row pgx.CollectableRow) (api.Membership, error) { return scanMembership(row, now) }
	return postgres.QueryRows(ctx, db, scanRow, selectMembershipsSQL+` ORDER BY m.joined_at, m.id`, userID)
}

func getMembership(ctx context.Context, db postgres.Querier, userID, gymID uuid.UUID, now time.Time) (api.Membership, error) {
	membership, err := scanMembership(db.QueryRow(ctx, selectMembershipsSQL+` AND m.gym_id = $2`, userID, gymID), now)
	if err != nil {
		return membership, fmt.Errorf("read membership of user %s at gym %s: %w", userID, gymID, err)
	}
	return membership, nil
}

func scanMembership(row pgx.Row, now time.Time) (api.Membership, error) {
	var membership api.Membership
	gym, err := gymview.ScanGym(row, now, &membership.ID, &membership.GymID, &membership.UserID,
		&membership.Role, &membership.State, &membership.JoinedAt, &membership.IsLastAdmin)
	membership.Gym = gym
	return membership, err
}

func listAdminUserIDs(ctx context.Context, db postgres.Querier, gymID uuid.UUID) ([]uuid.UUID, error) {
	return postgres.QueryRows(ctx, db, pgx.RowTo[uuid.UUID],
		`SELECT user_id FROM memberships WHERE gym_id = $1 AND state = 'active' AND role = 'admin'`, gymID)
}

// upsertMembership keeps removed_by_admin_at until the membership is active again.
func upsertMembership(
	ctx context.Context, tx *postgres.Tx, userID, gymID uuid.UUID, role api.Role, state api.MembershipState, now time.Time,
) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO memberships AS existing (user_id, gym_id, role, state, joined_at) VALUES ($1, $2, $3, $4, $5)
		ON CONFLICT (user_id, gym_id) DO UPDATE SET
			role = excluded.role,
			state = excluded.state,
			joined_at = excluded.joined_at,
			removed_by_admin_at = CASE WHEN excluded.state <> 'active' THEN existing.removed_by_admin_at END`,
		userID, gymID, role, state, now)
	if err != nil {
		return fmt.Errorf("save membership of user %s at gym %s: %w", userID, gymID, err)
	}
	return nil
}

func updateRole(ctx context.Context, tx *postgres.Tx, membershipID uuid.UUID, role api.Role) error {
	if _, err := tx.Exec(ctx, `UPDATE memberships SET role = $2 WHERE id = $1`, membershipID, role); err != nil {
		return fmt.Errorf("set role of membership %s to %s: %w", membershipID, role, err)
	}
	return nil
}

func updateState(ctx context.Context, tx *postgres.Tx, membershipID uuid.UUID, state api.MembershipState) error {
	if _, err := tx.Exec(ctx, `UPDATE memberships SET state = $2 WHERE id = $1`, membershipID, state); err != nil {
		return fmt.Errorf("set state of membership %s to %s: %w", membershipID, state, err)
	}
	return nil
}

func recordRemovalByAdmin(ctx context.Context, tx *postgres.Tx, membershipID uuid.UUID, now time.Time) error {
	if _, err := tx.Exec(ctx, `UPDATE memberships SET removed_by_admin_at = $2 WHERE id = $1`, membershipID, now); err != nil {
		return fmt.Errorf("record removal of membership %s: %w", membershipID, err)
	}
	return nil
}

// removeGymMemberships ends the active and pending memberships of gymID and returns their user ids.
func removeGymMemberships(ctx context.Context, tx *postgres.Tx, gymID uuid.UUID) ([]uuid.UUID, error) {
	return postgres.QueryRows(ctx, tx, pgx.RowTo[uuid.UUID], `
		UPDATE memberships SET state = 'removed'
		WHERE gym_id = $1 AND state IN ('active', 'pending')
		RETURNING user_id`, gymID)
}
