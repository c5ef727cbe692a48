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
	"matspot/server/internal/gymview"
	"matspot/server/internal/postgres"
)

const selectTemplateRowsSQL = `
	SELECT id, gym_id, weekday, start_time::interval, first_date, last_date,
		discipline, title, room, duration_min, capacity, instructor_id
	FROM class_templates
	WHERE deleted_at IS NULL`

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

// lockTemplateAsAdmin locks the gym of templateID, and returns the template as it is under that lock.
func lockTemplateAsAdmin(ctx context.Context, tx *postgres.Tx, userID, templateID uuid.UUID) (gymview.LockedGym, templateRow, error) {
	unlockedTemplate, err := getTemplate(ctx, tx, templateID)
	if err != nil {
		return gymview.LockedGym{}, templateRow{}, err
	}
	gym, err := gymview.LockGymAsAdmin(ctx, tx, userID, unlockedTemplate.GymID)
	if err != nil {
		return gymview.LockedGym{}, templateRow{}, err
	}
	template, err := getTemplate(ctx, tx, templateID)
	return gym, template, err
}

func getTemplate(ctx context.Context, db postgres.Querier, templateID uuid.UUID) (templateRow, error) {
	template, err := postgres.QueryOneRow(ctx, db, pgx.RowToStructByName[templateRow], selectTemplateRowsSQL+` AND id = $1`, templateID)
	if errors.Is(err, pgx.ErrNoRows) {
		return templateRow{}, ErrTemplateNotFound
	}
	if err != nil {
		return templateRow{}, fmt.Errorf("read class template %s: %w", templateID, err)
	}
	return template, nil
}

func listTemplates(ctx context.Context, db postgres.Querier, gymID uuid.UUID) ([]templateRow, error) {
	templates, err := postgres.QueryRows(ctx, db, pgx.RowToStructByName[templateRow], selectTemplateRowsSQL+` AND gym_id = $1`, gymID)
	if err != nil {
		return nil, fmt.Errorf("read class templates of gym %s: %w", gymID, err)
	}
	return templates, nil
}

func countTemplates(ctx context.Context, db postgres.Querier, gymID uuid.UUID) (int, error) {
	var templateCount int
	err := db.QueryRow(ctx, `SELECT count(*) FROM class_templates WHERE gym_id = $1 AND deleted_at IS NULL`, gymID).Scan(&templateCount)
	if err != nil {
		return 0, fmt.Errorf("count class templates of gym %s: %w", gymID, err)
	}
	return templateCount, nil
}

func upsertTemplates(ctx context.Context, tx *postgres.Tx, templates []templateRow) error {
	batch := &pgx.Batch{}
	for _, template := range templates {
		batch.Queue(`
			INSERT INTO class_templates (
				id, gym_id, weekday, start_time, first_date, last_date,
				discipline, title, room, duration_min, capacity, instructor_id
			)
			VALUES ($1, $2, $3, $4::interval, $5, $6, $7, $8, $9, $10, $11, $12)
			ON CONFLICT (id) DO UPDATE SET
				weekday = $3, start_time = $4, first_date = $5, last_date = $6,
				discipline = $7, title = $8, room = $9, duration_min = $10, capacity = $11, instructor_id = $12`,
			template.ID, template.GymID, template.Weekday, template.StartTime, template.FirstDate, template.LastDate,
			template.Discipline, template.Title, template.Room, template.DurationMin, template.Capacity, template.InstructorID)
	}
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("save %d class templates: %w", len(templates), err)
	}
	return nil
}

func markTemplateDeleted(ctx context.Context, tx *postgres.Tx, templateID uuid.UUID, now time.Time) error {
	if _, err := tx.Exec(ctx, `UPDATE class_templates SET deleted_at = $2 WHERE id = $1`, templateID, now); err != nil {
		return fmt.Errorf("delete class template %s: %w", templateID, err)
	}
	return nil
}

func markGymTemplatesDeleted(ctx context.Context, tx *postgres.Tx, gymID uuid.UUID, now time.Time) error {
	if _, err := tx.Exec(ctx, `UPDATE class_templates SET deleted_at = $2 WHERE gym_id = $1 AND deleted_at IS NULL`, gymID, now); err != nil {
		return fmt.Errorf("delete class templates of gym %s: %w", gymID, err)
	}
	return nil
}

func listTemplateViews(ctx context.Context, db postgres.Querier, gymID uuid.UUID, now time.Time) ([]api.ClassTemplate, error) {
	templates, err := postgres.QueryRows(ctx, db,
		func(row pgx.CollectableRow) (api.ClassTemplate, error) { return scanTemplateView(row) },
		selectTemplateViewsSQL+` AND t.gym_id = $2 ORDER BY t.weekday, t.start_time, t.id`, now, gymID)
	if err != nil {
		return nil, fmt.Errorf("list class templates of gym %s: %w", gymID, err)
	}
	return templates, nil
}

func getTemplateView(ctx context.Context, db postgres.Querier, templateID uuid.UUID, now time.Time) (api.ClassTemplate, error) {
	template, err := scanTemplateView(db.QueryRow(ctx, selectTemplateViewsSQL+` AND t.id = $2`, now, templateID))
	if errors.Is(err, pgx.ErrNoRows) {
		return api.ClassTemplate{}, ErrTemplateNotFound
	}
	if err != nil {
		return api.ClassTemplate{}, fmt.Errorf("read class template %s: %w", templateID, err)
	}
	return template, nil
}

func scanTemplateView(row pgx.Row) (api.ClassTemplate, error) {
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
