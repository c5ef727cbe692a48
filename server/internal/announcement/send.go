package announcement

import (
	"context"
	"time"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/authz"
	"matspot/server/internal/notification"
	"matspot/server/internal/postgres"
	"matspot/server/internal/ratelimit"
	"matspot/server/internal/sessionview"
)

// duplicateWindow is the time in which a repeat, such as a retry after a timeout, is not sent again.
const duplicateWindow = 10 * time.Minute

var announcementRule = ratelimit.Rule{Name: "announcements per user", MaxAttempts: 20, Window: time.Hour}

// audience is the whole gym unless sessionID or eventID is set.
type audience struct {
	gymID     uuid.UUID
	sessionID *uuid.UUID
	eventID   *uuid.UUID
}

// SendToGym sends text to the active members of gymID. userID must be its admin.
func (s *Service) SendToGym(ctx context.Context, userID, gymID uuid.UUID, text string) (api.Announcement, error) {
	if err := authz.RequireAdmin(ctx, s.pool, userID, gymID); err != nil {
		return api.Announcement{}, err
	}
	gymName, err := getGymName(ctx, s.pool, gymID)
	if err != nil {
		return api.Announcement{}, err
	}
	return s.sendDraft(ctx, audience{gymID: gymID}, notification.Announcement{GymName: gymName, AuthorID: userID, Text: text})
}

// SendToEvent sends text to the attendees of eventID. userID must be an admin of its gym.
func (s *Service) SendToEvent(ctx context.Context, userID, eventID uuid.UUID, text string) (api.Announcement, error) {
	event, err := s.events.GetEvent(ctx, userID, eventID)
	if err != nil {
		return api.Announcement{}, err
	}
	if err := authz.RequireAdmin(ctx, s.pool, userID, event.GymID); err != nil {
		return api.Announcement{}, err
	}
	return s.sendDraft(ctx, audience{gymID: event.GymID, eventID: &eventID}, notification.Announcement{
		GymName: event.GymName, Event: new(notification.NewEventInfo(event)), AuthorID: userID, Text: text,
	})
}

// SendToSession sends text to the booked and waitlisted members of sessionID. userID must be its
// instructor or an admin of its gym.
func (s *Service) SendToSession(ctx context.Context, userID, sessionID uuid.UUID, text string) (api.Announcement, error) {
	view, err := sessionview.GetView(ctx, s.pool, userID, sessionID)
	if err != nil {
		return api.Announcement{}, err
	}
	if err := authz.CheckInstructorOrAdmin(view.ViewerRole, userID, view.InstructorID); err != nil {
		return api.Announcement{}, err
	}
	return s.sendDraft(ctx, audience{gymID: view.GymID, sessionID: &sessionID}, notification.Announcement{
		GymName: view.GymName, Session: new(notification.NewSessionInfo(view.Session)), AuthorID: userID, Text: text,
	})
}

func (s *Service) sendDraft(ctx context.Context, audience audience, draft notification.Announcement) (api.Announcement, error) {
	if err := s.limiter.ConsumeAttempt(ctx, announcementRule.NewCounter(draft.AuthorID.String())); err != nil {
		return api.Announcement{}, err
	}
	return postgres.RunInTxWithResult(ctx, s.pool, func(tx *postgres.Tx) (api.Announcement, error) {
		if err := lockAuthor(ctx, tx, draft.AuthorID); err != nil {
			return api.Announcement{}, err
		}
		now := s.clock.Now()
		duplicates, err := listDuplicateAnnouncements(ctx, tx, audience, draft, now.Add(-duplicateWindow))
		if err != nil {
			return api.Announcement{}, err
		}
		if len(duplicates) > 0 {
			return duplicates[0], nil
		}

		recipientIDs, err := listRecipientIDs(ctx, tx, audience, draft.AuthorID)
		if err != nil {
			return api.Announcement{}, err
		}
		if err := s.notifications.CreateNotifications(ctx, tx, draft, recipientIDs); err != nil {
			return api.Announcement{}, err
		}
		return insertAnnouncement(ctx, tx, audience, draft, len(recipientIDs), now)
	})
}
