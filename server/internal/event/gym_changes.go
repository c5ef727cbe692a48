package event

import (
	"context"
	"time"

	"github.com/google/uuid"

	"matspot/server/internal/postgres"
)

// CancelFutureEvents cancels the events of gymID that have not started. It creates no
// notification, and returns the attendees' ids, with repeats, for the caller to notify.
func (s *Service) CancelFutureEvents(ctx context.Context, tx *postgres.Tx, gymID uuid.UUID) ([]uuid.UUID, error) {
	periods, err := lockFutureEvents(ctx, tx, gymID, s.clock.Now())
	if err != nil {
		return nil, err
	}
	var allAttendeeIDs []uuid.UUID
	for _, period := range periods {
		if err := markEventCancelled(ctx, tx, period.ID); err != nil {
			return nil, err
		}
		attendeeIDs, err := listAttendeeIDs(ctx, tx, period.ID)
		if err != nil {
			return nil, err
		}
		s.publishEventChange(tx, period.eventKey, attendeeIDs...)
		allAttendeeIDs = append(allAttendeeIDs, attendeeIDs...)
	}
	return allAttendeeIDs, nil
}

// ChangeTimezone keeps the wall-clock times of the events of gymID that have not started.
func (s *Service) ChangeTimezone(ctx context.Context, tx *postgres.Tx, gymID uuid.UUID, oldLocation, newLocation *time.Location) error {
	periods, err := lockFutureEvents(ctx, tx, gymID, s.clock.Now())
	if err != nil {
		return err
	}
	for _, period := range periods {
		if err := updatePeriod(ctx, tx, changeLocation(period, oldLocation, newLocation)); err != nil {
			return err
		}
		s.publishEventChange(tx, period.eventKey)
	}
	return nil
}
