package booking

import (
	"context"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/authz"
	"matspot/server/internal/notification"
	"matspot/server/internal/postgres"
	"matspot/server/internal/sessionview"
)

// BookSession books sessionID for userID. It returns ErrFull when no capacity
// is available, and the unchanged session when userID is already booked.
func (s *Service) BookSession(ctx context.Context, userID, sessionID uuid.UUID) (api.Session, error) {
	releasePermit, err := s.limiter.acquirePermit(ctx, sessionID)
	if err != nil {
		return api.Session{}, err
	}
	defer releasePermit()

	// Most requests of a burst find the session full, and this read refuses them without a lock.
	view, err := sessionview.GetView(ctx, s.pool, userID, sessionID)
	if err != nil {
		return api.Session{}, err
	}
	if err := checkBookingRequest(view, api.BookingStateBooked, s.clock.Now()); err != nil {
		return api.Session{}, err
	}
	return s.runWithBookingLocks(ctx, userID, sessionID, func(tx *postgres.Tx, view sessionview.View) (api.Session, error) {
		return s.createBooking(ctx, tx, userID, view, api.BookingStateBooked)
	})
}

// BookSessionForMember books sessionID for memberID, notifies that member and
// returns the session as adminID sees it.
func (s *Service) BookSessionForMember(ctx context.Context, adminID, sessionID, memberID uuid.UUID) (api.Session, error) {
	adminView, err := sessionview.GetView(ctx, s.pool, adminID, sessionID)
	if err != nil {
		return api.Session{}, err
	}
	if err := authz.CheckAdmin(adminView.ViewerRole); err != nil {
		return api.Session{}, err
	}
	return s.runWithBookingLocks(ctx, memberID, sessionID, func(tx *postgres.Tx, view sessionview.View) (api.Session, error) {
		session, err := s.createBooking(ctx, tx, memberID, view, api.BookingStateBooked)
		if err != nil {
			return api.Session{}, err
		}
		if view.MyBooking == nil && memberID != adminID {
			draft := notification.BookingCreatedByAdmin{Session: notification.NewSessionInfo(session)}
			if err := s.notifications.CreateNotifications(ctx, tx, draft, []uuid.UUID{memberID}); err != nil {
				return api.Session{}, err
			}
		}
		return sessionview.GetSession(ctx, tx, adminID, sessionID)
	})
}

// BookOrJoinWaitlist books sessionID for userID in tx, or waitlists them when it is full.
// An existing booking is kept.
func (s *Service) BookOrJoinWaitlist(ctx context.Context, tx *postgres.Tx, userID, sessionID uuid.UUID) error {
	view, err := lockMembershipAndSession(ctx, tx, userID, sessionID)
	if err != nil {
		return err
	}
	state := api.BookingStateBooked
	if isFull(view.Session) {
		state = api.BookingStateWaitlisted
	}
	_, err = s.createBooking(ctx, tx, userID, view, state)
	return err
}

// lockedOperation receives a session as it is after its row lock was granted, and returns the response.
type lockedOperation func(tx *postgres.Tx, view sessionview.View) (api.Session, error)

// runWithBookingLocks runs operation in a transaction that holds the locks that createBooking needs.
func (s *Service) runWithBookingLocks(ctx context.Context, userID, sessionID uuid.UUID, operation lockedOperation) (api.Session, error) {
	return postgres.RunInTxWithResult(ctx, s.pool, func(tx *postgres.Tx) (api.Session, error) {
		view, err := lockMembershipAndSession(ctx, tx, userID, sessionID)
		if err != nil {
			return api.Session{}, err
		}
		return operation(tx, view)
	})
}

// createBooking is the only function that creates a booking. view must come
// from lockMembershipAndSession for userID.
func (s *Service) createBooking(
	ctx context.Context, tx *postgres.Tx, userID uuid.UUID, view sessionview.View, state api.BookingState,
) (api.Session, error) {
	now := s.clock.Now()
	if err := checkBookingRequest(view, state, now); err != nil {
		return api.Session{}, err
	}
	if view.MyBooking != nil {
		return view.Session, nil
	}
	s.publishBookingChange(tx, userID, view.GymID, view.ID)
	return insertBooking(ctx, tx, userID, view.ID, state, now)
}
