// Package progress derives a user's training figures from present attendance marks.
package progress

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"matspot/server/api"
	"matspot/server/internal/clock"
	"matspot/server/internal/membership"
	"matspot/server/internal/pagination"
	"matspot/server/internal/postgres"
)

// Service reads progress. It stores nothing.
type Service struct {
	pool        *pgxpool.Pool
	reads       *postgres.ReadPipeline
	clock       clock.Clock
	memberships *membership.Service
}

func NewService(pool *pgxpool.Pool, reads *postgres.ReadPipeline, clock clock.Clock, memberships *membership.Service) *Service {
	return &Service{pool: pool, reads: reads, clock: clock, memberships: memberships}
}

// GetProgress returns the figures of userID across all gyms, including gyms that the user has left.
func (s *Service) GetProgress(ctx context.Context, userID uuid.UUID) (api.Progress, error) {
	return s.calculateProgress(ctx, attendanceScope{userID: userID})
}

// GetMemberProgress returns a member's figures at the gym of membershipID to its staff.
func (s *Service) GetMemberProgress(ctx context.Context, userID, membershipID uuid.UUID) (api.Progress, error) {
	member, err := s.memberships.GetMember(ctx, userID, membershipID)
	if err != nil {
		return api.Progress{}, err
	}
	return s.calculateProgress(ctx, attendanceScope{userID: member.UserID, gymID: &member.GymID})
}

func (s *Service) calculateProgress(ctx context.Context, scope attendanceScope) (api.Progress, error) {
	groups, err := listAttendanceGroups(ctx, s.reads, scope)
	if err != nil {
		return api.Progress{}, err
	}
	return summarizeAttendance(groups, s.clock.Now()), nil
}

// ListAttendedSessions returns one page of the sessions at which userID was present, newest first.
func (s *Service) ListAttendedSessions(ctx context.Context, userID uuid.UUID, page pagination.Request) (api.AttendedSessionPage, error) {
	return s.listHistoryPage(ctx, attendanceScope{userID: userID}, page)
}

// ListMemberAttendedSessions is ListAttendedSessions for staff, limited to the gym of membershipID.
func (s *Service) ListMemberAttendedSessions(ctx context.Context, userID, membershipID uuid.UUID, page pagination.Request) (api.AttendedSessionPage, error) {
	member, err := s.memberships.GetMember(ctx, userID, membershipID)
	if err != nil {
		return api.AttendedSessionPage{}, err
	}
	return s.listHistoryPage(ctx, attendanceScope{userID: member.UserID, gymID: &member.GymID}, page)
}

func (s *Service) listHistoryPage(ctx context.Context, scope attendanceScope, page pagination.Request) (api.AttendedSessionPage, error) {
	afterKey, err := pagination.DecodeCursor(page, maxHistoryKey)
	if err != nil {
		return api.AttendedSessionPage{}, err
	}
	rows, err := listAttendedSessions(ctx, s.pool, scope, afterKey, page.QueryLimit())
	if err != nil {
		return api.AttendedSessionPage{}, err
	}
	rows, nextCursor, err := pagination.BuildPage(page, rows, func(row attendedSessionRow) historyKey {
		return historyKey{TimeKey: pagination.TimeKey{Time: row.StartsAt, ID: row.SessionID}, SessionDate: row.sessionDate}
	})
	items := make([]api.AttendedSession, len(rows))
	for index, row := range rows {
		items[index] = row.AttendedSession
	}
	return api.AttendedSessionPage{Items: items, NextCursor: nextCursor}, err
}
