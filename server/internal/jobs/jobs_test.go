package jobs_test

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"

	"matspot/server/internal/jobs"
)

// countRuns schedules runJob every minute for 150 seconds of virtual time.
func countRuns(t *testing.T, runJob func(ctx context.Context) error) int {
	t.Helper()
	var runCount atomic.Int64
	synctest.Test(t, func(t *testing.T) {
		ctx, cancel := context.WithTimeout(t.Context(), 150*time.Second)
		defer cancel()
		jobs.RunScheduler(ctx, slog.New(slog.DiscardHandler), []jobs.Job{{
			Name:     "counted",
			Interval: time.Minute,
			Run: func(ctx context.Context) error {
				runCount.Add(1)
				return runJob(ctx)
			},
		}})
	})
	return int(runCount.Load())
}

func TestJobRunsAtStartAndAtEachInterval(t *testing.T) {
	assert.Equal(t, 3, countRuns(t, func(context.Context) error { return nil }))
}

func TestJobRunsAgainAfterError(t *testing.T) {
	assert.Equal(t, 3, countRuns(t, func(context.Context) error { return errors.New("job error") }))
}

func TestJobRunsAgainAfterPanic(t *testing.T) {
	assert.Equal(t, 3, countRuns(t, func(context.Context) error { panic("job panic") }))
}

func TestJobDoesNotOverlapItself(t *testing.T) {
	assert.Equal(t, 1, countRuns(t, func(ctx context.Context) error {
		<-ctx.Done()
		return nil
	}))
}
