package schedule

import (
	"time"

	"github.com/google/uuid"

	"matspot/server/api"
)

// cancelCause records what cancelled a session. It is empty unless the session is cancelled.
type cancelCause string

const (
	// cancelCauseAdmin is permanent.
	cancelCauseAdmin cancelCause = "admin"
	// cancelCauseDateRange lasts while the occurrence is outside its template's first_date and last_date.
	cancelCauseDateRange cancelCause = "date_range"
	// cancelCauseClosure lasts while a gym closure includes the session's date.
	cancelCauseClosure cancelCause = "closure"
)

// sessionRow is a stored session, as this package edits it.
type sessionRow struct {
	classDetails
	ID         uuid.UUID
	TemplateID uuid.NullUUID
	// OccurrenceWeek is the Monday of the week that the template generated the session for, or nil.
	OccurrenceWeek *time.Time
	StartsAt       time.Time
	State          api.SessionState
	CancelCause    cancelCause
	CancelReason   string
	BookedCount    int
	// IsCapacityClamped means that a template edit set Capacity to BookedCount instead of a lower value.
	IsCapacityClamped bool
}

func newSessionRow(details classDetails, startsAt time.Time) sessionRow {
	return sessionRow{classDetails: details, ID: uuid.Must(uuid.NewV7()), StartsAt: startsAt, State: api.SessionStateScheduled}
}

func (s sessionRow) getEndsAt() time.Time {
	return s.StartsAt.Add(time.Duration(s.DurationMin) * time.Minute)
}

func (s sessionRow) isScheduled() bool {
	return s.State == api.SessionStateScheduled
}

func (s sessionRow) withCancellation(cause cancelCause, reason string) sessionRow {
	s.State, s.CancelCause, s.CancelReason = api.SessionStateCancelled, cause, reason
	return s
}

func (s sessionRow) withoutCancellation() sessionRow {
	s.State, s.CancelCause, s.CancelReason = api.SessionStateScheduled, "", ""
	return s
}

func cancelSessionPermanently(session sessionRow) sessionRow {
	return session.withCancellation(cancelCauseAdmin, session.CancelReason)
}
