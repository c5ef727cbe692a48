// Command dev runs the server for development and for the app's tests, with
// default settings, stand-ins for email and push, and the /dev routes.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"golang.org/x/crypto/bcrypt"

	"matspot/server/dev/demo"
	"matspot/server/internal/app"
	"matspot/server/internal/config"
	"matspot/server/internal/push"
	"matspot/server/test/fakes"
)

type options struct {
	shouldSeed  bool
	isTemporary bool
	startTime   time.Time
}

func main() {
	var options options
	flag.BoolVar(&options.shouldSeed, "seed", true, "add the demo data")
	flag.BoolVar(&options.isTemporary, "temporary", false, "use a new database and upload directory, and delete both on exit")
	flag.TextVar(&options.startTime, "start-time", time.Time{}, "initial time of the server's clock, in RFC 3339")
	flag.Parse()

	if err := runWithStorage(options); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runWithStorage(options options) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings := config.Config{
		DatabaseURL:            cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost/matspot_dev"),
		DatabaseMaxConnections: 10,
		HTTPAddress:            cmp.Or(os.Getenv("HTTP_ADDRESS"), ":8080"),
		AuthSecret:             "development-only-auth-secret",
		BcryptCost:             bcrypt.MinCost,
		MaxHourlyAttemptsPerIP: 1_000_000,
		UploadDirectory:        "uploads",
	}
	if !options.isTemporary {
		if err := ensureDatabase(ctx, settings.DatabaseURL); err != nil {
			return err
		}
		return runServer(ctx, settings, options)
	}

	storage, err := createTemporaryStorage(ctx, settings.DatabaseURL)
	if err != nil {
		return err
	}
	settings.DatabaseURL, settings.UploadDirectory = storage.databaseURL, storage.uploadDirectory
	return errors.Join(runServer(ctx, settings, options), storage.deleteStorage(context.WithoutCancel(ctx)))
}

func runServer(ctx context.Context, settings config.Config, options options) error {
	pool, err := app.OpenDatabase(ctx, settings)
	if err != nil {
		return err
	}
	defer pool.Close()

	clock := &adjustableClock{}
	if !options.startTime.IsZero() {
		clock.SetTime(options.startTime)
	}
	if options.shouldSeed {
		if err := demo.SeedDatabase(ctx, pool, clock.Now()); err != nil {
			return fmt.Errorf("seed demo data: %w", err)
		}
		demo.PrintLogins()
	}
	mailer := loggingMailer{fakes.NewFakeMailer()}
	pushGateway := fakes.NewFakePushGateway(push.NewTokenStore(pool, clock))
	server, err := app.New(settings, app.Dependencies{
		Pool: pool, Clock: clock, Logger: slog.Default(), Mailer: mailer, PushGateway: pushGateway,
	})
	if err != nil {
		return err
	}

	listener, err := net.Listen("tcp", settings.HTTPAddress)
	if err != nil {
		return fmt.Errorf("open HTTP_ADDRESS: %w", err)
	}
	fmt.Printf("Listening on http://%s\n", listener.Addr())
	routes := devRoutes{server: server, clock: clock, mailer: mailer.FakeMailer, pushGateway: pushGateway}
	return server.Serve(ctx, app.Endpoint{Listener: listener, Handler: routes.newHandler()})
}
