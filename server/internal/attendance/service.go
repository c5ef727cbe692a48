// Package attendance lists session rosters and applies attendance marks.
package attendance

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"matspot/server/internal/clock"
	"matspot/server/internal/jobs"
	"matspot/server/internal/realtime"
)

// processedMarkRetention exceeds maxDeliveryDelay, so a mark whose id has expired cannot be applied again.
const processedMarkRetention = 30 * 24 * time.Hour

// Service implements the attendance operations.
type Service struct {
	pool      *pgxpool.Pool
	clock     clock.Clock
	publisher *realtime.Publisher
}

func NewService(pool *pgxpool.Pool, clock clock.Clock, publisher *realtime.Publisher) *Service {
	return &Service{pool: pool, clock: clock, publisher: publisher}
}

// Jobs returns the periodic work of this package.
func (s *Service) Jobs() []jobs.Job {
	return []jobs.Job{{
		Name:     "delete_processed_attendance_marks",
		Interval: time.Hour,
		Run: func(ctx context.Context) error {
			return deleteProcessedMarks(ctx, s.pool, s.clock.Now().Add(-processedMarkRetention))
		},
	}}
}
