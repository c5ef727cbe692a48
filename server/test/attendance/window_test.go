package attendance_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"matspot/server/test/testserver"
)

const week = 7 * 24 * time.Hour

func TestMarkingWindowBoundaries(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		sinceStart      time.Duration
		deliveryDelay   time.Duration
		expectedOutcome string
	}{
		"just before opening":              {-30*time.Minute - time.Millisecond, 0, "outside_window"},
		"at opening":                       {-30 * time.Minute, 0, "applied"},
		"at closing":                       {25 * time.Hour, 0, "applied"},
		"just after closing":               {25*time.Hour + time.Millisecond, 0, "outside_window"},
		"too early and received when open": {-time.Hour, time.Hour, "outside_window"},
		"received 7 days later":            {0, week, "applied"},
		"received over 7 days later":       {0, week + time.Millisecond, "received_too_late"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			mark := testserver.NewMark(f.student, present, f.session.StartsAt.Add(testCase.sinceStart))
			f.Clock.SetTime(mark.MarkedAt.Add(testCase.deliveryDelay))
			f.RunJobs()

			assert.Equal(t, []string{testCase.expectedOutcome}, f.trainer.SubmitMarks(f.session.ID, mark))
		})
	}
}

func TestMarkedAtIsReplacedOnlyWhenOverFiveMinutesAhead(t *testing.T) {
	t.Parallel()
	expectedSkews := map[time.Duration]time.Duration{5 * time.Minute: 5 * time.Minute, 5*time.Minute + time.Second: 0, 52 * week: 0}
	for skew, expectedSkew := range expectedSkews {
		t.Run(skew.String(), func(t *testing.T) {
			t.Parallel()
			f := newFixture(t)
			f.startSession()

			f.trainer.SubmitMarks(f.session.ID, testserver.NewMark(f.student, present, f.Clock.Now().Add(skew)))

			assert.Equal(t, 1, f.CountRows("attendance WHERE marked_at = $1 AND received_at = $2", f.Clock.Now().Add(expectedSkew), f.Clock.Now()))
		})
	}
}

func TestFutureMarkedAtDoesNotOpenWindowEarly(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	outcomes := f.trainer.SubmitMarks(f.session.ID, testserver.NewMark(f.student, present, f.session.StartsAt))

	assert.Equal(t, []string{"outside_window"}, outcomes)
}

func TestReplayOfRejectedMarkIsRejectedAgain(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	mark := testserver.NewMark(f.student, present, f.Clock.Now())
	f.trainer.SubmitMarks(f.session.ID, mark)

	assert.Equal(t, []string{"outside_window"}, f.trainer.SubmitMarks(f.session.ID, mark))
}

func TestLateReplayOfAppliedMarkIsDuplicate(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startSession()
	mark := testserver.NewMark(f.student, present, f.session.StartsAt)
	f.trainer.SubmitMarks(f.session.ID, mark)
	f.Clock.Advance(6 * week)
	f.RunJobs()

	assert.Equal(t, []string{"duplicate"}, f.trainer.SubmitMarks(f.session.ID, mark))
}

func TestRosterStatesWindowInGymTime(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	roster := f.trainer.GetRoster(f.session.ID)

	assert.Equal(t, "2027-01-05T17:30:00+01:00", roster.MarkingOpensAt.Format(time.RFC3339))
	assert.Equal(t, "2027-01-06T19:00:00+01:00", roster.MarkingClosesAt.Format(time.RFC3339))
}
