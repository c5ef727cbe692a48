// Package membership manages who belongs to a gym: invite codes, join requests, roles and removal.
//
// Every change to a membership first locks the gym row, so the changes of one gym are serial.
package membership

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"matspot/server/api"
	"matspot/server/internal/clock"
	"matspot/server/internal/event"
	"matspot/server/internal/notification"
	"matspot/server/internal/postgres"
	"matspot/server/internal/ratelimit"
	"matspot/server/internal/realtime"
	"matspot/server/internal/schedule"
)

// Dependencies are the services that a Service calls.
type Dependencies struct {
	Limiter       *ratelimit.Limiter
	Publisher     *realtime.Publisher
	Notifications *notification.Service
	Schedule      *schedule.Service
	Events        *event.Service
}

// Service applies the membership rules.
type Service struct {
	pool          *pgxpool.Pool
	clock         clock.Clock
	limiter       *ratelimit.Limiter
	publisher     *realtime.Publisher
	notifications *notification.Service
	schedule      *schedule.Service
	events        *event.Service
}

func NewService(pool *pgxpool.Pool, clock clock.Clock, dependencies Dependencies) *Service {
	return &Service{
		pool:          pool,
		clock:         clock,
		limiter:       dependencies.Limiter,
		publisher:     dependencies.Publisher,
		notifications: dependencies.Notifications,
		schedule:      dependencies.Schedule,
		events:        dependencies.Events,
	}
}

// ListMemberships returns the active and pending memberships of userID, oldest first.
func (s *Service) ListMemberships(ctx context.Context, userID uuid.UUID) (api.MembershipList, error) {
	memberships, err := listMemberships(ctx, s.pool, userID, s.clock.Now())
	if err != nil {
		return api.MembershipList{}, fmt.Errorf("list memberships of user %s: %w", userID, err)
	}
	for index, membership := range memberships {
		if membership.State == api.MembershipStatePending && !membership.Gym.IsListed {
			memberships[index].Gym = redactGym(membership.Gym)
		}
	}
	return api.MembershipList{Items: memberships}, nil
}

// AddFirstAdmin makes userID the admin of gymID, which tx has just created.
func (s *Service) AddFirstAdmin(ctx context.Context, tx *postgres.Tx, userID, gymID uuid.UUID) error {
	_, err := s.startMembership(ctx, tx, userID, gymID, api.RoleAdmin, api.MembershipStateActive)
	return err
}

// startMembership creates the membership of userID at gymID, or reuses the row of an earlier one.
func (s *Service) startMembership(
	ctx context.Context, tx *postgres.Tx, userID, gymID uuid.UUID, role api.Role, state api.MembershipState,
) (api.Membership, error) {
	now := s.clock.Now()
	if err := upsertMembership(ctx, tx, userID, gymID, role, state, now); err != nil {
		return api.Membership{}, err
	}
	s.publishMembershipChange(tx, userID, gymID)
	return getMembership(ctx, tx, userID, gymID, now)
}

func (s *Service) publishMembershipChange(tx *postgres.Tx, userID, gymID uuid.UUID) {
	message := realtime.NewMembershipChangedMessage(gymID)
	s.publisher.PublishAfterCommit(tx, realtime.UserTopic(userID), message)
	s.publisher.PublishAfterCommit(tx, realtime.GymStaffTopic(gymID), message)
}

// redactGym removes the profile, which only members of an unlisted gym may see.
func redactGym(gym api.Gym) api.Gym {
	return api.Gym{ID: gym.ID, Name: gym.Name, Disciplines: []string{}}
}
