package booking

import (
	"github.com/google/uuid"

	"matspot/server/internal/postgres"
	"matspot/server/internal/realtime"
)

func (s *Service) publishSessionChange(tx *postgres.Tx, gymID, sessionID uuid.UUID) {
	s.publisher.PublishAfterCommit(tx, realtime.GymTopic(gymID), realtime.NewSessionChangedMessage(gymID, sessionID))
}

// publishBookingChange reports that a booking of userID in sessionID was created or cancelled.
func (s *Service) publishBookingChange(tx *postgres.Tx, userID, gymID, sessionID uuid.UUID) {
	s.publisher.PublishAfterCommit(tx, realtime.UserTopic(userID), realtime.NewBookingChangedMessage())
	s.publishSessionChange(tx, gymID, sessionID)
}
