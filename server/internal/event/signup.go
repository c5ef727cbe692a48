package event

import (
	"context"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/postgres"
)

// SignUpForEvent signs userID up for eventID. A repeat returns the event unchanged.
func (s *Service) SignUpForEvent(ctx context.Context, userID, eventID uuid.UUID) (api.Event, error) {
	return postgres.RunInTxWithResult(ctx, s.pool, func(tx *postgres.Tx) (api.Event, error) {
		if err := lockUserAndMembership(ctx, tx, userID, eventID); err != nil {
			return api.Event{}, err
		}
		event, err := lockVisibleEvent(ctx, tx, userID, eventID)
		if err != nil {
			return api.Event{}, err
		}

		now := s.clock.Now()
		switch {
		case event.State == api.EventStateCancelled:
			return api.Event{}, ErrCancelled
		case event.IsSignedUp:
			return event, nil
		case !now.Before(event.StartsAt):
			return api.Event{}, ErrStarted
		case event.Capacity != nil && event.SignupCount >= *event.Capacity:
			return api.Event{}, ErrFull
		}

		if err := upsertSignup(ctx, tx, userID, eventID, now); err != nil {
			return api.Event{}, err
		}
		s.publishEventChange(tx, getEventKey(event), userID)
		event.IsSignedUp = true
		event.SignupCount++
		return event, nil
	})
}

// WithdrawFromEvent withdraws the signup of userID for eventID. A repeat returns the event unchanged.
func (s *Service) WithdrawFromEvent(ctx context.Context, userID, eventID uuid.UUID) (api.Event, error) {
	return postgres.RunInTxWithResult(ctx, s.pool, func(tx *postgres.Tx) (api.Event, error) {
		event, err := lockVisibleEvent(ctx, tx, userID, eventID)
		if err != nil || !event.IsSignedUp {
			return event, err
		}
		if !s.clock.Now().Before(event.StartsAt) {
			return api.Event{}, ErrStarted
		}
		event.IsSignedUp = false
		event.SignupCount--
		return event, s.withdrawFromEvents(ctx, tx, []eventKey{getEventKey(event)}, userID)
	})
}

// WithdrawFutureSignups withdraws userIDs from every event that has not started.
func (s *Service) WithdrawFutureSignups(ctx context.Context, tx *postgres.Tx, userIDs []uuid.UUID) error {
	keys, err := lockSignedUpEvents(ctx, tx, userIDs, s.clock.Now())
	if err != nil {
		return err
	}
	return s.withdrawFromEvents(ctx, tx, keys, userIDs...)
}

// WithdrawMembersOnlySignups withdraws userID from the members-only events of gymID that have not started.
func (s *Service) WithdrawMembersOnlySignups(ctx context.Context, tx *postgres.Tx, userID, gymID uuid.UUID) error {
	keys, err := lockSignedUpMembersOnlyEvents(ctx, tx, userID, gymID, s.clock.Now())
	if err != nil {
		return err
	}
	return s.withdrawFromEvents(ctx, tx, keys, userID)
}

func (s *Service) withdrawFromEvents(ctx context.Context, tx *postgres.Tx, keys []eventKey, userIDs ...uuid.UUID) error {
	if len(keys) == 0 {
		return nil
	}
	eventIDs := make([]uuid.UUID, len(keys))
	for index, key := range keys {
		eventIDs[index] = key.ID
		s.publishEventChange(tx, key, userIDs...)
	}
	return withdrawUserSignups(ctx, tx, userIDs, eventIDs)
}
