package auth_test

import (
	"net/http"
	"testing"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

var unverifiedUserOptions = testserver.UserOptions{IsUnverified: true}

func newSignUpRequest(email string) api.SignUpRequest {
	return api.SignUpRequest{Email: email, Password: testserver.Password, DisplayName: "Ana Souza"}
}

func assertSignedOut(user *testserver.User) {
	user.T.Helper()
	user.TryGetAccount().AssertProblem(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func renewAuthToken(user *testserver.User) *testserver.User {
	user.T.Helper()
	return user.Server.NewUser(testserver.Decode[api.AuthResult](user.ReadResponse(user.Client.RenewAuthToken(user.T.Context()))))
}

func assertInvalidCode(t *testing.T, response *testserver.Response) {
	t.Helper()
	response.AssertProblem(http.StatusUnprocessableEntity, api.ErrorCodeInvalidLoginCode)
}
