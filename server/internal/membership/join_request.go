package membership

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/gymview"
	"matspot/server/internal/notification"
	"matspot/server/internal/postgres"
	"matspot/server/internal/ratelimit"
)

// joinRequestRule limits how often one user can notify the admins of one gym.
var joinRequestRule = ratelimit.Rule{Name: "join requests per user and gym", MaxAttempts: 10, Window: 24 * time.Hour}

// CreateJoinRequest creates a pending membership at the listed gym gymID and notifies its admins.
func (s *Service) CreateJoinRequest(ctx context.Context, userID, gymID uuid.UUID) (api.Membership, error) {
	if err := s.limiter.ConsumeAttempt(ctx, joinRequestRule.NewCounter(userID.String(), gymID.String())); err != nil {
		return api.Membership{}, err
	}
	return postgres.RunInTxWithResult(ctx, s.pool, func(tx *postgres.Tx) (api.Membership, error) {
		applicant, err := lockApplicant(ctx, tx, userID, gymID)
		if err != nil {
			return api.Membership{}, err
		}
		if err := checkJoinRequest(applicant); err != nil {
			return api.Membership{}, err
		}
		adminUserIDs, err := listAdminUserIDs(ctx, tx, gymID)
		if err != nil {
			return api.Membership{}, fmt.Errorf("list admins of gym %s: %w", gymID, err)
		}
		draft := notification.JoinRequestReceived{Gym: getGymInfo(applicant.Gym), UserID: userID, UserName: applicant.DisplayName}
		if err := s.notifications.CreateNotifications(ctx, tx, draft, adminUserIDs); err != nil {
			return api.Membership{}, err
		}
		return s.startMembership(ctx, tx, userID, gymID, api.RoleStudent, api.MembershipStatePending)
	})
}

func checkJoinRequest(applicant applicant) error {
	switch {
	case applicant.State == api.MembershipStateActive:
		return ErrAlreadyMember
	case applicant.State == api.MembershipStatePending:
		return ErrRequestPending
	case !applicant.Gym.IsListed:
		return gymview.ErrNotFound
	default:
		return nil
	}
}

func (s *Service) approveJoinRequest(ctx context.Context, tx *postgres.Tx, gym gymview.LockedGym, member api.Member) error {
	if _, err := s.startMembership(ctx, tx, member.UserID, gym.ID, api.RoleStudent, api.MembershipStateActive); err != nil {
		return err
	}
	return s.notifications.CreateNotifications(ctx, tx, notification.JoinRequestApproved{Gym: getGymInfo(gym)}, []uuid.UUID{member.UserID})
}

func (s *Service) rejectJoinRequest(ctx context.Context, tx *postgres.Tx, gym gymview.LockedGym, member api.Member) error {
	if err := updateState(ctx, tx, member.ID, api.MembershipStateRejected); err != nil {
		return err
	}
	s.publishMembershipChange(tx, member.UserID, gym.ID)
	return s.notifications.CreateNotifications(ctx, tx, notification.JoinRequestRejected{Gym: getGymInfo(gym)}, []uuid.UUID{member.UserID})
}

func getGymInfo(gym gymview.LockedGym) notification.GymInfo {
	return notification.GymInfo{ID: gym.ID, Name: gym.Name}
}
