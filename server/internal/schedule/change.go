package schedule

import (
	"context"
	"time"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/booking"
	"matspot/server/internal/gymview"
	"matspot/server/internal/postgres"
	"matspot/server/internal/realtime"
	"matspot/server/internal/recurring"
)

// sessionChange is one session before and after a write. Before is the zero value for a new session.
type sessionChange struct {
	Before sessionRow
	After  sessionRow
}

// buildChanges returns a change for each of sessions that edit alters.
func buildChanges(sessions []sessionRow, edit func(sessionRow) sessionRow) []sessionChange {
	var changes []sessionChange
	for _, before := range sessions {
		after := edit(before)
		if after.classDetails != before.classDetails || !after.StartsAt.Equal(before.StartsAt) ||
			after.CancelCause != before.CancelCause || after.IsCapacityClamped != before.IsCapacityClamped {
			changes = append(changes, sessionChange{Before: before, After: after})
		}
	}
	return changes
}

func (c sessionChange) isCancellation() bool {
	return c.Before.isScheduled() && !c.After.isScheduled()
}

func (c sessionChange) isEdit() bool {
	return c.Before.isScheduled() && c.After.isScheduled()
}

func (c sessionChange) isRestoration() bool {
	return c.Before.State == api.SessionStateCancelled && c.After.isScheduled()
}

func (c sessionChange) wasScheduled() bool {
	return c.Before.isScheduled()
}

// filterSessionIDs returns the session ids of the changes that satisfy predicate.
func filterSessionIDs(changes []sessionChange, predicate func(sessionChange) bool) []uuid.UUID {
	var sessionIDs []uuid.UUID
	for _, change := range changes {
		if predicate(change) {
			sessionIDs = append(sessionIDs, change.After.ID)
		}
	}
	return sessionIDs
}

// affectedUsers holds the users whose bookings saved changes have affected.
type affectedUsers struct {
	// Participants were booked or waitlisted before the changes.
	Participants booking.UserIDsBySession
	// FormerParticipants lost their booking when a session that is now restored was cancelled.
	FormerParticipants booking.UserIDsBySession
	// Rebooked are the FormerParticipants whose recurring booking books the restored session again.
	Rebooked booking.UserIDsBySession
	Promoted booking.UserIDsBySession
}

// applyChanges saves the changes that actorID made, and sends each affected user one notification.
func (s *Service) applyChanges(ctx context.Context, tx *postgres.Tx, actorID uuid.UUID, gym gymview.LockedGym, changes []sessionChange, now time.Time) error {
	users, err := s.saveChanges(ctx, tx, gym.ID, changes, now)
	if err != nil {
		return err
	}
	drafts, err := buildDrafts(ctx, tx, actorID, gym, changes, users)
	if err != nil {
		return err
	}
	return s.notifications.CreateIndividualNotifications(ctx, tx, drafts)
}

// saveChanges stores changes and updates the bookings of their sessions. It sends no notification.
func (s *Service) saveChanges(ctx context.Context, tx *postgres.Tx, gymID uuid.UUID, changes []sessionChange, now time.Time) (affectedUsers, error) {
	if len(changes) == 0 {
		return affectedUsers{}, nil
	}
	if err := upsertSessions(ctx, tx, gymID, changes); err != nil {
		return affectedUsers{}, err
	}
	s.publishScheduleChange(tx, gymID)
	return updateBookings(ctx, tx, changes, now)
}

func updateBookings(ctx context.Context, tx *postgres.Tx, changes []sessionChange, now time.Time) (affectedUsers, error) {
	participants, err := booking.ListParticipants(ctx, tx, filterSessionIDs(changes, sessionChange.wasScheduled))
	if err != nil {
		return affectedUsers{}, err
	}
	if err := booking.CancelSessionBookings(ctx, tx, filterSessionIDs(changes, sessionChange.isCancellation), now); err != nil {
		return affectedUsers{}, err
	}

	formerParticipants, err := booking.ClearFormerParticipants(ctx, tx, filterSessionIDs(changes, sessionChange.isRestoration))
	if err != nil {
		return affectedUsers{}, err
	}
	rebooked, err := recurring.MarkSessionsPending(ctx, tx, formerParticipants)
	if err != nil {
		return affectedUsers{}, err
	}

	promoted := booking.UserIDsBySession{}
	for _, change := range changes {
		if change.isEdit() && change.After.Capacity > change.Before.Capacity {
			if promoted[change.After.ID], err = booking.PromoteWaitlistedBookings(ctx, tx, change.After.ID, now); err != nil {
				return affectedUsers{}, err
			}
		}
	}
	return affectedUsers{Participants: participants, FormerParticipants: formerParticipants, Rebooked: rebooked, Promoted: promoted}, nil
}

func (s *Service) publishScheduleChange(tx *postgres.Tx, gymID uuid.UUID) {
	s.publisher.PublishAfterCommit(tx, realtime.GymTopic(gymID), realtime.NewScheduleChangedMessage(gymID))
}
