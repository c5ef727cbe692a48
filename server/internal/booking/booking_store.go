package booking

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/api"
	"matspot/server/internal/postgres"
	"matspot/server/internal/sessionview"
)

// bookingKeys holds the references of a booking. They never change, so they can be read without a lock.
type bookingKeys struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
	GymID     uuid.UUID
}

func getBookingKeys(ctx context.Context, db postgres.Querier, bookingID uuid.UUID) (bookingKeys, error) {
	var keys bookingKeys
	err := db.QueryRow(ctx, `
		SELECT b.user_id, b.session_id, s.gym_id
		FROM bookings b JOIN sessions s ON s.id = b.session_id
		WHERE b.id = $1`, bookingID,
	).Scan(&keys.UserID, &keys.SessionID, &keys.GymID)
	if errors.Is(err, pgx.ErrNoRows) {
		return bookingKeys{}, ErrNotFound
	}
	if err != nil {
		return bookingKeys{}, fmt.Errorf("read booking %s: %w", bookingID, err)
	}
	return keys, nil
}

// insertBooking inserts a booking and returns the resulting session as userID sees it.
func insertBooking(ctx context.Context, tx *postgres.Tx, userID, sessionID uuid.UUID, state api.BookingState, now time.Time) (api.Session, error) {
	// With a CASE on state instead, PostgreSQL would plan the statement again for every call.
	waitPositionSQL := `NULL`
	if state == api.BookingStateWaitlisted {
		waitPositionSQL = `(SELECT coalesce(max(wait_position), 0) + 1 FROM bookings WHERE session_id = $1 AND state = 'waitlisted')`
	}

	var view sessionview.View
	batch := &pgx.Batch{}
	batch.Queue(`
		INSERT INTO bookings (session_id, user_id, state, wait_position, created_at, updated_at)
		VALUES ($1, $2, $3, `+waitPositionSQL+`, $4, $4)`, sessionID, userID, state, now)
	sessionview.QueueGetView(batch, userID, sessionID, &view)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return api.Session{}, fmt.Errorf("insert booking of user %s in session %s: %w", userID, sessionID, err)
	}
	return view.Session, nil
}

// cancelBookingSQL also turns a mark made before the start into a walk-in's, which is never a no-show.
const cancelBookingSQL = `
	WITH cancelled AS (
		UPDATE bookings SET state = 'cancelled', cancelled_individually_at = $2, updated_at = $2 WHERE id = $1
		RETURNING session_id, user_id
	)
	UPDATE attendance SET is_walk_in = true WHERE (session_id, user_id) = (SELECT * FROM cancelled)`

// cancelBookingAndPromote cancels session.MyBooking, promotes as PromoteWaitlistedBookings does,
// and returns the resulting session as viewerID sees it.
func cancelBookingAndPromote(
	ctx context.Context, tx *postgres.Tx, viewerID uuid.UUID, session api.Session, now time.Time,
) (updatedSession api.Session, promotedUserIDs []uuid.UUID, err error) {
	var view sessionview.View
	batch := &pgx.Batch{}
	batch.Queue(cancelBookingSQL, session.MyBooking.ID, now)
	queuePromotion(batch, session.ID, now, &promotedUserIDs)
	sessionview.QueueGetView(batch, viewerID, session.ID, &view)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return api.Session{}, nil, fmt.Errorf("cancel booking %s: %w", session.MyBooking.ID, err)
	}
	return view.Session, promotedUserIDs, nil
}

// PromoteWaitlistedBookings fills the available capacity of sessionID from its
// waitlist, lowest wait_position first, unless the session has started. It must
// run under the session's lock after every change that frees capacity. It
// returns the ids of the promoted users, whom the caller notifies in tx.
func PromoteWaitlistedBookings(ctx context.Context, tx *postgres.Tx, sessionID uuid.UUID, now time.Time) ([]uuid.UUID, error) {
	var userIDs []uuid.UUID
	batch := &pgx.Batch{}
	queuePromotion(batch, sessionID, now, &userIDs)
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return nil, fmt.Errorf("promote waitlisted bookings of session %s: %w", sessionID, err)
	}
	return userIDs, nil
}

func queuePromotion(batch *pgx.Batch, sessionID uuid.UUID, now time.Time, promotedUserIDs *[]uuid.UUID) {
	batch.Queue(`
		UPDATE bookings SET state = 'booked', wait_position = NULL, updated_at = $2
		WHERE id = ANY (ARRAY(
			SELECT id FROM bookings
			WHERE session_id = $1 AND state = 'waitlisted'
			ORDER BY wait_position
			LIMIT (SELECT CASE WHEN starts_at > $2 THEN capacity - booked_count ELSE 0 END FROM sessions WHERE id = $1)
		))
		RETURNING user_id`, sessionID, now,
	).Query(func(rows pgx.Rows) (err error) {
		*promotedUserIDs, err = pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
		return err
	})
}

// CancelSessionBookings cancels the booked and waitlisted bookings of sessionIDs, which tx has locked.
func CancelSessionBookings(ctx context.Context, tx *postgres.Tx, sessionIDs []uuid.UUID, now time.Time) error {
	_, err := tx.Exec(ctx, `
		UPDATE bookings SET state = 'cancelled', is_cancelled_with_session = true, updated_at = $2
		WHERE session_id = ANY($1) AND state IN ('booked', 'waitlisted')`, sessionIDs, now)
	if err != nil {
		return fmt.Errorf("cancel bookings of %d sessions: %w", len(sessionIDs), err)
	}
	return nil
}

// ClearFormerParticipants returns the active members whose bookings CancelSessionBookings
// cancelled in the restored sessionIDs. A later call does not return them again.
func ClearFormerParticipants(ctx context.Context, tx *postgres.Tx, sessionIDs []uuid.UUID) (UserIDsBySession, error) {
	participants, err := queryUserIDsBySession(ctx, tx, `
		WITH cleared AS (
			UPDATE bookings SET is_cancelled_with_session = false
			WHERE session_id = ANY($1) AND is_cancelled_with_session
			RETURNING session_id, user_id
		)
		SELECT b.session_id, b.user_id
		FROM cleared b
		JOIN sessions s ON s.id = b.session_id
		JOIN memberships m ON m.user_id = b.user_id AND m.gym_id = s.gym_id AND m.state = 'active'`, sessionIDs)
	if err != nil {
		return nil, fmt.Errorf("clear former participants of %d sessions: %w", len(sessionIDs), err)
	}
	return participants, nil
}
