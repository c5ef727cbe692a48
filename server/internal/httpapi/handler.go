// Package httpapi serves the operations of api/openapi.yaml and the web pages.
//
// Each operation is a method of Handler, in the file of its resource. Before it
// runs, the request has been authenticated, normalized and validated against
// the contract. A returned error is converted by writeError.
package httpapi

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"matspot/server/internal/account"
	"matspot/server/internal/announcement"
	"matspot/server/internal/attendance"
	"matspot/server/internal/auth"
	"matspot/server/internal/booking"
	"matspot/server/internal/event"
	"matspot/server/internal/family"
	"matspot/server/internal/gym"
	"matspot/server/internal/insights"
	"matspot/server/internal/membership"
	"matspot/server/internal/notification"
	"matspot/server/internal/progress"
	"matspot/server/internal/rank"
	"matspot/server/internal/recurring"
	"matspot/server/internal/schedule"
)

//go:generate go tool oapi-codegen -config codegen.yaml ../../api/openapi.yaml

// Services holds the feature services that handlers call.
type Services struct {
	Accounts          *account.Service
	Announcements     *announcement.Service
	Attendance        *attendance.Service
	Auth              *auth.Service
	Bookings          *booking.Service
	Events            *event.Service
	Families          *family.Service
	Gyms              *gym.Service
	Insights          *insights.Service
	Memberships       *membership.Service
	Notifications     *notification.Service
	Progress          *progress.Service
	Ranks             *rank.Service
	RecurringBookings *recurring.Service
	Schedule          *schedule.Service
}

// Handler implements StrictServerInterface.
type Handler struct {
	Services
	pool *pgxpool.Pool
}
