package reminder

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matspot/server/internal/localtime"
)

func parseBerlinTime(t *testing.T, text string) time.Time {
	t.Helper()
	location, err := localtime.LoadLocation("Europe/Berlin")
	require.NoError(t, err)
	result, err := time.ParseInLocation("2006-01-02 15:04", text, location)
	require.NoError(t, err)
	return result
}

func TestDueTimeAvoidsQuietHours(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		startsAt string
		leadTime time.Duration
		expected string
	}{
		"afternoon":                     {"2027-01-12 18:00", 3 * time.Hour, "2027-01-12 15:00"},
		"at 07:00":                      {"2027-01-12 10:00", 3 * time.Hour, "2027-01-12 07:00"},
		"before 07:00":                  {"2027-01-12 09:59", 3 * time.Hour, "2027-01-11 20:00"},
		"before 22:00":                  {"2027-01-12 22:59", time.Hour, "2027-01-12 21:59"},
		"at 22:00":                      {"2027-01-12 23:00", time.Hour, "2027-01-12 20:00"},
		"a day before an early session": {"2027-01-12 06:30", 24 * time.Hour, "2027-01-10 20:00"},
		"night of a DST change":         {"2027-03-28 09:00", 3 * time.Hour, "2027-03-27 20:00"},
	}

	for name, testCase := range testCases {
		dueTime := timing{startsAt: parseBerlinTime(t, testCase.startsAt), leadTime: testCase.leadTime}.calculateDueTime()

		assert.Equal(t, parseBerlinTime(t, testCase.expected), dueTime, name)
	}
}

func TestOverdueReminderWaitsForTheEndOfQuietHours(t *testing.T) {
	t.Parallel()
	reminder := timing{startsAt: parseBerlinTime(t, "2027-01-12 18:00"), leadTime: 24 * time.Hour}

	assert.False(t, reminder.isDue(parseBerlinTime(t, "2027-01-12 06:59").UTC()))
	assert.True(t, reminder.isDue(parseBerlinTime(t, "2027-01-12 07:00").UTC()))
}
