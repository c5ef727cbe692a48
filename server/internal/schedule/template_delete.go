package schedule

import (
	"context"

	"github.com/google/uuid"

	"matspot/server/internal/gymview"
	"matspot/server/internal/notification"
	"matspot/server/internal/postgres"
)

// DeleteClassTemplate deletes templateID, cancels its future sessions and ends
// its recurring bookings. userID must be an admin.
func (s *Service) DeleteClassTemplate(ctx context.Context, userID, templateID uuid.UUID) error {
	return postgres.RunInTx(ctx, s.pool, func(tx *postgres.Tx) error {
		gym, _, err := lockTemplateAsAdmin(ctx, tx, userID, templateID)
		if err != nil {
			return err
		}
		if err := markTemplateDeleted(ctx, tx, templateID, s.clock.Now()); err != nil {
			return err
		}
		drafts, err := s.cancelTemplateSessions(ctx, tx, userID, gym, templateID)
		if err != nil {
			return err
		}
		endedKeys, err := s.recurringBookings.EndExpiredRecurringBookings(ctx, tx, gym.ID)
		if err != nil {
			return err
		}
		// A subscriber's notification already says that the dates are cancelled.
		for _, key := range endedKeys {
			if key.TemplateID == templateID {
				delete(drafts, key.UserID)
			}
		}
		return s.notifications.CreateIndividualNotifications(ctx, tx, drafts)
	})
}

// cancelTemplateSessions cancels the future sessions of templateID, and returns the unsent notifications by user id.
func (s *Service) cancelTemplateSessions(
	ctx context.Context, tx *postgres.Tx, actorID uuid.UUID, gym gymview.LockedGym, templateID uuid.UUID,
) (map[uuid.UUID]notification.Draft, error) {
	now := s.clock.Now()
	sessions, err := lockFutureTemplateSessions(ctx, tx, templateID, now)
	if err != nil {
		return nil, err
	}
	changes := buildChanges(sessions, cancelSessionPermanently)
	users, err := s.saveChanges(ctx, tx, gym.ID, changes, now)
	if err != nil {
		return nil, err
	}
	return buildDrafts(ctx, tx, actorID, gym, changes, users)
}
