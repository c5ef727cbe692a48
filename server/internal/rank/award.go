package rank

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/authz"
	"matspot/server/internal/gymview"
	"matspot/server/internal/localtime"
	"matspot/server/internal/notification"
	"matspot/server/internal/postgres"
	"matspot/server/internal/realtime"
)

// AwardRanks records all awards of request or none, and notifies their recipients. An award of a
// member's current step changes nothing, so a request can be repeated.
func (s *Service) AwardRanks(ctx context.Context, userID, systemID uuid.UUID, request api.AwardRanksRequest) error {
	checkRole := authz.CheckStaff
	if slices.ContainsFunc(request.Awards, func(award api.MemberStep) bool { return award.UserID == userID }) {
		checkRole = authz.CheckAdmin
	}
	return s.editSystem(ctx, userID, systemID, checkRole, func(tx *postgres.Tx, gym gymview.LockedGym, system api.RankSystem) error {
		if err := s.checkAwards(ctx, tx, gym, system, request.AwardedOn.Time, request.Awards); err != nil {
			return err
		}
		newAwards, err := insertAwards(ctx, tx, userID, request, s.clock.Now())
		if err != nil {
			return err
		}
		drafts := map[uuid.UUID]notification.Draft{}
		for _, award := range newAwards {
			s.publishRankChange(tx, gym.ID, realtime.UserTopic(award.UserID))
			drafts[award.UserID] = notification.RankAwarded{
				GymName:     gym.Name,
				Discipline:  system.Discipline,
				RankName:    system.Ranks[findRankIndex(system, award.RankID)].Name,
				StripeCount: award.StripeCount,
			}
		}
		delete(drafts, userID)
		s.publishRankChange(tx, gym.ID, realtime.GymStaffTopic(gym.ID))
		return s.notifications.CreateIndividualNotifications(ctx, tx, drafts)
	})
}

// SetExistingRank records a step that a member already holds, without a notification. For the
// member's current step it replaces awarded_on and earlier_class_count.
func (s *Service) SetExistingRank(ctx context.Context, userID, systemID uuid.UUID, request api.ExistingRankRequest) error {
	return s.editSystem(ctx, userID, systemID, authz.CheckAdmin, func(tx *postgres.Tx, gym gymview.LockedGym, system api.RankSystem) error {
		step := api.MemberStep{UserID: request.UserID, RankID: request.RankID, StripeCount: request.StripeCount}
		if err := s.checkAwards(ctx, tx, gym, system, request.AwardedOn.Time, []api.MemberStep{step}); err != nil {
			return err
		}
		s.publishRankChange(tx, gym.ID, realtime.GymStaffTopic(gym.ID), realtime.UserTopic(request.UserID))
		return upsertExistingRank(ctx, tx, request, s.clock.Now())
	})
}

// DeleteAward undoes awardID, so that its member's next highest award becomes current.
func (s *Service) DeleteAward(ctx context.Context, userID, awardID uuid.UUID) error {
	gymID, memberID, err := getAwardKeys(ctx, s.pool, awardID)
	if err != nil {
		return err
	}
	return s.editGym(ctx, userID, gymID, authz.CheckAdmin, func(tx *postgres.Tx, _ gymview.LockedGym) error {
		s.publishRankChange(tx, gymID, realtime.GymStaffTopic(gymID), realtime.UserTopic(memberID))
		return deleteAward(ctx, tx, awardID)
	})
}

func (s *Service) checkAwards(
	ctx context.Context, tx *postgres.Tx, gym gymview.LockedGym, system api.RankSystem, awardedOn time.Time, steps []api.MemberStep,
) error {
	if awardedOn.After(localtime.GetDate(s.clock.Now(), gym.Location)) {
		return ErrFutureAwardDate
	}
	var userIDs []uuid.UUID
	for _, step := range steps {
		if slices.Contains(userIDs, step.UserID) {
			return ErrRepeatedRecipient
		}
		userIDs = append(userIDs, step.UserID)
	}
	beltsByUserID, err := getBeltsByUserID(ctx, tx, system, userIDs)
	if err != nil {
		return err
	}
	if len(beltsByUserID) < len(userIDs) {
		return ErrRecipientNotMember
	}
	for _, step := range steps {
		if err := checkStep(system, beltsByUserID[step.UserID], step); err != nil {
			return err
		}
	}
	return nil
}

// checkStep verifies that step exists in system and is not below currentBelt, which may be nil.
func checkStep(system api.RankSystem, currentBelt *api.Belt, step api.MemberStep) error {
	rankIndex := findRankIndex(system, step.RankID)
	switch {
	case rankIndex < 0:
		return ErrUnknownRank
	case step.StripeCount > system.Ranks[rankIndex].MaxStripeCount:
		return ErrTooManyStripes
	case currentBelt != nil && isBelowBelt(system, step, *currentBelt):
		return ErrHigherRankHeld
	default:
		return nil
	}
}

func isBelowBelt(system api.RankSystem, step api.MemberStep, belt api.Belt) bool {
	if step.RankID == belt.RankID {
		return step.StripeCount < belt.StripeCount
	}
	return findRankIndex(system, step.RankID) < findRankIndex(system, belt.RankID)
}

func findRankIndex(system api.RankSystem, rankID uuid.UUID) int {
	return slices.IndexFunc(system.Ranks, func(rank api.Rank) bool { return rank.ID == rankID })
}
