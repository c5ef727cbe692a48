package insights_test

import (
	"matspot/server/api"
	"matspot/server/test/testserver"
)

type users = []*testserver.User

// roster lists who booked a session and how they were marked. A marked user without a booking is a walk-in.
type roster struct {
	booked, waitlisted, present, absent users
}

// bookAndMarkSession books the session, moves the clock to its start and marks attendance.
func bookAndMarkSession(gym *testserver.Gym, session api.Session, roster roster) {
	gym.T.Helper()
	for _, user := range roster.booked {
		user.BookSession(session.ID)
	}
	for _, user := range roster.waitlisted {
		user.JoinWaitlist(session.ID)
	}
	gym.Server.Clock.SetTime(session.StartsAt)
	for _, user := range roster.present {
		gym.Admin.MarkAttendance(session.ID, user, api.AttendanceStatusPresent)
	}
	for _, user := range roster.absent {
		gym.Admin.MarkAttendance(session.ID, user, api.AttendanceStatusAbsent)
	}
}

// insertPastMarks stores a session and a mark of user for each of daysAgo, which the API cannot backdate.
func insertPastMarks(gym *testserver.Gym, user *testserver.User, status api.AttendanceStatus, daysAgo ...int) {
	gym.T.Helper()
	gym.Server.ExecSQL(`
		WITH past_sessions AS (
			INSERT INTO sessions (gym_id, discipline, starts_at, ends_at, capacity, state)
			SELECT $1, 'Boxing', starts_at, starts_at + interval '1 hour', 10, 'done'
			FROM (SELECT $4::timestamptz - unnest($5::integer[]) * interval '1 day' AS starts_at) AS times
			RETURNING id, starts_at
		)
		INSERT INTO attendance (session_id, gym_id, session_date, user_id, status, is_walk_in, marked_at, received_at, client_op_id)
		SELECT id, $1, starts_at::date, $2, $3, true, starts_at, starts_at, gen_random_uuid() FROM past_sessions`,
		gym.ID, user.ID, status, gym.Server.Clock.Now(), daysAgo)
}

func addStudentWithVisits(gym *testserver.Gym, displayName string, daysAgo ...int) *testserver.User {
	gym.T.Helper()
	student := gym.AddNamedMember(displayName, api.RoleStudent)
	insertPastMarks(gym, student, api.AttendanceStatusPresent, daysAgo...)
	return student
}
