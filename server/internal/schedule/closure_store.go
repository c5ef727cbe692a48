package schedule

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/api"
	"matspot/server/internal/postgres"
)

const selectClosuresSQL = `SELECT id, gym_id, first_date, last_date, reason FROM gym_closures`

func scanClosure(row pgx.CollectableRow) (api.GymClosure, error) {
	var closure api.GymClosure
	err := row.Scan(&closure.ID, &closure.GymID, &closure.FirstDate.Time, &closure.LastDate.Time, &closure.Reason)
	return closure, err
}

func getClosure(ctx context.Context, db postgres.Querier, closureID uuid.UUID) (api.GymClosure, error) {
	closure, err := postgres.QueryOneRow(ctx, db, scanClosure, selectClosuresSQL+` WHERE id = $1`, closureID)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.GymClosure{}, ErrClosureNotFound
	}
	if err != nil {
		return api.GymClosure{}, fmt.Errorf("read closure %s: %w", closureID, err)
	}
	return closure, nil
}

// listClosures returns the closures of gymID that end on or after fromDate, earliest first.
func listClosures(ctx context.Context, db postgres.Querier, gymID uuid.UUID, fromDate time.Time) ([]api.GymClosure, error) {
	closures, err := postgres.QueryRows(ctx, db, scanClosure,
		selectClosuresSQL+` WHERE gym_id = $1 AND last_date >= $2 ORDER BY last_date`, gymID, fromDate)
	if err != nil {
		return nil, fmt.Errorf("list closures of gym %s: %w", gymID, err)
	}
	return closures, nil
}

// queueListClosures adds a query for the closures that overlap the inclusive date range to batch.
func queueListClosures(batch *pgx.Batch, gymID uuid.UUID, fromDate, toDate time.Time, closures *[]api.GymClosure) {
	query := batch.Queue(selectClosuresSQL+` WHERE gym_id = $1 AND last_date >= $2 AND first_date <= $3 ORDER BY last_date`,
		gymID, fromDate, toDate)
	query.Query(func(rows pgx.Rows) (err error) {
		*closures, err = pgx.CollectRows(rows, scanClosure)
		return err
	})
}

func insertClosure(ctx context.Context, tx *postgres.Tx, closure api.GymClosure) error {
	_, err := tx.Exec(ctx, `INSERT INTO gym_closures (id, gym_id, first_date, last_date, reason) VALUES ($1, $2, $3, $4, $5)`,
		closure.ID, closure.GymID, closure.FirstDate.Time, closure.LastDate.Time, closure.Reason)
	if err != nil {
		return fmt.Errorf("insert closure for gym %s: %w", closure.GymID, err)
	}
	return nil
}

func deleteClosure(ctx context.Context, tx *postgres.Tx, closureID uuid.UUID) error {
	result, err := tx.Exec(ctx, `DELETE FROM gym_closures WHERE id = $1`, closureID)
	if err != nil {
		return fmt.Errorf("delete closure %s: %w", closureID, err)
	}
	if result.RowsAffected() == 0 {
		return ErrClosureNotFound
	}
	return nil
}

func lockFutureClosureSessions(
	ctx context.Context, tx *postgres.Tx, closure api.GymClosure, location *time.Location, now time.Time,
) ([]sessionRow, error) {
	from, until := resolveDateRange(closure.FirstDate.Time, closure.LastDate.Time, location)
	return lockSessions(ctx, tx, `gym_id = $1 AND starts_at > $2 AND starts_at >= $3 AND starts_at < $4`, closure.GymID, now, from, until)
}
