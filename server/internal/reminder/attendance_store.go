package reminder

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/internal/postgres"
)

const isUnmarkedSQL = `
	s.booked_count > 0 AND NOT s.is_instructor_reminded
	AND NOT EXISTS (SELECT FROM attendance WHERE session_id = s.id)
	AND EXISTS (
		SELECT FROM memberships WHERE user_id = s.instructor_id AND gym_id = s.gym_id AND state = 'active' AND role <> 'student'
	)`

func listUnmarkedSessionIDs(ctx context.Context, db postgres.Querier, endsAfter, now time.Time) ([]uuid.UUID, error) {
	sessionIDs, err := postgres.QueryRows(ctx, db, pgx.RowTo[uuid.UUID],
		`SELECT s.id FROM sessions s WHERE s.ends_at > $1 AND s.ends_at <= $2 AND `+isUnmarkedSQL, endsAfter, now)
	if err != nil {
		return nil, fmt.Errorf("list unmarked sessions: %w", err)
	}
	return sessionIDs, nil
}

// markInstructorReminded returns the instructor's id, or no id when the reminder is no longer needed.
func markInstructorReminded(ctx context.Context, tx *postgres.Tx, sessionID uuid.UUID) ([]uuid.UUID, error) {
	instructorIDs, err := postgres.QueryRows(ctx, tx, pgx.RowTo[uuid.UUID],
		`UPDATE sessions s SET is_instructor_reminded = true WHERE s.id = $1 AND `+isUnmarkedSQL+` RETURNING s.instructor_id`, sessionID)
	if err != nil {
		return nil, fmt.Errorf("mark instructor of session %s as reminded: %w", sessionID, err)
	}
	return instructorIDs, nil
}
