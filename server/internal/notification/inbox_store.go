package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/api"
	"matspot/server/internal/pagination"
	"matspot/server/internal/postgres"
)

type notificationRow struct {
	// ID is a version 7 UUID, so that rows with the same created_at sort in order of creation.
	ID            uuid.UUID            `json:"id"`
	UserID        uuid.UUID            `json:"user_id"`
	SubjectUserID *uuid.UUID           `json:"subject_user_id"`
	Type          api.NotificationType `json:"type"`
	Params        Draft                `json:"params"`
	Link          string               `json:"link"`
	RetryUntil    time.Time            `json:"retry_until"`
}

// insertNotifications skips deleted users, and stores the notification of a child profile in its
// guardian's inbox. It returns the owner of each inbox.
//
// The planner assumes 100 rows for $1. LATERAL with LIMIT keeps it from scanning all users for them.
func insertNotifications(ctx context.Context, tx *postgres.Tx, rows []notificationRow, now time.Time) ([]uuid.UUID, error) {
	userIDs, err := postgres.QueryRows(ctx, tx, pgx.RowTo[uuid.UUID], `
		INSERT INTO notifications (
			id, subject_user_id, type, params, created_at, next_attempt_at, retry_until,
			user_id, child_profile_id, link)
		SELECT n.id, n.subject_user_id, n.type, n.params, $2, $2, n.retry_until,
			coalesce(u.guardian_id, u.id),
			CASE WHEN u.guardian_id IS NOT NULL THEN u.id END,
			CASE WHEN u.guardian_id IS NOT NULL THEN n.link || '?profile_id=' || u.id ELSE n.link END
		FROM jsonb_populate_recordset(NULL::notifications, $1) n
		JOIN LATERAL (SELECT * FROM users WHERE id = n.user_id LIMIT 1) u ON u.deletion_requested_at IS NULL
		RETURNING user_id`, rows, now)
	if err != nil {
		return nil, fmt.Errorf("insert %d notifications: %w", len(rows), err)
	}
	return userIDs, nil
}

// isObsoleteSQL is true for a notification that no longer applies: a reminder after the start, a
// booking that is over or cancelled, a change or cancellation of one session that has ended, and a
// join request that is not pending.
const isObsoleteSQL = `CASE
	WHEN n.type IN ('session_reminder', 'event_reminder') THEN n.retry_until <= @now
	WHEN n.type IN ('waitlist_promotion', 'booking_created_by_admin') THEN (
		SELECT s.ends_at <= @now OR b.id IS NULL
		FROM sessions s
		LEFT JOIN bookings b
			ON b.session_id = s.id AND b.user_id = coalesce(n.child_profile_id, n.user_id) AND b.state = 'booked'
		WHERE s.id = (n.params #>> '{session,id}')::uuid)
	WHEN n.type IN ('session_changed', 'session_cancelled', 'instructor_assigned')
		AND n.params ->> 'other_session_count' = '0' AND n.params -> 'changed_session_count' IS NULL THEN (
		SELECT s.ends_at <= @now FROM sessions s WHERE s.id = (n.params #>> '{session,id}')::uuid)
	WHEN n.type = 'join_request_received' THEN (
		SELECT m.state <> 'pending' FROM memberships m
		WHERE m.user_id = n.subject_user_id AND m.gym_id = (n.params #>> '{gym,id}')::uuid)
	END`

const inboxCondition = `n.user_id = @user_id AND n.type = ANY (@defined_types)`

const isUnreadSQL = `n.read_at IS NULL AND (` + isObsoleteSQL + `) IS NOT TRUE`

func getInboxPage(
	ctx context.Context, db postgres.Querier, userID uuid.UUID, beforeKey pagination.TimeKey, limit int, now time.Time,
) (items []api.Notification, unreadCount int, err error) {
	args := pgx.NamedArgs{
		"user_id": userID, "defined_types": definedTypes, "now": now,
		"before_time": beforeKey.Time, "before_id": beforeKey.ID, "limit": limit,
	}
	batch := &pgx.Batch{}
	batch.Queue(`
		SELECT n.id, n.type, n.params, u.language, coalesce(child.display_name, ''), n.link, NOT (`+isUnreadSQL+`), n.created_at
		FROM notifications n
		JOIN users u ON u.id = n.user_id
		LEFT JOIN users child ON child.id = n.child_profile_id
		WHERE `+inboxCondition+` AND (n.created_at, n.id) < (@before_time, @before_id)
		ORDER BY n.created_at DESC, n.id DESC
		LIMIT @limit`, args,
	).Query(func(rows pgx.Rows) (err error) {
		items, err = pgx.CollectRows(rows, scanNotification)
		return err
	})
	batch.Queue(`SELECT count(*) FROM notifications n WHERE `+inboxCondition+` AND `+isUnreadSQL, args).
		QueryRow(func(row pgx.Row) error { return row.Scan(&unreadCount) })
	if err := db.SendBatch(ctx, batch).Close(); err != nil {
		return nil, 0, fmt.Errorf("list notifications of user %s: %w", userID, err)
	}
	return items, unreadCount, nil
}

func scanNotification(row pgx.CollectableRow) (api.Notification, error) {
	var item api.Notification
	var stored storedDraft
	err := row.Scan(&item.ID, &stored.Type, &stored.Params, &stored.Language, &stored.ChildName, &item.Link, &item.IsRead, &item.CreatedAt)
	if err != nil {
		return item, err
	}
	rendered, err := stored.renderDraft()
	item.Type, item.Title, item.Body = stored.Type, rendered.Title, rendered.Body
	return item, err
}

func updateReadAt(ctx context.Context, db postgres.Querier, userID uuid.UUID, ids *[]uuid.UUID, readAt time.Time) error {
	_, err := db.Exec(ctx, `
		UPDATE notifications SET read_at = $3
		WHERE user_id = $1 AND read_at IS NULL AND ($2::uuid[] IS NULL OR id = ANY($2))`, userID, ids, readAt)
	if err != nil {
		return fmt.Errorf("mark notifications of user %s as read: %w", userID, err)
	}
	return nil
}

func deleteUserNotifications(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `DELETE FROM notifications WHERE $1 IN (user_id, child_profile_id, subject_user_id)`, userID); err != nil {
		return fmt.Errorf("delete notifications of user %s: %w", userID, err)
	}
	return nil
}
