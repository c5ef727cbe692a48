package gym

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/postgres"
)

func getOverview(ctx context.Context, db postgres.Querier, gymID uuid.UUID, now time.Time) (api.GymOverview, error) {
	var overview api.GymOverview
	err := db.QueryRow(ctx, `
		WITH current_templates AS (
			SELECT t.instructor_id
			FROM class_templates t
			JOIN gyms g ON g.id = t.gym_id
			WHERE t.gym_id = $1 AND t.deleted_at IS NULL
				AND (t.last_date IS NULL OR t.last_date >= ($2::timestamptz AT TIME ZONE g.timezone)::date)
		)
		SELECT
			(SELECT count(*) FROM memberships WHERE gym_id = $1 AND state = 'pending'),
			(SELECT count(*) FROM memberships WHERE gym_id = $1 AND state = 'active'),
			(SELECT count(*) FROM invite_codes WHERE gym_id = $1 AND NOT revoked
				AND (expires_at IS NULL OR expires_at > $2) AND (max_uses IS NULL OR uses < max_uses)),
			(SELECT count(*) FROM current_templates),
			(SELECT count(*) FROM current_templates WHERE instructor_id IS NULL),
			(SELECT count(*) FROM sessions
				WHERE gym_id = $1 AND starts_at > $2 AND state = 'scheduled' AND instructor_id IS NULL),
			(SELECT count(*) FROM events WHERE gym_id = $1 AND ends_at > $2 AND state = 'scheduled')`,
		gymID, now,
	).Scan(&overview.PendingRequestCount, &overview.ActiveMemberCount, &overview.ActiveInviteCodeCount,
		&overview.ClassTemplateCount, &overview.UnassignedTemplateCount, &overview.UnassignedSessionCount,
		&overview.UpcomingEventCount)
	if err != nil {
		return overview, fmt.Errorf("read overview of gym %s: %w", gymID, err)
	}
	return overview, nil
}
