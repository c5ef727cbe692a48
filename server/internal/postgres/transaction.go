package postgres

import (
	"context"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

// Tx is a transaction that can defer work until it has committed.
//
// To avoid deadlocks, every transaction locks rows in this order: gym, user,
// invite code, membership, class template, sessions by id, events by id. Gyms
// and users are locked FOR NO KEY UPDATE, which does not block foreign key checks.
// A trigger locks open_event_revision last, at commit.
type Tx struct {
	pgx.Tx
	commitCallbacks []func()
}

// AfterCommit registers callback to run after a successful commit. It must not block.
func (tx *Tx) AfterCommit(callback func()) {
	tx.commitCallbacks = append(tx.commitCallbacks, callback)
}

// RunInTx runs operation in a READ COMMITTED transaction. It commits when
// operation returns nil, and otherwise rolls back and returns that error.
func RunInTx(ctx context.Context, pool *pgxpool.Pool, operation func(tx *Tx) error) error {
	var tx Tx
	err := pgx.BeginFunc(ctx, pool, func(pgxTx pgx.Tx) error {
		tx.Tx = pgxTx
		return operation(&tx)
	})
	if err != nil {
		return err
	}
	for _, callback := range tx.commitCallbacks {
		callback()
	}
	return nil
}

// RunInTxWithResult is RunInTx for an operation that returns a value.
func RunInTxWithResult[T any](ctx context.Context, pool *pgxpool.Pool, operation func(tx *Tx) (T, error)) (T, error) {
	var result T
	err := RunInTx(ctx, pool, func(tx *Tx) (err error) {
		result, err = operation(tx)
		return err
	})
	return result, err
}
