package reminder

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"matspot/server/internal/attendance"
	"matspot/server/internal/notification"
	"matspot/server/internal/postgres"
)

// sendAttendanceReminders reminds the instructor of each session with bookings that has ended
// without a mark, while its marking window is open.
func (s *Service) sendAttendanceReminders(ctx context.Context) error {
	now := s.clock.Now()
	sessionIDs, err := listUnmarkedSessionIDs(ctx, s.pool, now.Add(-attendance.MarkingGracePeriod), now)
	if err != nil {
		return err
	}
	var reminderErrors []error
	for _, sessionID := range sessionIDs {
		reminderErrors = append(reminderErrors, postgres.RunInTx(ctx, s.pool, func(tx *postgres.Tx) error {
			return s.remindInstructor(ctx, tx, sessionID)
		}))
	}
	return errors.Join(reminderErrors...)
}

func (s *Service) remindInstructor(ctx context.Context, tx *postgres.Tx, sessionID uuid.UUID) error {
	session, err := lockSession(ctx, tx, sessionID)
	if err != nil {
		return err
	}
	instructorIDs, err := markInstructorReminded(ctx, tx, sessionID)
	if err != nil {
		return err
	}
	return s.notifications.CreateNotifications(ctx, tx, notification.AttendanceReminder{Session: session}, instructorIDs)
}
