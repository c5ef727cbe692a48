// Package schedule manages a gym's class templates, sessions and closures.
//
// Every write locks the gym row first, so one gym's schedule changes in one
// transaction at a time. A write then locks the sessions that it may affect,
// computes a sessionChange for each with a pure function, and passes the changes
// to applyChanges, which saves them, updates the bookings and notifies.
package schedule

import (
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"matspot/server/internal/booking"
	"matspot/server/internal/clock"
	"matspot/server/internal/jobs"
	"matspot/server/internal/notification"
	"matspot/server/internal/postgres"
	"matspot/server/internal/realtime"
	"matspot/server/internal/recurring"
)

// Service implements the schedule use cases.
type Service struct {
	pool              *pgxpool.Pool
	reads             *postgres.ReadPipeline
	clock             clock.Clock
	publisher         *realtime.Publisher
	notifications     *notification.Service
	bookings          *booking.Service
	recurringBookings *recurring.Service
}

func NewService(
	pool *pgxpool.Pool, reads *postgres.ReadPipeline, clock clock.Clock, publisher *realtime.Publisher,
	notifications *notification.Service, bookings *booking.Service, recurringBookings *recurring.Service,
) *Service {
	return &Service{
		pool: pool, reads: reads, clock: clock, publisher: publisher,
		notifications: notifications, bookings: bookings, recurringBookings: recurringBookings,
	}
}

// Jobs returns the periodic work of this package.
func (s *Service) Jobs() []jobs.Job {
	return []jobs.Job{{Name: "generate_sessions", Interval: time.Hour, Run: s.generateAllSessions}}
}
