package progress

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/api"
	"matspot/server/internal/localtime"
	"matspot/server/internal/pagination"
	"matspot/server/internal/postgres"
)

// attendanceScope selects one user's attendance, at every gym when gymID is nil.
type attendanceScope struct {
	userID uuid.UUID
	gymID  *uuid.UUID
}

const scopeCondition = `a.user_id = $1 AND ($2::uuid IS NULL OR a.gym_id = $2) AND a.status = 'present'`

func listAttendanceGroups(ctx context.Context, reads *postgres.ReadPipeline, scope attendanceScope) ([]attendanceGroup, error) {
	groups, err := postgres.QueryPipelinedRows(ctx, reads, scanAttendanceGroup, `
		SELECT s.discipline, (SELECT timezone FROM gyms WHERE id = a.gym_id), array_agg(a.session_date),
		       extract(epoch FROM sum(s.ends_at - s.starts_at))::bigint / 60, max(s.starts_at)
		FROM attendance a
		JOIN sessions s ON s.id = a.session_id
		WHERE `+scopeCondition+`
		GROUP BY a.gym_id, s.discipline`, scope.userID, scope.gymID)
	if err != nil {
		return nil, fmt.Errorf("read attendance of user %s: %w", scope.userID, err)
	}
	return groups, nil
}

func scanAttendanceGroup(row pgx.CollectableRow) (attendanceGroup, error) {
	var group attendanceGroup
	var timezone string
	err := row.Scan(&group.discipline, &timezone, &group.sessionDates, &group.durationMin, &group.latestStartsAt)
	if err != nil {
		return group, err
	}
	group.location, err = localtime.LoadLocation(timezone)
	return group, err
}

// historyKey is the sort key of attended sessions. SessionDate cannot be derived from Time,
// because a past session keeps its session_date when the gym's time zone changes.
type historyKey struct {
	pagination.TimeKey
	SessionDate time.Time `json:"session_date"`
}

var maxHistoryKey = historyKey{TimeKey: pagination.MaxTimeKey, SessionDate: pagination.MaxTimeKey.Time}

type attendedSessionRow struct {
	api.AttendedSession
	sessionDate time.Time
}

func listAttendedSessions(
	ctx context.Context, db postgres.Querier, scope attendanceScope, afterKey historyKey, limit int,
) ([]attendedSessionRow, error) {
	sessions, err := postgres.QueryRows(ctx, db, scanAttendedSession, `
		SELECT s.id, g.id, g.name, g.timezone, s.discipline, s.title, s.starts_at, s.ends_at, a.session_date
		FROM attendance a
		JOIN sessions s ON s.id = a.session_id
		JOIN gyms g ON g.id = a.gym_id
		WHERE `+scopeCondition+` AND a.session_date <= $3
		  AND (a.session_date, s.starts_at, s.id) < ($3, $4, $5)
		ORDER BY a.session_date DESC, s.starts_at DESC, s.id DESC
		LIMIT $6`, scope.userID, scope.gymID, afterKey.SessionDate, afterKey.Time, afterKey.ID, limit)
	if err != nil {
		return nil, fmt.Errorf("list attended sessions of user %s: %w", scope.userID, err)
	}
	return sessions, nil
}

func scanAttendedSession(row pgx.CollectableRow) (attendedSessionRow, error) {
	var session attendedSessionRow
	var timezone string
	err := row.Scan(&session.SessionID, &session.GymID, &session.GymName, &timezone,
		&session.Discipline, &session.Title, &session.StartsAt, &session.EndsAt, &session.sessionDate)
	if err != nil {
		return session, err
	}
	err = localtime.ConvertToTimezone(timezone, &session.StartsAt, &session.EndsAt)
	return session, err
}
