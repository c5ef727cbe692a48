package recurring_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

const (
	absent  = api.AttendanceStatusAbsent
	present = api.AttendanceStatusPresent
)

// markSessions marks the student in the first sessions, and leaves the clock at the start of the last marked one.
func (s subscription) markSessions(statuses ...api.AttendanceStatus) {
	s.Gym.T.Helper()
	for index, status := range statuses {
		s.Gym.Server.Clock.SetTime(s.Sessions[index].StartsAt)
		s.Gym.Admin.MarkAttendance(s.Sessions[index].ID, s.Student, status)
	}
}

func assertEnded(student *testserver.User, expectedExplanation string) {
	student.T.Helper()
	assert.Empty(student.T, student.ListRecurringBookings())
	assert.Equal(student.T, []string{"Your weekly booking for Muay Thai on Tuesdays at 18:00 has ended. " + expectedExplanation},
		student.ListNotificationBodies())
}

func TestThreeConsecutiveAbsencesEndTheRecurringBooking(t *testing.T) {
	t.Parallel()
	subscription := createSubscription(t, testserver.TemplateOptions{})

	subscription.markSessions(absent, absent, absent)
	subscription.runJobsAfter(week)

	assertEnded(subscription.Student, "You missed it three times in a row. Dates that are already booked stay booked, so cancel any you can't make.")
}

func TestPresentMarkResetsTheAbsenceCount(t *testing.T) {
	t.Parallel()
	subscription := createSubscription(t, testserver.TemplateOptions{})

	subscription.markSessions(absent, present, absent, absent)
	subscription.runJobsAfter(week)

	assert.Len(t, subscription.Student.ListRecurringBookings(), 1)
}

func TestAbsenceInARunningSessionDoesNotCountYet(t *testing.T) {
	t.Parallel()
	subscription := createSubscription(t, testserver.TemplateOptions{})

	subscription.markSessions(absent, absent, absent)
	subscription.Gym.Server.RunJobs()

	assert.Len(t, subscription.Student.ListRecurringBookings(), 1)
}

func TestAbsencesBeforeSubscribingDoNotCount(t *testing.T) {
	t.Parallel()
	subscription := createSubscription(t, testserver.TemplateOptions{})
	subscription.markSessions(absent, absent, absent)
	subscription.runJobsAfter(week)

	subscription.Student.CreateRecurringBooking(subscription.Template.ID)
	subscription.Gym.Server.RunJobs()

	assert.Len(t, subscription.Student.ListRecurringBookings(), 1)
}

func TestRecurringBookingEndsWithTheMembership(t *testing.T) {
	t.Parallel()
	subscription := createSubscription(t, testserver.TemplateOptions{})

	subscription.Gym.RemoveMember(subscription.Student)

	assertEnded(subscription.Student, "You're no longer a member of this gym.")
}

func TestRecurringBookingEndsWhenTheTemplateIsDeleted(t *testing.T) {
	t.Parallel()
	subscription := createSubscription(t, testserver.TemplateOptions{})

	subscription.Gym.DeleteClassTemplate(subscription.Template.ID)

	assertEnded(subscription.Student, "The class was taken off the schedule, and its upcoming dates are cancelled.")
}

func TestRecurringBookingEndsAfterTheTemplatesLastDate(t *testing.T) {
	t.Parallel()
	subscription := createSubscription(t, testserver.TemplateOptions{LastDate: "2027-01-12"})
	subscription.runJobsAfter(week)
	assert.Len(t, subscription.Student.ListRecurringBookings(), 1)

	subscription.runJobsAfter(week)

	assertEnded(subscription.Student, "The class has had its last date.")
}

func TestLoweringTheShareEndsTheLatestSubscriptions(t *testing.T) {
	t.Parallel()
	subscription := createSubscription(t, testserver.TemplateOptions{Capacity: 10})
	laterSubscriber := subscription.Gym.AddStudent()
	laterSubscriber.CreateRecurringBooking(subscription.Template.ID)

	subscription.Gym.Update(api.UpdateGymRequest{RecurringBookingSharePercent: new(10)})

	assert.Len(t, subscription.Student.ListRecurringBookings(), 1)
	assertEnded(laterSubscriber, "Your gym now keeps fewer spots for weekly bookings. Dates that are already booked stay booked.")
}

func TestShareOfZeroEndsAllSubscriptionsWithOneNotification(t *testing.T) {
	t.Parallel()
	subscription := createSubscription(t, testserver.TemplateOptions{})
	subscription.Student.CreateRecurringBooking(subscription.Gym.CreateClassTemplate(testserver.TemplateOptions{}).ID)

	subscription.Gym.Update(api.UpdateGymRequest{RecurringBookingSharePercent: new(0)})

	assertEnded(subscription.Student,
		"Your gym turned weekly bookings off. Dates that are already booked stay booked. 1 more of your weekly bookings has ended too.")
}

func TestClosingTheGymEndsSubscriptionsWithoutASecondNotification(t *testing.T) {
	t.Parallel()
	subscription := createSubscription(t, testserver.TemplateOptions{})

	subscription.Gym.Close()

	assert.Empty(t, subscription.Student.ListRecurringBookings())
	assert.Len(t, subscription.Student.ListNotifications(), 1)
}

func TestEndNotificationIsTranslated(t *testing.T) {
	t.Parallel()
	subscription := createSubscription(t, testserver.TemplateOptions{})
	subscription.Gym.RemoveMember(subscription.Student)

	for language, expectedBody := range map[api.Language]string{
		api.LanguageDe:   "Deine wöchentliche Buchung für Muay Thai dienstags um 18:00 ist beendet. Du bist nicht mehr Mitglied in diesem Gym.",
		api.LanguagePtBR: "Sua reserva semanal de Muay Thai às terças, às 18:00, foi encerrada. Você não é mais membro desta academia.",
	} {
		subscription.Student.UpdateAccount(api.UpdateAccountRequest{Language: &language})
		assert.Equal(t, []string{expectedBody}, subscription.Student.ListNotificationBodies())
	}
}
