// Package family implements child profiles: users without a login for whom a guardian acts.
package family

import (
	"github.com/jackc/pgx/v5/pgxpool"

	"matspot/server/internal/account"
	"matspot/server/internal/clock"
	"matspot/server/internal/realtime"
)

// Service manages child profiles and decides who may act for them.
type Service struct {
	pool      *pgxpool.Pool
	clock     clock.Clock
	publisher *realtime.Publisher
	accounts  *account.Service
}

func NewService(pool *pgxpool.Pool, clock clock.Clock, publisher *realtime.Publisher, accounts *account.Service) *Service {
	return &Service{pool: pool, clock: clock, publisher: publisher, accounts: accounts}
}
