package rank

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/authz"
	"matspot/server/internal/pagination"
)

// ListMyRanks returns the ranks of userID at every gym, including gyms that the user has left.
func (s *Service) ListMyRanks(ctx context.Context, userID uuid.UUID) ([]api.MemberRank, error) {
	return listMemberRanks(ctx, s.pool, userID, userID, s.clock.Now())
}

// ListMemberRanks returns a member's ranks at the gym of membershipID to its staff.
func (s *Service) ListMemberRanks(ctx context.Context, userID, membershipID uuid.UUID) ([]api.MemberRank, error) {
	member, err := s.memberships.GetMember(ctx, userID, membershipID)
	if err != nil {
		return nil, err
	}
	ranks, err := listMemberRanks(ctx, s.pool, userID, member.UserID, s.clock.Now())
	return slices.DeleteFunc(ranks, func(rank api.MemberRank) bool { return rank.GymID != member.GymID }), err
}

// ListGradingCandidates returns, by name, the active members of gymID who meet both requirements of
// their next step. A member appears once per rank system.
func (s *Service) ListGradingCandidates(ctx context.Context, userID, gymID uuid.UUID, page pagination.Request) (api.GradingCandidatePage, error) {
	if _, err := authz.RequireStaff(ctx, s.pool, userID, gymID); err != nil {
		return api.GradingCandidatePage{}, err
	}
	afterKey, err := pagination.DecodeCursor(page, pagination.TextKey{})
	if err != nil {
		return api.GradingCandidatePage{}, err
	}
	rows, err := listGradingCandidates(ctx, s.pool, gymID, s.clock.Now(), afterKey, page.QueryLimit())
	if err != nil {
		return api.GradingCandidatePage{}, err
	}
	rows, nextCursor, err := pagination.BuildPage(page, rows, func(row candidateRow) pagination.TextKey {
		return pagination.TextKey{Text: row.SortName, ID: row.AwardID}
	})
	result := api.GradingCandidatePage{Items: make([]api.GradingCandidate, len(rows)), NextCursor: nextCursor}
	for index, row := range rows {
		result.Items[index], result.TotalCount = row.GradingCandidate, row.TotalCount
	}
	return result, err
}
