package testserver

import (
	"cmp"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"matspot/server/api"
	"matspot/server/internal/localtime"
)

// Gym is a gym and the admin who created it.
type Gym struct {
	api.Gym
	T        testing.TB
	Server   *Server
	Admin    *User
	Location *time.Location
}

// GymOptions overrides the defaults of CreateGym.
type GymOptions struct {
	Name     string
	Timezone string
	IsListed bool
	Admin    *User
}

// NewCreateGymRequest returns a valid request for a gym in Berlin.
func NewCreateGymRequest() api.CreateGymRequest {
	return api.CreateGymRequest{
		Name:        "Northside Combat",
		Address:     "Kanalstraße 12",
		City:        "Berlin",
		CountryCode: "DE",
		Lat:         52.52,
		Lng:         13.405,
		Timezone:    "Europe/Berlin",
		Disciplines: []string{"Muay Thai", "Brazilian Jiu-Jitsu", "Boxing", "MMA", "Kickboxing", "Grappling"},
	}
}

// CreateGym creates an unlisted gym in Europe/Berlin with a new user as its admin.
func (s *Server) CreateGym() *Gym {
	s.T.Helper()
	return s.CreateGymWithOptions(GymOptions{})
}

// CreateGymWithOptions is CreateGym with options.
func (s *Server) CreateGymWithOptions(options GymOptions) *Gym {
	s.T.Helper()
	gym := &Gym{T: s.T, Server: s, Admin: options.Admin}
	if gym.Admin == nil {
		gym.Admin = s.CreateUser()
	}
	request := NewCreateGymRequest()
	request.Name = cmp.Or(options.Name, request.Name)
	request.Timezone = cmp.Or(options.Timezone, request.Timezone)
	gym.setProfile(gym.Admin.TryCreateGym(request))
	if options.IsListed {
		gym.Update(api.UpdateGymRequest{IsListed: new(true)})
	}
	return gym
}

// Update changes the given fields as the gym's admin.
func (g *Gym) Update(request api.UpdateGymRequest) {
	g.T.Helper()
	g.setProfile(g.Admin.TryUpdateGym(g.ID, request))
}

// Close closes the gym as its admin.
func (g *Gym) Close() {
	g.T.Helper()
	g.Admin.ReadResponse(g.Admin.Client.CloseGym(g.T.Context(), g.ID)).RequireSuccess()
}

// GetOverview returns the counts shown in Manage.
func (g *Gym) GetOverview() api.GymOverview {
	g.T.Helper()
	return Decode[api.GymOverview](g.Admin.ReadResponse(g.Admin.Client.GetGymOverview(g.T.Context(), g.ID)))
}

// ParseLocalTime parses a wall-clock time of the gym, such as "2027-01-05 18:00".
func (g *Gym) ParseLocalTime(text string) time.Time {
	g.T.Helper()
	instant, err := time.ParseInLocation("2006-01-02 15:04", text, g.Location)
	require.NoError(g.T, err)
	return instant
}

func (g *Gym) setProfile(response *Response) {
	g.T.Helper()
	g.Gym = Decode[api.Gym](response)
	var err error
	g.Location, err = localtime.LoadLocation(g.Timezone)
	require.NoError(g.T, err)
}

// TryCreateGym sends POST /gyms.
func (u *User) TryCreateGym(request api.CreateGymRequest) *Response {
	return u.ReadResponse(u.Client.CreateGym(u.T.Context(), request))
}

// TryGetGym sends GET /gyms/{id}.
func (u *User) TryGetGym(gymID uuid.UUID) *Response {
	return u.ReadResponse(u.Client.GetGym(u.T.Context(), gymID))
}

// TryUpdateGym sends PATCH /gyms/{id}.
func (u *User) TryUpdateGym(gymID uuid.UUID, request api.UpdateGymRequest) *Response {
	return u.ReadResponse(u.Client.UpdateGym(u.T.Context(), gymID, request))
}
