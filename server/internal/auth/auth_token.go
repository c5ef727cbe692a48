package auth

import (
	"context"
	"time"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/postgres"
)

// TokenLifetime is how long an auth token is valid after its creation or renewal.
const TokenLifetime = 90 * 24 * time.Hour

// Authenticate returns the Principal of token, or ErrUnauthenticated when token is invalid, expired or revoked.
func (s *Service) Authenticate(ctx context.Context, token string) (Principal, error) {
	principal, err := s.tokens.parseToken(token)
	if err != nil {
		return Principal{}, err
	}
	if err := requireAuthToken(ctx, s.reads, principal); err != nil {
		return Principal{}, err
	}
	return principal, nil
}

// RenewAuthToken extends the auth token of principal to TokenLifetime from now.
func (s *Service) RenewAuthToken(ctx context.Context, principal Principal) (api.AuthResult, error) {
	return postgres.RunInTxWithResult(ctx, s.pool, func(tx *postgres.Tx) (api.AuthResult, error) {
		account, err := lockSignedInAccount(ctx, tx, principal)
		if err != nil {
			return api.AuthResult{}, err
		}
		return s.issueAuthToken(ctx, tx, account.User, authToken{id: principal.AuthTokenID})
	})
}

// LogOut revokes the auth token of principal, together with its push token and WebSockets.
func (s *Service) LogOut(ctx context.Context, principal Principal) error {
	if err := deleteAuthToken(ctx, s.pool, principal.AuthTokenID); err != nil {
		return err
	}
	s.publisher.RefreshSubscriptions(principal.UserID)
	return nil
}

// issueAuthToken creates token, or extends it when it exists.
func (s *Service) issueAuthToken(ctx context.Context, tx *postgres.Tx, user api.User, token authToken) (api.AuthResult, error) {
	now := s.clock.Now()
	expiresAt := now.Add(TokenLifetime)
	if err := upsertAuthToken(ctx, tx, user.ID, token, now, expiresAt); err != nil {
		return api.AuthResult{}, err
	}
	signedToken, err := s.tokens.SignToken(Principal{UserID: user.ID, AuthTokenID: token.id}, expiresAt)
	return api.AuthResult{Token: signedToken, User: user}, err
}

// revokeAuthTokens revokes every auth token of userID except retainedID, which may be uuid.Nil.
func (s *Service) revokeAuthTokens(ctx context.Context, tx *postgres.Tx, userID, retainedID uuid.UUID) error {
	s.publisher.RefreshSubscriptionsAfterCommit(tx, userID)
	return deleteOtherAuthTokens(ctx, tx, userID, retainedID)
}

// lockSignedInAccount locks the account of principal. It returns
// ErrUnauthenticated when the auth token was revoked before the lock was granted.
func lockSignedInAccount(ctx context.Context, tx *postgres.Tx, principal Principal) (account, error) {
	lockedAccount, err := lockAccount(ctx, tx, principal.UserID)
	if err != nil {
		return account{}, err
	}
	_, err = getAuthToken(ctx, tx, principal)
	return lockedAccount, err
}
