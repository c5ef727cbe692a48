// Package reminder notifies users before their sessions and events, and instructors after a
// session that has no attendance marks.
package reminder

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"matspot/server/internal/clock"
	"matspot/server/internal/jobs"
	"matspot/server/internal/notification"
)

// Service creates reminders in periodic jobs.
type Service struct {
	pool          *pgxpool.Pool
	clock         clock.Clock
	notifications *notification.Service
}

func NewService(pool *pgxpool.Pool, clock clock.Clock, notifications *notification.Service) *Service {
	return &Service{pool: pool, clock: clock, notifications: notifications}
}

// Jobs returns the periodic work of this package.
func (s *Service) Jobs() []jobs.Job {
	return []jobs.Job{
		{
			Name:     "send_session_reminders",
			Interval: time.Minute,
			Run:      func(ctx context.Context) error { return s.sendStartReminders(ctx, sessionSource) },
		},
		{
			Name:     "send_event_reminders",
			Interval: time.Minute,
			Run:      func(ctx context.Context) error { return s.sendStartReminders(ctx, eventSource) },
		},
		{Name: "send_attendance_reminders", Interval: time.Minute, Run: s.sendAttendanceReminders},
	}
}
