package notification

import (
	"matspot/server/api"
	"matspot/server/internal/translation"
)

// SessionReminder announces the start of a session that the recipient has booked.
type SessionReminder struct {
	Session SessionInfo `json:"session"`
}

func (d SessionReminder) getHeader() header {
	return d.Session.buildBookingHeader(api.NotificationTypeSessionReminder)
}

func (d SessionReminder) renderContent(localizer *translation.Localizer) content {
	return d.Session.buildContent(localizer, "reminder.session")
}

// EventReminder announces the start of an event that the recipient has signed up for.
type EventReminder struct {
	Event EventInfo `json:"event"`
}

func (d EventReminder) getHeader() header {
	result := d.Event.buildHeader(api.NotificationTypeEventReminder)
	result.ReservedSubjectID = &d.Event.ID
	return result
}

func (d EventReminder) renderContent(localizer *translation.Localizer) content {
	return d.Event.buildContent(localizer, "reminder.event")
}

// AttendanceReminder tells an instructor that a session has ended without attendance marks.
type AttendanceReminder struct {
	Session SessionInfo `json:"session"`
}

func (d AttendanceReminder) getHeader() header {
	return header{Type: api.NotificationTypeAttendanceReminder, Link: buildLink("sessions", d.Session.ID.String(), "attendance")}
}

func (d AttendanceReminder) renderContent(localizer *translation.Localizer) content {
	return d.Session.buildContent(localizer, "reminder.attendance")
}
