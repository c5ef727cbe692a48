package booking

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/api"
	"matspot/server/internal/postgres"
	"matspot/server/internal/sessionview"
)

// UserIDsBySession maps a session's id to the ids of users.
type UserIDsBySession map[uuid.UUID][]uuid.UUID

// ListParticipants returns the booked and waitlisted users of sessionIDs.
func ListParticipants(ctx context.Context, db postgres.Querier, sessionIDs []uuid.UUID) (UserIDsBySession, error) {
	participants, err := queryUserIDsBySession(ctx, db, `
		SELECT session_id, user_id FROM bookings
		WHERE session_id = ANY($1) AND state IN ('booked', 'waitlisted')`, sessionIDs)
	if err != nil {
		return nil, fmt.Errorf("list participants of %d sessions: %w", len(sessionIDs), err)
	}
	return participants, nil
}

// queryUserIDsBySession runs sql, which returns session_id and user_id.
func queryUserIDsBySession(ctx context.Context, db postgres.Querier, sql string, args ...any) (UserIDsBySession, error) {
	rows, err := db.Query(ctx, sql, args...)
	if err != nil {
		return nil, err
	}
	userIDs := UserIDsBySession{}
	var sessionID, userID uuid.UUID
	_, err = pgx.ForEachRow(rows, []any{&sessionID, &userID}, func() error {
		userIDs[sessionID] = append(userIDs[sessionID], userID)
		return nil
	})
	return userIDs, err
}

func listBookedSessionIDs(ctx context.Context, db postgres.Querier, userID uuid.UUID, gymIDs []uuid.UUID, now time.Time) ([]uuid.UUID, error) {
	sessionIDs, err := postgres.QueryRows(ctx, db, pgx.RowTo[uuid.UUID], `
		SELECT s.id
		FROM bookings b JOIN sessions s ON s.id = b.session_id
		WHERE b.user_id = $1 AND b.state <> 'cancelled' AND s.gym_id = ANY($2) AND s.starts_at > $3
		ORDER BY s.id`, userID, gymIDs, now)
	if err != nil {
		return nil, fmt.Errorf("list future bookings of user %s: %w", userID, err)
	}
	return sessionIDs, nil
}

func listBookedSessionPage(
	ctx context.Context, db postgres.Querier, userID uuid.UUID, params api.ListMyBookingsParams, now time.Time,
) (api.SessionPage, error) {
	query := sessionview.PageQuery{
		// Without a booking, b.is_session_done is NULL, which excludes the session too.
		Condition: `NOT b.is_session_done AND s.ends_at > @now`,
		Args:      pgx.NamedArgs{"now": now},
		Cursor:    params.Cursor,
		Limit:     params.Limit,
	}
	if params.Period != nil && *params.Period == api.ListPeriodPast {
		query.Condition = `b.id IS NOT NULL AND s.ends_at <= @now`
		query.IsDescending = true
	}
	return sessionview.ListSessionPage(ctx, db, userID, query)
}

func listSessionBookings(ctx context.Context, db postgres.Querier, sessionID uuid.UUID) ([]api.SessionBooking, error) {
	bookings, err := postgres.QueryRows(ctx, db, pgx.RowToStructByName[api.SessionBooking], `
		SELECT b.id, b.user_id, u.display_name, u.photo_url, guardian.display_name AS guardian_name, b.state,
			CASE WHEN b.state = 'waitlisted' THEN rank() OVER (PARTITION BY b.state ORDER BY b.wait_position) END AS waitlist_number
		FROM bookings b
		JOIN users u ON u.id = b.user_id
		LEFT JOIN users guardian ON guardian.id = u.guardian_id
		WHERE b.session_id = $1 AND b.state <> 'cancelled' AND u.deletion_requested_at IS NULL
		ORDER BY b.wait_position NULLS FIRST, lower(unaccent(u.display_name)), b.id`, sessionID)
	if err != nil {
		return nil, fmt.Errorf("list bookings of session %s: %w", sessionID, err)
	}
	return bookings, nil
}
