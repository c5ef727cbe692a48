package recurring

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/internal/notification"
	"matspot/server/internal/postgres"
)

type expiredRecurringBooking struct {
	Key
	GymName    string
	Discipline string
	Title      string
	Weekday    int
	StartTime  string
	Reason     notification.RecurringBookingEndReason
}

// deleteExpiredRecurringBookings counts marks of ended sessions only, because a
// trainer often corrects a mark during the session.
func deleteExpiredRecurringBookings(ctx context.Context, tx *postgres.Tx, gymID uuid.UUID, now time.Time) ([]expiredRecurringBooking, error) {
	rows, err := postgres.QueryRows(ctx, tx, pgx.RowToStructByName[expiredRecurringBooking], `
		WITH candidates AS MATERIALIZED (
			SELECT r.id, g.name AS gym_name, t.discipline, t.title, t.weekday, to_char(t.start_time, 'HH24:MI') AS start_time,
				CASE
					WHEN NOT EXISTS (SELECT FROM memberships WHERE user_id = r.user_id AND gym_id = $1 AND state = 'active')
						THEN 'membership_ended'
					WHEN t.deleted_at IS NOT NULL THEN 'template_deleted'
					WHEN t.last_date < ($2::timestamptz AT TIME ZONE 'UTC')::date
						AND NOT EXISTS (SELECT FROM sessions WHERE template_id = t.id AND state = 'scheduled' AND starts_at > $2)
						THEN 'template_ended'
					WHEN g.recurring_booking_share_percent = 0 THEN 'disabled'
					WHEN r.rank > `+subscriberLimitSQL+` THEN 'share_exceeded'
					WHEN $3 = (
						SELECT count(*) FILTER (WHERE status = 'absent') FROM (
							SELECT a.status
							FROM sessions s JOIN attendance a ON a.session_id = s.id AND a.user_id = r.user_id
							WHERE s.template_id = t.id AND s.starts_at > r.created_at AND s.ends_at <= $2
								AND NOT (a.is_walk_in AND a.status = 'absent')
							ORDER BY s.occurrence_week DESC
							LIMIT $3
						) latest_marks
					) THEN 'absences'
				END AS reason
			FROM (`+rankedRecurringBookingsSQL+`) r
			JOIN class_templates t ON t.id = r.template_id
			JOIN gyms g ON g.id = t.gym_id
		)
		DELETE FROM recurring_bookings r USING candidates c
		WHERE r.id = c.id AND c.reason IS NOT NULL
		RETURNING r.user_id, r.template_id, c.gym_name, c.discipline, c.title, c.weekday, c.start_time, c.reason`,
		gymID, now, maxConsecutiveAbsences)
	if err != nil {
		return nil, fmt.Errorf("end expired recurring bookings of gym %s: %w", gymID, err)
	}
	return rows, nil
}

// DeleteGymRecurringBookings ends every recurring booking of gymID without a notification. tx must hold the gym's lock.
func DeleteGymRecurringBookings(ctx context.Context, tx *postgres.Tx, gymID uuid.UUID) error {
	_, err := tx.Exec(ctx, `DELETE FROM recurring_bookings WHERE template_id IN (SELECT id FROM class_templates WHERE gym_id = $1)`, gymID)
	if err != nil {
		return fmt.Errorf("delete recurring bookings of gym %s: %w", gymID, err)
	}
	return nil
}
