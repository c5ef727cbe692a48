package family_test

import (
	"testing"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

const (
	guardianName = "Julia Brandt"
	childName    = "Emma Brandt"
)

// fixture is a gym with one child as a member. The guardian is not a member.
type fixture struct {
	server   *testserver.Server
	gym      *testserver.Gym
	guardian *testserver.User
	child    *testserver.User
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	server := testserver.New(t)
	gym := server.CreateGymWithOptions(testserver.GymOptions{IsListed: true})
	guardian := server.CreateUserWithOptions(testserver.UserOptions{DisplayName: guardianName})
	child := gym.AddMember(guardian.AddChild(childName), api.RoleStudent)
	return fixture{server: server, gym: gym, guardian: guardian, child: child}
}
