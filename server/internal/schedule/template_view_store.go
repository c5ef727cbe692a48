package schedule

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/oapi-codegen/runtime/types"

	"matspot/server/api"
	"matspot/server/internal/postgres"
)

// selectTemplateViewsSQL takes the current time as $1.
const selectTemplateViewsSQL = `
	SELECT t.id, t.gym_id, t.weekday, to_char(t.start_time, 'HH24:MI'), t.first_date, t.last_date,
		t.discipline, t.title, t.room, t.duration_min, t.capacity, t.instructor_id, instructor.display_name,
		upcoming.session_count, upcoming.user_count
	FROM class_templates t
	LEFT JOIN users instructor ON instructor.id = t.instructor_id
	CROSS JOIN LATERAL (
		SELECT count(DISTINCT s.id) AS session_count, count(DISTINCT b.user_id) AS user_count
		FROM sessions s LEFT JOIN bookings b ON b.session_id = s.id AND b.state <> 'cancelled'
		WHERE s.template_id = t.id AND s.state = 'scheduled' AND s.starts_at > $1
	) upcoming
	WHERE t.deleted_at IS NULL`

func listTemplateViews(ctx context.Context, db postgres.Querier, gymID uuid.UUID, now time.Time) ([]api.ClassTemplate, error) {
	templates, err := postgres.QueryRows(ctx, db, scanTemplateView,
		selectTemplateViewsSQL+` AND t.gym_id = $2 ORDER BY t.weekday, t.start_time, t.id`, now, gymID)
	if err != nil {
		return nil, fmt.Errorf("list class templates of gym %s: %w", gymID, err)
	}
	return templates, nil
}

func getTemplateView(ctx context.Context, db postgres.Querier, templateID uuid.UUID, now time.Time) (api.ClassTemplate, error) {
	template, err := postgres.QueryOneRow(ctx, db, scanTemplateView, selectTemplateViewsSQL+` AND t.id = $2`, now, templateID)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.ClassTemplate{}, ErrTemplateNotFound
	}
	if err != nil {
		return api.ClassTemplate{}, fmt.Errorf("read class template %s: %w", templateID, err)
	}
	return template, nil
}

func scanTemplateView(row pgx.CollectableRow) (api.ClassTemplate, error) {
	var template api.ClassTemplate
	var firstDate, lastDate *time.Time
	err := row.Scan(
		&template.ID, &template.GymID, &template.Weekday, &template.StartTime, &firstDate, &lastDate,
		&template.Discipline, &template.Title, &template.Room, &template.DurationMin, &template.Capacity,
		&template.InstructorID, &template.InstructorName, &template.UpcomingSessionCount, &template.UpcomingUserCount)
	if firstDate != nil {
		template.FirstDate = &types.Date{Time: *firstDate}
	}
	if lastDate != nil {
		template.LastDate = &types.Date{Time: *lastDate}
	}
	return template, err
}
