package reminder

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"matspot/server/internal/postgres"
)

// sendStartReminders sends the due reminders of source, in one transaction per subject.
func (s *Service) sendStartReminders(ctx context.Context, source source) error {
	subjects, err := source.listPendingSubjects(ctx, s.pool, s.clock.Now())
	if err != nil {
		return err
	}
	var reminderErrors []error
	for _, subjectID := range s.filterDueIDs(subjects) {
		reminderErrors = append(reminderErrors, postgres.RunInTx(ctx, s.pool, func(tx *postgres.Tx) error {
			return s.remindUsers(ctx, tx, source, subjectID)
		}))
	}
	return errors.Join(reminderErrors...)
}

// remindUsers decides again under the subject's lock, which orders it after a concurrent
// cancellation, time change or job of another replica.
func (s *Service) remindUsers(ctx context.Context, tx *postgres.Tx, source source, subjectID uuid.UUID) error {
	draft, err := source.lockSubject(ctx, tx, subjectID)
	if err != nil {
		return err
	}
	users, err := source.listPendingUsers(ctx, tx, subjectID, s.clock.Now())
	if err != nil {
		return err
	}
	userIDs := s.filterDueIDs(users)
	if err := source.markUsersReminded(ctx, tx, subjectID, userIDs); err != nil {
		return err
	}
	return s.notifications.CreateNotifications(ctx, tx, draft, userIDs)
}

func (s *Service) filterDueIDs(candidates []candidate) []uuid.UUID {
	now := s.clock.Now()
	var ids []uuid.UUID
	for _, candidate := range candidates {
		if candidate.isDue(now) {
			ids = append(ids, candidate.id)
		}
	}
	return ids
}
