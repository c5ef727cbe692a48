package booking

import (
	"matspot/server/api"
	"matspot/server/internal/apperror"
)

// Errors that are reported to the client.
var (
	ErrNotFound         = apperror.NewNotFound("booking")
	ErrFull             = apperror.New(apperror.KindConflict, api.ErrorCodeFull, "booked_count has reached the session's capacity")
	ErrNotFull          = apperror.New(apperror.KindConflict, api.ErrorCodeNotFull, "booked_count is below the session's capacity")
	ErrAlreadyBooked    = apperror.New(apperror.KindConflict, api.ErrorCodeAlreadyBooked, "the caller's booking is booked, not waitlisted")
	ErrSessionStarted   = apperror.New(apperror.KindConflict, api.ErrorCodeSessionStarted, "the session's starts_at has passed")
	ErrSessionCancelled = apperror.New(apperror.KindConflict, api.ErrorCodeSessionCancelled, "the session is cancelled")
)
