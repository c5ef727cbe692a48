package booking

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/api"
	"matspot/server/internal/postgres"
	"matspot/server/internal/sessionview"
)

// lockSession locks sessionID and returns it as viewerID sees it.
func lockSession(ctx context.Context, tx *postgres.Tx, viewerID, sessionID uuid.UUID) (sessionview.View, error) {
	return sendWithSessionLock(ctx, tx, &pgx.Batch{}, viewerID, sessionID)
}

// lockMembershipAndSession is lockSession after a FOR SHARE lock on the
// membership of userID. Without that lock, a booking could commit after the
// member's removal has cancelled their bookings.
func lockMembershipAndSession(ctx context.Context, tx *postgres.Tx, userID, sessionID uuid.UUID) (sessionview.View, error) {
	var lockedRole api.Role
	batch := &pgx.Batch{}
	batch.Queue(`
		SELECT coalesce((
			SELECT role FROM memberships
			WHERE user_id = $1 AND gym_id = (SELECT gym_id FROM sessions WHERE id = $2) AND state = 'active'
			FOR SHARE
		), '')`, userID, sessionID,
	).QueryRow(func(row pgx.Row) error { return row.Scan(&lockedRole) })

	view, err := sendWithSessionLock(ctx, tx, batch, userID, sessionID)
	view.ViewerRole = lockedRole
	return view, err
}

// sendWithSessionLock sends batch, the lock and the read in one round trip. The
// read is its own statement, because a statement that waited for the lock
// would not see the bookings that the previous lock holder committed.
func sendWithSessionLock(ctx context.Context, tx *postgres.Tx, batch *pgx.Batch, viewerID, sessionID uuid.UUID) (sessionview.View, error) {
	var view sessionview.View
	batch.Queue(`SELECT FROM sessions WHERE id = $1 FOR UPDATE`, sessionID)
	sessionview.QueueGetView(batch, viewerID, sessionID, &view)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return sessionview.View{}, fmt.Errorf("lock session %s: %w", sessionID, err)
	}
	return view, nil
}
