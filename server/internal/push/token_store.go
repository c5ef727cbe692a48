package push

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"matspot/server/api"
	"matspot/server/internal/clock"
	"matspot/server/internal/postgres"
)

const maxDeviceCount = 10

// Device is the destination of a push notification.
type Device struct {
	Token    string
	Platform api.PushPlatform
}

// TokenStore keeps device tokens in the push_tokens table.
type TokenStore struct {
	pool  *pgxpool.Pool
	reads *postgres.ReadPipeline
	clock clock.Clock
}

func NewTokenStore(pool *pgxpool.Pool, clock clock.Clock) *TokenStore {
	return &TokenStore{pool: pool, reads: postgres.NewReadPipeline(pool, 1), clock: clock}
}

// SaveToken replaces the device token of registration.AuthTokenID. A device token that another
// user registered moves to the new user. It does nothing when the auth token has been revoked.
func (s *TokenStore) SaveToken(ctx context.Context, registration Registration) error {
	batch := &pgx.Batch{}
	// The lock serializes concurrent registrations of one auth token.
	batch.Queue(`SELECT FROM auth_tokens WHERE id = $1 FOR NO KEY UPDATE`, registration.AuthTokenID)
	batch.Queue(`DELETE FROM push_tokens WHERE auth_token_id = $1`, registration.AuthTokenID)
	batch.Queue(`
		INSERT INTO push_tokens (token, user_id, auth_token_id, platform, updated_at)
		SELECT $2, user_id, id, $3, $4 FROM auth_tokens WHERE id = $1
		ON CONFLICT (token) DO UPDATE
		SET user_id = excluded.user_id, auth_token_id = excluded.auth_token_id,
			platform = excluded.platform, updated_at = excluded.updated_at`,
		registration.AuthTokenID, registration.Token, registration.Platform, s.clock.Now())

	return postgres.RunInTx(ctx, s.pool, func(tx *postgres.Tx) error {
		if err := tx.SendBatch(ctx, batch).Close(); err != nil {
			return fmt.Errorf("save push token of auth token %s: %w", registration.AuthTokenID, err)
		}
		return nil
	})
}

// ListDevices returns the 10 most recently registered devices of userID, or ErrUnreachable when
// there is none.
func (s *TokenStore) ListDevices(ctx context.Context, userID uuid.UUID) ([]Device, error) {
	devices, err := postgres.QueryPipelinedRows(ctx, s.reads, pgx.RowToStructByPos[Device], `
		SELECT token, platform FROM push_tokens WHERE user_id = $1
		ORDER BY updated_at DESC, token LIMIT $2`, userID, maxDeviceCount)
	if err != nil {
		return nil, fmt.Errorf("list push tokens of user %s: %w", userID, err)
	}
	if len(devices) == 0 {
		return nil, ErrUnreachable
	}
	return devices, nil
}

func (s *TokenStore) deleteUnregisteredToken(ctx context.Context, token string) error {
	if _, err := s.pool.Exec(ctx, `DELETE FROM push_tokens WHERE token = $1`, token); err != nil {
		return fmt.Errorf("delete unregistered push token: %w", err)
	}
	return nil
}

// DeleteToken deletes the device token that authTokenID registered, if any.
func DeleteToken(ctx context.Context, db postgres.Querier, authTokenID uuid.UUID) error {
	if _, err := db.Exec(ctx, `DELETE FROM push_tokens WHERE auth_token_id = $1`, authTokenID); err != nil {
		return fmt.Errorf("delete push token of auth token %s: %w", authTokenID, err)
	}
	return nil
}
