package schedule_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

func TestCancelSessionCancelsEveryBooking(t *testing.T) {
	t.Parallel()
	session := createStaffedSession(t)

	cancelled := session.Gym.CancelSession(session.ID)

	assert.Equal(t, api.SessionStateCancelled, cancelled.State)
	assert.Equal(t, 2, session.Gym.Server.CountRows("bookings WHERE state = 'cancelled'"))
}

func TestCancelSessionNotifiesParticipantsAndTheInstructor(t *testing.T) {
	t.Parallel()
	session := createStaffedSession(t)

	session.Gym.Admin.TryCancelSession(session.ID, "Water damage").RequireSuccess()

	session.assertEveryoneNotified("Muay Thai 18:00 is cancelled. Reason: Water damage")
}

func TestRepeatedCancelSessionChangesNothing(t *testing.T) {
	t.Parallel()
	session := createStaffedSession(t)
	cancelled := session.Gym.CancelSession(session.ID)

	repeated := testserver.Decode[api.Session](session.Gym.Admin.TryCancelSession(session.ID, "Another reason"))

	assert.Equal(t, cancelled, repeated)
	session.assertEveryoneNotified("Muay Thai 18:00 is cancelled.")
}

func TestCancelSessionNeedsNoBody(t *testing.T) {
	t.Parallel()
	session := createStaffedSession(t)

	response := session.Gym.Admin.SendRequest(http.MethodPost, "/sessions/"+session.ID.String()+"/cancel", nil)

	assert.Equal(t, api.SessionStateCancelled, testserver.Decode[api.Session](response).State)
}

func TestCancelledSessionCannotBeEdited(t *testing.T) {
	t.Parallel()
	session := createStaffedSession(t)
	session.Gym.CancelSession(session.ID)

	session.Gym.Admin.TryUpdateSession(session.ID, api.UpdateSessionRequest{Room: new("Mat 2")}).
		AssertProblem(http.StatusConflict, api.ErrorCodeSessionCancelled)
}
