package testserver

import (
	"cmp"
	"fmt"
	"sync"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"matspot/server/api"
	"matspot/server/internal/auth"
	"matspot/server/internal/config"
)

// Password is the password of every user that CreateUser returns.
const Password = "correct horse battery"

var hashPassword = sync.OnceValues(func() ([]byte, error) {
	return bcrypt.GenerateFromPassword([]byte(Password), bcrypt.MinCost)
})

// CreateUser returns a signed-in user whose email is verified. It inserts the rows
// itself, because the bcrypt hash of a sign-up is slow under the race detector.
func (s *Server) CreateUser() *User {
	s.T.Helper()
	passwordHash, err := hashPassword()
	require.NoError(s.T, err)
	email, displayName := s.generateEmailAndName()
	principal := auth.Principal{UserID: uuid.New(), AuthTokenID: uuid.New()}
	now := s.Clock.Now()
	expiresAt := now.Add(auth.TokenLifetime)
	s.ExecSQL(`
		WITH created_user AS (
			INSERT INTO users (id, email, display_name, password_hash, email_verified_at, created_at) VALUES ($1, $2, $3, $4, $5, $5)
		)
		INSERT INTO auth_tokens (id, user_id, created_at, expires_at) VALUES ($6, $1, $5, $7)`,
		principal.UserID, email, displayName, string(passwordHash), now, principal.AuthTokenID, expiresAt)

	token, err := auth.NewTokenCodec(s.Config.DeriveKey(config.KeyPurposeAuthTokens), s.Clock).SignToken(principal, expiresAt)
	require.NoError(s.T, err)
	return s.NewUser(api.AuthResult{Token: token, User: api.User{ID: principal.UserID, Email: email, DisplayName: displayName}})
}

// UserOptions overrides the defaults of CreateUserWithOptions.
type UserOptions struct {
	Email        string
	DisplayName  string
	Language     api.Language
	IsUnverified bool
}

// CreateUserWithOptions signs a user up through the API, and then marks the email as verified.
func (s *Server) CreateUserWithOptions(options UserOptions) *User {
	s.T.Helper()
	email, displayName := s.generateEmailAndName()
	user := s.NewUser(Decode[api.AuthResult](s.TrySignUp(api.SignUpRequest{
		Email:       cmp.Or(options.Email, email),
		Password:    Password,
		DisplayName: cmp.Or(options.DisplayName, displayName),
		Language:    new(cmp.Or(options.Language, api.LanguageEn)),
	})))
	if !options.IsUnverified {
		s.ExecSQL(`UPDATE users SET email_verified_at = created_at WHERE id = $1`, user.ID)
	}
	return user
}

func (s *Server) generateEmailAndName() (email, displayName string) {
	userNumber := s.userCount.Add(1)
	return fmt.Sprintf("user%04d@example.com", userNumber), fmt.Sprintf("User %04d", userNumber)
}
