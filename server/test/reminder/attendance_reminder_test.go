package reminder_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matspot/server/api"
)

func TestInstructorIsRemindedWhenSessionEndsUnmarked(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assertRemindedAt(f.gym.Admin, f.session.EndsAt)
}

func TestAttendanceReminderIsSentOnceAndOpensTheRoster(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	listRemindersAt(f.gym.Admin, f.session.EndsAt)

	reminders := listRemindersAt(f.gym.Admin, f.session.EndsAt.Add(time.Minute))

	require.Len(t, reminders, 1)
	assert.Equal(t, "matspot://sessions/"+f.session.ID.String()+"/attendance", reminders[0].Link)
}

func TestNoAttendanceReminderForMarkedSession(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.gym.Server.Clock.SetTime(f.session.StartsAt)

	f.gym.Admin.MarkAttendance(f.session.ID, f.student, api.AttendanceStatusAbsent)

	assert.Empty(t, listRemindersAt(f.gym.Admin, f.session.EndsAt))
}

func TestNoAttendanceReminderWithoutBookings(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.student.CancelBooking(f.booking.ID)

	assert.Empty(t, listRemindersAt(f.gym.Admin, f.session.EndsAt))
}

func TestNoAttendanceReminderForCancelledSession(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.gym.CancelSession(f.session.ID)

	assert.Empty(t, listRemindersAt(f.gym.Admin, f.session.EndsAt))
}

func TestNoAttendanceReminderAfterTheMarkingWindow(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Empty(t, listRemindersAt(f.gym.Admin, f.session.EndsAt.Add(24*time.Hour)))
}

func TestNoAttendanceReminderForAnInstructorRemovedDuringTheSession(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	trainer := f.gym.AddTrainer()
	var substitution api.UpdateSessionRequest
	substitution.InstructorID.Set(trainer.ID)
	f.gym.UpdateSession(f.session.ID, substitution)
	f.gym.Server.Clock.SetTime(f.session.StartsAt)

	f.gym.RemoveMember(trainer)

	assert.Empty(t, listRemindersAt(trainer, f.session.EndsAt))
}
