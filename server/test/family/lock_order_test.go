package family_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"matspot/server/internal/postgres"
	"matspot/server/test/testserver"
)

func TestGuardianDeletionLocksTheFamilysEventsInIDOrder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	options := testserver.EventOptions{IsOpen: true}
	lowerID, higherID := f.gym.CreateEvent(options).ID, f.gym.CreateEvent(options).ID
	if lowerID.String() > higherID.String() {
		lowerID, higherID = higherID, lowerID
	}
	f.guardian.SignUpForEvent(higherID)
	f.child.SignUpForEvent(lowerID)
	deletion := make(chan *testserver.Response, 1)

	f.server.RunWithRowLock("events", lowerID, func(tx *postgres.Tx) {
		go func() { deletion <- f.guardian.TryDeleteAccount() }()
		f.server.WaitForLockWaiters(tx, 1)
		_, err := tx.Exec(t.Context(), `SELECT FROM events WHERE id = $1 FOR UPDATE NOWAIT`, higherID)
		assert.NoError(t, err)
	})

	(<-deletion).RequireSuccess()
	assert.Zero(t, f.server.CountRows("event_signups WHERE state = 'signed_up'"))
}
