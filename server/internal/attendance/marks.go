package attendance

import (
	"bytes"
	"cmp"
	"context"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/postgres"
	"matspot/server/internal/realtime"
	"matspot/server/internal/sessionview"
)

// submission is the context in which the marks of one request are evaluated.
type submission struct {
	session         api.Session
	markedBy        uuid.UUID
	receivedAt      time.Time
	markableUserIDs []uuid.UUID
	processedOpIDs  []uuid.UUID
}

// SubmitMarks applies marks to sessionID and returns one result per mark, in the same order.
// The stored attendance does not depend on the order or repetition of marks.
func (s *Service) SubmitMarks(ctx context.Context, userID, sessionID uuid.UUID, marks []api.AttendanceMark) ([]api.AttendanceMarkResult, error) {
	return postgres.RunInTxWithResult(ctx, s.pool, func(tx *postgres.Tx) ([]api.AttendanceMarkResult, error) {
		submission, err := s.beginSubmission(ctx, tx, userID, sessionID, marks)
		if err != nil {
			return nil, err
		}
		results, acceptedMarks := submission.evaluateMarks(marks)
		appliedMarks, err := storeMarks(ctx, tx, submission, acceptedMarks)
		if err != nil {
			return nil, err
		}
		for _, mark := range appliedMarks {
			results[slices.Index(marks, mark)].Outcome = api.AttendanceMarkOutcomeApplied
			s.publisher.PublishAfterCommit(tx, realtime.UserTopic(mark.UserID), realtime.NewProgressChangedMessage())
		}
		if len(appliedMarks) > 0 {
			gymID := submission.session.GymID
			s.publisher.PublishAfterCommit(tx, realtime.GymStaffTopic(gymID), realtime.NewAttendanceChangedMessage(gymID, sessionID))
		}
		return results, nil
	})
}

func (s *Service) beginSubmission(ctx context.Context, tx *postgres.Tx, userID, sessionID uuid.UUID, marks []api.AttendanceMark) (submission, error) {
	if err := sessionview.LockSession(ctx, tx, sessionID); err != nil {
		return submission{}, err
	}
	session, err := getMarkableSession(ctx, tx, userID, sessionID)
	if err != nil {
		return submission{}, err
	}
	markableUserIDs, err := listMarkableUserIDs(ctx, tx, session, marks)
	if err != nil {
		return submission{}, err
	}
	processedOpIDs, err := listProcessedOpIDs(ctx, tx, marks)
	if err != nil {
		return submission{}, err
	}
	return submission{
		session:         session,
		markedBy:        userID,
		receivedAt:      s.clock.Now(),
		markableUserIDs: markableUserIDs,
		processedOpIDs:  processedOpIDs,
	}, nil
}

// evaluateMarks returns a result per mark, and the marks that are neither duplicates nor rejected.
// Those have the outcome superseded, which the caller replaces for the ones that it applies.
func (s submission) evaluateMarks(marks []api.AttendanceMark) (results []api.AttendanceMarkResult, acceptedMarks []api.AttendanceMark) {
	seenOpIDs := slices.Clone(s.processedOpIDs)
	for _, mark := range marks {
		result := api.AttendanceMarkResult{ClientOpID: mark.ClientOpID}
		switch reason := s.findRejectionReason(mark); {
		case slices.Contains(seenOpIDs, mark.ClientOpID):
			result.Outcome = api.AttendanceMarkOutcomeDuplicate
		case reason != nil:
			result.Outcome, result.RejectionReason = api.AttendanceMarkOutcomeRejected, reason
		default:
			result.Outcome = api.AttendanceMarkOutcomeSuperseded
			seenOpIDs = append(seenOpIDs, mark.ClientOpID)
			acceptedMarks = append(acceptedMarks, mark)
		}
		results = append(results, result)
	}
	return results, acceptedMarks
}

func (s submission) findRejectionReason(mark api.AttendanceMark) *api.AttendanceRejectionReason {
	markedAt := correctMarkedAt(mark.MarkedAt, s.receivedAt)
	switch {
	case s.session.State == api.SessionStateCancelled:
		return new(api.AttendanceRejectionReasonSessionCancelled)
	case !newMarkingWindow(s.session.StartsAt, s.session.EndsAt).contains(markedAt):
		return new(api.AttendanceRejectionReasonOutsideWindow)
	case s.receivedAt.Sub(markedAt) > maxDeliveryDelay:
		return new(api.AttendanceRejectionReasonReceivedTooLate)
	case !slices.Contains(s.markableUserIDs, mark.UserID):
		return new(api.AttendanceRejectionReasonNotMember)
	default:
		return nil
	}
}

// storeMarks records acceptedMarks as processed and returns the ones that are now a user's latest mark.
func storeMarks(ctx context.Context, tx *postgres.Tx, submission submission, acceptedMarks []api.AttendanceMark) ([]api.AttendanceMark, error) {
	if err := insertProcessedMarks(ctx, tx, acceptedMarks, submission.receivedAt); err != nil {
		return nil, err
	}
	latestMarksByUserID := map[uuid.UUID]api.AttendanceMark{}
	for _, mark := range slices.SortedFunc(slices.Values(acceptedMarks), compareMarks) {
		latestMarksByUserID[mark.UserID] = mark
	}
	return upsertAttendance(ctx, tx, submission, slices.Collect(maps.Values(latestMarksByUserID)))
}

// compareMarks orders marks as PostgreSQL orders (marked_at, client_op_id).
func compareMarks(a, b api.AttendanceMark) int {
	return cmp.Or(cmp.Compare(a.MarkedAt.UnixMicro(), b.MarkedAt.UnixMicro()), bytes.Compare(a.ClientOpID[:], b.ClientOpID[:]))
}
