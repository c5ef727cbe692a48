package announcement

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/internal/postgres"
)

const (
	selectGymMembersSQL     = `SELECT user_id FROM memberships WHERE gym_id = @gym_id AND state = 'active'`
	selectEventAttendeesSQL = `SELECT user_id FROM event_signups WHERE event_id = @event_id AND state = 'signed_up'`
	// A former member keeps the bookings of past sessions.
	selectSessionMembersSQL = selectGymMembersSQL + `
		AND user_id IN (SELECT user_id FROM bookings WHERE session_id = @session_id AND state IN ('booked', 'waitlisted'))`
)

// listRecipientIDs returns one user of audience per account, preferring the guardian to a child
// profile, so that a family receives one notification. It omits the account of authorID.
func listRecipientIDs(ctx context.Context, db postgres.Querier, audience audience, authorID uuid.UUID) ([]uuid.UUID, error) {
	selectAudienceSQL := selectGymMembersSQL
	if audience.sessionID != nil {
		selectAudienceSQL = selectSessionMembersSQL
	}
	if audience.eventID != nil {
		selectAudienceSQL = selectEventAttendeesSQL
	}
	recipientIDs, err := postgres.QueryRows(ctx, db, pgx.RowTo[uuid.UUID], `
		SELECT DISTINCT ON (coalesce(guardian_id, id)) id
		FROM users
		WHERE id IN (`+selectAudienceSQL+`) AND coalesce(guardian_id, id) <> @author_id
		ORDER BY coalesce(guardian_id, id), guardian_id NULLS FIRST, display_name`,
		pgx.NamedArgs{"gym_id": audience.gymID, "session_id": audience.sessionID, "event_id": audience.eventID, "author_id": authorID})
	if err != nil {
		return nil, fmt.Errorf("list announcement recipients at gym %s: %w", audience.gymID, err)
	}
	return recipientIDs, nil
}

func getGymName(ctx context.Context, db postgres.Querier, gymID uuid.UUID) (string, error) {
	var name string
	if err := db.QueryRow(ctx, `SELECT name FROM gyms WHERE id = $1`, gymID).Scan(&name); err != nil {
		return "", fmt.Errorf("read name of gym %s: %w", gymID, err)
	}
	return name, nil
}
