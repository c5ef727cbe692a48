package reminder

import (
	"time"

	"matspot/server/internal/localtime"
)

// Times of day in the gym's location.
const (
	quietHoursStart     = 22 * time.Hour
	quietHoursEnd       = 7 * time.Hour
	eveningReminderTime = 20 * time.Hour
)

const (
	maxLeadTime = 24 * time.Hour
	// maxEveningShift is the longest time from eveningReminderTime to quietHoursEnd, including a DST change.
	maxEveningShift = 12 * time.Hour
)

// timing holds the values that decide when one reminder is sent.
type timing struct {
	// startsAt is in the gym's location.
	startsAt time.Time
	leadTime time.Duration
	// reservedAt is the time of the booking, promotion or event signup.
	reservedAt time.Time
}

// calculateDueTime moves a time within the quiet hours to eveningReminderTime before them.
func (t timing) calculateDueTime() time.Time {
	dueTime := t.startsAt.Add(-t.leadTime)
	if !isWithinQuietHours(dueTime) {
		return dueTime
	}
	location := dueTime.Location()
	date := localtime.GetDate(dueTime, location)
	if localtime.GetTimeOfDay(dueTime, location) < quietHoursEnd {
		date = date.AddDate(0, 0, -1)
	}
	return localtime.ResolveInstant(date, eveningReminderTime, location)
}

// isDue reports whether the reminder is sent at now. An overdue one waits for the end of
// the quiet hours.
func (t timing) isDue(now time.Time) bool {
	dueTime := t.calculateDueTime()
	return t.reservedAt.Before(dueTime) &&
		!now.Before(dueTime) &&
		!isWithinQuietHours(now.In(t.startsAt.Location()))
}

func isWithinQuietHours(localTime time.Time) bool {
	timeOfDay := localtime.GetTimeOfDay(localTime, localTime.Location())
	return timeOfDay >= quietHoursStart || timeOfDay < quietHoursEnd
}
