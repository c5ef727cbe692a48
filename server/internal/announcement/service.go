// Package announcement sends messages from a gym's staff to its members, to an event's attendees
// or to a session's booked and waitlisted members.
package announcement

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"matspot/server/api"
	"matspot/server/internal/authz"
	"matspot/server/internal/clock"
	"matspot/server/internal/event"
	"matspot/server/internal/notification"
	"matspot/server/internal/pagination"
	"matspot/server/internal/ratelimit"
)

// Service sends and lists announcements.
type Service struct {
	pool          *pgxpool.Pool
	clock         clock.Clock
	limiter       *ratelimit.Limiter
	notifications *notification.Service
	events        *event.Service
}

func NewService(
	pool *pgxpool.Pool, clock clock.Clock, limiter *ratelimit.Limiter, notifications *notification.Service, events *event.Service,
) *Service {
	return &Service{pool: pool, clock: clock, limiter: limiter, notifications: notifications, events: events}
}

// ListAnnouncements returns the announcements of gymID, newest first. userID must be its admin.
func (s *Service) ListAnnouncements(ctx context.Context, userID, gymID uuid.UUID, page pagination.Request) (api.AnnouncementPage, error) {
	if err := authz.RequireAdmin(ctx, s.pool, userID, gymID); err != nil {
		return api.AnnouncementPage{}, err
	}
	return listAnnouncements(ctx, s.pool, gymID, page)
}
