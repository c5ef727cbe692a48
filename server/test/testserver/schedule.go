package testserver

import (
	"cmp"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/oapi-codegen/runtime/types"

	"matspot/server/api"
)

// SessionOptions overrides the defaults of CreateSession.
type SessionOptions struct {
	// StartsAt is truncated to the minute.
	StartsAt    time.Time
	DurationMin int
	Capacity    int
	Discipline  string
	Title       string
	Room        string
	Instructor  *User
}

// MustParseDate parses a date such as "2027-01-05". It panics on any other text.
func MustParseDate(text string) types.Date {
	date, err := time.Parse(time.DateOnly, text)
	if err != nil {
		panic(err)
	}
	return types.Date{Time: date}
}

// NewCreateSessionRequest returns the request that CreateSession sends.
func (g *Gym) NewCreateSessionRequest(options SessionOptions) api.CreateSessionRequest {
	year, month, day := g.Server.Clock.Now().In(g.Location).Date()
	startsAt := cmp.Or(options.StartsAt, time.Date(year, month, day+1, 18, 0, 0, 0, g.Location)).In(g.Location)
	return api.CreateSessionRequest{
		StartDate:    types.Date{Time: startsAt},
		StartTime:    startsAt.Format("15:04"),
		DurationMin:  cmp.Or(options.DurationMin, 60),
		Capacity:     cmp.Or(options.Capacity, 20),
		Discipline:   cmp.Or(options.Discipline, "Muay Thai"),
		Title:        &options.Title,
		Room:         &options.Room,
		InstructorID: getNullableUserID(options.Instructor),
	}
}

// CreateSession creates a session as the gym's admin. The default is 60 minutes
// of Muay Thai tomorrow at 18:00, with a capacity of 20 and no instructor.
func (g *Gym) CreateSession(options SessionOptions) api.Session {
	g.T.Helper()
	return Decode[api.Session](g.Admin.TryCreateSession(g.ID, g.NewCreateSessionRequest(options)))
}

// UpdateSession changes the given fields as the gym's admin.
func (g *Gym) UpdateSession(sessionID uuid.UUID, request api.UpdateSessionRequest) api.Session {
	g.T.Helper()
	return Decode[api.Session](g.Admin.TryUpdateSession(sessionID, request))
}

// CancelSession cancels sessionID as the gym's admin, without a reason.
func (g *Gym) CancelSession(sessionID uuid.UUID) api.Session {
	g.T.Helper()
	return Decode[api.Session](g.Admin.TryCancelSession(sessionID, ""))
}

// TryCreateSession sends POST /gyms/{id}/sessions.
func (u *User) TryCreateSession(gymID uuid.UUID, request api.CreateSessionRequest) *Response {
	return u.ReadResponse(u.Client.CreateSession(u.T.Context(), gymID, request))
}

// TryUpdateSession sends PATCH /sessions/{id}.
func (u *User) TryUpdateSession(sessionID uuid.UUID, request api.UpdateSessionRequest) *Response {
	return u.ReadResponse(u.Client.UpdateSession(u.T.Context(), sessionID, request))
}

// TryCancelSession sends POST /sessions/{id}/cancel.
func (u *User) TryCancelSession(sessionID uuid.UUID, reason string) *Response {
	return u.ReadResponse(u.Client.CancelSession(u.T.Context(), sessionID, api.CancelSessionRequest{Reason: &reason}))
}

// TryGetSession sends GET /sessions/{id}.
func (u *User) TryGetSession(sessionID uuid.UUID) *Response {
	return u.ReadResponse(u.Client.GetSession(u.T.Context(), sessionID))
}

// GetSession returns sessionID with the user's booking.
func (u *User) GetSession(sessionID uuid.UUID) api.Session {
	u.T.Helper()
	return Decode[api.Session](u.TryGetSession(sessionID))
}

// TryGetSchedule sends GET /gyms/{id}/sessions.
func (u *User) TryGetSchedule(gymID uuid.UUID, fromDate, toDate string) *Response {
	params := api.GetScheduleParams{FromDate: MustParseDate(fromDate), ToDate: MustParseDate(toDate)}
	return u.ReadResponse(u.Client.GetSchedule(u.T.Context(), gymID, &params))
}

// GetSchedule returns the schedule between two inclusive dates such as "2027-01-05".
func (u *User) GetSchedule(gymID uuid.UUID, fromDate, toDate string) api.Schedule {
	u.T.Helper()
	return Decode[api.Schedule](u.TryGetSchedule(gymID, fromDate, toDate))
}

// GetSuggestedSession returns the user's suggested session, or nil.
func (u *User) GetSuggestedSession() *api.Session {
	u.T.Helper()
	return Decode[api.SuggestedSession](u.ReadResponse(u.Client.GetSuggestedSession(u.T.Context()))).Session
}

// ListSessionIDs returns the id of each of sessions.
func ListSessionIDs(sessions []api.Session) []uuid.UUID {
	return MapSessions(sessions, func(session api.Session) uuid.UUID { return session.ID })
}

// FormatSessionStarts returns the starts_at of each of sessions as the server sent it.
func FormatSessionStarts(sessions []api.Session) []string {
	return MapSessions(sessions, func(session api.Session) string { return session.StartsAt.Format(time.RFC3339) })
}

// MapSessions returns the result of getValue for each of sessions.
func MapSessions[Value any](sessions []api.Session, getValue func(api.Session) Value) []Value {
	values := make([]Value, len(sessions))
	for index, session := range sessions {
		values[index] = getValue(session)
	}
	return values
}

func getNullableUserID(user *User) nullable.Nullable[uuid.UUID] {
	if user == nil {
		return nullable.NewNullNullable[uuid.UUID]()
	}
	return nullable.NewNullableWithValue(user.ID)
}
