package notification

import (
	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/translation"
)

// Announcement is a message from a gym's staff. Session or Event is set when it addresses the
// participants of one.
type Announcement struct {
	GymName  string       `json:"gym_name"`
	Session  *SessionInfo `json:"session,omitempty"`
	Event    *EventInfo   `json:"event,omitempty"`
	AuthorID uuid.UUID    `json:"-"`
	Text     string       `json:"text"`
}

func (d Announcement) getHeader() header {
	result := header{Type: api.NotificationTypeAnnouncement, Link: buildLink("inbox")}
	if d.Session != nil {
		result = d.Session.buildHeader(result.Type)
	}
	if d.Event != nil {
		result = d.Event.buildHeader(result.Type)
	}
	result.SubjectUserID = &d.AuthorID
	return result
}

func (d Announcement) renderContent(localizer *translation.Localizer) content {
	title := d.GymName
	if session := d.Session; session != nil {
		title = joinLabels(title, localizer.FormatDay(session.StartsAt), session.formatName(localizer)+" "+localizer.FormatTime(session.StartsAt))
	}
	if d.Event != nil {
		title = joinLabels(title, d.Event.Title)
	}
	return content{Title: title, Body: d.Text}
}
