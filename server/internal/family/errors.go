package family

import (
	"fmt"

	"matspot/server/api"
	"matspot/server/internal/apperror"
)

// Errors that are reported to the client.
var (
	ErrInvalidProfile = apperror.New(apperror.KindForbidden, api.ErrorCodeInvalidProfile,
		"X-Profile-Id must be the id of the caller or of one of the caller's child profiles")
	ErrChildLimitReached = apperror.New(apperror.KindInvalid, api.ErrorCodeChildLimitReached,
		fmt.Sprintf("a guardian can have at most %d child profiles", maxChildCount))
)
