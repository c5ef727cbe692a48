// Package localtime converts between instants and a gym's wall-clock time.
//
// A date is a time.Time at midnight UTC, as pgx scans a SQL date and as the API
// models hold one. A time of day is the time.Duration since 00:00 on the clock.
package localtime

import (
	"fmt"
	"regexp"
	"sync"
	"time"
	_ "time/tzdata" // The binary must not depend on the host's zoneinfo files.

	"github.com/oapi-codegen/runtime/types"
)

const (
	timeOfDayLayout = "15:04"
	day             = 24 * time.Hour
)

var (
	zoneNamePattern = regexp.MustCompile(`^[A-Z][\w+-]*(/[A-Z][\w+-]*)*$`)
	locationsByName sync.Map
)

// LoadLocation returns the cached location for an IANA time zone name.
func LoadLocation(name string) (*time.Location, error) {
	if cached, ok := locationsByName.Load(name); ok {
		return cached.(*time.Location), nil
	}
	// time.LoadLocation also accepts "Local" and any path in the host's zoneinfo directory.
	if name == "Local" || !zoneNamePattern.MatchString(name) {
		return nil, fmt.Errorf("unknown time zone %q", name)
	}
	location, err := time.LoadLocation(name)
	if err != nil {
		return nil, fmt.Errorf("load time zone %q: %w", name, err)
	}
	locationsByName.Store(name, location)
	return location, nil
}

// ConvertToTimezone sets the location of each of instants to the IANA time zone timezone.
func ConvertToTimezone(timezone string, instants ...*time.Time) error {
	location, err := LoadLocation(timezone)
	if err != nil {
		return err
	}
	for _, instant := range instants {
		*instant = instant.In(location)
	}
	return nil
}

// ResolveInstant returns the instant at which clocks in location show timeOfDay
// on date. A time in a DST gap moves forward by the gap, and an ambiguous time
// resolves to its first occurrence.
func ResolveInstant(date time.Time, timeOfDay time.Duration, location *time.Location) time.Time {
	wallClock := truncateToDate(date).Add(timeOfDay)
	resolveWithOffsetAt := func(reference time.Time) (instant time.Time, isExact bool) {
		offset := GetUTCOffset(reference, location)
		instant = wallClock.Add(-offset).In(location)
		return instant, GetUTCOffset(instant, location) == offset
	}

	withEarlierOffset, isExact := resolveWithOffsetAt(wallClock.Add(-day))
	if isExact {
		return withEarlierOffset
	}
	if withLaterOffset, isExact := resolveWithOffsetAt(wallClock.Add(day)); isExact {
		return withLaterOffset
	}
	return withEarlierOffset
}

// ChangeLocation returns the instant whose wall-clock time in target equals that of instant in source.
func ChangeLocation(instant time.Time, source, target *time.Location) time.Time {
	return ResolveInstant(GetDate(instant, source), GetTimeOfDay(instant, source), target)
}

// ReplaceWallClock returns instant with date and timeOfDay replaced in its own location. A nil
// value keeps that part of instant.
func ReplaceWallClock(instant time.Time, date *types.Date, timeOfDay *string) (time.Time, error) {
	if date == nil && timeOfDay == nil {
		return instant, nil
	}
	location := instant.Location()
	newDate, newTimeOfDay := GetDate(instant, location), GetTimeOfDay(instant, location)
	if date != nil {
		newDate = date.Time
	}
	if timeOfDay != nil {
		var err error
		if newTimeOfDay, err = ParseTimeOfDay(*timeOfDay); err != nil {
			return time.Time{}, err
		}
	}
	return ResolveInstant(newDate, newTimeOfDay, location), nil
}

// GetDate returns the date of instant in location.
func GetDate(instant time.Time, location *time.Location) time.Time {
	return truncateToDate(instant.In(location))
}

// GetTimeOfDay returns the wall-clock time of instant in location, in whole seconds.
func GetTimeOfDay(instant time.Time, location *time.Location) time.Duration {
	hour, minute, second := instant.In(location).Clock()
	return time.Duration(hour)*time.Hour + time.Duration(minute)*time.Minute + time.Duration(second)*time.Second
}

// GetUTCOffset returns the offset of location from UTC at instant.
func GetUTCOffset(instant time.Time, location *time.Location) time.Duration {
	_, offsetSeconds := instant.In(location).Zone()
	return time.Duration(offsetSeconds) * time.Second
}

// GetWeekday returns the ISO weekday of date, from 1 for Monday to 7 for Sunday.
func GetWeekday(date time.Time) int {
	return (int(date.Weekday())+6)%7 + 1
}

// GetWeekStart returns the Monday of the week that contains date.
func GetWeekStart(date time.Time) time.Time {
	return date.AddDate(0, 0, 1-GetWeekday(date))
}

// ParseTimeOfDay parses a 24-hour time such as "18:00".
func ParseTimeOfDay(text string) (time.Duration, error) {
	parsed, err := time.Parse(timeOfDayLayout, text)
	if err != nil {
		return 0, fmt.Errorf("parse time of day %q: %w", text, err)
	}
	return GetTimeOfDay(parsed, time.UTC), nil
}

func truncateToDate(value time.Time) time.Time {
	year, month, dayOfMonth := value.Date()
	return time.Date(year, month, dayOfMonth, 0, 0, 0, 0, time.UTC)
}
