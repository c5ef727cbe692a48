package attendance_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

func TestRosterOmitsWaitlistedAndCancelledMembers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	cancellingStudent := f.gym.AddStudent()
	cancellingStudent.CancelBooking(cancellingStudent.BookSession(f.session.ID).ID)
	f.gym.UpdateSession(f.session.ID, api.UpdateSessionRequest{Capacity: new(1)})
	f.gym.AddWaitlistedStudents(f.session.ID, 1)

	assert.Equal(t, map[uuid.UUID]api.AttendanceStatus{f.student.ID: ""}, f.getStatuses())
}

func TestRosterOrderIgnoresCaseAndAccents(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	for _, name := range []string{"Zoe", "Émile", "ana"} {
		user := f.CreateUserWithOptions(testserver.UserOptions{DisplayName: name})
		f.gym.AddMember(user, api.RoleStudent).BookSession(f.session.ID)
	}

	var names []string
	for _, entry := range f.trainer.GetRoster(f.session.ID).Items {
		names = append(names, entry.DisplayName)
	}

	assert.Equal(t, []string{"ana", "Émile", f.student.DisplayName, "Zoe"}, names)
}

func TestWalkInJoinsFullSessionWithoutChangingBookedCount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.gym.UpdateSession(f.session.ID, api.UpdateSessionRequest{Capacity: new(1)})
	f.startSession()

	f.trainer.MarkAttendance(f.session.ID, f.gym.AddStudent(), present)

	roster := f.trainer.GetRoster(f.session.ID)
	require.Len(t, roster.Items, 2)
	assert.True(t, roster.Items[1].IsWalkIn)
	assert.Equal(t, 1, roster.Session.BookedCount)
}

func TestWalkInMarkedAbsentLeavesRoster(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	walkIn := f.gym.AddStudent()
	f.startSession()
	f.trainer.MarkAttendance(f.session.ID, walkIn, present)

	f.trainer.MarkAttendance(f.session.ID, walkIn, absent)

	assert.NotContains(t, f.getStatuses(), walkIn.ID)
}

func TestPreviousAttendanceCountsEarlierSessionsAtSameGym(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.gym.CreateAttendedSession(testserver.SessionOptions{StartsAt: f.session.StartsAt.Add(-24 * time.Hour)}, f.student)
	f.gym.CreateAttendedSession(testserver.SessionOptions{StartsAt: f.session.StartsAt.Add(-4 * time.Hour)}, f.student)
	otherGym := f.CreateGym()
	otherGym.AddMember(f.student, api.RoleStudent)
	otherGym.CreateAttendedSession(testserver.SessionOptions{StartsAt: f.session.StartsAt.Add(-2 * time.Hour)}, f.student)

	assert.Equal(t, 2, f.trainer.GetRoster(f.session.ID).Items[0].PreviousAttendanceCount)
}

func TestFirstClassStaysFirstAfterLaterMarks(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startSession()
	f.trainer.MarkAttendance(f.session.ID, f.student, present)
	f.gym.CreateAttendedSession(testserver.SessionOptions{StartsAt: f.session.EndsAt}, f.student)

	assert.Zero(t, f.trainer.GetRoster(f.session.ID).Items[0].PreviousAttendanceCount)
}
