package event

import (
	"context"
	"fmt"
	"time"

	"matspot/server/api"
	"matspot/server/internal/jsoncache"
)

const openEventRangeDays = 180

// ListOpenEvents returns the api.OpenEventList of the unfinished open events that start within 180 days.
func (s *Service) ListOpenEvents(ctx context.Context) (jsoncache.Document, error) {
	transactionID, err := getOpenEventRevision(ctx, s.pool)
	if err != nil {
		return jsoncache.Document{}, err
	}
	// Events start and end at whole minutes, so the time changes the list only once a minute.
	minute := s.clock.Now().Truncate(time.Minute)
	revision := fmt.Sprintf("%s/%d", transactionID, minute.Unix())

	return s.openEventCache.GetDocument("", revision, func() (any, error) {
		events, err := listOpenEvents(ctx, s.pool, minute, minute.AddDate(0, 0, openEventRangeDays))
		return api.OpenEventList{Items: events}, err
	})
}
