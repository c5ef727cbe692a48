package booking

import (
	"context"
	"hash/maphash"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"
)

const (
	maxRequestsPerSession = 4
	semaphoreCount        = 256
)

// sessionLimiter lets maxRequestsPerSession requests for one session use the database
// at a time. The others wait in memory, so that a burst for one session leaves the
// connection pool to other gyms. Correctness does not depend on it.
type sessionLimiter struct {
	seed maphash.Seed
	// Sessions whose ids have the same hash share a semaphore.
	semaphores [semaphoreCount]*semaphore.Weighted
}

func newSessionLimiter() *sessionLimiter {
	limiter := &sessionLimiter{seed: maphash.MakeSeed()}
	for index := range limiter.semaphores {
		limiter.semaphores[index] = semaphore.NewWeighted(maxRequestsPerSession)
	}
	return limiter
}

// acquirePermit waits until a request for sessionID may proceed, or until ctx ends.
func (l *sessionLimiter) acquirePermit(ctx context.Context, sessionID uuid.UUID) (releasePermit func(), err error) {
	permits := l.semaphores[maphash.Comparable(l.seed, sessionID)%semaphoreCount]
	if err := permits.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	return func() { permits.Release(1) }, nil
}
