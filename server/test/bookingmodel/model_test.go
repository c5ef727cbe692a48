package bookingmodel_test

import (
	"slices"

	"matspot/server/api"
)

const (
	userCount    = 7
	sessionCount = 2
)

type commandKind string

const (
	bookSession    commandKind = "book_session"
	cancelBooking  commandKind = "cancel_booking"
	joinWaitlist   commandKind = "join_waitlist"
	leaveWaitlist  commandKind = "leave_waitlist"
	changeCapacity commandKind = "change_capacity"
	removeMember   commandKind = "remove_member"
	deleteAccount  commandKind = "delete_account"
)

type command struct {
	Kind         commandKind
	UserIndex    int
	SessionIndex int
	Capacity     int
}

// outcome is an api.ErrorCode or one of the constants below.
type outcome string

const (
	outcomeSuccess outcome = "success"
	// outcomeUnspecified matches any status below 500. It is used where a former member's request has no effect.
	outcomeUnspecified outcome = "unspecified"
)

// sessionModel holds user indexes. Booked is sorted, and Waitlist is in promotion order.
type sessionModel struct {
	Capacity int
	Booked   []int
	Waitlist []int
}

// gymModel is the sequential specification of booking.
type gymModel struct {
	Sessions        [sessionCount]sessionModel
	IsMember        [userCount]bool
	PromotionCounts [userCount]int
}

// modelRun applies one batch of commands to a gymModel.
type modelRun struct {
	gymModel
	// isNewBooking marks bookings that this batch created. A cancellation names an older booking's id.
	isNewBooking [sessionCount][userCount]bool
}

func newModelRun(model gymModel) *modelRun {
	for index, session := range model.Sessions {
		model.Sessions[index].Booked, model.Sessions[index].Waitlist = slices.Clone(session.Booked), slices.Clone(session.Waitlist)
	}
	return &modelRun{gymModel: model}
}

func (m *modelRun) applyCommand(c command) outcome {
	defer m.promoteWaitlistedUsers()
	session := &m.Sessions[c.SessionIndex]
	switch c.Kind {
	case bookSession, joinWaitlist:
		return m.createBooking(c, session)
	case cancelBooking, leaveWaitlist:
		return m.cancelBooking(c, session)
	case changeCapacity:
		if c.Capacity < len(session.Booked) {
			return outcome(api.ErrorCodeCapacityBelowBooked)
		}
		session.Capacity = c.Capacity
		return outcomeSuccess
	default:
		return m.endMembership(c)
	}
}

func (m *modelRun) createBooking(c command, session *sessionModel) outcome {
	isFull := len(session.Booked) == session.Capacity
	switch {
	case !m.IsMember[c.UserIndex]:
		return outcome(api.ErrorCodeNotMember)
	case slices.Contains(session.Booked, c.UserIndex), c.Kind == joinWaitlist && slices.Contains(session.Waitlist, c.UserIndex):
		return outcomeSuccess
	case c.Kind == bookSession && isFull:
		return outcome(api.ErrorCodeFull)
	case c.Kind == joinWaitlist && !isFull:
		return outcome(api.ErrorCodeNotFull)
	case isFull:
		session.Waitlist = append(session.Waitlist, c.UserIndex)
	default:
		session.Booked = append(session.Booked, c.UserIndex)
	}
	m.isNewBooking[c.SessionIndex][c.UserIndex] = true
	return outcomeSuccess
}

func (m *modelRun) cancelBooking(c command, session *sessionModel) outcome {
	switch {
	case !m.IsMember[c.UserIndex]:
		return outcomeUnspecified
	case c.Kind == leaveWaitlist && slices.Contains(session.Booked, c.UserIndex):
		return outcome(api.ErrorCodeAlreadyBooked)
	case c.Kind == leaveWaitlist || !m.isNewBooking[c.SessionIndex][c.UserIndex]:
		session.removeUser(c.UserIndex)
	}
	return outcomeSuccess
}

func (m *modelRun) endMembership(c command) outcome {
	if c.Kind == deleteAccount {
		m.PromotionCounts[c.UserIndex] = 0 // Deletion erases the user's notifications.
	}
	if !m.IsMember[c.UserIndex] {
		return outcomeUnspecified
	}
	m.IsMember[c.UserIndex] = false
	for index := range m.Sessions {
		m.Sessions[index].removeUser(c.UserIndex)
	}
	return outcomeSuccess
}

func (m *modelRun) promoteWaitlistedUsers() {
	for index := range m.Sessions {
		session := &m.Sessions[index]
		for len(session.Waitlist) > 0 && len(session.Booked) < session.Capacity {
			m.PromotionCounts[session.Waitlist[0]]++
			session.Booked, session.Waitlist = append(session.Booked, session.Waitlist[0]), session.Waitlist[1:]
		}
		slices.Sort(session.Booked)
	}
}

func (s *sessionModel) removeUser(userIndex int) {
	isUser := func(candidate int) bool { return candidate == userIndex }
	s.Booked, s.Waitlist = slices.DeleteFunc(s.Booked, isUser), slices.DeleteFunc(s.Waitlist, isUser)
}
