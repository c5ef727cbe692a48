package schedule

import (
	"context"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/booking"
	"matspot/server/internal/localtime"
	"matspot/server/internal/postgres"
)

// templatePlan is an unsaved templateEdit with its result.
type templatePlan struct {
	templateEdit
	Changes []sessionChange
	Effect  api.ClassTemplateUpdateEffect
}

// PreviewClassTemplateUpdate returns the effect that UpdateClassTemplate would have, and saves nothing.
func (s *Service) PreviewClassTemplateUpdate(
	ctx context.Context, userID, templateID uuid.UUID, request api.UpdateClassTemplateRequest,
) (api.ClassTemplateUpdateEffect, error) {
	return postgres.RunInTxWithResult(ctx, s.pool, func(tx *postgres.Tx) (api.ClassTemplateUpdateEffect, error) {
		plan, err := s.planTemplateUpdate(ctx, tx, userID, templateID, request)
		return plan.Effect, err
	})
}

// UpdateClassTemplate changes the given fields of templateID and updates its future
// sessions in place, which keeps their ids, bookings and waitlists. userID must be an admin.
func (s *Service) UpdateClassTemplate(
	ctx context.Context, userID, templateID uuid.UUID, request api.UpdateClassTemplateRequest,
) (api.UpdatedClassTemplate, error) {
	updated, err := postgres.RunInTxWithResult(ctx, s.pool, func(tx *postgres.Tx) (api.UpdatedClassTemplate, error) {
		plan, err := s.planTemplateUpdate(ctx, tx, userID, templateID, request)
		if err != nil {
			return api.UpdatedClassTemplate{}, err
		}
		if err := upsertTemplates(ctx, tx, []templateRow{plan.After}); err != nil {
			return api.UpdatedClassTemplate{}, err
		}
		if err := s.applyChanges(ctx, tx, userID, plan.Gym, plan.Changes, plan.Now); err != nil {
			return api.UpdatedClassTemplate{}, err
		}
		if err := s.ApplyRecurringBookingShare(ctx, tx, plan.Gym.ID); err != nil {
			return api.UpdatedClassTemplate{}, err
		}
		template, err := getTemplateView(ctx, tx, templateID, plan.Now)
		return newUpdatedTemplate(template, plan.Effect), err
	})
	if err != nil {
		return api.UpdatedClassTemplate{}, err
	}
	return updated, s.recurringBookings.BookPendingSessions(ctx, updated.GymID)
}

func (s *Service) planTemplateUpdate(
	ctx context.Context, tx *postgres.Tx, userID, templateID uuid.UUID, request api.UpdateClassTemplateRequest,
) (templatePlan, error) {
	gym, before, err := lockTemplateAsAdmin(ctx, tx, userID, templateID)
	if err != nil {
		return templatePlan{}, err
	}
	now := s.clock.Now()
	after, err := applyTemplateRequest(ctx, tx, gym, before, now, request)
	if err != nil {
		return templatePlan{}, err
	}
	sessions, err := lockFutureTemplateSessions(ctx, tx, templateID, now)
	if err != nil {
		return templatePlan{}, err
	}
	// A new weekday or date range can include weeks that have no session yet.
	additions, err := planMissingSessions(ctx, tx, gym, []templateRow{after}, now)
	if err != nil {
		return templatePlan{}, err
	}

	closures, err := listClosures(ctx, tx, gym.ID, localtime.GetDate(now, gym.Location))
	if err != nil {
		return templatePlan{}, err
	}

	edit := templateEdit{Gym: gym, Before: before, After: after, Closures: closures, Now: now}
	changes := append(buildChanges(sessions, edit.applyToSession), additions...)
	effect, err := calculateEffect(ctx, tx, changes)
	effect.OverCapacitySessionCount = countOverCapacitySessions(edit, sessions)
	return templatePlan{templateEdit: edit, Changes: changes, Effect: effect}, err
}

// calculateEffect counts the sessions that the unsaved changes edit or cancel, and their distinct participants.
func calculateEffect(ctx context.Context, db postgres.Querier, changes []sessionChange) (api.ClassTemplateUpdateEffect, error) {
	participants, err := booking.ListParticipants(ctx, db, filterSessionIDs(changes, sessionChange.wasScheduled))
	if err != nil {
		return api.ClassTemplateUpdateEffect{}, err
	}
	editedIDs, cancelledIDs := filterSessionIDs(changes, sessionChange.isEdit), filterSessionIDs(changes, sessionChange.isCancellation)
	return api.ClassTemplateUpdateEffect{
		ChangedSessionCount:   len(editedIDs),
		ChangedUserCount:      countDistinctUsers(participants, editedIDs),
		CancelledSessionCount: len(cancelledIDs),
		CancelledUserCount:    countDistinctUsers(participants, cancelledIDs),
	}, nil
}

func countDistinctUsers(participants booking.UserIDsBySession, sessionIDs []uuid.UUID) int {
	userIDs := map[uuid.UUID]struct{}{}
	for _, sessionID := range sessionIDs {
		for _, userID := range participants[sessionID] {
			userIDs[userID] = struct{}{}
		}
	}
	return len(userIDs)
}

func countOverCapacitySessions(edit templateEdit, sessions []sessionRow) int {
	sessionCount := 0
	for _, session := range sessions {
		if edit.changesCapacity(session) && session.BookedCount > edit.After.Capacity && edit.applyToSession(session).isScheduled() {
			sessionCount++
		}
	}
	return sessionCount
}

func newUpdatedTemplate(template api.ClassTemplate, effect api.ClassTemplateUpdateEffect) api.UpdatedClassTemplate {
	return api.UpdatedClassTemplate{
		ID: template.ID, GymID: template.GymID,
		Discipline: template.Discipline, Title: template.Title, Room: template.Room, Capacity: template.Capacity,
		Weekday: template.Weekday, StartTime: template.StartTime, DurationMin: template.DurationMin,
		InstructorID: template.InstructorID, InstructorName: template.InstructorName,
		FirstDate: template.FirstDate, LastDate: template.LastDate,
		UpcomingSessionCount: template.UpcomingSessionCount, UpcomingUserCount: template.UpcomingUserCount,
		Effect: effect,
	}
}
