package schedule

import (
	"time"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/gymview"
	"matspot/server/internal/localtime"
)

// templateRow is a stored class template. Its dates and StartTime follow the conventions of localtime.
type templateRow struct {
	classDetails
	ID        uuid.UUID
	GymID     uuid.UUID
	Weekday   int
	StartTime time.Duration
	FirstDate *time.Time
	LastDate  *time.Time
}

// getDate returns the template's date in the week that starts on the Monday week.
func (t templateRow) getDate(week time.Time) time.Time {
	return week.AddDate(0, 0, t.Weekday-1)
}

// includesWeek reports whether the template's date in week is within FirstDate and LastDate.
func (t templateRow) includesWeek(week time.Time) bool {
	date := t.getDate(week)
	return (t.FirstDate == nil || !date.Before(*t.FirstDate)) && (t.LastDate == nil || !date.After(*t.LastDate))
}

// templateEdit applies an edit of a template to its future sessions.
type templateEdit struct {
	Gym      gymview.LockedGym
	Before   templateRow
	After    templateRow
	Closures []api.GymClosure
	Now      time.Time
}

// applyToSession changes only the edited fields, and only where session still
// has the template's old value, so that an edit of a single session survives.
func (e templateEdit) applyToSession(session sessionRow) sessionRow {
	if session.CancelCause == cancelCauseAdmin {
		return session
	}
	startsAt := e.calculateStart(session)
	if !startsAt.After(e.Now) {
		return cancelSessionPermanently(session)
	}

	edited := session
	edited.StartsAt = startsAt
	replaceInheritedValue(&edited.Discipline, e.Before.Discipline, e.After.Discipline)
	replaceInheritedValue(&edited.Title, e.Before.Title, e.After.Title)
	replaceInheritedValue(&edited.Room, e.Before.Room, e.After.Room)
	replaceInheritedValue(&edited.DurationMin, e.Before.DurationMin, e.After.DurationMin)
	replaceInheritedValue(&edited.InstructorID, e.Before.InstructorID, e.After.InstructorID)
	if e.changesCapacity(session) {
		edited.Capacity = max(e.After.Capacity, session.BookedCount)
		edited.IsCapacityClamped = edited.Capacity > e.After.Capacity
	}

	if !e.After.includesWeek(*session.OccurrenceWeek) {
		return edited.withCancellation(cancelCauseDateRange, "")
	}
	// An admin can move a single session into a closure on purpose.
	if session.isScheduled() && localtime.GetDate(startsAt, e.Gym.Location).Equal(localtime.GetDate(session.StartsAt, e.Gym.Location)) {
		return edited
	}
	return applyClosures(edited, e.Closures, e.Gym.Location)
}

// changesCapacity reports whether the edit has a new capacity, and session has none of its own.
func (e templateEdit) changesCapacity(session sessionRow) bool {
	return e.After.Capacity != e.Before.Capacity && (session.Capacity == e.Before.Capacity || session.IsCapacityClamped)
}

// calculateStart treats the session's date and its time of day as separate fields.
func (e templateEdit) calculateStart(session sessionRow) time.Time {
	location := e.Gym.Location
	date, timeOfDay := localtime.GetDate(session.StartsAt, location), localtime.GetTimeOfDay(session.StartsAt, location)
	// Instants are compared, because a DST gap moves the wall-clock time of an unedited session.
	if session.StartsAt.Equal(localtime.ResolveInstant(date, e.Before.StartTime, location)) {
		timeOfDay = e.After.StartTime
	}
	if date.Equal(e.Before.getDate(*session.OccurrenceWeek)) {
		date = e.After.getDate(*session.OccurrenceWeek)
	}
	return localtime.ResolveInstant(date, timeOfDay, location)
}

// replaceInheritedValue sets field to newValue when it equals oldValue.
func replaceInheritedValue[T comparable](field *T, oldValue, newValue T) {
	if *field == oldValue {
		*field = newValue
	}
}
