package recurring

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/internal/booking"
	"matspot/server/internal/postgres"
)

type pendingSession struct {
	RecurringBookingID uuid.UUID
	UserID             uuid.UUID
	SessionID          uuid.UUID
}

// listPendingSessions applies the gym's share to each session's own capacity, which can be below its template's.
func listPendingSessions(ctx context.Context, db postgres.Querier, gymID uuid.UUID, now time.Time) ([]pendingSession, error) {
	sessions, err := postgres.QueryRows(ctx, db, pgx.RowToStructByName[pendingSession], `
		SELECT r.id AS recurring_booking_id, r.user_id, s.id AS session_id
		FROM (`+rankedRecurringBookingsSQL+`) r
		JOIN sessions s ON s.template_id = r.template_id
		JOIN gyms g ON g.id = s.gym_id
		WHERE s.gym_id = $1 AND s.state = 'scheduled' AND s.starts_at > $2
			AND r.rank <= s.capacity * g.recurring_booking_share_percent / 100
			AND NOT EXISTS (SELECT FROM recurring_booking_sessions WHERE recurring_booking_id = r.id AND session_id = s.id)
		ORDER BY s.starts_at, s.id, r.rank`, gymID, now)
	if err != nil {
		return nil, fmt.Errorf("list pending recurring bookings of gym %s: %w", gymID, err)
	}
	return sessions, nil
}

// recordBookedSession returns false when the recurring booking has ended or has already booked the session.
func recordBookedSession(ctx context.Context, tx *postgres.Tx, pending pendingSession) (wasPending bool, err error) {
	result, err := tx.Exec(ctx, `
		INSERT INTO recurring_booking_sessions (recurring_booking_id, session_id)
		SELECT id, $2 FROM recurring_bookings WHERE id = $1
		ON CONFLICT DO NOTHING`, pending.RecurringBookingID, pending.SessionID)
	if err != nil {
		return false, fmt.Errorf("record session %s for recurring booking %s: %w", pending.SessionID, pending.RecurringBookingID, err)
	}
	return result.RowsAffected() > 0, nil
}

// hasCancelledSession reports whether a booking of the subscriber in the session was cancelled after they subscribed.
func hasCancelledSession(ctx context.Context, tx *postgres.Tx, pending pendingSession) (bool, error) {
	var hasCancelled bool
	err := tx.QueryRow(ctx, `
		SELECT EXISTS (
			SELECT FROM bookings
			WHERE user_id = $1 AND session_id = $2
				AND cancelled_individually_at > (SELECT created_at FROM recurring_bookings WHERE id = $3)
		)`, pending.UserID, pending.SessionID, pending.RecurringBookingID,
	).Scan(&hasCancelled)
	if err != nil {
		return false, fmt.Errorf("read cancellations of user %s in session %s: %w", pending.UserID, pending.SessionID, err)
	}
	return hasCancelled, nil
}

// MarkSessionsPending lets recurring bookings book restored sessions again, for the users
// whose bookings were cancelled with those sessions. It returns the subscribers among them.
func MarkSessionsPending(ctx context.Context, tx *postgres.Tx, formerParticipants booking.UserIDsBySession) (booking.UserIDsBySession, error) {
	subscribers := booking.UserIDsBySession{}
	for sessionID, userIDs := range formerParticipants {
		subscriberIDs, err := postgres.QueryRows(ctx, tx, pgx.RowTo[uuid.UUID], `
			DELETE FROM recurring_booking_sessions USING recurring_bookings r
			WHERE session_id = $1 AND recurring_booking_id = r.id AND r.user_id = ANY($2)
			RETURNING r.user_id`, sessionID, userIDs)
		if err != nil {
			return nil, fmt.Errorf("reset recurring bookings of session %s: %w", sessionID, err)
		}
		subscribers[sessionID] = subscriberIDs
	}
	return subscribers, nil
}
