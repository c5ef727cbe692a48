package gym

import (
	"bytes"
	"compress/gzip"
	"context"
	"crypto/sha256"
	"encoding/json"
	"errors"
	"fmt"
	"strings"
	"sync"

	"github.com/google/uuid"

	"matspot/server/api"
)

// EncodedDirectory is an api.GymDirectory that is ready to send.
type EncodedDirectory struct {
	JSON     []byte
	GzipJSON []byte
	// ETag depends on the content alone, so it is equal on every replica.
	ETag string
}

// directoryCache holds the directories of one revision by country code.
type directoryCache struct {
	mutex       sync.Mutex
	revision    uuid.UUID
	directories map[string]EncodedDirectory
}

// GetDirectory returns the listed gyms of countryCode, or all of them when it is empty.
// Between changes to the gyms table it costs one single-row query.
func (s *Service) GetDirectory(ctx context.Context, countryCode string) (EncodedDirectory, error) {
	countryCode = strings.ToUpper(countryCode)
	revision, err := getDirectoryRevision(ctx, s.pool)
	if err != nil {
		return EncodedDirectory{}, err
	}

	// The mutex also covers the rebuild, so that concurrent requests share one.
	cache := &s.directoryCache
	cache.mutex.Lock()
	defer cache.mutex.Unlock()
	if cache.revision != revision {
		cache.revision, cache.directories = revision, map[string]EncodedDirectory{}
	}
	if directory, isCached := cache.directories[countryCode]; isCached {
		return directory, nil
	}

	gyms, err := listDirectoryGyms(ctx, s.pool, countryCode)
	if err != nil {
		return EncodedDirectory{}, fmt.Errorf("list gyms of country %q: %w", countryCode, err)
	}
	directory, err := encodeDirectory(api.GymDirectory{Items: gyms})
	if err != nil {
		return EncodedDirectory{}, fmt.Errorf("encode directory of country %q: %w", countryCode, err)
	}
	cache.directories[countryCode] = directory
	return directory, nil
}

func encodeDirectory(directory api.GymDirectory) (EncodedDirectory, error) {
	content, err := json.Marshal(directory)
	if err != nil {
		return EncodedDirectory{}, err
	}
	var compressed bytes.Buffer
	compressor := gzip.NewWriter(&compressed)
	_, err = compressor.Write(content)
	if err := errors.Join(err, compressor.Close()); err != nil {
		return EncodedDirectory{}, err
	}
	digest := sha256.Sum256(content)
	return EncodedDirectory{JSON: content, GzipJSON: compressed.Bytes(), ETag: fmt.Sprintf(`W/"%x"`, digest[:16])}, nil
}
