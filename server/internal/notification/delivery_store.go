package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/api"
	"matspot/server/internal/postgres"
)

// claimedNotification is a notification that one worker has leased for one delivery attempt.
type claimedNotification struct {
	storedDraft
	ID     uuid.UUID
	UserID uuid.UUID
	// ProfileID is the affected child profile, or else UserID.
	ProfileID       uuid.UUID
	Link            string
	AttemptCount    int
	ClaimedAt       time.Time
	RetryUntil      time.Time
	MutedCategories []api.NotificationCategory
	VerifiedEmail   *string
}

type claimQuery struct {
	channelName string
	now         time.Time
	// leaseExpiresAt is when the notifications become due again if the process stops.
	leaseExpiresAt time.Time
	excludedIDs    []uuid.UUID
	limit          int
}

// claimDueNotifications wraps the parameters of its conditions in subqueries. When
// PostgreSQL sees their values, it plans the statement again for every call.
func claimDueNotifications(ctx context.Context, db postgres.Querier, query claimQuery) ([]claimedNotification, error) {
	return postgres.QueryRows(ctx, db, pgx.RowToStructByName[claimedNotification], `
		UPDATE notifications n
		SET attempt_count = n.attempt_count + 1, next_attempt_at = $3
		FROM users u
		WHERE u.id = n.user_id AND n.id = ANY (ARRAY(
			SELECT id FROM notifications
			WHERE delivery_channel = (SELECT $1::text) AND next_attempt_at <= (SELECT $2::timestamptz)
				AND id <> ALL (coalesce((SELECT $4::uuid[]), '{}')) AND type = ANY ((SELECT $6::text[])::text[])
			ORDER BY next_attempt_at
			LIMIT (SELECT $5::integer)
			FOR UPDATE SKIP LOCKED))
		RETURNING n.id, n.user_id, n.type, n.params, n.link, n.attempt_count, $2::timestamptz AS claimed_at, n.retry_until,
			coalesce(n.child_profile_id, n.user_id) AS profile_id,
			u.language, u.muted_notification_categories AS muted_categories,
			coalesce((SELECT display_name FROM users WHERE id = n.child_profile_id), '') AS child_name,
			CASE WHEN u.email_verified_at IS NOT NULL THEN u.email END AS verified_email`,
		query.channelName, query.now, query.leaseExpiresAt, query.excludedIDs, query.limit, definedTypes)
}

// finishDeliveries skips the rows that are locked, and returns their ids. Waiting for one
// row while holding another could deadlock with a change to a whole inbox.
func finishDeliveries(ctx context.Context, db postgres.Querier, notificationIDs []uuid.UUID) (skippedIDs []uuid.UUID, err error) {
	return postgres.QueryRows(ctx, db, pgx.RowTo[uuid.UUID], `
		WITH updated AS (
			UPDATE notifications SET next_attempt_at = NULL
			WHERE id = ANY (ARRAY(SELECT id FROM notifications WHERE id = ANY ($1) FOR UPDATE SKIP LOCKED))
			RETURNING id
		)
		SELECT id FROM notifications WHERE id = ANY ($1) EXCEPT SELECT id FROM updated`, notificationIDs)
}

func scheduleRetry(ctx context.Context, db postgres.Querier, notificationID uuid.UUID, nextAttemptAt time.Time) error {
	_, err := db.Exec(ctx, `UPDATE notifications SET next_attempt_at = $2 WHERE id = $1`, notificationID, nextAttemptAt)
	if err != nil {
		return fmt.Errorf("schedule retry of notification %s: %w", notificationID, err)
	}
	return nil
}

func moveToEmailChannel(ctx context.Context, db postgres.Querier, notificationID uuid.UUID, now time.Time) error {
	_, err := db.Exec(ctx, `
		UPDATE notifications SET delivery_channel = $2, attempt_count = 0, next_attempt_at = $3 WHERE id = $1`,
		notificationID, channelEmail, now)
	if err != nil {
		return fmt.Errorf("move notification %s to the email channel: %w", notificationID, err)
	}
	return nil
}

func countUndeliveredNotifications(ctx context.Context, db postgres.Querier) (int, error) {
	var undeliveredCount int
	err := db.QueryRow(ctx, `SELECT count(*) FROM notifications WHERE next_attempt_at IS NOT NULL`).Scan(&undeliveredCount)
	if err != nil {
		return 0, fmt.Errorf("count undelivered notifications: %w", err)
	}
	return undeliveredCount, nil
}

// hasReservation reports whether userID is booked for the session subjectID, or signed up for the
// scheduled event subjectID.
func hasReservation(ctx context.Context, db postgres.Querier, userID, subjectID uuid.UUID) (bool, error) {
	var isReserved bool
	err := db.QueryRow(ctx, `
		SELECT EXISTS (SELECT FROM bookings WHERE user_id = $1 AND session_id = $2 AND state = 'booked')
			OR EXISTS (
				SELECT FROM event_signups s JOIN events e ON e.id = s.event_id
				WHERE s.user_id = $1 AND e.id = $2 AND s.state = 'signed_up' AND e.state = 'scheduled')`,
		userID, subjectID).Scan(&isReserved)
	if err != nil {
		return false, fmt.Errorf("check reservation of user %s for %s: %w", userID, subjectID, err)
	}
	return isReserved, nil
}
