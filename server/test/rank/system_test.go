package rank_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

// tryEditSystem sends the system's unchanged definition after edit has modified it.
func (f fixture) tryEditSystem(edit func(request *api.RankSystemRequest)) *testserver.Response {
	request := testserver.NewRankSystemRequest()
	request.Ranks[0].ID, request.Ranks[1].ID = &f.white.ID, &f.blue.ID
	edit(&request)
	return f.gym.Admin.ReadResponse(f.gym.Admin.Client.ReplaceRankSystem(f.T.Context(), f.system.ID, request))
}

func (f fixture) tryDeleteSystem() *testserver.Response {
	return f.gym.Admin.ReadResponse(f.gym.Admin.Client.DeleteRankSystem(f.T.Context(), f.system.ID))
}

func (f fixture) listSystems() []api.RankSystem {
	return testserver.Decode[api.RankSystemList](f.trainer.ReadResponse(f.trainer.Client.ListRankSystems(f.T.Context(), f.gym.ID))).Items
}

func removeWhiteBelt(request *api.RankSystemRequest) {
	request.Ranks = request.Ranks[1:]
}

func TestDisciplineCanHaveSeveralSystems(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := testserver.NewRankSystemRequest()
	request.Name = "Children"

	childSystem := testserver.Decode[api.RankSystem](f.gym.Admin.TryCreateRankSystem(f.gym.ID, request))

	assert.Equal(t, []api.RankSystem{f.system, childSystem}, f.listSystems())
}

func TestCountedDisciplinesStartWithOwnAndUseGymSpelling(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.tryEditSystem(func(request *api.RankSystemRequest) {
		request.CountedDisciplines = []string{"mma", "MMA", bjj}
	}).RequireSuccess()

	assert.Equal(t, []string{bjj, "MMA"}, f.listSystems()[0].CountedDisciplines)
}

func TestDisciplineMustBelongToGym(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.tryEditSystem(func(request *api.RankSystemRequest) { request.Discipline = "Judo" })

	response.AssertFieldError("discipline", api.FieldErrorCodeInvalid)
}

func TestInsertingRankKeepsAwards(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.awardStudent(f.blue, 0)
	insertedRank := api.RankDefinition{Name: "Grey-white belt", Color: api.RankColorGrey, SecondaryColor: new(api.RankColorWhite)}

	f.tryEditSystem(func(request *api.RankSystemRequest) {
		request.Ranks = slices.Insert(request.Ranks, 1, insertedRank)
	}).RequireSuccess()

	assert.Equal(t, insertedRank.SecondaryColor, f.listSystems()[0].Ranks[1].SecondaryColor)
	assert.Equal(t, f.blue.ID, f.getStudentRank().Belt.RankID)
}

func TestUnusedRankCanBeDeleted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.tryEditSystem(removeWhiteBelt).RequireSuccess()

	assert.Equal(t, []api.Rank{f.blue}, f.listSystems()[0].Ranks)
}

func TestRankInUseCannotBeDeleted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.awardStudent(f.white, 0)

	f.tryEditSystem(removeWhiteBelt).AssertProblem(http.StatusConflict, api.ErrorCodeRankInUse)
}

func TestStripeInUseCannotBeDeleted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.awardStudent(f.white, 3)

	response := f.tryEditSystem(func(request *api.RankSystemRequest) { request.Ranks[0].MaxStripeCount = 2 })

	response.AssertProblem(http.StatusConflict, api.ErrorCodeRankInUse)
}

func TestSystemInUseCannotBeDeleted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.awardStudent(f.white, 0)

	f.tryDeleteSystem().AssertProblem(http.StatusConflict, api.ErrorCodeRankInUse)
}

func TestUnusedSystemCanBeDeleted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.tryDeleteSystem().RequireSuccess()

	assert.Empty(t, f.listSystems())
}

func TestRankOfAnotherGymCannotBeEdited(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherSystem := f.CreateGym().CreateRankSystem()

	response := f.tryEditSystem(func(request *api.RankSystemRequest) { request.Ranks[0].ID = &otherSystem.Ranks[0].ID })

	response.AssertFieldError("ranks", api.FieldErrorCodeInvalid)
}

func TestConcurrentCreationStopsAt20Systems(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	responses := testserver.RunConcurrently(25, func(int) *testserver.Response {
		return f.gym.Admin.TryCreateRankSystem(f.gym.ID, testserver.NewRankSystemRequest())
	})

	require.Len(t, f.listSystems(), 20)
	assert.Equal(t, 6, testserver.CountStatuses(responses)[http.StatusUnprocessableEntity])
}
