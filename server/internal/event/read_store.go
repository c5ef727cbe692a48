package event

import (
	"context"
	"errors"
	"fmt"
	"maps"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/api"
	"matspot/server/internal/localtime"
	"matspot/server/internal/pagination"
	"matspot/server/internal/postgres"
)

// eventDetailsColumns selects api.EventDetails and the time zone, for the event e and its gym g.
const eventDetailsColumns = `
	e.id, e.gym_id, g.name AS gym_name, g.address AS gym_address, g.city AS gym_city, g.lat AS gym_lat, g.lng AS gym_lng,
	e.type, e.title, e.description, e.price_note, e.starts_at, e.ends_at, e.capacity, e.is_open, e.state, g.timezone,
	(SELECT count(*) FROM event_signups WHERE event_id = e.id AND state = 'signed_up') AS signup_count`

// selectVisibleEventsSQL selects the open events, and all events of the gyms of @viewer_id.
const selectVisibleEventsSQL = `
	SELECT ` + eventDetailsColumns + `, own_signup.id IS NOT NULL AS is_signed_up
	FROM events e
	JOIN gyms g ON g.id = e.gym_id
	LEFT JOIN event_signups own_signup
		ON own_signup.event_id = e.id AND own_signup.user_id = @viewer_id AND own_signup.state = 'signed_up'
	WHERE (e.is_open OR e.gym_id IN (SELECT gym_id FROM memberships WHERE user_id = @viewer_id AND state = 'active'))`

func scanEvent(row pgx.CollectableRow) (api.Event, error) {
	event, err := pgx.RowToStructByName[struct {
		api.Event
		Timezone string
	}](row)
	if err != nil {
		return api.Event{}, err
	}
	err = localtime.ConvertToTimezone(event.Timezone, &event.StartsAt, &event.EndsAt)
	return event.Event, err
}

func getVisibleEvent(ctx context.Context, db postgres.Querier, viewerID, eventID uuid.UUID) (api.Event, error) {
	event, err := postgres.QueryOneRow(ctx, db, scanEvent, selectVisibleEventsSQL+` AND e.id = @event_id`,
		pgx.NamedArgs{"viewer_id": viewerID, "event_id": eventID})
	if errors.Is(err, pgx.ErrNoRows) {
		return api.Event{}, ErrNotFound
	}
	if err != nil {
		return api.Event{}, fmt.Errorf("read event %s: %w", eventID, err)
	}
	return event, nil
}

// pageQuery selects unfinished events, earliest first, or with isPast the others, latest first.
type pageQuery struct {
	viewerID uuid.UUID
	now      time.Time
	isPast   bool
	page     pagination.Request
}

func listGymEvents(ctx context.Context, db postgres.Querier, gymID uuid.UUID, query pageQuery) (api.EventPage, error) {
	return listEventPage(ctx, db, query, `e.gym_id = @gym_id`, pgx.NamedArgs{"gym_id": gymID})
}

func listSignedUpEvents(ctx context.Context, db postgres.Querier, query pageQuery) (api.EventPage, error) {
	return listEventPage(ctx, db, query, `own_signup.user_id = @viewer_id AND e.state = 'scheduled'`, nil)
}

func listEventPage(
	ctx context.Context, db postgres.Querier, query pageQuery, condition string, conditionArgs pgx.NamedArgs,
) (api.EventPage, error) {
	pageClauses, args, err := pagination.BuildStartTimeClauses(query.page, "e", query.isPast)
	if err != nil {
		return api.EventPage{}, err
	}
	args["viewer_id"], args["now"] = query.viewerID, query.now
	maps.Copy(args, conditionArgs)
	periodCondition := `e.ends_at > @now`
	if query.isPast {
		periodCondition = `e.ends_at <= @now`
	}
	events, err := postgres.QueryRows(ctx, db, scanEvent, selectVisibleEventsSQL+` AND `+condition+` AND `+periodCondition+pageClauses, args)
	if err != nil {
		return api.EventPage{}, fmt.Errorf("list events for user %s: %w", query.viewerID, err)
	}
	items, nextCursor, err := pagination.BuildPage(query.page, events, func(event api.Event) pagination.TimeKey {
		return pagination.TimeKey{Time: event.StartsAt, ID: event.ID}
	})
	return api.EventPage{Items: items, NextCursor: nextCursor}, err
}
