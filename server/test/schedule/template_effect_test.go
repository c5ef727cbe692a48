package schedule_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

// mondayMorningRequest cancels the first session of a weeklyClass and moves the other three.
var mondayMorningRequest = api.UpdateClassTemplateRequest{Weekday: new(1), StartTime: new("07:00")}

func TestPreviewReportsTheEffectOfTheEdit(t *testing.T) {
	t.Parallel()
	class := createWeeklyClass(t, testserver.TemplateOptions{})
	class.addStudentToAllSessions()
	class.Gym.AddBookedStudents(class.Sessions[2].ID, 1)
	expectedEffect := api.ClassTemplateUpdateEffect{ChangedSessionCount: 3, ChangedUserCount: 2, CancelledSessionCount: 1, CancelledUserCount: 1}

	assert.Equal(t, expectedEffect, class.Gym.PreviewClassTemplateUpdate(class.ID, mondayMorningRequest))
	assert.Equal(t, expectedEffect, class.Gym.UpdateClassTemplate(class.ID, mondayMorningRequest).Effect)
}

func TestPreviewSavesNothing(t *testing.T) {
	t.Parallel()
	class := createWeeklyClass(t, testserver.TemplateOptions{})

	class.Gym.PreviewClassTemplateUpdate(class.ID, mondayMorningRequest)

	assert.Equal(t, []api.ClassTemplate{class.ClassTemplate}, class.Gym.ListClassTemplates())
	assert.Equal(t, class.Sessions, class.Gym.ListTemplateSessions(class.ID))
}

func TestEditWithUnchangedValuesHasNoEffect(t *testing.T) {
	t.Parallel()
	class := createWeeklyClass(t, testserver.TemplateOptions{})
	student := class.addStudentToAllSessions()

	updated := class.Gym.UpdateClassTemplate(class.ID, api.UpdateClassTemplateRequest{StartTime: &class.StartTime, Capacity: &class.Capacity})

	assert.Zero(t, updated.Effect)
	assert.Empty(t, student.ListNotifications())
}

func TestTemplateEditSendsOneNotificationPerPerson(t *testing.T) {
	t.Parallel()
	class := createWeeklyClass(t, testserver.TemplateOptions{})
	student := class.addStudentToAllSessions()

	class.Gym.UpdateClassTemplate(class.ID, api.UpdateClassTemplateRequest{StartTime: new("18:30")})

	assert.Equal(t, []string{"Muay Thai 18:30 has changed. It moved from Tue 5 Jan, 18:00. 3 more of your classes have changed too."},
		student.ListNotificationBodies())
}

func TestTemplateEditThatCancelsAndMovesSendsOneNotification(t *testing.T) {
	t.Parallel()
	class := createWeeklyClass(t, testserver.TemplateOptions{})
	student := class.addStudentToAllSessions()

	class.Gym.UpdateClassTemplate(class.ID, mondayMorningRequest)

	assert.Equal(t, []string{"Muay Thai 18:00 is cancelled. 3 more of your classes have changed too."}, student.ListNotificationBodies())
}

func TestRaisingTemplateCapacityPromotesWithOneNotification(t *testing.T) {
	t.Parallel()
	class := createWeeklyClass(t, testserver.TemplateOptions{Capacity: 1})
	class.addStudentToAllSessions()
	student := class.Gym.AddStudent()
	student.JoinWaitlist(class.Sessions[0].ID)
	student.JoinWaitlist(class.Sessions[1].ID)

	class.Gym.UpdateClassTemplate(class.ID, api.UpdateClassTemplateRequest{Capacity: new(2)})

	assert.Equal(t, []string{"01-05 booked", "01-12 booked"}, student.DescribeBookings())
	assert.Equal(t, []string{"A spot opened in Muay Thai 18:00 — you're booked. 1 more of your classes has changed too."},
		student.ListNotificationBodies())
}

func TestTemplateEditPublishesToTheMembers(t *testing.T) {
	t.Parallel()
	class := createWeeklyClass(t, testserver.TemplateOptions{})
	socket := class.Gym.AddStudent().OpenSocket()

	class.Gym.UpdateClassTemplate(class.ID, api.UpdateClassTemplateRequest{Title: new("Sparring")})

	assert.Equal(t, &class.GymID, socket.WaitForMessage(api.RealtimeMessageTypeScheduleChanged).GymID)
}
