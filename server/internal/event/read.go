package event

import (
	"context"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/authz"
	"matspot/server/internal/pagination"
)

// GetEvent returns ErrNotFound for a members-only event unless userID is a member of its gym.
func (s *Service) GetEvent(ctx context.Context, userID, eventID uuid.UUID) (api.Event, error) {
	return getVisibleEvent(ctx, s.pool, userID, eventID)
}

// ListGymEvents returns the events of gymID that userID may see, including cancelled ones.
func (s *Service) ListGymEvents(ctx context.Context, userID, gymID uuid.UUID, params api.ListGymEventsParams) (api.EventPage, error) {
	isPast := params.Period != nil && *params.Period == api.ListPeriodPast
	return listGymEvents(ctx, s.pool, gymID, pageQuery{
		viewerID: userID,
		now:      s.clock.Now(),
		isPast:   isPast,
		page:     pagination.NewRequest(params.Cursor, params.Limit),
	})
}

// ListMyEvents returns the scheduled, unfinished events that userID has signed up for.
func (s *Service) ListMyEvents(ctx context.Context, userID uuid.UUID, page pagination.Request) (api.EventPage, error) {
	return listSignedUpEvents(ctx, s.pool, pageQuery{viewerID: userID, now: s.clock.Now(), page: page})
}

// ListAttendees returns the signed-up users of eventID by name. userID must be staff of its gym.
func (s *Service) ListAttendees(ctx context.Context, userID, eventID uuid.UUID, page pagination.Request) (api.EventAttendeePage, error) {
	event, err := getVisibleEvent(ctx, s.pool, userID, eventID)
	if err != nil {
		return api.EventAttendeePage{}, err
	}
	if _, err := authz.RequireStaff(ctx, s.pool, userID, event.GymID); err != nil {
		return api.EventAttendeePage{}, err
	}
	return listAttendees(ctx, s.pool, getEventKey(event), page)
}
