package notification

import (
	"time"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/translation"
)

// EventInfo describes an event. StartsAt and EndsAt must be in the gym's location.
type EventInfo struct {
	ID       uuid.UUID `json:"id"`
	GymName  string    `json:"gym_name"`
	Title    string    `json:"title"`
	StartsAt time.Time `json:"starts_at"`
	EndsAt   time.Time `json:"ends_at"`
}

// NewEventInfo returns the EventInfo of event.
func NewEventInfo(event api.Event) EventInfo {
	return EventInfo{ID: event.ID, GymName: event.GymName, Title: event.Title, StartsAt: event.StartsAt, EndsAt: event.EndsAt}
}

func (e EventInfo) buildHeader(notificationType api.NotificationType) header {
	return header{Type: notificationType, Link: buildLink("events", e.ID.String()), StartsAt: e.StartsAt}
}

// buildContent uses the gym and day as the title, and messageID as the body.
func (e EventInfo) buildContent(localizer *translation.Localizer, messageID string) content {
	return content{
		Title: joinLabels(e.GymName, localizer.FormatDay(e.StartsAt)),
		Body: localizer.Translate(messageID, translation.Params{
			"Event":   e.Title,
			"Day":     localizer.FormatDay(e.StartsAt),
			"Time":    localizer.FormatTime(e.StartsAt),
			"EndDay":  localizer.FormatDay(e.EndsAt),
			"EndTime": localizer.FormatTime(e.EndsAt),
		}),
	}
}

// EventCancelled reports that the recipient's event signup has ended. IsMembersOnly means that
// Event still takes place, but no longer admits guests.
type EventCancelled struct {
	Event         EventInfo `json:"event"`
	IsMembersOnly bool      `json:"is_members_only"`
}

func (d EventCancelled) getHeader() header {
	result := d.Event.buildHeader(api.NotificationTypeEventCancelled)
	if d.IsMembersOnly {
		result.Link = buildLink("inbox")
	}
	return result
}

func (d EventCancelled) renderContent(localizer *translation.Localizer) content {
	if d.IsMembersOnly {
		return d.Event.buildContent(localizer, "notification.event_members_only")
	}
	return d.Event.buildContent(localizer, "notification.event_cancelled")
}

// EventChanged reports an edit. Event holds the new values.
type EventChanged struct {
	Event         EventInfo `json:"event"`
	IsTimeChanged bool      `json:"is_time_changed"`
}

func (d EventChanged) getHeader() header {
	return d.Event.buildHeader(api.NotificationTypeEventChanged)
}

func (d EventChanged) hasTimeChange() bool {
	return d.IsTimeChanged
}

func (d EventChanged) renderContent(localizer *translation.Localizer) content {
	switch {
	case !d.IsTimeChanged:
		return d.Event.buildContent(localizer, "notification.event_changed")
	case d.Event.StartsAt.Format(time.DateOnly) == d.Event.EndsAt.Format(time.DateOnly):
		return d.Event.buildContent(localizer, "notification.event_changed_time")
	default:
		return d.Event.buildContent(localizer, "notification.event_changed_days")
	}
}
