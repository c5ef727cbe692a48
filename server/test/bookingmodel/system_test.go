package bookingmodel_test

import (
	"net/http"
	"slices"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"matspot/server/api"
	"matspot/server/internal/postgres"
	"matspot/server/test/testserver"
)

// systemUnderTest is one gym on the real server, addressed by the model's indexes.
type systemUnderTest struct {
	gym           *testserver.Gym
	users         []*testserver.User
	membershipIDs [userCount]uuid.UUID
	sessionIDs    [sessionCount]uuid.UUID
	// bookingIDs holds each user's latest booking as of the last readState.
	bookingIDs [sessionCount][userCount]uuid.UUID
}

// createSystemUnderTest starts with full sessions and long waitlists, where the commands interact most.
func createSystemUnderTest(server *testserver.Server) *systemUnderTest {
	const initialCapacity = 2
	system := &systemUnderTest{gym: server.CreateGym()}
	system.users = system.gym.AddStudents(userCount)
	for index, user := range system.users {
		system.membershipIDs[index] = user.GetMembership(system.gym.ID).ID
	}
	for sessionIndex := range sessionCount {
		sessionID := system.gym.CreateSession(testserver.SessionOptions{Capacity: initialCapacity}).ID
		system.sessionIDs[sessionIndex] = sessionID
		for _, user := range system.users[:initialCapacity] {
			user.BookSession(sessionID)
		}
		for _, user := range system.users[initialCapacity:] {
			user.JoinWaitlist(sessionID)
		}
	}
	return system
}

// runConcurrently sends commands at the same time. A deadlock would surface as a 5xx status.
func (s *systemUnderTest) runConcurrently(t *rapid.T, commands []command) []outcome {
	responses := s.sendOverlappingCommands(commands)
	outcomes := make([]outcome, len(responses))
	for index, response := range responses {
		require.NoError(t, response.Err)
		require.Less(t, response.Status, http.StatusInternalServerError, "%+v: %s", commands[index], response.Body)
		switch {
		case response.IsSuccess():
			outcomes[index] = outcomeSuccess
		case response.Status == http.StatusUnauthorized: // The account is deleted.
			outcomes[index] = outcome(api.ErrorCodeNotMember)
		default:
			outcomes[index] = outcome(response.GetProblem().Code)
		}
	}
	return outcomes
}

// sendOverlappingCommands holds the first command's session lock until every request has either finished or waits for a lock.
func (s *systemUnderTest) sendOverlappingCommands(commands []command) []*testserver.Response {
	server := s.gym.Server
	var finishedCount atomic.Int64
	responses := make(chan []*testserver.Response, 1)
	server.RunWithRowLock("sessions", s.sessionIDs[commands[0].SessionIndex], func(tx *postgres.Tx) {
		go func() {
			responses <- testserver.RunConcurrently(len(commands), func(index int) *testserver.Response {
				defer finishedCount.Add(1)
				return s.sendCommand(commands[index])
			})
		}()
		server.WaitUntil("every request has finished or waits for a lock", func() bool {
			return int(finishedCount.Load())+server.CountLockWaiters(tx) >= len(commands)
		})
	})
	return <-responses
}

func (s *systemUnderTest) sendCommand(c command) *testserver.Response {
	user, sessionID := s.users[c.UserIndex], s.sessionIDs[c.SessionIndex]
	switch c.Kind {
	case bookSession:
		return user.TryBookSession(sessionID)
	case cancelBooking:
		return user.TryCancelBooking(s.bookingIDs[c.SessionIndex][c.UserIndex])
	case joinWaitlist:
		return user.TryJoinWaitlist(sessionID)
	case leaveWaitlist:
		return user.TryLeaveWaitlist(sessionID)
	case changeCapacity:
		return s.gym.Admin.TryUpdateSession(sessionID, api.UpdateSessionRequest{Capacity: &c.Capacity})
	case removeMember:
		return s.gym.Admin.TryEndMembership(s.membershipIDs[c.UserIndex])
	default:
		return user.TryDeleteAccount()
	}
}

// readState returns the server's state as a gymModel, and checks the invariants that need no history.
func (s *systemUnderTest) readState(t *rapid.T) gymModel {
	var state gymModel
	for index := range sessionCount {
		state.Sessions[index] = s.readSession(t, index)
	}
	for index, user := range s.users {
		state.IsMember[index] = s.gym.Server.CountRows("memberships WHERE user_id = $1 AND state = 'active'", user.ID) == 1
		state.PromotionCounts[index] = s.gym.Server.CountRows("notifications WHERE user_id = $1 AND type = 'waitlist_promotion'", user.ID)
	}
	return state
}

func (s *systemUnderTest) readSession(t *rapid.T, sessionIndex int) sessionModel {
	session := s.gym.Admin.GetSession(s.sessionIDs[sessionIndex])
	state := sessionModel{Capacity: session.Capacity, Booked: []int{}, Waitlist: []int{}}
	for _, booking := range s.gym.Admin.ListSessionBookings(session.ID) {
		userIndex := slices.IndexFunc(s.users, func(user *testserver.User) bool { return user.ID == booking.UserID })
		s.bookingIDs[sessionIndex][userIndex] = booking.ID
		if booking.State == api.BookingStateBooked {
			state.Booked = append(state.Booked, userIndex)
		} else {
			state.Waitlist = append(state.Waitlist, userIndex)
		}
	}
	slices.Sort(state.Booked)

	require.Len(t, state.Booked, session.BookedCount, "booked_count must equal the booked rows")
	require.Len(t, state.Waitlist, session.WaitlistCount, "waitlist_count must equal the waitlisted rows")
	require.LessOrEqual(t, session.BookedCount, session.Capacity, "booked_count must not exceed capacity")
	require.False(t, session.WaitlistCount > 0 && session.BookedCount < session.Capacity, "capacity is available while a user is waitlisted")
	return state
}
