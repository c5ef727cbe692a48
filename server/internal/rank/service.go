// Package rank manages a gym's rank systems and its members' rank awards.
//
// A step is one rank with one stripe count. A member's current step in a system is the highest one awarded.
package rank

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"matspot/server/api"
	"matspot/server/internal/authz"
	"matspot/server/internal/clock"
	"matspot/server/internal/gymview"
	"matspot/server/internal/membership"
	"matspot/server/internal/notification"
	"matspot/server/internal/postgres"
	"matspot/server/internal/realtime"
)

// Service implements the rank operations.
type Service struct {
	pool          *pgxpool.Pool
	clock         clock.Clock
	publisher     *realtime.Publisher
	notifications *notification.Service
	memberships   *membership.Service
}

func NewService(
	pool *pgxpool.Pool, clock clock.Clock, publisher *realtime.Publisher, notifications *notification.Service, memberships *membership.Service,
) *Service {
	return &Service{pool: pool, clock: clock, publisher: publisher, notifications: notifications, memberships: memberships}
}

// editGym runs edit under the lock of gymID, provided that the role of userID passes checkRole.
// The lock serializes rank writes with each other and with membership changes.
func (s *Service) editGym(
	ctx context.Context, userID, gymID uuid.UUID, checkRole func(api.Role) error, edit func(*postgres.Tx, gymview.LockedGym) error,
) error {
	return postgres.RunInTx(ctx, s.pool, func(tx *postgres.Tx) error {
		gym, err := gymview.LockGym(ctx, tx, gymID)
		if err != nil {
			return err
		}
		role, err := authz.GetRole(ctx, tx, userID, gymID)
		if err != nil {
			return err
		}
		if err := checkRole(role); err != nil {
			return err
		}
		return edit(tx, gym)
	})
}

func (s *Service) publishRankChange(tx *postgres.Tx, gymID uuid.UUID, topics ...realtime.Topic) {
	for _, topic := range topics {
		s.publisher.PublishAfterCommit(tx, topic, realtime.NewRankChangedMessage(gymID))
	}
}
