package app

import (
	"context"
	"database/sql"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5/pgxpool"
	_ "github.com/jackc/pgx/v5/stdlib" // goose needs a database/sql driver.

	"matspot/server/internal/config"
	"matspot/server/internal/postgres"
)

// OpenDatabase connects to the configured database and applies the pending migrations.
func OpenDatabase(ctx context.Context, settings config.Config) (*pgxpool.Pool, error) {
	pool, err := postgres.OpenPool(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return nil, err
	}
	if err := migrateDatabase(ctx, settings.DatabaseURL); err != nil {
		pool.Close()
		return nil, err
	}
	return pool, nil
}

// migrateDatabase uses its own connection, because the pool's timeouts are too short for a migration.
func migrateDatabase(ctx context.Context, databaseURL string) error {
	db, err := sql.Open("pgx", databaseURL)
	if err != nil {
		return fmt.Errorf("open migration connection: %w", err)
	}
	return errors.Join(postgres.ApplyMigrations(ctx, db), db.Close())
}
