package contract_test

import (
	"time"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

var attendanceRows = rows{
	"getProgress":          {allowed: signedIn},
	"listAttendedSessions": {allowed: signedIn},
	"listTeachingSessions": {allowed: signedIn},
	"getRoster":            {allowed: instructorOrAdmin, buildRequest: buildSessionRequest},
	"submitAttendanceMarks": {allowed: instructorOrAdmin, buildRequest: func(f *fixture) request {
		now := f.Server.Clock.Now()
		session := f.CreateSession(testserver.SessionOptions{StartsAt: now.Add(time.Minute), Instructor: f.instructor})
		mark := testserver.NewMark(f.Admin, api.AttendanceStatusPresent, now)
		return request{id: session.ID, body: api.AttendanceMarksRequest{Marks: []api.AttendanceMark{mark}}}
	}},
}
