// Package account implements a user's profile, data export and deletion.
package account

import (
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"matspot/server/internal/auth"
	"matspot/server/internal/clock"
	"matspot/server/internal/event"
	"matspot/server/internal/jobs"
	"matspot/server/internal/membership"
	"matspot/server/internal/notification"
	"matspot/server/internal/upload"
)

// Dependencies are the services that a Service calls.
type Dependencies struct {
	Auth          *auth.Service
	Photos        *upload.Store
	Memberships   *membership.Service
	Events        *event.Service
	Notifications *notification.Service
}

// Service reads, changes and deletes accounts.
type Service struct {
	pool          *pgxpool.Pool
	clock         clock.Clock
	auth          *auth.Service
	photos        *upload.Store
	memberships   *membership.Service
	events        *event.Service
	notifications *notification.Service
}

func NewService(pool *pgxpool.Pool, clock clock.Clock, dependencies Dependencies) *Service {
	return &Service{
		pool:          pool,
		clock:         clock,
		auth:          dependencies.Auth,
		photos:        dependencies.Photos,
		memberships:   dependencies.Memberships,
		events:        dependencies.Events,
		notifications: dependencies.Notifications,
	}
}

// Jobs returns the periodic work of this package.
func (s *Service) Jobs() []jobs.Job {
	return []jobs.Job{{Name: "purge_deleted_users", Interval: 10 * time.Minute, Run: s.purgeDeletedUsers}}
}
