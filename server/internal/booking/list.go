package booking

import (
	"context"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/authz"
	"matspot/server/internal/sessionview"
)

// ListMyBookings returns the sessions in which userID has a booking that is not cancelled.
func (s *Service) ListMyBookings(ctx context.Context, userID uuid.UUID, params api.ListMyBookingsParams) (api.SessionPage, error) {
	return listBookedSessionPage(ctx, s.pool, userID, params, s.clock.Now())
}

// ListSessionBookings returns the booked members of sessionID by name, then its
// waitlist in order. userID must be the session's instructor or an admin.
func (s *Service) ListSessionBookings(ctx context.Context, userID, sessionID uuid.UUID) (api.SessionBookingList, error) {
	view, err := sessionview.GetView(ctx, s.pool, userID, sessionID)
	if err != nil {
		return api.SessionBookingList{}, err
	}
	if err := authz.CheckInstructorOrAdmin(view.ViewerRole, userID, view.InstructorID); err != nil {
		return api.SessionBookingList{}, err
	}
	bookings, err := listSessionBookings(ctx, s.pool, sessionID)
	return api.SessionBookingList{Items: bookings}, err
}
