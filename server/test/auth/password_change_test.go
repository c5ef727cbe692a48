package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

const newPassword = "a different password"

func tryChangePassword(user *testserver.User, currentPassword *string) *testserver.Response {
	request := api.ChangePasswordRequest{CurrentPassword: currentPassword, NewPassword: newPassword}
	return user.ReadResponse(user.Client.ChangePassword(user.T.Context(), request))
}

func TestPasswordChangeReplacesPassword(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()

	tryChangePassword(user, new(testserver.Password)).RequireSuccess()

	assert.Equal(t, http.StatusOK, user.TryLogIn(user.Email, newPassword).Status)
	assert.Equal(t, http.StatusUnauthorized, user.TryLogIn(user.Email, testserver.Password).Status)
}

func TestPasswordChangeRevokesOnlyOtherAuthTokens(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser()
	otherDevice := server.LogIn(user.Email, testserver.Password)

	tryChangePassword(user, new(testserver.Password)).RequireSuccess()

	assertSignedOut(otherDevice)
	user.TryGetAccount().RequireSuccess()
}

func TestPasswordChangeRequiresCurrentPassword(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()

	for _, currentPassword := range []*string{nil, new(""), new("wrong password")} {
		tryChangePassword(user, currentPassword).AssertProblem(http.StatusUnprocessableEntity, api.ErrorCodeIncorrectPassword)
	}
}

func TestForgottenPasswordIsResetWithin10MinutesOfCodeSignIn(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.NewUser(server.NewAnonymousUser().SignInWithCode(server.CreateUser().Email))
	server.Clock.Advance(10 * time.Minute)

	tryChangePassword(user, nil).RequireSuccess()

	assert.Equal(t, user.ID, server.LogIn(user.Email, newPassword).ID)
}

func TestPasswordResetIsRefusedLaterThan10MinutesAfterCodeSignIn(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.NewUser(server.NewAnonymousUser().SignInWithCode(newEmail))
	server.Clock.Advance(10*time.Minute + time.Second)

	tryChangePassword(renewAuthToken(user), nil).AssertProblem(http.StatusUnprocessableEntity, api.ErrorCodeIncorrectPassword)
}

func TestCodeSignInDoesNotAuthorizePasswordResetOnAnotherDevice(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	otherDevice := server.CreateUser()

	server.NewAnonymousUser().SignInWithCode(otherDevice.Email)

	tryChangePassword(otherDevice, nil).AssertProblem(http.StatusUnprocessableEntity, api.ErrorCodeIncorrectPassword)
}
