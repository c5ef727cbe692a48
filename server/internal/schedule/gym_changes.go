package schedule

import (
	"context"
	"time"

	"github.com/google/uuid"

	"matspot/server/internal/localtime"
	"matspot/server/internal/postgres"
	"matspot/server/internal/recurring"
)

// UnassignInstructor removes userID as the instructor from the templates and
// future sessions of gymIDs, which tx has locked.
func (s *Service) UnassignInstructor(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, gymIDs []uuid.UUID) error {
	changedGymIDs, err := clearInstructor(ctx, tx, userID, gymIDs, s.clock.Now())
	for _, gymID := range changedGymIDs {
		s.publishScheduleChange(tx, gymID)
	}
	return err
}

// RemoveMemberFromSchedule unassigns userID as an instructor, ends their recurring bookings and cancels
// their future bookings with promotion. tx must have locked gymIDs and ended the memberships.
func (s *Service) RemoveMemberFromSchedule(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, gymIDs []uuid.UUID) error {
	if err := s.UnassignInstructor(ctx, tx, userID, gymIDs); err != nil {
		return err
	}
	for _, gymID := range gymIDs {
		if _, err := s.recurringBookings.EndExpiredRecurringBookings(ctx, tx, gymID); err != nil {
			return err
		}
	}
	return s.bookings.CancelFutureBookings(ctx, tx, userID, gymIDs)
}

// ApplyRecurringBookingShare ends the latest recurring bookings of each template that has
// more than recurring_booking_share_percent allows. tx must have locked gymID.
func (s *Service) ApplyRecurringBookingShare(ctx context.Context, tx *postgres.Tx, gymID uuid.UUID) error {
	_, err := s.recurringBookings.EndExpiredRecurringBookings(ctx, tx, gymID)
	return err
}

// CancelFutureSessions deletes the templates and recurring bookings of gymID, which tx has
// locked, and cancels its future sessions and their bookings. It sends no notification.
func (s *Service) CancelFutureSessions(ctx context.Context, tx *postgres.Tx, gymID uuid.UUID) error {
	if err := markGymTemplatesDeleted(ctx, tx, gymID, s.clock.Now()); err != nil {
		return err
	}
	if err := recurring.DeleteGymRecurringBookings(ctx, tx, gymID); err != nil {
		return err
	}
	return s.editFutureGymSessions(ctx, tx, gymID, cancelSessionPermanently)
}

// ChangeTimezone moves the future sessions of gymID, which tx has locked, so that they keep their wall-clock times.
func (s *Service) ChangeTimezone(ctx context.Context, tx *postgres.Tx, gymID uuid.UUID, oldLocation, newLocation *time.Location) error {
	return s.editFutureGymSessions(ctx, tx, gymID, func(session sessionRow) sessionRow {
		session.StartsAt = localtime.ChangeLocation(session.StartsAt, oldLocation, newLocation)
		return session
	})
}

func (s *Service) editFutureGymSessions(ctx context.Context, tx *postgres.Tx, gymID uuid.UUID, edit func(sessionRow) sessionRow) error {
	now := s.clock.Now()
	sessions, err := lockFutureGymSessions(ctx, tx, gymID, now)
	if err != nil {
		return err
	}
	_, err = s.saveChanges(ctx, tx, gymID, buildChanges(sessions, edit), now)
	return err
}
