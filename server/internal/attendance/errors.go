package attendance

import (
	"matspot/server/api"
	"matspot/server/internal/apperror"
)

// ErrOpIDReused means that a concurrent request for another session contains the same client_op_id.
var ErrOpIDReused = apperror.NewFieldError("client_op_id", api.FieldErrorCodeInvalid, "is in use for another session")
