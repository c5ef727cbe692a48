package membership_test

import (
	"encoding/base64"
	"html"
	"net/http"
	"strings"
	"testing"

	"github.com/skip2/go-qrcode"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

func getJoinPage(visitor *testserver.User, code string) string {
	visitor.T.Helper()
	response := visitor.SendRequest(http.MethodGet, "/join/"+code, nil)
	response.RequireSuccess()
	return html.UnescapeString(string(response.Body))
}

func TestJoinPageShowsTheCodeAndLinksToTheApp(t *testing.T) {
	t.Parallel()
	page := getJoinPage(testserver.New(t).NewAnonymousUser(), "k7pm-42qx")

	assert.Contains(t, page, "K7PM-42QX")
	assert.Contains(t, page, `href="matspot://join/K7PM42QX"`)
}

func TestJoinPageQRCodeHoldsThePublicAddress(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	expectedImage, err := qrcode.Encode(strings.Replace(server.URL, "http:", "https:", 1)+"/join/K7PM42QX", qrcode.Medium, -16)
	require.NoError(t, err)

	page := getJoinPage(server.NewAnonymousUser().WithHeader("X-Forwarded-Proto", "https"), "K7PM42QX")

	assert.Contains(t, page, "data:image/png;base64,"+base64.StdEncoding.EncodeToString(expectedImage))
}

func TestJoinPageIsTheSameForAValidAndAnUnknownCode(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	code := server.CreateGym().CreateInviteCode(api.CreateInviteCodeRequest{}).Code
	pageOfValidCode := getJoinPage(server.NewAnonymousUser(), code)

	server.ExecSQL(`DELETE FROM invite_codes`)

	assert.Equal(t, pageOfValidCode, getJoinPage(server.NewAnonymousUser(), code))
}

func TestJoinPageDoesNotEchoAMalformedCode(t *testing.T) {
	t.Parallel()
	response := testserver.New(t).NewAnonymousUser().SendRequest(http.MethodGet, "/join/%3Cb%3Ehello", nil)

	assert.Equal(t, http.StatusNotFound, response.Status)
	assert.NotContains(t, strings.ToLower(string(response.Body)), "hello")
}
