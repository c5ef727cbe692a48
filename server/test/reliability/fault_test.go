package reliability_test

import (
	"log/slog"
	"maps"
	"net/http"
	"slices"
	"syscall"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"matspot/server/api"
	"matspot/server/internal/postgres"
	"matspot/server/internal/realtime"
	"matspot/server/test/testserver"
)

// terminateDatabaseConnections terminates the connections to this test's database only.
func (d *deployment) terminateDatabaseConnections() {
	_, err := d.Pool.Exec(d.T.Context(), `
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity
		WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()`)
	assert.NoError(d.T, err)
	d.Pool.Reset()
}

func waitUntilBooked(student *testserver.User, sessionID uuid.UUID) {
	student.T.Helper()
	student.Server.WaitUntil("the replica accepts the booking", func() bool { return student.TryBookSession(sessionID).IsSuccess() })
}

func TestKillUnderLoadLosesNoAcknowledgedBooking(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	replica := deployment.startReplica()

	responses := deployment.bookWithFault(replica, func() { replica.sendSignal(syscall.SIGKILL) })

	deployment.assertAcknowledgedBookingsExist(responses)
	assert.Equal(t, http.StatusOK, deployment.startReplica().getStatus("/readyz"))
}

func TestNotificationCommittedBeforeKillIsDeliveredAfterRestart(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	session := deployment.gym.CreateSession(testserver.SessionOptions{})
	deployment.gym.AddBookedStudents(session.ID, 1)[0].RegisterPushToken()
	deployment.relay.isUnresponsive.Store(true)
	replica := deployment.startReplica()
	replica.connectUser(deployment.gym.Admin).TryCancelSession(session.ID, "").RequireSuccess()
	deployment.WaitUntil("the push is in flight", func() bool { return deployment.relay.stalledCount.Load() > 0 })

	replica.sendSignal(syscall.SIGKILL)
	replica.waitForExit()
	deployment.relay.isUnresponsive.Store(false)
	deployment.startReplica()

	deployment.WaitForDelivery()
	assert.EqualValues(t, 1, deployment.relay.deliveredCount.Load())
}

func TestTerminatedConnectionsUnderLoadLoseNoAcknowledgedBooking(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	replica := deployment.startReplica()

	responses := deployment.bookWithFault(replica, deployment.terminateDatabaseConnections)

	deployment.assertAcknowledgedBookingsExist(responses)
	statuses := slices.Collect(maps.Keys(testserver.CountStatuses(responses)))
	assert.Subset(t, []int{http.StatusOK, http.StatusServiceUnavailable}, statuses)
}

func TestBookingAndRealtimeResumeAfterTerminatedConnections(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	session := deployment.gym.CreateSession(testserver.SessionOptions{})
	student := deployment.startReplica().connectUser(deployment.gym.AddStudent())
	socket := student.OpenSocket()

	deployment.terminateDatabaseConnections()

	socket.WaitForMessage(api.RealtimeMessageTypeReady)
	waitUntilBooked(student, session.ID)
	assert.Equal(t, &session.ID, socket.WaitForMessage(api.RealtimeMessageTypeSessionChanged).SessionID)
}

func TestUnreachableDatabaseGives503UntilItReturns(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	session := deployment.gym.CreateSession(testserver.SessionOptions{})
	proxy := deployment.startDatabaseProxy()
	student := deployment.startReplica("DATABASE_URL=" + proxy.databaseURL).connectUser(deployment.gym.AddStudent())

	proxy.setBlocked(true)
	responses := testserver.RunConcurrently(20, func(int) *testserver.Response { return student.TryBookSession(session.ID) })
	proxy.setBlocked(false)

	assert.Equal(t, map[int]int{http.StatusServiceUnavailable: 20}, testserver.CountStatuses(responses))
	waitUntilBooked(student, session.ID)
}

func TestUnreachableDatabaseFailsReadinessButNotLiveness(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	proxy := deployment.startDatabaseProxy()
	replica := deployment.startReplica("DATABASE_URL=" + proxy.databaseURL)

	proxy.setBlocked(true)

	assert.Equal(t, http.StatusServiceUnavailable, replica.getStatus("/readyz"))
	assert.Equal(t, http.StatusOK, replica.getStatus("/healthz"))
}

func TestStalledWebSocketReaderDoesNotBlockOtherReaders(t *testing.T) {
	t.Parallel()
	// Together the batches have 7 MB, which is more than the kernel buffers for one connection.
	const batchCount, messagesPerBatch = 300, 200
	deployment := newDeployment(t)
	gymID, replica := deployment.gym.ID, deployment.startReplica()
	replica.connectUser(deployment.gym.AddStudent()).OpenSocket()
	activeSocket := replica.connectUser(deployment.gym.AddStudent()).OpenSocket()
	publisher := realtime.NewPublisher(deployment.Pool, slog.Default())
	deployment.RunInBackground(publisher.Run)

	receivedCount := 0
	for range batchCount {
		for range messagesPerBatch - 1 {
			publisher.Publish(realtime.GymTopic(gymID), realtime.NewSessionChangedMessage(gymID, uuid.New()))
		}
		publisher.Publish(realtime.GymTopic(gymID), realtime.NewScheduleChangedMessage(gymID))
		receivedCount += len(activeSocket.ReadMessagesUntil(api.RealtimeMessageTypeScheduleChanged))
	}

	assert.GreaterOrEqual(t, receivedCount, batchCount*messagesPerBatch)
}

func TestRequestThatWaitsTooLongForLockGives503(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	session := deployment.gym.CreateSession(testserver.SessionOptions{})
	student := deployment.startReplica().connectUser(deployment.gym.AddStudent())

	deployment.RunWithRowLock("sessions", session.ID, func(*postgres.Tx) {
		student.TryBookSession(session.ID).AssertProblem(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
	})
}
