package schedule_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

// createClampedSession lowers a template's capacity from 5 to 2 while the returned session has 3 bookings.
func createClampedSession(t *testing.T) (weeklyClass, api.Session) {
	t.Helper()
	class := createWeeklyClass(t, testserver.TemplateOptions{Capacity: 5})
	class.Gym.AddBookedStudents(class.Sessions[0].ID, 3)
	class.Gym.UpdateClassTemplate(class.ID, api.UpdateClassTemplateRequest{Capacity: new(2)})
	return class, class.Sessions[0]
}

func TestClampedCapacityFollowsTheNextTemplateCapacity(t *testing.T) {
	t.Parallel()
	class, session := createClampedSession(t)

	class.Gym.UpdateClassTemplate(class.ID, api.UpdateClassTemplateRequest{Capacity: new(20)})

	assert.Equal(t, 20, class.Gym.Admin.GetSession(session.ID).Capacity)
}

func TestSessionEditReplacesAClampedCapacityPermanently(t *testing.T) {
	t.Parallel()
	class, session := createClampedSession(t)
	class.Gym.UpdateSession(session.ID, api.UpdateSessionRequest{Capacity: new(4)})

	class.Gym.UpdateClassTemplate(class.ID, api.UpdateClassTemplateRequest{Capacity: new(20)})

	assert.Equal(t, 4, class.Gym.Admin.GetSession(session.ID).Capacity)
}

func TestEditOfAnotherFieldDoesNotReportAClampedSession(t *testing.T) {
	t.Parallel()
	class, _ := createClampedSession(t)

	updated := class.Gym.UpdateClassTemplate(class.ID, api.UpdateClassTemplateRequest{Room: new("Ring")})

	assert.Zero(t, updated.Effect.OverCapacitySessionCount)
}
