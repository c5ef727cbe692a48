package schedule

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/authz"
	"matspot/server/internal/gymview"
	"matspot/server/internal/postgres"
)

const maxTemplatesPerGym = 500

// ListClassTemplates returns the templates of gymID by weekday and start time. userID must be an admin.
func (s *Service) ListClassTemplates(ctx context.Context, userID, gymID uuid.UUID) (api.ClassTemplateList, error) {
	if err := authz.RequireAdmin(ctx, s.pool, userID, gymID); err != nil {
		return api.ClassTemplateList{}, err
	}
	templates, err := listTemplateViews(ctx, s.pool, gymID, s.clock.Now())
	return api.ClassTemplateList{Items: templates}, err
}

// CreateClassTemplate creates one template for each requested weekday, with its sessions,
// and returns the one for request.Weekday. userID must be an admin of gymID.
func (s *Service) CreateClassTemplate(ctx context.Context, userID, gymID uuid.UUID, request api.CreateClassTemplateRequest) (api.ClassTemplate, error) {
	return postgres.RunInTxWithResult(ctx, s.pool, func(tx *postgres.Tx) (api.ClassTemplate, error) {
		gym, err := gymview.LockGymAsAdmin(ctx, tx, userID, gymID)
		if err != nil {
			return api.ClassTemplate{}, err
		}
		now := s.clock.Now()
		template, err := applyTemplateRequest(ctx, tx, gym, templateRow{ID: uuid.New(), GymID: gymID}, now, api.UpdateClassTemplateRequest{
			Weekday: &request.Weekday, StartTime: &request.StartTime, DurationMin: &request.DurationMin,
			FirstDate: request.FirstDate, LastDate: request.LastDate,
			Discipline: &request.Discipline, Title: request.Title, Room: request.Room,
			Capacity: &request.Capacity, InstructorID: request.InstructorID,
		})
		if err != nil {
			return api.ClassTemplate{}, err
		}
		templates := copyToWeekdays(template, request.AdditionalWeekdays)

		existingCount, err := countTemplates(ctx, tx, gymID)
		if err != nil {
			return api.ClassTemplate{}, err
		}
		if existingCount+len(templates) > maxTemplatesPerGym {
			return api.ClassTemplate{}, ErrTemplateLimitReached
		}
		if err := upsertTemplates(ctx, tx, templates); err != nil {
			return api.ClassTemplate{}, err
		}
		changes, err := planMissingSessions(ctx, tx, gym, templates, now)
		if err != nil {
			return api.ClassTemplate{}, err
		}
		if err := s.applyChanges(ctx, tx, userID, gym, changes, now); err != nil {
			return api.ClassTemplate{}, err
		}
		return getTemplateView(ctx, tx, template.ID, now)
	})
}

// copyToWeekdays returns template, followed by a copy for each other distinct weekday.
func copyToWeekdays(template templateRow, weekdays *[]api.Weekday) []templateRow {
	templates := []templateRow{template}
	if weekdays == nil {
		return templates
	}
	for _, weekday := range *weekdays {
		if !slices.ContainsFunc(templates, func(existing templateRow) bool { return existing.Weekday == weekday }) {
			template.ID, template.Weekday = uuid.New(), weekday
			templates = append(templates, template)
		}
	}
	return templates
}
