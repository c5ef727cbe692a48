package realtime

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/internal/postgres"
)

// getTopicsByAuthTokenID returns the topics of each auth token in authTokenIDs that is valid at now.
// They include the topics of the user's child profiles.
func getTopicsByAuthTokenID(
	ctx context.Context, db postgres.Querier, authTokenIDs []uuid.UUID, now time.Time,
) (map[uuid.UUID][]Topic, error) {
	rows, err := db.Query(ctx, `
		SELECT t.id, profile.id,
			array_agg(m.gym_id) FILTER (WHERE m.gym_id IS NOT NULL),
			array_agg(m.gym_id) FILTER (WHERE m.role IN ('trainer', 'admin'))
		FROM auth_tokens t
		CROSS JOIN LATERAL (SELECT t.user_id AS id UNION ALL SELECT id FROM users WHERE guardian_id = t.user_id) profile
		LEFT JOIN memberships m ON m.user_id = profile.id AND m.state = 'active'
		WHERE t.id = ANY($1) AND t.expires_at > $2
		GROUP BY t.id, profile.id`, authTokenIDs, now)
	if err != nil {
		return nil, fmt.Errorf("query topics of %d auth tokens: %w", len(authTokenIDs), err)
	}

	topicsByAuthTokenID := make(map[uuid.UUID][]Topic, len(authTokenIDs))
	var authTokenID, userID uuid.UUID
	var gymIDs, staffGymIDs []uuid.UUID
	_, err = pgx.ForEachRow(rows, []any{&authTokenID, &userID, &gymIDs, &staffGymIDs}, func() error {
		topics := []Topic{UserTopic(userID)}
		for _, gymID := range gymIDs {
			topics = append(topics, GymTopic(gymID))
		}
		for _, gymID := range staffGymIDs {
			topics = append(topics, GymStaffTopic(gymID))
		}
		topicsByAuthTokenID[authTokenID] = append(topicsByAuthTokenID[authTokenID], topics...)
		return nil
	})
	if err != nil {
		return nil, fmt.Errorf("read topics of %d auth tokens: %w", len(authTokenIDs), err)
	}
	return topicsByAuthTokenID, nil
}
