package testserver

import (
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"matspot/server/api"
)

// NewMark returns a mark for member with a new client_op_id.
func NewMark(member *User, status api.AttendanceStatus, markedAt time.Time) api.AttendanceMark {
	return api.AttendanceMark{ClientOpID: uuid.New(), UserID: member.ID, Status: status, MarkedAt: markedAt}
}

// TrySubmitMarks sends POST /sessions/{id}/attendance.
func (u *User) TrySubmitMarks(sessionID uuid.UUID, marks ...api.AttendanceMark) *Response {
	return u.ReadResponse(u.Client.SubmitAttendanceMarks(u.T.Context(), sessionID, api.AttendanceMarksRequest{Marks: marks}))
}

// SubmitMarks returns each mark's rejection reason, or its outcome when it was not rejected.
func (u *User) SubmitMarks(sessionID uuid.UUID, marks ...api.AttendanceMark) []string {
	u.T.Helper()
	var outcomes []string
	for _, result := range Decode[api.AttendanceMarkResultList](u.TrySubmitMarks(sessionID, marks...)).Items {
		if result.Outcome == api.AttendanceMarkOutcomeRejected {
			outcomes = append(outcomes, string(*result.RejectionReason))
		} else {
			outcomes = append(outcomes, string(result.Outcome))
		}
	}
	return outcomes
}

// MarkAttendance advances the clock by a second, so that each call is later than the last, and marks member.
func (u *User) MarkAttendance(sessionID uuid.UUID, member *User, status api.AttendanceStatus) {
	u.T.Helper()
	u.Server.Clock.Advance(time.Second)
	require.Equal(u.T, []string{"applied"}, u.SubmitMarks(sessionID, NewMark(member, status, u.Server.Clock.Now())))
}

// CreateAttendedSession creates a session, sets the clock to its start and marks attendees present.
func (g *Gym) CreateAttendedSession(options SessionOptions, attendees ...*User) api.Session {
	g.T.Helper()
	session := g.CreateSession(options)
	g.Server.Clock.SetTime(session.StartsAt)
	for _, attendee := range attendees {
		g.Admin.MarkAttendance(session.ID, attendee, api.AttendanceStatusPresent)
	}
	return session
}

// TryGetRoster sends GET /sessions/{id}/roster.
func (u *User) TryGetRoster(sessionID uuid.UUID) *Response {
	return u.ReadResponse(u.Client.GetRoster(u.T.Context(), sessionID))
}

// GetRoster returns the roster of sessionID.
func (u *User) GetRoster(sessionID uuid.UUID) api.Roster {
	u.T.Helper()
	return Decode[api.Roster](u.TryGetRoster(sessionID))
}

// ListTeachingSessions returns the first page of the sessions that the user instructs.
func (u *User) ListTeachingSessions() []api.Session {
	u.T.Helper()
	return Decode[api.SessionPage](u.ReadResponse(u.Client.ListTeachingSessions(u.T.Context(), nil))).Items
}

// GetProgress returns the user's training figures.
func (u *User) GetProgress() api.Progress {
	u.T.Helper()
	return Decode[api.Progress](u.ReadResponse(u.Client.GetProgress(u.T.Context())))
}

// ListAttendedSessions returns one page of the user's history.
func (u *User) ListAttendedSessions(params api.ListAttendedSessionsParams) api.AttendedSessionPage {
	u.T.Helper()
	return Decode[api.AttendedSessionPage](u.ReadResponse(u.Client.ListAttendedSessions(u.T.Context(), &params)))
}
