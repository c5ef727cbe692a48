package attendance

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"matspot/server/api"
	"matspot/server/internal/postgres"
)

const teachingSessionCondition = `
	s.instructor_id = @viewer_id AND s.ends_at >= @min_ends_at
	-- No session lasts a day. This bound lets sessions_instructor_idx skip older sessions.
	AND s.starts_at >= @min_ends_at::timestamptz - interval '1 day'
	AND s.gym_id IN (
		SELECT gym_id FROM memberships WHERE user_id = @viewer_id AND state = 'active' AND role <> 'student'
	)`

func listRosterEntries(ctx context.Context, db postgres.Querier, session api.Session) ([]api.RosterEntry, error) {
	entries, err := postgres.QueryRows(ctx, db, scanRosterEntry, `
		SELECT u.id, u.display_name, u.photo_url, guardian.display_name, booked.user_id IS NULL AS is_walk_in,
		       marked.status, marked.marked_at, marked.client_op_id, list_belts(u.id, $2, $5),
		       (SELECT count(*)
		        FROM attendance previous
		        WHERE previous.user_id = u.id AND previous.gym_id = $2 AND previous.status = 'present'
		          AND previous.session_date <= $3
		          AND (previous.session_date < $3
		               OR (SELECT starts_at FROM sessions WHERE id = previous.session_id) < $4))
		FROM (SELECT user_id FROM bookings WHERE session_id = $1 AND state = 'booked') booked
		FULL JOIN (SELECT * FROM attendance WHERE session_id = $1) marked USING (user_id)
		JOIN users u ON u.id = user_id AND u.deletion_requested_at IS NULL
		LEFT JOIN users guardian ON guardian.id = u.guardian_id
		WHERE booked.user_id IS NOT NULL OR marked.status = 'present'
		ORDER BY is_walk_in, lower(unaccent(u.display_name)), u.id`,
		session.ID, session.GymID, getSessionDate(session), session.StartsAt, session.Discipline)
	if err != nil {
		return nil, fmt.Errorf("read roster of session %s: %w", session.ID, err)
	}
	return entries, nil
}

func scanRosterEntry(row pgx.CollectableRow) (api.RosterEntry, error) {
	var entry api.RosterEntry
	err := row.Scan(&entry.UserID, &entry.DisplayName, &entry.PhotoURL, &entry.GuardianName, &entry.IsWalkIn,
		&entry.Status, &entry.MarkedAt, &entry.ClientOpID, &entry.Belts, &entry.PreviousAttendanceCount)
	return entry, err
}
