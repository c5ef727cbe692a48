package reminder_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matspot/server/test/testserver"
)

func TestGuestIsRemindedOfEventOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	guest := f.gym.Server.CreateUser()

	guest.SignUpForEvent(f.gym.CreateEvent(testserver.EventOptions{Title: "Open mat", IsOpen: true, StartsAt: f.getTimeOnSessionDate(14, 0)}).ID)

	assertRemindedAt(guest, f.getTimeOnSessionDate(11, 0))
	reminders := listRemindersAt(guest, f.getTimeOnSessionDate(11, 1))
	require.Len(t, reminders, 1)
	assert.Equal(t, "Open mat starts at 14:00.", reminders[0].Body)
}

func TestNoReminderForCancelledEvent(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event := f.student.SignUpForEvent(f.gym.CreateEvent(testserver.EventOptions{StartsAt: f.getTimeOnSessionDate(14, 0)}).ID)

	f.gym.CancelEvent(event.ID)

	assert.Empty(t, listRemindersAt(f.student, f.getTimeOnSessionDate(11, 0)))
}

func TestNoReminderForWithdrawnSignup(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	event := f.student.SignUpForEvent(f.gym.CreateEvent(testserver.EventOptions{StartsAt: f.getTimeOnSessionDate(14, 0)}).ID)

	f.student.WithdrawFromEvent(event.ID)

	assert.Empty(t, listRemindersAt(f.student, f.getTimeOnSessionDate(11, 0)))
}
