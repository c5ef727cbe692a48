package demo

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/api"
	"matspot/server/internal/notification"
	"matspot/server/internal/sessionview"
)

const (
	newMatsText = "The new mats are in! Please bring flip-flops for the walk from the changing rooms."
	gradingText = "Sign-up for the belt grading is open. Ask your coach if you aren't sure that you're ready."
)

// seedNotifications gives the student login an inbox of delivered, read notifications, and the
// home gym its past announcements.
func (s *seeder) seedNotifications(ctx context.Context) error {
	s.addAnnouncement(gradingText, s.now.Add(-26*time.Hour))
	s.addAnnouncement(newMatsText, s.now.Add(-149*time.Hour))

	sessions, err := s.listStudentPastSessions(ctx)
	if err != nil {
		return err
	}
	promoted, changed := sessions[0], sessions[1]
	s.addNotification(api.NotificationTypeWaitlistPromotion, notification.WaitlistPromotion{Session: promoted},
		"sessions/"+promoted.ID.String(), promoted.StartsAt.Add(-197*time.Minute))
	s.addNotification(api.NotificationTypeSessionChanged, notification.SessionChanged{Session: changed, NewRoom: new("Main mat")},
		"sessions/"+changed.ID.String(), changed.StartsAt.Add(-23*time.Hour))
	return nil
}

// listStudentPastSessions returns the last two sessions that the student login booked.
func (s *seeder) listStudentPastSessions(ctx context.Context) ([]notification.SessionInfo, error) {
	page, err := sessionview.ListSessionPage(ctx, s.tx, s.userIDs[studentName], sessionview.PageQuery{
		Condition:    `b.state = 'booked' AND s.ends_at < @now`,
		Args:         pgx.NamedArgs{"now": s.now},
		Limit:        new(2),
		IsDescending: true,
	})
	if err != nil {
		return nil, fmt.Errorf("list past sessions of the student login: %w", err)
	}
	return []notification.SessionInfo{notification.NewSessionInfo(page.Items[0]), notification.NewSessionInfo(page.Items[1])}, nil
}

func (s *seeder) addAnnouncement(text string, createdAt time.Time) {
	s.addRow("announcements", row{
		"id":              uuid.New(),
		"gym_id":          s.homeGym.id,
		"author_id":       s.userIDs[adminName],
		"text":            text,
		"recipient_count": len(homeStudentNames),
		"created_at":      createdAt,
	})
	s.addNotification(api.NotificationTypeAnnouncement, notification.Announcement{GymName: homeGymDefinition.name, Text: text}, "inbox", createdAt)
}

func (s *seeder) addNotification(notificationType api.NotificationType, draft notification.Draft, linkPath string, createdAt time.Time) {
	s.addRow("notifications", row{
		"user_id":     s.userIDs[studentName],
		"type":        notificationType,
		"params":      draft,
		"link":        "matspot://" + linkPath,
		"created_at":  createdAt,
		"read_at":     createdAt,
		"retry_until": createdAt,
	})
}
