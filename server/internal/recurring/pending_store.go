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
		FROM (`+rankedSubscriptionsSQL+`) r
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

// MarkSessionsPending lets recurring bookings book restored sessions again, for
// the users whose bookings were cancelled with those sessions.
func MarkSessionsPending(ctx context.Context, tx *postgres.Tx, formerParticipants booking.UserIDsBySession) error {
	for sessionID, userIDs := range formerParticipants {
		_, err := tx.Exec(ctx, `
			DELETE FROM recurring_booking_sessions
			WHERE session_id = $1 AND recurring_booking_id IN (SELECT id FROM recurring_bookings WHERE user_id = ANY($2))`,
			sessionID, userIDs)
		if err != nil {
			return fmt.Errorf("reset recurring bookings of session %s: %w", sessionID, err)
		}
	}
	return nil
}
