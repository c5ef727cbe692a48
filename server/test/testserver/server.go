// Package testserver runs the production router on httptest, with a temporary
// database and a fake clock, mailer and push gateway.
//
// A helper named after an operation, such as GetAccount, fails the test unless
// the request succeeds. Its Try variant returns the Response instead, and may
// be called from any goroutine.
package testserver

import (
	"cmp"
	"context"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"matspot/server/internal/app"
	"matspot/server/internal/config"
	"matspot/server/internal/postgres"
	"matspot/server/internal/push"
	"matspot/server/test/fakes"
	"matspot/server/test/testdatabase"
)

// DefaultStartTime is the initial time of the fake clock, a Monday morning.
var DefaultStartTime = time.Date(2027, time.January, 4, 9, 0, 0, 0, time.UTC)

// Options overrides the defaults of New.
type Options struct {
	StartTime time.Time
	// Logger defaults to writing warnings and errors to the test's output.
	Logger *slog.Logger
	// DisableWorkers leaves realtime and notification delivery to other replicas.
	DisableWorkers bool
	// Configure can change the settings before the server starts.
	Configure func(settings *config.Config)
}

// Server is a running server and its fakes. Its workers run, but its jobs run only through RunJobs.
type Server struct {
	T           testing.TB
	URL         string
	HTTPClient  *http.Client
	App         *app.App
	Config      config.Config
	Pool        *pgxpool.Pool
	Clock       *fakes.FakeClock
	Mailer      *fakes.FakeMailer
	PushGateway *fakes.FakePushGateway

	userCount atomic.Int64
}

// New starts a Server that stops when t ends.
func New(t testing.TB) *Server {
	t.Helper()
	return NewWithOptions(t, Options{})
}

// NewWithOptions is New with options.
func NewWithOptions(t testing.TB, options Options) *Server {
	t.Helper()
	settings := config.Config{
		DatabaseURL:            testdatabase.Create(t),
		DatabaseMaxConnections: 8,
		AuthSecret:             "test-only-auth-secret-of-at-least-32-bytes",
		BcryptCost:             bcrypt.MinCost,
		MaxHourlyAttemptsPerIP: 1_000_000,
		UploadDirectory:        t.TempDir(),
	}
	if options.Configure != nil {
		options.Configure(&settings)
	}
	pool, err := postgres.OpenPool(t.Context(), settings.DatabaseURL, settings.DatabaseMaxConnections)
	require.NoError(t, err)
	t.Cleanup(pool.Close)

	clock := fakes.NewFakeClock(cmp.Or(options.StartTime, DefaultStartTime))
	server := &Server{
		T:           t,
		HTTPClient:  newValidatingClient(t),
		Config:      settings,
		Pool:        pool,
		Clock:       clock,
		Mailer:      fakes.NewFakeMailer(),
		PushGateway: fakes.NewFakePushGateway(push.NewTokenStore(pool, clock)),
	}
	server.startHTTPServer(cmp.Or(options.Logger, slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}))))
	if !options.DisableWorkers {
		server.RunInBackground(server.App.RunWorkers)
	}
	return server
}

// RunJobs runs every periodic job once.
func (s *Server) RunJobs() {
	s.T.Helper()
	require.NoError(s.T, s.App.RunJobs(s.T.Context()))
}

// RunInBackground runs worker in a goroutine, and cancels and awaits it when the test ends.
func (s *Server) RunInBackground(worker func(ctx context.Context)) {
	var goroutines sync.WaitGroup
	goroutines.Go(func() { worker(s.T.Context()) })
	s.T.Cleanup(goroutines.Wait)
}

func (s *Server) startHTTPServer(logger *slog.Logger) {
	s.T.Helper()
	var err error
	s.App, err = app.New(s.Config, app.Dependencies{
		Pool: s.Pool, Clock: s.Clock, Logger: logger, Mailer: s.Mailer, PushGateway: s.PushGateway,
	})
	require.NoError(s.T, err)

	httpServer := httptest.NewServer(s.App.Handler)
	s.T.Cleanup(httpServer.Close)
	s.URL = httpServer.URL
}
