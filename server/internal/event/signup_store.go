package event

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/internal/authz"
	"matspot/server/internal/postgres"
)

// lockUserAndMembership makes a concurrent account deletion or member removal wait for tx, so
// that it withdraws the new signup. It returns authz.ErrForbidden for a deleted account.
func lockUserAndMembership(ctx context.Context, tx *postgres.Tx, userID, eventID uuid.UUID) error {
	batch := &pgx.Batch{}
	batch.Queue(`SELECT FROM users WHERE id = $1 AND deletion_requested_at IS NULL FOR SHARE`, userID).
		QueryRow(func(row pgx.Row) error { return row.Scan() })
	batch.Queue(`SELECT FROM memberships WHERE user_id = $1 AND gym_id = (SELECT gym_id FROM events WHERE id = $2) FOR SHARE`,
		userID, eventID)
	err := tx.SendBatch(ctx, batch).Close()
	if errors.Is(err, pgx.ErrNoRows) {
		return authz.ErrForbidden
	}
	if err != nil {
		return fmt.Errorf("lock user %s for event %s: %w", userID, eventID, err)
	}
	return nil
}

func upsertSignup(ctx context.Context, tx *postgres.Tx, userID, eventID uuid.UUID, now time.Time) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO event_signups (event_id, user_id, state, created_at) VALUES ($1, $2, 'signed_up', $3)
		ON CONFLICT (event_id, user_id) DO UPDATE SET state = 'signed_up', created_at = excluded.created_at`,
		eventID, userID, now)
	if err != nil {
		return fmt.Errorf("sign user %s up for event %s: %w", userID, eventID, err)
	}
	return nil
}

const selectSignedUpEventsSQL = `
	SELECT e.id, e.gym_id
	FROM events e
	WHERE e.id IN (SELECT event_id FROM event_signups WHERE user_id = ANY($1) AND state = 'signed_up')
		AND e.starts_at > $2`

func lockSignedUpEvents(ctx context.Context, tx *postgres.Tx, userIDs []uuid.UUID, startsAfter time.Time) ([]eventKey, error) {
	return lockEventKeys(ctx, tx, selectSignedUpEventsSQL, userIDs, startsAfter)
}

func lockSignedUpMembersOnlyEvents(
	ctx context.Context, tx *postgres.Tx, userID, gymID uuid.UUID, startsAfter time.Time,
) ([]eventKey, error) {
	return lockEventKeys(ctx, tx, selectSignedUpEventsSQL+` AND e.gym_id = $3 AND NOT e.is_open`, []uuid.UUID{userID}, startsAfter, gymID)
}

func lockEventKeys(ctx context.Context, tx *postgres.Tx, selectSQL string, args ...any) ([]eventKey, error) {
	keys, err := postgres.QueryRows(ctx, tx, pgx.RowToStructByPos[eventKey], selectSQL+` ORDER BY e.id FOR UPDATE OF e`, args...)
	if err != nil {
		return nil, fmt.Errorf("lock signed-up events: %w", err)
	}
	return keys, nil
}

func withdrawUserSignups(ctx context.Context, tx *postgres.Tx, userIDs, eventIDs []uuid.UUID) error {
	_, err := tx.Exec(ctx, `UPDATE event_signups SET state = 'withdrawn' WHERE user_id = ANY($1) AND event_id = ANY($2)`, userIDs, eventIDs)
	if err != nil {
		return fmt.Errorf("withdraw event signups of users %v: %w", userIDs, err)
	}
	return nil
}

// withdrawGuestSignups withdraws and returns the attendees who are not members of the event's gym.
func withdrawGuestSignups(ctx context.Context, tx *postgres.Tx, key eventKey) ([]uuid.UUID, error) {
	guestIDs, err := postgres.QueryRows(ctx, tx, pgx.RowTo[uuid.UUID], `
		UPDATE event_signups s SET state = 'withdrawn'
		WHERE s.event_id = $1 AND s.state = 'signed_up'
			AND NOT EXISTS (SELECT FROM memberships WHERE user_id = s.user_id AND gym_id = $2 AND state = 'active')
		RETURNING s.user_id`, key.ID, key.GymID)
	if err != nil {
		return nil, fmt.Errorf("withdraw guests of event %s: %w", key.ID, err)
	}
	return guestIDs, nil
}
