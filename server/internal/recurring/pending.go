package recurring

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"matspot/server/internal/booking"
	"matspot/server/internal/postgres"
)

// BookPendingSessions books the subscribers of gymID into each future session that their
// recurring booking has not booked before, in order of subscription, and waitlists them
// when it is full. Call it after the sessions have committed: each booking has its own
// transaction, so that it follows the lock order.
func (s *Service) BookPendingSessions(ctx context.Context, gymID uuid.UUID) error {
	pendingSessions, err := listPendingSessions(ctx, s.pool, gymID, s.clock.Now())
	if err != nil {
		return err
	}
	for _, pending := range pendingSessions {
		err := s.bookPendingSession(ctx, gymID, pending)
		// The list was read without a lock, so the session can have changed since.
		if err != nil && !errors.Is(err, booking.ErrSessionCancelled) && !errors.Is(err, booking.ErrSessionStarted) {
			return err
		}
	}
	return nil
}

func (s *Service) bookPendingSession(ctx context.Context, gymID uuid.UUID, pending pendingSession) error {
	return s.runWithGymLock(ctx, gymID, func(tx *postgres.Tx) error {
		wasPending, err := recordBookedSession(ctx, tx, pending)
		if err != nil || !wasPending {
			return err
		}
		// A subscriber can book and cancel a session while the gym's share keeps it pending.
		hasCancelled, err := hasCancelledSession(ctx, tx, pending)
		if err != nil || hasCancelled {
			return err
		}
		return s.bookings.BookOrJoinWaitlist(ctx, tx, pending.UserID, pending.SessionID)
	})
}
