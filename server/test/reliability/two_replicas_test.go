package reliability_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"

	"matspot/server/api"
	"matspot/server/internal/postgres"
	"matspot/server/test/testserver"
)

func TestTwoReplicasMigrateEmptyDatabaseConcurrently(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	deployment.ExecSQL(`DROP SCHEMA public CASCADE; CREATE SCHEMA public`)

	replicas := deployment.startReplicasConcurrently()

	assert.Equal(t, http.StatusOK, replicas[0].getStatus("/readyz"))
	assert.Equal(t, http.StatusOK, replicas[1].getStatus("/readyz"))
	assert.Equal(t, 1, deployment.CountRows("goose_db_version WHERE version_id = 1"))
}

func TestTwoReplicasDoNotOverbook(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	session := deployment.gym.CreateSession(testserver.SessionOptions{Capacity: 5})
	students := deployment.gym.AddStudents(40)
	replicas := deployment.startReplicasConcurrently()

	responses := testserver.RunConcurrently(len(students), func(index int) *testserver.Response {
		return replicas[index%2].connectUser(students[index]).TryBookSession(session.ID)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 5, http.StatusConflict: 35}, testserver.CountStatuses(responses))
	assert.Equal(t, 5, deployment.CountRows("bookings"))
}

func TestTwoReplicasGenerateEachSessionOnce(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	deployment.Clock.Advance(-6 * 7 * 24 * time.Hour)
	deployment.gym.CreateClassTemplate(testserver.TemplateOptions{})

	deployment.RunWithRowLock("gyms", deployment.gym.ID, func(tx *postgres.Tx) {
		deployment.startReplicasConcurrently()
		deployment.WaitForLockWaiters(tx, 2)
	})

	deployment.WaitUntil("future sessions exist", func() bool { return deployment.CountRows("sessions WHERE starts_at > now()") > 0 })
	deployment.RunWithRowLock("gyms", deployment.gym.ID, func(*postgres.Tx) {
		assert.Equal(t, deployment.CountRows("(SELECT DISTINCT starts_at FROM sessions) AS starts"), deployment.CountRows("sessions"))
	})
}

func TestTwoReplicasDeliverEachNotificationOnce(t *testing.T) {
	t.Parallel()
	const studentCount = 50
	deployment := newDeployment(t)
	session := deployment.gym.CreateSession(testserver.SessionOptions{Capacity: studentCount})
	for _, student := range deployment.gym.AddBookedStudents(session.ID, studentCount) {
		student.RegisterPushToken()
	}
	deployment.gym.CancelSession(session.ID)

	deployment.startReplicasConcurrently()

	deployment.WaitForDelivery()
	assert.EqualValues(t, studentCount, deployment.relay.deliveredCount.Load())
}

func TestRealtimeMessageCrossesReplicas(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	session := deployment.gym.CreateSession(testserver.SessionOptions{})
	replicas := deployment.startReplicasConcurrently()
	socket := replicas[0].connectUser(deployment.gym.AddStudent()).OpenSocket()

	replicas[1].connectUser(deployment.gym.AddStudent()).BookSession(session.ID)

	assert.Equal(t, &session.ID, socket.WaitForMessage(api.RealtimeMessageTypeSessionChanged).SessionID)
}

func TestLogOutClosesWebSocketOnOtherReplica(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	student := deployment.gym.AddStudent()
	replicas := deployment.startReplicasConcurrently()
	socket := replicas[0].connectUser(student).OpenSocket()

	replicas[1].connectUser(student).LogOut()

	assert.Equal(t, websocket.ClosePolicyViolation, socket.WaitForClose())
}
