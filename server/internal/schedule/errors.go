package schedule

import (
	"fmt"

	"matspot/server/api"
	"matspot/server/internal/apperror"
)

// Errors that are reported to the client.
var (
	ErrTemplateNotFound = apperror.NewNotFound("class template")
	ErrClosureNotFound  = apperror.NewNotFound("gym closure")

	ErrTemplateLimitReached = apperror.New(apperror.KindInvalid, api.ErrorCodeTemplateLimitReached,
		fmt.Sprintf("a gym can have at most %d class templates", maxTemplatesPerGym))
	ErrCapacityBelowBooked = apperror.New(apperror.KindConflict, api.ErrorCodeCapacityBelowBooked,
		"capacity must be at least the session's booked_count")
	ErrClosureOverlap = apperror.New(apperror.KindConflict, api.ErrorCodeClosureOverlap,
		"the range from first_date to last_date overlaps another closure of the gym")

	ErrUnknownDiscipline = apperror.NewFieldError("discipline", api.FieldErrorCodeInvalid,
		"must be one of the gym's disciplines")
	ErrInstructorNotStaff = apperror.NewFieldError("instructor_id", api.FieldErrorCodeInvalid,
		"must be a trainer or admin of the gym")
	ErrInstructorRequired = apperror.NewFieldError("instructor_id", api.FieldErrorCodeRequired,
		"only an admin can leave a session without an instructor")
)
