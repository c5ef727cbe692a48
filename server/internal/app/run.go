package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync"
	"time"

	"golang.org/x/sync/errgroup"

	"matspot/server/internal/httpapi"
	"matspot/server/internal/jobs"
)

const (
	readHeaderTimeout = 10 * time.Second
	writeTimeout      = httpapi.TransferTimeout + 10*time.Second
	idleTimeout       = 2 * time.Minute
	shutdownTimeout   = 20 * time.Second
	maxHeaderBytes    = 16 << 10
)

// Endpoint is a listener and the handler for its requests.
type Endpoint struct {
	Listener net.Listener
	Handler  http.Handler
}

// Serve runs endpoints, the workers and the job scheduler until ctx is
// cancelled. The workers stop last, because requests in flight still use them.
func (a *App) Serve(ctx context.Context, endpoints ...Endpoint) error {
	backgroundCtx, stopBackground := context.WithCancel(context.WithoutCancel(ctx))
	var background sync.WaitGroup
	defer background.Wait()
	defer stopBackground()
	background.Go(func() { a.RunWorkers(backgroundCtx) })
	background.Go(func() { jobs.RunScheduler(backgroundCtx, a.logger, a.jobs) })

	servers, serverCtx := errgroup.WithContext(ctx)
	for _, endpoint := range endpoints {
		servers.Go(func() error { return a.serveEndpoint(serverCtx, endpoint) })
	}
	return servers.Wait()
}

// RunWorkers runs realtime and notification delivery until ctx is cancelled.
func (a *App) RunWorkers(ctx context.Context) {
	var workers sync.WaitGroup
	for _, runWorker := range a.workers {
		workers.Go(func() { runWorker(ctx) })
	}
	workers.Wait()
}

// RunJobs runs every job once, in order.
func (a *App) RunJobs(ctx context.Context) error {
	for _, job := range a.jobs {
		if err := job.Run(ctx); err != nil {
			return fmt.Errorf("run job %s: %w", job.Name, err)
		}
	}
	return nil
}

func (a *App) serveEndpoint(ctx context.Context, endpoint Endpoint) error {
	server := &http.Server{
		Handler:           endpoint.Handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       httpapi.TransferTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(a.logger.Handler(), slog.LevelWarn),
	}
	serveResult := make(chan error, 1)
	go func() { serveResult <- server.Serve(endpoint.Listener) }()

	select {
	case err := <-serveResult:
		return fmt.Errorf("serve %s: %w", endpoint.Listener.Addr(), err)
	case <-ctx.Done():
	}
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return errors.Join(fmt.Errorf("shut down %s: %w", endpoint.Listener.Addr(), err), server.Close())
	}
	return nil
}
