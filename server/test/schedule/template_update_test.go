package schedule_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

func TestTemplateEditKeepsSessionIDsBookingsAndWaitlistOrder(t *testing.T) {
	t.Parallel()
	class := createWeeklyClass(t, testserver.TemplateOptions{Capacity: 12})
	gym, sessionID := class.Gym, class.Sessions[0].ID
	gym.AddBookedStudents(sessionID, 12)
	gym.AddWaitlistedStudents(sessionID, 3)
	expectedBookings, trainer := gym.Admin.ListSessionBookings(sessionID), gym.AddTrainer()

	gym.UpdateClassTemplate(class.ID, api.UpdateClassTemplateRequest{InstructorID: nullable.NewNullableWithValue(trainer.ID)})

	assert.Equal(t, &trainer.ID, trainer.GetSession(sessionID).InstructorID)
	assert.Equal(t, testserver.ListSessionIDs(class.Sessions), testserver.ListSessionIDs(gym.ListTemplateSessions(class.ID)))
	assert.Equal(t, expectedBookings, gym.Admin.ListSessionBookings(sessionID))
}

func TestTemplateEditNeverChangesAStartedSession(t *testing.T) {
	t.Parallel()
	class := createWeeklyClass(t, testserver.TemplateOptions{})
	class.Gym.Server.Clock.SetTime(class.Sessions[0].StartsAt)

	class.Gym.UpdateClassTemplate(class.ID, api.UpdateClassTemplateRequest{
		Weekday: new(5), InstructorID: nullable.NewNullableWithValue(class.Gym.Admin.ID),
	})

	assert.Equal(t, class.Sessions[0], class.Gym.Admin.GetSession(class.Sessions[0].ID))
}

func TestTemplateEditKeepsACancelledSessionWithoutASecondOne(t *testing.T) {
	t.Parallel()
	class := createWeeklyClass(t, testserver.TemplateOptions{Weekday: 1})
	class.Gym.CancelSession(class.Sessions[1].ID)

	class.Gym.UpdateClassTemplate(class.ID, api.UpdateClassTemplateRequest{StartTime: new("18:30")})
	class.Gym.Server.RunJobs()
	class.Gym.Server.RunJobs()

	assert.Equal(t, []string{"01-04 18:30", "01-11 18:00 cancelled", "01-18 18:30", "01-25 18:30"}, class.Gym.DescribeTemplateSessions(class.ID))
}

func TestTemplateEditKeepsASubstitute(t *testing.T) {
	t.Parallel()
	class := createWeeklyClass(t, testserver.TemplateOptions{})
	substituteID, instructorID := class.Gym.AddTrainer().ID, class.Gym.AddTrainer().ID
	class.Gym.UpdateSession(class.Sessions[1].ID, api.UpdateSessionRequest{InstructorID: nullable.NewNullableWithValue(substituteID)})

	class.Gym.UpdateClassTemplate(class.ID, api.UpdateClassTemplateRequest{
		StartTime: new("19:00"), InstructorID: nullable.NewNullableWithValue(instructorID),
	})

	assert.Equal(t, []string{"01-05 19:00", "01-12 19:00", "01-19 19:00", "01-26 19:00"}, class.Gym.DescribeTemplateSessions(class.ID))
	assert.Equal(t, []uuid.UUID{instructorID, substituteID, instructorID, instructorID},
		testserver.MapSessions(class.Gym.ListTemplateSessions(class.ID), func(session api.Session) uuid.UUID { return *session.InstructorID }))
}

func TestTemplateEditKeepsAnEditedDateAndAnEditedTimeSeparately(t *testing.T) {
	t.Parallel()
	class := createWeeklyClass(t, testserver.TemplateOptions{})
	class.Gym.UpdateSession(class.Sessions[1].ID, api.UpdateSessionRequest{StartTime: new("12:00")})
	class.Gym.UpdateSession(class.Sessions[2].ID, api.UpdateSessionRequest{StartDate: new(testserver.MustParseDate("2027-01-23"))})

	class.Gym.UpdateClassTemplate(class.ID, api.UpdateClassTemplateRequest{Weekday: new(3), StartTime: new("19:00")})

	assert.Equal(t, []string{"01-06 19:00", "01-13 12:00", "01-23 19:00", "01-27 19:00"}, class.Gym.DescribeTemplateSessions(class.ID))
}

