package gym

import (
	"fmt"

	"matspot/server/api"
	"matspot/server/internal/apperror"
)

// ErrGymLimitReached means that the user has created maxGymsPerCreator gyms, closed ones included.
var ErrGymLimitReached = apperror.New(apperror.KindInvalid, api.ErrorCodeGymLimitReached,
	fmt.Sprintf("a user can create at most %d gyms", maxGymsPerCreator))
