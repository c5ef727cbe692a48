package rank

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/authz"
	"matspot/server/internal/gymview"
	"matspot/server/internal/postgres"
	"matspot/server/internal/realtime"
)

const maxSystemsPerGym = 20

// ListSystems returns the rank systems and rank settings of gymID to its staff.
func (s *Service) ListSystems(ctx context.Context, userID, gymID uuid.UUID) (api.RankSystemList, error) {
	if _, err := authz.RequireStaff(ctx, s.pool, userID, gymID); err != nil {
		return api.RankSystemList{}, err
	}
	systems, err := listSystems(ctx, s.pool, gymID)
	if err != nil {
		return api.RankSystemList{}, err
	}
	settings, err := getSettings(ctx, s.pool, gymID)
	return api.RankSystemList{Items: systems, Settings: settings}, err
}

// UpdateSettings replaces the rank settings of gymID.
func (s *Service) UpdateSettings(ctx context.Context, userID, gymID uuid.UUID, settings api.RankSettings) error {
	return s.editGym(ctx, userID, gymID, authz.CheckAdmin, func(tx *postgres.Tx, _ gymview.LockedGym) error {
		s.publishRankChange(tx, gymID, realtime.GymTopic(gymID))
		return updateSettings(ctx, tx, gymID, settings)
	})
}

// CreateSystem adds a rank system to gymID.
func (s *Service) CreateSystem(ctx context.Context, userID, gymID uuid.UUID, request api.RankSystemRequest) (system api.RankSystem, err error) {
	err = s.editGym(ctx, userID, gymID, authz.CheckAdmin, func(tx *postgres.Tx, gym gymview.LockedGym) error {
		systems, err := listSystems(ctx, tx, gymID)
		if err != nil {
			return err
		}
		if len(systems) >= maxSystemsPerGym {
			return ErrSystemLimitReached
		}
		system, err = s.saveSystem(ctx, tx, gym, api.RankSystem{ID: uuid.New()}, request)
		return err
	})
	return system, err
}

// ReplaceSystem replaces the fields and ranks of systemID. It returns ErrRankInUse when request
// omits a rank or stripe that has been awarded.
func (s *Service) ReplaceSystem(ctx context.Context, userID, systemID uuid.UUID, request api.RankSystemRequest) (system api.RankSystem, err error) {
	err = s.editSystem(ctx, userID, systemID, authz.CheckAdmin, func(tx *postgres.Tx, gym gymview.LockedGym, current api.RankSystem) (err error) {
		system, err = s.saveSystem(ctx, tx, gym, current, request)
		return err
	})
	return system, err
}

// DeleteSystem deletes systemID, or returns ErrRankInUse when one of its ranks has been awarded.
func (s *Service) DeleteSystem(ctx context.Context, userID, systemID uuid.UUID) error {
	return s.editSystem(ctx, userID, systemID, authz.CheckAdmin, func(tx *postgres.Tx, gym gymview.LockedGym, system api.RankSystem) error {
		if err := checkRankChanges(system.Ranks, nil); err != nil {
			return err
		}
		s.publishRankChange(tx, gym.ID, realtime.GymTopic(gym.ID))
		return deleteSystem(ctx, tx, systemID)
	})
}

// editSystem is editGym for the gym of systemID. It reads the system again under the lock.
func (s *Service) editSystem(
	ctx context.Context, userID, systemID uuid.UUID, checkRole func(api.Role) error, edit func(*postgres.Tx, gymview.LockedGym, api.RankSystem) error,
) error {
	unlockedSystem, err := getSystem(ctx, s.pool, systemID)
	if err != nil {
		return err
	}
	return s.editGym(ctx, userID, unlockedSystem.GymID, checkRole, func(tx *postgres.Tx, gym gymview.LockedGym) error {
		system, err := getSystem(ctx, tx, systemID)
		if err != nil {
			return err
		}
		return edit(tx, gym, system)
	})
}

func (s *Service) saveSystem(
	ctx context.Context, tx *postgres.Tx, gym gymview.LockedGym, current api.RankSystem, request api.RankSystemRequest,
) (api.RankSystem, error) {
	// A system keeps counting a discipline that the gym no longer offers.
	request, err := normalizeDisciplines(request, slices.Concat(gym.Disciplines, current.CountedDisciplines))
	if err != nil {
		return api.RankSystem{}, err
	}
	if err := checkRankChanges(current.Ranks, request.Ranks); err != nil {
		return api.RankSystem{}, err
	}
	if err := upsertSystem(ctx, tx, gym.ID, current.ID, request); err != nil {
		return api.RankSystem{}, err
	}
	s.publishRankChange(tx, gym.ID, realtime.GymTopic(gym.ID))
	return getSystem(ctx, tx, current.ID)
}

// normalizeDisciplines spells the disciplines of request as knownDisciplines does, and makes the
// system's own discipline the first counted one.
func normalizeDisciplines(request api.RankSystemRequest, knownDisciplines []string) (api.RankSystemRequest, error) {
	ownDiscipline, isFound := gymview.FindDiscipline(knownDisciplines, request.Discipline)
	if !isFound {
		return request, newUnknownDisciplineError("discipline")
	}
	countedDisciplines := []string{ownDiscipline}
	for _, name := range request.CountedDisciplines {
		discipline, isFound := gymview.FindDiscipline(knownDisciplines, name)
		if !isFound {
			return request, newUnknownDisciplineError("counted_disciplines")
		}
		if !slices.Contains(countedDisciplines, discipline) {
			countedDisciplines = append(countedDisciplines, discipline)
		}
	}
	request.Discipline, request.CountedDisciplines = ownDiscipline, countedDisciplines
	return request, nil
}

// checkRankChanges verifies that definitions refer only to currentRanks and keep every awarded step.
func checkRankChanges(currentRanks []api.Rank, definitions []api.RankDefinition) error {
	omittedRanks := map[uuid.UUID]api.Rank{}
	for _, rank := range currentRanks {
		omittedRanks[rank.ID] = rank
	}
	for _, definition := range definitions {
		if definition.ID == nil {
			continue
		}
		rank, isKnown := omittedRanks[*definition.ID]
		if !isKnown {
			return ErrInvalidRankIDs
		}
		if rank.MaxAwardedStripeCount != nil && *rank.MaxAwardedStripeCount > definition.MaxStripeCount {
			return ErrRankInUse
		}
		delete(omittedRanks, rank.ID)
	}
	for _, rank := range omittedRanks {
		if rank.MaxAwardedStripeCount != nil {
			return ErrRankInUse
		}
	}
	return nil
}
