package membership

import (
	"context"
	"crypto/rand"
	"fmt"
	"math/big"
	"regexp"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"
	"golang.org/x/text/width"

	"matspot/server/api"
	"matspot/server/internal/authz"
	"matspot/server/internal/gymview"
	"matspot/server/internal/pagination"
	"matspot/server/internal/postgres"
	"matspot/server/internal/realtime"
)

const (
	// inviteCodeAlphabet omits 0, O, 1, I and L, which are easily confused.
	inviteCodeAlphabet = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
	inviteCodeLength   = 8
	maxExpiryYears     = 100
)

var inviteCodePattern = regexp.MustCompile(`^[A-Z0-9]{6,8}$`)

// NormalizeInviteCode returns input in upper case without spaces and hyphens, and
// reports whether the result has the format of an invite code.
func NormalizeInviteCode(input string) (code string, isWellFormed bool) {
	code = strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.White_Space, unicode.Dash, unicode.Cf) {
			return -1
		}
		return unicode.ToUpper(character)
	}, width.Fold.String(input))
	return code, inviteCodePattern.MatchString(code)
}

// CreateInviteCode generates an invite code for gymID.
func (s *Service) CreateInviteCode(
	ctx context.Context, userID, gymID uuid.UUID, request api.CreateInviteCodeRequest,
) (api.InviteCode, error) {
	return postgres.RunInTxWithResult(ctx, s.pool, func(tx *postgres.Tx) (api.InviteCode, error) {
		if _, err := gymview.LockGymAsAdmin(ctx, tx, userID, gymID); err != nil {
			return api.InviteCode{}, err
		}
		inviteCode, err := newInviteCode(gymID, request, s.clock.Now())
		if err != nil {
			return api.InviteCode{}, err
		}
		s.publishInviteCodeChange(tx, gymID)
		return insertInviteCode(ctx, tx, inviteCode)
	})
}

// ListInviteCodes returns a page of the invite codes of gymID, newest first.
func (s *Service) ListInviteCodes(ctx context.Context, userID, gymID uuid.UUID, page pagination.Request) (api.InviteCodePage, error) {
	if err := authz.RequireAdmin(ctx, s.pool, userID, gymID); err != nil {
		return api.InviteCodePage{}, err
	}
	before, err := pagination.DecodeCursor(page, pagination.MaxTimeKey)
	if err != nil {
		return api.InviteCodePage{}, err
	}
	rows, err := listInviteCodes(ctx, s.pool, gymID, before, page.QueryLimit(), s.clock.Now())
	if err != nil {
		return api.InviteCodePage{}, fmt.Errorf("list invite codes of gym %s: %w", gymID, err)
	}
	items, nextCursor, err := pagination.BuildPage(page, rows, func(inviteCode api.InviteCode) pagination.TimeKey {
		return pagination.TimeKey{Time: inviteCode.CreatedAt, ID: inviteCode.ID}
	})
	return api.InviteCodePage{Items: items, NextCursor: nextCursor}, err
}

// RevokeInviteCode makes inviteCodeID invalid. Memberships that it created stay active.
func (s *Service) RevokeInviteCode(ctx context.Context, userID, inviteCodeID uuid.UUID) error {
	return postgres.RunInTx(ctx, s.pool, func(tx *postgres.Tx) error {
		gymID, err := getInviteCodeGymID(ctx, tx, inviteCodeID)
		if err != nil {
			return err
		}
		if _, err := gymview.LockGymAsAdmin(ctx, tx, userID, gymID); err != nil {
			return err
		}
		s.publishInviteCodeChange(tx, gymID)
		return revokeInviteCode(ctx, tx, inviteCodeID)
	})
}

func (s *Service) publishInviteCodeChange(tx *postgres.Tx, gymID uuid.UUID) {
	s.publisher.PublishAfterCommit(tx, realtime.GymStaffTopic(gymID), realtime.NewMembershipChangedMessage(gymID))
}

func newInviteCode(gymID uuid.UUID, request api.CreateInviteCodeRequest, now time.Time) (api.InviteCode, error) {
	inviteCode := api.InviteCode{GymID: gymID, CreatedAt: now}
	if maxUses, err := request.MaxUses.Get(); err == nil {
		inviteCode.MaxUses = &maxUses
	}
	if expiresAt, err := request.ExpiresAt.Get(); err == nil {
		if !expiresAt.After(now) {
			return inviteCode, ErrExpiryInPast
		}
		if expiresAt.After(now.AddDate(maxExpiryYears, 0, 0)) {
			return inviteCode, ErrExpiryTooLate
		}
		inviteCode.ExpiresAt = &expiresAt
	}
	var err error
	inviteCode.Code, err = generateInviteCode()
	return inviteCode, err
}

func generateInviteCode() (string, error) {
	code := make([]byte, inviteCodeLength)
	for index := range code {
		alphabetIndex, err := rand.Int(rand.Reader, big.NewInt(int64(len(inviteCodeAlphabet))))
		if err != nil {
			return "", fmt.Errorf("generate invite code: %w", err)
		}
		code[index] = inviteCodeAlphabet[alphabetIndex.Int64()]
	}
	return string(code), nil
}

func getInviteCodeStatus(inviteCode api.InviteCode, now time.Time) api.InviteCodeStatus {
	switch {
	case inviteCode.Revoked:
		return api.InviteCodeStatusRevoked
	case inviteCode.ExpiresAt != nil && !now.Before(*inviteCode.ExpiresAt):
		return api.InviteCodeStatusExpired
	case inviteCode.MaxUses != nil && inviteCode.Uses >= *inviteCode.MaxUses:
		return api.InviteCodeStatusUsedUp
	default:
		return api.InviteCodeStatusActive
	}
}
