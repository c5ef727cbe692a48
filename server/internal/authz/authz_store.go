package authz

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/api"
	"matspot/server/internal/postgres"
)

// GetRole returns the role of the active membership of userID at gymID, or NoRole.
func GetRole(ctx context.Context, db postgres.Querier, userID, gymID uuid.UUID) (api.Role, error) {
	var role api.Role
	err := db.QueryRow(ctx, `SELECT role FROM memberships WHERE user_id = $1 AND gym_id = $2 AND state = 'active'`, userID, gymID).Scan(&role)
	if errors.Is(err, pgx.ErrNoRows) {
		return NoRole, nil
	}
	if err != nil {
		return NoRole, fmt.Errorf("read role of user %s at gym %s: %w", userID, gymID, err)
	}
	return role, nil
}

// IsEmailVerified reports whether userID has a verified email.
func IsEmailVerified(ctx context.Context, db postgres.Querier, userID uuid.UUID) (bool, error) {
	var isVerified bool
	err := db.QueryRow(ctx,
		`SELECT EXISTS (SELECT FROM users WHERE id = $1 AND email_verified_at IS NOT NULL)`, userID,
	).Scan(&isVerified)
	if err != nil {
		return false, fmt.Errorf("read email verification of user %s: %w", userID, err)
	}
	return isVerified, nil
}
