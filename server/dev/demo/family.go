package demo

import (
	"context"

	"github.com/google/uuid"
)

const childrenClassTitle = "Kids"

// children train at the home gym. The parent login is not a member; the other guardians are.
var children = []struct {
	displayName   string
	guardianName  string
	joinedDaysAgo int
}{
	{"Emma Brandt", parentName, 200},
	{"Theo Brandt", parentName, 60},
	{"Arjun Nair", "Priya Nair", 300},
	{"Ada Okafor", "Tom Okafor", 150},
	{"Deniz Kaya", "Emre Kaya", 120},
	{"Luna Alvarez", "Mateo Alvarez", 30},
}

func (s *seeder) seedChildProfiles(context.Context) error {
	for childIndex, child := range children {
		joinedAt := s.getTimeDaysAgo(child.joinedDaysAgo)
		s.userIDs[child.displayName] = uuid.New()
		s.addRow("users", row{
			"id":           s.userIDs[child.displayName],
			"guardian_id":  s.userIDs[child.guardianName],
			"display_name": child.displayName,
			"created_at":   joinedAt,
		})
		s.addMembership(s.homeGym, child.displayName, "student", "active", child.joinedDaysAgo)

		for _, session := range s.homeSessions {
			isInPeriod := session.startsAt.After(joinedAt) && session.startsAt.Before(s.now.AddDate(0, 0, bookingHorizonDays))
			if session.template.title != childrenClassTitle || !isInPeriod {
				continue
			}
			s.addBooking(session, child.displayName, childIndex)
			if s.isMarked(session) {
				s.addAttendance(session, child.displayName)
			}
		}
	}
	return nil
}
