package reminder

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/internal/localtime"
	"matspot/server/internal/notification"
	"matspot/server/internal/postgres"
)

// source is one kind of reminder subject: sessions with their bookings, or events with their signups.
type source struct {
	// reservationsSQL selects the bookings or signups that have had no reminder.
	reservationsSQL string
	// markRemindedSQL takes the subject's id and an array of user ids.
	markRemindedSQL string
	// lockSubject locks the session or event and returns its reminder.
	lockSubject func(ctx context.Context, tx *postgres.Tx, subjectID uuid.UUID) (notification.Draft, error)
}

var sessionSource = source{
	reservationsSQL: `
		SELECT s.id AS subject_id, s.gym_id, s.starts_at, b.user_id, b.updated_at AS reserved_at
		FROM sessions s
		JOIN bookings b ON b.session_id = s.id AND b.state = 'booked' AND NOT b.is_reminded
		WHERE s.state = 'scheduled'`,
	markRemindedSQL: `UPDATE bookings SET is_reminded = true WHERE session_id = $1 AND user_id = ANY($2) AND state = 'booked'`,
	lockSubject: func(ctx context.Context, tx *postgres.Tx, sessionID uuid.UUID) (notification.Draft, error) {
		session, err := lockSession(ctx, tx, sessionID)
		return notification.SessionReminder{Session: session}, err
	},
}

var eventSource = source{
	reservationsSQL: `
		SELECT e.id AS subject_id, e.gym_id, e.starts_at, s.user_id, s.created_at AS reserved_at
		FROM events e
		JOIN event_signups s ON s.event_id = e.id AND s.state = 'signed_up' AND NOT s.is_reminded
		WHERE e.state = 'scheduled'`,
	markRemindedSQL: `UPDATE event_signups SET is_reminded = true WHERE event_id = $1 AND user_id = ANY($2)`,
	lockSubject: func(ctx context.Context, tx *postgres.Tx, eventID uuid.UUID) (notification.Draft, error) {
		event, err := lockEvent(ctx, tx, eventID)
		return notification.EventReminder{Event: event}, err
	},
}

// candidate is a subject or a user whose reminder may be due.
type candidate struct {
	id uuid.UUID
	timing
}

// listPendingSubjects returns one candidate per subject and lead time, with its earliest reservation.
func (s source) listPendingSubjects(ctx context.Context, db postgres.Querier, now time.Time) ([]candidate, error) {
	return s.queryPendingReminders(ctx, db, now, `
		SELECT subject_id, timezone, starts_at, lead_time, min(reserved_at) FROM pending
		GROUP BY subject_id, timezone, starts_at, lead_time`, pgx.NamedArgs{})
}

func (s source) listPendingUsers(ctx context.Context, tx *postgres.Tx, subjectID uuid.UUID, now time.Time) ([]candidate, error) {
	return s.queryPendingReminders(ctx, tx, now, `
		SELECT user_id, timezone, starts_at, lead_time, reserved_at FROM pending
		WHERE subject_id = @subject_id`, pgx.NamedArgs{"subject_id": subjectID})
}

// queryPendingReminders runs selectSQL on "pending": the reservations that start soon enough for their
// reminder to be due. A child profile has the lead time of its guardian.
func (s source) queryPendingReminders(
	ctx context.Context, db postgres.Querier, now time.Time, selectSQL string, args pgx.NamedArgs,
) ([]candidate, error) {
	args["now"] = now
	args["latest_due_time"] = now.Add(maxEveningShift)
	args["latest_start"] = now.Add(maxEveningShift + maxLeadTime)
	candidates, err := postgres.QueryRows(ctx, db, scanCandidate, `
		WITH pending AS (
			SELECT r.*, g.timezone, lead_time
			FROM (`+s.reservationsSQL+`) r
			JOIN gyms g ON g.id = r.gym_id
			JOIN users profile ON profile.id = r.user_id
			JOIN users account ON account.id = coalesce(profile.guardian_id, profile.id)
			CROSS JOIN make_interval(mins => account.reminder_lead_min) AS lead_time
			WHERE r.starts_at > @now AND r.starts_at <= @latest_start
				AND account.reminder_lead_min > 0 AND r.starts_at - lead_time <= @latest_due_time
		)`+selectSQL, args)
	if err != nil {
		return nil, fmt.Errorf("list pending reminders: %w", err)
	}
	return candidates, nil
}

func scanCandidate(row pgx.CollectableRow) (candidate, error) {
	var result candidate
	var timezone string
	if err := row.Scan(&result.id, &timezone, &result.startsAt, &result.leadTime, &result.reservedAt); err != nil {
		return candidate{}, err
	}
	err := localtime.ConvertToTimezone(timezone, &result.startsAt)
	return result, err
}

func (s source) markUsersReminded(ctx context.Context, tx *postgres.Tx, subjectID uuid.UUID, userIDs []uuid.UUID) error {
	if _, err := tx.Exec(ctx, s.markRemindedSQL, subjectID, userIDs); err != nil {
		return fmt.Errorf("mark reminders of %s as sent: %w", subjectID, err)
	}
	return nil
}
