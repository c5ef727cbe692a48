package testserver

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"matspot/server/internal/postgres"
)

// RunWithRowLock runs operation in a transaction that holds the lock on the row of table with rowID.
// Requests that operation starts queue behind that lock, which makes a race deterministic.
func (s *Server) RunWithRowLock(table string, rowID uuid.UUID, operation func(tx *postgres.Tx)) {
	s.T.Helper()
	require.NoError(s.T, postgres.RunInTx(s.T.Context(), s.Pool, func(tx *postgres.Tx) error {
		if _, err := tx.Exec(s.T.Context(), `SELECT FROM `+table+` WHERE id = $1 FOR UPDATE`, rowID); err != nil {
			return err
		}
		operation(tx)
		return nil
	}))
}

// WaitForLockWaiters waits until CountLockWaiters is at least expectedCount.
func (s *Server) WaitForLockWaiters(tx *postgres.Tx, expectedCount int) {
	s.T.Helper()
	s.WaitUntil(fmt.Sprintf("%d connections wait for a lock", expectedCount), func() bool {
		return s.CountLockWaiters(tx) >= expectedCount
	})
}

// CountLockWaiters counts the connections that wait for a lock. It reads
// through tx, because the waiting requests can exhaust the pool.
func (s *Server) CountLockWaiters(tx *postgres.Tx) int {
	s.T.Helper()
	// Within a transaction, pg_stat_activity is cached until its snapshot is cleared.
	_, err := tx.Exec(s.T.Context(), `SELECT pg_stat_clear_snapshot()`)
	require.NoError(s.T, err)
	var waiterCount int
	require.NoError(s.T, tx.QueryRow(s.T.Context(),
		`SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
	).Scan(&waiterCount))
	return waiterCount
}

// SendWhileLocked is RunConcurrently with a guaranteed overlap: it holds the lock on the row of
// table with rowID until two requests wait.
func (s *Server) SendWhileLocked(table string, rowID uuid.UUID, requestCount int, sendRequest func(index int) *Response) []*Response {
	s.T.Helper()
	responses := make(chan []*Response, 1)
	s.RunWithRowLock(table, rowID, func(tx *postgres.Tx) {
		go func() { responses <- RunConcurrently(requestCount, sendRequest) }()
		s.WaitForLockWaiters(tx, 2)
	})
	return <-responses
}
