package schedule

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"matspot/server/internal/gymview"
	"matspot/server/internal/localtime"
	"matspot/server/internal/postgres"
)

const generatedWeekCount = 4

// generateAllSessions keeps generatedWeekCount weeks of sessions for every template,
// with their recurring bookings. A failure at one gym does not stop the others.
func (s *Service) generateAllSessions(ctx context.Context) error {
	gymIDs, err := listGymIDsWithTemplates(ctx, s.pool)
	if err != nil {
		return err
	}
	var generationErrors []error
	for _, gymID := range gymIDs {
		if err := s.generateGymSessions(ctx, gymID); err != nil {
			generationErrors = append(generationErrors, fmt.Errorf("generate sessions of gym %s: %w", gymID, err))
		}
	}
	return errors.Join(generationErrors...)
}

func (s *Service) generateGymSessions(ctx context.Context, gymID uuid.UUID) error {
	err := postgres.RunInTx(ctx, s.pool, func(tx *postgres.Tx) error {
		gym, err := gymview.LockGym(ctx, tx, gymID)
		if err != nil {
			return err
		}
		templates, err := listTemplates(ctx, tx, gymID)
		if err != nil {
			return err
		}
		now := s.clock.Now()
		changes, err := planMissingSessions(ctx, tx, gym, templates, now)
		if err != nil {
			return err
		}
		if _, err := s.saveChanges(ctx, tx, gymID, changes, now); err != nil {
			return err
		}
		_, err = s.recurringBookings.EndExpiredRecurringBookings(ctx, tx, gymID)
		return err
	})
	if err != nil {
		return err
	}
	return s.recurringBookings.BookPendingSessions(ctx, gymID)
}

// planMissingSessions returns a new session for each upcoming occurrence of templates that
// has none. A cancelled or moved session still counts as the occurrence of its week.
func planMissingSessions(ctx context.Context, tx *postgres.Tx, gym gymview.LockedGym, templates []templateRow, now time.Time) ([]sessionChange, error) {
	var occurrences []sessionRow
	for _, template := range templates {
		occurrences = append(occurrences, listUpcomingOccurrences(template, gym.Location, now)...)
	}
	missingSessions, err := filterMissingOccurrences(ctx, tx, occurrences)
	if err != nil || len(missingSessions) == 0 {
		return nil, err
	}
	closures, err := listClosures(ctx, tx, gym.ID, localtime.GetDate(now, gym.Location))
	if err != nil {
		return nil, err
	}
	changes := make([]sessionChange, len(missingSessions))
	for index, session := range missingSessions {
		changes[index] = sessionChange{After: applyClosures(session, closures, gym.Location)}
	}
	return changes, nil
}

// listUpcomingOccurrences returns unsaved sessions for template that start within generatedWeekCount weeks after now.
func listUpcomingOccurrences(template templateRow, location *time.Location, now time.Time) []sessionRow {
	today := localtime.GetDate(now, location)
	latestStart := localtime.ResolveInstant(today.AddDate(0, 0, 7*generatedWeekCount), localtime.GetTimeOfDay(now, location), location)

	var sessions []sessionRow
	for weekIndex := range generatedWeekCount + 1 {
		week := localtime.GetWeekStart(today).AddDate(0, 0, 7*weekIndex)
		startsAt := localtime.ResolveInstant(template.getDate(week), template.StartTime, location)
		if template.includesWeek(week) && startsAt.After(now) && !startsAt.After(latestStart) {
			session := newSessionRow(template.classDetails, startsAt)
			session.TemplateID, session.OccurrenceWeek = uuid.NullUUID{UUID: template.ID, Valid: true}, &week
			sessions = append(sessions, session)
		}
	}
	return sessions
}
