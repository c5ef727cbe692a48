package membership

import (
	"context"
	"time"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/postgres"
	"matspot/server/internal/ratelimit"
)

var invalidInviteCodeRule = ratelimit.Rule{Name: "invalid invite codes per user", MaxAttempts: 10, Window: 15 * time.Minute}

// RedeemInviteCode makes userID an active student of the gym of input. An active
// member keeps their role and consumes no use. Every refused code, known or not,
// gets ErrInvalidInviteCode.
func (s *Service) RedeemInviteCode(ctx context.Context, userID uuid.UUID, input, clientIP string) (api.Membership, error) {
	counters := []ratelimit.Counter{
		invalidInviteCodeRule.NewCounter(userID.String()),
		s.limiter.NewIPCounter("invalid invite codes", clientIP),
	}
	if err := s.limiter.ConsumeAttempt(ctx, counters...); err != nil {
		return api.Membership{}, err
	}
	code, isWellFormed := NormalizeInviteCode(input)
	if !isWellFormed {
		return api.Membership{}, ErrInvalidInviteCode
	}
	membership, err := postgres.RunInTxWithResult(ctx, s.pool, func(tx *postgres.Tx) (api.Membership, error) {
		return s.redeemCode(ctx, tx, userID, code)
	})
	if err != nil {
		return api.Membership{}, err
	}
	return membership, s.limiter.RefundAttempt(ctx, counters...)
}

func (s *Service) redeemCode(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, code string) (api.Membership, error) {
	inviteCode, err := getInviteCodeByCode(ctx, tx, code, s.clock.Now())
	if err != nil {
		return api.Membership{}, err
	}
	// A used-up code passes, so that a repeated request of its last user returns the membership.
	if inviteCode.Status == api.InviteCodeStatusRevoked || inviteCode.Status == api.InviteCodeStatusExpired {
		return api.Membership{}, ErrInvalidInviteCode
	}
	applicant, err := lockApplicant(ctx, tx, userID, inviteCode.GymID)
	if err != nil {
		return api.Membership{}, err
	}

	now := s.clock.Now()
	if applicant.State == api.MembershipStateActive {
		return getMembership(ctx, tx, userID, inviteCode.GymID, now)
	}
	if applicant.RemovedByAdminAt != nil && !inviteCode.CreatedAt.After(*applicant.RemovedByAdminAt) {
		return api.Membership{}, ErrInvalidInviteCode
	}
	if err := consumeInviteCode(ctx, tx, inviteCode.ID, now); err != nil {
		return api.Membership{}, err
	}
	return s.startMembership(ctx, tx, userID, inviteCode.GymID, api.RoleStudent, api.MembershipStateActive)
}
