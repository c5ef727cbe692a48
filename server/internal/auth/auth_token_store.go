package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/internal/postgres"
)

type authToken struct {
	id uuid.UUID
	// codeVerifiedAt is when the holder last entered a login code.
	codeVerifiedAt *time.Time
}

const selectAuthTokenSQL = `SELECT code_verified_at FROM auth_tokens WHERE id = $1 AND user_id = $2`

// getAuthToken returns ErrUnauthenticated when the auth token of principal is revoked.
func getAuthToken(ctx context.Context, db postgres.Querier, principal Principal) (authToken, error) {
	return scanAuthToken(db.QueryRow(ctx, selectAuthTokenSQL, principal.AuthTokenID, principal.UserID), principal.AuthTokenID)
}

// requireAuthToken returns ErrUnauthenticated when the auth token of principal is revoked.
func requireAuthToken(ctx context.Context, reads *postgres.ReadPipeline, principal Principal) error {
	batch := &pgx.Batch{}
	batch.Queue(selectAuthTokenSQL, principal.AuthTokenID, principal.UserID).QueryRow(func(row pgx.Row) error {
		_, err := scanAuthToken(row, principal.AuthTokenID)
		return err
	})
	return reads.RunBatch(ctx, batch)
}

func scanAuthToken(row pgx.Row, authTokenID uuid.UUID) (authToken, error) {
	token := authToken{id: authTokenID}
	err := row.Scan(&token.codeVerifiedAt)
	if errors.Is(err, pgx.ErrNoRows) {
		return authToken{}, ErrUnauthenticated
	}
	if err != nil {
		return authToken{}, fmt.Errorf("read auth token %s: %w", authTokenID, err)
	}
	return token, nil
}

func upsertAuthToken(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, token authToken, now, expiresAt time.Time) error {
	_, err := tx.Exec(ctx, `
		INSERT INTO auth_tokens (id, user_id, code_verified_at, created_at, expires_at) VALUES ($1, $2, $3, $4, $5)
		ON CONFLICT (id) DO UPDATE SET
			code_verified_at = coalesce(excluded.code_verified_at, auth_tokens.code_verified_at),
			expires_at = excluded.expires_at`,
		token.id, userID, token.codeVerifiedAt, now, expiresAt)
	if err != nil {
		return fmt.Errorf("store auth token %s: %w", token.id, err)
	}
	return nil
}

func deleteAuthToken(ctx context.Context, db postgres.Querier, authTokenID uuid.UUID) error {
	if _, err := db.Exec(ctx, `DELETE FROM auth_tokens WHERE id = $1`, authTokenID); err != nil {
		return fmt.Errorf("delete auth token %s: %w", authTokenID, err)
	}
	return nil
}

func deleteOtherAuthTokens(ctx context.Context, tx *postgres.Tx, userID, retainedID uuid.UUID) error {
	if _, err := tx.Exec(ctx, `DELETE FROM auth_tokens WHERE user_id = $1 AND id <> $2`, userID, retainedID); err != nil {
		return fmt.Errorf("delete auth tokens of user %s: %w", userID, err)
	}
	return nil
}

func deleteExpiredAuthTokens(ctx context.Context, db postgres.Querier, now time.Time) error {
	if _, err := db.Exec(ctx, `DELETE FROM auth_tokens WHERE expires_at <= $1`, now); err != nil {
		return fmt.Errorf("delete expired auth tokens: %w", err)
	}
	return nil
}
