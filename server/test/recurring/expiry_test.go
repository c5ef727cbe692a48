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
func (f fixture) markSessions(statuses ...api.AttendanceStatus) {
	f.Gym.T.Helper()
	for index, status := range statuses {
		f.Gym.Server.Clock.SetTime(f.Sessions[index].StartsAt)
		f.Gym.Admin.MarkAttendance(f.Sessions[index].ID, f.Student, status)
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
	f := newFixture(t, testserver.TemplateOptions{})

	f.markSessions(absent, absent, absent)
	f.runJobsAfter(week)

	assertEnded(f.Student, "You missed it three times in a row. Dates that are already booked stay booked, so cancel any you can't make.")
}

func TestPresentMarkResetsTheAbsenceCount(t *testing.T) {
	t.Parallel()
	f := newFixture(t, testserver.TemplateOptions{})

	f.markSessions(absent, present, absent, absent)
	f.runJobsAfter(week)

	assert.Len(t, f.Student.ListRecurringBookings(), 1)
}

func TestAbsenceInARunningSessionDoesNotCountYet(t *testing.T) {
	t.Parallel()
	f := newFixture(t, testserver.TemplateOptions{})

	f.markSessions(absent, absent, absent)
	f.Gym.Server.RunJobs()

	assert.Len(t, f.Student.ListRecurringBookings(), 1)
}

func TestAbsencesBeforeSubscribingDoNotCount(t *testing.T) {
	t.Parallel()
	f := newFixture(t, testserver.TemplateOptions{})
	f.markSessions(absent, absent, absent)
	f.runJobsAfter(week)

	f.Student.CreateRecurringBooking(f.Template.ID)
	f.Gym.Server.RunJobs()

	assert.Len(t, f.Student.ListRecurringBookings(), 1)
}

func TestRecurringBookingEndsWithTheMembership(t *testing.T) {
	t.Parallel()
	f := newFixture(t, testserver.TemplateOptions{})

	f.Gym.RemoveMember(f.Student)

	assertEnded(f.Student, "You're no longer a member of this gym.")
}

func TestRecurringBookingEndsWhenTheTemplateIsDeleted(t *testing.T) {
	t.Parallel()
	f := newFixture(t, testserver.TemplateOptions{})

	f.Gym.DeleteClassTemplate(f.Template.ID)

	assertEnded(f.Student, "The class was taken off the schedule, and its upcoming dates are cancelled.")
}

func TestRecurringBookingEndsAfterTheTemplatesLastDate(t *testing.T) {
	t.Parallel()
	f := newFixture(t, testserver.TemplateOptions{LastDate: "2027-01-12"})
	f.runJobsAfter(week)
	assert.Len(t, f.Student.ListRecurringBookings(), 1)

	f.runJobsAfter(week)

	assertEnded(f.Student, "The class has had its last date.")
}

func TestLoweringTheShareEndsTheLatestRecurringBookings(t *testing.T) {
	t.Parallel()
	f := newFixture(t, testserver.TemplateOptions{Capacity: 10})
	laterSubscriber := f.Gym.AddStudent()
	laterSubscriber.CreateRecurringBooking(f.Template.ID)

	f.Gym.Update(api.UpdateGymRequest{RecurringBookingSharePercent: new(10)})

	assert.Len(t, f.Student.ListRecurringBookings(), 1)
	assertEnded(laterSubscriber, "Your gym now keeps fewer spots for weekly bookings. Dates that are already booked stay booked.")
}

func TestShareOfZeroEndsAllRecurringBookingsWithOneNotification(t *testing.T) {
	t.Parallel()
	f := newFixture(t, testserver.TemplateOptions{})
	f.Student.CreateRecurringBooking(f.Gym.CreateClassTemplate(testserver.TemplateOptions{}).ID)

	f.Gym.Update(api.UpdateGymRequest{RecurringBookingSharePercent: new(0)})

	assertEnded(f.Student,
		"Your gym turned weekly bookings off. Dates that are already booked stay booked. 1 more of your weekly bookings has ended too.")
}

func TestClosingTheGymEndsRecurringBookingsWithoutASecondNotification(t *testing.T) {
	t.Parallel()
	f := newFixture(t, testserver.TemplateOptions{})

	f.Gym.Close()

	assert.Empty(t, f.Student.ListRecurringBookings())
	assert.Len(t, f.Student.ListNotifications(), 1)
}

func TestEndNotificationIsTranslated(t *testing.T) {
	t.Parallel()
	f := newFixture(t, testserver.TemplateOptions{})
	f.Gym.RemoveMember(f.Student)

	for language, expectedBody := range map[api.Language]string{
		api.LanguageDe:   "Deine wöchentliche Buchung für Muay Thai dienstags um 18:00 ist beendet. Du bist nicht mehr Mitglied in diesem Gym.",
		api.LanguagePtBR: "Sua reserva semanal de Muay Thai às terças, às 18:00, foi encerrada. Você não é mais membro desta academia.",
	} {
		f.Student.UpdateAccount(api.UpdateAccountRequest{Language: &language})
		assert.Equal(t, []string{expectedBody}, f.Student.ListNotificationBodies())
	}
}
