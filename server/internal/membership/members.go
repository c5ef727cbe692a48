package membership

import (
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/authz"
	"matspot/server/internal/pagination"
)

// ListMembers returns a page of the members of gymID by name. Only admins see
// emails and join requests.
func (s *Service) ListMembers(ctx context.Context, userID, gymID uuid.UUID, params api.ListMembersParams) (api.MemberPage, error) {
	role, err := authz.RequireStaff(ctx, s.pool, userID, gymID)
	if err != nil {
		return api.MemberPage{}, err
	}
	filter := newMemberFilter(gymID, role, params)
	if filter.State == api.MemberStateFilterPending && role != api.RoleAdmin {
		return api.MemberPage{}, authz.ErrForbidden
	}
	page := pagination.NewRequest(params.Cursor, params.Limit)
	after, err := pagination.DecodeCursor(page, pagination.TextKey{})
	if err != nil {
		return api.MemberPage{}, err
	}

	rows, err := listMembers(ctx, s.pool, filter, after, page.QueryLimit())
	if err != nil {
		return api.MemberPage{}, fmt.Errorf("list members of gym %s: %w", gymID, err)
	}
	rows, nextCursor, err := pagination.BuildPage(page, rows, func(row memberRow) pagination.TextKey {
		return pagination.TextKey{Text: row.SortName, ID: row.ID}
	})
	members := make([]api.Member, len(rows))
	for index, row := range rows {
		members[index] = redactMember(row.Member, role)
	}
	return api.MemberPage{Items: members, NextCursor: nextCursor}, err
}

// GetMember returns an active member to the gym's staff, or a pending one to its admins.
func (s *Service) GetMember(ctx context.Context, userID, membershipID uuid.UUID) (api.Member, error) {
	member, err := getMember(ctx, s.pool, membershipID)
	if err != nil {
		return api.Member{}, err
	}
	role, err := authz.RequireStaff(ctx, s.pool, userID, member.GymID)
	if err != nil {
		return api.Member{}, err
	}
	if hasEnded(member.State) {
		return api.Member{}, ErrMembershipNotFound
	}
	if member.State == api.MembershipStatePending && role != api.RoleAdmin {
		return api.Member{}, authz.ErrForbidden
	}
	return redactMember(member, role), nil
}

// ListInstructors returns the active trainers and admins of gymID by name.
func (s *Service) ListInstructors(ctx context.Context, userID, gymID uuid.UUID) (api.InstructorList, error) {
	if _, err := authz.RequireStaff(ctx, s.pool, userID, gymID); err != nil {
		return api.InstructorList{}, err
	}
	instructors, err := listInstructors(ctx, s.pool, gymID)
	if err != nil {
		return api.InstructorList{}, fmt.Errorf("list instructors of gym %s: %w", gymID, err)
	}
	return api.InstructorList{Items: instructors}, nil
}

func newMemberFilter(gymID uuid.UUID, viewerRole api.Role, params api.ListMembersParams) memberFilter {
	filter := memberFilter{GymID: gymID, State: api.MemberStateFilterActive, SearchesEmail: viewerRole == api.RoleAdmin}
	if params.State != nil {
		filter.State = *params.State
	}
	if params.Search != nil {
		filter.SearchTerms = strings.Fields(*params.Search)
	}
	return filter
}

// redactMember removes the email unless an admin views a membership that has not ended.
func redactMember(member api.Member, viewerRole api.Role) api.Member {
	if viewerRole != api.RoleAdmin || hasEnded(member.State) {
		member.Email = nil
	}
	return member
}

func hasEnded(state api.MembershipState) bool {
	return state == api.MembershipStateRejected || state == api.MembershipStateRemoved
}
