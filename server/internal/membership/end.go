package membership

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/authz"
	"matspot/server/internal/postgres"
	"matspot/server/internal/realtime"
)

// EndMembership lets userID leave a gym or withdraw a join request, or, as an admin,
// remove a member or reject a request. Ending an ended membership changes nothing.
func (s *Service) EndMembership(ctx context.Context, userID, membershipID uuid.UUID) error {
	return postgres.RunInTx(ctx, s.pool, func(tx *postgres.Tx) error {
		gym, member, err := lockMember(ctx, tx, membershipID)
		if err != nil {
			return err
		}
		isOwnMembership := member.UserID == userID
		if !isOwnMembership {
			if err := authz.RequireAdmin(ctx, tx, userID, gym.ID); err != nil {
				return err
			}
		}
		switch {
		case hasEnded(member.State):
			return nil
		case member.State == api.MembershipStatePending && !isOwnMembership:
			return s.rejectJoinRequest(ctx, tx, gym, member)
		default:
			return s.removeMember(ctx, tx, userID, member)
		}
	})
}

// EndAllMemberships ends the memberships of userID for account deletion, with their future
// bookings and instructor assignments. It locks the user's gyms and then the user, so it must
// be the first write of tx. It returns ErrLastAdmin when a gym has no other admin.
func (s *Service) EndAllMemberships(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error {
	if err := lockUserGyms(ctx, tx, userID); err != nil {
		return err
	}
	if _, err := LockUser(ctx, tx, userID); err != nil {
		return err
	}
	// The user may have joined another gym before the user lock was granted.
	if err := lockUserGyms(ctx, tx, userID); err != nil {
		return err
	}
	memberships, err := listMemberships(ctx, tx, userID, s.clock.Now())
	if err != nil {
		return fmt.Errorf("list memberships of user %s: %w", userID, err)
	}

	gymIDs := make([]uuid.UUID, len(memberships))
	for index, membership := range memberships {
		if membership.IsLastAdmin {
			return ErrLastAdmin
		}
		if err := updateState(ctx, tx, membership.ID, api.MembershipStateRemoved); err != nil {
			return err
		}
		s.publishMembershipChange(tx, userID, membership.GymID)
		gymIDs[index] = membership.GymID
	}
	return s.schedule.RemoveMemberFromSchedule(ctx, tx, userID, gymIDs)
}

// EndGymMemberships revokes the invite codes and ends the memberships of gymID, whose lock
// tx holds. It returns the ids of the users who were active or pending.
func (s *Service) EndGymMemberships(ctx context.Context, tx *postgres.Tx, gymID uuid.UUID) ([]uuid.UUID, error) {
	if err := revokeGymInviteCodes(ctx, tx, gymID); err != nil {
		return nil, err
	}
	userIDs, err := removeGymMemberships(ctx, tx, gymID)
	if err != nil {
		return nil, fmt.Errorf("end memberships of gym %s: %w", gymID, err)
	}
	for _, userID := range userIDs {
		s.publisher.PublishAfterCommit(tx, realtime.UserTopic(userID), realtime.NewMembershipChangedMessage(gymID))
	}
	return userIDs, nil
}

func (s *Service) removeMember(ctx context.Context, tx *postgres.Tx, actorID uuid.UUID, member api.Member) error {
	if err := s.checkNotLastAdmin(ctx, tx, member); err != nil {
		return err
	}
	if err := updateState(ctx, tx, member.ID, api.MembershipStateRemoved); err != nil {
		return err
	}
	if actorID != member.UserID {
		if err := recordRemovalByAdmin(ctx, tx, member.ID, s.clock.Now()); err != nil {
			return err
		}
	}
	s.publishMembershipChange(tx, member.UserID, member.GymID)
	if err := s.schedule.RemoveMemberFromSchedule(ctx, tx, member.UserID, []uuid.UUID{member.GymID}); err != nil {
		return err
	}
	return s.events.WithdrawMembersOnlySignups(ctx, tx, member.UserID, member.GymID)
}
