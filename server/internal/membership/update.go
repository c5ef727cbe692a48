package membership

import (
	"context"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/authz"
	"matspot/server/internal/gymview"
	"matspot/server/internal/postgres"
)

// UpdateMembership changes the state and then the role of membershipID. A value
// that the membership already has changes nothing, so a request can be repeated.
func (s *Service) UpdateMembership(
	ctx context.Context, userID, membershipID uuid.UUID, request api.UpdateMembershipRequest,
) (api.Member, error) {
	return postgres.RunInTxWithResult(ctx, s.pool, func(tx *postgres.Tx) (api.Member, error) {
		gym, member, err := lockMember(ctx, tx, membershipID)
		if err != nil {
			return api.Member{}, err
		}
		if err := authz.RequireAdmin(ctx, tx, userID, gym.ID); err != nil {
			return api.Member{}, err
		}
		if request.State != nil && *request.State != member.State {
			if err := s.changeState(ctx, tx, userID, gym, member, *request.State); err != nil {
				return api.Member{}, err
			}
			member.State = *request.State
		}
		if request.Role != nil && *request.Role != member.Role {
			if err := s.changeRole(ctx, tx, member, *request.Role); err != nil {
				return api.Member{}, err
			}
		}
		member, err = getMember(ctx, tx, membershipID)
		return redactMember(member, api.RoleAdmin), err
	})
}

func (s *Service) changeState(
	ctx context.Context, tx *postgres.Tx, adminID uuid.UUID, gym gymview.LockedGym, member api.Member, newState api.MembershipState,
) error {
	switch {
	case member.State == api.MembershipStatePending && newState == api.MembershipStateActive:
		return s.approveJoinRequest(ctx, tx, gym, member)
	case member.State == api.MembershipStatePending && newState == api.MembershipStateRejected:
		return s.rejectJoinRequest(ctx, tx, gym, member)
	case member.State == api.MembershipStateActive && newState == api.MembershipStateRemoved:
		return s.removeMember(ctx, tx, adminID, member)
	default:
		return ErrStateConflict
	}
}

func (s *Service) changeRole(ctx context.Context, tx *postgres.Tx, member api.Member, newRole api.Role) error {
	if err := s.checkRoleChange(ctx, tx, member, newRole); err != nil {
		return err
	}
	if err := updateRole(ctx, tx, member.ID, newRole); err != nil {
		return err
	}
	s.publishMembershipChange(tx, member.UserID, member.GymID)
	if newRole == api.RoleStudent {
		return s.schedule.UnassignInstructor(ctx, tx, member.UserID, []uuid.UUID{member.GymID})
	}
	return nil
}

func (s *Service) checkRoleChange(ctx context.Context, tx *postgres.Tx, member api.Member, newRole api.Role) error {
	if member.State != api.MembershipStateActive {
		return ErrStateConflict
	}
	if member.GuardianName != nil {
		return ErrChildMustBeStudent
	}
	if newRole != api.RoleAdmin {
		return s.checkNotLastAdmin(ctx, tx, member)
	}
	isVerified, err := authz.IsEmailVerified(ctx, tx, member.UserID)
	if err != nil {
		return err
	}
	if !isVerified {
		return ErrMemberEmailNotVerified
	}
	return nil
}

// checkNotLastAdmin requires that tx holds the lock of the member's gym.
func (s *Service) checkNotLastAdmin(ctx context.Context, tx *postgres.Tx, member api.Member) error {
	membership, err := getMembership(ctx, tx, member.UserID, member.GymID, s.clock.Now())
	if err != nil {
		return err
	}
	if membership.IsLastAdmin {
		return ErrLastAdmin
	}
	return nil
}
