package auth

import (
	"context"
	"errors"
	"log/slog"

	"matspot/server/api"
	"matspot/server/internal/postgres"
	"matspot/server/internal/translation"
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

// ConfirmEmailChange replaces the account's email with the address that received
// the code, and informs the previous address if that was verified.
func (s *Service) ConfirmEmailChange(
	ctx context.Context, principal Principal, clientIP string, request api.EmailCodeRequest,
) (api.User, error) {
	var previous account
	scope := newEmailChangeScope(principal, request.Email)
	err := s.redeemLoginCode(ctx, clientIP, scope, request.Code, func(tx *postgres.Tx, _ api.Language) (err error) {
		if previous, err = lockSignedInAccount(ctx, tx, principal); err != nil {
			return err
		}
		return setVerifiedEmail(ctx, tx, principal.UserID, scope.email, s.clock.Now())
	})
	if err != nil {
		return api.User{}, err
	}
	if previous.IsEmailVerified && previous.Email != scope.email {
		s.sendEmailChangeNotice(ctx, previous.User, scope.email)
	}

	user := previous.User
	user.Email, user.IsEmailVerified = scope.email, true
	return user, nil
}

// sendEmailChangeNotice only logs a failure, because the previous mailbox may no longer exist.
func (s *Service) sendEmailChangeNotice(ctx context.Context, previous api.User, newEmail string) {
	if err := s.sendEmail(ctx, previous.Email, previous.Language, "email_changed", translation.Params{"NewEmail": newEmail}); err != nil {
		slog.WarnContext(ctx, "send email change notice", "user_id", previous.ID, "error", err)
	}
}

func newEmailChangeScope(principal Principal, newEmail string) codeScope {
	return codeScope{purpose: purposeEmailChange, email: normalizeEmail(newEmail), userID: &principal.UserID}
}
