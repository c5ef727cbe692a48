// Package ratelimit counts attempts per fixed window in PostgreSQL, so that all replicas share the limits.
package ratelimit

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"fmt"
	"strings"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"matspot/server/api"
	"matspot/server/internal/apperror"
	"matspot/server/internal/clock"
	"matspot/server/internal/jobs"
)

// Rule allows MaxAttempts within Window. Name is unique, and is shown in the error.
type Rule struct {
	Name        string
	MaxAttempts int
	Window      time.Duration
}

// Counter is a Rule applied to one subject.
type Counter struct {
	rule    Rule
	subject string
}

// NewCounter returns the counter for the subject that subjectParts identify, such as an email and an IP address.
func (r Rule) NewCounter(subjectParts ...string) Counter {
	return Counter{rule: r, subject: strings.Join(subjectParts, "\x00")}
}

// Limiter stores counters under keyed hashes, so the table holds no email or IP address.
type Limiter struct {
	pool                   *pgxpool.Pool
	clock                  clock.Clock
	hashKey                []byte
	maxHourlyAttemptsPerIP int
}

// NewLimiter returns a Limiter that hashes subjects with hashKey.
func NewLimiter(pool *pgxpool.Pool, clock clock.Clock, hashKey []byte, maxHourlyAttemptsPerIP int) *Limiter {
	return &Limiter{pool: pool, clock: clock, hashKey: hashKey, maxHourlyAttemptsPerIP: maxHourlyAttemptsPerIP}
}

// Jobs returns the periodic work of this package.
func (l *Limiter) Jobs() []jobs.Job {
	return []jobs.Job{{
		Name:     "delete_expired_rate_limits",
		Interval: 10 * time.Minute,
		Run:      func(ctx context.Context) error { return deleteExpiredCounters(ctx, l.pool, l.clock.Now()) },
	}}
}

// NewIPCounter returns the hourly counter of clientIP for attemptName, such as "sign-ups".
func (l *Limiter) NewIPCounter(attemptName, clientIP string) Counter {
	rule := Rule{Name: attemptName + " per IP address", MaxAttempts: l.maxHourlyAttemptsPerIP, Window: time.Hour}
	return rule.NewCounter(clientIP)
}

// ConsumeAttempt increments counters in order, and returns a rate_limited error
// at the first one that exceeds its rule. Call it before the guarded operation
// and outside its transaction, with the narrowest counter first.
func (l *Limiter) ConsumeAttempt(ctx context.Context, counters ...Counter) error {
	now := l.clock.Now()
	for _, counter := range counters {
		rule := counter.rule
		attemptCount, expiresAt, err := incrementCounter(ctx, l.pool, l.hashCounter(counter), now, rule.Window)
		if err != nil {
			return fmt.Errorf("increment rate limit %q: %w", rule.Name, err)
		}
		if attemptCount > rule.MaxAttempts {
			return &apperror.Error{
				Kind:       apperror.KindRateLimited,
				Code:       api.ErrorCodeRateLimited,
				Detail:     fmt.Sprintf("exceeded the limit of %d %s in %.0f minutes", rule.MaxAttempts, rule.Name, rule.Window.Minutes()),
				RetryAfter: expiresAt.Sub(now),
			}
		}
	}
	return nil
}

// RefundAttempt reverts ConsumeAttempt after a success, so that only failures count.
func (l *Limiter) RefundAttempt(ctx context.Context, counters ...Counter) error {
	for _, counter := range counters {
		if err := decrementCounter(ctx, l.pool, l.hashCounter(counter)); err != nil {
			return fmt.Errorf("decrement rate limit %q: %w", counter.rule.Name, err)
		}
	}
	return nil
}

func (l *Limiter) hashCounter(counter Counter) []byte {
	mac := hmac.New(sha256.New, l.hashKey)
	mac.Write([]byte(counter.rule.Name + "\x00" + counter.subject))
	return mac.Sum(nil)
}
