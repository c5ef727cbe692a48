package auth

import (
	"context"
	"fmt"
	"time"

	"golang.org/x/crypto/bcrypt"

	"matspot/server/api"
	"matspot/server/internal/apperror"
	"matspot/server/internal/postgres"
)

const (
	// maxPasswordBytes is the input size of bcrypt, whose comparison ignores further bytes.
	maxPasswordBytes    = 72
	passwordResetWindow = 10 * time.Minute
)

// ChangePassword sets the password and revokes the account's other auth tokens. It
// requires the current password, except within passwordResetWindow of a login code.
func (s *Service) ChangePassword(ctx context.Context, principal Principal, request api.ChangePasswordRequest) error {
	if err := s.authorizePasswordChange(ctx, principal, request.CurrentPassword); err != nil {
		return err
	}
	passwordHash, err := s.hashPassword("new_password", request.NewPassword)
	if err != nil {
		return err
	}
	return postgres.RunInTx(ctx, s.pool, func(tx *postgres.Tx) error {
		if _, err := lockSignedInAccount(ctx, tx, principal); err != nil {
			return err
		}
		if err := updatePasswordHash(ctx, tx, principal.UserID, passwordHash); err != nil {
			return err
		}
		return s.revokeAuthTokens(ctx, tx, principal.UserID, principal.AuthTokenID)
	})
}

func (s *Service) authorizePasswordChange(ctx context.Context, principal Principal, currentPassword *string) error {
	token, err := getAuthToken(ctx, s.pool, principal)
	if err != nil {
		return err
	}
	if token.codeVerifiedAt != nil && s.clock.Now().Sub(*token.codeVerifiedAt) <= passwordResetWindow {
		return nil
	}
	if currentPassword == nil {
		return ErrIncorrectPassword
	}

	counter := failedPasswordChangeRule.NewCounter(principal.UserID.String())
	if err := s.limiter.ConsumeAttempt(ctx, counter); err != nil {
		return err
	}
	account, err := getAccount(ctx, s.pool, principal.UserID)
	if err != nil {
		return err
	}
	if !s.isPasswordCorrect(account.passwordHash, *currentPassword) {
		return ErrIncorrectPassword
	}
	return s.limiter.RefundAttempt(ctx, counter)
}

// hashPassword reports a password over maxPasswordBytes as an error of field.
func (s *Service) hashPassword(field, password string) (string, error) {
	if len(password) > maxPasswordBytes {
		return "", apperror.NewFieldError(field, api.FieldErrorCodeTooLong, fmt.Sprintf("must be at most %d bytes", maxPasswordBytes))
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), s.config.BcryptCost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

func (s *Service) isPasswordCorrect(passwordHash, password string) bool {
	if len(password) > maxPasswordBytes {
		return false
	}
	if passwordHash == "" {
		// Hashing takes as long as comparing, so the response time does not reveal a missing account.
		_, _ = bcrypt.GenerateFromPassword([]byte(password), s.config.BcryptCost)
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(passwordHash), []byte(password)) == nil
}
