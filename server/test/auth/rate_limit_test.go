package auth_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"matspot/server/api"
	"matspot/server/internal/config"
	"matspot/server/test/testserver"
)

func newServerBehindProxy(t *testing.T) *testserver.Server {
	t.Helper()
	return testserver.NewWithOptions(t, testserver.Options{
		Configure: func(settings *config.Config) { settings.TrustedProxies = []string{"127.0.0.1", "::1"} },
	})
}

func newForwardedUser(server *testserver.Server, clientIP string) *testserver.User {
	return server.NewAnonymousUser().WithHeader("X-Forwarded-For", clientIP)
}

func failTenLogIns(caller *testserver.User, email string) {
	caller.T.Helper()
	for range 10 {
		caller.TryLogIn(email, "wrong password").AssertProblem(http.StatusUnauthorized, api.ErrorCodeInvalidCredentials)
	}
}

func assertRateLimited(t *testing.T, response *testserver.Response) {
	t.Helper()
	response.AssertProblem(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestTenFailedLogInsBlockEmailAndIPFor15Minutes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user := server.CreateUser()
	failTenLogIns(user, user.Email)

	response := user.TryLogIn(user.Email, testserver.Password)
	assertRateLimited(t, response)
	assert.Equal(t, "900", response.Header.Get("Retry-After"))

	server.Clock.Advance(15 * time.Minute)
	user.TryLogIn(user.Email, testserver.Password).RequireSuccess()
}

func TestConcurrentFailedLogInsCannotExceedLimit(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()

	responses := testserver.RunConcurrently(30, func(int) *testserver.Response { return user.TryLogIn(user.Email, "wrong password") })

	assert.Equal(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 20}, testserver.CountStatuses(responses))
}

func TestSuccessfulLogInsAreNotLimited(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()

	for range 12 {
		assert.Equal(t, http.StatusOK, user.TryLogIn(user.Email, testserver.Password).Status)
	}
}

func TestOneIPCannotLockOutAnEmail(t *testing.T) {
	t.Parallel()
	server := newServerBehindProxy(t)
	user, otherCaller := server.CreateUser(), newForwardedUser(server, "192.0.2.1")

	testserver.RunConcurrently(60, func(int) *testserver.Response { return otherCaller.TryLogIn(user.Email, "wrong password") })

	assert.Equal(t, http.StatusOK, newForwardedUser(server, "192.0.2.2").TryLogIn(user.Email, testserver.Password).Status)
}

func TestFailedLogInsFromManyIPsReachCeilingPerEmail(t *testing.T) {
	t.Parallel()
	server := newServerBehindProxy(t)

	for index := range 5 {
		failTenLogIns(newForwardedUser(server, fmt.Sprintf("192.0.2.%d", index)), newEmail)
	}

	assertRateLimited(t, newForwardedUser(server, "192.0.2.99").TryLogIn(newEmail, "wrong password"))
}

func TestAddressesOfOneIPv6NetworkShareTheirLimit(t *testing.T) {
	t.Parallel()
	server := newServerBehindProxy(t)

	failTenLogIns(newForwardedUser(server, "2001:db8::1"), newEmail)

	assertRateLimited(t, newForwardedUser(server, "2001:db8::2").TryLogIn(newEmail, "wrong password"))
}

func TestForwardedAddressIsIgnoredWithoutTrustedProxy(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	failTenLogIns(newForwardedUser(server, "192.0.2.1"), newEmail)

	assertRateLimited(t, newForwardedUser(server, "192.0.2.2").TryLogIn(newEmail, "wrong password"))
}

func TestSixthCodeRequestInAnHourSendsNoEmail(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	anonymous := server.NewAnonymousUser()
	for range 5 {
		anonymous.RequestLoginCode(newEmail)
	}

	assertRateLimited(t, anonymous.TryRequestLoginCode(newEmail))

	assert.Len(t, server.Mailer.ListMessages(), 5)
}

func TestFailedCodesAreLimitedAcrossReplacedCodes(t *testing.T) {
	t.Parallel()
	anonymous := testserver.New(t).NewAnonymousUser()
	for range 10 {
		assertInvalidCode(t, anonymous.TryVerifyLoginCode(newEmail, incorrectCode))
	}

	assertRateLimited(t, anonymous.TryVerifyLoginCode(newEmail, anonymous.RequestLoginCode(newEmail)))
}

func TestFailedPasswordChangesAreLimited(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateUser()

	testserver.RunConcurrently(10, func(int) *testserver.Response { return tryChangePassword(user, new("wrong password")) })

	assertRateLimited(t, tryChangePassword(user, new(testserver.Password)))
}

func TestSignUpsAreLimitedPerIP(t *testing.T) {
	t.Parallel()
	server := testserver.NewWithOptions(t, testserver.Options{
		Configure: func(settings *config.Config) { settings.MaxHourlyAttemptsPerIP = 2 },
	})
	server.TrySignUp(newSignUpRequest("first@example.com")).RequireSuccess()
	server.TrySignUp(newSignUpRequest("second@example.com")).RequireSuccess()

	response := server.TrySignUp(newSignUpRequest(newEmail))

	assertRateLimited(t, response)
	assert.Equal(t, "exceeded the limit of 2 sign-ups per IP address in 60 minutes", response.GetProblem().Detail)
}
