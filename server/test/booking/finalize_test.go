package booking_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

func runJobsAt(server *testserver.Server, currentTime time.Time) {
	server.T.Helper()
	server.Clock.SetTime(currentTime)
	server.RunJobs()
}

func TestJobSetsPromotedGoneAtTheStart(t *testing.T) {
	t.Parallel()
	session := createFullSession(t, 1)

	runJobsAt(session.Gym.Server, session.StartsAt.Add(-time.Second))
	assert.Equal(t, []string{"waitlisted #1"}, session.listWaitlistStatuses())

	runJobsAt(session.Gym.Server, session.StartsAt)
	assert.Equal(t, []string{"promoted_gone"}, session.listWaitlistStatuses())
	assert.Equal(t, "booked", session.BookedUser.GetBookingStatus(session.ID))
}

func TestJobSetsDoneAtTheEnd(t *testing.T) {
	t.Parallel()
	session := createFullSession(t, 1)

	runJobsAt(session.Gym.Server, session.EndsAt.Add(-time.Second))
	assert.Equal(t, api.SessionStateScheduled, session.BookedUser.GetSession(session.ID).State)

	runJobsAt(session.Gym.Server, session.EndsAt)
	assert.Equal(t, api.SessionStateDone, session.BookedUser.GetSession(session.ID).State)
}

func TestJobKeepsACancelledSessionCancelled(t *testing.T) {
	t.Parallel()
	session := createFullSession(t, 0)
	session.Gym.CancelSession(session.ID)

	runJobsAt(session.Gym.Server, session.EndsAt)

	assert.Equal(t, api.SessionStateCancelled, session.BookedUser.GetSession(session.ID).State)
}

func TestJobFinalizesMoreSessionsThanOneBatch(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.ExecSQL(`
		INSERT INTO sessions (gym_id, discipline, starts_at, ends_at, capacity)
		SELECT $1, 'Boxing', '2027-01-01 10:00Z', '2027-01-01 11:00Z', 10 FROM generate_series(1, 1200)`, server.CreateGym().ID)

	server.RunJobs()

	assert.Equal(t, 1200, server.CountRows("sessions WHERE state = 'done'"))
}
