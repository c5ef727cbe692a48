package membership

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/api"
	"matspot/server/internal/pagination"
	"matspot/server/internal/postgres"
)

const selectMembersSQL = `
	SELECT m.id, m.gym_id, m.user_id, m.role, m.state, m.joined_at, u.display_name, u.photo_url, u.email, sort_name,
		guardian.display_name AS guardian_name, list_belts(m.user_id, m.gym_id) AS belts
	FROM memberships m
	JOIN users u ON u.id = m.user_id
	LEFT JOIN users guardian ON guardian.id = u.guardian_id
	CROSS JOIN lower(unaccent(u.display_name)) AS sort_name`

type memberRow struct {
	api.Member
	SortName string
}

type memberFilter struct {
	GymID uuid.UUID
	State api.MemberStateFilter
	// SearchTerms must all occur in the name, or in the email when SearchesEmail is set.
	SearchTerms   []string
	SearchesEmail bool
}

func getMember(ctx context.Context, db postgres.Querier, membershipID uuid.UUID) (api.Member, error) {
	row, err := postgres.QueryOneRow(ctx, db, pgx.RowToStructByNameLax[memberRow], selectMembersSQL+` WHERE m.id = $1`, membershipID)
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Member{}, ErrMembershipNotFound
	}
	if err != nil {
		return api.Member{}, fmt.Errorf("read membership %s: %w", membershipID, err)
	}
	return row.Member, nil
}

func listMembers(
	ctx context.Context, db postgres.Querier, filter memberFilter, after pagination.TextKey, limit int,
) ([]memberRow, error) {
	return postgres.QueryRows(ctx, db, pgx.RowToStructByNameLax[memberRow], selectMembersSQL+`
		WHERE m.gym_id = $1 AND m.state = $2 AND (sort_name, m.id) > ($3, $4)
			AND NOT EXISTS (
				SELECT FROM unnest($5::text[]) AS term
				WHERE strpos(concat_ws(' ', sort_name, CASE WHEN $6 THEN lower(u.email) END), lower(unaccent(term))) = 0
			)
		ORDER BY sort_name, m.id
		LIMIT $7`,
		filter.GymID, filter.State, after.Text, after.ID, filter.SearchTerms, filter.SearchesEmail, limit)
}

func listInstructors(ctx context.Context, db postgres.Querier, gymID uuid.UUID) ([]api.Instructor, error) {
	return postgres.QueryRows(ctx, db, pgx.RowToStructByName[api.Instructor], `
		SELECT m.user_id, u.display_name, u.photo_url
		FROM memberships m
		JOIN users u ON u.id = m.user_id
		WHERE m.gym_id = $1 AND m.state = 'active' AND m.role IN ('trainer', 'admin')
		ORDER BY lower(unaccent(u.display_name)), m.id`, gymID)
}
