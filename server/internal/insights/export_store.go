package insights

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/internal/postgres"
)

type exportedMember struct {
	DisplayName   string
	Email         string
	GuardianName  string
	Role          string
	JoinedAt      time.Time
	VisitCount    int
	LastVisitDate string
}

type exportedMark struct {
	SessionDate time.Time
	StartsAt    time.Time
	Discipline  string
	Title       string
	// DisplayName is empty for a deleted user, and Email for anyone who is not an active member.
	DisplayName string
	Email       string
	Status      string
	IsWalkIn    bool
}

func listExportedMembers(ctx context.Context, db postgres.Querier, gymID uuid.UUID) ([]exportedMember, error) {
	return postgres.QueryRows(ctx, db, pgx.RowToStructByPos[exportedMember], `
		SELECT u.display_name, coalesce(u.email, ''), coalesce(guardian.display_name, ''), m.role, m.joined_at,
			visits.visit_count, coalesce(to_char(visits.last_date, 'YYYY-MM-DD'), '')
		FROM memberships m
		JOIN users u ON u.id = m.user_id
		LEFT JOIN users guardian ON guardian.id = u.guardian_id
		CROSS JOIN LATERAL (
			SELECT count(*) AS visit_count, max(session_date) AS last_date
			FROM attendance
			WHERE user_id = m.user_id AND gym_id = m.gym_id AND status = 'present'
		) visits
		WHERE m.gym_id = $1 AND m.state = 'active'
		ORDER BY lower(unaccent(u.display_name)), m.id`, gymID)
}

// listExportedMarks returns the marks of dayCount days, from the first date on or after firstDate that has any.
func listExportedMarks(ctx context.Context, db postgres.Querier, gymID uuid.UUID, firstDate time.Time, dayCount int) ([]exportedMark, error) {
	return postgres.QueryRows(ctx, db, pgx.RowToStructByPos[exportedMark], `
		SELECT a.session_date, s.starts_at, s.discipline, s.title, coalesce(u.display_name, ''),
			coalesce(CASE WHEN m.state = 'active' THEN u.email END, ''), a.status, a.is_walk_in
		FROM attendance a
		JOIN sessions s ON s.id = a.session_id
		LEFT JOIN users u ON u.id = a.user_id AND u.deletion_requested_at IS NULL
		LEFT JOIN memberships m ON m.user_id = a.user_id AND m.gym_id = a.gym_id
		WHERE a.gym_id = $1 AND a.session_date >= $2
			AND a.session_date < (SELECT min(session_date) + $3::integer FROM attendance WHERE gym_id = $1 AND session_date >= $2)
		ORDER BY a.session_date, s.starts_at, s.id, lower(unaccent(u.display_name)), a.id`, gymID, firstDate, dayCount)
}
