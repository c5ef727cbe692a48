package contract_test

import (
	"matspot/server/api"
	"matspot/server/test/testserver"
)

var bookingRows = rows{
	"listMyBookings":      {allowed: signedIn},
	"listSessionBookings": {allowed: instructorOrAdmin, buildRequest: buildSessionRequest},
	"bookSession":         {allowed: members, buildRequest: buildSessionRequest},
	"leaveWaitlist":       {allowed: members, buildRequest: buildSessionRequest},
	"joinWaitlist": {allowed: members, buildRequest: func(f *fixture) request {
		session := f.CreateSession(testserver.SessionOptions{Capacity: 1, Instructor: f.instructor})
		f.AddBookedStudents(session.ID, 1)
		return request{id: session.ID}
	}},
	"bookSessionForMember": {allowed: adminOnly, buildRequest: func(f *fixture) request {
		return request{id: f.createInstructedSession().ID, body: api.BookMemberRequest{UserID: f.AddStudent().ID}}
	}},
	// The booking is another member's.
	"cancelBooking": {allowed: adminOnly, buildRequest: func(f *fixture) request {
		return request{id: f.AddStudent().BookSession(f.createInstructedSession().ID).ID}
	}},

	"listRecurringBookings":  {allowed: signedIn},
	"createRecurringBooking": {allowed: members, buildRequest: buildTemplateRequest},
	// It ends only the caller's own recurring booking, and returns nothing.
	"deleteRecurringBooking": {allowed: signedIn, buildRequest: buildTemplateRequest},
}
