package event

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/api"
	"matspot/server/internal/gymview"
	"matspot/server/internal/postgres"
)

// lockEventAsAdmin locks the gym of eventID and then the event.
func lockEventAsAdmin(ctx context.Context, tx *postgres.Tx, userID, eventID uuid.UUID) (api.Event, error) {
	event, err := getVisibleEvent(ctx, tx, userID, eventID)
	if err != nil {
		return api.Event{}, err
	}
	if _, err := gymview.LockGymAsAdmin(ctx, tx, userID, event.GymID); err != nil {
		return api.Event{}, err
	}
	return lockVisibleEvent(ctx, tx, userID, eventID)
}

// lockVisibleEvent reads the event in a second statement, so that signup_count includes the
// signups of the transactions that it waited for.
func lockVisibleEvent(ctx context.Context, tx *postgres.Tx, viewerID, eventID uuid.UUID) (api.Event, error) {
	if _, err := tx.Exec(ctx, `SELECT FROM events WHERE id = $1 FOR UPDATE`, eventID); err != nil {
		return api.Event{}, fmt.Errorf("lock event %s: %w", eventID, err)
	}
	return getVisibleEvent(ctx, tx, viewerID, eventID)
}

func upsertEvent(ctx context.Context, tx *postgres.Tx, event api.Event) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO events (id, gym_id, type, title, description, price_note, starts_at, ends_at, capacity, is_open, state)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
		ON CONFLICT (id) DO UPDATE
		SET type = $3, title = $4, description = $5, price_note = $6, starts_at = $7, ends_at = $8,
			capacity = $9, is_open = $10, state = $11`,
		event.ID, event.GymID, event.Type, event.Title, event.Description, event.PriceNote, event.StartsAt, event.EndsAt,
		event.Capacity, event.IsOpen, event.State)
	if err != nil {
		return fmt.Errorf("save event %s: %w", event.ID, err)
	}
	return nil
}

type eventPeriod struct {
	eventKey
	StartsAt time.Time
	EndsAt   time.Time
}

func lockFutureEvents(ctx context.Context, tx *postgres.Tx, gymID uuid.UUID, now time.Time) ([]eventPeriod, error) {
	periods, err := postgres.QueryRows(ctx, tx, pgx.RowToStructByName[eventPeriod], `
		SELECT id, gym_id, starts_at, ends_at FROM events
		WHERE gym_id = $1 AND starts_at > $2 AND state = 'scheduled'
		ORDER BY id FOR UPDATE`, gymID, now)
	if err != nil {
		return nil, fmt.Errorf("lock future events of gym %s: %w", gymID, err)
	}
	return periods, nil
}

func updatePeriod(ctx context.Context, tx *postgres.Tx, period eventPeriod) error {
	_, err := tx.Exec(ctx, `UPDATE events SET starts_at = $2, ends_at = $3 WHERE id = $1`, period.ID, period.StartsAt, period.EndsAt)
	if err != nil {
		return fmt.Errorf("update times of event %s: %w", period.ID, err)
	}
	return nil
}

func markEventCancelled(ctx context.Context, tx *postgres.Tx, eventID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `UPDATE events SET state = 'cancelled' WHERE id = $1`, eventID); err != nil {
		return fmt.Errorf("cancel event %s: %w", eventID, err)
	}
	return nil
}
