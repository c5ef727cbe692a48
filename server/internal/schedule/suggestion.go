package schedule

import (
	"context"
	"time"

	"github.com/google/uuid"

	"matspot/server/api"
)

const (
	suggestionPeriod             = 4 * 7 * 24 * time.Hour
	suggestionMinAttendanceCount = 2
)

// GetSuggestedSession returns the next session that userID has not booked, among the templates
// that they attended at least suggestionMinAttendanceCount times within suggestionPeriod.
func (s *Service) GetSuggestedSession(ctx context.Context, userID uuid.UUID) (api.SuggestedSession, error) {
	session, err := findSuggestedSession(ctx, s.pool, userID, s.clock.Now())
	return api.SuggestedSession{Session: session}, err
}
