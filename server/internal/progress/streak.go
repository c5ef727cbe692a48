package progress

import (
	"slices"
	"time"
)

const secondsPerWeek = 7 * 24 * 60 * 60

// epochMonday starts the week whose index is 0.
var epochMonday = time.Date(1970, time.January, 5, 0, 0, 0, 0, time.UTC)

type streaks struct {
	currentWeeks int
	bestWeeks    int
}

// getWeekIndex numbers Monday-to-Sunday weeks consecutively. date is a calendar date at midnight UTC.
func getWeekIndex(date time.Time) int64 {
	return (date.Unix() - epochMonday.Unix()) / secondsPerWeek
}

// calculateStreaks measures the runs of consecutive weeks that contain one of attendedDates.
// The latest run is current unless it ends before the week that precedes currentDate's.
func calculateStreaks(attendedDates []time.Time, currentDate time.Time) streaks {
	weekIndexes := make([]int64, len(attendedDates))
	for index, date := range attendedDates {
		weekIndexes[index] = getWeekIndex(date)
	}
	slices.Sort(weekIndexes)
	weekIndexes = slices.Compact(weekIndexes)

	var result streaks
	previousWeekIndex := getWeekIndex(currentDate) - 1
	runLength := 0
	for index, weekIndex := range weekIndexes {
		if index > 0 && weekIndex != weekIndexes[index-1]+1 {
			runLength = 0
		}
		runLength++
		result.bestWeeks = max(result.bestWeeks, runLength)
		if weekIndex >= previousWeekIndex {
			result.currentWeeks = runLength
		}
	}
	return result
}
