package family_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

func TestNobodyActsAsAnotherFamilysChild(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	session := f.gym.CreateSession(testserver.SessionOptions{})
	otherGuardian := f.gym.AddStudent()
	otherGuardian.AddChild("Ada Okafor")

	for _, user := range []*testserver.User{otherGuardian, f.gym.AddTrainer(), f.gym.Admin} {
		user.WithProfileID(f.child.ID).TryBookSession(session.ID).AssertProblem(http.StatusForbidden, api.ErrorCodeInvalidProfile)
	}
}

func TestProfileHeaderRefusesEveryOtherValue(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	for _, header := range []string{f.gym.Admin.ID.String(), uuid.NewString(), uuid.Nil.String(), "emma"} {
		response := f.guardian.WithHeader("X-Profile-Id", header).TryGetGym(f.gym.ID)

		response.AssertProblem(http.StatusForbidden, api.ErrorCodeInvalidProfile)
	}
}

func TestProfileHeaderDoesNotAuthenticate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.server.NewAnonymousUser().WithProfileID(f.child.ID).TryGetGym(f.gym.ID)

	response.AssertProblem(http.StatusUnauthorized, api.ErrorCodeUnauthenticated)
}

func TestProfileHeaderAcceptsOwnID(t *testing.T) {
	t.Parallel()
	admin := newFixture(t).gym.Admin

	assert.Len(t, admin.WithProfileID(admin.ID).ListMemberships(), 1)
}

func TestGuardianCannotActAsDeletedChild(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.guardian.TryDeleteChildProfile(f.child.ID).RequireSuccess()

	f.child.TryGetGym(f.gym.ID).AssertProblem(http.StatusForbidden, api.ErrorCodeInvalidProfile)
}

func TestAccountOperationsIgnoreActingChild(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, f.guardian.ID, f.child.GetAccount().ID)
}

func TestChildDoesNotInheritGuardianRole(t *testing.T) {
	t.Parallel()
	gym := newFixture(t).gym
	adminChild := gym.AddMember(gym.Admin.AddChild("Ada Okafor"), api.RoleStudent)

	response := adminChild.TryCreateInviteCode(gym.ID, api.CreateInviteCodeRequest{})

	response.AssertProblem(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestGuardianDoesNotInheritChildMembership(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	session := f.gym.CreateSession(testserver.SessionOptions{})

	f.guardian.TryBookSession(session.ID).AssertProblem(http.StatusForbidden, api.ErrorCodeNotMember)
}

func TestChildCannotCreateGym(t *testing.T) {
	t.Parallel()
	child := newFixture(t).child

	assert.Equal(t, http.StatusForbidden, child.TryCreateGym(testserver.NewCreateGymRequest()).Status)
}

func TestChildCannotBecomeStaff(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	membershipID := f.child.GetMembership(f.gym.ID).ID

	for _, role := range []api.Role{api.RoleTrainer, api.RoleAdmin} {
		response := f.gym.Admin.TryUpdateMembership(membershipID, api.UpdateMembershipRequest{Role: &role})

		response.AssertProblem(http.StatusConflict, api.ErrorCodeChildMustBeStudent)
	}
}
