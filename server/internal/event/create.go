package event

import (
	"context"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/gymview"
	"matspot/server/internal/postgres"
)

// CreateEvent creates an event at gymID. userID must be an admin of that gym.
func (s *Service) CreateEvent(ctx context.Context, userID, gymID uuid.UUID, request api.CreateEventRequest) (api.Event, error) {
	return postgres.RunInTxWithResult(ctx, s.pool, func(tx *postgres.Tx) (api.Event, error) {
		gym, err := gymview.LockGymAsAdmin(ctx, tx, userID, gymID)
		if err != nil {
			return api.Event{}, err
		}
		now := s.clock.Now().In(gym.Location)
		emptyEvent := api.Event{ID: uuid.New(), GymID: gymID, State: api.EventStateScheduled, StartsAt: now, EndsAt: now}
		event, err := applyUpdate(emptyEvent, api.UpdateEventRequest{
			Type:        &request.Type,
			Title:       &request.Title,
			Description: request.Description,
			PriceNote:   request.PriceNote,
			StartDate:   &request.StartDate,
			StartTime:   &request.StartTime,
			EndDate:     &request.EndDate,
			EndTime:     &request.EndTime,
			Capacity:    request.Capacity,
			IsOpen:      &request.IsOpen,
		})
		if err != nil {
			return api.Event{}, err
		}
		if err := checkStartTime(event, now); err != nil {
			return api.Event{}, err
		}
		if err := checkEndTime(event, now); err != nil {
			return api.Event{}, err
		}

		if err := upsertEvent(ctx, tx, event); err != nil {
			return api.Event{}, err
		}
		s.publishEventChange(tx, getEventKey(event))
		return getVisibleEvent(ctx, tx, userID, event.ID)
	})
}
