package progress_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

func TestHistoryPagesListAllGymsNewestFirst(t *testing.T) {
	t.Parallel()
	gym, student := createGymWithStudent(t)
	attendSessions(gym, student, "2026-12-02 18:00")
	attendSessions(joinGymInAuckland(student), student, "2026-12-04 06:00", "2026-12-04 08:00")

	var entries []string
	params := api.ListAttendedSessionsParams{Limit: new(1)}
	for range 3 {
		page := student.ListAttendedSessions(params)
		entries = append(entries, page.Items[0].GymName+" "+page.Items[0].StartsAt.Format(time.RFC3339))
		params.Cursor = page.NextCursor
	}

	assert.Equal(t, []string{
		"Auckland MMA 2026-12-04T08:00:00+13:00",
		"Auckland MMA 2026-12-04T06:00:00+13:00",
		"Northside Combat 2026-12-02T18:00:00+01:00",
	}, entries)
	assert.Nil(t, params.Cursor)
}

func TestHistoryOmitsAbsentMarks(t *testing.T) {
	t.Parallel()
	gym, student := createGymWithStudent(t)
	session := gym.CreateAttendedSession(testserver.SessionOptions{})

	gym.Admin.MarkAttendance(session.ID, student, api.AttendanceStatusAbsent)

	assert.Empty(t, student.ListAttendedSessions(api.ListAttendedSessionsParams{}).Items)
}

func TestHistoryPagesSkipNothingAfterATimezoneChange(t *testing.T) {
	t.Parallel()
	gym, student := createGymWithStudent(t)
	attendSessions(gym, student, "2026-12-02 06:00", "2026-12-02 08:00")
	gym.Update(api.UpdateGymRequest{Timezone: new("America/Los_Angeles")})

	firstPage := student.ListAttendedSessions(api.ListAttendedSessionsParams{Limit: new(1)})
	secondPage := student.ListAttendedSessions(api.ListAttendedSessionsParams{Cursor: firstPage.NextCursor})

	assert.Equal(t, student.ListAttendedSessions(api.ListAttendedSessionsParams{}).Items[1:], secondPage.Items)
}
