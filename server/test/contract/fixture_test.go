package contract_test

import (
	"testing"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

// actor is a caller's relation to the fixture's gym and its sessions.
type actor string

const (
	anonymous     actor = "anonymous"
	visitor       actor = "visitor"
	pendingMember actor = "pending member"
	removedAdmin  actor = "removed admin"
	otherGymAdmin actor = "admin of another gym"
	student       actor = "student"
	otherTrainer  actor = "another trainer"
	instructor    actor = "instructor"
	admin         actor = "admin"
)

// Each list ends with admin, whose request can close the gym.
var (
	adminOnly         = []actor{admin}
	instructorOrAdmin = []actor{instructor, admin}
	staff             = []actor{otherTrainer, instructor, admin}
	members           = []actor{student, otherTrainer, instructor, admin}
	signedIn          = append([]actor{visitor, pendingMember, removedAdmin, otherGymAdmin}, members...)
	everyone          = append([]actor{anonymous}, signedIn...)
)

// fixture is an unlisted gym, and the user who sends the request under test.
type fixture struct {
	*testserver.Gym
	instructor *testserver.User
	caller     *testserver.User
}

// newServer starts no workers, so that only a request can change the database.
func newServer(t *testing.T) *testserver.Server {
	t.Helper()
	return testserver.NewWithOptions(t, testserver.Options{DisableWorkers: true})
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	return createGymFixture(newServer(t))
}

func createGymFixture(server *testserver.Server) *fixture {
	server.T.Helper()
	f := &fixture{Gym: server.CreateGym()}
	f.instructor, f.caller = f.insertMember(api.RoleTrainer, api.MembershipStateActive), f.Admin
	return f
}

// insertMember replaces the several requests that joining takes with one statement.
func (f *fixture) insertMember(role api.Role, state api.MembershipState) *testserver.User {
	f.T.Helper()
	user := f.Server.CreateUser()
	f.Server.ExecSQL(`INSERT INTO memberships (gym_id, user_id, role, state, joined_at) VALUES ($1, $2, $3, $4, $5)`,
		f.ID, user.ID, role, state, f.Server.Clock.Now())
	return user
}

func (f *fixture) createActor(kind actor) *testserver.User {
	switch kind {
	case anonymous:
		return f.Server.NewAnonymousUser()
	case visitor:
		return f.Server.CreateUser()
	case pendingMember:
		return f.insertMember(api.RoleStudent, api.MembershipStatePending)
	case removedAdmin:
		user := f.insertMember(api.RoleAdmin, api.MembershipStateActive)
		f.RemoveMember(user)
		return user
	case otherGymAdmin:
		return f.Server.CreateGym().Admin
	case student:
		return f.insertMember(api.RoleStudent, api.MembershipStateActive)
	case otherTrainer:
		return f.insertMember(api.RoleTrainer, api.MembershipStateActive)
	case instructor:
		return f.instructor
	default:
		return f.Admin
	}
}

// dumpDomainTables omits rate_limits, which counts refused requests too.
func (f *fixture) dumpDomainTables() map[string]string {
	contentByTable := f.Server.DumpTables()
	delete(contentByTable, "rate_limits")
	return contentByTable
}

func (f *fixture) createInstructedSession() api.Session {
	return f.CreateSession(testserver.SessionOptions{Instructor: f.instructor})
}

func (f *fixture) createInstructedTemplate() api.ClassTemplate {
	return f.CreateClassTemplate(testserver.TemplateOptions{Instructor: f.instructor})
}

func buildGymRequest(f *fixture) request {
	return request{id: f.ID}
}

func buildSessionRequest(f *fixture) request {
	return request{id: f.createInstructedSession().ID}
}

func buildTemplateRequest(f *fixture) request {
	return request{id: f.createInstructedTemplate().ID}
}

func buildEventRequest(f *fixture) request {
	return request{id: f.CreateEvent(testserver.EventOptions{}).ID}
}

// buildMembershipRequest addresses the membership of a student who is not the caller.
func buildMembershipRequest(f *fixture) request {
	return request{id: f.AddStudent().GetMembership(f.ID).ID}
}

// withBody adds a constant body to the requests of buildRequest, which may be nil.
func withBody(buildRequest func(*fixture) request, body any) func(*fixture) request {
	return func(f *fixture) request {
		if buildRequest == nil {
			return request{body: body}
		}
		return request{id: buildRequest(f).id, body: body}
	}
}
