package recurring

import (
	"matspot/server/api"
	"matspot/server/internal/apperror"
)

// Errors that are reported to the client.
var (
	ErrTemplateNotFound = apperror.NewNotFound("class template")

	ErrDisabled = apperror.New(apperror.KindConflict, api.ErrorCodeRecurringBookingDisabled,
		"the gym's recurring_booking_share_percent is 0")
	ErrShareReached = apperror.New(apperror.KindConflict, api.ErrorCodeRecurringBookingShareReached,
		"recurring bookings already hold recurring_booking_share_percent of the template's capacity")
)
