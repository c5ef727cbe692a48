package event

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"matspot/server/api"
	"matspot/server/internal/localtime"
	"matspot/server/internal/postgres"
)

func getOpenEventRevision(ctx context.Context, db postgres.Querier) (transactionID string, err error) {
	if err := db.QueryRow(ctx, `SELECT transaction_id::text FROM open_event_revision`).Scan(&transactionID); err != nil {
		return "", fmt.Errorf("read open event revision: %w", err)
	}
	return transactionID, nil
}

func listOpenEvents(ctx context.Context, db postgres.Querier, now, latestStart time.Time) ([]api.EventDetails, error) {
	events, err := postgres.QueryRows(ctx, db, scanEventDetails, `
		SELECT `+eventDetailsColumns+`
		FROM events e
		JOIN gyms g ON g.id = e.gym_id
		WHERE e.is_open AND e.state = 'scheduled' AND e.ends_at > $1 AND e.starts_at <= $2
		ORDER BY e.starts_at, e.id`, now, latestStart)
	if err != nil {
		return nil, fmt.Errorf("list open events: %w", err)
	}
	return events, nil
}

func scanEventDetails(row pgx.CollectableRow) (api.EventDetails, error) {
	event, err := pgx.RowToStructByName[struct {
		api.EventDetails
		Timezone string
	}](row)
	if err != nil {
		return api.EventDetails{}, err
	}
	err = localtime.ConvertToTimezone(event.Timezone, &event.StartsAt, &event.EndsAt)
	return event.EventDetails, err
}
