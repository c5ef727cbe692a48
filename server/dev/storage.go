package main

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"path/filepath"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	connectTimeout          = 10 * time.Second
	missingDatabaseCode     = "3D000"
	maintenanceDatabaseName = "postgres"
)

type temporaryStorage struct {
	databaseURL     string
	uploadDirectory string
}

// createTemporaryStorage creates a uniquely named database on the PostgreSQL server of serverURL.
func createTemporaryStorage(ctx context.Context, serverURL string) (temporaryStorage, error) {
	databaseURL, err := url.Parse(serverURL)
	if err != nil {
		return temporaryStorage{}, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	name := "matspot_temporary_" + strings.ToLower(rand.Text())
	databaseURL.Path = "/" + name
	storage := temporaryStorage{databaseURL: databaseURL.String(), uploadDirectory: filepath.Join(os.TempDir(), name)}
	return storage, ensureDatabase(ctx, storage.databaseURL)
}

func (s temporaryStorage) deleteStorage(ctx context.Context) error {
	return errors.Join(runDatabaseCommand(ctx, s.databaseURL, "DROP DATABASE %s WITH (FORCE)"), os.RemoveAll(s.uploadDirectory))
}

// ensureDatabase creates the database of databaseURL when it is missing.
func ensureDatabase(ctx context.Context, databaseURL string) error {
	connectCtx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	conn, err := pgx.Connect(connectCtx, databaseURL)
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && pgError.Code == missingDatabaseCode {
		return runDatabaseCommand(ctx, databaseURL, "CREATE DATABASE %s")
	}
	if err != nil {
		// pgx reports one line for each address that it tried.
		lines := strings.Split(err.Error(), "\n")
		return fmt.Errorf("cannot connect to PostgreSQL (%s); start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/matspot_dev",
			strings.TrimSpace(lines[len(lines)-1]))
	}
	return conn.Close(ctx)
}

// runDatabaseCommand runs commandFormat, whose %s is the database of databaseURL, from the maintenance database.
func runDatabaseCommand(ctx context.Context, databaseURL, commandFormat string) error {
	config, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	command := fmt.Sprintf(commandFormat, pgx.Identifier{config.Database}.Sanitize())
	config.Database = maintenanceDatabaseName
	conn, err := pgx.ConnectConfig(ctx, config)
	if err != nil {
		return fmt.Errorf("%s: %w", command, err)
	}
	if _, err := conn.Exec(ctx, command); err != nil {
		return errors.Join(fmt.Errorf("%s: %w", command, err), conn.Close(ctx))
	}
	return conn.Close(ctx)
}
