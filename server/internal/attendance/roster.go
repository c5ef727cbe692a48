package attendance

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/api"
	"matspot/server/internal/authz"
	"matspot/server/internal/localtime"
	"matspot/server/internal/postgres"
	"matspot/server/internal/sessionview"
)

// ListTeachingSessions returns one page of the sessions that userID instructs and whose marking
// window has not closed, earliest first. Cancelled sessions are included.
func (s *Service) ListTeachingSessions(ctx context.Context, userID uuid.UUID, params api.ListTeachingSessionsParams) (api.SessionPage, error) {
	return sessionview.ListSessionPage(ctx, s.pool, userID, sessionview.PageQuery{
		Condition: teachingSessionCondition,
		Args:      pgx.NamedArgs{"min_ends_at": s.clock.Now().Add(-MarkingGracePeriod)},
		Cursor:    params.Cursor,
		Limit:     params.Limit,
	})
}

// GetRoster returns the booked members and present walk-ins of sessionID to its instructor or an admin.
func (s *Service) GetRoster(ctx context.Context, userID, sessionID uuid.UUID) (api.Roster, error) {
	session, err := getMarkableSession(ctx, s.pool, userID, sessionID)
	if err != nil {
		return api.Roster{}, err
	}
	entries, err := listRosterEntries(ctx, s.pool, session)
	if err != nil {
		return api.Roster{}, err
	}
	window := newMarkingWindow(session.StartsAt, session.EndsAt)
	return api.Roster{Session: session, MarkingOpensAt: window.opensAt, MarkingClosesAt: window.closesAt, Items: entries}, nil
}

// getMarkableSession returns authz.ErrForbidden unless userID is the instructor of sessionID or an admin of its gym.
func getMarkableSession(ctx context.Context, db postgres.Querier, userID, sessionID uuid.UUID) (api.Session, error) {
	view, err := sessionview.GetView(ctx, db, userID, sessionID)
	if err != nil {
		return api.Session{}, err
	}
	return view.Session, authz.CheckInstructorOrAdmin(view.ViewerRole, userID, view.InstructorID)
}

// getSessionDate returns the date of session in its gym's time zone.
func getSessionDate(session api.Session) time.Time {
	return localtime.GetDate(session.StartsAt, session.StartsAt.Location())
}
