package demo

import (
	"context"
	"time"

	"github.com/google/uuid"

	"matspot/server/internal/localtime"
)

// reusableInviteCode joins the gym of the demo logins.
const reusableInviteCode = "MATS2345"

type cityDefinition struct {
	name        string
	countryCode string
	timezone    string
}

type gymDefinition struct {
	name        string
	address     string
	city        cityDefinition
	lat, lng    float64
	disciplines []string
}

type gymDetails struct {
	description, phone, website string
}

type seededGym struct {
	id       uuid.UUID
	location *time.Location
}

var homeGymDefinition = gymDefinition{
	"Northside Combat", "Kanalstraße 12", berlin, 52.5268, 13.4021,
	[]string{bjj, muayThai, mma, boxing, kickboxing, grappling},
}

var homeGymDetails = gymDetails{
	description: "Two training rooms, four coaches and a class every day of the week. " +
		"Beginners are welcome: bring sportswear and water, and we lend you the rest.",
	phone:   "+49 30 23125 010",
	website: "https://northside-combat.example",
}

func (s *seeder) seedHomeGym(context.Context) (err error) {
	if s.homeGym, err = s.addGym(homeGymDefinition, homeGymDetails, adminName); err != nil {
		return err
	}
	for _, name := range homeTrainerNames {
		s.addMembership(s.homeGym, name, "trainer", "active", historyDayCount)
	}
	s.addMembership(s.homeGym, studentName, "student", "active", historyDayCount)
	for studentIndex, name := range homeStudentNames {
		s.addMembership(s.homeGym, name, "student", "active", getTrainingPeriod(studentIndex).startDaysAgo)
	}
	for applicantIndex, name := range applicantNames {
		s.addMembership(s.homeGym, name, "student", "pending", applicantIndex)
	}
	s.addInviteCodes()
	s.homeSessions, err = s.addTimetable(s.homeGym, homeTimetable, historyDayCount)
	return err
}

func (s *seeder) addGym(definition gymDefinition, details gymDetails, ownerName string) (seededGym, error) {
	location, err := localtime.LoadLocation(definition.city.timezone)
	if err != nil {
		return seededGym{}, err
	}
	gym := seededGym{id: uuid.New(), location: location}
	s.addRow("gyms", row{
		"id":           gym.id,
		"name":         definition.name,
		"description":  details.description,
		"phone":        details.phone,
		"website":      details.website,
		"address":      definition.address,
		"city":         definition.city.name,
		"country_code": definition.city.countryCode,
		"lat":          definition.lat,
		"lng":          definition.lng,
		"timezone":     definition.city.timezone,
		"disciplines":  definition.disciplines,
		"is_listed":    true,
		"created_by":   s.userIDs[ownerName],
		"created_at":   s.getTimeDaysAgo(historyDayCount),
	})
	s.addMembership(gym, ownerName, "admin", "active", historyDayCount)
	return gym, nil
}

func (s *seeder) addMembership(gym seededGym, displayName, role, state string, joinedDaysAgo int) {
	s.addRow("memberships", row{
		"gym_id":    gym.id,
		"user_id":   s.userIDs[displayName],
		"role":      role,
		"state":     state,
		"joined_at": s.getTimeDaysAgo(joinedDaysAgo),
	})
}

func (s *seeder) addInviteCodes() {
	inviteCodes := []row{
		{"code": "TRY7K4PX", "max_uses": 10, "uses": 3, "expires_at": s.now.AddDate(0, 0, 12), "revoked": false},
		{"code": reusableInviteCode, "max_uses": nil, "uses": 41, "expires_at": nil, "revoked": false},
		{"code": "FAB82XQM", "max_uses": nil, "uses": 13, "expires_at": nil, "revoked": true},
	}
	for codeIndex, inviteCode := range inviteCodes {
		inviteCode["gym_id"] = s.homeGym.id
		inviteCode["created_at"] = s.getTimeDaysAgo(2 + 120*codeIndex)
		s.addRow("invite_codes", inviteCode)
	}
}
