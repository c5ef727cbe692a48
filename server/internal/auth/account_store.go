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

const (
	emailIndexName = "users_email_key"
	accountColumns = `id, email, display_name, photo_url, email_verified_at IS NOT NULL, language,
		muted_notification_categories, reminder_lead_min, created_at, coalesce(password_hash, '')`
	selectAccountByIDSQL    = `SELECT ` + accountColumns + ` FROM users WHERE id = $1 AND email IS NOT NULL`
	selectAccountByEmailSQL = `SELECT ` + accountColumns + ` FROM users WHERE lower(email) = $1`
)

// account is a user with an email, and therefore with a login.
type account struct {
	api.User
	passwordHash string
}

// GetUser returns the account of userID, or ErrUnauthenticated when it has been deleted.
func GetUser(ctx context.Context, db postgres.Querier, userID uuid.UUID) (api.User, error) {
	account, err := getAccount(ctx, db, userID)
	return account.User, err
}

func getAccount(ctx context.Context, db postgres.Querier, userID uuid.UUID) (account, error) {
	return scanAccount(db.QueryRow(ctx, selectAccountByIDSQL, userID), ErrUnauthenticated)
}

func lockAccount(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) (account, error) {
	return scanAccount(tx.QueryRow(ctx, selectAccountByIDSQL+` FOR NO KEY UPDATE`, userID), ErrUnauthenticated)
}

func getAccountByEmail(ctx context.Context, db postgres.Querier, email string) (account, error) {
	return scanAccount(db.QueryRow(ctx, selectAccountByEmailSQL, email), ErrAccountNotFound)
}

func lockAccountByEmail(ctx context.Context, tx *postgres.Tx, email string) (account, error) {
	return scanAccount(tx.QueryRow(ctx, selectAccountByEmailSQL+` FOR NO KEY UPDATE`, email), ErrAccountNotFound)
}

// insertAccount returns ErrEmailTaken, without aborting tx, when the email exists.
func insertAccount(ctx context.Context, tx *postgres.Tx, user api.User, passwordHash string) (account, error) {
	row := tx.QueryRow(ctx, `
		INSERT INTO users (email, display_name, language, created_at, password_hash) VALUES ($1, $2, $3, $4, nullif($5, ''))
		ON CONFLICT (lower(email)) DO NOTHING
		RETURNING `+accountColumns,
		user.Email, user.DisplayName, user.Language, user.CreatedAt, passwordHash)
	return scanAccount(row, ErrEmailTaken)
}

func scanAccount(row pgx.Row, noRowError error) (account, error) {
	var result account
	err := row.Scan(&result.ID, &result.Email, &result.DisplayName, &result.PhotoURL, &result.IsEmailVerified,
		&result.Language, &result.MutedNotificationCategories, &result.ReminderLeadMin, &result.CreatedAt, &result.passwordHash)
	if errors.Is(err, pgx.ErrNoRows) {
		return account{}, noRowError
	}
	if err != nil {
		return account{}, fmt.Errorf("query account: %w", err)
	}
	result.HasPassword = result.passwordHash != ""
	return result, nil
}

// updatePasswordHash clears the password when passwordHash is empty.
func updatePasswordHash(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, passwordHash string) error {
	if _, err := tx.Exec(ctx, `UPDATE users SET password_hash = nullif($2, '') WHERE id = $1`, userID, passwordHash); err != nil {
		return fmt.Errorf("update password of user %s: %w", userID, err)
	}
	return nil
}

func setVerifiedEmail(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, email string, now time.Time) error {
	_, err := tx.Exec(ctx, `UPDATE users SET email = $2, email_verified_at = $3 WHERE id = $1`, userID, email, now)
	if postgres.IsUniqueViolation(err, emailIndexName) {
		return ErrEmailTaken
	}
	if err != nil {
		return fmt.Errorf("update email of user %s: %w", userID, err)
	}
	return nil
}

func clearEmailAndPassword(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error {
	_, err := tx.Exec(ctx, `UPDATE users SET email = NULL, email_verified_at = NULL, password_hash = NULL WHERE id = $1`, userID)
	if err != nil {
		return fmt.Errorf("clear credentials of user %s: %w", userID, err)
	}
	return nil
}
