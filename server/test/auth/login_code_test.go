package auth_test

import (
	"context"
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

const (
	newEmail = "new@example.com"
	// incorrectCode cannot equal a generated code, which has only digits.
	incorrectCode = "00000x"
)

func requestGermanLoginCode(user *testserver.User) {
	user.T.Helper()
	request := api.LoginCodeRequest{Email: newEmail, Language: new(api.LanguageDe)}
	user.ReadResponse(user.Client.RequestLoginCode(user.T.Context(), request)).RequireSuccess()
}

func TestFirstCodeSignInCreatesVerifiedAccountWithoutName(t *testing.T) {
	t.Parallel()

	user := testserver.New(t).NewAnonymousUser().SignInWithCode(newEmail).User

	assert.True(t, user.IsEmailVerified)
	assert.False(t, user.HasPassword)
	assert.Empty(t, user.DisplayName)
}

func TestCodeRequestAnswersKnownAndUnknownEmailIdentically(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	user, anonymous := server.CreateUser(), server.NewAnonymousUser()

	for _, email := range []string{user.Email, newEmail} {
		response := anonymous.TryRequestLoginCode(email)

		assert.Equal(t, http.StatusAccepted, response.Status)
		assert.Empty(t, response.Body)
	}
}

func TestLoginCodeEmailUsesRequestedLanguage(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	requestGermanLoginCode(server.NewAnonymousUser())

	assert.Equal(t, "Dein Matspot-Code lautet "+server.GetEmailedCode(newEmail), server.Mailer.ListMessages()[0].Subject)
}

func TestAccountCreatedByCodeTakesLanguageOfTheRequest(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	anonymous := server.NewAnonymousUser()
	requestGermanLoginCode(anonymous)

	result := testserver.Decode[api.AuthResult](anonymous.TryVerifyLoginCode(newEmail, server.GetEmailedCode(newEmail)))

	assert.Equal(t, api.LanguageDe, result.User.Language)
}

func TestLoginCodeIgnoresSeparatorsAndEmailCase(t *testing.T) {
	t.Parallel()
	anonymous := testserver.New(t).NewAnonymousUser()
	code := anonymous.RequestLoginCode(newEmail)

	response := anonymous.TryVerifyLoginCode("New@Example.com", code[:2]+" "+code[2:4]+"-"+code[4:])

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestLoginCodeWorksOnceUnderConcurrentUse(t *testing.T) {
	t.Parallel()
	anonymous := testserver.New(t).NewAnonymousUser()
	code := anonymous.RequestLoginCode(newEmail)

	responses := testserver.RunConcurrently(8, func(int) *testserver.Response { return anonymous.TryVerifyLoginCode(newEmail, code) })

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusUnprocessableEntity: 7}, testserver.CountStatuses(responses))
}

func TestLoginCodeExpiresAfter10Minutes(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	anonymous := server.NewAnonymousUser()
	firstCode, secondCode := anonymous.RequestLoginCode("first@example.com"), anonymous.RequestLoginCode("second@example.com")

	server.Clock.Advance(10*time.Minute - time.Second)
	anonymous.TryVerifyLoginCode("first@example.com", firstCode).RequireSuccess()
	server.Clock.Advance(time.Second)

	assertInvalidCode(t, anonymous.TryVerifyLoginCode("second@example.com", secondCode))
}

func TestLoginCodeWorksOnFifthAttempt(t *testing.T) {
	t.Parallel()
	anonymous := testserver.New(t).NewAnonymousUser()
	code := anonymous.RequestLoginCode(newEmail)
	for range 4 {
		assertInvalidCode(t, anonymous.TryVerifyLoginCode(newEmail, incorrectCode))
	}

	assert.Equal(t, http.StatusOK, anonymous.TryVerifyLoginCode(newEmail, code).Status)
}

func TestLoginCodeIsRefusedAfterFiveWrongAttempts(t *testing.T) {
	t.Parallel()
	anonymous := testserver.New(t).NewAnonymousUser()
	code := anonymous.RequestLoginCode(newEmail)

	testserver.RunConcurrently(5, func(int) *testserver.Response { return anonymous.TryVerifyLoginCode(newEmail, incorrectCode) })

	assertInvalidCode(t, anonymous.TryVerifyLoginCode(newEmail, code))
}

func TestNewLoginCodeReplacesPreviousOne(t *testing.T) {
	t.Parallel()
	anonymous := testserver.New(t).NewAnonymousUser()
	previousCode := anonymous.RequestLoginCode(newEmail)

	code := anonymous.RequestLoginCode(newEmail)

	assertInvalidCode(t, anonymous.TryVerifyLoginCode(newEmail, previousCode))
	anonymous.TryVerifyLoginCode(newEmail, code).RequireSuccess()
}

func TestLoginCodeIsRefusedForAnotherEmail(t *testing.T) {
	t.Parallel()
	anonymous := testserver.New(t).NewAnonymousUser()
	anonymous.RequestLoginCode("other@example.com")

	assertInvalidCode(t, anonymous.TryVerifyLoginCode("other@example.com", anonymous.RequestLoginCode(newEmail)))
}

func TestCodeRequestReportsMailFailure(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.Mailer.SetInterceptor(func(context.Context) error { return errors.New("SMTP server refused the message") })

	response := server.NewAnonymousUser().TryRequestLoginCode(newEmail)

	response.AssertProblem(http.StatusServiceUnavailable, api.ErrorCodeServiceUnavailable)
}
