package schedule

import (
	"context"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/authz"
	"matspot/server/internal/sessionview"
)

const maxScheduleDayCount = 62

// GetSchedule returns the sessions of gymID between two inclusive gym-local
// dates. The schedule of an unlisted gym is visible to its members only.
func (s *Service) GetSchedule(ctx context.Context, userID, gymID uuid.UUID, params api.GetScheduleParams) (api.Schedule, error) {
	if err := checkDateRange("to_date", params.FromDate.Time, params.ToDate.Time, maxScheduleDayCount); err != nil {
		return api.Schedule{}, err
	}
	location, err := getVisibleGymLocation(ctx, s.reads, userID, gymID)
	if err != nil {
		return api.Schedule{}, err
	}
	return getSchedule(ctx, s.reads, userID, gymID, params, location)
}

// GetSession returns sessionID with the booking of userID. A session of an
// unlisted gym is visible to its members, and to former members who had booked it.
func (s *Service) GetSession(ctx context.Context, userID, sessionID uuid.UUID) (api.Session, error) {
	view, err := sessionview.GetView(ctx, s.pool, userID, sessionID)
	if err != nil {
		return api.Session{}, err
	}
	if !view.IsGymListed && view.ViewerRole == authz.NoRole && view.MyBooking == nil {
		return api.Session{}, sessionview.ErrNotFound
	}
	return view.Session, nil
}

// ListUnassignedSessions returns the future sessions of gymID that have no instructor. userID must be an admin.
func (s *Service) ListUnassignedSessions(
	ctx context.Context, userID, gymID uuid.UUID, params api.ListUnassignedSessionsParams,
) (api.SessionPage, error) {
	if err := authz.RequireAdmin(ctx, s.pool, userID, gymID); err != nil {
		return api.SessionPage{}, err
	}
	return listUnassignedSessionPage(ctx, s.pool, userID, gymID, params, s.clock.Now())
}
