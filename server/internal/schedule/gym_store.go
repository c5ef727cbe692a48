package schedule

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/internal/gymview"
	"matspot/server/internal/localtime"
	"matspot/server/internal/postgres"
)

// getVisibleGymLocation returns gymview.ErrNotFound unless gymID is listed or userID is its member.
func getVisibleGymLocation(ctx context.Context, reads *postgres.ReadPipeline, userID, gymID uuid.UUID) (*time.Location, error) {
	var timezone string
	batch := &pgx.Batch{}
	batch.Queue(`
		SELECT timezone FROM gyms
		WHERE id = $1 AND (is_listed OR EXISTS (SELECT FROM memberships WHERE gym_id = $1 AND user_id = $2 AND state = 'active'))`,
		gymID, userID,
	).QueryRow(func(row pgx.Row) error { return row.Scan(&timezone) })
	err := reads.RunBatch(ctx, batch)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, gymview.ErrNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("read gym %s: %w", gymID, err)
	}
	return localtime.LoadLocation(timezone)
}
