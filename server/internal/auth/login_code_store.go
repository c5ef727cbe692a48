package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/api"
	"matspot/server/internal/postgres"
)

func upsertLoginCode(
	ctx context.Context, db postgres.Querier, scope codeScope, codeHash []byte, language api.Language, expiresAt time.Time,
) error {
	_, err := db.Exec(ctx, `
		INSERT INTO login_codes (email, purpose, user_id, code_hash, language, expires_at) VALUES ($1, $2, $3, $4, $5, $6)
		ON CONFLICT (email, purpose) DO UPDATE SET user_id = $3, code_hash = $4, language = $5, expires_at = $6, attempt_count = 0`,
		scope.email, scope.purpose, scope.userID, codeHash, language, expiresAt)
	if err != nil {
		return fmt.Errorf("store %s code: %w", scope.purpose, err)
	}
	return nil
}

// recordLoginCodeAttempt returns ErrInvalidLoginCode unless codeHash matches the
// live code of scope. One statement compares and counts the failure, so that
// concurrent attempts cannot exceed maxLoginCodeAttempts.
func recordLoginCodeAttempt(ctx context.Context, db postgres.Querier, scope codeScope, codeHash []byte, now time.Time) error {
	var isMatch bool
	err := db.QueryRow(ctx, `
		UPDATE login_codes SET attempt_count = attempt_count + (code_hash <> $4)::integer
		WHERE email = $1 AND purpose = $2 AND user_id IS NOT DISTINCT FROM $3 AND expires_at > $5 AND attempt_count < $6
		RETURNING code_hash = $4`,
		scope.email, scope.purpose, scope.userID, codeHash, now, maxLoginCodeAttempts,
	).Scan(&isMatch)
	if err != nil && !errors.Is(err, pgx.ErrNoRows) {
		return fmt.Errorf("check %s code: %w", scope.purpose, err)
	}
	if !isMatch {
		return ErrInvalidLoginCode
	}
	return nil
}

// deleteLoginCode returns ErrInvalidLoginCode when a concurrent request has used or replaced the code.
func deleteLoginCode(ctx context.Context, tx *postgres.Tx, scope codeScope, codeHash []byte) (api.Language, error) {
	var language api.Language
	err := tx.QueryRow(ctx,
		`DELETE FROM login_codes WHERE email = $1 AND purpose = $2 AND code_hash = $3 RETURNING language`,
		scope.email, scope.purpose, codeHash,
	).Scan(&language)
	if errors.Is(err, pgx.ErrNoRows) {
		return "", ErrInvalidLoginCode
	}
	if err != nil {
		return "", fmt.Errorf("delete %s code: %w", scope.purpose, err)
	}
	return language, nil
}

// deleteAccountLoginCodes skips a code that is being redeemed, because that transaction locks the user next.
func deleteAccountLoginCodes(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, email string) error {
	_, err := tx.Exec(ctx, `
		DELETE FROM login_codes WHERE (email, purpose) IN (
			SELECT email, purpose FROM login_codes WHERE user_id = $1 OR email = $2 FOR UPDATE SKIP LOCKED
		)`, userID, email)
	if err != nil {
		return fmt.Errorf("delete login codes of user %s: %w", userID, err)
	}
	return nil
}

func deleteExpiredLoginCodes(ctx context.Context, db postgres.Querier, now time.Time) error {
	if _, err := db.Exec(ctx, `DELETE FROM login_codes WHERE expires_at <= $1`, now); err != nil {
		return fmt.Errorf("delete expired login codes: %w", err)
	}
	return nil
}
