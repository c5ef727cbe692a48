package demo

import (
	"context"
	"time"

	"github.com/google/uuid"

	"matspot/server/internal/localtime"
)

type eventDefinition struct {
	// gymName is empty for the home gym.
	gymName     string
	eventType   string
	title       string
	description string
	priceNote   string
	// The event starts on the first weekday after today, plus weekOffset weeks.
	weekday, weekOffset      int
	startHour, durationHours int
	// capacity is 0 for an event without a limit.
	capacity          int
	signupCount       int
	isOpen            bool
	isStudentSignedUp bool
}

var eventDefinitions = []eventDefinition{
	{
		eventType: "seminar", title: "Leg lock defence", priceNote: "€25, free for members",
		description: "Three hours on spotting entanglements early and getting out of them safely. No-gi, all levels.",
		weekday:     saturday, weekOffset: 1, startHour: 14, durationHours: 3, capacity: 30, signupCount: 19, isOpen: true,
	},
	{
		eventType: "grading", title: "Belt grading",
		description: "Technique, sparring and new belts. Bring a clean gi. Family and friends are welcome to watch.",
		weekday:     saturday, weekOffset: 3, startHour: 15, durationHours: 3, signupCount: 14,
	},
	{
		gymName: harbourGymName, eventType: "open_mat", title: "Sunday no-gi rolls",
		description: "Two hours of friendly rounds. All gyms and all levels are welcome.",
		weekday:     sunday, startHour: 11, durationHours: 2, signupCount: 22, isOpen: true, isStudentSignedUp: true,
	},
	{
		gymName: eightLimbsGymName, eventType: "seminar", title: "Clinch and elbows", priceNote: "€40 at the door",
		description: "Entries, posture and short strikes from the clinch. Bring elbow pads and a mouthguard.",
		weekday:     saturday, weekOffset: 1, startHour: 13, durationHours: 3, capacity: 30, signupCount: 24, isOpen: true,
	},
	{
		gymName: riversideGymName, eventType: "competition", title: "Riverside interclub", priceNote: "€15 per bout",
		description: "Light-contact bouts, matched by weight and experience. Weigh-in closes at 09:30.",
		weekday:     saturday, weekOffset: 2, startHour: 9, durationHours: 8, capacity: 32, signupCount: 32, isOpen: true,
	},
	{
		gymName: maresiaGymName, eventType: "seminar", title: "Weekend camp by the sea", priceNote: "€120 for all three days",
		description: "Six classes over three days, gi and no-gi, with an open mat every evening.",
		weekday:     friday, weekOffset: 5, startHour: 17, durationHours: 46, capacity: 40, signupCount: 11, isOpen: true,
	},
}

func (s *seeder) seedEvents(context.Context) error {
	for _, definition := range eventDefinitions {
		eventID := s.addEvent(definition)
		for _, studentIndex := range s.random.Perm(len(homeStudentNames))[:definition.signupCount] {
			s.addEventSignup(eventID, homeStudentNames[studentIndex])
		}
		if definition.isStudentSignedUp {
			s.addEventSignup(eventID, studentName)
		}
		if definition.gymName == "" && definition.isOpen {
			s.addEventSignup(eventID, otherGymOwnerNames[0])
		}
	}
	return nil
}

func (s *seeder) addEvent(definition eventDefinition) uuid.UUID {
	gym := s.homeGym
	if definition.gymName != "" {
		gym = s.otherGyms[definition.gymName]
	}
	tomorrow := localtime.GetDate(s.now, gym.location).AddDate(0, 0, 1)
	daysUntilWeekday := (definition.weekday - localtime.GetWeekday(tomorrow) + 7) % 7
	date := tomorrow.AddDate(0, 0, daysUntilWeekday+7*definition.weekOffset)
	startsAt := localtime.ResolveInstant(date, time.Duration(definition.startHour)*time.Hour, gym.location)

	var capacity *int
	if definition.capacity > 0 {
		capacity = &definition.capacity
	}
	eventID := uuid.New()
	s.addRow("events", row{
		"id":          eventID,
		"gym_id":      gym.id,
		"type":        definition.eventType,
		"title":       definition.title,
		"description": definition.description,
		"price_note":  definition.priceNote,
		"starts_at":   startsAt,
		"ends_at":     startsAt.Add(time.Duration(definition.durationHours) * time.Hour),
		"capacity":    capacity,
		"is_open":     definition.isOpen,
	})
	return eventID
}

func (s *seeder) addEventSignup(eventID uuid.UUID, displayName string) {
	s.addRow("event_signups", row{
		"event_id":   eventID,
		"user_id":    s.userIDs[displayName],
		"state":      "signed_up",
		"created_at": s.getTimeDaysAgo(2),
	})
}
