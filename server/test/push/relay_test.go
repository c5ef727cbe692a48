package push_test

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matspot/server/api"
	"matspot/server/internal/push"
	"matspot/server/test/testserver"
)

const successResponse = `{"counts": 1, "logs": [], "success": "ok"}`

var testMessage = push.Message{Title: "Northside Combat", Body: "You're booked", Link: "matspot://bookings"}

// buildFailureResponse returns the body with which Gorush reports reason. Gorush masks the token.
func buildFailureResponse(reason string) string {
	return fmt.Sprintf(`{"counts": 1, "success": "ok", "logs": [{"type": "failed-push", "token": "****", "error": %q}]}`, reason)
}

// relayFixture is a RelayGateway, its local relay and a user with the iOS device token "ios-token".
type relayFixture struct {
	gateway       *push.RelayGateway
	user          *testserver.User
	requestBodies chan string
}

type relayHandler func(ctx context.Context, requestBody string) (status int, responseBody string)

func respondWith(status int, responseBody string) relayHandler {
	return func(context.Context, string) (int, string) { return status, responseBody }
}

func newRelayFixture(t *testing.T, handleRequest relayHandler) relayFixture {
	t.Helper()
	server := testserver.New(t)
	fixture := relayFixture{user: server.CreateUser(), requestBodies: make(chan string, 2)}
	fixture.user.RegisterDevice(api.PushTokenRequest{Token: "ios-token", Platform: api.PushPlatformIos})

	router := http.NewServeMux()
	router.HandleFunc("POST /api/push", func(writer http.ResponseWriter, request *http.Request) {
		requestBody, err := io.ReadAll(request.Body)
		assert.NoError(t, err)
		fixture.requestBodies <- string(requestBody)
		status, responseBody := handleRequest(request.Context(), string(requestBody))
		writer.WriteHeader(status)
		fmt.Fprint(writer, responseBody)
	})
	relay := httptest.NewServer(router)
	t.Cleanup(relay.Close)
	fixture.gateway = push.NewRelayGateway(push.NewTokenStore(server.Pool, server.Clock),
		push.RelayConfig{URL: relay.URL, IOSBundleID: "com.example.matspot"})
	return fixture
}

func (f relayFixture) sendMessage() error {
	return f.gateway.Send(f.user.T.Context(), f.user.ID, testMessage)
}

func (f relayFixture) countTokens() int {
	return f.user.Server.CountRows("push_tokens")
}

func TestRelayReceivesIOSNotificationWithBundleID(t *testing.T) {
	t.Parallel()
	fixture := newRelayFixture(t, respondWith(http.StatusOK, successResponse))

	require.NoError(t, fixture.sendMessage())

	assert.JSONEq(t, `{"notifications": [{
		"tokens": ["ios-token"], "platform": 1, "topic": "com.example.matspot", "sound": "default",
		"title": "Northside Combat", "message": "You're booked", "data": {"body": {"link": "matspot://bookings"}}
	}]}`, <-fixture.requestBodies)
}

func TestRelayReceivesAndroidNotificationWithoutTopic(t *testing.T) {
	t.Parallel()
	fixture := newRelayFixture(t, respondWith(http.StatusOK, successResponse))
	fixture.user.RegisterDevice(api.PushTokenRequest{Token: "android-token", Platform: api.PushPlatformAndroid})

	require.NoError(t, fixture.sendMessage())

	assert.JSONEq(t, `{"notifications": [{
		"tokens": ["android-token"], "platform": 2,
		"title": "Northside Combat", "message": "You're booked", "data": {"body": {"link": "matspot://bookings"}}
	}]}`, <-fixture.requestBodies)
}

func TestRelayFailureIsTemporaryAndKeepsTheToken(t *testing.T) {
	t.Parallel()
	handlers := map[string]relayHandler{
		"failure inside a 200":   respondWith(http.StatusOK, buildFailureResponse("TooManyRequests")),
		"wrong APNs environment": respondWith(http.StatusOK, buildFailureResponse("BadDeviceToken")),
		"status 503":             respondWith(http.StatusServiceUnavailable, successResponse),
		"response is not JSON":   respondWith(http.StatusOK, "<html></html>"),
	}
	for name, handleRequest := range handlers {
		t.Run(name, func(t *testing.T) {
			fixture := newRelayFixture(t, handleRequest)

			err := fixture.sendMessage()

			require.Error(t, err)
			assert.NotErrorIs(t, err, push.ErrUnreachable)
			assert.Equal(t, 1, fixture.countTokens())
		})
	}
}

func TestUnregisteredTokenIsDeleted(t *testing.T) {
	t.Parallel()
	for _, reason := range []string{"Unregistered", "NotRegistered", "Requested entity was not found."} {
		t.Run(reason, func(t *testing.T) {
			fixture := newRelayFixture(t, respondWith(http.StatusOK, buildFailureResponse(reason)))

			assert.ErrorIs(t, fixture.sendMessage(), push.ErrUnreachable)
			assert.Equal(t, 0, fixture.countTokens())
		})
	}
}

func TestSendStopsWaitingForRelayAtTheDeadline(t *testing.T) {
	t.Parallel()
	fixture := newRelayFixture(t, func(ctx context.Context, _ string) (int, string) {
		<-ctx.Done()
		return http.StatusOK, successResponse
	})
	ctx, cancel := context.WithTimeout(t.Context(), 200*time.Millisecond)
	defer cancel()

	assert.ErrorIs(t, fixture.gateway.Send(ctx, fixture.user.ID, testMessage), context.DeadlineExceeded)
}

func TestSendSucceedsWhenOneOfTwoDevicesAccepts(t *testing.T) {
	t.Parallel()
	fixture := newRelayFixture(t, func(_ context.Context, requestBody string) (int, string) {
		if strings.Contains(requestBody, "ios-token") {
			return http.StatusOK, buildFailureResponse("TooManyRequests")
		}
		return http.StatusOK, successResponse
	})
	fixture.user.Server.LogIn(fixture.user.Email, testserver.Password).RegisterPushToken()

	require.NoError(t, fixture.sendMessage())
	assert.Len(t, fixture.requestBodies, 2)
}

func TestUserIsUnreachableWithoutRelay(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser()
	user.RegisterPushToken()
	gateway := push.NewRelayGateway(push.NewTokenStore(server.Pool, server.Clock), push.RelayConfig{})

	assert.ErrorIs(t, gateway.Send(t.Context(), user.ID, testMessage), push.ErrUnreachable)
}
