package testserver

import (
	"github.com/google/uuid"

	"matspot/server/api"
)

// TryCreateRecurringBooking sends PUT /class-templates/{id}/recurring-booking.
func (u *User) TryCreateRecurringBooking(templateID uuid.UUID) *Response {
	return u.ReadResponse(u.Client.CreateRecurringBooking(u.T.Context(), templateID))
}

// CreateRecurringBooking subscribes to templateID and returns its future sessions.
func (u *User) CreateRecurringBooking(templateID uuid.UUID) []api.Session {
	u.T.Helper()
	return Decode[api.SessionList](u.TryCreateRecurringBooking(templateID)).Items
}

// DeleteRecurringBooking unsubscribes from templateID.
func (u *User) DeleteRecurringBooking(templateID uuid.UUID, params api.DeleteRecurringBookingParams) {
	u.T.Helper()
	u.ReadResponse(u.Client.DeleteRecurringBooking(u.T.Context(), templateID, &params)).RequireSuccess()
}

// ListRecurringBookings returns the user's recurring bookings.
func (u *User) ListRecurringBookings() []api.RecurringBooking {
	u.T.Helper()
	return Decode[api.RecurringBookingList](u.ReadResponse(u.Client.ListRecurringBookings(u.T.Context()))).Items
}
