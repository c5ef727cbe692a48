package family

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/api"
	"matspot/server/internal/account"
	"matspot/server/internal/postgres"
)

func requireChildProfile(ctx context.Context, db postgres.Querier, guardianID, childID uuid.UUID) error {
	var exists bool
	err := db.QueryRow(ctx,
		`SELECT EXISTS (SELECT FROM users WHERE id = $1 AND guardian_id = $2 AND deletion_requested_at IS NULL)`,
		childID, guardianID,
	).Scan(&exists)
	if err != nil {
		return fmt.Errorf("check guardian of user %s: %w", childID, err)
	}
	if !exists {
		return account.ErrChildProfileNotFound
	}
	return nil
}

func listChildProfiles(ctx context.Context, db postgres.Querier, guardianID uuid.UUID) ([]api.ChildProfile, error) {
	children, err := postgres.QueryRows(ctx, db, pgx.RowToStructByName[api.ChildProfile], `
		SELECT id, display_name, photo_url FROM users
		WHERE guardian_id = $1 AND deletion_requested_at IS NULL
		ORDER BY created_at, display_name, id`, guardianID)
	if err != nil {
		return nil, fmt.Errorf("list child profiles of user %s: %w", guardianID, err)
	}
	return children, nil
}

func insertChildProfile(
	ctx context.Context, tx *postgres.Tx, guardianID uuid.UUID, displayName string, now time.Time,
) (api.ChildProfile, error) {
	child := api.ChildProfile{DisplayName: displayName}
	err := tx.QueryRow(ctx,
		`INSERT INTO users (guardian_id, display_name, created_at) VALUES ($1, $2, $3) RETURNING id`,
		guardianID, displayName, now,
	).Scan(&child.ID)
	if err != nil {
		return api.ChildProfile{}, fmt.Errorf("insert child profile of user %s: %w", guardianID, err)
	}
	return child, nil
}

func updateDisplayName(ctx context.Context, db postgres.Querier, childID uuid.UUID, displayName string) (api.ChildProfile, error) {
	child := api.ChildProfile{ID: childID, DisplayName: displayName}
	err := db.QueryRow(ctx,
		`UPDATE users SET display_name = $2 WHERE id = $1 AND deletion_requested_at IS NULL RETURNING photo_url`,
		childID, displayName,
	).Scan(&child.PhotoURL)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.ChildProfile{}, account.ErrChildProfileNotFound
	}
	if err != nil {
		return api.ChildProfile{}, fmt.Errorf("rename child profile %s: %w", childID, err)
	}
	return child, nil
}
