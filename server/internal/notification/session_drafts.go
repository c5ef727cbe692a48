package notification

import (
	"time"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/translation"
)

// describeReason returns "" when reason is empty.
func describeReason(localizer *translation.Localizer, reason string) string {
	if reason == "" {
		return ""
	}
	return localizer.Translate("notification.reason", translation.Params{"Reason": reason})
}

// SessionCancelled reports cancelled sessions. Session is the recipient's earliest one.
type SessionCancelled struct {
	Session           SessionInfo `json:"session"`
	Reason            string      `json:"reason"`
	OtherSessionCount int         `json:"other_session_count"`
	// ChangedSessionCount counts the recipient's sessions that the same admin action changed without cancelling them.
	ChangedSessionCount int `json:"changed_session_count,omitempty"`
}

func (d SessionCancelled) getHeader() header {
	return d.Session.buildHeader(api.NotificationTypeSessionCancelled)
}

func (d SessionCancelled) renderContent(localizer *translation.Localizer) content {
	return d.Session.buildContent(localizer, "notification.session_cancelled",
		describeOtherSessions(localizer, "notification.session_cancelled_others", d.OtherSessionCount),
		describeOtherSessions(localizer, "notification.session_changed_others", d.ChangedSessionCount),
		describeReason(localizer, d.Reason))
}

// InstructorInfo names an instructor. The zero value means that none is assigned.
type InstructorInfo struct {
	ID   uuid.UUID `json:"id"`
	Name string    `json:"name"`
}

// SessionChanged reports edited sessions. Session is the recipient's earliest one, after the
// edit. A nil field is unchanged.
type SessionChanged struct {
	Session            SessionInfo     `json:"session"`
	OtherSessionCount  int             `json:"other_session_count"`
	PreviousDiscipline *string         `json:"previous_discipline,omitempty"`
	PreviousStartsAt   *time.Time      `json:"previous_starts_at,omitempty"`
	NewEndsAt          *time.Time      `json:"new_ends_at,omitempty"`
	NewRoom            *string         `json:"new_room,omitempty"`
	NewInstructor      *InstructorInfo `json:"new_instructor,omitempty"`
}

func (d SessionChanged) getHeader() header {
	result := d.Session.buildHeader(api.NotificationTypeSessionChanged)
	if d.NewInstructor != nil && d.NewInstructor.ID != uuid.Nil {
		result.SubjectUserID = &d.NewInstructor.ID
	}
	return result
}

func (d SessionChanged) hasTimeChange() bool {
	return d.PreviousStartsAt != nil || d.NewEndsAt != nil
}

func (d SessionChanged) renderContent(localizer *translation.Localizer) content {
	return d.Session.buildContent(localizer, "notification.session_changed",
		d.describeDiscipline(localizer), d.describeStart(localizer), d.describeEnd(localizer),
		d.describeRoom(localizer), d.describeInstructor(localizer),
		describeOtherSessions(localizer, "notification.session_changed_others", d.OtherSessionCount))
}

func (d SessionChanged) describeDiscipline(localizer *translation.Localizer) string {
	if d.PreviousDiscipline == nil {
		return ""
	}
	return localizer.Translate("notification.session_changed_discipline", translation.Params{
		"Discipline": localizer.TranslateDiscipline(*d.PreviousDiscipline),
	})
}

func (d SessionChanged) describeStart(localizer *translation.Localizer) string {
	if d.PreviousStartsAt == nil {
		return ""
	}
	return localizer.Translate("notification.session_changed_start", translation.Params{
		"Day":  localizer.FormatDay(*d.PreviousStartsAt),
		"Time": localizer.FormatTime(*d.PreviousStartsAt),
	})
}

func (d SessionChanged) describeEnd(localizer *translation.Localizer) string {
	if d.NewEndsAt == nil {
		return ""
	}
	return localizer.Translate("notification.session_changed_end", translation.Params{"Time": localizer.FormatTime(*d.NewEndsAt)})
}

func (d SessionChanged) describeRoom(localizer *translation.Localizer) string {
	switch {
	case d.NewRoom == nil:
		return ""
	case *d.NewRoom == "":
		return localizer.Translate("notification.session_changed_no_room", nil)
	default:
		return localizer.Translate("notification.session_changed_room", translation.Params{"Room": *d.NewRoom})
	}
}

func (d SessionChanged) describeInstructor(localizer *translation.Localizer) string {
	switch {
	case d.NewInstructor == nil:
		return ""
	case d.NewInstructor.ID == uuid.Nil:
		return localizer.Translate("notification.session_changed_no_instructor", nil)
	default:
		return localizer.Translate("notification.session_changed_instructor", translation.Params{"Name": d.NewInstructor.Name})
	}
}

// InstructorAssigned tells an instructor about new sessions. Session is the earliest one.
type InstructorAssigned struct {
	Session           SessionInfo `json:"session"`
	OtherSessionCount int         `json:"other_session_count"`
}

func (d InstructorAssigned) getHeader() header {
	return d.Session.buildHeader(api.NotificationTypeInstructorAssigned)
}

func (d InstructorAssigned) renderContent(localizer *translation.Localizer) content {
	return d.Session.buildContent(localizer, "notification.instructor_assigned",
		describeOtherSessions(localizer, "notification.instructor_assigned_others", d.OtherSessionCount))
}
