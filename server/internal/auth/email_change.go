package auth

import (
	"context"
	"errors"

	"matspot/server/api"
	"matspot/server/internal/postgres"
)

// RequestEmailChange emails a code to the new address. It returns ErrEmailTaken when another account has that address.
func (s *Service) RequestEmailChange(ctx context.Context, principal Principal, clientIP string, request api.EmailChangeRequest) error {
	if err := s.limiter.ConsumeAttempt(ctx, emailChangeRule.NewCounter(principal.UserID.String())); err != nil {
		return err
	}
	user, err := GetUser(ctx, s.pool, principal.UserID)
	if err != nil {
		return err
	}
	scope := newEmailChangeScope(principal, request.Email)
	existingAccount, err := getAccountByEmail(ctx, s.pool, scope.email)
	if err == nil && existingAccount.ID != user.ID {
		return ErrEmailTaken
	}
	if err != nil && !errors.Is(err, ErrAccountNotFound) {
		return err
	}
	return s.sendLoginCode(ctx, clientIP, scope, user.Language)
}

// ConfirmEmailChange replaces the account's email with the address that received the code.
func (s *Service) ConfirmEmailChange(
	ctx context.Context, principal Principal, clientIP string, request api.EmailCodeRequest,
) (api.User, error) {
	scope := newEmailChangeScope(principal, request.Email)
	err := s.redeemLoginCode(ctx, clientIP, scope, request.Code, func(tx *postgres.Tx, _ api.Language) error {
		if _, err := lockSignedInAccount(ctx, tx, principal); err != nil {
			return err
		}
		return setVerifiedEmail(ctx, tx, principal.UserID, scope.email, s.clock.Now())
	})
	if err != nil {
		return api.User{}, err
	}
	return GetUser(ctx, s.pool, principal.UserID)
}

func newEmailChangeScope(principal Principal, newEmail string) codeScope {
	return codeScope{purpose: purposeEmailChange, email: normalizeEmail(newEmail), userID: &principal.UserID}
}
