package schedule

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/api"
	"matspot/server/internal/postgres"
	"matspot/server/internal/sessionview"
)

// The session_date bound only lets the index skip older marks. Its extra day covers any UTC offset.
const suggestedSessionCondition = `s.id = (
	SELECT candidate.id
	FROM (
		SELECT attended.template_id, attended.gym_id
		FROM attendance a JOIN sessions attended ON attended.id = a.session_id
		WHERE a.user_id = @viewer_id AND a.status = 'present'
			AND attended.starts_at >= @since AND a.session_date >= @since::timestamptz::date - 1
		GROUP BY attended.template_id, attended.gym_id
		HAVING count(*) >= @min_attendance_count
	) usual
	JOIN memberships m ON m.user_id = @viewer_id AND m.gym_id = usual.gym_id AND m.state = 'active'
	JOIN sessions candidate ON candidate.template_id = usual.template_id
	WHERE candidate.state = 'scheduled' AND candidate.starts_at > @now
		AND NOT EXISTS (SELECT FROM bookings WHERE session_id = candidate.id AND user_id = @viewer_id AND state <> 'cancelled')
	ORDER BY candidate.starts_at, candidate.id
	LIMIT 1
)`

// findSuggestedSession returns nil when no session qualifies.
func findSuggestedSession(ctx context.Context, db postgres.Querier, userID uuid.UUID, now time.Time) (*api.Session, error) {
	page, err := sessionview.ListSessionPage(ctx, db, userID, sessionview.PageQuery{
		Condition: suggestedSessionCondition,
		Args:      pgx.NamedArgs{"now": now, "since": now.Add(-suggestionPeriod), "min_attendance_count": suggestionMinAttendanceCount},
	})
	if err != nil || len(page.Items) == 0 {
		return nil, err
	}
	return &page.Items[0], nil
}
