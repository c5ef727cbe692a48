package membership

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/api"
	"matspot/server/internal/gymview"
	"matspot/server/internal/postgres"
)

// applicant is a user who asks to join Gym. State is empty when they never have before.
type applicant struct {
	Gym              gymview.LockedGym
	DisplayName      string
	State            api.MembershipState
	RemovedByAdminAt *time.Time
}

// LockUser locks userID against account deletion and returns its display name.
func LockUser(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) (string, error) {
	var displayName string
	err := tx.QueryRow(ctx,
		`SELECT display_name FROM users WHERE id = $1 AND deletion_requested_at IS NULL FOR NO KEY UPDATE`, userID,
	).Scan(&displayName)
	if errors.Is(err, pgx.ErrNoRows) {
		return "", ErrUserDeleted
	}
	if err != nil {
		return "", fmt.Errorf("lock user %s: %w", userID, err)
	}
	return displayName, nil
}

// lockUserGyms locks the gyms at which userID has an active or pending membership.
func lockUserGyms(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error {
	_, err := tx.Exec(ctx, `
		SELECT FROM gyms
		WHERE id IN (SELECT gym_id FROM memberships WHERE user_id = $1 AND state IN ('active', 'pending'))
		ORDER BY id
		FOR NO KEY UPDATE`, userID)
	if err != nil {
		return fmt.Errorf("lock gyms of user %s: %w", userID, err)
	}
	return nil
}

// lockMember locks the gym of membershipID, and reads the member again under that lock.
func lockMember(ctx context.Context, tx *postgres.Tx, membershipID uuid.UUID) (gymview.LockedGym, api.Member, error) {
	member, err := getMember(ctx, tx, membershipID)
	if err != nil {
		return gymview.LockedGym{}, member, err
	}
	gym, err := gymview.LockGym(ctx, tx, member.GymID)
	if err != nil {
		return gym, member, err
	}
	member, err = getMember(ctx, tx, membershipID)
	return gym, member, err
}

// lockApplicant locks gymID and userID, and reads the user's earlier membership under those locks.
func lockApplicant(ctx context.Context, tx *postgres.Tx, userID, gymID uuid.UUID) (result applicant, err error) {
	if result.Gym, err = gymview.LockGym(ctx, tx, gymID); err != nil {
		return result, err
	}
	if result.DisplayName, err = LockUser(ctx, tx, userID); err != nil {
		return result, err
	}
	err = tx.QueryRow(ctx,
		`SELECT state, removed_by_admin_at FROM memberships WHERE user_id = $1 AND gym_id = $2`, userID, gymID,
	).Scan(&result.State, &result.RemovedByAdminAt)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return result, fmt.Errorf("read membership state of user %s at gym %s: %w", userID, gymID, err)
	}
	return result, nil
}
