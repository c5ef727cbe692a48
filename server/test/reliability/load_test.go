package reliability_test

import (
	"sync"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

const (
	loadStudentCount  = 8
	loadSessionCount  = 30
	faultSessionIndex = 10
)

// bookWithFault has loadStudentCount students book loadSessionCount sessions each through
// target. The first student to reach faultSessionIndex calls injectFault while the others continue.
func (d *deployment) bookWithFault(target *replica, injectFault func()) []*testserver.Response {
	d.T.Helper()
	sessions := make([]api.Session, loadSessionCount)
	for index := range sessions {
		sessions[index] = d.gym.CreateSession(testserver.SessionOptions{})
	}
	responses := make([]*testserver.Response, loadStudentCount*loadSessionCount)
	var isFaultInjected atomic.Bool
	var students sync.WaitGroup
	for studentIndex, student := range d.gym.AddStudents(loadStudentCount) {
		students.Go(func() {
			for sessionIndex, session := range sessions {
				if sessionIndex == faultSessionIndex && !isFaultInjected.Swap(true) {
					injectFault()
				}
				responses[studentIndex*loadSessionCount+sessionIndex] = target.connectUser(student).TryBookSession(session.ID)
			}
		})
	}
	students.Wait()
	return responses
}

func (d *deployment) assertAcknowledgedBookingsExist(responses []*testserver.Response) {
	d.T.Helper()
	var bookingIDs []uuid.UUID
	for _, response := range responses {
		if response.IsSuccess() && response.Err == nil {
			bookingIDs = append(bookingIDs, testserver.Decode[api.Session](response).MyBooking.ID)
		}
	}
	require.NotEmpty(d.T, bookingIDs)
	assert.Equal(d.T, len(bookingIDs), d.CountRows("bookings WHERE state = 'booked' AND id = ANY($1)", bookingIDs))
	assert.Zero(d.T, d.CountRows(`sessions s WHERE booked_count <> (SELECT count(*) FROM bookings WHERE session_id = s.id AND state = 'booked')`))
}
