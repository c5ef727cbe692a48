package announcement

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/api"
	"matspot/server/internal/localtime"
	"matspot/server/internal/notification"
	"matspot/server/internal/pagination"
	"matspot/server/internal/postgres"
)

const selectAnnouncementsSQL = `
	SELECT a.id, author.display_name, a.text, a.recipient_count, a.created_at,
		e.title, s.discipline, s.title, s.starts_at, g.timezone
	FROM announcements a
	JOIN gyms g ON g.id = a.gym_id
	JOIN users author ON author.id = a.author_id
	LEFT JOIN events e ON e.id = a.event_id
	LEFT JOIN sessions s ON s.id = a.session_id`

func scanAnnouncement(row pgx.CollectableRow) (api.Announcement, error) {
	var item api.Announcement
	var discipline, title *string
	var startsAt *time.Time
	var timezone string
	err := row.Scan(&item.ID, &item.AuthorName, &item.Text, &item.RecipientCount, &item.CreatedAt,
		&item.EventTitle, &discipline, &title, &startsAt, &timezone)
	if err != nil || startsAt == nil {
		return item, err
	}
	item.Session = &api.AnnouncementSession{Discipline: *discipline, Title: *title, StartsAt: *startsAt}
	return item, localtime.ConvertToTimezone(timezone, &item.Session.StartsAt)
}

func listAnnouncements(ctx context.Context, db postgres.Querier, gymID uuid.UUID, page pagination.Request) (api.AnnouncementPage, error) {
	beforeKey, err := pagination.DecodeCursor(page, pagination.MaxTimeKey)
	if err != nil {
		return api.AnnouncementPage{}, err
	}
	rows, err := postgres.QueryRows(ctx, db, scanAnnouncement, selectAnnouncementsSQL+`
		WHERE a.gym_id = $1 AND (a.created_at, a.id) < ($2, $3) AND author.deletion_requested_at IS NULL
		ORDER BY a.created_at DESC, a.id DESC
		LIMIT $4`, gymID, beforeKey.Time, beforeKey.ID, page.QueryLimit())
	if err != nil {
		return api.AnnouncementPage{}, fmt.Errorf("list announcements of gym %s: %w", gymID, err)
	}
	items, nextCursor, err := pagination.BuildPage(page, rows, func(item api.Announcement) pagination.TimeKey {
		return pagination.TimeKey{Time: item.CreatedAt, ID: item.ID}
	})
	return api.AnnouncementPage{Items: items, NextCursor: nextCursor}, err
}

// lockAuthor serializes the announcements of authorID, so that listDuplicateAnnouncements sees a concurrent one.
func lockAuthor(ctx context.Context, tx *postgres.Tx, authorID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE`, authorID); err != nil {
		return fmt.Errorf("lock user %s: %w", authorID, err)
	}
	return nil
}

func listDuplicateAnnouncements(
	ctx context.Context, tx *postgres.Tx, audience audience, draft notification.Announcement, createdAfter time.Time,
) ([]api.Announcement, error) {
	duplicates, err := postgres.QueryRows(ctx, tx, scanAnnouncement, selectAnnouncementsSQL+`
		WHERE a.author_id = $1 AND a.created_at > $2 AND a.text = $3 AND a.gym_id = $4
			AND a.session_id IS NOT DISTINCT FROM $5 AND a.event_id IS NOT DISTINCT FROM $6`,
		draft.AuthorID, createdAfter, draft.Text, audience.gymID, audience.sessionID, audience.eventID)
	if err != nil {
		return nil, fmt.Errorf("list recent announcements of user %s: %w", draft.AuthorID, err)
	}
	return duplicates, nil
}

func insertAnnouncement(
	ctx context.Context, tx *postgres.Tx, audience audience, draft notification.Announcement, recipientCount int, createdAt time.Time,
) (api.Announcement, error) {
	// Version 7 UUIDs sort rows with the same created_at in order of creation.
	id := uuid.Must(uuid.NewV7())
	_, err := tx.Exec(ctx, `
		INSERT INTO announcements (id, gym_id, session_id, event_id, author_id, text, recipient_count, created_at)
		VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
		id, audience.gymID, audience.sessionID, audience.eventID, draft.AuthorID, draft.Text, recipientCount, createdAt)
	if err != nil {
		return api.Announcement{}, fmt.Errorf("insert announcement at gym %s: %w", audience.gymID, err)
	}
	announcement, err := postgres.QueryOneRow(ctx, tx, scanAnnouncement, selectAnnouncementsSQL+` WHERE a.id = $1`, id)
	if err != nil {
		return api.Announcement{}, fmt.Errorf("read announcement %s: %w", id, err)
	}
	return announcement, nil
}
