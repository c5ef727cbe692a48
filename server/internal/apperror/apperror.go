// Package apperror defines the errors that services report to API clients.
package apperror

import (
	"fmt"
	"time"

	"matspot/server/api"
)

// Kind classifies an Error. httpapi maps each Kind to one HTTP status.
type Kind int

// The kinds of Error.
const (
	KindMalformed Kind = iota + 1
	KindUnauthenticated
	KindForbidden
	KindNotFound
	KindConflict
	KindTooLarge
	KindInvalid
	KindRateLimited
	KindInternal
	KindUnavailable
)

// Error is a refusal with a stable Code. Detail is sent to the client, so it
// must not contain secrets or another user's data.
type Error struct {
	Kind       Kind
	Code       api.ErrorCode
	Detail     string
	Fields     []api.FieldError
	RetryAfter time.Duration
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Detail)
}

// New returns an Error without field errors.
func New(kind Kind, code api.ErrorCode, detail string) error {
	return &Error{Kind: kind, Code: code, Detail: detail}
}

// NewNotFound returns the error for a resource that does not exist or that the caller may not see.
func NewNotFound(resourceName string) error {
	return New(KindNotFound, api.ErrorCodeNotFound, resourceName+" not found")
}

// NewFieldError returns a validation error for one JSON property or parameter.
func NewFieldError(field string, code api.FieldErrorCode, detail string) error {
	return NewValidationError([]api.FieldError{{Field: field, Code: code, Detail: detail}})
}

// NewValidationError returns a validation error for fields, which must not be empty.
func NewValidationError(fields []api.FieldError) error {
	return &Error{
		Kind:   KindInvalid,
		Code:   api.ErrorCodeValidationFailed,
		Detail: fields[0].Field + ": " + fields[0].Detail,
		Fields: fields,
	}
}
