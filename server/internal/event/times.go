package event

import (
	"time"

	"matspot/server/api"
	"matspot/server/internal/localtime"
)

const (
	maxYearsAhead   = 2
	maxDurationDays = 31
)

func checkStartTime(event api.Event, now time.Time) error {
	switch {
	case !event.StartsAt.After(now):
		return ErrStartInPast
	case event.StartsAt.After(now.AddDate(maxYearsAhead, 0, 0)):
		return ErrStartOutOfRange
	default:
		return nil
	}
}

func checkEndTime(event api.Event, now time.Time) error {
	switch {
	case !event.EndsAt.After(event.StartsAt):
		return ErrEndBeforeStart
	case !event.EndsAt.After(now):
		return ErrEndInPast
	case event.EndsAt.After(event.StartsAt.AddDate(0, 0, maxDurationDays)):
		return ErrEndOutOfRange
	default:
		return nil
	}
}

// changeLocation keeps the wall-clock times of period. When a DST gap in target would put the end
// at or before the start, it keeps the duration instead.
func changeLocation(period eventPeriod, source, target *time.Location) eventPeriod {
	changed := period
	changed.StartsAt = localtime.ChangeLocation(period.StartsAt, source, target)
	changed.EndsAt = localtime.ChangeLocation(period.EndsAt, source, target)
	if !changed.EndsAt.After(changed.StartsAt) {
		changed.EndsAt = changed.StartsAt.Add(period.EndsAt.Sub(period.StartsAt))
	}
	return changed
}
