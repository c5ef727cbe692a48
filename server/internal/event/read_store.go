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

// selectVisibleEventsSQL selects the open events, and all events of the gyms of @viewer_id.
const selectVisibleEventsSQL = `
	SELECT e.id, e.gym_id, g.name, g.address, g.city, g.lat, g.lng, g.timezone,
		e.type, e.title, e.description, e.price_note, e.starts_at, e.ends_at, e.capacity, e.is_open, e.state,
		(SELECT count(*) FROM event_signups WHERE event_id = e.id AND state = 'signed_up'),
		own_signup.id IS NOT NULL
	FROM events e
	JOIN gyms g ON g.id = e.gym_id
	LEFT JOIN event_signups own_signup
		ON own_signup.event_id = e.id AND own_signup.user_id = @viewer_id AND own_signup.state = 'signed_up'
	WHERE (e.is_open OR e.gym_id IN (SELECT gym_id FROM memberships WHERE user_id = @viewer_id AND state = 'active'))`

func scanEvent(row pgx.CollectableRow) (api.Event, error) {
	var event api.Event
	var timezone string
	err := row.Scan(
		&event.ID, &event.GymID, &event.GymName, &event.GymAddress, &event.GymCity, &event.GymLat, &event.GymLng, &timezone,
		&event.Type, &event.Title, &event.Description, &event.PriceNote, &event.StartsAt, &event.EndsAt,
		&event.Capacity, &event.IsOpen, &event.State, &event.SignupCount, &event.IsSignedUp)
	if err != nil {
		return api.Event{}, err
	}
	err = localtime.ConvertToTimezone(timezone, &event.StartsAt, &event.EndsAt)
	return event, err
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

func listOpenEvents(ctx context.Context, db postgres.Querier, viewerID uuid.UUID, now, latestStart time.Time) ([]api.Event, error) {
	events, err := postgres.QueryRows(ctx, db, scanEvent, selectVisibleEventsSQL+`
		AND e.is_open AND e.state = 'scheduled' AND e.ends_at > @now AND e.starts_at <= @latest_start
		ORDER BY e.starts_at, e.id`,
		pgx.NamedArgs{"viewer_id": viewerID, "now": now, "latest_start": latestStart})
	if err != nil {
		return nil, fmt.Errorf("list open events: %w", err)
	}
	return events, nil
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
