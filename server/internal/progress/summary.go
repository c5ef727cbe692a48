package progress

import (
	"cmp"
	"maps"
	"slices"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"matspot/server/api"
	"matspot/server/internal/localtime"
)

const recentWeekCount = 26

var milestones = []int{10, 25, 50, 100, 250, 500, 1000}

// attendanceGroup holds a user's present marks in one discipline at one gym.
type attendanceGroup struct {
	discipline     string
	location       *time.Location
	sessionDates   []time.Time
	durationMin    int
	latestStartsAt time.Time
}

// summarizeAttendance derives every progress figure from groups as of now.
func summarizeAttendance(groups []attendanceGroup, now time.Time) api.Progress {
	var attendedDates []time.Time
	for _, group := range groups {
		attendedDates = append(attendedDates, group.sessionDates...)
	}
	slices.SortFunc(attendedDates, time.Time.Compare)
	currentDate := localtime.GetDate(now, getLatestLocation(groups))
	weeklyStreaks := calculateStreaks(attendedDates, currentDate)
	return api.Progress{
		TotalAttendanceCount:        len(attendedDates),
		CurrentMonthAttendanceCount: countCurrentMonth(groups, now),
		CurrentStreakWeeks:          weeklyStreaks.currentWeeks,
		BestStreakWeeks:             weeklyStreaks.bestWeeks,
		NextMilestone:               findNextMilestone(len(attendedDates)),
		CurrentDate:                 types.Date{Time: currentDate},
		RecentDays:                  listRecentDays(attendedDates, currentDate),
		Disciplines:                 sumByDiscipline(groups),
	}
}

// getLatestLocation returns the time zone of the most recently attended gym, or UTC without one.
func getLatestLocation(groups []attendanceGroup) *time.Location {
	if len(groups) == 0 {
		return time.UTC
	}
	return slices.MaxFunc(groups, func(a, b attendanceGroup) int {
		return a.latestStartsAt.Compare(b.latestStartsAt)
	}).location
}

// countCurrentMonth counts the dates that fall in the current month of their own gym.
func countCurrentMonth(groups []attendanceGroup, now time.Time) int {
	attendanceCount := 0
	for _, group := range groups {
		year, month, _ := now.In(group.location).Date()
		for _, date := range group.sessionDates {
			if date.Month() == month && date.Year() == year {
				attendanceCount++
			}
		}
	}
	return attendanceCount
}

func findNextMilestone(attendanceCount int) *int {
	for _, milestone := range milestones {
		if milestone > attendanceCount {
			return &milestone
		}
	}
	return nil
}

// listRecentDays counts each of sortedDates in the last recentWeekCount weeks.
func listRecentDays(sortedDates []time.Time, currentDate time.Time) []api.DailyAttendance {
	days := []api.DailyAttendance{}
	for _, date := range sortedDates {
		if getWeekIndex(currentDate)-getWeekIndex(date) >= recentWeekCount {
			continue
		}
		if len(days) == 0 || !days[len(days)-1].Date.Equal(date) {
			days = append(days, api.DailyAttendance{Date: types.Date{Time: date}})
		}
		days[len(days)-1].AttendanceCount++
	}
	return days
}

// sumByDiscipline returns the totals per discipline, most attended first.
func sumByDiscipline(groups []attendanceGroup) []api.DisciplineProgress {
	totals := map[string]api.DisciplineProgress{}
	for _, group := range groups {
		total := totals[group.discipline]
		total.Discipline = group.discipline
		total.AttendanceCount += len(group.sessionDates)
		total.DurationMin += group.durationMin
		totals[group.discipline] = total
	}
	disciplines := slices.AppendSeq([]api.DisciplineProgress{}, maps.Values(totals))
	slices.SortFunc(disciplines, func(a, b api.DisciplineProgress) int {
		return cmp.Or(cmp.Compare(b.AttendanceCount, a.AttendanceCount), cmp.Compare(a.Discipline, b.Discipline))
	})
	return disciplines
}
