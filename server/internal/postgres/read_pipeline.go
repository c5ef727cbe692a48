package postgres

import (
	"cmp"
	"context"
	"errors"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
)

const (
	// maxReadsPerRoundTrip is low because the reads of a round trip run one after another.
	maxReadsPerRoundTrip = 8
	// readTimeout counts from the arrival of a round trip's oldest read, so that no caller
	// waits longer for an unresponsive database. Its newer reads time out with it.
	readTimeout = 5 * time.Second
)

var errReadInterrupted = errors.New("a callback in the same round trip panicked")

// ReadPipeline lets concurrent callers share round trips, which cost more than a short
// statement does. A read is sent at once unless all of its connections are in use;
// the reads that arrive meanwhile are sent together by the first of them.
//
// A SQL, encoding or scan error also fails other reads of its round trip, and a slow statement
// delays them. Use it only for short statements that take no lock and that no argument can make fail.
type ReadPipeline struct {
	pool *pgxpool.Pool
	// permits holds one element for each round trip in progress.
	permits chan struct{}
	// waitingReads is unbuffered, so that a waiting caller can still take a permit or give up.
	waitingReads chan *pipelinedRead
}

type pipelinedRead struct {
	batch *pgx.Batch
	err   error
	done  chan struct{}
}

// NewReadPipeline returns a ReadPipeline that uses at most maxConnections of pool at a time.
func NewReadPipeline(pool *pgxpool.Pool, maxConnections int) *ReadPipeline {
	return &ReadPipeline{pool: pool, permits: make(chan struct{}, maxConnections), waitingReads: make(chan *pipelinedRead)}
}

// RunBatch sends batch, each query of which must have a callback, and returns the first callback error.
func (p *ReadPipeline) RunBatch(ctx context.Context, batch *pgx.Batch) error {
	deadline := time.Now().Add(readTimeout)
	read := &pipelinedRead{batch: batch, err: errReadInterrupted, done: make(chan struct{})}
	select {
	case p.permits <- struct{}{}:
		defer func() { <-p.permits }()
		p.sendReads(deadline, p.collectReads(read))
	case p.waitingReads <- read:
	case <-ctx.Done():
		return ctx.Err()
	}
	<-read.done
	return read.err
}

// QueryPipelinedRows is QueryRows through pipeline.
func QueryPipelinedRows[T any](ctx context.Context, pipeline *ReadPipeline, scanRow pgx.RowToFunc[T], sql string, args ...any) ([]T, error) {
	var values []T
	batch := &pgx.Batch{}
	batch.Queue(sql, args...).Query(func(rows pgx.Rows) (err error) {
		values, err = pgx.CollectRows(rows, scanRow)
		return err
	})
	err := pipeline.RunBatch(ctx, batch)
	return values, err
}

// collectReads returns firstRead and the reads that are waiting.
func (p *ReadPipeline) collectReads(firstRead *pipelinedRead) []*pipelinedRead {
	reads := []*pipelinedRead{firstRead}
	for len(reads) < maxReadsPerRoundTrip {
		select {
		case read := <-p.waitingReads:
			reads = append(reads, read)
		default:
			return reads
		}
	}
	return reads
}

// sendReads uses no caller's context, whose cancellation would fail the other reads.
func (p *ReadPipeline) sendReads(deadline time.Time, reads []*pipelinedRead) {
	ctx, cancel := context.WithDeadline(context.Background(), deadline)
	defer cancel()

	sharedBatch := &pgx.Batch{}
	for _, read := range reads {
		defer close(read.done)
		sharedBatch.QueuedQueries = append(sharedBatch.QueuedQueries, read.batch.QueuedQueries...)
	}
	results := p.pool.SendBatch(ctx, sharedBatch)
	defer results.Close()
	for _, read := range reads {
		read.err = runCallbacks(read.batch, results)
	}
}

// runCallbacks continues after an error, so that results advances to the next batch's first query.
func runCallbacks(batch *pgx.Batch, results pgx.BatchResults) (firstErr error) {
	for _, query := range batch.QueuedQueries {
		firstErr = cmp.Or(firstErr, query.Fn(results))
	}
	return firstErr
}
