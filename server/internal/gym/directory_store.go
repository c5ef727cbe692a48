package gym

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/api"
	"matspot/server/internal/postgres"
)

func getDirectoryRevision(ctx context.Context, db postgres.Querier) (uuid.UUID, error) {
	var revision uuid.UUID
	if err := db.QueryRow(ctx, `SELECT revision FROM gym_directory_revision`).Scan(&revision); err != nil {
		return revision, fmt.Errorf("read directory revision: %w", err)
	}
	return revision, nil
}

// listDirectoryGyms rounds coordinates to 5 decimals, about one metre, which shortens the response.
func listDirectoryGyms(ctx context.Context, db postgres.Querier, countryCode string) ([]api.DirectoryGym, error) {
	return postgres.QueryRows(ctx, db, pgx.RowToStructByName[api.DirectoryGym], `
		SELECT id, name, city, country_code, disciplines,
			round(lat::numeric, 5)::float8 AS lat, round(lng::numeric, 5)::float8 AS lng
		FROM gyms
		WHERE is_listed AND $1 IN ('', country_code)
		ORDER BY country_code, city, name, id`, countryCode)
}
