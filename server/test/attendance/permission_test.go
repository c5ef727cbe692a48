package attendance_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

func TestOnlyInstructorAndAdminsTakeAttendance(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	cases := map[string]struct {
		caller         *testserver.User
		expectedStatus int
	}{
		"instructor":          {f.trainer, http.StatusOK},
		"admin":               {f.gym.Admin, http.StatusOK},
		"another trainer":     {f.gym.AddTrainer(), http.StatusForbidden},
		"student":             {f.student, http.StatusForbidden},
		"visitor":             {f.CreateUser(), http.StatusForbidden},
		"another gym's admin": {f.CreateGym().Admin, http.StatusForbidden},
	}
	f.startSession()

	for role, testCase := range cases {
		mark := testserver.NewMark(f.student, present, f.session.StartsAt)
		assert.Equal(t, testCase.expectedStatus, testCase.caller.TrySubmitMarks(f.session.ID, mark).Status, "mark as %s", role)
		assert.Equal(t, testCase.expectedStatus, testCase.caller.TryGetRoster(f.session.ID).Status, "roster as %s", role)
	}
}

func TestInstructorWhoBecameStudentCannotMark(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.Clock.SetTime(f.session.EndsAt)
	f.gym.SetRole(f.trainer, api.RoleStudent)

	response := f.trainer.TrySubmitMarks(f.session.ID, testserver.NewMark(f.student, present, f.session.EndsAt))

	response.AssertProblem(http.StatusForbidden, api.ErrorCodeForbidden)
}
