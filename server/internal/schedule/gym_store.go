package schedule

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/internal/authz"
	"matspot/server/internal/localtime"
	"matspot/server/internal/postgres"
)

// lockedGym is a gym whose row the current transaction has locked.
type lockedGym struct {
	ID          uuid.UUID
	Name        string
	Disciplines []string
	Location    *time.Location
}

func lockGym(ctx context.Context, tx *postgres.Tx, gymID uuid.UUID) (lockedGym, error) {
	gym := lockedGym{ID: gymID}
	var timezone string
	err := tx.QueryRow(ctx, `SELECT name, disciplines, timezone FROM gyms WHERE id = $1 FOR NO KEY UPDATE`, gymID).
		Scan(&gym.Name, &gym.Disciplines, &timezone)
	if errors.Is(err, pgx.ErrNoRows) {
		return lockedGym{}, ErrGymNotFound
	}
	if err != nil {
		return lockedGym{}, fmt.Errorf("lock gym %s: %w", gymID, err)
	}
	gym.Location, err = localtime.LoadLocation(timezone)
	return gym, err
}

// lockGymAsAdmin is lockGym for a caller who must be an admin of gymID.
func lockGymAsAdmin(ctx context.Context, tx *postgres.Tx, userID, gymID uuid.UUID) (lockedGym, error) {
	gym, err := lockGym(ctx, tx, gymID)
	if err != nil {
		return lockedGym{}, err
	}
	return gym, authz.RequireAdmin(ctx, tx, userID, gymID)
}

// getVisibleGymLocation returns ErrGymNotFound unless gymID is listed or userID is its member.
func getVisibleGymLocation(ctx context.Context, db postgres.Querier, userID, gymID uuid.UUID) (*time.Location, error) {
	var timezone string
	err := db.QueryRow(ctx, `
		SELECT timezone FROM gyms
		WHERE id = $1 AND (is_listed OR EXISTS (SELECT FROM memberships WHERE gym_id = $1 AND user_id = $2 AND state = 'active'))`,
		gymID, userID,
	).Scan(&timezone)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, ErrGymNotFound
	}
	if err != nil {
		return nil, fmt.Errorf("read gym %s: %w", gymID, err)
	}
	return localtime.LoadLocation(timezone)
}
