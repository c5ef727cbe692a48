package gym

import (
	"context"
	"fmt"
	"strings"

	"matspot/server/api"
	"matspot/server/internal/jsoncache"
)

// GetDirectory returns the api.GymDirectory of countryCode, or of all countries when it is empty.
// Between changes to the gyms table it costs one single-row query.
func (s *Service) GetDirectory(ctx context.Context, countryCode string) (jsoncache.Document, error) {
	countryCode = strings.ToUpper(countryCode)
	revision, err := getDirectoryRevision(ctx, s.pool)
	if err != nil {
		return jsoncache.Document{}, err
	}
	return s.directoryCache.GetDocument(countryCode, revision.String(), func() (any, error) {
		gyms, err := listDirectoryGyms(ctx, s.pool, countryCode)
		if err != nil {
			return nil, fmt.Errorf("list gyms of country %q: %w", countryCode, err)
		}
		return api.GymDirectory{Items: gyms}, nil
	})
}
