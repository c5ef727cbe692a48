package booking

import (
	"time"

	"matspot/server/api"
	"matspot/server/internal/authz"
	"matspot/server/internal/sessionview"
)

// CheckUpcoming returns an error unless a session with state and startsAt is
// scheduled and starts after now. Only such a session and its bookings can change.
func CheckUpcoming(state api.SessionState, startsAt, now time.Time) error {
	if state == api.SessionStateCancelled {
		return ErrSessionCancelled
	}
	if state == api.SessionStateDone || !startsAt.After(now) {
		return ErrSessionStarted
	}
	return nil
}

// checkBookingRequest returns an error unless the viewer may create a booking
// in requestedState, or has already made this request successfully.
func checkBookingRequest(view sessionview.View, requestedState api.BookingState, now time.Time) error {
	if err := authz.CheckMember(view.ViewerRole); err != nil {
		return err
	}
	// A repeated request to join the waitlist can arrive after the promotion.
	if hasBookingState(view.Session, requestedState) || hasBookingState(view.Session, api.BookingStateBooked) {
		return nil
	}
	if err := CheckUpcoming(view.State, view.StartsAt, now); err != nil {
		return err
	}
	if requestedState == api.BookingStateBooked && isFull(view.Session) {
		return ErrFull
	}
	if requestedState == api.BookingStateWaitlisted && !isFull(view.Session) {
		return ErrNotFull
	}
	return nil
}

func hasBookingState(session api.Session, state api.BookingState) bool {
	return session.MyBooking != nil && session.MyBooking.State == state
}

func isFull(session api.Session) bool {
	return session.BookedCount >= session.Capacity
}
