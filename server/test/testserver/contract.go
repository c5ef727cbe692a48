package testserver

import (
	"bytes"
	"errors"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matspot/server/api"
)

const maxIdleConnections = 100

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := openapi3.NewLoader().LoadFromData(api.Contract)
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(contract)
})

// validatingTransport fails the test on a response that violates the contract or has status 500.
type validatingTransport struct {
	t         testing.TB
	router    routers.Router
	transport http.RoundTripper
}

func newValidatingClient(t testing.TB) *http.Client {
	t.Helper()
	router, err := loadContractRouter()
	require.NoError(t, err)
	transport := &http.Transport{MaxIdleConnsPerHost: maxIdleConnections}
	t.Cleanup(transport.CloseIdleConnections)
	return &http.Client{Transport: validatingTransport{t: t, router: router, transport: transport}}
}

func (v validatingTransport) RoundTrip(request *http.Request) (*http.Response, error) {
	response, err := v.transport.RoundTrip(request)
	if err != nil {
		return nil, err
	}
	body, err := io.ReadAll(response.Body)
	if err := errors.Join(err, response.Body.Close()); err != nil {
		return nil, err
	}
	response.Body = io.NopCloser(bytes.NewReader(body))

	assert.NotEqual(v.t, http.StatusInternalServerError, response.StatusCode, "%s %s", request.Method, request.URL.Path)
	// Web pages and photos have no route in the contract.
	if route, _, err := v.router.FindRoute(request); err == nil && response.Header.Get("Content-Encoding") == "" {
		assert.NoError(v.t, validateResponse(route, response, body), "%s %s", request.Method, request.URL.Path)
	}
	return response, nil
}

func validateResponse(route *routers.Route, response *http.Response, body []byte) error {
	input := &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: response.Request, Route: route},
		Status:                 response.StatusCode,
		Header:                 response.Header,
		Options:                &openapi3filter.Options{IncludeResponseStatus: true},
	}
	return openapi3filter.ValidateResponse(response.Request.Context(), input.SetBodyBytes(body))
}
