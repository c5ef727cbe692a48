package gymview

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/internal/apperror"
	"matspot/server/internal/authz"
	"matspot/server/internal/localtime"
	"matspot/server/internal/postgres"
)

// ErrNotFound means that a gym does not exist or that the caller may not see it.
var ErrNotFound = apperror.NewNotFound("gym")

// LockedGym holds values that cannot change before the locking transaction ends.
type LockedGym struct {
	ID          uuid.UUID
	Name        string
	Disciplines []string
	IsListed    bool
	Location    *time.Location
}

// LockGym locks gymID FOR NO KEY UPDATE, or returns ErrNotFound.
func LockGym(ctx context.Context, tx *postgres.Tx, gymID uuid.UUID) (LockedGym, error) {
	gym := LockedGym{ID: gymID}
	var timezone string
	err := tx.QueryRow(ctx, `SELECT name, disciplines, is_listed, timezone FROM gyms WHERE id = $1 FOR NO KEY UPDATE`, gymID).
		Scan(&gym.Name, &gym.Disciplines, &gym.IsListed, &timezone)
	if errors.Is(err, pgx.ErrNoRows) {
		return LockedGym{}, ErrNotFound
	}
	if err != nil {
		return LockedGym{}, fmt.Errorf("lock gym %s: %w", gymID, err)
	}
	gym.Location, err = localtime.LoadLocation(timezone)
	return gym, err
}

// LockGymAsAdmin is LockGym, and returns authz.ErrForbidden unless userID is an admin of gymID.
func LockGymAsAdmin(ctx context.Context, tx *postgres.Tx, userID, gymID uuid.UUID) (LockedGym, error) {
	gym, err := LockGym(ctx, tx, gymID)
	if err != nil {
		return LockedGym{}, err
	}
	return gym, authz.RequireAdmin(ctx, tx, userID, gymID)
}
