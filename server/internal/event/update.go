package event

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/localtime"
	"matspot/server/internal/notification"
	"matspot/server/internal/optional"
	"matspot/server/internal/postgres"
)

// UpdateEvent changes the fields in request until the event ends, and notifies its attendees.
// Making an event members-only withdraws its guests. userID must be an admin of its gym.
func (s *Service) UpdateEvent(ctx context.Context, userID, eventID uuid.UUID, request api.UpdateEventRequest) (api.Event, error) {
	return postgres.RunInTxWithResult(ctx, s.pool, func(tx *postgres.Tx) (api.Event, error) {
		previous, err := lockEventAsAdmin(ctx, tx, userID, eventID)
		if err != nil {
			return api.Event{}, err
		}
		event, err := applyUpdate(previous, request)
		if err != nil {
			return api.Event{}, err
		}
		if err := checkUpdate(previous, event, s.clock.Now()); err != nil {
			return api.Event{}, err
		}
		if err := upsertEvent(ctx, tx, event); err != nil {
			return api.Event{}, err
		}
		if previous.IsOpen && !event.IsOpen {
			if err := s.withdrawGuests(ctx, tx, event); err != nil {
				return api.Event{}, err
			}
		}
		if err := s.notifyAttendees(ctx, tx, userID, event, buildChangeDraft(previous, event)); err != nil {
			return api.Event{}, err
		}
		return getVisibleEvent(ctx, tx, userID, eventID)
	})
}

// CancelEvent cancels an event that has not ended, and notifies its attendees. A repeat returns
// the event unchanged. userID must be an admin of its gym.
func (s *Service) CancelEvent(ctx context.Context, userID, eventID uuid.UUID) (api.Event, error) {
	return postgres.RunInTxWithResult(ctx, s.pool, func(tx *postgres.Tx) (api.Event, error) {
		event, err := lockEventAsAdmin(ctx, tx, userID, eventID)
		if err != nil || event.State == api.EventStateCancelled {
			return event, err
		}
		if !s.clock.Now().Before(event.EndsAt) {
			return api.Event{}, ErrEnded
		}
		event.State = api.EventStateCancelled
		if err := upsertEvent(ctx, tx, event); err != nil {
			return api.Event{}, err
		}
		return event, s.notifyAttendees(ctx, tx, userID, event, notification.EventCancelled{Event: notification.NewEventInfo(event)})
	})
}

func applyUpdate(event api.Event, request api.UpdateEventRequest) (api.Event, error) {
	optional.AssignIfPresent(&event.Type, request.Type)
	optional.AssignIfPresent(&event.Title, request.Title)
	optional.AssignIfPresent(&event.Description, request.Description)
	optional.AssignIfPresent(&event.PriceNote, request.PriceNote)
	optional.AssignIfPresent(&event.IsOpen, request.IsOpen)
	if request.Capacity.IsNull() {
		event.Capacity = nil
	} else if request.Capacity.IsSpecified() {
		event.Capacity = new(request.Capacity.MustGet())
	}

	var err error
	if event.StartsAt, err = localtime.ReplaceWallClock(event.StartsAt, request.StartDate, request.StartTime); err != nil {
		return api.Event{}, err
	}
	event.EndsAt, err = localtime.ReplaceWallClock(event.EndsAt, request.EndDate, request.EndTime)
	return event, err
}

func checkUpdate(previous, event api.Event, now time.Time) error {
	switch {
	case previous.State == api.EventStateCancelled:
		return ErrCancelled
	case !now.Before(previous.EndsAt):
		return ErrEnded
	case event.Capacity != nil && *event.Capacity < event.SignupCount:
		return ErrCapacityBelowSignups
	}
	if !event.StartsAt.Equal(previous.StartsAt) {
		if err := checkStartTime(event, now); err != nil {
			return err
		}
	}
	return checkEndTime(event, now)
}

// buildChangeDraft returns nil when the edit does not affect the attendees.
func buildChangeDraft(previous, event api.Event) notification.Draft {
	isTimeChanged := !event.StartsAt.Equal(previous.StartsAt) || !event.EndsAt.Equal(previous.EndsAt)
	isTextChanged := event.Type != previous.Type || event.Title != previous.Title ||
		event.Description != previous.Description || event.PriceNote != previous.PriceNote
	if !isTimeChanged && !isTextChanged {
		return nil
	}
	return notification.EventChanged{Event: notification.NewEventInfo(event), IsTimeChanged: isTimeChanged}
}

// notifyAttendees publishes the change of event, and sends draft, unless it is nil, to every
// attendee except adminID.
func (s *Service) notifyAttendees(ctx context.Context, tx *postgres.Tx, adminID uuid.UUID, event api.Event, draft notification.Draft) error {
	attendeeIDs, err := listAttendeeIDs(ctx, tx, event.ID)
	if err != nil {
		return err
	}
	s.publishEventChange(tx, getEventKey(event), attendeeIDs...)
	if draft == nil {
		return nil
	}
	recipientIDs := slices.DeleteFunc(attendeeIDs, func(attendeeID uuid.UUID) bool { return attendeeID == adminID })
	return s.notifications.CreateNotifications(ctx, tx, draft, recipientIDs)
}

func (s *Service) withdrawGuests(ctx context.Context, tx *postgres.Tx, event api.Event) error {
	guestIDs, err := withdrawGuestSignups(ctx, tx, getEventKey(event))
	if err != nil {
		return err
	}
	s.publishEventChange(tx, getEventKey(event), guestIDs...)
	draft := notification.EventCancelled{Event: notification.NewEventInfo(event), IsMembersOnly: true}
	return s.notifications.CreateNotifications(ctx, tx, draft, guestIDs)
}
