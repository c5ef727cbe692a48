package gym

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/gymview"
	"matspot/server/internal/localtime"
	"matspot/server/internal/optional"
	"matspot/server/internal/postgres"
)

// UpdateGym changes the fields that request contains. A new time zone keeps the
// wall-clock times of future sessions and events.
func (s *Service) UpdateGym(ctx context.Context, userID, gymID uuid.UUID, request api.UpdateGymRequest) (api.Gym, error) {
	return postgres.RunInTxWithResult(ctx, s.pool, func(tx *postgres.Tx) (api.Gym, error) {
		current, err := s.lockGymAsAdmin(ctx, tx, userID, gymID)
		if err != nil {
			return api.Gym{}, err
		}
		profile, err := normalizeProfile(applyUpdate(current, request))
		if err != nil {
			return api.Gym{}, err
		}
		updated, err := updateGym(ctx, tx, profile, s.clock.Now())
		if err != nil {
			return api.Gym{}, err
		}
		s.publishGymChange(tx, gymID)
		return updated, s.propagateChanges(ctx, tx, current, updated)
	})
}

// lockGymAsAdmin locks gymID and returns its profile, provided that userID is its admin.
func (s *Service) lockGymAsAdmin(ctx context.Context, tx *postgres.Tx, userID, gymID uuid.UUID) (api.Gym, error) {
	if _, err := gymview.LockGymAsAdmin(ctx, tx, userID, gymID); err != nil {
		return api.Gym{}, err
	}
	return getVisibleGym(ctx, tx, userID, gymID, s.clock.Now())
}

// propagateChanges applies the settings that affect the gym's sessions, bookings and events.
func (s *Service) propagateChanges(ctx context.Context, tx *postgres.Tx, previous, updated api.Gym) error {
	if !slices.Equal(updated.Disciplines, previous.Disciplines) {
		if err := s.respellDisciplines(ctx, tx, updated); err != nil {
			return err
		}
	}
	if updated.Timezone != previous.Timezone {
		if err := s.changeTimezone(ctx, tx, updated.ID, previous.Timezone, updated.Timezone); err != nil {
			return err
		}
	}
	if updated.RecurringBookingSharePercent != previous.RecurringBookingSharePercent {
		return s.schedule.ApplyRecurringBookingShare(ctx, tx, updated.ID)
	}
	return nil
}

func (s *Service) changeTimezone(ctx context.Context, tx *postgres.Tx, gymID uuid.UUID, oldTimezone, newTimezone string) error {
	oldLocation, err := localtime.LoadLocation(oldTimezone)
	if err != nil {
		return err
	}
	newLocation, err := localtime.LoadLocation(newTimezone)
	if err != nil {
		return err
	}
	if err := s.schedule.ChangeTimezone(ctx, tx, gymID, oldLocation, newLocation); err != nil {
		return err
	}
	return s.events.ChangeTimezone(ctx, tx, gymID, oldLocation, newLocation)
}

func applyUpdate(gym api.Gym, request api.UpdateGymRequest) api.Gym {
	optional.AssignIfPresent(&gym.Name, request.Name)
	optional.AssignIfPresent(&gym.Description, request.Description)
	optional.AssignIfPresent(&gym.Phone, request.Phone)
	optional.AssignIfPresent(&gym.Website, request.Website)
	optional.AssignIfPresent(&gym.Address, request.Address)
	optional.AssignIfPresent(&gym.City, request.City)
	optional.AssignIfPresent(&gym.CountryCode, request.CountryCode)
	optional.AssignIfPresent(&gym.Lat, request.Lat)
	optional.AssignIfPresent(&gym.Lng, request.Lng)
	optional.AssignIfPresent(&gym.Timezone, request.Timezone)
	optional.AssignIfPresent(&gym.Disciplines, request.Disciplines)
	optional.AssignIfPresent(&gym.IsListed, request.IsListed)
	optional.AssignIfPresent(&gym.RecurringBookingSharePercent, request.RecurringBookingSharePercent)
	return gym
}
