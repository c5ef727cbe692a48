package jsoncache

import (
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// getJSON returns the cached JSON, which is that of currentValue after a load.
func getJSON(t *testing.T, cache *Cache, key, revision string, currentValue int) string {
	t.Helper()
	document, err := cache.GetDocument(key, revision, func() (any, error) { return currentValue, nil })
	require.NoError(t, err)
	return string(document.JSON)
}

func TestSameRevisionIsNotLoadedAgain(t *testing.T) {
	t.Parallel()
	var cache Cache
	getJSON(t, &cache, "DE", "a", 1)

	assert.Equal(t, "1", getJSON(t, &cache, "DE", "a", 2))
}

func TestNewRevisionIsLoaded(t *testing.T) {
	t.Parallel()
	var cache Cache
	getJSON(t, &cache, "DE", "a", 1)

	assert.Equal(t, "2", getJSON(t, &cache, "DE", "b", 2))
}

func TestLoadThatStartedAfterTheCallIsReused(t *testing.T) {
	t.Parallel()
	cache := Cache{entries: map[string]entry{
		"DE": {document: Document{JSON: []byte("1")}, revision: "a", loadStartTime: time.Now().Add(time.Hour)},
	}}

	assert.Equal(t, "1", getJSON(t, &cache, "DE", "b", 2))
}

func TestEachKeyHasItsOwnDocument(t *testing.T) {
	t.Parallel()
	var cache Cache
	getJSON(t, &cache, "DE", "a", 1)

	assert.Equal(t, "2", getJSON(t, &cache, "BR", "a", 2))
}

func TestFailedLoadIsRetried(t *testing.T) {
	t.Parallel()
	var cache Cache
	_, err := cache.GetDocument("DE", "a", func() (any, error) { return nil, errors.New("load failed") })
	require.Error(t, err)

	assert.Equal(t, "2", getJSON(t, &cache, "DE", "a", 2))
}
