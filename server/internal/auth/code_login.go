package auth

import (
	"cmp"
	"context"
	"errors"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/postgres"
)

// RequestLoginCode emails a sign-in code, whether or not the email has an account.
func (s *Service) RequestLoginCode(ctx context.Context, clientIP string, request api.LoginCodeRequest) error {
	scope := codeScope{purpose: purposeSignIn, email: normalizeEmail(request.Email)}
	if request.Language != nil {
		return s.sendLoginCode(ctx, clientIP, scope, *request.Language)
	}
	account, err := getAccountByEmail(ctx, s.pool, scope.email)
	if err != nil && !errors.Is(err, ErrAccountNotFound) {
		return err
	}
	return s.sendLoginCode(ctx, clientIP, scope, cmp.Or(account.Language, api.LanguageEn))
}

// VerifyLoginCode verifies the email and signs its account in, creating the
// account if needed. principal is the zero value for an anonymous request.
func (s *Service) VerifyLoginCode(
	ctx context.Context, principal Principal, clientIP string, request api.EmailCodeRequest,
) (api.AuthResult, error) {
	var result api.AuthResult
	scope := codeScope{purpose: purposeSignIn, email: normalizeEmail(request.Email)}
	err := s.redeemLoginCode(ctx, clientIP, scope, request.Code, func(tx *postgres.Tx, language api.Language) error {
		account, err := s.lockOrCreateAccount(ctx, tx, scope.email, language)
		if err != nil {
			return err
		}
		result, err = s.signInEmailOwner(ctx, tx, principal, account)
		return err
	})
	return result, err
}

func (s *Service) lockOrCreateAccount(ctx context.Context, tx *postgres.Tx, email string, language api.Language) (account, error) {
	createdAccount, err := insertAccount(ctx, tx, api.User{Email: email, Language: language, CreatedAt: s.clock.Now()}, "")
	if errors.Is(err, ErrEmailTaken) {
		return lockAccountByEmail(ctx, tx, email)
	}
	return createdAccount, err
}

func (s *Service) signInEmailOwner(ctx context.Context, tx *postgres.Tx, principal Principal, account account) (api.AuthResult, error) {
	now := s.clock.Now()
	token := authToken{id: uuid.New(), codeVerifiedAt: &now}
	if principal.UserID == account.ID {
		// Keeping the id keeps the device's push token.
		token.id = principal.AuthTokenID
	} else if !account.IsEmailVerified {
		// Someone else may have registered this address, and must lose access now.
		if err := s.revokePasswordAndTokens(ctx, tx, account.ID); err != nil {
			return api.AuthResult{}, err
		}
	}
	if !account.IsEmailVerified {
		if err := setVerifiedEmail(ctx, tx, account.ID, account.Email, now); err != nil {
			return api.AuthResult{}, err
		}
	}

	user, err := GetUser(ctx, tx, account.ID)
	if err != nil {
		return api.AuthResult{}, err
	}
	result, err := s.issueAuthToken(ctx, tx, user, token)
	result.WasPasswordCleared = new(account.HasPassword && !user.HasPassword)
	return result, err
}

func (s *Service) revokePasswordAndTokens(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error {
	if err := updatePasswordHash(ctx, tx, userID, ""); err != nil {
		return err
	}
	return s.revokeAuthTokens(ctx, tx, userID, uuid.Nil)
}
