package attendance_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"matspot/server/test/testserver"
)

func TestTeachingSessionsOmitOtherInstructors(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.gym.CreateSession(testserver.SessionOptions{Instructor: f.gym.Admin})

	assert.Equal(t, []uuid.UUID{f.session.ID}, testserver.ListSessionIDs(f.trainer.ListTeachingSessions()))
}

func TestTeachingSessionIsListedUntilMarkingCloses(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.Clock.SetTime(f.session.EndsAt.Add(24 * time.Hour))
	assert.Len(t, f.trainer.ListTeachingSessions(), 1)

	f.Clock.Advance(time.Second)
	assert.Empty(t, f.trainer.ListTeachingSessions())
}
