package schedule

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

func getSchedule(
	ctx context.Context, reads *postgres.ReadPipeline, userID, gymID uuid.UUID, params api.GetScheduleParams, location *time.Location,
) (api.Schedule, error) {
	from, until := resolveDateRange(params.FromDate.Time, params.ToDate.Time, location)

	var schedule api.Schedule
	batch := &pgx.Batch{}
	sessionview.QueueListSessions(batch, userID, `s.gym_id = @gym_id AND s.starts_at >= @from AND s.starts_at < @until`,
		pgx.NamedArgs{"gym_id": gymID, "from": from, "until": until}, &schedule.Items)
	batch.Queue(`SELECT min(starts_at) FROM sessions WHERE gym_id = $1 AND starts_at >= $2 AND state <> 'cancelled'`, gymID, until).
		QueryRow(func(row pgx.Row) error { return row.Scan(&schedule.NextSessionStartsAt) })
	queueListClosures(batch, gymID, params.FromDate.Time, params.ToDate.Time, &schedule.Closures)
	if err := reads.RunBatch(ctx, batch); err != nil {
		return api.Schedule{}, fmt.Errorf("read schedule of gym %s: %w", gymID, err)
	}

	if schedule.NextSessionStartsAt != nil {
		schedule.NextSessionStartsAt = new(schedule.NextSessionStartsAt.In(location))
	}
	return schedule, nil
}

func listUnassignedSessionPage(
	ctx context.Context, db postgres.Querier, userID, gymID uuid.UUID, params api.ListUnassignedSessionsParams, now time.Time,
) (api.SessionPage, error) {
	return sessionview.ListSessionPage(ctx, db, userID, sessionview.PageQuery{
		Condition: `s.gym_id = @gym_id AND s.starts_at > @now AND s.state = 'scheduled' AND s.instructor_id IS NULL`,
		Args:      pgx.NamedArgs{"gym_id": gymID, "now": now},
		Cursor:    params.Cursor,
		Limit:     params.Limit,
	})
}
