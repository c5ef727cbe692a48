package auth_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

func TestLogInIgnoresCaseAndSurroundingSpaceInEmail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUserWithOptions(testserver.UserOptions{Email: "ana@example.com"})

	signedInUser := server.LogIn("\u202a ANA@example.com\u00a0", testserver.Password)

	assert.Equal(t, user.ID, signedInUser.GetAccount().ID)
}

func TestLogInAnswersWrongPasswordAndUnknownEmailIdentically(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user, anonymous := server.CreateUser(), server.NewAnonymousUser()

	wrongPassword := anonymous.TryLogIn(user.Email, "wrong password")
	unknownEmail := anonymous.TryLogIn("unknown@example.com", testserver.Password)

	wrongPassword.AssertProblem(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	assert.Equal(t, wrongPassword.Body, unknownEmail.Body)
}

func TestPasswordKeepsSurroundingSpace(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.TrySignUp(api.SignUpRequest{Email: "ana@example.com", Password: " padded password ", DisplayName: "Ana"}).RequireSuccess()

	response := server.NewAnonymousUser().TryLogIn("ana@example.com", "padded password")

	response.AssertProblem(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestLogInRefusesPasswordThatMatchesOnlyItsFirst72Bytes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	password := strings.Repeat("x", 72)
	server.TrySignUp(api.SignUpRequest{Email: "ana@example.com", Password: password, DisplayName: "Ana"}).RequireSuccess()

	response := server.NewAnonymousUser().TryLogIn("ana@example.com", password+"suffix")

	response.AssertProblem(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestLogInRefusesAccountWithoutPassword(t *testing.T) {
	t.Parallel()
	anonymous := testserver.New(t).NewAnonymousUser()
	anonymous.SignInWithCode("ana@example.com")

	response := anonymous.TryLogIn("ana@example.com", testserver.Password)

	response.AssertProblem(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}
