package schedule

import (
	"context"
	"time"

	"github.com/oapi-codegen/nullable"
	"github.com/oapi-codegen/runtime/types"

	"matspot/server/api"
	"matspot/server/internal/gymview"
	"matspot/server/internal/localtime"
	"matspot/server/internal/optional"
	"matspot/server/internal/postgres"
)

// applyTemplateRequest returns current with the validated fields of request.
func applyTemplateRequest(
	ctx context.Context, tx *postgres.Tx, gym gymview.LockedGym, current templateRow, now time.Time, request api.UpdateClassTemplateRequest,
) (templateRow, error) {
	template := current
	var err error
	template.classDetails, err = applyDetailsPatch(ctx, tx, gym, current.classDetails, detailsPatch{
		Discipline: request.Discipline, Title: request.Title, Room: request.Room,
		DurationMin: request.DurationMin, Capacity: request.Capacity, InstructorID: request.InstructorID,
	})
	if err != nil {
		return templateRow{}, err
	}
	if request.StartTime != nil {
		if template.StartTime, err = localtime.ParseTimeOfDay(*request.StartTime); err != nil {
			return templateRow{}, err
		}
	}
	optional.AssignIfPresent(&template.Weekday, request.Weekday)
	setDateIfSpecified(&template.FirstDate, request.FirstDate)
	setDateIfSpecified(&template.LastDate, request.LastDate)
	return template, checkTemplateDates(current, template, localtime.GetDate(now, gym.Location))
}

// checkTemplateDates accepts a past FirstDate, and a past LastDate that is unchanged.
func checkTemplateDates(before, after templateRow, today time.Time) error {
	if after.FirstDate != nil && after.FirstDate.After(today) {
		if err := checkUpcomingDate("first_date", *after.FirstDate, today); err != nil {
			return err
		}
	}
	if after.LastDate == nil {
		return nil
	}
	if after.FirstDate != nil && after.LastDate.Before(*after.FirstDate) {
		return newBeforeStartError("last_date")
	}
	if before.LastDate != nil && before.LastDate.Equal(*after.LastDate) {
		return nil
	}
	return checkUpcomingDate("last_date", *after.LastDate, today)
}

func setDateIfSpecified(target **time.Time, value nullable.Nullable[types.Date]) {
	if value.IsNull() {
		*target = nil
	} else if value.IsSpecified() {
		*target = new(value.MustGet().Time)
	}
}
