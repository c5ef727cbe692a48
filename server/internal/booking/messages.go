package booking

import (
	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/notification"
	"matspot/server/internal/postgres"
	"matspot/server/internal/realtime"
)

func (s *Service) publishSessionChange(tx *postgres.Tx, gymID, sessionID uuid.UUID) {
	s.publisher.PublishAfterCommit(tx, realtime.GymTopic(gymID), realtime.NewSessionChangedMessage(gymID, sessionID))
}

func newSessionInfo(session api.Session) notification.SessionInfo {
	return notification.SessionInfo{
		ID:         session.ID,
		GymName:    session.GymName,
		Discipline: session.Discipline,
		Title:      session.Title,
		StartsAt:   session.StartsAt,
	}
}
