package booking

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/internal/postgres"
)

type sessionKeys struct {
	ID    uuid.UUID
	GymID uuid.UUID
}

// lockSessionsToFinalize never waits for a lock, so it needs no lock order. The next run takes what it skips.
func lockSessionsToFinalize(ctx context.Context, tx *postgres.Tx, now time.Time, limit int) ([]sessionKeys, error) {
	sessions, err := postgres.QueryRows(ctx, tx, pgx.RowToStructByName[sessionKeys], `
		SELECT id, gym_id FROM sessions
		WHERE state = 'scheduled' AND starts_at <= $1 AND (waitlist_count > 0 OR ends_at <= $1)
		LIMIT $2
		FOR UPDATE SKIP LOCKED`, now, limit)
	if err != nil {
		return nil, fmt.Errorf("lock started sessions: %w", err)
	}
	return sessions, nil
}

func markSessionsFinalized(ctx context.Context, tx *postgres.Tx, sessions []sessionKeys, now time.Time) error {
	sessionIDs := make([]uuid.UUID, len(sessions))
	for index, session := range sessions {
		sessionIDs[index] = session.ID
	}
	batch := &pgx.Batch{}
	batch.Queue(`UPDATE bookings SET state = 'promoted_gone', updated_at = $2 WHERE session_id = ANY($1) AND state = 'waitlisted'`, sessionIDs, now)
	batch.Queue(`
		WITH done AS (UPDATE sessions SET state = 'done' WHERE id = ANY($1) AND ends_at <= $2 RETURNING id)
		UPDATE bookings SET is_session_done = true WHERE session_id IN (SELECT id FROM done) AND state <> 'cancelled'`, sessionIDs, now)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("finalize %d sessions: %w", len(sessions), err)
	}
	return nil
}
