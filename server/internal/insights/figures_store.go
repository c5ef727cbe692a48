package insights

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/api"
	"matspot/server/internal/localtime"
	"matspot/server/internal/postgres"
)

const selectDailyMarksSQL = `
	SELECT session_date - $2::date,
		count(*) FILTER (WHERE status = 'present'),
		count(*) FILTER (WHERE NOT is_walk_in),
		count(*) FILTER (WHERE NOT is_walk_in AND status = 'absent')
	FROM attendance
	WHERE gym_id = $1 AND session_date BETWEEN $2 AND $3
	GROUP BY session_date`

const startedSessionCondition = `s.gym_id = $1 AND s.starts_at BETWEEN $2 AND $3 AND s.state <> 'cancelled'`

const selectCapacitySQL = `
	SELECT coalesce(sum(s.booked_count), 0), coalesce(sum(s.capacity), 0) FROM sessions s WHERE ` + startedSessionCondition

// waitlist_count covers the bookings that the finalization job has not yet set to promoted_gone.
const selectOversubscribedClassesSQL = `
	WITH started_sessions AS MATERIALIZED (
		SELECT coalesce(s.template_id, s.id) AS class_id, s.template_id, s.discipline, s.title, s.starts_at,
			s.waitlist_count + (SELECT count(*) FROM bookings WHERE session_id = s.id AND state = 'promoted_gone') AS missed_count
		FROM sessions s
		WHERE ` + startedSessionCondition + `
	), classes AS (
		SELECT DISTINCT ON (class_id) class_id, template_id, discipline, title, starts_at,
			sum(missed_count) OVER (PARTITION BY class_id) AS missed_count
		FROM started_sessions
		WHERE missed_count > 0
		ORDER BY class_id, starts_at DESC
	)
	SELECT template_id, discipline, title, starts_at AS last_starts_at, missed_count
	FROM classes
	ORDER BY missed_count DESC, starts_at DESC, class_id
	LIMIT $4`

type dailyMarkCounts struct {
	// DayIndex is 0 on the first date of the period.
	DayIndex           int
	VisitCount         int
	MarkedBookingCount int
	NoShowCount        int
}

type periodCounts struct {
	Days                  []dailyMarkCounts
	BookedCount           int
	Capacity              int
	OversubscribedClasses []api.OversubscribedClass
}

// getPeriodCounts reads the counts from firstDate until scope.Now in one round trip.
func getPeriodCounts(ctx context.Context, db postgres.Querier, scope reportScope, firstDate time.Time) (periodCounts, error) {
	var counts periodCounts
	startTime := localtime.ResolveInstant(firstDate, 0, scope.Location)

	batch := &pgx.Batch{}
	batch.Queue(selectDailyMarksSQL, scope.GymID, firstDate, scope.Today).Query(func(rows pgx.Rows) (err error) {
		counts.Days, err = pgx.CollectRows(rows, pgx.RowToStructByPos[dailyMarkCounts])
		return err
	})
	batch.Queue(selectCapacitySQL, scope.GymID, startTime, scope.Now).QueryRow(func(row pgx.Row) error {
		return row.Scan(&counts.BookedCount, &counts.Capacity)
	})
	batch.Queue(selectOversubscribedClassesSQL, scope.GymID, startTime, scope.Now, maxOversubscribedClasses).Query(func(rows pgx.Rows) (err error) {
		counts.OversubscribedClasses, err = pgx.CollectRows(rows, pgx.RowToStructByName[api.OversubscribedClass])
		return err
	})
	if err := db.SendBatch(ctx, batch).Close(); err != nil {
		return counts, err
	}

	for index, class := range counts.OversubscribedClasses {
		counts.OversubscribedClasses[index].LastStartsAt = class.LastStartsAt.In(scope.Location)
	}
	return counts, nil
}

func getTimezoneAndLanguage(
	ctx context.Context, db postgres.Querier, gymID, userID uuid.UUID,
) (timezone string, language api.Language, err error) {
	err = db.QueryRow(ctx,
		`SELECT g.timezone, u.language FROM gyms g, users u WHERE g.id = $1 AND u.id = $2`, gymID, userID,
	).Scan(&timezone, &language)
	if err != nil {
		return "", "", fmt.Errorf("read time zone of gym %s and language of user %s: %w", gymID, userID, err)
	}
	return timezone, language, nil
}
