package auth

import (
	"context"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/postgres"
)

// RequestDeletionCode emails a code that confirms an account deletion, whether or not email has an account.
func (s *Service) RequestDeletionCode(ctx context.Context, clientIP, email string, language api.Language) error {
	return s.sendLoginCode(ctx, clientIP, codeScope{purpose: purposeAccountDeletion, email: normalizeEmail(email)}, language)
}

// RedeemDeletionCode runs deleteAccount in the transaction that uses up the code.
// It returns ErrAccountNotFound when the code is correct but the email has no account.
func (s *Service) RedeemDeletionCode(
	ctx context.Context, clientIP string, request api.EmailCodeRequest, deleteAccount func(tx *postgres.Tx, userID uuid.UUID) error,
) error {
	scope := codeScope{purpose: purposeAccountDeletion, email: normalizeEmail(request.Email)}
	return s.redeemLoginCode(ctx, clientIP, scope, request.Code, func(tx *postgres.Tx, _ api.Language) error {
		account, err := getAccountByEmail(ctx, tx, scope.email)
		if err != nil {
			return err
		}
		return deleteAccount(tx, account.ID)
	})
}

// DeleteCredentials removes the email, password, login codes and auth tokens of userID.
func (s *Service) DeleteCredentials(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error {
	account, err := lockAccount(ctx, tx, userID)
	if err != nil {
		return err
	}
	if err := deleteAccountLoginCodes(ctx, tx, userID, account.Email); err != nil {
		return err
	}
	if err := clearEmailAndPassword(ctx, tx, userID); err != nil {
		return err
	}
	return s.revokeAuthTokens(ctx, tx, userID, uuid.Nil)
}