func TestTemplateEditMovesASessionThatADSTGapHadShifted(t *testing.T) {
	t.Parallel()
	server := testserver.NewWithOptions(t, testserver.Options{StartTime: testserver.MustParseDate("2027-03-10").Time})
	gym := server.CreateGymWithOptions(testserver.GymOptions{Timezone: "America/New_York"})
	template := gym.CreateClassTemplate(testserver.TemplateOptions{Weekday: 7, StartTime: "02:30"})

	gym.UpdateClassTemplate(template.ID, api.UpdateClassTemplateRequest{Weekday: new(6)})

	assert.Equal(t, "03-13 02:30", gym.DescribeTemplateSessions(template.ID)[0])
}

func TestTemplateEditCancelsAnOccurrenceThatWouldMoveIntoThePast(t *testing.T) {
	t.Parallel()
	class := createWeeklyClass(t, testserver.TemplateOptions{})

	class.Gym.UpdateClassTemplate(class.ID, api.UpdateClassTemplateRequest{Weekday: new(1), StartTime: new("07:00")})

	assert.Equal(t, []string{"01-05 18:00 cancelled", "01-11 07:00", "01-18 07:00", "01-25 07:00", "02-01 07:00"},
		class.Gym.DescribeTemplateSessions(class.ID))
}

func TestNarrowingTheDatesCancelsSessionsOutsideThem(t *testing.T) {
	t.Parallel()
	class := createWeeklyClass(t, testserver.TemplateOptions{})

	class.Gym.UpdateClassTemplate(class.ID, api.UpdateClassTemplateRequest{
		FirstDate: testserver.NewNullableDate("2027-01-12"), LastDate: testserver.NewNullableDate("2027-01-19"),
	})

	assert.Equal(t, []string{"01-05 18:00 cancelled", "01-12 18:00", "01-19 18:00", "01-26 18:00 cancelled"},
		class.Gym.DescribeTemplateSessions(class.ID))
}

func TestWideningTheDatesRestoresAndGeneratesSessions(t *testing.T) {
	t.Parallel()
	class := createWeeklyClass(t, testserver.TemplateOptions{LastDate: "2027-01-19"})
	class.Gym.UpdateClassTemplate(class.ID, api.UpdateClassTemplateRequest{LastDate: testserver.NewNullableDate("2027-01-12")})
	class.Gym.UpdateClassTemplate(class.ID, api.UpdateClassTemplateRequest{StartTime: new("19:00")})

	class.Gym.UpdateClassTemplate(class.ID, api.UpdateClassTemplateRequest{LastDate: testserver.NewNullableDate("")})

	assert.Equal(t, []string{"01-05 19:00", "01-12 19:00", "01-19 19:00", "01-26 19:00"}, class.Gym.DescribeTemplateSessions(class.ID))
}

func TestLoweringCapacityKeepsEveryBookingAndReportsTheSession(t *testing.T) {
	t.Parallel()
	class := createWeeklyClass(t, testserver.TemplateOptions{Capacity: 5})
	class.Gym.AddBookedStudents(class.Sessions[1].ID, 3)

	updated := class.Gym.UpdateClassTemplate(class.ID, api.UpdateClassTemplateRequest{Capacity: new(2)})

	assert.Equal(t, 1, updated.Effect.OverCapacitySessionCount)
	assert.Equal(t, []int{2, 3, 2, 2},
		testserver.MapSessions(class.Gym.ListTemplateSessions(class.ID), func(session api.Session) int { return session.Capacity }))
}

func TestTemplateStaysEditableAfterItsDisciplineIsRemoved(t *testing.T) {
	t.Parallel()
	class := createWeeklyClass(t, testserver.TemplateOptions{})
	class.Gym.Update(api.UpdateGymRequest{Disciplines: &[]string{"Boxing"}})

	updated := class.Gym.UpdateClassTemplate(class.ID, api.UpdateClassTemplateRequest{Discipline: new("Muay Thai"), Room: new("Ring")})

	assert.Equal(t, "Ring", updated.Room)
}
