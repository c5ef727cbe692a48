package auth

import (
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"matspot/server/internal/clock"
)

// Principal identifies a signed-in account and the auth token that it presented.
type Principal struct {
	UserID      uuid.UUID
	AuthTokenID uuid.UUID
}

// TokenCodec converts between a Principal and a signed JWT.
type TokenCodec struct {
	key    []byte
	parser *jwt.Parser
}

// NewTokenCodec returns a TokenCodec that signs with key and checks expiry against clock.
func NewTokenCodec(key []byte, clock clock.Clock) *TokenCodec {
	parser := jwt.NewParser(
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(clock.Now),
	)
	return &TokenCodec{key: key, parser: parser}
}

// SignToken returns the JWT for principal.
func (c *TokenCodec) SignToken(principal Principal, expiresAt time.Time) (string, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Subject:   principal.UserID.String(),
		ID:        principal.AuthTokenID.String(),
		ExpiresAt: jwt.NewNumericDate(expiresAt),
	}).SignedString(c.key)
	if err != nil {
		return "", fmt.Errorf("sign auth token %s: %w", principal.AuthTokenID, err)
	}
	return token, nil
}

// parseToken verifies the signature and expiry of token, but not its revocation.
func (c *TokenCodec) parseToken(token string) (Principal, error) {
	var claims jwt.RegisteredClaims
	if _, err := c.parser.ParseWithClaims(token, &claims, func(*jwt.Token) (any, error) { return c.key, nil }); err != nil {
		return Principal{}, ErrUnauthenticated
	}
	userID, subjectErr := uuid.Parse(claims.Subject)
	authTokenID, idErr := uuid.Parse(claims.ID)
	if subjectErr != nil || idErr != nil {
		return Principal{}, ErrUnauthenticated
	}
	return Principal{UserID: userID, AuthTokenID: authTokenID}, nil
}
