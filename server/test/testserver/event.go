package testserver

import (
	"cmp"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"matspot/server/api"
)

// EventOptions overrides the defaults of CreateEvent: a members-only seminar without a capacity
// that starts in 7 days and lasts 2 hours.
type EventOptions struct {
	Type     api.EventType
	Title    string
	StartsAt time.Time
	Duration time.Duration
	Capacity int
	IsOpen   bool
}

// NewCreateEventRequest returns the request that CreateEvent sends for options.
func (g *Gym) NewCreateEventRequest(options EventOptions) api.CreateEventRequest {
	startsAt := cmp.Or(options.StartsAt, g.Server.Clock.Now().AddDate(0, 0, 7)).In(g.Location)
	endsAt := startsAt.Add(cmp.Or(options.Duration, 2*time.Hour))
	request := api.CreateEventRequest{
		Type:      cmp.Or(options.Type, api.EventTypeSeminar),
		Title:     cmp.Or(options.Title, "Clinch and elbows"),
		StartDate: types.Date{Time: startsAt},
		StartTime: startsAt.Format("15:04"),
		EndDate:   types.Date{Time: endsAt},
		EndTime:   endsAt.Format("15:04"),
		IsOpen:    options.IsOpen,
	}
	if options.Capacity > 0 {
		request.Capacity.Set(options.Capacity)
	}
	return request
}

// CreateEvent creates an event as the gym's admin.
func (g *Gym) CreateEvent(options EventOptions) api.Event {
	g.T.Helper()
	return Decode[api.Event](g.Admin.TryCreateEvent(g.ID, g.NewCreateEventRequest(options)))
}

// UpdateEvent changes an event as the gym's admin.
func (g *Gym) UpdateEvent(eventID uuid.UUID, request api.UpdateEventRequest) api.Event {
	g.T.Helper()
	return Decode[api.Event](g.Admin.TryUpdateEvent(eventID, request))
}

// CancelEvent cancels an event as the gym's admin.
func (g *Gym) CancelEvent(eventID uuid.UUID) api.Event {
	g.T.Helper()
	return Decode[api.Event](g.Admin.TryCancelEvent(eventID))
}

// TryCreateEvent sends POST /gyms/{id}/events.
func (u *User) TryCreateEvent(gymID uuid.UUID, request api.CreateEventRequest) *Response {
	return u.ReadResponse(u.Client.CreateEvent(u.T.Context(), gymID, request))
}

// TryUpdateEvent sends PATCH /events/{id}.
func (u *User) TryUpdateEvent(eventID uuid.UUID, request api.UpdateEventRequest) *Response {
	return u.ReadResponse(u.Client.UpdateEvent(u.T.Context(), eventID, request))
}

// TryCancelEvent sends POST /events/{id}/cancel.
func (u *User) TryCancelEvent(eventID uuid.UUID) *Response {
	return u.ReadResponse(u.Client.CancelEvent(u.T.Context(), eventID))
}

// TryGetEvent sends GET /events/{id}.
func (u *User) TryGetEvent(eventID uuid.UUID) *Response {
	return u.ReadResponse(u.Client.GetEvent(u.T.Context(), eventID))
}

// GetEvent returns the event as the user sees it.
func (u *User) GetEvent(eventID uuid.UUID) api.Event {
	u.T.Helper()
	return Decode[api.Event](u.TryGetEvent(eventID))
}

// TrySignUpForEvent sends PUT /events/{id}/signup.
func (u *User) TrySignUpForEvent(eventID uuid.UUID) *Response {
	return u.ReadResponse(u.Client.SignUpForEvent(u.T.Context(), eventID))
}

// SignUpForEvent signs the user up.
func (u *User) SignUpForEvent(eventID uuid.UUID) api.Event {
	u.T.Helper()
	return Decode[api.Event](u.TrySignUpForEvent(eventID))
}

// TryWithdrawFromEvent sends DELETE /events/{id}/signup.
func (u *User) TryWithdrawFromEvent(eventID uuid.UUID) *Response {
	return u.ReadResponse(u.Client.WithdrawFromEvent(u.T.Context(), eventID))
}

// WithdrawFromEvent withdraws the user's signup.
func (u *User) WithdrawFromEvent(eventID uuid.UUID) api.Event {
	u.T.Helper()
	return Decode[api.Event](u.TryWithdrawFromEvent(eventID))
}

// ListMyEvents returns the first page of the events that the user has signed up for.
func (u *User) ListMyEvents() []api.Event {
	u.T.Helper()
	return Decode[api.EventPage](u.ReadResponse(u.Client.ListMyEvents(u.T.Context(), nil))).Items
}

// ListOpenEvents returns the open events of all gyms.
func (u *User) ListOpenEvents() []api.EventDetails {
	u.T.Helper()
	return Decode[api.OpenEventList](u.ReadResponse(u.Client.ListOpenEvents(u.T.Context()))).Items
}

// ListGymEvents returns one page of a gym's events.
func (u *User) ListGymEvents(gymID uuid.UUID, params api.ListGymEventsParams) api.EventPage {
	u.T.Helper()
	return Decode[api.EventPage](u.ReadResponse(u.Client.ListGymEvents(u.T.Context(), gymID, &params)))
}

// ListEventAttendees returns one page of an event's attendees.
func (u *User) ListEventAttendees(eventID uuid.UUID, params api.ListEventAttendeesParams) api.EventAttendeePage {
	u.T.Helper()
	return Decode[api.EventAttendeePage](u.ReadResponse(u.Client.ListEventAttendees(u.T.Context(), eventID, &params)))
}
