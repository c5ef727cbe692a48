package account

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/api"
	"matspot/server/internal/auth"
	"matspot/server/internal/postgres"
)

func updateProfile(ctx context.Context, db postgres.Querier, userID uuid.UUID, request api.UpdateAccountRequest) error {
	_, err := db.Exec(ctx, `
		UPDATE users SET
			display_name = coalesce($2, display_name),
			language = coalesce($3, language),
			muted_notification_categories = coalesce($4, muted_notification_categories),
			reminder_lead_min = coalesce($5, reminder_lead_min)
		WHERE id = $1 AND deletion_requested_at IS NULL`,
		userID, request.DisplayName, request.Language, request.MutedNotificationCategories, request.ReminderLeadMin)
	if err != nil {
		return fmt.Errorf("update profile of user %s: %w", userID, err)
	}
	return nil
}

// swapPhotoURL sets photo_url and returns its previous value.
func swapPhotoURL(ctx context.Context, db postgres.Querier, userID uuid.UUID, photoURL *string) (*string, error) {
	var previousURL *string
	err := db.QueryRow(ctx, `
		UPDATE users SET photo_url = $2
		FROM (SELECT photo_url FROM users WHERE id = $1 AND deletion_requested_at IS NULL FOR NO KEY UPDATE) AS previous
		WHERE id = $1
		RETURNING previous.photo_url`,
		userID, photoURL,
	).Scan(&previousURL)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, auth.ErrAccountNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("update photo of user %s: %w", userID, err)
	}
	return previousURL, nil
}
