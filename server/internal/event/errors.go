package event

import (
	"matspot/server/api"
	"matspot/server/internal/apperror"
)

// Errors that are reported to the client.
var (
	ErrNotFound             = apperror.NewNotFound("event")
	ErrFull                 = apperror.New(apperror.KindConflict, api.ErrorCodeFull, "signup_count has reached the event's capacity")
	ErrStarted              = apperror.New(apperror.KindConflict, api.ErrorCodeEventStarted, "the event has started")
	ErrEnded                = apperror.New(apperror.KindConflict, api.ErrorCodeEventStarted, "the event has ended")
	ErrCancelled            = apperror.New(apperror.KindConflict, api.ErrorCodeEventCancelled, "the event is cancelled")
	ErrCapacityBelowSignups = apperror.New(apperror.KindConflict, api.ErrorCodeCapacityBelowBooked, "capacity is below signup_count")

	ErrStartInPast     = apperror.NewFieldError("start_date", api.FieldErrorCodeInPast, "start_date and start_time must be in the future")
	ErrStartOutOfRange = apperror.NewFieldError("start_date", api.FieldErrorCodeOutOfRange, "must be at most 2 years ahead")
	ErrEndInPast       = apperror.NewFieldError("end_date", api.FieldErrorCodeInPast, "end_date and end_time must be in the future")
	ErrEndBeforeStart  = apperror.NewFieldError("end_date", api.FieldErrorCodeBeforeStart, "end_date and end_time must be after the start")
	ErrEndOutOfRange   = apperror.NewFieldError("end_date", api.FieldErrorCodeOutOfRange, "must be at most 31 days after the start")
)
