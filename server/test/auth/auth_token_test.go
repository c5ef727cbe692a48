package auth_test

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matspot/server/test/testserver"
)

const day = 24 * time.Hour

// replaceSignature returns user with a token that has the same claims and another signature.
func replaceSignature(user *testserver.User, method jwt.SigningMethod, key any) *testserver.User {
	user.T.Helper()
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(user.Token, &claims)
	require.NoError(user.T, err)
	token, err := jwt.NewWithClaims(method, claims).SignedString(key)
	require.NoError(user.T, err)
	return user.WithHeader("Authorization", "Bearer "+token)
}

func TestAuthTokenExpiresAfter90Days(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.LogIn(server.CreateUser().Email, testserver.Password)

	server.Clock.Advance(90*day - time.Second)
	user.TryGetAccount().RequireSuccess()
	server.Clock.Advance(time.Second)

	assertSignedOut(user)
}

func TestRenewalExtendsAuthToken(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser()
	server.Clock.Advance(80 * day)

	renewedUser := renewAuthToken(user)
	server.Clock.Advance(80 * day)
	server.RunJobs()

	assert.Equal(t, user.ID, renewedUser.GetAccount().ID)
}

func TestLogOutRevokesOnlyItsOwnAuthToken(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser()
	otherDevice := server.LogIn(user.Email, testserver.Password)

	user.LogOut()

	assertSignedOut(user)
	otherDevice.TryGetAccount().RequireSuccess()
}

func TestLogOutAlsoRevokesTokenFromBeforeRenewal(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser()
	server.Clock.Advance(day)

	renewAuthToken(user).LogOut()

	assertSignedOut(user)
}

func TestTokenSignedWithAnotherKeyIsRefused(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()

	assertSignedOut(replaceSignature(user, jwt.SigningMethodHS256, []byte("another key")))
}

func TestUnsignedTokenIsRefused(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()

	assertSignedOut(replaceSignature(user, jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType))
}

func TestJobsDeleteExpiredTokensCodesAndRateLimits(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser()
	user.RequestLoginCode(user.Email)

	server.Clock.Advance(90 * day)
	server.RunJobs()

	for _, table := range []string{"auth_tokens", "login_codes", "rate_limits"} {
		assert.Zero(t, server.CountRows(table), table)
	}
}
