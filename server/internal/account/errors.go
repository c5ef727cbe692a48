package account

import "matspot/server/internal/apperror"

// ErrChildProfileNotFound means that the child profile is deleted or has another guardian.
var ErrChildProfileNotFound = apperror.NewNotFound("child profile")
