package attendance

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"matspot/server/api"
	"matspot/server/internal/postgres"
)

// listMarkableUserIDs returns the users of marks who are active members or already on the roster.
func listMarkableUserIDs(ctx context.Context, db postgres.Querier, session api.Session, marks []api.AttendanceMark) ([]uuid.UUID, error) {
	userIDs := make([]uuid.UUID, len(marks))
	for index, mark := range marks {
		userIDs[index] = mark.UserID
	}
	markableUserIDs, err := postgres.QueryRows(ctx, db, pgx.RowTo[uuid.UUID], `
		SELECT u.id
		FROM users u
		WHERE u.id = ANY($1) AND u.deletion_requested_at IS NULL
		  AND (EXISTS (SELECT FROM memberships WHERE user_id = u.id AND gym_id = $2 AND state = 'active')
		       OR EXISTS (SELECT FROM bookings WHERE user_id = u.id AND session_id = $3 AND state = 'booked')
		       OR EXISTS (SELECT FROM attendance WHERE user_id = u.id AND session_id = $3))`,
		userIDs, session.GymID, session.ID)
	if err != nil {
		return nil, fmt.Errorf("read markable users of session %s: %w", session.ID, err)
	}
	return markableUserIDs, nil
}

func listProcessedOpIDs(ctx context.Context, db postgres.Querier, marks []api.AttendanceMark) ([]uuid.UUID, error) {
	opIDs, err := postgres.QueryRows(ctx, db, pgx.RowTo[uuid.UUID], `
		SELECT client_op_id FROM processed_attendance_marks WHERE client_op_id = ANY($1)
		UNION
		SELECT client_op_id FROM attendance WHERE client_op_id = ANY($1)`, collectOpIDs(marks))
	if err != nil {
		return nil, fmt.Errorf("read processed attendance marks: %w", err)
	}
	return opIDs, nil
}

func insertProcessedMarks(ctx context.Context, tx *postgres.Tx, marks []api.AttendanceMark, receivedAt time.Time) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO processed_attendance_marks (client_op_id, received_at)
		SELECT unnest($1::uuid[]), $2`, collectOpIDs(marks), receivedAt)
	if postgres.IsUniqueViolation(err, "processed_attendance_marks_pkey") {
		return ErrOpIDReused
	}
	if err != nil {
		return fmt.Errorf("insert processed attendance marks: %w", err)
	}
	return nil
}

func deleteProcessedMarks(ctx context.Context, db postgres.Querier, receivedBefore time.Time) error {
	if _, err := db.Exec(ctx, `DELETE FROM processed_attendance_marks WHERE received_at < $1`, receivedBefore); err != nil {
		return fmt.Errorf("delete attendance marks processed before %s: %w", receivedBefore, err)
	}
	return nil
}

const upsertAttendanceSQL = `
	INSERT INTO attendance (session_id, user_id, gym_id, session_date, status, marked_by, marked_at,
	                        received_at, client_op_id, is_walk_in)
	VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9,
	        NOT EXISTS (SELECT FROM bookings WHERE session_id = $1 AND user_id = $2 AND state = 'booked'))
	ON CONFLICT (session_id, user_id) DO UPDATE
	SET status = excluded.status, marked_by = excluded.marked_by, marked_at = excluded.marked_at,
	    received_at = excluded.received_at, client_op_id = excluded.client_op_id, is_walk_in = excluded.is_walk_in
	WHERE (excluded.marked_at, excluded.client_op_id) > (attendance.marked_at, attendance.client_op_id)`

// upsertAttendance stores each of marks unless its user has a later one, and returns the stored marks.
func upsertAttendance(ctx context.Context, tx *postgres.Tx, submission submission, marks []api.AttendanceMark) ([]api.AttendanceMark, error) {
	session := submission.session
	batch := &pgx.Batch{}
	var storedMarks []api.AttendanceMark
	for _, mark := range marks {
		batch.Queue(upsertAttendanceSQL, session.ID, mark.UserID, session.GymID, getSessionDate(session), mark.Status,
			submission.markedBy, correctMarkedAt(mark.MarkedAt, submission.receivedAt), submission.receivedAt, mark.ClientOpID,
		).Exec(func(tag pgconn.CommandTag) error {
			if tag.RowsAffected() == 1 {
				storedMarks = append(storedMarks, mark)
			}
			return nil
		})
	}
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return nil, fmt.Errorf("store attendance of session %s: %w", session.ID, err)
	}
	return storedMarks, nil
}

func collectOpIDs(marks []api.AttendanceMark) []uuid.UUID {
	opIDs := make([]uuid.UUID, len(marks))
	for index, mark := range marks {
		opIDs[index] = mark.ClientOpID
	}
	return opIDs
}
