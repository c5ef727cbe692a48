package testserver

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"matspot/server/api"
)

// TryBookSession sends POST /sessions/{id}/bookings.
func (u *User) TryBookSession(sessionID uuid.UUID) *Response {
	return u.ReadResponse(u.Client.BookSession(u.T.Context(), sessionID))
}

// BookSession books sessionID and returns the booking.
func (u *User) BookSession(sessionID uuid.UUID) api.Booking {
	u.T.Helper()
	return decodeBooking(u.TryBookSession(sessionID))
}

// TryBookSessionForMember sends POST /sessions/{id}/member-bookings.
func (u *User) TryBookSessionForMember(sessionID, memberID uuid.UUID) *Response {
	return u.ReadResponse(u.Client.BookSessionForMember(u.T.Context(), sessionID, api.BookMemberRequest{UserID: memberID}))
}

// TryCancelBooking sends DELETE /bookings/{id}.
func (u *User) TryCancelBooking(bookingID uuid.UUID) *Response {
	return u.ReadResponse(u.Client.CancelBooking(u.T.Context(), bookingID))
}

// CancelBooking cancels bookingID and returns its session.
func (u *User) CancelBooking(bookingID uuid.UUID) api.Session {
	u.T.Helper()
	return Decode[api.Session](u.TryCancelBooking(bookingID))
}

// TryJoinWaitlist sends POST /sessions/{id}/waitlist.
func (u *User) TryJoinWaitlist(sessionID uuid.UUID) *Response {
	return u.ReadResponse(u.Client.JoinWaitlist(u.T.Context(), sessionID))
}

// JoinWaitlist joins the waitlist of sessionID and returns the booking.
func (u *User) JoinWaitlist(sessionID uuid.UUID) api.Booking {
	u.T.Helper()
	return decodeBooking(u.TryJoinWaitlist(sessionID))
}

// TryLeaveWaitlist sends DELETE /sessions/{id}/waitlist.
func (u *User) TryLeaveWaitlist(sessionID uuid.UUID) *Response {
	return u.ReadResponse(u.Client.LeaveWaitlist(u.T.Context(), sessionID))
}

// ListBookings returns one page of the user's booked sessions.
func (u *User) ListBookings(params api.ListMyBookingsParams) api.SessionPage {
	u.T.Helper()
	return Decode[api.SessionPage](u.ReadResponse(u.Client.ListMyBookings(u.T.Context(), &params)))
}

// DescribeBookings formats the user's upcoming bookings as "01-05 booked" or "01-12 waitlisted #1".
func (u *User) DescribeBookings() []string {
	u.T.Helper()
	return MapSessions(u.ListBookings(api.ListMyBookingsParams{}).Items, func(session api.Session) string {
		return session.StartsAt.Format("01-02 ") + FormatBookingStatus(session)
	})
}

// ListSessionBookings returns the booked members and the waitlist of sessionID.
func (u *User) ListSessionBookings(sessionID uuid.UUID) []api.SessionBooking {
	u.T.Helper()
	return Decode[api.SessionBookingList](u.ReadResponse(u.Client.ListSessionBookings(u.T.Context(), sessionID))).Items
}

// AddBookedStudents creates studentCount students who book sessionID.
func (g *Gym) AddBookedStudents(sessionID uuid.UUID, studentCount int) []*User {
	g.T.Helper()
	students := g.AddStudents(studentCount)
	for _, student := range students {
		student.BookSession(sessionID)
	}
	return students
}

// AddWaitlistedStudents creates studentCount students who join the waitlist of sessionID in order.
func (g *Gym) AddWaitlistedStudents(sessionID uuid.UUID, studentCount int) []*User {
	g.T.Helper()
	students := g.AddStudents(studentCount)
	for _, student := range students {
		student.JoinWaitlist(sessionID)
	}
	return students
}

// GetBookingStatus returns FormatBookingStatus for sessionID.
func (u *User) GetBookingStatus(sessionID uuid.UUID) string {
	u.T.Helper()
	return FormatBookingStatus(u.GetSession(sessionID))
}

// FormatBookingStatus describes my_booking as "none", "booked", "waitlisted #2" or "promoted_gone".
func FormatBookingStatus(session api.Session) string {
	switch {
	case session.MyBooking == nil:
		return "none"
	case session.MyBooking.WaitlistNumber != nil:
		return fmt.Sprintf("%s #%d", session.MyBooking.State, *session.MyBooking.WaitlistNumber)
	default:
		return string(session.MyBooking.State)
	}
}

func decodeBooking(response *Response) api.Booking {
	response.t.Helper()
	booking := Decode[api.Session](response).MyBooking
	require.NotNil(response.t, booking, "the session has no my_booking")
	return *booking
}
