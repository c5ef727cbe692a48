package rank_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

func (f fixture) tryUndoLatestAward(caller *testserver.User) *testserver.Response {
	return caller.ReadResponse(caller.Client.DeleteRankAward(f.T.Context(), f.getStudentRank().Awards[0].ID))
}

func TestAwardRecordsDateNoteAndAwarder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.gym.NewAwardRanksRequest(testserver.NewMemberStep(f.student, f.white, 2))
	request.AwardedOn, request.Note = testserver.MustParseDate("2026-12-19"), new("Solid guard")

	f.trainer.TryAwardRanks(f.system.ID, request).RequireSuccess()

	award := f.getStudentRank().Awards[0]
	assert.Equal(t, api.RankAward{
		ID: award.ID, AwardedOn: request.AwardedOn, Note: "Solid guard", AwardedByName: &f.trainer.DisplayName,
		Belt: api.Belt{SystemID: f.system.ID, RankID: f.white.ID, Name: "White belt", Color: api.RankColorWhite, StripeCount: 2, MaxStripeCount: 4},
	}, award)
}

func TestAwardToSeveralMembersNotifiesEachInTheirLanguage(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	germanStudent := f.gym.AddMember(f.CreateUserWithOptions(testserver.UserOptions{Language: api.LanguageDe}), api.RoleStudent)
	brazilianStudent := f.gym.AddMember(f.CreateUserWithOptions(testserver.UserOptions{Language: api.LanguagePtBR}), api.RoleStudent)

	f.tryAward(f.trainer,
		testserver.NewMemberStep(f.student, f.white, 1),
		testserver.NewMemberStep(germanStudent, f.blue, 0),
		testserver.NewMemberStep(brazilianStudent, f.white, 2)).RequireSuccess()

	assert.Equal(t, "Congratulations! Your new rank in Brazilian Jiu-Jitsu: White belt, 1 stripe.", f.student.ListNotifications()[0].Body)
	assert.Regexp(t, `^Glückwunsch! .*: Blue belt\.$`, germanStudent.ListNotifications()[0].Body)
	assert.Regexp(t, `^Parabéns! .*: White belt, 2 graus\.$`, brazilianStudent.ListNotifications()[0].Body)
}

func TestRepeatedAwardIsRecordedAndNotifiedOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	responses := testserver.RunConcurrently(5, func(int) *testserver.Response {
		return f.tryAward(f.trainer, testserver.NewMemberStep(f.student, f.white, 1))
	})

	assert.Equal(t, map[int]int{http.StatusNoContent: 5}, testserver.CountStatuses(responses))
	assert.Len(t, f.getStudentRank().Awards, 1)
	assert.Len(t, f.student.ListNotifications(api.NotificationTypeRankAwarded), 1)
}

func TestAwardThatIncludesNonMemberRecordsNothing(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := f.tryAward(f.trainer, testserver.NewMemberStep(f.student, f.white, 0), testserver.NewMemberStep(f.CreateUser(), f.white, 0))

	response.AssertProblem(http.StatusConflict, api.ErrorCodeNotMember)
	assert.Empty(t, f.student.ListRanks())
}

func TestInvalidStepsAreRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	validStep := testserver.NewMemberStep(f.student, f.white, 0)
	otherSystemStep := testserver.NewMemberStep(f.student, f.gym.CreateRankSystem().Ranks[0], 0)

	f.tryAward(f.trainer, otherSystemStep).AssertFieldError("rank_id", api.FieldErrorCodeInvalid)
	f.tryAward(f.trainer, testserver.NewMemberStep(f.student, f.white, 5)).AssertFieldError("stripe_count", api.FieldErrorCodeOutOfRange)
	f.tryAward(f.trainer, validStep, validStep).AssertFieldError("awards", api.FieldErrorCodeInvalid)
}

func TestAwardDateCannotBeAfterGymDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	request := f.gym.NewAwardRanksRequest(testserver.NewMemberStep(f.student, f.white, 0))
	request.AwardedOn = testserver.MustParseDate("2027-01-05")

	f.trainer.TryAwardRanks(f.system.ID, request).AssertFieldError("awarded_on", api.FieldErrorCodeOutOfRange)

	f.Clock.SetTime(time.Date(2027, time.January, 5, 0, 0, 0, 0, f.gym.Location))
	f.trainer.TryAwardRanks(f.system.ID, request).RequireSuccess()
}

func TestAwardBelowCurrentStepIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.awardStudent(f.blue, 0)

	f.tryAward(f.trainer, testserver.NewMemberStep(f.student, f.white, 4)).AssertProblem(http.StatusConflict, api.ErrorCodeHigherRankHeld)
}

func TestOnlyAdminAwardsToThemselves(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.tryAward(f.trainer, testserver.NewMemberStep(f.trainer, f.blue, 0)).AssertProblem(http.StatusForbidden, api.ErrorCodeForbidden)
	f.tryAward(f.gym.Admin, testserver.NewMemberStep(f.gym.Admin, f.blue, 0)).RequireSuccess()
}

func TestUndoRestoresPreviousStep(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.awardStudent(f.white, 4)
	f.attendClasses(bjj)
	expectedRank := f.getStudentRank()
	f.awardStudent(f.blue, 0)

	f.tryUndoLatestAward(f.gym.Admin).RequireSuccess()

	assert.Equal(t, expectedRank, f.getStudentRank())
}

func TestTrainerCannotUndoOwnAward(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.awardStudent(f.white, 0)

	f.tryUndoLatestAward(f.trainer).AssertProblem(http.StatusForbidden, api.ErrorCodeForbidden)
}

func TestExistingRankSendsNoNotification(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.setExistingRank(f.student, f.white)

	assert.Empty(t, f.student.ListNotifications())
}

func TestExistingRankCorrectsCurrentStep(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.awardStudent(f.white, 0)

	f.setExistingRank(f.student, f.white)

	rank := f.getStudentRank()
	require.Len(t, rank.Awards, 1)
	assert.Equal(t, &api.NextStep{Type: api.NextStepTypeStripe, ClassCount: 30, RequiredClassCount: 2, DayCount: 34, RequiredDayCount: 7}, rank.NextStep)
}
