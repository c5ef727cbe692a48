// Package booking books sessions, keeps their waitlists and promotes from them.
//
// Every change to a session's bookings runs in a transaction that holds the
// session's row lock, and reads the clock and the counts after taking it. A
// trigger on bookings maintains booked_count and waitlist_count.
package booking

import (
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"matspot/server/internal/clock"
	"matspot/server/internal/jobs"
	"matspot/server/internal/notification"
	"matspot/server/internal/realtime"
)

// Service implements the booking use cases.
type Service struct {
	pool          *pgxpool.Pool
	clock         clock.Clock
	publisher     *realtime.Publisher
	notifications *notification.Service
	limiter       *sessionLimiter
}

func NewService(pool *pgxpool.Pool, clock clock.Clock, publisher *realtime.Publisher, notifications *notification.Service) *Service {
	return &Service{pool: pool, clock: clock, publisher: publisher, notifications: notifications, limiter: newSessionLimiter()}
}

// Jobs returns the periodic work of this package.
func (s *Service) Jobs() []jobs.Job {
	return []jobs.Job{{Name: "finalize_sessions", Interval: time.Minute, Run: s.finalizeSessions}}
}
