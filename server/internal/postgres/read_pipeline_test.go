package postgres_test

import (
	"context"
	"slices"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matspot/server/internal/postgres"
	"matspot/server/test/testdatabase"
)

const callerCount = 200

// newPipeline returns a pipeline with one connection, so that concurrent reads must share round trips.
func newPipeline(t *testing.T) *postgres.ReadPipeline {
	t.Helper()
	pool, err := postgres.OpenPool(t.Context(), testdatabase.Create(t), 1)
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return postgres.NewReadPipeline(pool, 1)
}

func queryValue[T any](ctx context.Context, pipeline *postgres.ReadPipeline, sql string, args ...any) (value T, err error) {
	batch := &pgx.Batch{}
	batch.Queue(sql, args...).QueryRow(func(row pgx.Row) error { return row.Scan(&value) })
	err = pipeline.RunBatch(ctx, batch)
	return value, err
}

func runConcurrently(runCaller func(index int)) {
	var callers sync.WaitGroup
	for index := range callerCount {
		callers.Go(func() { runCaller(index) })
	}
	callers.Wait()
}

func TestConcurrentReadsShareRoundTrips(t *testing.T) {
	t.Parallel()
	pipeline := newPipeline(t)
	transactionTimes := make([]time.Time, callerCount)

	runConcurrently(func(index int) {
		var err error
		transactionTimes[index], err = queryValue[time.Time](t.Context(), pipeline, `SELECT transaction_timestamp()`)
		assert.NoError(t, err)
	})

	slices.SortFunc(transactionTimes, time.Time.Compare)
	assert.Less(t, len(slices.Compact(transactionTimes)), callerCount)
}

func TestEachConcurrentReadReceivesItsOwnRow(t *testing.T) {
	t.Parallel()
	pipeline := newPipeline(t)

	runConcurrently(func(index int) {
		value, err := queryValue[int](t.Context(), pipeline, `SELECT $1::integer`, index)

		assert.NoError(t, err)
		assert.Equal(t, index, value)
	})
}

func TestMissingRowAffectsOnlyItsOwnRead(t *testing.T) {
	t.Parallel()
	pipeline := newPipeline(t)

	runConcurrently(func(index int) {
		hasFirstRow := index%2 == 0
		var value int
		batch := &pgx.Batch{}
		batch.Queue(`SELECT WHERE $1`, hasFirstRow).QueryRow(func(row pgx.Row) error { return row.Scan() })
		batch.Queue(`SELECT $1::integer`, index).QueryRow(func(row pgx.Row) error { return row.Scan(&value) })

		err := pipeline.RunBatch(t.Context(), batch)

		if hasFirstRow {
			assert.NoError(t, err)
			assert.Equal(t, index, value)
		} else {
			assert.ErrorIs(t, err, pgx.ErrNoRows)
		}
	})
}

func TestCancelledCallerFailsNoOtherRead(t *testing.T) {
	t.Parallel()
	pipeline := newPipeline(t)

	runConcurrently(func(int) {
		ctx, cancel := context.WithCancel(t.Context())
		defer cancel()
		batch := &pgx.Batch{}
		// The large row makes PostgreSQL send the result before it runs the round trip's other reads.
		batch.Queue(`SELECT repeat('x', 20000), pg_sleep(0.001)`).QueryRow(func(row pgx.Row) error {
			cancel()
			return row.Scan(nil, nil)
		})

		assert.NoError(t, pipeline.RunBatch(ctx, batch))
	})
}

func TestWaitingCallerReturnsWhenItsContextEnds(t *testing.T) {
	t.Parallel()
	pipeline := newPipeline(t)
	cancelledCtx, cancel := context.WithCancel(t.Context())
	cancel()

	var waitingErr error
	batch := &pgx.Batch{}
	batch.Queue(`SELECT`).QueryRow(func(row pgx.Row) error {
		_, waitingErr = queryValue[int](cancelledCtx, pipeline, `SELECT 1`)
		return row.Scan()
	})

	require.NoError(t, pipeline.RunBatch(t.Context(), batch))
	assert.ErrorIs(t, waitingErr, context.Canceled)
}

func TestPipelineWorksAfterASQLError(t *testing.T) {
	t.Parallel()
	pipeline := newPipeline(t)
	_, err := queryValue[int](t.Context(), pipeline, `SELECT 1 / $1::integer`, 0)
	require.Error(t, err)

	_, err = queryValue[int](t.Context(), pipeline, `SELECT 1`)

	assert.NoError(t, err)
}

func TestPipelineWorksAfterACallbackPanics(t *testing.T) {
	t.Parallel()
	pipeline := newPipeline(t)
	batch := &pgx.Batch{}
	batch.Queue(`SELECT`).Query(func(pgx.Rows) error { panic("callback failed") })
	require.Panics(t, func() { _ = pipeline.RunBatch(t.Context(), batch) })

	_, err := queryValue[int](t.Context(), pipeline, `SELECT 1`)

	assert.NoError(t, err)
}
