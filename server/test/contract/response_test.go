package contract_test

import (
	"bytes"
	"compress/gzip"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

func TestEveryResponseCarriesServerTime(t *testing.T) {
	t.Parallel()
	caller := testserver.New(t).NewAnonymousUser()

	for _, path := range []string{"/healthz", "/me", "/unknown"} {
		assert.Equal(t, "2027-01-04T09:00:00.000Z", caller.SendRequest(http.MethodGet, path, nil).Header.Get("X-Server-Time"), path)
	}
}

func TestUnknownRouteGivesProblemDetails(t *testing.T) {
	t.Parallel()

	response := testserver.New(t).NewAnonymousUser().SendRequest(http.MethodGet, "/dev/emails", nil)

	response.AssertProblem(http.StatusNotFound, api.ErrorCodeNotFound)
}

func TestSmallResponseOfCompressedRouteIsReadable(t *testing.T) {
	t.Parallel()
	caller := testserver.New(t).CreateUser().WithHeader("Accept-Encoding", "gzip")

	response := caller.SendRequest(http.MethodGet, "/me/export", nil)

	reader, err := gzip.NewReader(bytes.NewReader(response.Body))
	require.NoError(t, err)
	body, err := io.ReadAll(reader)
	require.NoError(t, err)
	assert.True(t, json.Valid(body), "body: %s", body)
}
