package auth_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

func TestSignUpCreatesUnverifiedSignedInAccount(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	result := testserver.Decode[api.AuthResult](server.TrySignUp(newSignUpRequest("ana@example.com")))

	assert.Equal(t, api.User{
		ID:                          result.User.ID,
		Email:                       "ana@example.com",
		DisplayName:                 "Ana Souza",
		HasPassword:                 true,
		Language:                    api.LanguageEn,
		MutedNotificationCategories: []api.NotificationCategory{},
		ReminderLeadMin:             180,
		CreatedAt:                   server.Clock.Now(),
	}, server.NewUser(result).GetAccount())
}

func TestSignUpRefusesExistingEmailInAnotherCase(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.CreateUserWithOptions(testserver.UserOptions{Email: "ana@example.com"})

	response := server.TrySignUp(newSignUpRequest(" Ana@Example.COM "))

	response.AssertProblem(http.StatusConflict, api.ErrorCodeEmailTaken)
}

func TestConcurrentSignUpsCreateOneAccount(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	responses := testserver.RunConcurrently(8, func(int) *testserver.Response {
		return server.TrySignUp(newSignUpRequest("ana@example.com"))
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 7}, testserver.CountStatuses(responses))
}

func TestSignUpReportsEveryInvalidField(t *testing.T) {
	t.Parallel()

	response := testserver.New(t).TrySignUp(api.SignUpRequest{Email: "ana", Password: "1234567", DisplayName: "  "})

	assert.Equal(t, map[string]api.FieldErrorCode{
		"email":        api.FieldErrorCodeInvalid,
		"password":     api.FieldErrorCodeTooShort,
		"display_name": api.FieldErrorCodeRequired,
	}, response.GetFieldErrorCodes())
}

func TestSignUpRefusesAnythingButOneBareAddress(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)

	for _, email := range []string{
		"ana@example", "ana@@example.com", "ana souza@example.com", "Ana <ana@example.com>", "ana@[127.0.0.1]",
		"ana@example.com,ben@example.com", "ana@example.com\r\nBcc: ben@example.com",
	} {
		server.TrySignUp(newSignUpRequest(email)).AssertFieldError("email", api.FieldErrorCodeInvalid)
	}
}

func TestSignUpRefusesPasswordOver72Bytes(t *testing.T) {
	t.Parallel()
	request := newSignUpRequest("ana@example.com")
	request.Password = strings.Repeat("ü", 37)

	testserver.New(t).TrySignUp(request).AssertFieldError("password", api.FieldErrorCodeTooLong)
}
