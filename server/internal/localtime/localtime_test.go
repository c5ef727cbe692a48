package localtime_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matspot/server/internal/localtime"
)

func loadLocation(t *testing.T, name string) *time.Location {
	t.Helper()
	location, err := localtime.LoadLocation(name)
	require.NoError(t, err)
	return location
}

func TestResolveInstant(t *testing.T) {
	for _, testCase := range []struct{ name, zone, date, timeOfDay, expected string }{
		{"before the DST start", "Europe/Berlin", "2027-03-23", "18:00", "2027-03-23T18:00:00+01:00"},
		{"on the day of the DST start", "Europe/Berlin", "2027-03-28", "10:00", "2027-03-28T10:00:00+02:00"},
		{"a gap west of UTC moves forward", "America/New_York", "2027-03-14", "02:30", "2027-03-14T03:30:00-04:00"},
		{"a gap east of UTC moves forward", "Europe/Berlin", "2027-03-28", "02:30", "2027-03-28T03:30:00+02:00"},
		{"a half-hour gap moves by half an hour", "Australia/Lord_Howe", "2027-10-03", "02:15", "2027-10-03T02:45:00+11:00"},
		{"a gap at midnight stays on its date", "America/Santiago", "2027-09-05", "00:00", "2027-09-05T01:00:00-03:00"},
		{"an overlap west of UTC takes the first occurrence", "America/New_York", "2027-11-07", "01:30", "2027-11-07T01:30:00-04:00"},
		{"an overlap east of UTC takes the first occurrence", "Pacific/Auckland", "2027-04-04", "02:30", "2027-04-04T02:30:00+13:00"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			date, err := time.Parse(time.DateOnly, testCase.date)
			require.NoError(t, err)
			timeOfDay, err := localtime.ParseTimeOfDay(testCase.timeOfDay)
			require.NoError(t, err)

			instant := localtime.ResolveInstant(date, timeOfDay, loadLocation(t, testCase.zone))

			assert.Equal(t, testCase.expected, instant.Format(time.RFC3339))
		})
	}
}

func TestChangeLocationKeepsWallClockTime(t *testing.T) {
	instant := time.Date(2027, time.January, 4, 23, 30, 0, 0, time.UTC)

	changed := localtime.ChangeLocation(instant, loadLocation(t, "Europe/Berlin"), loadLocation(t, "America/Sao_Paulo"))

	assert.Equal(t, "2027-01-05T00:30:00-03:00", changed.Format(time.RFC3339))
}

func TestWeekRunsFromMondayToSunday(t *testing.T) {
	monday := time.Date(2026, time.December, 28, 0, 0, 0, 0, time.UTC)

	for dayOffset := range 7 {
		assert.Equal(t, monday, localtime.GetWeekStart(monday.AddDate(0, 0, dayOffset)))
	}
}

func TestLoadLocationRefusesNamesThatAreNotIANAZones(t *testing.T) {
	for _, name := range []string{"", "Local", "localtime", "posix/Europe/Berlin", "Europe//Berlin", "./UTC", "Europe", "Mars/Olympus"} {
		_, err := localtime.LoadLocation(name)

		assert.Error(t, err, name)
	}
}
