package reliability_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"strconv"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"matspot/server/test/smtpserver"
	"matspot/server/test/testserver"
)

// deployment is the database, relay and SMTP server that a test's replicas share.
// Its embedded Server only creates and reads the test's data.
type deployment struct {
	*testserver.Server
	gym        *testserver.Gym
	relay      *fakeRelay
	smtpServer smtpserver.Server
}

func newDeployment(t *testing.T) *deployment {
	t.Helper()
	server := testserver.NewWithOptions(t, testserver.Options{StartTime: time.Now(), DisableWorkers: true})
	return &deployment{Server: server, gym: server.CreateGym(), relay: startFakeRelay(t), smtpServer: smtpserver.Start(t)}
}

func (d *deployment) buildEnvironment() []string {
	return []string{
		"DATABASE_URL=" + d.Config.DatabaseURL,
		"DATABASE_MAX_CONNECTIONS=4",
		"AUTH_SECRET=" + d.Config.AuthSecret,
		"UPLOAD_DIRECTORY=" + d.Config.UploadDirectory,
		"HTTP_ADDRESS=127.0.0.1:0",
		"METRICS_ADDRESS=127.0.0.1:0",
		"PUSH_RELAY_URL=" + d.relay.url,
		"IOS_BUNDLE_ID=com.example.matspot",
		"SMTP_HOST=" + smtpserver.Host,
		"SMTP_PORT=" + strconv.Itoa(d.smtpServer.Port),
		"SMTP_SECURITY=none",
		"SMTP_FROM=matspot@example.com",
	}
}

// fakeRelay counts push requests. While isUnresponsive is set, it never answers them.
type fakeRelay struct {
	url            string
	isUnresponsive atomic.Bool
	stalledCount   atomic.Int64
	deliveredCount atomic.Int64
}

func startFakeRelay(t *testing.T) *fakeRelay {
	t.Helper()
	relay := &fakeRelay{}
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		// The request's context ends on a disconnect only after the body has been read.
		_, err := io.Copy(io.Discard, request.Body)
		assert.NoError(t, err)
		if relay.isUnresponsive.Load() {
			relay.stalledCount.Add(1)
			<-request.Context().Done()
			return
		}
		relay.deliveredCount.Add(1)
		_, err = io.WriteString(writer, `{"logs": []}`)
		assert.NoError(t, err)
	}))
	t.Cleanup(server.Close)
	relay.url = server.URL
	return relay
}
