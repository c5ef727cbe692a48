package recurring

import (
	"context"

	"github.com/google/uuid"

	"matspot/server/internal/notification"
	"matspot/server/internal/postgres"
)

const maxConsecutiveAbsences = 3

// Key identifies a recurring booking.
type Key struct {
	UserID     uuid.UUID
	TemplateID uuid.UUID
}

// EndExpiredRecurringBookings ends and returns the recurring bookings of gymID whose membership or
// template has ended, that exceed the gym's share, or whose last maxConsecutiveAbsences marks are
// all absent. It sends each user one notification. tx must hold the gym's lock.
func (s *Service) EndExpiredRecurringBookings(ctx context.Context, tx *postgres.Tx, gymID uuid.UUID) ([]Key, error) {
	expiredRows, err := deleteExpiredRecurringBookings(ctx, tx, gymID, s.clock.Now())
	if err != nil {
		return nil, err
	}

	keys := make([]Key, len(expiredRows))
	rowsByUser := map[uuid.UUID][]expiredRecurringBooking{}
	for index, row := range expiredRows {
		keys[index] = row.Key
		rowsByUser[row.UserID] = append(rowsByUser[row.UserID], row)
	}
	drafts := make(map[uuid.UUID]notification.Draft, len(rowsByUser))
	for userID, rows := range rowsByUser {
		drafts[userID] = notification.RecurringBookingEnded{
			GymName:    rows[0].GymName,
			Discipline: rows[0].Discipline,
			Title:      rows[0].Title,
			Weekday:    rows[0].Weekday,
			StartTime:  rows[0].StartTime,
			Reason:     rows[0].Reason,
			OtherCount: len(rows) - 1,
		}
	}
	return keys, s.notifications.CreateIndividualNotifications(ctx, tx, drafts)
}
