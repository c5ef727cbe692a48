package rank

import (
	"fmt"

	"matspot/server/api"
	"matspot/server/internal/apperror"
)

// Errors that are reported to the client.
var (
	ErrSystemNotFound     = apperror.NewNotFound("rank system")
	ErrAwardNotFound      = apperror.NewNotFound("rank award")
	ErrSystemLimitReached = apperror.New(apperror.KindInvalid, api.ErrorCodeRankSystemLimitReached,
		fmt.Sprintf("a gym can have at most %d rank systems", maxSystemsPerGym))
	ErrRankInUse          = apperror.New(apperror.KindConflict, api.ErrorCodeRankInUse, "a rank or stripe that has been awarded cannot be deleted")
	ErrHigherRankHeld     = apperror.New(apperror.KindConflict, api.ErrorCodeHigherRankHeld, "user_id already holds a higher step in this rank system")
	ErrRecipientNotMember = apperror.New(apperror.KindConflict, api.ErrorCodeNotMember, "user_id is not an active member of the gym")
	ErrRepeatedRecipient  = apperror.NewFieldError("awards", api.FieldErrorCodeInvalid, "each user_id must occur once")
	ErrUnknownRank        = apperror.NewFieldError("rank_id", api.FieldErrorCodeInvalid, "must be a rank of this system")
	ErrTooManyStripes     = apperror.NewFieldError("stripe_count", api.FieldErrorCodeOutOfRange, "must not exceed the rank's max_stripe_count")
	ErrFutureAwardDate    = apperror.NewFieldError("awarded_on", api.FieldErrorCodeOutOfRange, "must not be after the gym's current date")
	ErrInvalidRankIDs     = apperror.NewFieldError("ranks", api.FieldErrorCodeInvalid, "each id must be a rank of this system and occur once")
)

func newUnknownDisciplineError(field string) error {
	return apperror.NewFieldError(field, api.FieldErrorCodeInvalid, "must be among the gym's disciplines")
}
