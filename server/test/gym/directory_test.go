package gym_test

import (
	"bytes"
	"compress/gzip"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

func tryGetDirectory(user *testserver.User, params api.GetGymDirectoryParams) *testserver.Response {
	return user.ReadResponse(user.Client.GetGymDirectory(user.T.Context(), &params))
}

func listGymNames(user *testserver.User, params api.GetGymDirectoryParams) []string {
	user.T.Helper()
	var names []string
	for _, gym := range testserver.Decode[api.GymDirectory](tryGetDirectory(user, params)).Items {
		names = append(names, gym.Name)
	}
	return names
}

// getRevalidationParams downloads the directory and returns the parameters that revalidate it.
func getRevalidationParams(user *testserver.User) api.GetGymDirectoryParams {
	return api.GetGymDirectoryParams{IfNoneMatch: new(tryGetDirectory(user, api.GetGymDirectoryParams{}).Header.Get("ETag"))}
}

func TestDirectoryHasOnlyListedOpenGyms(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.CreateGymWithOptions(testserver.GymOptions{Name: "Listed", IsListed: true})
	server.CreateGymWithOptions(testserver.GymOptions{Name: "Unlisted"})
	server.CreateGymWithOptions(testserver.GymOptions{Name: "Closed", IsListed: true}).Close()

	assert.Equal(t, []string{"Listed"}, listGymNames(server.CreateUser(), api.GetGymDirectoryParams{}))
}

func TestDirectoryFiltersByCountryInAnyCase(t *testing.T) {
	t.Parallel()
	server := testserver.New(t)
	server.CreateGymWithOptions(testserver.GymOptions{Name: "Berlin", IsListed: true})
	gym := server.CreateGymWithOptions(testserver.GymOptions{Name: "Rio", IsListed: true})
	gym.Update(api.UpdateGymRequest{CountryCode: new("br")})

	assert.Equal(t, []string{"Rio"}, listGymNames(gym.Admin, api.GetGymDirectoryParams{CountryCode: new("BR")}))
	assert.Equal(t, []string{"Berlin"}, listGymNames(gym.Admin, api.GetGymDirectoryParams{CountryCode: new("de")}))
}

func TestDirectoryETagSurvivesChangesOutsideTheDirectory(t *testing.T) {
	t.Parallel()
	gym := testserver.New(t).CreateGymWithOptions(testserver.GymOptions{IsListed: true})
	params := getRevalidationParams(gym.Admin)

	gym.Update(api.UpdateGymRequest{Description: new("Open since 1998")})
	gym.Server.CreateGym()

	assert.Equal(t, http.StatusNotModified, tryGetDirectory(gym.Admin, params).Status)
}

func TestDirectoryShowsAChangeMadeByAnotherReplica(t *testing.T) {
	t.Parallel()
	gym := testserver.New(t).CreateGymWithOptions(testserver.GymOptions{IsListed: true})
	params := getRevalidationParams(gym.Admin)

	gym.Server.ExecSQL(`UPDATE gyms SET name = 'Renamed'`)

	assert.Equal(t, []string{"Renamed"}, listGymNames(gym.Admin, params))
}

func TestDirectoryIsCompressedWhenTheClientAcceptsGzip(t *testing.T) {
	t.Parallel()
	user := testserver.New(t).CreateGymWithOptions(testserver.GymOptions{IsListed: true}).Admin

	compressed := tryGetDirectory(user.WithHeader("Accept-Encoding", "gzip"), api.GetGymDirectoryParams{})
	uncompressed := tryGetDirectory(user.WithHeader("Accept-Encoding", "identity"), api.GetGymDirectoryParams{})

	reader, err := gzip.NewReader(bytes.NewReader(compressed.Body))
	require.NoError(t, err)
	content, err := io.ReadAll(reader)
	require.NoError(t, err)
	assert.JSONEq(t, string(uncompressed.Body), string(content))
}
