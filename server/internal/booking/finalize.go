package booking

import (
	"context"

	"matspot/server/internal/postgres"
)

const finalizeBatchSize = 500

// finalizeSessions sets promoted_gone on the waitlists of started sessions, and
// done on ended sessions. No rule waits for it: they all check the clock.
func (s *Service) finalizeSessions(ctx context.Context) error {
	for {
		sessionCount, err := postgres.RunInTxWithResult(ctx, s.pool, func(tx *postgres.Tx) (int, error) {
			return s.finalizeSessionBatch(ctx, tx)
		})
		if err != nil || sessionCount < finalizeBatchSize {
			return err
		}
	}
}

func (s *Service) finalizeSessionBatch(ctx context.Context, tx *postgres.Tx) (int, error) {
	now := s.clock.Now()
	sessions, err := lockSessionsToFinalize(ctx, tx, now, finalizeBatchSize)
	if err != nil || len(sessions) == 0 {
		return 0, err
	}
	for _, session := range sessions {
		s.publishSessionChange(tx, session.GymID, session.ID)
	}
	return len(sessions), markSessionsFinalized(ctx, tx, sessions, now)
}
