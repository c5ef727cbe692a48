package demo

import (
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"

	"matspot/server/internal/localtime"
)

const (
	bjj        = "Brazilian Jiu-Jitsu"
	mma        = "MMA"
	muayThai   = "Muay Thai"
	boxing     = "Boxing"
	kickboxing = "Kickboxing"
	grappling  = "Grappling"

	mainMat  = "Main mat"
	ringRoom = "Ring room"

	historyDayCount = 364
	futureDayCount  = 27
)

const (
	monday = iota + 1
	tuesday
	wednesday
	thursday
	friday
	saturday
	sunday
)

type templateDefinition struct {
	weekday        int
	startTime      string
	durationMin    int
	discipline     string
	title          string
	room           string
	instructorName string
	capacity       int
	// regularCount is the number of members who usually book. Above capacity, it produces a waitlist.
	regularCount int
}

var homeTimetable = []templateDefinition{
	{monday, "07:00", 60, bjj, "Morning drills", mainMat, morningTrainerName, 12, 8},
	{monday, "12:00", 45, muayThai, "Lunch pads", ringRoom, trainerName, 12, 9},
	{monday, "18:00", 60, kickboxing, "All levels", ringRoom, trainerName, 16, 13},
	{monday, "19:30", 90, bjj, "Fundamentals", mainMat, adminName, 20, 17},
	{tuesday, "16:30", 75, muayThai, "Beginners", ringRoom, trainerName, 12, 9},
	{tuesday, "17:00", 60, boxing, "Fundamentals", mainMat, boxingTrainerName, 16, 8},
	{tuesday, "18:00", 75, muayThai, "All levels", ringRoom, trainerName, 16, 15},
	{tuesday, "19:30", 90, bjj, "Gi", mainMat, adminName, 14, 17},
	{tuesday, "19:30", 75, mma, "Sparring", ringRoom, boxingTrainerName, 14, 12},
	{wednesday, "07:00", 60, grappling, "Morning drills", mainMat, morningTrainerName, 12, 7},
	{wednesday, "16:30", 45, bjj, "Kids", mainMat, morningTrainerName, 12, 0},
	{wednesday, "18:00", 60, kickboxing, "Technique", ringRoom, trainerName, 16, 12},
	{wednesday, "19:30", 90, grappling, "No-gi", mainMat, adminName, 16, 13},
	{thursday, "17:00", 60, boxing, "Pad work", mainMat, boxingTrainerName, 16, 10},
	{thursday, "18:00", 75, muayThai, "Clinch", ringRoom, trainerName, 12, 14},
	{thursday, "19:30", 90, bjj, "Advanced", mainMat, adminName, 14, 17},
	{friday, "07:00", 60, bjj, "Morning drills", mainMat, morningTrainerName, 12, 7},
	{friday, "18:00", 75, muayThai, "Sparring", ringRoom, trainerName, 14, 11},
	{friday, "19:30", 75, mma, "Wall work", mainMat, boxingTrainerName, 14, 9},
	{saturday, "10:00", 60, boxing, "Conditioning", ringRoom, boxingTrainerName, 10, 12},
	{saturday, "11:00", 90, grappling, "Takedowns", mainMat, adminName, 20, 14},
	{saturday, "12:30", 75, muayThai, "All levels", ringRoom, trainerName, 16, 12},
	{sunday, "11:00", 90, bjj, "Competition class", mainMat, adminName, 10, 12},
	{sunday, "12:30", 60, kickboxing, "Beginners", ringRoom, trainerName, 14, 8},
}

type seededSession struct {
	id       uuid.UUID
	template templateDefinition
	// date is the gym-local date of startsAt.
	date     time.Time
	startsAt time.Time
	endsAt   time.Time
}

// addTimetable buffers templates and their sessions from pastDayCount days ago, and returns the sessions.
func (s *seeder) addTimetable(gym seededGym, templates []templateDefinition, pastDayCount int) ([]seededSession, error) {
	var sessions []seededSession
	today := localtime.GetDate(s.now, gym.location)
	for _, template := range templates {
		timeOfDay, err := localtime.ParseTimeOfDay(template.startTime)
		if err != nil {
			return nil, err
		}
		templateID := s.addTemplate(gym, template, timeOfDay)
		for dayOffset := -pastDayCount; dayOffset <= futureDayCount; dayOffset++ {
			date := today.AddDate(0, 0, dayOffset)
			if localtime.GetWeekday(date) != template.weekday {
				continue
			}
			startsAt := localtime.ResolveInstant(date, timeOfDay, gym.location)
			endsAt := startsAt.Add(time.Duration(template.durationMin) * time.Minute)
			session := seededSession{id: uuid.New(), template: template, date: date, startsAt: startsAt, endsAt: endsAt}
			s.addSession(gym, templateID, session)
			sessions = append(sessions, session)
		}
	}
	return sessions, nil
}

func (s *seeder) addTemplate(gym seededGym, template templateDefinition, timeOfDay time.Duration) uuid.UUID {
	templateID := uuid.New()
	s.addRow("class_templates", row{
		"id":            templateID,
		"gym_id":        gym.id,
		"discipline":    template.discipline,
		"title":         template.title,
		"room":          template.room,
		"weekday":       template.weekday,
		"start_time":    pgtype.Time{Microseconds: timeOfDay.Microseconds(), Valid: true},
		"duration_min":  template.durationMin,
		"capacity":      template.capacity,
		"instructor_id": s.userIDs[template.instructorName],
	})
	return templateID
}

func (s *seeder) addSession(gym seededGym, templateID uuid.UUID, session seededSession) {
	state := "scheduled"
	if session.endsAt.Before(s.now) {
		state = "done"
	}
	s.addRow("sessions", row{
		"id":              session.id,
		"gym_id":          gym.id,
		"template_id":     templateID,
		"occurrence_week": localtime.GetWeekStart(session.date),
		"discipline":      session.template.discipline,
		"title":           session.template.title,
		"room":            session.template.room,
		"starts_at":       session.startsAt,
		"ends_at":         session.endsAt,
		"capacity":        session.template.capacity,
		"instructor_id":   s.userIDs[session.template.instructorName],
		"state":           state,
	})
}
