package rank

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/api"
	"matspot/server/internal/pagination"
	"matspot/server/internal/postgres"
)

// nextStepSQL selects the columns of api.NextStep for the current award c at gym g, as of @now.
// It has no row for the last step of a system. A class on the award's date counts only when it
// starts after the award was recorded.
const nextStepSQL = `
	SELECT CASE WHEN c.stripe_count < r.max_stripe_count THEN 'stripe' ELSE 'rank' END AS type,
	       c.earlier_class_count + attended.class_count AS class_count, r.required_class_count,
	       greatest((@now::timestamptz AT TIME ZONE g.timezone)::date - c.awarded_on, 0) AS day_count, r.required_day_count
	FROM ranks r
	CROSS JOIN (
		SELECT count(*) AS class_count
		FROM attendance a
		JOIN sessions s ON s.id = a.session_id
		WHERE a.user_id = c.user_id AND a.gym_id = c.gym_id AND a.status = 'present'
		  AND s.discipline = ANY (c.counted_disciplines)
		  AND a.session_date >= c.awarded_on AND (a.session_date > c.awarded_on OR s.starts_at > c.created_at)
	) attended
	WHERE r.id = c.rank_id
	  AND (c.stripe_count < r.max_stripe_count OR EXISTS (SELECT FROM ranks WHERE system_id = r.system_id AND position > r.position))`

// listMemberRanks includes next_step where viewerID is staff, or a student of a gym that shows it.
func listMemberRanks(ctx context.Context, db postgres.Querier, viewerID, userID uuid.UUID, now time.Time) ([]api.MemberRank, error) {
	ranks, err := postgres.QueryRows(ctx, db, pgx.RowToStructByName[api.MemberRank], `
		SELECT c.gym_id, g.name AS gym_name, c.discipline, c.system_name, c.belt,
		       (SELECT to_json(next_step)
		        FROM memberships viewer, (`+nextStepSQL+`) next_step
		        WHERE viewer.user_id = @viewer_id AND viewer.gym_id = c.gym_id AND viewer.state = 'active'
		          AND (viewer.role <> 'student' OR g.is_rank_progress_visible)) AS next_step,
		       (SELECT json_agg(award ORDER BY position DESC, stripe_count DESC)
		        FROM (SELECT d.id, d.position, d.stripe_count, d.belt, d.awarded_on, d.note, d.earlier_class_count,
		                     u.display_name AS awarded_by_name
		              FROM rank_award_details d
		              LEFT JOIN users u ON u.id = d.awarded_by AND u.deletion_requested_at IS NULL
		              WHERE d.user_id = c.user_id AND d.system_id = c.system_id) award) AS awards
		FROM current_rank_awards c
		JOIN gyms g ON g.id = c.gym_id
		WHERE c.user_id = @user_id
		ORDER BY c.awarded_on DESC, c.id`, pgx.NamedArgs{"viewer_id": viewerID, "user_id": userID, "now": now})
	if err != nil {
		return nil, fmt.Errorf("list ranks of user %s: %w", userID, err)
	}
	return ranks, nil
}

type candidateRow struct {
	api.GradingCandidate
	AwardID    uuid.UUID
	SortName   string
	TotalCount int
}

func listGradingCandidates(
	ctx context.Context, db postgres.Querier, gymID uuid.UUID, now time.Time, afterKey pagination.TextKey, limit int,
) ([]candidateRow, error) {
	rows, err := postgres.QueryRows(ctx, db, pgx.RowToStructByName[candidateRow], `
		WITH candidates AS (
			SELECT m.id AS membership_id, m.user_id, u.display_name, u.photo_url, c.discipline, c.belt, to_json(next_step) AS next_step,
			       c.id AS award_id, lower(unaccent(u.display_name)) AS sort_name, count(*) OVER () AS total_count
			FROM current_rank_awards c
			JOIN gyms g ON g.id = c.gym_id
			JOIN memberships m ON m.user_id = c.user_id AND m.gym_id = c.gym_id AND m.state = 'active'
			JOIN users u ON u.id = c.user_id
			CROSS JOIN LATERAL (`+nextStepSQL+`) next_step
			WHERE c.gym_id = @gym_id AND class_count >= required_class_count AND day_count >= required_day_count
		)
		SELECT * FROM candidates
		WHERE (sort_name, award_id) > (@after_name, @after_id)
		ORDER BY sort_name, award_id
		LIMIT @limit`,
		pgx.NamedArgs{"gym_id": gymID, "now": now, "after_name": afterKey.Text, "after_id": afterKey.ID, "limit": limit})
	if err != nil {
		return nil, fmt.Errorf("list grading candidates of gym %s: %w", gymID, err)
	}
	return rows, nil
}
