package booking

import (
	"github.com/google/uuid"

	"matspot/server/internal/postgres"
	"matspot/server/internal/realtime"
)

func (s *Service) publishSessionChange(tx *postgres.Tx, gymID, sessionID uuid.UUID) {
	s.publisher.PublishAfterCommit(tx, realtime.GymTopic(gymID), realtime.NewSessionChangedMessage(gymID, sessionID))
}
