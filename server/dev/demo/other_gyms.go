package demo

import "context"

var (
	berlin    = cityDefinition{"Berlin", "DE", "Europe/Berlin"}
	potsdam   = cityDefinition{"Potsdam", "DE", "Europe/Berlin"}
	leipzig   = cityDefinition{"Leipzig", "DE", "Europe/Berlin"}
	hamburg   = cityDefinition{"Hamburg", "DE", "Europe/Berlin"}
	munich    = cityDefinition{"München", "DE", "Europe/Berlin"}
	lisbon    = cityDefinition{"Lisboa", "PT", "Europe/Lisbon"}
	london    = cityDefinition{"London", "GB", "Europe/London"}
	saoPaulo  = cityDefinition{"São Paulo", "BR", "America/Sao_Paulo"}
	rio       = cityDefinition{"Rio de Janeiro", "BR", "America/Sao_Paulo"}
	newYork   = cityDefinition{"New York City", "US", "America/New_York"}
	chiangMai = cityDefinition{"Chiang Mai", "TH", "Asia/Bangkok"}
	auckland  = cityDefinition{"Auckland", "NZ", "Pacific/Auckland"}
)

const (
	harbourGymName    = "Harbour Grappling"
	eightLimbsGymName = "Eight Limbs Gym"
	riversideGymName  = "Riverside Fight Club"
	maresiaGymName    = "Maresia Jiu-Jitsu"
)

var otherGymDefinitions = []gymDefinition{
	{harbourGymName, "Uferweg 4", berlin, 52.5021, 13.4418, []string{grappling, bjj}},
	{eightLimbsGymName, "Lindenhof 31", berlin, 52.4713, 13.4362, []string{muayThai, kickboxing}},
	{"Southpaw Boxing Club", "Gleisstraße 8", berlin, 52.4862, 13.3187, []string{boxing}},
	{"Kiez Kampfkunst", "Am Speicher 19", berlin, 52.5811, 13.4905, []string{kickboxing, mma, "Karate"}},
	{"Tatami West", "Havelring 2", berlin, 52.5352, 13.2004, []string{bjj, "Judo"}},
	{riversideGymName, "Schleusenweg 7", potsdam, 52.3989, 13.0657, []string{boxing, mma}},
	{"Parkside Jiu-Jitsu", "Orangerieweg 15", potsdam, 52.4042, 13.0251, []string{bjj}},
	{"Old Town Dojo", "Brunnengasse 3", leipzig, 51.3402, 12.3747, []string{"Judo", "Karate"}},
	{"Spinnerei MMA", "Webergasse 44", leipzig, 51.3275, 12.3198, []string{mma, grappling, boxing}},
	{"Dockside Boxing", "Kaistraße 21", hamburg, 53.5438, 9.9662, []string{boxing, kickboxing}},
	{"Elbe Grappling Lab", "Deichweg 9", hamburg, 53.5527, 9.9351, []string{grappling, bjj}},
	{"Nordlicht Muay Thai", "Mühlenkamp 60", hamburg, 53.5841, 10.0127, []string{muayThai}},
	{"Isar Fight Academy", "Floßlände 5", munich, 48.1193, 11.5608, []string{mma, muayThai, bjj}},
	{"Föhn Kickboxen", "Ziegelstraße 27", munich, 48.1642, 11.5861, []string{kickboxing}},
	{"Alpenrand Ringen", "Turnerweg 1", munich, 48.1385, 11.5012, []string{"Wrestling", grappling}},
	{maresiaGymName, "Rua do Cais 18", lisbon, 38.7061, -9.1552, []string{bjj, grappling}},
	{"Sete Colinas Boxe", "Calçada Nova 7", lisbon, 38.7189, -9.1303, []string{boxing}},
	{"Tejo Combat Studio", "Avenida das Docas 112", lisbon, 38.7478, -9.1017, []string{mma, muayThai}},
	{"Railway Arch Boxing", "14 Viaduct Row", london, 51.5271, -0.0554, []string{boxing}},
	{"Lockside Jiu-Jitsu", "3 Towpath Yard", london, 51.5412, -0.1461, []string{bjj, grappling}},
	{"Foundry Fight House", "88 Ironworks Lane", london, 51.4621, -0.1149, []string{mma, muayThai, boxing}},
	{"Common Ground Judo", "5 Bandstand Road", london, 51.4589, -0.1502, []string{"Judo"}},
	{"Academia Ipê Roxo", "Rua das Figueiras 240", saoPaulo, -23.5614, -46.6912, []string{bjj}},
	{"Garoa Luta Livre", "Travessa do Mercado 31", saoPaulo, -23.5418, -46.6295, []string{grappling, mma}},
	{"Punho de Aço", "Avenida do Viaduto 905", saoPaulo, -23.5893, -46.6347, []string{boxing, kickboxing}},
	{"Roda do Sol", "Rua dos Tambores 12", saoPaulo, -23.5271, -46.6698, []string{"Capoeira"}},
	{"Pedra Alta Jiu-Jitsu", "Estrada do Mirante 77", rio, -22.9838, -43.2096, []string{bjj, grappling}},
	{"Onda Forte Muay Thai", "Rua da Orla 410", rio, -22.9711, -43.1868, []string{muayThai}},
	{"Arcos Fight Team", "Ladeira do Bonde 6", rio, -22.9133, -43.1809, []string{mma, bjj, boxing}},
	{"Water Tower Boxing", "210 Cannery Street", newYork, 40.7033, -73.9881, []string{boxing}},
	{"Ninth Floor Jiu-Jitsu", "45 Garment Place", newYork, 40.7536, -73.9918, []string{bjj, grappling}},
	{"Elevated Muay Thai", "31-08 Trestle Avenue", newYork, 40.7612, -73.9251, []string{muayThai, kickboxing}},
	{"Brownstone MMA", "702 Stoop Street", newYork, 40.6829, -73.9442, []string{mma, "Wrestling"}},
	{"Teak House Muay Thai", "19 Soi Mai Sak", chiangMai, 18.7953, 98.9687, []string{muayThai}},
	{"Mountain Gate Camp", "4 Thanon Doi", chiangMai, 18.8121, 98.9493, []string{muayThai, boxing}},
	{"Moat Side Grappling", "56 Soi Khu Mueang", chiangMai, 18.7816, 98.9889, []string{grappling, bjj}},
	{"Two Harbours Kickboxing", "27 Slipway Road", auckland, -36.8442, 174.7561, []string{kickboxing, muayThai}},
	{"Crater Jiu-Jitsu", "9 Scoria Lane", auckland, -36.8775, 174.7643, []string{bjj}},
	{"Southern Cross Combat", "140 Wharf Parade", auckland, -36.9231, 174.7852, []string{mma, boxing}},
	{"Fernleaf Karate", "6 Gully Street", auckland, -36.7882, 174.7714, []string{"Karate"}},
}

