// Package app constructs the server from its settings and dependencies.
package app

import (
	"context"
	"log/slog"
	"net/http"
	"slices"

	"github.com/jackc/pgx/v5/pgxpool"

	"matspot/server/internal/clock"
	"matspot/server/internal/config"
	"matspot/server/internal/httpapi"
	"matspot/server/internal/jobs"
	"matspot/server/internal/mail"
	"matspot/server/internal/metrics"
	"matspot/server/internal/push"
	"matspot/server/internal/ratelimit"
	"matspot/server/internal/realtime"
	"matspot/server/internal/reminder"
	"matspot/server/internal/upload"
)

// Dependencies are the parts that differ between production, development and tests.
type Dependencies struct {
	Pool        *pgxpool.Pool
	Clock       clock.Clock
	Logger      *slog.Logger
	Mailer      mail.Mailer
	PushGateway push.PushGateway
}

// App is one replica of the server.
type App struct {
	Handler        http.Handler
	MetricsHandler http.Handler
	Services       httpapi.Services

	logger  *slog.Logger
	jobs    []jobs.Job
	workers []func(ctx context.Context)
}

// New constructs the services, the router and the jobs. It starts nothing.
func New(settings config.Config, dependencies Dependencies) (*App, error) {
	pool, clock, logger := dependencies.Pool, dependencies.Clock, dependencies.Logger
	photos, err := upload.NewStore(settings.UploadDirectory)
	if err != nil {
		return nil, err
	}
	publisher := realtime.NewPublisher(pool, logger)
	limiter := ratelimit.NewLimiter(pool, clock, settings.DeriveKey(config.KeyPurposeRateLimits), settings.MaxHourlyAttemptsPerIP)
	services := newServices(settings, dependencies, photos, publisher, limiter)

	hub := realtime.NewHub(pool, clock, logger, func(ctx context.Context, token string) (realtime.Identity, error) {
		principal, err := services.Auth.Authenticate(ctx, token)
		return realtime.Identity(principal), err
	})
	registry := metrics.NewRegistry(metrics.Sources{
		Pool:                          pool,
		CountWebSockets:               hub.CountClients,
		CountUndeliveredNotifications: services.Notifications.CountUndeliveredNotifications,
	})
	router, err := httpapi.NewRouter(httpapi.RouterConfig{
		Services:       services,
		Pool:           pool,
		Clock:          clock,
		Logger:         logger,
		Metrics:        registry,
		TrustedProxies: settings.TrustedProxies,
		RealtimeHub:    hub,
		Photos:         photos,
	})
	if err != nil {
		return nil, err
	}

	return &App{
		Handler:        router,
		MetricsHandler: registry.NewHandler(),
		Services:       services,
		logger:         logger,
		workers:        []func(context.Context){publisher.Run, hub.Run, services.Notifications.RunDelivery},
		jobs: slices.Concat(
			limiter.Jobs(),
			services.Auth.Jobs(),
			services.Accounts.Jobs(),
			services.Bookings.Jobs(),
			services.Schedule.Jobs(),
			services.Attendance.Jobs(),
			reminder.NewService(pool, clock, services.Notifications).Jobs(),
		),
	}, nil
}
