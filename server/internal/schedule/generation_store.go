package schedule

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/internal/postgres"
)

func listGymIDsWithTemplates(ctx context.Context, db postgres.Querier) ([]uuid.UUID, error) {
	gymIDs, err := postgres.QueryRows(ctx, db, pgx.RowTo[uuid.UUID], `SELECT DISTINCT gym_id FROM class_templates WHERE deleted_at IS NULL`)
	if err != nil {
		return nil, fmt.Errorf("list gyms with class templates: %w", err)
	}
	return gymIDs, nil
}

// filterMissingOccurrences returns the occurrences whose template and week have no stored session.
func filterMissingOccurrences(ctx context.Context, db postgres.Querier, occurrences []sessionRow) ([]sessionRow, error) {
	templateIDs, weeks := make([]uuid.UUID, len(occurrences)), make([]time.Time, len(occurrences))
	for index, occurrence := range occurrences {
		templateIDs[index], weeks[index] = occurrence.TemplateID.UUID, *occurrence.OccurrenceWeek
	}
	missingIndexes, err := postgres.QueryRows(ctx, db, pgx.RowTo[int], `
		SELECT o.ordinality - 1
		FROM unnest($1::uuid[], $2::date[]) WITH ORDINALITY AS o (template_id, week)
		WHERE NOT EXISTS (SELECT FROM sessions s WHERE s.template_id = o.template_id AND s.occurrence_week = o.week)`,
		templateIDs, weeks)
	if err != nil {
		return nil, fmt.Errorf("look up %d occurrences: %w", len(occurrences), err)
	}
	var missing []sessionRow
	for _, index := range missingIndexes {
		missing = append(missing, occurrences[index])
	}
	return missing, nil
}
