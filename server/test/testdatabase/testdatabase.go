// Package testdatabase creates a migrated, temporary PostgreSQL database for a test.
package testdatabase

import (
	"cmp"
	"context"
	"database/sql"
	"net/url"
	"os"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	_ "github.com/jackc/pgx/v5/stdlib" // pgtestdb needs a database/sql driver.
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matspot/server/internal/postgres"
	"matspot/server/migrations"
)

const (
	// connectionsPerTest is the share of PostgreSQL's max_connections that one test may use.
	connectionsPerTest      = 16
	reservationPollInterval = 20 * time.Millisecond
)

// reservationMutex lets only one test per process hold a connection while it waits for a reservation.
var reservationMutex sync.Mutex

// Create returns the URL of a new database on the PostgreSQL server of
// DATABASE_URL. The database is dropped when t passes, and kept when t fails.
func Create(t testing.TB) string {
	t.Helper()
	config := getServerConfig(t)
	reserveConnections(t, config.URL())
	return pgtestdb.Custom(t, config, migrator{}).URL()
}

func getServerConfig(t testing.TB) pgtestdb.Config {
	t.Helper()
	serverURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres://localhost"))
	require.NoError(t, err, "parse DATABASE_URL")
	resolved, err := pgx.ParseConfig(serverURL.String())
	require.NoError(t, err, "parse DATABASE_URL")

	// pgtestdb inserts the password into a URL without escaping it.
	role := pgtestdb.Role{Username: resolved.User, Password: url.PathEscape(resolved.Password)}
	return pgtestdb.Config{
		DriverName:                "pgx",
		Host:                      cmp.Or(serverURL.Hostname(), "localhost"),
		Port:                      strconv.Itoa(int(resolved.Port)),
		User:                      role.Username,
		Password:                  role.Password,
		Database:                  "postgres",
		Options:                   serverURL.RawQuery,
		TestRole:                  &role,
		ForceTerminateConnections: true,
	}
}

// reserveConnections waits until connectionsPerTest connections are available,
// and holds them until t ends. Advisory locks make the limit apply across test packages.
func reserveConnections(t testing.TB, maintenanceURL string) {
	t.Helper()
	reservationMutex.Lock()
	defer reservationMutex.Unlock()

	conn, err := pgx.Connect(t.Context(), maintenanceURL)
	if err != nil {
		t.Fatalf("the tests need PostgreSQL; start it, or set DATABASE_URL to a role that may create databases: %v", err)
	}
	t.Cleanup(func() { assert.NoError(t, conn.Close(context.Background())) })

	for {
		var isReserved bool
		require.NoError(t, conn.QueryRow(t.Context(), `
			SELECT EXISTS (
				SELECT FROM generate_series(1, greatest(1, current_setting('max_connections')::integer / $1)) AS slot
				WHERE pg_try_advisory_lock(hashtext('matspot_test_connections'), slot)
			)`, connectionsPerTest).Scan(&isReserved))
		if isReserved {
			return
		}
		time.Sleep(reservationPollInterval)
	}
}

type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(migrations.Files, "*.sql", ".")
}

func (migrator) Migrate(ctx context.Context, db *sql.DB, _ pgtestdb.Config) error {
	return postgres.ApplyMigrations(ctx, db)
}
