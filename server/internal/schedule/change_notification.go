package schedule

import (
	"cmp"
	"context"
	"slices"

	"github.com/google/uuid"

	"matspot/server/internal/gymview"
	"matspot/server/internal/notification"
	"matspot/server/internal/postgres"
)

// impactKind is what a sessionChange means for one user. Lower values have priority.
type impactKind int

const (
	impactCancelled impactKind = iota
	impactPromoted
	impactAssigned
	impactEdited
	impactRestored
	impactRebooked
)

type impact struct {
	Kind   impactKind
	Change sessionChange
}

// buildDrafts returns one notification per user id, however many sessions affect that user.
func buildDrafts(
	ctx context.Context, db postgres.Querier, actorID uuid.UUID, gym gymview.LockedGym, changes []sessionChange, users affectedUsers,
) (map[uuid.UUID]notification.Draft, error) {
	impactsByUser := map[uuid.UUID][]impact{}
	var instructorIDs []uuid.UUID
	for _, change := range changes {
		instructorIDs = append(instructorIDs, change.After.InstructorID.UUID)
		for userID, kind := range classifyImpacts(change, users, actorID) {
			impactsByUser[userID] = append(impactsByUser[userID], impact{Kind: kind, Change: change})
		}
	}

	instructorNames, err := getDisplayNames(ctx, db, instructorIDs)
	if err != nil {
		return nil, err
	}
	drafts := make(map[uuid.UUID]notification.Draft, len(impactsByUser))
	for userID, impacts := range impactsByUser {
		drafts[userID] = buildDraft(gym, impacts, instructorNames)
	}
	return drafts, nil
}

// classifyImpacts returns the impact of change on each user who must be notified.
// actorID is notified only about their own bookings.
func classifyImpacts(change sessionChange, users affectedUsers, actorID uuid.UUID) map[uuid.UUID]impactKind {
	kinds := map[uuid.UUID]impactKind{}
	addUsers := func(kind impactKind, userIDs ...uuid.UUID) {
		for _, userID := range userIDs {
			if current, exists := kinds[userID]; !exists || kind < current {
				kinds[userID] = kind
			}
		}
	}
	addInstructor := func(kind impactKind, instructorID uuid.NullUUID) {
		if instructorID.Valid && instructorID.UUID != actorID {
			addUsers(kind, instructorID.UUID)
		}
	}

	before, after := change.Before, change.After
	if change.isCancellation() {
		addUsers(impactCancelled, users.Participants[after.ID]...)
		addInstructor(impactCancelled, before.InstructorID)
	}
	if change.isEdit() && isNotifiedEdit(before, after) {
		addUsers(impactEdited, users.Participants[after.ID]...)
		addInstructor(impactEdited, before.InstructorID)
	}
	if after.isScheduled() && (!before.isScheduled() || after.InstructorID != before.InstructorID) {
		addInstructor(impactAssigned, after.InstructorID)
	}
	for _, userID := range users.FormerParticipants[after.ID] {
		if slices.Contains(users.Rebooked[after.ID], userID) {
			addUsers(impactRebooked, userID)
		} else {
			addUsers(impactRestored, userID)
		}
	}
	addUsers(impactPromoted, users.Promoted[after.ID]...)
	return kinds
}

// isNotifiedEdit is false for an edit of only the title or capacity.
func isNotifiedEdit(before, after sessionRow) bool {
	return !after.StartsAt.Equal(before.StartsAt) || after.DurationMin != before.DurationMin ||
		after.Discipline != before.Discipline || after.Room != before.Room || after.InstructorID != before.InstructorID
}

// buildDraft describes the earliest of one user's highest-priority impacts, and counts the others.
func buildDraft(gym gymview.LockedGym, impacts []impact, instructorNames map[uuid.UUID]string) notification.Draft {
	primary := slices.MinFunc(impacts, func(a, b impact) int {
		return cmp.Or(cmp.Compare(a.Kind, b.Kind), a.Change.After.StartsAt.Compare(b.Change.After.StartsAt))
	})
	sameKindCount := 0
	for _, candidate := range impacts {
		if candidate.Kind == primary.Kind {
			sameKindCount++
		}
	}

	before, after := primary.Change.Before, primary.Change.After
	switch primary.Kind {
	case impactCancelled:
		return notification.SessionCancelled{
			Session:             newSessionInfo(gym, before),
			Reason:              after.CancelReason,
			OtherSessionCount:   sameKindCount - 1,
			ChangedSessionCount: len(impacts) - sameKindCount,
		}
	case impactPromoted:
		return notification.WaitlistPromotion{Session: newSessionInfo(gym, after), ChangedSessionCount: len(impacts) - 1}
	case impactAssigned:
		return notification.InstructorAssigned{Session: newSessionInfo(gym, after), OtherSessionCount: sameKindCount - 1}
	case impactRestored, impactRebooked:
		return notification.SessionRestored{
			Session:           newSessionInfo(gym, after),
			OtherSessionCount: len(impacts) - 1,
			IsRebooked:        primary.Kind == impactRebooked,
		}
	default:
		draft := describeEdit(gym, before, after, instructorNames)
		draft.OtherSessionCount = len(impacts) - 1
		return draft
	}
}

func describeEdit(gym gymview.LockedGym, before, after sessionRow, instructorNames map[uuid.UUID]string) notification.SessionChanged {
	draft := notification.SessionChanged{Session: newSessionInfo(gym, after)}
	if after.Discipline != before.Discipline {
		draft.PreviousDiscipline = &before.Discipline
	}
	if !after.StartsAt.Equal(before.StartsAt) {
		draft.PreviousStartsAt = new(before.StartsAt.In(gym.Location))
	}
	if after.DurationMin != before.DurationMin {
		draft.NewEndsAt = new(after.getEndsAt().In(gym.Location))
	}
	if after.Room != before.Room {
		draft.NewRoom = &after.Room
	}
	if after.InstructorID != before.InstructorID {
		draft.NewInstructor = &notification.InstructorInfo{ID: after.InstructorID.UUID, Name: instructorNames[after.InstructorID.UUID]}
	}
	return draft
}

func newSessionInfo(gym gymview.LockedGym, session sessionRow) notification.SessionInfo {
	return notification.SessionInfo{
		ID:         session.ID,
		GymName:    gym.Name,
		Discipline: session.Discipline,
		Title:      session.Title,
		StartsAt:   session.StartsAt.In(gym.Location),
	}
}
