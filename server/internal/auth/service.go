// Package auth implements credentials: passwords, emailed login codes and auth tokens.
package auth

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"matspot/server/internal/clock"
	"matspot/server/internal/jobs"
	"matspot/server/internal/mail"
	"matspot/server/internal/postgres"
	"matspot/server/internal/ratelimit"
	"matspot/server/internal/realtime"
)

// Config holds the settings of a Service.
type Config struct {
	// TokenKey signs auth tokens.
	TokenKey []byte
	// CodeHashKey keys the hashes of login codes, which are too short to resist an offline search.
	CodeHashKey []byte
	BcryptCost  int
}

// Service signs users in and changes their credentials.
type Service struct {
	pool      *pgxpool.Pool
	reads     *postgres.ReadPipeline
	clock     clock.Clock
	limiter   *ratelimit.Limiter
	mailer    mail.Mailer
	publisher *realtime.Publisher
	tokens    *TokenCodec
	config    Config
}

func NewService(
	pool *pgxpool.Pool, reads *postgres.ReadPipeline, clock clock.Clock,
	limiter *ratelimit.Limiter, mailer mail.Mailer, publisher *realtime.Publisher, config Config,
) *Service {
	return &Service{
		pool:      pool,
		reads:     reads,
		clock:     clock,
		limiter:   limiter,
		mailer:    mailer,
		publisher: publisher,
		tokens:    NewTokenCodec(config.TokenKey, clock),
		config:    config,
	}
}

// Jobs returns the periodic work of this package.
func (s *Service) Jobs() []jobs.Job {
	return []jobs.Job{{Name: "delete_expired_credentials", Interval: 10 * time.Minute, Run: s.deleteExpiredCredentials}}
}

func (s *Service) deleteExpiredCredentials(ctx context.Context) error {
	now := s.clock.Now()
	return errors.Join(deleteExpiredLoginCodes(ctx, s.pool, now), deleteExpiredAuthTokens(ctx, s.pool, now))
}

func normalizeEmail(email string) string {
	return strings.ToLower(email)
}
