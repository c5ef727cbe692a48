// Command matspot is the production server. docs/deployment.md lists its environment variables.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"

	"matspot/server/internal/app"
	"matspot/server/internal/clock"
	"matspot/server/internal/config"
	"matspot/server/internal/mail"
	"matspot/server/internal/push"
)

func main() {
	if err := runServer(); err != nil {
		fmt.Fprintln(os.Stderr, "matspot:", err)
		os.Exit(1)
	}
}

func runServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	settings, err := config.Load(os.Environ())
	if err != nil {
		return err
	}
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel})))
	mailer, err := mail.NewSMTPMailer(mail.SMTPConfig(settings.SMTP))
	if err != nil {
		return err
	}
	pool, err := app.OpenDatabase(ctx, settings)
	if err != nil {
		return err
	}
	defer pool.Close()

	relayConfig := push.RelayConfig{URL: settings.PushRelayURL, IOSBundleID: settings.IOSBundleID}
	server, err := app.New(settings, app.Dependencies{
		Pool:        pool,
		Clock:       clock.System{},
		Logger:      slog.Default(),
		Mailer:      mailer,
		PushGateway: push.NewRelayGateway(push.NewTokenStore(pool, clock.System{}), relayConfig),
	})
	if err != nil {
		return err
	}
	endpoints, err := openEndpoints(settings, server)
	if err != nil {
		return err
	}
	return server.Serve(ctx, endpoints...)
}

func openEndpoints(settings config.Config, server *app.App) ([]app.Endpoint, error) {
	apiEndpoint, err := openEndpoint("api", settings.HTTPAddress, server.Handler)
	if err != nil {
		return nil, err
	}
	if settings.MetricsAddress == "" {
		return []app.Endpoint{apiEndpoint}, nil
	}
	metricsEndpoint, err := openEndpoint("metrics", settings.MetricsAddress, server.MetricsHandler)
	return []app.Endpoint{apiEndpoint, metricsEndpoint}, err
}

func openEndpoint(name, address string, handler http.Handler) (app.Endpoint, error) {
	listener, err := net.Listen("tcp", address)
	if err != nil {
		return app.Endpoint{}, fmt.Errorf("open %s endpoint: %w", name, err)
	}
	slog.Info("listening", "endpoint", name, "address", listener.Addr().String())
	return app.Endpoint{Listener: listener, Handler: handler}, nil
}
