package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"math/big"
	"strings"
	"time"
	"unicode"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/mail"
	"matspot/server/internal/postgres"
	"matspot/server/internal/translation"
)

const (
	loginCodeLifetime    = 10 * time.Minute
	maxLoginCodeAttempts = 5
	loginCodeValueCount  = 1_000_000
)

type codePurpose string

const (
	purposeSignIn          codePurpose = "sign_in"
	purposeEmailChange     codePurpose = "email_change"
	purposeAccountDeletion codePurpose = "account_deletion"
)

// codeScope is what a login code proves. A code is valid only in the scope that it was sent for.
type codeScope struct {
	purpose codePurpose
	email   string
	// userID is the account that requested an email change, and nil for other purposes.
	userID *uuid.UUID
}

// sendLoginCode emails a new code, which replaces the previous one of scope.
func (s *Service) sendLoginCode(ctx context.Context, clientIP string, scope codeScope, language api.Language) error {
	if err := s.limiter.ConsumeAttempt(ctx, s.buildCounters(codeRequestLimit, scope.email, clientIP)...); err != nil {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(loginCodeValueCount))
	if err != nil {
		return fmt.Errorf("generate login code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	expiresAt := s.clock.Now().Add(loginCodeLifetime)
	if err := upsertLoginCode(ctx, s.pool, scope, s.hashLoginCode(scope, code), language, expiresAt); err != nil {
		return err
	}

	params := translation.Params{"Code": code, "Minutes": int(loginCodeLifetime.Minutes())}
	return s.sendEmail(ctx, scope.email, language, string(scope.purpose), params)
}

// sendEmail sends the translated messages auth.<messageName>.subject and auth.<messageName>.text.
func (s *Service) sendEmail(ctx context.Context, recipient string, language api.Language, messageName string, params translation.Params) error {
	localizer := translation.NewLocalizer(language)
	err := s.mailer.Send(ctx, mail.Message{
		To:      recipient,
		Subject: localizer.Translate("auth."+messageName+".subject", params),
		Text:    localizer.Translate("auth."+messageName+".text", params),
	})
	if err != nil {
		return errors.Join(ErrMailUnavailable, err)
	}
	return nil
}

// redeemLoginCode checks enteredCode, then deletes it and runs operation in one
// transaction, so that the code stays valid when operation fails. operation
// receives the language that the code was sent in.
func (s *Service) redeemLoginCode(
	ctx context.Context, clientIP string, scope codeScope, enteredCode string, operation func(*postgres.Tx, api.Language) error,
) error {
	counters := s.buildCounters(failedCodeLimit, scope.email, clientIP)
	if err := s.limiter.ConsumeAttempt(ctx, counters...); err != nil {
		return err
	}
	codeHash := s.hashLoginCode(scope, removeSeparators(enteredCode))
	if err := recordLoginCodeAttempt(ctx, s.pool, scope, codeHash, s.clock.Now()); err != nil {
		return err
	}
	if err := s.limiter.RefundAttempt(ctx, counters...); err != nil {
		return err
	}

	return postgres.RunInTx(ctx, s.pool, func(tx *postgres.Tx) error {
		language, err := deleteLoginCode(ctx, tx, scope, codeHash)
		if err != nil {
			return err
		}
		return operation(tx, language)
	})
}

func (s *Service) hashLoginCode(scope codeScope, code string) []byte {
	mac := hmac.New(sha256.New, s.config.CodeHashKey)
	mac.Write([]byte(scope.email + "\x00" + code))
	return mac.Sum(nil)
}

func removeSeparators(code string) string {
	isSeparator := func(character rune) bool { return unicode.IsSpace(character) || unicode.Is(unicode.Dash, character) }
	return strings.Join(strings.FieldsFunc(code, isSeparator), "")
}
