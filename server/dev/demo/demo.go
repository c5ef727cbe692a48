// Package demo fills an empty development database with fictional gyms, people and training history.
package demo

import (
	"context"
	"fmt"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"matspot/server/internal/postgres"
)

// seeder holds the rows that earlier seed steps created and later ones refer to.
type seeder struct {
	rowBuffer
	tx     *postgres.Tx
	now    time.Time
	random *rand.Rand

	// userIDs maps a display name to its user id.
	userIDs   map[string]uuid.UUID
	homeGym   seededGym
	otherGyms map[string]seededGym

	homeSessions []seededSession
}

// SeedDatabase inserts the demo data relative to now, unless the demo logins already exist.
// The same now always produces the same names, bookings and attendance.
func SeedDatabase(ctx context.Context, pool *pgxpool.Pool, now time.Time) error {
	return postgres.RunInTx(ctx, pool, func(tx *postgres.Tx) error {
		var isSeeded bool
		err := tx.QueryRow(ctx, `SELECT EXISTS (SELECT FROM users WHERE email LIKE '%@' || $1)`, emailDomain).Scan(&isSeeded)
		if err != nil {
			return fmt.Errorf("check for existing demo users: %w", err)
		}
		if isSeeded {
			return nil
		}

		s := &seeder{tx: tx, now: now, random: rand.New(rand.NewPCG(1, 2))}
		steps := []func(context.Context) error{
			s.seedUsers,
			s.seedHomeGym,
			s.seedOtherGyms,
			s.seedTraining,
			s.seedChildProfiles,
			s.seedEvents,
			s.seedRanks,
			s.seedRecurringBookings,
			s.seedClosure,
			s.seedNotifications,
		}
		for _, runStep := range steps {
			if err := runStep(ctx); err != nil {
				return err
			}
			if err := s.flushRows(ctx, tx); err != nil {
				return err
			}
		}
		return nil
	})
}

func (s *seeder) getTimeDaysAgo(dayCount int) time.Time {
	return s.now.AddDate(0, 0, -dayCount)
}
