package booking

import (
	"context"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/authz"
	"matspot/server/internal/postgres"
	"matspot/server/internal/sessionview"
)

// JoinWaitlist appends userID to the waitlist of sessionID. It returns ErrNotFull when
// capacity is available, and the unchanged session when userID is already waitlisted or booked.
func (s *Service) JoinWaitlist(ctx context.Context, userID, sessionID uuid.UUID) (api.Session, error) {
	releasePermit, err := s.limiter.acquirePermit(ctx, sessionID)
	if err != nil {
		return api.Session{}, err
	}
	defer releasePermit()

	return s.runWithBookingLocks(ctx, userID, sessionID, func(tx *postgres.Tx, view sessionview.View) (api.Session, error) {
		return s.createBooking(ctx, tx, userID, view, api.BookingStateWaitlisted)
	})
}

// LeaveWaitlist removes userID from the waitlist of sessionID. After a
// promotion it returns ErrAlreadyBooked and keeps the booking.
func (s *Service) LeaveWaitlist(ctx context.Context, userID, sessionID uuid.UUID) (api.Session, error) {
	return postgres.RunInTxWithResult(ctx, s.pool, func(tx *postgres.Tx) (api.Session, error) {
		view, err := lockSession(ctx, tx, userID, sessionID)
		if err != nil {
			return api.Session{}, err
		}
		if err := authz.CheckMember(view.ViewerRole); err != nil {
			return api.Session{}, err
		}
		if view.MyBooking == nil {
			return view.Session, nil
		}
		if view.MyBooking.State == api.BookingStateBooked {
			return api.Session{}, ErrAlreadyBooked
		}
		return s.cancelViewerBooking(ctx, tx, userID, view.Session, s.clock.Now())
	})
}
