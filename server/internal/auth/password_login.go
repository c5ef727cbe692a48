package auth

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/postgres"
)

// SignUp creates an account with an unverified email and signs it in.
func (s *Service) SignUp(ctx context.Context, clientIP string, request api.SignUpRequest) (api.AuthResult, error) {
	if err := s.limiter.ConsumeAttempt(ctx, s.limiter.NewIPCounter("sign-ups", clientIP)); err != nil {
		return api.AuthResult{}, err
	}
	passwordHash, err := s.hashPassword("password", request.Password)
	if err != nil {
		return api.AuthResult{}, err
	}
	user := api.User{
		Email:       normalizeEmail(request.Email),
		DisplayName: request.DisplayName,
		Language:    api.LanguageEn,
		CreatedAt:   s.clock.Now(),
	}
	if request.Language != nil {
		user.Language = *request.Language
	}

	return postgres.RunInTxWithResult(ctx, s.pool, func(tx *postgres.Tx) (api.AuthResult, error) {
		account, err := insertAccount(ctx, tx, user, passwordHash)
		if err != nil {
			return api.AuthResult{}, err
		}
		return s.issueAuthToken(ctx, tx, account.User, authToken{id: uuid.New()})
	})
}

// LogIn issues an auth token. An unknown email and a wrong password both give ErrInvalidCredentials.
func (s *Service) LogIn(ctx context.Context, clientIP string, request api.LogInRequest) (api.AuthResult, error) {
	email := normalizeEmail(request.Email)
	counters := s.buildCounters(failedLoginLimit, email, clientIP)
	if err := s.limiter.ConsumeAttempt(ctx, counters...); err != nil {
		return api.AuthResult{}, err
	}
	account, err := getAccountByEmail(ctx, s.pool, email)
	if err != nil && !errors.Is(err, ErrAccountNotFound) {
		return api.AuthResult{}, err
	}
	if !s.isPasswordCorrect(account.passwordHash, request.Password) {
		return api.AuthResult{}, ErrInvalidCredentials
	}
	if err := s.limiter.RefundAttempt(ctx, counters...); err != nil {
		return api.AuthResult{}, err
	}

	return postgres.RunInTxWithResult(ctx, s.pool, func(tx *postgres.Tx) (api.AuthResult, error) {
		lockedAccount, err := lockAccount(ctx, tx, account.ID)
		if err != nil {
			return api.AuthResult{}, err
		}
		// bcrypt ran without the lock, so the password may have changed since.
		if lockedAccount.passwordHash != account.passwordHash {
			return api.AuthResult{}, ErrInvalidCredentials
		}
		return s.issueAuthToken(ctx, tx, lockedAccount.User, authToken{id: uuid.New()})
	})
}
