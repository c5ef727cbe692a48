// Package jobs runs periodic background work.
package jobs

import (
	"context"
	"log/slog"
	"sync"
	"time"

	"github.com/robfig/cron/v3"
)

// Job is periodic work. Every replica runs every job, so Run must be
// idempotent and safe to run concurrently.
type Job struct {
	Name     string
	Interval time.Duration
	Run      func(ctx context.Context) error
}

// RunScheduler runs each job at once and then at its Interval. It returns when
// ctx is cancelled and the running jobs have stopped.
func RunScheduler(ctx context.Context, logger *slog.Logger, jobs []Job) {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(logger.Handler(), slog.LevelError))
	wrappers := cron.NewChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger))
	scheduler := cron.New(cron.WithLogger(cronLogger))

	var initialRuns sync.WaitGroup
	for _, job := range jobs {
		cronJob := wrappers.Then(cron.FuncJob(func() {
			if err := job.Run(ctx); err != nil && ctx.Err() == nil {
				logger.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
			}
		}))
		scheduler.Schedule(cron.Every(job.Interval), cronJob)
		initialRuns.Go(cronJob.Run)
	}
	scheduler.Start()

	<-ctx.Done()
	<-scheduler.Stop().Done()
	initialRuns.Wait()
}
