package rank_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

func TestSettingHidesNextStepFromStudentButNotStaff(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.awardStudent(f.white, 0)
	admin := f.gym.Admin

	admin.ReadResponse(admin.Client.UpdateRankSettings(t.Context(), f.gym.ID, api.RankSettings{IsProgressVisible: false})).RequireSuccess()

	assert.Nil(t, f.getStudentRank().NextStep)
	assert.NotNil(t, f.listStudentRanksAsTrainer()[0].NextStep)
}

func TestRankSurvivesLeavingGym(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.awardStudent(f.white, 2)

	f.student.LeaveGym(f.gym.ID)

	assert.Equal(t, 2, f.getStudentRank().Belt.StripeCount)
}

func TestStaffDoNotSeeRanksAtAnotherGym(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherGym := f.CreateGym()
	otherSystem := otherGym.CreateRankSystem()
	step := testserver.NewMemberStep(otherGym.AddMember(f.student, api.RoleStudent), otherSystem.Ranks[0], 0)

	otherGym.Admin.TryAwardRanks(otherSystem.ID, otherGym.NewAwardRanksRequest(step)).RequireSuccess()

	assert.Empty(t, f.listStudentRanksAsTrainer())
}

func TestStaffSeeAttendanceAtTheirOwnGymOnly(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.attendClasses(bjj)
	otherGym := f.CreateGym()
	otherGym.CreateAttendedSession(testserver.SessionOptions{}, otherGym.AddMember(f.student, api.RoleStudent))
	membershipID := f.student.GetMembership(f.gym.ID).ID

	progressResponse := f.trainer.ReadResponse(f.trainer.Client.GetMemberProgress(t.Context(), membershipID))
	historyResponse := f.trainer.ReadResponse(f.trainer.Client.ListMemberAttendedSessions(t.Context(), membershipID, nil))

	assert.Equal(t, 1, testserver.Decode[api.Progress](progressResponse).TotalAttendanceCount)
	assert.Len(t, testserver.Decode[api.AttendedSessionPage](historyResponse).Items, 1)
}

func TestMemberHasCurrentBelt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.awardStudent(f.white, 4)
	f.awardStudent(f.blue, 0)

	response := f.trainer.ReadResponse(f.trainer.Client.GetMember(t.Context(), f.student.GetMembership(f.gym.ID).ID))

	assert.Equal(t, &api.Belts{f.getStudentRank().Belt}, testserver.Decode[api.Member](response).Belts)
}

func TestRosterHasBeltOnlyInCountedDiscipline(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.awardStudent(f.white, 2)

	grappling := f.gym.CreateAttendedSession(testserver.SessionOptions{Discipline: "Grappling"}, f.student)
	boxing := f.gym.CreateAttendedSession(testserver.SessionOptions{Discipline: "Boxing"}, f.student)

	assert.Equal(t, &api.Belts{f.getStudentRank().Belt}, f.gym.Admin.GetRoster(grappling.ID).Items[0].Belts)
	assert.Nil(t, f.gym.Admin.GetRoster(boxing.ID).Items[0].Belts)
}

func TestExportIncludesAwards(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.awardStudent(f.white, 2)

	export := testserver.Decode[api.AccountExport](f.student.TryExportAccountData())

	require.Len(t, export["rank_awards"], 1)
	assert.Subset(t, export["rank_awards"].([]any)[0], map[string]any{"rank_name": "White belt", "stripe_count": 2.0})
}

func TestAccountDeletionErasesAwards(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.awardStudent(f.white, 2)

	f.student.DeleteAccount()
	f.Clock.Advance(24 * time.Hour)
	f.RunJobs()

	assert.Zero(t, f.CountRows("rank_awards"))
}

func TestAwardOfDeletedTrainerStaysWithoutName(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.awardStudent(f.white, 2)

	f.trainer.DeleteAccount()
	assert.Nil(t, f.getStudentRank().Awards[0].AwardedByName)

	f.Clock.Advance(24 * time.Hour)
	f.RunJobs()
	assert.Len(t, f.getStudentRank().Awards, 1)
}
