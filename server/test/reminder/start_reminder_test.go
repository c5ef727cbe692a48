package reminder_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matspot/server/api"
	"matspot/server/internal/postgres"
	"matspot/server/test/fakes"
	"matspot/server/test/testserver"
)

func setLeadTime(user *testserver.User, leadTime time.Duration) {
	user.T.Helper()
	user.UpdateAccount(api.UpdateAccountRequest{ReminderLeadMin: new(api.ReminderLeadMinutes(leadTime.Minutes()))})
}

func TestReminderIsSentThreeHoursAheadByDefault(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assertRemindedAt(f.student, f.getTimeOnSessionDate(15, 0))
}

func TestReminderFollowsTheChosenLeadTime(t *testing.T) {
	t.Parallel()
	for _, leadTime := range []time.Duration{time.Hour, 24 * time.Hour} {
		t.Run(leadTime.String(), func(t *testing.T) {
			f := newFixture(t)

			setLeadTime(f.student, leadTime)

			assertRemindedAt(f.student, f.session.StartsAt.Add(-leadTime))
		})
	}
}

func TestReminderPushNamesTheSessionAndOpensIt(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.student.RegisterPushToken()

	listRemindersAt(f.student, f.getTimeOnSessionDate(15, 0))

	pushes := f.student.ListPushes()
	require.Len(t, pushes, 1)
	assert.Contains(t, pushes[0].Body, "Muay Thai starts at 18:00.")
	assert.Equal(t, "matspot://sessions/"+f.session.ID.String(), pushes[0].Link)
}

func TestConcurrentAndLaterJobRunsSendOneReminder(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	server := f.gym.Server
	server.Clock.SetTime(f.getTimeOnSessionDate(15, 0))

	var jobRuns sync.WaitGroup
	server.RunWithRowLock("sessions", f.session.ID, func(tx *postgres.Tx) {
		for range 2 {
			jobRuns.Go(func() { assert.NoError(t, server.App.RunJobs(t.Context())) })
		}
		server.WaitForLockWaiters(tx, 2)
	})
	jobRuns.Wait()

	assert.Len(t, listRemindersAt(f.student, f.getTimeOnSessionDate(15, 1)), 1)
}

func TestReminderCountsAsUnreadUntilTheSessionStarts(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	require.False(t, listRemindersAt(f.student, f.getTimeOnSessionDate(15, 0))[0].IsRead)

	f.gym.Server.Clock.SetTime(f.session.StartsAt)

	inbox := f.student.GetInbox(api.ListNotificationsParams{})
	assert.True(t, inbox.Items[0].IsRead)
	assert.Equal(t, 0, inbox.UnreadCount)
}

func TestNoReminderWhenTurnedOff(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	setLeadTime(f.student, 0)

	assert.Empty(t, listRemindersAt(f.student, f.getTimeOnSessionDate(17, 59)))
}

func TestNoReminderForCancelledBooking(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.gym.Server.Clock.SetTime(f.getTimeOnSessionDate(14, 0))

	f.student.CancelBooking(f.booking.ID)

	assert.Empty(t, listRemindersAt(f.student, f.getTimeOnSessionDate(15, 0)))
}

func TestNoReminderForCancelledSession(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.gym.Server.Clock.SetTime(f.getTimeOnSessionDate(14, 0))

	f.gym.CancelSession(f.session.ID)

	assert.Empty(t, listRemindersAt(f.student, f.getTimeOnSessionDate(15, 0)))
}

func TestFailedReminderIsNotRetriedAfterCancellation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	server := f.gym.Server
	f.student.RegisterPushToken()
	server.PushGateway.SetInterceptor(fakes.FailOnce())
	listRemindersAt(f.student, f.getTimeOnSessionDate(15, 0))
	server.WaitForFailedDelivery()

	f.student.CancelBooking(f.booking.ID)
	server.Clock.Advance(time.Minute)

	assert.Empty(t, f.student.ListPushes())
}

func TestNoReminderForWaitlistedUser(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	waitlistedUser := f.gym.AddWaitlistedStudents(f.session.ID, 1)[0]

	assert.Empty(t, listRemindersAt(waitlistedUser, f.getTimeOnSessionDate(15, 0)))
}

func TestNoReminderForPromotionInsideTheLeadTime(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	promotedUser := f.gym.AddWaitlistedStudents(f.session.ID, 1)[0]
	f.gym.Server.Clock.SetTime(f.getTimeOnSessionDate(15, 30))

	f.student.CancelBooking(f.booking.ID)

	assert.Empty(t, listRemindersAt(promotedUser, f.getTimeOnSessionDate(15, 31)))
}

func TestNoReminderForBookingInsideTheLeadTime(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.gym.UpdateSession(f.session.ID, api.UpdateSessionRequest{Capacity: new(2)})
	f.gym.Server.Clock.SetTime(f.getTimeOnSessionDate(15, 30))

	lateStudent := f.gym.AddBookedStudents(f.session.ID, 1)[0]

	assert.Empty(t, listRemindersAt(lateStudent, f.getTimeOnSessionDate(15, 31)))
}

func TestNoReminderOnceTheSessionHasStarted(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Empty(t, listRemindersAt(f.student, f.session.StartsAt))
}

func TestReminderFollowsATimeChange(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.gym.UpdateSession(f.session.ID, api.UpdateSessionRequest{StartTime: new("19:30")})

	assertRemindedAt(f.student, f.getTimeOnSessionDate(16, 30))
}

func TestReminderForEarlySessionIsSentTheEveningBefore(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.gym.UpdateSession(f.session.ID, api.UpdateSessionRequest{StartTime: new("09:59")})

	assertRemindedAt(f.student, f.getTimeOnSessionDate(20, 0).AddDate(0, 0, -1))
}

func TestGuardianIsRemindedOfChildBookingAtOwnLeadTime(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.student.CancelBooking(f.booking.ID)
	guardian := f.gym.Server.CreateUser()
	setLeadTime(guardian, time.Hour)

	f.gym.AddMember(guardian.AddChild("Mia"), api.RoleStudent).BookSession(f.session.ID)

	assertRemindedAt(guardian, f.getTimeOnSessionDate(17, 0))
}
