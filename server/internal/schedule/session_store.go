package schedule

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/internal/postgres"
	"matspot/server/internal/sessionview"
)

func getSessionGymID(ctx context.Context, db postgres.Querier, sessionID uuid.UUID) (uuid.UUID, error) {
	var gymID uuid.UUID
	err := db.QueryRow(ctx, `SELECT gym_id FROM sessions WHERE id = $1`, sessionID).Scan(&gymID)
	if errors.Is(err, pgx.ErrNoRows) {
		return uuid.Nil, sessionview.ErrNotFound
	}
	if err != nil {
		return uuid.Nil, fmt.Errorf("read gym of session %s: %w", sessionID, err)
	}
	return gymID, nil
}

func lockSession(ctx context.Context, tx *postgres.Tx, sessionID uuid.UUID) (sessionRow, error) {
	sessions, err := lockSessions(ctx, tx, `id = $1`, sessionID)
	if err != nil {
		return sessionRow{}, err
	}
	if len(sessions) == 0 {
		return sessionRow{}, sessionview.ErrNotFound
	}
	return sessions[0], nil
}

func lockFutureGymSessions(ctx context.Context, tx *postgres.Tx, gymID uuid.UUID, now time.Time) ([]sessionRow, error) {
	return lockSessions(ctx, tx, `gym_id = $1 AND starts_at > $2`, gymID, now)
}

func lockFutureTemplateSessions(ctx context.Context, tx *postgres.Tx, templateID uuid.UUID, now time.Time) ([]sessionRow, error) {
	return lockSessions(ctx, tx, `template_id = $1 AND starts_at > $2`, templateID, now)
}

// lockSessions locks the sessions that match condition, in id order.
func lockSessions(ctx context.Context, tx *postgres.Tx, condition string, args ...any) ([]sessionRow, error) {
	sessions, err := postgres.QueryRows(ctx, tx, pgx.RowToStructByName[sessionRow], `
		SELECT id, template_id, occurrence_week, starts_at, state, cancel_cause, cancel_reason, booked_count,
			discipline, title, room, capacity, instructor_id, is_capacity_clamped,
			(extract(epoch FROM ends_at - starts_at) / 60)::integer AS duration_min
		FROM sessions
		WHERE `+condition+`
		ORDER BY id
		FOR UPDATE`, args...)
	if err != nil {
		return nil, fmt.Errorf("lock sessions where %s: %w", condition, err)
	}
	return sessions, nil
}

// upsertSessions stores the After value of each change.
func upsertSessions(ctx context.Context, tx *postgres.Tx, gymID uuid.UUID, changes []sessionChange) error {
	batch := &pgx.Batch{}
	for _, change := range changes {
		session := change.After
		batch.Queue(`
			INSERT INTO sessions (
				id, gym_id, template_id, occurrence_week, starts_at, ends_at, state, cancel_cause, cancel_reason,
				discipline, title, room, capacity, instructor_id, is_capacity_clamped
			)
			VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
			ON CONFLICT (id) DO UPDATE SET
				starts_at = $5, ends_at = $6, state = $7, cancel_cause = $8, cancel_reason = $9,
				discipline = $10, title = $11, room = $12, capacity = $13, instructor_id = $14, is_capacity_clamped = $15`,
			session.ID, gymID, session.TemplateID, session.OccurrenceWeek,
			session.StartsAt, session.getEndsAt(), session.State, session.CancelCause, session.CancelReason,
			session.Discipline, session.Title, session.Room, session.Capacity, session.InstructorID, session.IsCapacityClamped)
	}
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return fmt.Errorf("save %d sessions of gym %s: %w", len(changes), gymID, err)
	}
	return nil
}

// getDisplayNames maps each of userIDs to its display_name.
func getDisplayNames(ctx context.Context, db postgres.Querier, userIDs []uuid.UUID) (map[uuid.UUID]string, error) {
	var names map[uuid.UUID]string
	err := db.QueryRow(ctx, `SELECT jsonb_object_agg(id, display_name) FROM users WHERE id = ANY($1)`, userIDs).Scan(&names)
	if err != nil {
		return nil, fmt.Errorf("read names of %d users: %w", len(userIDs), err)
	}
	return names, nil
}

func clearInstructor(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, gymIDs []uuid.UUID, now time.Time) (changedGymIDs []uuid.UUID, err error) {
	_, err = tx.Exec(ctx, `UPDATE class_templates SET instructor_id = NULL WHERE instructor_id = $1 AND gym_id = ANY($2)`, userID, gymIDs)
	if err != nil {
		return nil, fmt.Errorf("unassign templates of user %s: %w", userID, err)
	}
	changedGymIDs, err = postgres.QueryRows(ctx, tx, pgx.RowTo[uuid.UUID], `
		WITH updated AS (
			UPDATE sessions SET instructor_id = NULL
			WHERE id IN (
				SELECT id FROM sessions WHERE instructor_id = $1 AND gym_id = ANY($2) AND starts_at > $3 ORDER BY id FOR UPDATE
			)
			RETURNING gym_id
		)
		SELECT DISTINCT gym_id FROM updated`, userID, gymIDs, now)
	if err != nil {
		return nil, fmt.Errorf("unassign sessions of user %s: %w", userID, err)
	}
	return changedGymIDs, nil
}
