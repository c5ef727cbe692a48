// Package event manages seminars, open mats, gradings and competitions, and their signups.
package event

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"matspot/server/api"
	"matspot/server/internal/clock"
	"matspot/server/internal/jsoncache"
	"matspot/server/internal/notification"
	"matspot/server/internal/postgres"
	"matspot/server/internal/realtime"
)

// Service implements the event rules.
type Service struct {
	pool           *pgxpool.Pool
	clock          clock.Clock
	publisher      *realtime.Publisher
	notifications  *notification.Service
	openEventCache jsoncache.Cache
}

func NewService(pool *pgxpool.Pool, clock clock.Clock, publisher *realtime.Publisher, notifications *notification.Service) *Service {
	return &Service{pool: pool, clock: clock, publisher: publisher, notifications: notifications}
}

// publishEventChange informs the members of the event's gym, and userIDs, who can be guests.
func (s *Service) publishEventChange(tx *postgres.Tx, key eventKey, userIDs ...uuid.UUID) {
	message := realtime.NewEventChangedMessage(key.GymID, key.ID)
	s.publisher.PublishAfterCommit(tx, realtime.GymTopic(key.GymID), message)
	for _, userID := range userIDs {
		s.publisher.PublishAfterCommit(tx, realtime.UserTopic(userID), message)
	}
}

type eventKey struct {
	ID    uuid.UUID
	GymID uuid.UUID
}

func getEventKey(event api.Event) eventKey {
	return eventKey{ID: event.ID, GymID: event.GymID}
}
