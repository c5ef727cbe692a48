package postgres

import (
	"context"

	"github.com/jackc/pgx/v5"
)

// QueryRows runs sql and converts each row with scanRow. Without rows it
// returns an empty slice, which encodes as a JSON array.
func QueryRows[T any](ctx context.Context, db Querier, scanRow pgx.RowToFunc[T], sql string, args ...any) ([]T, error) {
	rows, err := db.Query(ctx, sql, args...)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, scanRow)
}

// QueryOneRow is QueryRows for the first row only. Without rows it returns pgx.ErrNoRows.
func QueryOneRow[T any](ctx context.Context, db Querier, scanRow pgx.RowToFunc[T], sql string, args ...any) (result T, err error) {
	rows, err := db.Query(ctx, sql, args...)
	if err != nil {
		return result, err
	}
	return pgx.CollectOneRow(rows, scanRow)
}
