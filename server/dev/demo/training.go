package demo

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"matspot/server/internal/localtime"
)

const (
	pastBookingProbability = 0.9
	noShowProbability      = 0.06
	// bookingHorizonDays is how far ahead demo members book.
	bookingHorizonDays = 7
)

type weeklySlot struct {
	weekday   int
	startTime string
}

var (
	// studentBookedSlots are the classes that the student login attends and has booked.
	studentBookedSlots = []weeklySlot{{tuesday, "18:00"}, {saturday, "11:00"}}
	// studentWaitlistedSlot is attended in the past, and waitlisted next time.
	studentWaitlistedSlot = weeklySlot{thursday, "19:30"}
	// studentUnbookedSlot is attended in the past and not booked next time, so Home suggests it.
	studentUnbookedSlot = weeklySlot{monday, "19:30"}
	// studentSkippedWeeksAgo are the weeks without training, which bound the student's streaks.
	studentSkippedWeeksAgo = []int{9, 24, 25, 33, 45}
)

// trainingPeriod is the span in which a member trains. An endDaysAgo of 0 means ongoing.
type trainingPeriod struct {
	startDaysAgo int
	endDaysAgo   int
}

// getTrainingPeriod makes a few students lapsed and a few new, and spreads the rest over the year.
func getTrainingPeriod(studentIndex int) trainingPeriod {
	const lapsedCount, newcomerCount = 3, 3
	switch {
	case studentIndex < lapsedCount:
		return trainingPeriod{startDaysAgo: historyDayCount, endDaysAgo: 24 - 3*studentIndex}
	case studentIndex < lapsedCount+newcomerCount:
		return trainingPeriod{startDaysAgo: 0}
	case studentIndex%4 == 0:
		return trainingPeriod{startDaysAgo: 5 * studentIndex}
	default:
		return trainingPeriod{startDaysAgo: historyDayCount}
	}
}

func (s *seeder) isTrainingAt(period trainingPeriod, instant time.Time) bool {
	hasEnded := period.endDaysAgo > 0 && instant.After(s.getTimeDaysAgo(period.endDaysAgo))
	return !hasEnded && instant.After(s.getTimeDaysAgo(period.startDaysAgo))
}

func (s *seeder) seedTraining(context.Context) error {
	// Each template draws its regulars from its own fixed order of the students.
	studentOrders := map[templateDefinition][]int{}
	for _, template := range homeTimetable {
		studentOrders[template] = s.random.Perm(len(homeStudentNames))
	}
	for _, session := range s.homeSessions {
		if !s.isWithinBookingHorizon(session) {
			continue
		}
		names := s.insertStudentLogin(session, s.selectRegulars(session, studentOrders[session.template]))
		for bookingIndex, name := range names {
			s.addBooking(session, name, bookingIndex)
			if bookingIndex < session.template.capacity && s.isMarked(session) {
				s.addAttendance(session, name)
			}
		}
	}
	return nil
}

func (s *seeder) isWithinBookingHorizon(session seededSession) bool {
	return !session.startsAt.After(s.now.AddDate(0, 0, bookingHorizonDays))
}

// selectRegulars returns the names of the students who book session, in booking order.
func (s *seeder) selectRegulars(session seededSession, studentOrder []int) []string {
	var names []string
	for _, studentIndex := range studentOrder {
		if len(names) < session.template.regularCount && s.isTrainingAt(getTrainingPeriod(studentIndex), session.startsAt) {
			names = append(names, homeStudentNames[studentIndex])
		}
	}
	if session.startsAt.After(s.now) {
		return names
	}
	probability := pastBookingProbability * getSeasonFactor(session.date)
	return slices.DeleteFunc(names, func(string) bool { return s.random.Float64() > probability })
}

// getSeasonFactor lowers attendance over the summer and the end-of-year holidays.
func getSeasonFactor(date time.Time) float64 {
	switch _, week := date.ISOWeek(); {
	case week >= 51:
		return 0.45
	case week >= 28 && week <= 34:
		return 0.7
	default:
		return 1
	}
}

// insertStudentLogin adds the student login to names when session is one of their classes.
func (s *seeder) insertStudentLogin(session seededSession, names []string) []string {
	slot := weeklySlot{session.template.weekday, session.template.startTime}
	isBookedSlot := slices.Contains(studentBookedSlots, slot)
	isFuture := session.startsAt.After(s.now)
	isOccasionalSlot := slot == studentWaitlistedSlot && s.random.IntN(2) == 0

	switch {
	case isFuture && slot == studentWaitlistedSlot:
		return slices.Insert(names, session.template.capacity+1, studentName)
	case isFuture && !isBookedSlot, slices.Contains(studentSkippedWeeksAgo, s.countWeeksSince(session.date)):
		return names
	case isBookedSlot, isOccasionalSlot, slot == studentUnbookedSlot:
		return slices.Insert(names, 0, studentName)
	default:
		return names
	}
}

func (s *seeder) countWeeksSince(date time.Time) int {
	currentWeekStart := localtime.GetWeekStart(localtime.GetDate(s.now, s.homeGym.location))
	return int(currentWeekStart.Sub(localtime.GetWeekStart(date)) / (7 * 24 * time.Hour))
}

// isMarked leaves the trainer login's sessions of the last day unmarked. That trainer teaches
// daily, so one of their rosters is open for marking at any hour.
func (s *seeder) isMarked(session seededSession) bool {
	if session.template.instructorName == trainerName {
		return session.endsAt.Before(s.getTimeDaysAgo(1))
	}
	return session.endsAt.Before(s.now)
}

func (s *seeder) addBooking(session seededSession, displayName string, bookingIndex int) {
	createdAt := session.startsAt.AddDate(0, 0, -bookingHorizonDays)
	booking := row{
		"session_id":    session.id,
		"user_id":       s.userIDs[displayName],
		"state":         "booked",
		"wait_position": nil,
		"created_at":    createdAt,
		"updated_at":    createdAt,
	}
	if waitPosition := bookingIndex + 1 - session.template.capacity; waitPosition > 0 {
		booking["wait_position"] = waitPosition
		booking["state"] = "waitlisted"
		if !session.startsAt.After(s.now) {
			booking["state"] = "promoted_gone"
		}
	}
	s.addRow("bookings", booking)
}

func (s *seeder) addAttendance(session seededSession, displayName string) {
	status := "present"
	if displayName != studentName && s.random.Float64() < noShowProbability {
		status = "absent"
	}
	s.addRow("attendance", row{
		"session_id":   session.id,
		"gym_id":       s.homeGym.id,
		"session_date": session.date,
		"user_id":      s.userIDs[displayName],
		"status":       status,
		"is_walk_in":   false,
		"marked_by":    s.userIDs[session.template.instructorName],
		"marked_at":    session.startsAt,
		"received_at":  session.startsAt,
		"client_op_id": uuid.New(),
	})
}
