package insights

import (
	"context"
	"time"

	"github.com/jackc/pgx/v5"

	"matspot/server/api"
	"matspot/server/internal/pagination"
	"matspot/server/internal/postgres"
)

type inactiveMemberRow struct {
	api.InactiveMember
	LastVisitDate time.Time
	TotalCount    int
}

func listInactiveMembers(
	ctx context.Context, db postgres.Querier, scope reportScope, before pagination.TimeKey, limit int,
) ([]inactiveMemberRow, error) {
	return postgres.QueryRows(ctx, db, pgx.RowToStructByName[inactiveMemberRow], `
		WITH members AS MATERIALIZED (
			SELECT m.id, m.user_id, (
				SELECT max(session_date) FROM attendance WHERE user_id = m.user_id AND gym_id = m.gym_id AND status = 'present'
			) AS last_visit_date
			FROM memberships m
			WHERE m.gym_id = @gym_id AND m.state = 'active'
		), inactive_regulars AS (
			SELECT members.*, baseline.visit_count, count(*) OVER () AS total_count
			FROM members
			CROSS JOIN LATERAL (
				SELECT count(*) AS visit_count FROM attendance
				WHERE user_id = members.user_id AND gym_id = @gym_id AND status = 'present'
					AND session_date > last_visit_date - 7 * @baseline_week_count::integer
			) baseline
			WHERE @today::date - last_visit_date BETWEEN @min_day_count AND @max_day_count
				AND baseline.visit_count >= @min_visit_count
		)
		SELECT r.id AS membership_id, u.display_name, u.photo_url, r.last_visit_date, r.total_count,
			@today::date - r.last_visit_date AS inactive_day_count,
			r.visit_count::float8 / @baseline_week_count::integer AS visits_per_week
		FROM inactive_regulars r
		JOIN users u ON u.id = r.user_id
		WHERE (r.last_visit_date, r.id) < (@before_date, @before_id)
		ORDER BY r.last_visit_date DESC, r.id DESC
		LIMIT @limit`,
		pgx.StrictNamedArgs{
			"gym_id":              scope.GymID,
			"today":               scope.Today,
			"baseline_week_count": baselineWeekCount,
			"min_visit_count":     minRegularVisitCount,
			"min_day_count":       minInactiveDayCount,
			"max_day_count":       maxInactiveDayCount,
			"before_date":         before.Time,
			"before_id":           before.ID,
			"limit":               limit,
		})
}
