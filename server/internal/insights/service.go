// Package insights reports on a gym's attendance and bookings to its admins, as figures and as CSV files.
//
// docs/rules/insights.md defines each figure.
package insights

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"matspot/server/api"
	"matspot/server/internal/authz"
	"matspot/server/internal/clock"
	"matspot/server/internal/localtime"
)

const daysPerWeek = 7

// Service computes reports. It only reads.
type Service struct {
	pool  *pgxpool.Pool
	clock clock.Clock
}

// reportScope holds what every report depends on.
type reportScope struct {
	GymID    uuid.UUID
	Location *time.Location
	// Language is that of the admin who requested the report.
	Language api.Language
	Now      time.Time
	Today    time.Time
}

func NewService(pool *pgxpool.Pool, clock clock.Clock) *Service {
	return &Service{pool: pool, clock: clock}
}

// authorizeReport returns the scope of a report on gymID, provided that userID is its admin.
func (s *Service) authorizeReport(ctx context.Context, userID, gymID uuid.UUID) (reportScope, error) {
	if err := authz.RequireAdmin(ctx, s.pool, userID, gymID); err != nil {
		return reportScope{}, err
	}
	timezone, language, err := getTimezoneAndLanguage(ctx, s.pool, gymID, userID)
	if err != nil {
		return reportScope{}, err
	}
	location, err := localtime.LoadLocation(timezone)
	if err != nil {
		return reportScope{}, err
	}
	now := s.clock.Now()
	return reportScope{GymID: gymID, Location: location, Language: language, Now: now, Today: localtime.GetDate(now, location)}, nil
}

// getFirstDate returns the Monday that starts a period of weekCount weeks, the last of which is the current one.
func (r reportScope) getFirstDate(weekCount int) time.Time {
	return localtime.GetWeekStart(r.Today).AddDate(0, 0, -daysPerWeek*(weekCount-1))
}
