package event

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/api"
	"matspot/server/internal/pagination"
	"matspot/server/internal/postgres"
)

func listAttendees(ctx context.Context, db postgres.Querier, key eventKey, page pagination.Request) (api.EventAttendeePage, error) {
	cursor, err := pagination.DecodeCursor(page, pagination.TextKey{})
	if err != nil {
		return api.EventAttendeePage{}, err
	}
	attendees, err := postgres.QueryRows(ctx, db, pgx.RowToStructByName[api.EventAttendee], `
		SELECT u.id AS user_id, u.display_name, u.photo_url, guardian.display_name AS guardian_name, m.id IS NULL AS is_guest,
			list_belts(m.user_id, m.gym_id) AS belts
		FROM event_signups s
		JOIN users u ON u.id = s.user_id AND u.deletion_requested_at IS NULL
		LEFT JOIN users guardian ON guardian.id = u.guardian_id
		LEFT JOIN memberships m ON m.user_id = u.id AND m.gym_id = $2 AND m.state = 'active'
		WHERE s.event_id = $1 AND s.state = 'signed_up'
			AND (lower(unaccent(u.display_name)), u.id) > (lower(unaccent($3)), $4)
		ORDER BY lower(unaccent(u.display_name)), u.id
		LIMIT $5`, key.ID, key.GymID, cursor.Text, cursor.ID, page.QueryLimit())
	if err != nil {
		return api.EventAttendeePage{}, fmt.Errorf("list attendees of event %s: %w", key.ID, err)
	}
	items, nextCursor, err := pagination.BuildPage(page, attendees, func(attendee api.EventAttendee) pagination.TextKey {
		return pagination.TextKey{Text: attendee.DisplayName, ID: attendee.UserID}
	})
	return api.EventAttendeePage{Items: items, NextCursor: nextCursor}, err
}

func listAttendeeIDs(ctx context.Context, tx *postgres.Tx, eventID uuid.UUID) ([]uuid.UUID, error) {
	userIDs, err := postgres.QueryRows(ctx, tx, pgx.RowTo[uuid.UUID],
		`SELECT user_id FROM event_signups WHERE event_id = $1 AND state = 'signed_up'`, eventID)
	if err != nil {
		return nil, fmt.Errorf("list attendee ids of event %s: %w", eventID, err)
	}
	return userIDs, nil
}
