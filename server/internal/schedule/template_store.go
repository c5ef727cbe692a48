package schedule

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/internal/gymview"
	"matspot/server/internal/postgres"
)

const selectTemplateRowsSQL = `
	SELECT id, gym_id, weekday, start_time::interval, first_date, last_date,
		discipline, title, room, duration_min, capacity, instructor_id
	FROM class_templates
	WHERE deleted_at IS NULL`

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
