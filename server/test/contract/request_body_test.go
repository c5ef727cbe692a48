package contract_test

import (
	"bytes"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"matspot/server/api"
)

func TestMalformedBodyIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for operationID, operation := range loadOperations(t) {
		if operation.definition.RequestBody == nil {
			continue
		}
		for _, body := range []string{"{", "[]", "null", `"text"`, "{} {}", "\xff\x00", `{"a":` + strings.Repeat("[", 20_000)} {
			response := f.caller.SendRequest(operation.method, operation.formatURL(rawRequest{id: f.ID.String()}), []byte(body))

			assert.Equal(t, api.ErrorCodeMalformedRequest, response.GetProblem().Code, "%s with body %.20q", operationID, body)
		}
	}
}

func TestJSONBodyLimitIs256KB(t *testing.T) {
	t.Parallel()
	caller := newFixture(t).caller
	largestBody := append(bytes.Repeat([]byte(" "), 256<<10-2), "{}"...)

	caller.SendRequest(http.MethodPatch, "/me", largestBody).RequireSuccess()
	response := caller.SendRequest(http.MethodPatch, "/me", append(largestBody, ' '))

	response.AssertProblem(http.StatusRequestEntityTooLarge, api.ErrorCodePayloadTooLarge)
	assert.Contains(t, response.GetProblem().Detail, "256 KB")
}

func TestAuthenticationPrecedesValidation(t *testing.T) {
	t.Parallel()

	response := newFixture(t).createActor(anonymous).SendRequest(http.MethodPatch, "/me", []byte("{"))

	response.AssertProblem(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestRepeatedKeyCannotBypassValidation(t *testing.T) {
	t.Parallel()

	response := newFixture(t).caller.SendRequest(http.MethodPatch, "/me", []byte(`{"language": "de", "language": "xx"}`))

	response.AssertFieldError("language", api.FieldErrorCodeInvalid)
}

func TestValuePastDocumentedLimitIsRefusedWithThatLimit(t *testing.T) {
	t.Parallel()
	f, operations := newFixture(t), loadOperations(t)

	for _, testCase := range []struct {
		operationID, field string
		value              any
		expectedLimit      string
	}{
		{"updateAccount", "display_name", strings.Repeat("x", 101), "100"},
		{"createEvent", "title", strings.Repeat("x", 101), "100"},
		{"createEvent", "description", strings.Repeat("x", 5001), "5000"},
		{"createEvent", "capacity", 10_001, "10000"},
		{"createSession", "capacity", 0, "1"},
		{"createSession", "capacity", 501, "500"},
		{"createSession", "duration_min", 4, "5"},
		{"createSession", "duration_min", 721, "720"},
		{"createGym", "disciplines", make([]string, 51), "50"},
		{"submitAttendanceMarks", "marks", make([]api.AttendanceMark, 501), "500"},
	} {
		operation := operations[testCase.operationID]

		response := operation.sendRequest(f.caller, operation.buildValidRequest(f).withProperty(testCase.field, testCase.value))

		assert.Regexp(t, "^"+testCase.field+": .* "+testCase.expectedLimit+"$", response.GetProblem().Detail)
	}
}
