package progress_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

func markPresentBeforeStart(gym *testserver.Gym, student *testserver.User, startTime string) api.Session {
	session := gym.CreateSession(testserver.SessionOptions{StartsAt: gym.ParseLocalTime(startTime)})
	gym.Server.Clock.SetTime(session.StartsAt.Add(-10 * time.Minute))
	gym.Admin.MarkAttendance(session.ID, student, api.AttendanceStatusPresent)
	return session
}

func TestSessionCancelledAfterMarkDoesNotCount(t *testing.T) {
	t.Parallel()
	gym, student := createGymWithStudent(t)
	session := markPresentBeforeStart(gym, student, "2026-12-02 18:00")

	gym.CancelSession(session.ID)

	assert.Zero(t, student.GetProgress().TotalAttendanceCount)
}

func TestSessionMovedAfterMarkCountsOnItsNewDate(t *testing.T) {
	t.Parallel()
	gym, student := createGymWithStudent(t)
	session := markPresentBeforeStart(gym, student, "2026-12-02 23:45")
	newDate := testserver.MustParseDate("2026-12-03")

	gym.UpdateSession(session.ID, api.UpdateSessionRequest{StartDate: &newDate, StartTime: new("00:15")})

	assert.Equal(t, []api.DailyAttendance{{Date: newDate, AttendanceCount: 1}}, student.GetProgress().RecentDays)
}

func TestSessionPostponedByADayAfterMarkDoesNotCount(t *testing.T) {
	t.Parallel()
	gym, student := createGymWithStudent(t)
	session := markPresentBeforeStart(gym, student, "2026-12-02 18:00")

	gym.UpdateSession(session.ID, api.UpdateSessionRequest{StartDate: new(testserver.MustParseDate("2026-12-03"))})

	assert.Zero(t, student.GetProgress().TotalAttendanceCount)
}
