package progress_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestCurrentWeekExtendsStreakButDoesNotBreakIt(t *testing.T) {
	t.Parallel()
	gym, student := createGymWithStudent(t)
	attendSessions(gym, student, "2026-12-02 18:00", "2026-12-09 18:00", "2026-12-16 18:00")

	setGymTime(gym, "2026-12-23 12:00")
	assert.Equal(t, 3, student.GetProgress().CurrentStreakWeeks)

	attendSessions(gym, student, "2026-12-23 18:00")
	assert.Equal(t, 4, student.GetProgress().CurrentStreakWeeks)
}

func TestStreakContinuesThroughWeek53(t *testing.T) {
	t.Parallel()
	gym, student := createGymWithStudent(t)
	attendSessions(gym, student, "2026-12-22 18:00", "2027-01-02 11:00", "2027-01-05 18:00")
	setGymTime(gym, "2027-01-06 12:00")

	progress := student.GetProgress()

	assert.Equal(t, 3, progress.CurrentStreakWeeks)
	assert.Equal(t, 2, progress.CurrentMonthAttendanceCount)
}

func TestMissedWeek53BreaksStreak(t *testing.T) {
	t.Parallel()
	gym, student := createGymWithStudent(t)
	attendSessions(gym, student, "2026-12-22 18:00", "2027-01-05 18:00")
	setGymTime(gym, "2027-01-06 12:00")

	assert.Equal(t, 1, student.GetProgress().CurrentStreakWeeks)
}

func TestStreakEndsAtGymMidnightAfterMissedWeek(t *testing.T) {
	t.Parallel()
	gym, student := createGymWithStudent(t)
	attendSessions(gym, student, "2026-12-02 18:00")

	setGymTime(gym, "2026-12-13 23:59")
	assert.Equal(t, 1, student.GetProgress().CurrentStreakWeeks)

	setGymTime(gym, "2026-12-14 00:00")
	assert.Zero(t, student.GetProgress().CurrentStreakWeeks)
}

func TestBestStreakIsKeptAfterMissedWeek(t *testing.T) {
	t.Parallel()
	gym, student := createGymWithStudent(t)
	attendSessions(gym, student, "2026-12-06 18:00", "2026-12-07 18:00", "2026-12-21 18:00")

	assert.Equal(t, 2, student.GetProgress().BestStreakWeeks)
}

func TestCurrentWeekIsThatOfMostRecentlyAttendedGym(t *testing.T) {
	t.Parallel()
	berlinGym, student := createGymWithStudent(t)
	aucklandGym := joinGymInAuckland(student)
	attendSessions(berlinGym, student, "2026-12-02 18:00")
	attendSessions(aucklandGym, student, "2026-12-04 18:00")

	setGymTime(aucklandGym, "2026-12-14 00:00")

	assert.Zero(t, student.GetProgress().CurrentStreakWeeks, "it is still Sunday in Berlin")
}
