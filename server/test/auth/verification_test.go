package auth_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"matspot/server/api"
	"matspot/server/internal/postgres"
	"matspot/server/test/testserver"
)

func TestVerificationWithOwnTokenKeepsPasswordAndOtherDevices(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUserWithOptions(unverifiedUserOptions)
	otherDevice := server.LogIn(user.Email, testserver.Password)

	user.SignInWithCode(user.Email)

	account := otherDevice.GetAccount()
	assert.True(t, account.IsEmailVerified)
	assert.True(t, account.HasPassword)
}

func TestVerificationWithoutOwnTokenLocksOutPreviousRegistrant(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	registrant := server.CreateUserWithOptions(unverifiedUserOptions)

	result := server.NewAnonymousUser().SignInWithCode(registrant.Email)

	assert.Equal(t, new(true), result.WasPasswordCleared)
	assertSignedOut(registrant)
	registrant.TryLogIn(registrant.Email, testserver.Password).AssertProblem(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestVerificationWithAnotherAccountsTokenLocksOutPreviousRegistrant(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	registrant := server.CreateUserWithOptions(unverifiedUserOptions)

	server.CreateUser().SignInWithCode(registrant.Email)

	assertSignedOut(registrant)
}

func TestLogInWithPasswordThatVerificationIsClearingIsRefused(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	registrant, anonymous := server.CreateUserWithOptions(unverifiedUserOptions), server.NewAnonymousUser()
	code := anonymous.RequestLoginCode(registrant.Email)
	verification, logIn := make(chan *testserver.Response, 1), make(chan *testserver.Response, 1)

	server.RunWithRowLock("users", registrant.ID, func(tx *postgres.Tx) {
		go func() { verification <- anonymous.TryVerifyLoginCode(registrant.Email, code) }()
		server.WaitForLockWaiters(tx, 1)
		go func() { logIn <- anonymous.TryLogIn(registrant.Email, testserver.Password) }()
		server.WaitForLockWaiters(tx, 2)
	})

	(<-verification).RequireSuccess()
	(<-logIn).AssertProblem(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
}

func TestCodeSignInToVerifiedAccountKeepsPasswordAndOtherDevices(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser()

	result := server.NewAnonymousUser().SignInWithCode(user.Email)

	assert.Equal(t, user.ID, result.User.ID)
	assert.True(t, user.GetAccount().HasPassword)
}

func TestCodeSignInIgnoresRevokedBearerToken(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()
	user.LogOut()

	result := user.SignInWithCode(user.Email)

	assert.Equal(t, user.ID, result.User.ID)
	assertSignedOut(user)
}
