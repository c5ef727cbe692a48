// Package account implements a user's profile, data export and deletion.
package account

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"matspot/server/internal/upload"
)

// Service reads, changes and deletes accounts.
type Service struct {
	pool   *pgxpool.Pool
	photos *upload.Store
}

// NewService returns a Service.
func NewService(pool *pgxpool.Pool, photos *upload.Store) *Service {
	return &Service{pool: pool, photos: photos}
}
