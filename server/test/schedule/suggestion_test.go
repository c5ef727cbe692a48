package schedule_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

// addMarkedStudent returns a new student with statuses in the first sessions, and moves the clock past their starts.
func (c weeklyClass) addMarkedStudent(statuses ...api.AttendanceStatus) *testserver.User {
	c.Gym.T.Helper()
	student := c.Gym.AddStudent()
	for index, status := range statuses {
		c.Gym.Server.Clock.SetTime(c.Sessions[index].StartsAt)
		c.Gym.Admin.MarkAttendance(c.Sessions[index].ID, student, status)
	}
	return student
}

func createClassWithRegular(t *testing.T) (weeklyClass, *testserver.User) {
	t.Helper()
	class := createWeeklyClass(t, testserver.TemplateOptions{})
	return class, class.addMarkedStudent(api.AttendanceStatusPresent, api.AttendanceStatusPresent)
}

func TestSuggestionIsTheNextSessionOfATemplateAttendedTwice(t *testing.T) {
	t.Parallel()
	class, student := createClassWithRegular(t)

	assert.Equal(t, &class.Sessions[2], student.GetSuggestedSession())
}

func TestOnePresentMarkGivesNoSuggestion(t *testing.T) {
	t.Parallel()
	class := createWeeklyClass(t, testserver.TemplateOptions{})

	student := class.addMarkedStudent(api.AttendanceStatusPresent, api.AttendanceStatusAbsent)

	assert.Nil(t, student.GetSuggestedSession())
}

func TestSuggestionSkipsABookedSession(t *testing.T) {
	t.Parallel()
	class, student := createClassWithRegular(t)

	student.BookSession(class.Sessions[2].ID)

	assert.Equal(t, &class.Sessions[3], student.GetSuggestedSession())
}

func TestSuggestionSkipsACancelledSession(t *testing.T) {
	t.Parallel()
	class, student := createClassWithRegular(t)

	class.Gym.CancelSession(class.Sessions[2].ID)

	assert.Equal(t, &class.Sessions[3], student.GetSuggestedSession())
}

func TestSuggestionIgnoresAttendanceOlderThanFourWeeks(t *testing.T) {
	t.Parallel()
	class, student := createClassWithRegular(t)
	class.Gym.Server.Clock.SetTime(class.Sessions[0].StartsAt.Add(4 * week))
	class.Gym.Server.RunJobs()
	assert.NotNil(t, student.GetSuggestedSession())

	class.Gym.Server.Clock.Advance(time.Minute)

	assert.Nil(t, student.GetSuggestedSession())
}

func TestFormerMemberGetsNoSuggestion(t *testing.T) {
	t.Parallel()
	class, student := createClassWithRegular(t)

	student.LeaveGym(class.GymID)

	assert.Nil(t, student.GetSuggestedSession())
}
