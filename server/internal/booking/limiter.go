package booking

import (
	"context"
	"hash/maphash"

	"github.com/google/uuid"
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
	semaphores [semaphoreCount]chan struct{}
}

func newSessionLimiter() *sessionLimiter {
	limiter := &sessionLimiter{seed: maphash.MakeSeed()}
	for index := range limiter.semaphores {
		limiter.semaphores[index] = make(chan struct{}, maxRequestsPerSession)
	}
	return limiter
}

// acquirePermit waits until a request for sessionID may proceed, or until ctx ends.
func (l *sessionLimiter) acquirePermit(ctx context.Context, sessionID uuid.UUID) (releasePermit func(), err error) {
	semaphore := l.semaphores[maphash.Comparable(l.seed, sessionID)%semaphoreCount]
	select {
	case semaphore <- struct{}{}:
		return func() { <-semaphore }, nil
	case <-ctx.Done():
		return nil, ctx.Err()
	}
}