const (
	otherGymPastDayCount = 7
	otherGymStudentCount = 14
)

func (s *seeder) seedOtherGyms(context.Context) error {
	s.otherGyms = make(map[string]seededGym, len(otherGymDefinitions))
	for gymIndex, definition := range otherGymDefinitions {
		ownerName := otherGymOwnerNames[gymIndex%len(otherGymOwnerNames)]
		details := gymDetails{
			description: "A small, friendly club in " + definition.city.name + ". Visitors from other gyms are welcome.",
		}
		gym, err := s.addGym(definition, details, ownerName)
		if err != nil {
			return err
		}
		s.otherGyms[definition.name] = gym
		sessions, err := s.addTimetable(gym, buildWeekdayTimetable(definition.disciplines, ownerName), otherGymPastDayCount)
		if err != nil {
			return err
		}
		s.addOtherGymStudents(gym, sessions)
	}
	return nil
}

// addOtherGymStudents gives gym a few members and books some of them into each session.
func (s *seeder) addOtherGymStudents(gym seededGym, sessions []seededSession) {
	studentIndexes := s.random.Perm(len(homeStudentNames))[:otherGymStudentCount]
	for _, studentIndex := range studentIndexes {
		s.addMembership(gym, homeStudentNames[studentIndex], "student", "active", historyDayCount)
	}
	for _, session := range sessions {
		if !s.isWithinBookingHorizon(session) {
			continue
		}
		for bookingIndex, studentIndex := range studentIndexes[:s.random.IntN(otherGymStudentCount)] {
			s.addBooking(session, homeStudentNames[studentIndex], bookingIndex)
		}
	}
}

// buildWeekdayTimetable returns two evening templates per weekday, alternating between disciplines.
func buildWeekdayTimetable(disciplines []string, instructorName string) []templateDefinition {
	var templates []templateDefinition
	for weekday := monday; weekday <= friday; weekday++ {
		firstDiscipline := disciplines[(weekday+1)%len(disciplines)]
		secondDiscipline := disciplines[weekday%len(disciplines)]
		templates = append(templates,
			templateDefinition{weekday, "18:00", 60, firstDiscipline, "Beginners", "", instructorName, 24, 0},
			templateDefinition{weekday, "19:15", 90, secondDiscipline, "Advanced", "", instructorName, 16, 0},
		)
	}
	return templates
}
