package progress_test

import (
	"testing"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

// createGymWithStudent starts a server on 2026-12-01, with a gym in Berlin.
func createGymWithStudent(t *testing.T) (*testserver.Gym, *testserver.User) {
	t.Helper()
	gym := testserver.NewWithOptions(t, testserver.Options{StartTime: testserver.MustParseDate("2026-12-01").Time}).CreateGym()
	return gym, gym.AddStudent()
}

func joinGymInAuckland(student *testserver.User) *testserver.Gym {
	gym := student.Server.CreateGymWithOptions(testserver.GymOptions{Name: "Auckland MMA", Timezone: "Pacific/Auckland"})
	gym.AddMember(student, api.RoleStudent)
	return gym
}

func setGymTime(gym *testserver.Gym, wallClockTime string) {
	gym.Server.Clock.SetTime(gym.ParseLocalTime(wallClockTime))
}

func attendSessions(gym *testserver.Gym, student *testserver.User, startTimes ...string) {
	for _, startTime := range startTimes {
		gym.CreateAttendedSession(testserver.SessionOptions{StartsAt: gym.ParseLocalTime(startTime)}, student)
	}
}
