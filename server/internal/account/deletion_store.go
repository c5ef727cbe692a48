package account

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/internal/postgres"
)

type deletedUser struct {
	ID       uuid.UUID
	PhotoURL *string
}

// lockFamily locks the gyms, users and memberships of guardianID and its child
// profiles. Locking them one profile at a time would violate the lock order.
func lockFamily(ctx context.Context, tx *postgres.Tx, guardianID uuid.UUID) error {
	const (
		familyUsers       = `users WHERE id = $1 OR guardian_id = $1`
		familyMemberships = `memberships WHERE state IN ('active', 'pending') AND user_id IN (SELECT id FROM ` + familyUsers + `)`
	)
	batch := &pgx.Batch{}
	batch.Queue(`SELECT FROM gyms WHERE id IN (SELECT gym_id FROM `+familyMemberships+`) ORDER BY id FOR NO KEY UPDATE`, guardianID)
	batch.Queue(`SELECT FROM `+familyUsers+` ORDER BY id FOR NO KEY UPDATE`, guardianID)
	batch.Queue(`SELECT FROM `+familyMemberships+` ORDER BY id FOR NO KEY UPDATE`, guardianID)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("lock family of user %s: %w", guardianID, err)
	}
	return nil
}

func listChildIDs(ctx context.Context, db postgres.Querier, guardianID uuid.UUID) ([]uuid.UUID, error) {
	childIDs, err := postgres.QueryRows(ctx, db, pgx.RowTo[uuid.UUID],
		`SELECT id FROM users WHERE guardian_id = $1 AND deletion_requested_at IS NULL ORDER BY created_at, id`, guardianID)
	if err != nil {
		return nil, fmt.Errorf("list child profiles of user %s: %w", guardianID, err)
	}
	return childIDs, nil
}

func markUserDeleted(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, now time.Time) error {
	if _, err := tx.Exec(ctx, `UPDATE users SET display_name = '', deletion_requested_at = $2 WHERE id = $1`, userID, now); err != nil {
		return fmt.Errorf("mark user %s as deleted: %w", userID, err)
	}
	return nil
}

// listDeletedUsers lists child profiles first, because deleteUser skips a guardian who has any.
func listDeletedUsers(ctx context.Context, db postgres.Querier, deletedBefore time.Time) ([]deletedUser, error) {
	users, err := postgres.QueryRows(ctx, db, pgx.RowToStructByPos[deletedUser],
		`SELECT id, photo_url FROM users WHERE deletion_requested_at <= $1 ORDER BY guardian_id NULLS LAST, id`, deletedBefore)
	if err != nil {
		return nil, fmt.Errorf("list deleted users: %w", err)
	}
	return users, nil
}

// deleteUser relies on the foreign keys to users, each of which cascades or sets null. It skips a
// guardian who still has a child profile, whose photo file the cascade would orphan.
func deleteUser(ctx context.Context, db postgres.Querier, userID uuid.UUID) error {
	_, err := db.Exec(ctx, `DELETE FROM users WHERE id = $1 AND NOT EXISTS (SELECT FROM users WHERE guardian_id = $1)`, userID)
	if err != nil {
		return fmt.Errorf("delete user %s: %w", userID, err)
	}
	return nil
}
