package closure_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

func TestDeletingAClosureRestoresTheSameSessions(t *testing.T) {
	t.Parallel()
	gym, template, sessions := createWeeklyClass(t)
	closure := gym.CreateClosure("2027-01-05", "2027-01-19")

	gym.DeleteClosure(closure.ID)

	assert.Equal(t, sessions, gym.ListTemplateSessions(template.ID))
}

func TestDeletingAClosureKeepsPastAndSeparatelyCancelledSessions(t *testing.T) {
	t.Parallel()
	gym, template, sessions := createWeeklyClass(t)
	gym.CancelSession(sessions[2].ID)
	closure := gym.CreateClosure("2027-01-05", "2027-01-26")
	gym.Server.Clock.SetTime(sessions[0].StartsAt)

	gym.DeleteClosure(closure.ID)

	assert.Equal(t, []string{"01-05 18:00 cancelled", "01-12 18:00", "01-19 18:00 cancelled", "01-26 18:00"}, gym.DescribeTemplateSessions(template.ID))
}

func TestDeletingAClosureNotifiesFormerParticipantsWithoutRebookingThem(t *testing.T) {
	t.Parallel()
	gym, _, sessions := createWeeklyClass(t)
	student := gym.AddStudent()
	student.BookSession(sessions[0].ID)
	student.BookSession(sessions[1].ID)

	gym.DeleteClosure(gym.CreateClosure("2027-01-05", "2027-01-26").ID)

	assert.Equal(t, []string{"Muay Thai 18:00 is back on, and you can book it again. 1 more of your classes is back too."},
		student.ListNotificationBodies(api.NotificationTypeSessionRestored))
	assert.Empty(t, student.DescribeBookings())
}

func TestDeletingAClosureDoesNotNotifyUsersWhoCancelledOrLeft(t *testing.T) {
	t.Parallel()
	gym, _, sessions := createWeeklyClass(t)
	students := gym.AddBookedStudents(sessions[0].ID, 2)
	students[0].CancelBooking(students[0].GetSession(sessions[0].ID).MyBooking.ID)
	closure := gym.CreateClosure("2027-01-05", "2027-01-05")
	students[1].LeaveGym(gym.ID)

	gym.DeleteClosure(closure.ID)

	assert.Zero(t, gym.Server.CountRows("notifications WHERE type = 'session_restored'"))
}

func TestRestoredSessionHasTheTemplateEditsMadeDuringTheClosure(t *testing.T) {
	t.Parallel()
	gym, template, _ := createWeeklyClass(t)
	closure := gym.CreateClosure("2027-01-05", "2027-01-05")
	gym.UpdateClassTemplate(template.ID, api.UpdateClassTemplateRequest{StartTime: new("19:00")})

	gym.DeleteClosure(closure.ID)

	assert.Equal(t, "01-05 19:00", gym.DescribeTemplateSessions(template.ID)[0])
}

func TestDeletingAClosureDoesNotRestoreADeletedTemplate(t *testing.T) {
	t.Parallel()
	gym, template, _ := createWeeklyClass(t)
	closure := gym.CreateClosure("2027-01-05", "2027-01-05")
	gym.DeleteClassTemplate(template.ID)

	gym.DeleteClosure(closure.ID)

	assert.Equal(t, "01-05 18:00 cancelled", gym.DescribeTemplateSessions(template.ID)[0])
}

func TestDeletingAClosureDoesNotRestoreASessionAfterTheTemplatesLastDate(t *testing.T) {
	t.Parallel()
	gym, template, _ := createWeeklyClass(t)
	closure := gym.CreateClosure("2027-01-19", "2027-01-26")
	gym.UpdateClassTemplate(template.ID, api.UpdateClassTemplateRequest{LastDate: testserver.NewNullableDate("2027-01-20")})

	gym.DeleteClosure(closure.ID)

	assert.Equal(t, []string{"01-19 18:00", "01-26 18:00 cancelled"}, gym.DescribeTemplateSessions(template.ID)[2:])
}

func TestTemplateEditMovesSessionsIntoAndOutOfAClosure(t *testing.T) {
	t.Parallel()
	gym, template, _ := createWeeklyClass(t)
	gym.CreateClosure("2027-01-07", "2027-01-12")

	gym.UpdateClassTemplate(template.ID, api.UpdateClassTemplateRequest{Weekday: new(4)})

	assert.Equal(t, []string{"01-07 18:00 cancelled", "01-14 18:00"}, gym.DescribeTemplateSessions(template.ID)[:2])
}
