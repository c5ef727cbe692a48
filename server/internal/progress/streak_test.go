package progress

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"
)

// countRunEndingAt is the reference calculation: it steps back one ISO week at a time from date.
func countRunEndingAt(attendedDates []time.Time, date time.Time) int {
	year, week := date.ISOWeek()
	isAttended := slices.ContainsFunc(attendedDates, func(attendedDate time.Time) bool {
		attendedYear, attendedWeek := attendedDate.ISOWeek()
		return attendedYear == year && attendedWeek == week
	})
	if !isAttended {
		return 0
	}
	return 1 + countRunEndingAt(attendedDates, date.AddDate(0, 0, -7))
}

func TestStreaksEqualReferenceCalculation(t *testing.T) {
	t.Parallel()
	for seed := range 2000 {
		currentDate := time.Date(2026, time.January, 1+seed, 0, 0, 0, 0, time.UTC)
		var attendedDates []time.Time
		for _, ageInDays := range rapid.SliceOfN(rapid.IntRange(0, 120), 0, 40).Example(seed) {
			attendedDates = append(attendedDates, currentDate.AddDate(0, 0, -ageInDays))
		}
		expected := streaks{currentWeeks: max(
			countRunEndingAt(attendedDates, currentDate),
			countRunEndingAt(attendedDates, currentDate.AddDate(0, 0, -7)),
		)}
		for _, date := range attendedDates {
			expected.bestWeeks = max(expected.bestWeeks, countRunEndingAt(attendedDates, date))
		}

		assert.Equal(t, expected, calculateStreaks(attendedDates, currentDate), "seed %d", seed)
	}
}
