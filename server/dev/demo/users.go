package demo

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"
)

// password is shared by all demo users.
const password = "matspot-demo"

const emailDomain = "matspot.test"

const (
	visitorName        = "Robin Fischer"
	studentName        = "Alex Kim"
	parentName         = "Julia Brandt"
	trainerName        = "Nina Berg"
	adminName          = "Rafael Costa"
	boxingTrainerName  = "Omar Said"
	morningTrainerName = "Yuki Tanaka"
)

// logins has one account for each role.
var logins = []struct{ email, displayName string }{
	{"visitor@" + emailDomain, visitorName},
	{"student@" + emailDomain, studentName},
	{"parent@" + emailDomain, parentName},
	{"trainer@" + emailDomain, trainerName},
	{"admin@" + emailDomain, adminName},
}

// PrintLogins writes the demo logins and the invite code to standard output.
func PrintLogins() {
	fmt.Printf("Test logins (password %s, invite code %s):\n", password, reusableInviteCode)
	for _, login := range logins {
		fmt.Printf("  %-22s %s\n", login.email, login.displayName)
	}
}

var homeTrainerNames = []string{trainerName, boxingTrainerName, morningTrainerName}

var homeStudentNames = []string{
	"Jonas Weber", "Mia Rossi", "Felix Braun", "Dana Silva", "Noah Lindqvist", "Lea Martin",
	"Priya Nair", "Rui Barros", "Sara Haddad", "Tom Okafor", "Emre Kaya", "Hannah Vogel",
	"Mateo Alvarez", "Zoe Dubois", "Lukas Novak", "Amira Mansour", "Ben Carter", "Chiara Conti",
	"David Levi", "Elif Demir", "Finn O'Brien", "Greta Holm", "Hugo Moreau", "Ines Ferreira",
	"Jakub Kowalski", "Kira Petrova", "Leon Schulz", "Maya Cohen", "Nikos Pappas", "Olivia Grant",
	"Pavel Horak", "Quinn Taylor", "Rosa Jimenez", "Samir Aziz", "Tessa de Vries", "Umar Farouk",
	"Vera Lang", "Wei Chen", "Ximena Ortiz", "Yusuf Arslan", "Zara Malik", "Anton Richter",
	"Bianca Popescu", "Caio Mendes", "Daria Shevchenko", "Erik Nilsson", "Fatima Zahra", "Gabriel Rocha",
	"Hana Sato", "Ivan Markovic", "Jürgen Müller", "Kofi Mensah", "Lena Hoffmann", "Minh Nguyen",
	"Nora Keller", "João Araújo",
}

var applicantNames = []string{"Paula Winter", "Karim Benali", "Sofia Marino"}

var otherGymOwnerNames = []string{
	"Sam Duarte", "Mali Srisuk", "Viktor Hahn", "Keiko Mori", "Carla Nunes",
	"Dmitri Volkov", "Aisha Bello", "Liam Walsh", "Marta Zielinska", "Tiago Lopes",
}

func (s *seeder) seedUsers(context.Context) error {
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), bcrypt.MinCost)
	if err != nil {
		return fmt.Errorf("hash demo password: %w", err)
	}
	displayNames := slices.Concat(
		[]string{visitorName, studentName, parentName, adminName},
		homeTrainerNames, homeStudentNames, applicantNames, otherGymOwnerNames,
	)
	s.userIDs = make(map[string]uuid.UUID, len(displayNames))
	for _, displayName := range displayNames {
		s.userIDs[displayName] = uuid.New()
		s.addRow("users", row{
			"id":                s.userIDs[displayName],
			"email":             getEmail(displayName),
			"email_verified_at": s.getTimeDaysAgo(historyDayCount),
			"password_hash":     string(passwordHash),
			"display_name":      displayName,
			"created_at":        s.getTimeDaysAgo(historyDayCount),
		})
	}
	return nil
}

var emailNameReplacer = strings.NewReplacer(" ", ".", "'", "", "ü", "ue", "ã", "a", "ú", "u")

func getEmail(displayName string) string {
	for _, login := range logins {
		if login.displayName == displayName {
			return login.email
		}
	}
	return emailNameReplacer.Replace(strings.ToLower(displayName)) + "@" + emailDomain
}
