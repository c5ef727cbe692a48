package gym

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"matspot/server/internal/notification"
	"matspot/server/internal/postgres"
)

// CloseGym unlists gymID, ends its memberships, cancels its future sessions and events, and
// notifies everyone affected except userID. Attendance rows stay, so members keep their progress.
func (s *Service) CloseGym(ctx context.Context, userID, gymID uuid.UUID) error {
	return postgres.RunInTx(ctx, s.pool, func(tx *postgres.Tx) error {
		gym, err := s.lockGymAsAdmin(ctx, tx, userID, gymID)
		if err != nil {
			return err
		}
		memberIDs, err := s.memberships.EndGymMemberships(ctx, tx, gymID)
		if err != nil {
			return err
		}
		if err := s.schedule.CancelFutureSessions(ctx, tx, gymID); err != nil {
			return err
		}
		attendeeIDs, err := s.events.CancelFutureEvents(ctx, tx, gymID)
		if err != nil {
			return err
		}

		recipientIDs := slices.DeleteFunc(slices.Concat(memberIDs, attendeeIDs), func(id uuid.UUID) bool { return id == userID })
		draft := notification.GymClosed{Gym: notification.GymInfo{ID: gymID, Name: gym.Name}}
		if err := s.notifications.CreateNotifications(ctx, tx, draft, recipientIDs); err != nil {
			return err
		}
		tx.AfterCommit(func() { s.photos.DeletePhoto(gym.PhotoURL) })
		return markGymClosed(ctx, tx, gymID, s.clock.Now())
	})
}
