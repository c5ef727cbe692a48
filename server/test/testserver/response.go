package testserver

import (
	"encoding/json"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matspot/server/api"
)

// Response is a fully read HTTP response. Status is 0 when Err reports a transport failure.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	Err    error

	t testing.TB
}

// Decode requires a 2xx response and returns its JSON body.
func Decode[Body any](response *Response) Body {
	response.t.Helper()
	response.RequireSuccess()
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// IsSuccess reports whether the status is 2xx.
func (r *Response) IsSuccess() bool {
	return r.Status >= http.StatusOK && r.Status < http.StatusMultipleChoices
}

// RequireSuccess stops the test unless the status is 2xx.
func (r *Response) RequireSuccess() {
	r.t.Helper()
	require.NoError(r.t, r.Err)
	require.True(r.t, r.IsSuccess(), "expected a 2xx status, got %d: %s", r.Status, r.Body)
}

// GetProblem returns the problem details, or the zero value for any other response.
func (r *Response) GetProblem() api.Problem {
	r.t.Helper()
	var problem api.Problem
	if r.Header.Get("Content-Type") == "application/problem+json" {
		assert.NoError(r.t, json.Unmarshal(r.Body, &problem))
	}
	return problem
}

// AssertProblem asserts the status and error code of a refusal.
func (r *Response) AssertProblem(expectedStatus int, expectedCode api.ErrorCode) {
	r.t.Helper()
	if assert.NoError(r.t, r.Err) && assert.Equal(r.t, expectedStatus, r.Status, "%s", r.Body) {
		assert.Equal(r.t, expectedCode, r.GetProblem().Code, "%s", r.Body)
	}
}

// AssertFieldError asserts a 422 response that reports expectedCode for field.
func (r *Response) AssertFieldError(field string, expectedCode api.FieldErrorCode) {
	r.t.Helper()
	r.AssertProblem(http.StatusUnprocessableEntity, api.ErrorCodeValidationFailed)
	assert.Equal(r.t, expectedCode, r.GetFieldErrorCodes()[field], "field %s in %s", field, r.Body)
}

// GetFieldErrorCodes returns the error code of each rejected field.
func (r *Response) GetFieldErrorCodes() map[string]api.FieldErrorCode {
	r.t.Helper()
	codeByField := map[string]api.FieldErrorCode{}
	if fieldErrors := r.GetProblem().Errors; fieldErrors != nil {
		for _, fieldError := range *fieldErrors {
			codeByField[fieldError.Field] = fieldError.Code
		}
	}
	return codeByField
}
