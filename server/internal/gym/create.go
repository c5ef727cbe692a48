package gym

import (
	"context"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/authz"
	"matspot/server/internal/membership"
	"matspot/server/internal/optional"
	"matspot/server/internal/postgres"
)

const maxGymsPerCreator = 20

// CreateGym creates an unlisted gym with userID, whose email must be verified, as its admin.
func (s *Service) CreateGym(ctx context.Context, userID uuid.UUID, request api.CreateGymRequest) (api.Gym, error) {
	profile, err := normalizeProfile(newProfile(request))
	if err != nil {
		return api.Gym{}, err
	}
	return postgres.RunInTxWithResult(ctx, s.pool, func(tx *postgres.Tx) (api.Gym, error) {
		if err := checkCreator(ctx, tx, userID); err != nil {
			return api.Gym{}, err
		}
		gym, err := insertGym(ctx, tx, userID, profile, s.clock.Now())
		if err != nil {
			return api.Gym{}, err
		}
		return gym, s.memberships.AddFirstAdmin(ctx, tx, userID, gym.ID)
	})
}

func newProfile(request api.CreateGymRequest) api.Gym {
	gym := api.Gym{
		Name:        request.Name,
		Address:     request.Address,
		City:        request.City,
		CountryCode: request.CountryCode,
		Lat:         request.Lat,
		Lng:         request.Lng,
		Timezone:    request.Timezone,
		Disciplines: request.Disciplines,
	}
	optional.AssignIfPresent(&gym.Description, request.Description)
	optional.AssignIfPresent(&gym.Phone, request.Phone)
	optional.AssignIfPresent(&gym.Website, request.Website)
	return gym
}

func checkCreator(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error {
	if _, err := membership.LockUser(ctx, tx, userID); err != nil {
		return err
	}
	if err := authz.RequireVerifiedEmail(ctx, tx, userID); err != nil {
		return err
	}
	gymCount, err := countCreatedGyms(ctx, tx, userID)
	if err != nil {
		return err
	}
	if gymCount >= maxGymsPerCreator {
		return ErrGymLimitReached
	}
	return nil
}
