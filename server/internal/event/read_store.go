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

func listOpenEvents(ctx context.Context, db postgres.Querier, viewerID uuid.UUID, currentTime, latestStart time.Time) ([]api.Event, error) {
	events, err := postgres.QueryRows(ctx, db, scanEvent, selectVisibleEventsSQL+`
		AND e.is_open AND e.state = 'scheduled' AND e.ends_at > @current_time AND e.starts_at <= @latest_start
		ORDER BY e.starts_at, e.id`,
		pgx.NamedArgs{"viewer_id": viewerID, "current_time": currentTime, "latest_start": latestStart})
	if err != nil {
		return nil, fmt.Errorf("list open events: %w", err)
	}
	return events, nil
}

// pageQuery selects unfinished events, earliest first, or with isPast the others, latest first.
type pageQuery struct {
	viewerID    uuid.UUID
	currentTime time.Time
	isPast      bool
	page        pagination.Request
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
	args["viewer_id"], args["current_time"] = query.viewerID, query.currentTime
	maps.Copy(args, conditionArgs)
	periodCondition := `e.ends_at > @current_time`
	if query.isPast {
		periodCondition = `e.ends_at <= @current_time`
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

func listAttendees(ctx context.Context, db postgres.Querier, key eventKey, page pagination.Request) (api.EventAttendeePage, error) {
	cursor, err := pagination.DecodeCursor(page, pagination.TextKey{})
	if err != nil {
		return api.EventAttendeePage{}, err
	}
	attendees, err := postgres.QueryRows(ctx, db, pgx.RowToStructByName[api.EventAttendee], `
		SELECT u.id AS user_id, u.display_name, u.photo_url, guardian.display_name AS guardian_name, m.id IS NULL AS is_guest,
			list_belts(m.user_id, m.gym_id) AS belts
		FROM event_signups s
		JOIN users u ON u.id = s.user_id AND u.deletion_requested_at IS NULL
		LEFT JOIN users guardian ON guardian.id = u.guardian_id
		LEFT JOIN memberships m ON m.user_id = u.id AND m.gym_id = $2 AND m.state = 'active'
		WHERE s.event_id = $1 AND s.state = 'signed_up'
			AND (lower(unaccent(u.display_name)), u.id) > (lower(unaccent($3)), $4)
		ORDER BY lower(unaccent(u.display_name)), u.id
		LIMIT $5`, key.ID, key.GymID, cursor.Text, cursor.ID, page.QueryLimit())
	if err != nil {
		return api.EventAttendeePage{}, fmt.Errorf("list attendees of event %s: %w", key.ID, err)
	}
	items, nextCursor, err := pagination.BuildPage(page, attendees, func(attendee api.EventAttendee) pagination.TextKey {
		return pagination.TextKey{Text: attendee.DisplayName, ID: attendee.UserID}
	})
	return api.EventAttendeePage{Items: items, NextCursor: nextCursor}, err
}
