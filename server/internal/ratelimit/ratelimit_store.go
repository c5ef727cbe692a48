package ratelimit

import (
	"context"
	"fmt"
	"time"

	"matspot/server/internal/postgres"
)

func incrementCounter(
	ctx context.Context, db postgres.Querier, keyHash []byte, now time.Time, window time.Duration,
) (attemptCount int, expiresAt time.Time, err error) {
	err = db.QueryRow(ctx, `
		INSERT INTO rate_limits AS existing (key_hash, attempt_count, expires_at) VALUES ($1, 1, $3)
		ON CONFLICT (key_hash) DO UPDATE SET
			attempt_count = CASE WHEN existing.expires_at > $2 THEN existing.attempt_count + 1 ELSE 1 END,
			expires_at = CASE WHEN existing.expires_at > $2 THEN existing.expires_at ELSE $3 END
		RETURNING attempt_count, expires_at`,
		keyHash, now, now.Add(window),
	).Scan(&attemptCount, &expiresAt)
	return attemptCount, expiresAt, err
}

func decrementCounter(ctx context.Context, db postgres.Querier, keyHash []byte) error {
	_, err := db.Exec(ctx,
		`UPDATE rate_limits SET attempt_count = attempt_count - 1 WHERE key_hash = $1 AND attempt_count > 0`, keyHash)
	return err
}

func deleteExpiredCounters(ctx context.Context, db postgres.Querier, now time.Time) error {
	_, err := db.Exec(ctx, `DELETE FROM rate_limits WHERE expires_at <= $1`, now)
	if err != nil {
		return fmt.Errorf("delete expired rate limits: %w", err)
	}
	return nil
}
