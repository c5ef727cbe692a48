package reminder

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"matspot/server/internal/localtime"
	"matspot/server/internal/notification"
	"matspot/server/internal/postgres"
	"matspot/server/internal/sessionview"
)

func lockSession(ctx context.Context, tx *postgres.Tx, sessionID uuid.UUID) (notification.SessionInfo, error) {
	if err := sessionview.LockSession(ctx, tx, sessionID); err != nil {
		return notification.SessionInfo{}, err
	}
	session, err := sessionview.GetSession(ctx, tx, uuid.Nil, sessionID)
	return notification.NewSessionInfo(session), err
}

func lockEvent(ctx context.Context, tx *postgres.Tx, eventID uuid.UUID) (notification.EventInfo, error) {
	event := notification.EventInfo{ID: eventID}
	var timezone string
	err := tx.QueryRow(ctx, `
		SELECT g.name, g.timezone, e.title, e.starts_at, e.ends_at
		FROM events e JOIN gyms g ON g.id = e.gym_id
		WHERE e.id = $1 FOR UPDATE OF e`, eventID,
	).Scan(&event.GymName, &timezone, &event.Title, &event.StartsAt, &event.EndsAt)
	if err != nil {
		return event, fmt.Errorf("lock event %s: %w", eventID, err)
	}
	err = localtime.ConvertToTimezone(timezone, &event.StartsAt, &event.EndsAt)
	return event, err
}
