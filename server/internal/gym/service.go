// Package gym manages gym profiles and the directory of listed gyms.
package gym

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"matspot/server/api"
	"matspot/server/internal/authz"
	"matspot/server/internal/clock"
	"matspot/server/internal/event"
	"matspot/server/internal/jsoncache"
	"matspot/server/internal/membership"
	"matspot/server/internal/notification"
	"matspot/server/internal/postgres"
	"matspot/server/internal/realtime"
	"matspot/server/internal/schedule"
	"matspot/server/internal/upload"
)

// Dependencies are the services that a Service calls.
type Dependencies struct {
	Photos        *upload.Store
	Publisher     *realtime.Publisher
	Notifications *notification.Service
	Memberships   *membership.Service
	Schedule      *schedule.Service
	Events        *event.Service
}

// Service applies the rules of gym profiles.
type Service struct {
	pool           *pgxpool.Pool
	clock          clock.Clock
	photos         *upload.Store
	publisher      *realtime.Publisher
	notifications  *notification.Service
	memberships    *membership.Service
	schedule       *schedule.Service
	events         *event.Service
	directoryCache jsoncache.Cache
}

func NewService(pool *pgxpool.Pool, clock clock.Clock, dependencies Dependencies) *Service {
	return &Service{
		pool:          pool,
		clock:         clock,
		photos:        dependencies.Photos,
		publisher:     dependencies.Publisher,
		notifications: dependencies.Notifications,
		memberships:   dependencies.Memberships,
		schedule:      dependencies.Schedule,
		events:        dependencies.Events,
	}
}

// GetGym returns gymID when it is listed or userID is its active member.
func (s *Service) GetGym(ctx context.Context, userID, gymID uuid.UUID) (api.Gym, error) {
	return getVisibleGym(ctx, s.pool, userID, gymID, s.clock.Now())
}

// GetOverview returns the counts that an admin of gymID sees in Manage.
func (s *Service) GetOverview(ctx context.Context, userID, gymID uuid.UUID) (api.GymOverview, error) {
	if err := authz.RequireAdmin(ctx, s.pool, userID, gymID); err != nil {
		return api.GymOverview{}, err
	}
	return getOverview(ctx, s.pool, gymID, s.clock.Now())
}

func (s *Service) publishGymChange(tx *postgres.Tx, gymID uuid.UUID) {
	s.publisher.PublishAfterCommit(tx, realtime.GymTopic(gymID), realtime.NewGymChangedMessage(gymID))
}
