// Package recurring books a member into every session of a class template.
//
// A gym's recurring bookings are created, ended and turned into bookings only
// under the gym's row lock.
package recurring

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"matspot/server/internal/booking"
	"matspot/server/internal/clock"
	"matspot/server/internal/notification"
)

// Service implements the recurring booking use cases.
type Service struct {
	pool          *pgxpool.Pool
	clock         clock.Clock
	notifications *notification.Service
	bookings      *booking.Service
}

func NewService(pool *pgxpool.Pool, clock clock.Clock, notifications *notification.Service, bookings *booking.Service) *Service {
	return &Service{pool: pool, clock: clock, notifications: notifications, bookings: bookings}
}
