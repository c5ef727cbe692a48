// Package progress derives a user's training figures from present attendance marks.
package progress

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"matspot/server/api"
	"matspot/server/internal/clock"
	"matspot/server/internal/pagination"
)

// Service reads progress. It stores nothing.
type Service struct {
	pool  *pgxpool.Pool
	clock clock.Clock
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, clock clock.Clock) *Service {
	return &Service{pool: pool, clock: clock}
}

// GetProgress returns the figures of userID across all gyms, including gyms that the user has left.
func (s *Service) GetProgress(ctx context.Context, userID uuid.UUID) (api.Progress, error) {
	groups, err := selectAttendanceGroups(ctx, s.pool, userID)
	if err != nil {
		return api.Progress{}, err
	}
	return summarizeAttendance(groups, s.clock.Now()), nil
}

// ListAttendedSessions returns one page of the sessions at which userID was present, newest first.
func (s *Service) ListAttendedSessions(ctx context.Context, userID uuid.UUID, page pagination.Request) (api.AttendedSessionPage, error) {
	afterKey, err := pagination.DecodeCursor(page, pagination.MaxTimeKey)
	if err != nil {
		return api.AttendedSessionPage{}, err
	}
	sessions, err := selectAttendedSessions(ctx, s.pool, userID, afterKey, page.QueryLimit())
	if err != nil {
		return api.AttendedSessionPage{}, err
	}
	items, nextCursor, err := pagination.BuildPage(page, sessions, func(session api.AttendedSession) pagination.TimeKey {
		return pagination.TimeKey{Time: session.StartsAt, ID: session.SessionID}
	})
	return api.AttendedSessionPage{Items: items, NextCursor: nextCursor}, err
}
