package auth_test

import (
	"context"
	"errors"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

// requestEmailChange returns the code that newEmail receives.
func requestEmailChange(user *testserver.User) string {
	user.T.Helper()
	user.TryRequestEmailChange(newEmail).RequireSuccess()
	return user.Server.GetEmailedCode(newEmail)
}

func tryConfirmEmailChange(user *testserver.User, code string) *testserver.Response {
	return user.ReadResponse(user.Client.ConfirmEmailChange(user.T.Context(), api.EmailCodeRequest{Email: newEmail, Code: code}))
}

func TestEmailChangeSetsVerifiedNewAddress(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUserWithOptions(unverifiedUserOptions)

	account := testserver.Decode[api.User](tryConfirmEmailChange(user, requestEmailChange(user)))

	assert.Equal(t, newEmail, account.Email)
	assert.True(t, account.IsEmailVerified)
	assert.Equal(t, account, user.GetAccount())
}

func TestEmailChangeInformsPreviousAddress(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()

	tryConfirmEmailChange(user, requestEmailChange(user)).RequireSuccess()

	if emails := user.ListEmails(); assert.Len(t, emails, 1) {
		assert.Contains(t, emails[0].Text, "now uses "+newEmail)
	}
}

func TestEmailChangeSucceedsWhenPreviousAddressIsUnreachable(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()
	code := requestEmailChange(user)
	user.Server.Mailer.SetInterceptor(func(context.Context) error { return errors.New("no such mailbox") })

	assert.Equal(t, http.StatusOK, tryConfirmEmailChange(user, code).Status)
}

func TestEmailStaysUnchangedAfterWrongCode(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()
	requestEmailChange(user)

	assertInvalidCode(t, tryConfirmEmailChange(user, incorrectCode))

	assert.Equal(t, user.Email, user.GetAccount().Email)
}

func TestEmailChangeRequestRefusesAddressOfAnotherAccount(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	response := server.CreateUser().TryRequestEmailChange(server.CreateUser().Email)

	response.AssertProblem(http.StatusConflict, api.ErrorCodeEmailTaken)
}

func TestEmailChangeRefusesAddressRegisteredAfterTheRequest(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser()
	code := requestEmailChange(user)
	server.CreateUserWithOptions(testserver.UserOptions{Email: newEmail})

	tryConfirmEmailChange(user, code).AssertProblem(http.StatusConflict, api.ErrorCodeEmailTaken)
}

func TestEmailChangeCodeIsRefusedForAnotherAccount(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := requestEmailChange(server.CreateUser())

	assertInvalidCode(t, tryConfirmEmailChange(server.CreateUser(), code))
}

func TestEmailChangeCodeIsRefusedForSignIn(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := requestEmailChange(server.CreateUser())

	assertInvalidCode(t, server.NewAnonymousUser().TryVerifyLoginCode(newEmail, code))
}
