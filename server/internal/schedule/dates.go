package schedule

import (
	"fmt"
	"time"

	"matspot/server/api"
	"matspot/server/internal/apperror"
	"matspot/server/internal/localtime"
)

const maxYearsAhead = 5

// checkUpcomingDate returns a field error unless date is between today and maxYearsAhead later.
func checkUpcomingDate(field string, date, today time.Time) error {
	if date.Before(today) {
		return apperror.NewFieldError(field, api.FieldErrorCodeInPast, "must not be in the past")
	}
	if date.After(today.AddDate(maxYearsAhead, 0, 0)) {
		return apperror.NewFieldError(field, api.FieldErrorCodeOutOfRange, fmt.Sprintf("must be at most %d years ahead", maxYearsAhead))
	}
	return nil
}

// checkDateRange returns a field error for lastField unless the inclusive range has 1 to maxDayCount days.
func checkDateRange(lastField string, firstDate, lastDate time.Time, maxDayCount int) error {
	if lastDate.Before(firstDate) {
		return newBeforeStartError(lastField)
	}
	if !lastDate.Before(firstDate.AddDate(0, 0, maxDayCount)) {
		return apperror.NewFieldError(lastField, api.FieldErrorCodeOutOfRange, fmt.Sprintf("the range must have at most %d days", maxDayCount))
	}
	return nil
}

func newBeforeStartError(lastField string) error {
	return apperror.NewFieldError(lastField, api.FieldErrorCodeBeforeStart, "must not be before the first date of the range")
}

// checkFutureStart returns a field error for start_date or start_time unless startsAt is after now.
func checkFutureStart(startsAt, now time.Time, location *time.Location) error {
	if err := checkUpcomingDate("start_date", localtime.GetDate(startsAt, location), localtime.GetDate(now, location)); err != nil {
		return err
	}
	if !startsAt.After(now) {
		return apperror.NewFieldError("start_time", api.FieldErrorCodeInPast, "must be in the future")
	}
	return nil
}

// resolveDateRange returns the half-open interval of instants that the inclusive date range covers in location.
func resolveDateRange(firstDate, lastDate time.Time, location *time.Location) (from, until time.Time) {
	return localtime.ResolveInstant(firstDate, 0, location), localtime.ResolveInstant(lastDate.AddDate(0, 0, 1), 0, location)
}
