package progress_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

func TestProgressWithoutAttendanceIsZero(t *testing.T) {
	t.Parallel()

	progress := testserver.New(t).CreateUser().GetProgress()

	assert.Equal(t, api.Progress{
		NextMilestone: new(10),
		CurrentDate:   testserver.MustParseDate("2027-01-04"),
		RecentDays:    []api.DailyAttendance{},
		Disciplines:   []api.DisciplineProgress{},
	}, progress)
}

func TestAbsentMarkDoesNotCount(t *testing.T) {
	t.Parallel()
	gym, student := createGymWithStudent(t)
	session := gym.CreateAttendedSession(testserver.SessionOptions{}, student)

	gym.Admin.MarkAttendance(session.ID, student, api.AttendanceStatusAbsent)

	assert.Zero(t, student.GetProgress().TotalAttendanceCount)
}

func TestCurrentMonthIsThatOfEachGym(t *testing.T) {
	t.Parallel()
	berlinGym, student := createGymWithStudent(t)
	aucklandGym := joinGymInAuckland(student)
	attendSessions(berlinGym, student, "2026-12-29 18:00")
	attendSessions(aucklandGym, student, "2026-12-30 18:00", "2026-12-31 18:00", "2027-01-01 07:00")

	progress := student.GetProgress()

	assert.Equal(t, 4, progress.TotalAttendanceCount)
	assert.Equal(t, 2, progress.CurrentMonthAttendanceCount, "December in Berlin and January in Auckland")
}

func TestProgressSurvivesLeavingGym(t *testing.T) {
	t.Parallel()
	gym, student := createGymWithStudent(t)
	gym.CreateAttendedSession(testserver.SessionOptions{}, student)
	expectedProgress := student.GetProgress()

	student.LeaveGym(gym.ID)

	assert.Equal(t, expectedProgress, student.GetProgress())
}

func TestDisciplinesAreSummedAcrossGymsMostAttendedFirst(t *testing.T) {
	t.Parallel()
	gym, student := createGymWithStudent(t)
	gym.CreateAttendedSession(testserver.SessionOptions{Discipline: "Boxing", DurationMin: 45}, student)
	gym.CreateAttendedSession(testserver.SessionOptions{Discipline: "MMA", DurationMin: 60}, student)
	joinGymInAuckland(student).CreateAttendedSession(testserver.SessionOptions{Discipline: "MMA", DurationMin: 90}, student)

	assert.Equal(t, []api.DisciplineProgress{
		{Discipline: "MMA", AttendanceCount: 2, DurationMin: 150},
		{Discipline: "Boxing", AttendanceCount: 1, DurationMin: 45},
	}, student.GetProgress().Disciplines)
}

func TestRecentDaysUseGymDates(t *testing.T) {
	t.Parallel()
	gym, student := createGymWithStudent(t)
	attendSessions(gym, student, "2026-12-02 00:30", "2026-12-02 23:30", "2026-12-04 18:00")

	assert.Equal(t, []api.DailyAttendance{
		{Date: testserver.MustParseDate("2026-12-02"), AttendanceCount: 2},
		{Date: testserver.MustParseDate("2026-12-04"), AttendanceCount: 1},
	}, student.GetProgress().RecentDays)
}

func TestReachedMilestoneIsReplacedByNext(t *testing.T) {
	t.Parallel()
	gym, student := createGymWithStudent(t)
	for range 10 {
		gym.CreateAttendedSession(testserver.SessionOptions{}, student)
	}

	assert.Equal(t, new(25), student.GetProgress().NextMilestone)
}
