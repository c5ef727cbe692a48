package demo

import (
	"context"

	"github.com/google/uuid"

	"matspot/server/internal/localtime"
)

const (
	maxStripeCount = 4
	stepsPerRank   = maxStripeCount + 1
	// awardHistoryLength is the number of a member's latest steps that have an award.
	awardHistoryLength = 4
	daysBetweenAwards  = 170
)

var rankDefinitions = []struct {
	name, color                          string
	requiredClassCount, requiredDayCount int
}{
	{"White belt", "white", 30, 90},
	{"Blue belt", "blue", 40, 150},
	{"Purple belt", "purple", 50, 150},
	{"Brown belt", "brown", 50, 120},
	{"Black belt", "black", 300, 1095},
}

// awardNotes maps a stripe count to its note.
var awardNotes = map[int]string{0: "Well earned. Welcome to the next chapter.", 2: "Much calmer under pressure."}

func (s *seeder) seedRanks(context.Context) error {
	systemID := uuid.New()
	s.addRow("rank_systems", row{
		"id": systemID, "gym_id": s.homeGym.id, "discipline": bjj, "name": "Adults", "counted_disciplines": []string{bjj, grappling},
	})
	rankIDs := make([]uuid.UUID, len(rankDefinitions))
	for position, definition := range rankDefinitions {
		rankIDs[position] = uuid.New()
		s.addRow("ranks", row{
			"id":                   rankIDs[position],
			"system_id":            systemID,
			"position":             position,
			"name":                 definition.name,
			"color":                definition.color,
			"max_stripe_count":     maxStripeCount,
			"required_class_count": definition.requiredClassCount,
			"required_day_count":   definition.requiredDayCount,
		})
	}

	s.addAwards(rankIDs, studentName, stepsPerRank+2, 108)
	s.addAwards(rankIDs, morningTrainerName, 3*stepsPerRank+1, 60)
	s.addAwards(rankIDs, adminName, 4*stepsPerRank, 900)
	for studentIndex, name := range homeStudentNames {
		// Members who joined later have lower ranks, and newcomers have none.
		if trainingDayCount := getTrainingPeriod(studentIndex).startDaysAgo; trainingDayCount > 0 {
			s.addAwards(rankIDs, name, s.random.IntN(1+trainingDayCount/25), s.random.IntN(min(trainingDayCount, 200)))
		}
	}
	return nil
}

// addAwards adds the awards that lead up to stepIndex, the last of them ageInDays ago.
func (s *seeder) addAwards(rankIDs []uuid.UUID, displayName string, stepIndex, ageInDays int) {
	for awardIndex := range min(stepIndex+1, awardHistoryLength) {
		step := stepIndex - awardIndex
		awardedAt := s.getTimeDaysAgo(ageInDays + awardIndex*daysBetweenAwards)
		s.addRow("rank_awards", row{
			"user_id":      s.userIDs[displayName],
			"rank_id":      rankIDs[step/stepsPerRank],
			"stripe_count": step % stepsPerRank,
			"awarded_on":   localtime.GetDate(awardedAt, s.homeGym.location),
			"note":         awardNotes[step%stepsPerRank],
			"awarded_by":   s.userIDs[adminName],
			"created_at":   awardedAt,
		})
	}
}
