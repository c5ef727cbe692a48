package recurring

import (
	"context"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/authz"
	"matspot/server/internal/gymview"
	"matspot/server/internal/postgres"
)

// ListRecurringBookings returns the recurring bookings of userID across gyms, by weekday and start time.
func (s *Service) ListRecurringBookings(ctx context.Context, userID uuid.UUID) (api.RecurringBookingList, error) {
	items, err := listRecurringBookings(ctx, s.pool, userID, s.clock.Now())
	return api.RecurringBookingList{Items: items}, err
}

// CreateRecurringBooking subscribes userID to templateID, books its future sessions and
// returns them, cancelled ones included. A repeat keeps the order of subscription and
// does not rebook a date that was cancelled.
func (s *Service) CreateRecurringBooking(ctx context.Context, userID, templateID uuid.UUID) (api.SessionList, error) {
	gymID, err := getTemplateGymID(ctx, s.pool, templateID)
	if err != nil {
		return api.SessionList{}, err
	}
	err = s.runWithGymLock(ctx, gymID, func(tx *postgres.Tx) error {
		availability, err := getAvailability(ctx, tx, userID, templateID)
		if err != nil || availability.IsSubscribed {
			return err
		}
		if err := checkAvailability(availability); err != nil {
			return err
		}
		return insertRecurringBooking(ctx, tx, userID, templateID, s.clock.Now())
	})
	if err != nil {
		return api.SessionList{}, err
	}
	if err := s.BookPendingSessions(ctx, gymID); err != nil {
		return api.SessionList{}, err
	}
	sessions, err := listFutureSessions(ctx, s.pool, userID, templateID, s.clock.Now())
	return api.SessionList{Items: sessions}, err
}

// DeleteRecurringBooking unsubscribes userID from templateID. With shouldCancelBookings it also
// cancels their bookings in the template's future sessions. A repeat changes nothing.
func (s *Service) DeleteRecurringBooking(ctx context.Context, userID, templateID uuid.UUID, shouldCancelBookings bool) error {
	gymID, err := getTemplateGymID(ctx, s.pool, templateID)
	if err != nil {
		return err
	}
	return s.runWithGymLock(ctx, gymID, func(tx *postgres.Tx) error {
		wasSubscribed, err := deleteRecurringBooking(ctx, tx, userID, templateID)
		if err != nil || !wasSubscribed || !shouldCancelBookings {
			return err
		}
		sessionIDs, err := listFutureSessionIDs(ctx, tx, templateID, s.clock.Now())
		if err != nil {
			return err
		}
		return s.bookings.CancelUserBookings(ctx, tx, userID, sessionIDs)
	})
}

func checkAvailability(availability templateAvailability) error {
	if err := authz.CheckMember(availability.Role); err != nil {
		return err
	}
	if availability.SharePercent == 0 {
		return ErrDisabled
	}
	if availability.SubscriberCount >= availability.SubscriberLimit {
		return ErrShareReached
	}
	return nil
}

func (s *Service) runWithGymLock(ctx context.Context, gymID uuid.UUID, operation func(tx *postgres.Tx) error) error {
	return postgres.RunInTx(ctx, s.pool, func(tx *postgres.Tx) error {
		if _, err := gymview.LockGym(ctx, tx, gymID); err != nil {
			return err
		}
		return operation(tx)
	})
}
