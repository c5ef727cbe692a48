package membership

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/api"
	"matspot/server/internal/pagination"
	"matspot/server/internal/postgres"
)

const inviteCodeColumns = `id, gym_id, code, max_uses, uses, expires_at, revoked, created_at`

func scanInviteCode(row pgx.Row, now time.Time) (api.InviteCode, error) {
	var inviteCode api.InviteCode
	err := row.Scan(&inviteCode.ID, &inviteCode.GymID, &inviteCode.Code, &inviteCode.MaxUses,
		&inviteCode.Uses, &inviteCode.ExpiresAt, &inviteCode.Revoked, &inviteCode.CreatedAt)
	inviteCode.Status = getInviteCodeStatus(inviteCode, now)
	return inviteCode, err
}

func insertInviteCode(ctx context.Context, tx *postgres.Tx, inviteCode api.InviteCode) (api.InviteCode, error) {
	row := tx.QueryRow(ctx, `
		INSERT INTO invite_codes (gym_id, code, max_uses, expires_at, created_at) VALUES ($1, $2, $3, $4, $5)
		RETURNING `+inviteCodeColumns,
		inviteCode.GymID, inviteCode.Code, inviteCode.MaxUses, inviteCode.ExpiresAt, inviteCode.CreatedAt)
	inserted, err := scanInviteCode(row, inviteCode.CreatedAt)
	if err != nil {
		return inserted, fmt.Errorf("insert invite code of gym %s: %w", inviteCode.GymID, err)
	}
	return inserted, nil
}

func listInviteCodes(
	ctx context.Context, db postgres.Querier, gymID uuid.UUID, before pagination.TimeKey, limit int, now time.Time,
) ([]api.InviteCode, error) {
	scanRow := func(row pgx.CollectableRow) (api.InviteCode, error) { return scanInviteCode(row, now) }
	return postgres.QueryRows(ctx, db, scanRow, `
		SELECT `+inviteCodeColumns+` FROM invite_codes
		WHERE gym_id = $1 AND (created_at, id) < ($2, $3)
		ORDER BY created_at DESC, id DESC
		LIMIT $4`, gymID, before.Time, before.ID, limit)
}

// getInviteCodeByCode returns ErrInvalidInviteCode for an unknown code.
func getInviteCodeByCode(ctx context.Context, db postgres.Querier, code string, now time.Time) (api.InviteCode, error) {
	inviteCode, err := scanInviteCode(db.QueryRow(ctx, `SELECT `+inviteCodeColumns+` FROM invite_codes WHERE code = $1`, code), now)
	if errors.Is(err, pgx.ErrNoRows) {
		return inviteCode, ErrInvalidInviteCode
	}
	if err != nil {
		return inviteCode, fmt.Errorf("read invite code: %w", err)
	}
	return inviteCode, nil
}

func getInviteCodeGymID(ctx context.Context, db postgres.Querier, inviteCodeID uuid.UUID) (uuid.UUID, error) {
	var gymID uuid.UUID
	err := db.QueryRow(ctx, `SELECT gym_id FROM invite_codes WHERE id = $1`, inviteCodeID).Scan(&gymID)
	if errors.Is(err, pgx.ErrNoRows) {
		return gymID, ErrInviteCodeNotFound
	}
	if err != nil {
		return gymID, fmt.Errorf("read invite code %s: %w", inviteCodeID, err)
	}
	return gymID, nil
}

// consumeInviteCode counts one use, and returns ErrInvalidInviteCode unless the code is active at now.
func consumeInviteCode(ctx context.Context, tx *postgres.Tx, inviteCodeID uuid.UUID, now time.Time) error {
	result, err := tx.Exec(ctx, `
		UPDATE invite_codes SET uses = uses + 1
		WHERE id = $1 AND NOT revoked
			AND (expires_at IS NULL OR expires_at > $2)
			AND (max_uses IS NULL OR uses < max_uses)`, inviteCodeID, now)
	if err != nil {
		return fmt.Errorf("consume invite code %s: %w", inviteCodeID, err)
	}
	if result.RowsAffected() == 0 {
		return ErrInvalidInviteCode
	}
	return nil
}

func revokeInviteCode(ctx context.Context, tx *postgres.Tx, inviteCodeID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `UPDATE invite_codes SET revoked = true WHERE id = $1`, inviteCodeID); err != nil {
		return fmt.Errorf("revoke invite code %s: %w", inviteCodeID, err)
	}
	return nil
}

func revokeGymInviteCodes(ctx context.Context, tx *postgres.Tx, gymID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `UPDATE invite_codes SET revoked = true WHERE gym_id = $1`, gymID); err != nil {
		return fmt.Errorf("revoke invite codes of gym %s: %w", gymID, err)
	}
	return nil
}
