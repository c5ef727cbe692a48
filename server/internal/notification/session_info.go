package notification

import (
	"time"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/translation"
)

// SessionInfo describes a session. StartsAt must be in the gym's location.
type SessionInfo struct {
	ID         uuid.UUID `json:"id"`
	GymName    string    `json:"gym_name"`
	Discipline string    `json:"discipline"`
	Title      string    `json:"title"`
	StartsAt   time.Time `json:"starts_at"`
}

// NewSessionInfo returns the SessionInfo of session.
func NewSessionInfo(session api.Session) SessionInfo {
	return SessionInfo{
		ID:         session.ID,
		GymName:    session.GymName,
		Discipline: session.Discipline,
		Title:      session.Title,
		StartsAt:   session.StartsAt,
	}
}

func (s SessionInfo) formatName(localizer *translation.Localizer) string {
	discipline := localizer.TranslateDiscipline(s.Discipline)
	if s.Title == "" {
		return discipline
	}
	return discipline + " (" + s.Title + ")"
}

func (s SessionInfo) buildHeader(notificationType api.NotificationType) header {
	return header{Type: notificationType, Link: buildLink("sessions", s.ID.String()), StartsAt: s.StartsAt}
}

// buildBookingHeader is buildHeader for a draft that says that the recipient is booked.
func (s SessionInfo) buildBookingHeader(notificationType api.NotificationType) header {
	result := s.buildHeader(notificationType)
	result.ReservedSubjectID = &s.ID
	return result
}

// buildContent uses the gym and day as the title. The body is messageID followed by extraSentences.
func (s SessionInfo) buildContent(localizer *translation.Localizer, messageID string, extraSentences ...string) content {
	firstSentence := localizer.Translate(messageID, translation.Params{
		"Discipline": localizer.TranslateDiscipline(s.Discipline),
		"Class":      s.formatName(localizer),
		"Time":       localizer.FormatTime(s.StartsAt),
	})
	return content{
		Title: joinLabels(s.GymName, localizer.FormatDay(s.StartsAt)),
		Body:  joinSentences(firstSentence, joinSentences(extraSentences...)),
	}
}

// describeOtherSessions returns "" when otherSessionCount is 0.
func describeOtherSessions(localizer *translation.Localizer, messageID string, otherSessionCount int) string {
	if otherSessionCount == 0 {
		return ""
	}
	return localizer.TranslatePlural(messageID, otherSessionCount, nil)
}
