package rank_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

const day = 24 * time.Hour

func (f fixture) listCandidates(params *api.ListGradingCandidatesParams) api.GradingCandidatePage {
	return testserver.Decode[api.GradingCandidatePage](f.trainer.ReadResponse(f.trainer.Client.ListGradingCandidates(f.T.Context(), f.gym.ID, params)))
}

func TestMuayThaiDoesNotCountTowardBJJStripe(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.awardStudent(f.white, 0)

	f.attendClasses(bjj, "Muay Thai", "Grappling", "Muay Thai")

	assert.Equal(t, 2, f.getStudentRank().NextStep.ClassCount)
}

func TestClassAtAnotherGymDoesNotCount(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.awardStudent(f.white, 0)
	otherGym := f.CreateGym()

	otherGym.CreateAttendedSession(testserver.SessionOptions{Discipline: bjj}, otherGym.AddMember(f.student, api.RoleStudent))

	assert.Zero(t, f.getStudentRank().NextStep.ClassCount)
}

func TestCountRestartsAtAwardEvenWithinOneDay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setExistingRank(f.student, f.white)
	f.attendClasses(bjj, bjj)
	f.awardStudent(f.white, 1)

	f.gym.CreateAttendedSession(testserver.SessionOptions{Discipline: bjj, StartsAt: f.Clock.Now().Add(2 * time.Hour)}, f.student)

	assert.Equal(t, 1, f.getStudentRank().NextStep.ClassCount)
}

func TestEarlierClassesCountTowardNextStepButNotProgress(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.attendClasses(bjj)

	f.setExistingRank(f.student, f.white)

	assert.Equal(t, 31, f.getStudentRank().NextStep.ClassCount)
	assert.Equal(t, 1, f.student.GetProgress().TotalAttendanceCount)
}

func TestNextStepAfterLastStripeIsNextRank(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.awardStudent(f.white, 4)

	assert.Equal(t, api.NextStepTypeRank, f.getStudentRank().NextStep.Type)
}

func TestMemberWithEnoughClassesIsReadyAfterRequiredDays(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.awardStudent(f.white, 0)
	f.attendClasses(bjj, bjj)

	f.Clock.Advance(4 * day)
	assert.Empty(t, f.listCandidates(nil).Items)

	f.Clock.Advance(day)
	assert.Len(t, f.listCandidates(nil).Items, 1)
}

func TestMemberWithEnoughDaysIsReadyAfterRequiredClasses(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.awardStudent(f.white, 0)
	f.Clock.Advance(7 * day)

	f.attendClasses(bjj)
	assert.Empty(t, f.listCandidates(nil).Items)

	f.attendClasses(bjj)
	assert.Len(t, f.listCandidates(nil).Items, 1)
}

func TestMemberAtLastStepIsNotCandidate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.setExistingRank(f.student, f.blue)

	assert.Empty(t, f.listCandidates(nil).Items)
}

func TestFormerMemberIsNotCandidate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.setExistingRank(f.student, f.white)

	f.student.LeaveGym(f.gym.ID)

	assert.Empty(t, f.listCandidates(nil).Items)
}

func TestCandidatesArePaginatedByName(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	students := f.gym.AddStudents(3)
	for _, student := range students {
		f.setExistingRank(student, f.white)
	}

	firstPage := f.listCandidates(&api.ListGradingCandidatesParams{Limit: new(2)})
	lastPage := f.listCandidates(&api.ListGradingCandidatesParams{Cursor: firstPage.NextCursor})

	assert.Equal(t, 3, firstPage.TotalCount)
	require.Len(t, lastPage.Items, 1)
	assert.Equal(t, students[2].ID, lastPage.Items[0].UserID)
}
