package notification_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

func TestNewDeviceTokenReplacesThePreviousOne(t *testing.T) {
	t.Parallel()
	user := createUserWithDevice(testserver.New(t))
	newToken := user.RegisterPushToken()

	createNotification(user, promotion)

	assert.Equal(t, []string{newToken}, user.ListPushes()[0].Tokens)
}

func TestDeviceTokenMovesToTheUserWhoRegisteredItLast(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	previousOwner, newOwner := server.CreateUser(), server.CreateUser()
	newOwner.RegisterDevice(api.PushTokenRequest{Token: previousOwner.RegisterPushToken(), Platform: api.PushPlatformIos})

	createNotification(previousOwner, promotion)
	createNotification(newOwner, promotion)

	assert.Empty(t, previousOwner.ListPushes())
	assert.Len(t, newOwner.ListPushes(), 1)
}

func TestSignOutDeletesOnlyTheTokenOfThatDevice(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	phone := createUserWithDevice(server)
	tablet := server.LogIn(phone.Email, testserver.Password)
	tabletToken := tablet.RegisterPushToken()

	phone.LogOut()
	createNotification(tablet, promotion)

	assert.Equal(t, []string{tabletToken}, tablet.ListPushes()[0].Tokens)
}

func TestDeletingThePushTokenEnablesTheEmailFallback(t *testing.T) {
	t.Parallel()
	user := createUserWithDevice(testserver.New(t))

	user.ReadResponse(user.Client.DeletePushToken(t.Context())).RequireSuccess()
	createNotification(user, promotion)

	assert.Empty(t, user.ListPushes())
	assert.Len(t, user.ListEmails(), 1)
}

func TestConcurrentRegistrationsOfOneDeviceKeepOneToken(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()

	responses := testserver.RunConcurrently(10, func(int) *testserver.Response {
		request := api.PushTokenRequest{Token: uuid.NewString(), Platform: api.PushPlatformIos}
		return user.ReadResponse(user.Client.RegisterPushToken(t.Context(), request))
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 10}, testserver.CountStatuses(responses))
	assert.Equal(t, 1, user.Server.CountRows("push_tokens"))
}
