package attendance_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"matspot/server/api"
	"matspot/server/test/testserver"
)

func TestReplayOfThreeOfflineMarksCreatesNoDuplicates(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	var marks []api.AttendanceMark
	for _, student := range f.gym.AddBookedStudents(f.session.ID, 3) {
		marks = append(marks, testserver.NewMark(student, present, f.session.StartsAt))
	}
	f.Clock.SetTime(f.session.EndsAt)

	assert.Equal(t, []string{"applied", "applied", "applied"}, f.trainer.SubmitMarks(f.session.ID, marks...))
	assert.Equal(t, []string{"duplicate", "duplicate", "duplicate"}, f.trainer.SubmitMarks(f.session.ID, marks...))
	assert.Equal(t, 3, f.CountRows("attendance"))
}

func TestLaterMarkOverwritesEarlierMark(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startSession()
	f.trainer.MarkAttendance(f.session.ID, f.student, present)

	f.trainer.MarkAttendance(f.session.ID, f.student, absent)

	assert.Equal(t, absent, f.getStatuses()[f.student.ID])
}

func TestOfflineMarkThatArrivesTwiceDoesNotOverwriteLaterMark(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	offlineMark := testserver.NewMark(f.student, absent, f.session.StartsAt.Add(5*time.Minute))
	f.Clock.SetTime(f.session.StartsAt.Add(20 * time.Minute))
	f.gym.Admin.MarkAttendance(f.session.ID, f.student, present)
	f.Clock.SetTime(f.session.StartsAt.Add(90 * time.Minute))

	assert.Equal(t, []string{"superseded"}, f.trainer.SubmitMarks(f.session.ID, offlineMark))
	assert.Equal(t, []string{"duplicate"}, f.trainer.SubmitMarks(f.session.ID, offlineMark))
	assert.Equal(t, 1, f.CountRows("attendance"))
	assert.Equal(t, present, f.getStatuses()[f.student.ID])
}

func TestRepeatedOpIDInOneRequestIsIgnored(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startSession()
	firstMark := testserver.NewMark(f.student, present, f.session.StartsAt)
	repeatedMark := testserver.NewMark(f.student, absent, f.session.StartsAt.Add(time.Second))
	repeatedMark.ClientOpID = firstMark.ClientOpID

	assert.Equal(t, []string{"applied", "duplicate"}, f.trainer.SubmitMarks(f.session.ID, firstMark, repeatedMark))
	assert.Equal(t, present, f.getStatuses()[f.student.ID])
}

func TestConcurrentReplaysAllSucceed(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startSession()
	mark := testserver.NewMark(f.student, present, f.session.StartsAt)

	responses := testserver.RunConcurrently(20, func(int) *testserver.Response {
		return f.trainer.TrySubmitMarks(f.session.ID, mark)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 20}, testserver.CountStatuses(responses))
	assert.Equal(t, 1, f.CountRows("attendance"))
}

func TestRejectedMarkDoesNotBlockOtherMarks(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startSession()

	outcomes := f.trainer.SubmitMarks(f.session.ID,
		testserver.NewMark(f.CreateUser(), present, f.session.StartsAt),
		testserver.NewMark(&testserver.User{ID: uuid.New()}, present, f.session.StartsAt),
		testserver.NewMark(f.student, present, f.session.StartsAt))

	assert.Equal(t, []string{"not_member", "not_member", "applied"}, outcomes)
}

func TestQueuedMarkAppliesToBookedMemberWhoLeftAfterSession(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	mark := testserver.NewMark(f.student, present, f.session.StartsAt)
	f.Clock.SetTime(f.session.EndsAt)
	f.student.LeaveGym(f.gym.ID)

	assert.Equal(t, []string{"applied"}, f.trainer.SubmitMarks(f.session.ID, mark))
}

func TestCancelledSessionRejectsMarks(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.gym.CancelSession(f.session.ID)
	f.startSession()

	outcomes := f.trainer.SubmitMarks(f.session.ID, testserver.NewMark(f.student, present, f.session.StartsAt))

	assert.Equal(t, []string{"session_cancelled"}, outcomes)
}

func TestMoreThan500MarksAreRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	marks := slices.Repeat([]api.AttendanceMark{testserver.NewMark(f.student, present, f.session.StartsAt)}, 501)

	f.trainer.TrySubmitMarks(f.session.ID, marks...).AssertFieldError("marks", api.FieldErrorCodeTooLong)
}

func TestMarkIsPublishedToStaffAndToMarkedMember(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.startSession()
	adminSocket, studentSocket := f.gym.Admin.OpenSocket(), f.student.OpenSocket()

	f.trainer.MarkAttendance(f.session.ID, f.student, present)

	assert.Equal(t, &f.session.ID, adminSocket.WaitForMessage(api.RealtimeMessageTypeAttendanceChanged).SessionID)
	studentSocket.WaitForMessage(api.RealtimeMessageTypeProgressChanged)
}

func TestJobDeletesOnlyExpiredOpIDs(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.gym.CreateAttendedSession(testserver.SessionOptions{}, f.student)
	f.Clock.Advance(30 * 24 * time.Hour)
	f.gym.CreateAttendedSession(testserver.SessionOptions{}, f.student)

	f.RunJobs()

	assert.Equal(t, 1, f.CountRows("processed_attendance_marks"))
}
