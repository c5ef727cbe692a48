package gym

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

func getVisibleGym(ctx context.Context, db postgres.Querier, userID, gymID uuid.UUID, now time.Time) (api.Gym, error) {
	row := db.QueryRow(ctx, `
		SELECT `+gymview.Columns+` FROM gyms g
		WHERE g.id = $1
			AND (g.is_listed OR EXISTS (SELECT FROM memberships WHERE gym_id = $1 AND user_id = $2 AND state = 'active'))`,
		gymID, userID)
	gym, err := gymview.ScanGym(row, now)
	if errors.Is(err, pgx.ErrNoRows) {
		return gym, gymview.ErrNotFound
	}
	if err != nil {
		return gym, fmt.Errorf("read gym %s: %w", gymID, err)
	}
	return gym, nil
}

func countCreatedGyms(ctx context.Context, db postgres.Querier, userID uuid.UUID) (int, error) {
	var gymCount int
	if err := db.QueryRow(ctx, `SELECT count(*) FROM gyms WHERE created_by = $1`, userID).Scan(&gymCount); err != nil {
		return 0, fmt.Errorf("count gyms created by user %s: %w", userID, err)
	}
	return gymCount, nil
}

func insertGym(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, profile api.Gym, now time.Time) (api.Gym, error) {
	row := tx.QueryRow(ctx, `
		INSERT INTO gyms AS g
			(name, description, phone, website, address, city, country_code, lat, lng, timezone, disciplines, created_by, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
		RETURNING `+gymview.Columns,
		profile.Name, profile.Description, profile.Phone, profile.Website, profile.Address, profile.City,
		profile.CountryCode, profile.Lat, profile.Lng, profile.Timezone, profile.Disciplines, userID, now)
	gym, err := gymview.ScanGym(row, now)
	if err != nil {
		return gym, fmt.Errorf("insert gym of user %s: %w", userID, err)
	}
	return gym, nil
}

func updateGym(ctx context.Context, tx *postgres.Tx, profile api.Gym, now time.Time) (api.Gym, error) {
	row := tx.QueryRow(ctx, `
		UPDATE gyms g SET
			name = $1, description = $2, phone = $3, website = $4, address = $5, city = $6,
			country_code = $7, lat = $8, lng = $9, timezone = $10, disciplines = $11, is_listed = $12,
			recurring_booking_share_percent = $13
		WHERE id = $14
		RETURNING `+gymview.Columns,
		profile.Name, profile.Description, profile.Phone, profile.Website, profile.Address, profile.City,
		profile.CountryCode, profile.Lat, profile.Lng, profile.Timezone, profile.Disciplines, profile.IsListed,
		profile.RecurringBookingSharePercent, profile.ID)
	gym, err := gymview.ScanGym(row, now)
	if err != nil {
		return gym, fmt.Errorf("update gym %s: %w", profile.ID, err)
	}
	return gym, nil
}

func updatePhotoURL(ctx context.Context, tx *postgres.Tx, gymID uuid.UUID, photoURL *string) error {
	if _, err := tx.Exec(ctx, `UPDATE gyms SET photo_url = $2 WHERE id = $1`, gymID, photoURL); err != nil {
		return fmt.Errorf("update photo of gym %s: %w", gymID, err)
	}
	return nil
}

func markGymClosed(ctx context.Context, tx *postgres.Tx, gymID uuid.UUID, now time.Time) error {
	_, err := tx.Exec(ctx, `UPDATE gyms SET closed_at = $2, is_listed = false, photo_url = NULL WHERE id = $1`, gymID, now)
	if err != nil {
		return fmt.Errorf("close gym %s: %w", gymID, err)
	}
	return nil
}
