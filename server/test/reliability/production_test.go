package reliability_test

import (
	"bytes"
	"net/http"
	"os"
	"regexp"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matspot/server/api"
	"matspot/server/internal/postgres"
	"matspot/server/test/testserver"
)

func TestProductionBinaryHoldsNoTestLoginDevRouteOrStandIn(t *testing.T) {
	t.Parallel()
	binary, err := os.ReadFile(binaryPath)
	require.NoError(t, err)
	require.True(t, bytes.Contains(binary, []byte("matspot/server/internal/auth")), "the binary lists no package paths")

	for _, text := range []string{
		"matspot/server/dev", "matspot/server/test", "/dev/emails", "/dev/pushes", "/dev/clock",
		"development-only", "matspot.test", "matspot-demo",
	} {
		assert.False(t, bytes.Contains(binary, []byte(text)), "the binary contains %q", text)
	}
}

func TestServerRefusesToStartWithoutAuthSecret(t *testing.T) {
	t.Parallel()

	replica := newDeployment(t).spawnReplica("AUTH_SECRET=")

	assert.Equal(t, 1, replica.waitForExit())
	assert.Contains(t, replica.readLog(), "AUTH_SECRET")
}

func TestShutdownCompletesRequestInFlight(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	session := deployment.gym.CreateSession(testserver.SessionOptions{})
	replica := deployment.startReplica()
	student := replica.connectUser(deployment.gym.AddStudent())
	response := make(chan *testserver.Response, 1)

	deployment.RunWithRowLock("sessions", session.ID, func(tx *postgres.Tx) {
		go func() { response <- student.TryBookSession(session.ID) }()
		deployment.WaitForLockWaiters(tx, 1)
		replica.sendSignal(syscall.SIGTERM)
		deployment.WaitUntil("the listener is closed", func() bool { return replica.getStatus("/healthz") != http.StatusOK })
	})

	assert.Equal(t, http.StatusOK, (<-response).Status)
	assert.Zero(t, replica.waitForExit())
}

func TestLoginCodeSentOverSMTPSignsIn(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)

	_, result := deployment.signInOverSMTP(deployment.startReplica(), "ana@example.com")

	assert.True(t, result.User.IsEmailVerified)
}

func TestLogHoldsNoTokenCodeOrEmail(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	replica := deployment.startReplica("LOG_LEVEL=debug")
	code, result := deployment.signInOverSMTP(replica, "ana@example.com")
	user := replica.connectUser(deployment.NewUser(result))
	user.GetAccount()
	user.SendRequest(http.MethodGet, "/join/SECRET23", nil)

	replica.sendSignal(syscall.SIGTERM)
	replica.waitForExit()

	log := replica.readLog()
	assert.Contains(t, log, `"route":"/auth/code/verify"`)
	assert.NotRegexp(t, `[^:\d]`+code+`\D`, log)
	for _, secret := range []string{user.Token, user.Email, "SECRET23"} {
		assert.NotContains(t, log, secret)
	}
}

func TestMetricsReportRequestsPoolNotificationsAndSockets(t *testing.T) {
	t.Parallel()
	deployment := newDeployment(t)
	session := deployment.gym.CreateSession(testserver.SessionOptions{})
	deployment.relay.isUnresponsive.Store(true)
	replica := deployment.startReplica()
	student := replica.connectUser(deployment.gym.AddStudent())
	student.BookSession(session.ID)
	student.RegisterPushToken()
	student.OpenSocket()
	deployment.gym.CancelSession(session.ID)

	scraper := deployment.NewAnonymousUser().WithServerURL(replica.waitForEndpoint("metrics"))
	lines := strings.Split(string(scraper.SendRequest(http.MethodGet, "/metrics", nil).Body), "\n")

	assert.Subset(t, lines, []string{
		`matspot_http_request_duration_seconds_count{method="POST",route="/sessions/:id/bookings",status="200"} 1`,
		"matspot_database_max_connections 4",
		"matspot_undelivered_notifications 1",
		"matspot_websocket_connections 1",
	})
}

func TestAPIListenerDoesNotServeMetrics(t *testing.T) {
	t.Parallel()

	assert.Equal(t, http.StatusNotFound, newDeployment(t).startReplica().getStatus("/metrics"))
}

func (d *deployment) signInOverSMTP(target *replica, email string) (code string, result api.AuthResult) {
	d.T.Helper()
	anonymous := target.connectUser(d.NewAnonymousUser())
	anonymous.TryRequestLoginCode(email).RequireSuccess()
	receivedEmail := <-d.smtpServer.Emails
	code = regexp.MustCompile(`(?m)^\d{6}`).FindString(receivedEmail.Data)
	return code, testserver.Decode[api.AuthResult](anonymous.TryVerifyLoginCode(email, code))
}
