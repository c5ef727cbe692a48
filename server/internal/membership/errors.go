package membership

import (
	"matspot/server/api"
	"matspot/server/internal/apperror"
)

// Errors that are reported to the client.
var (
	ErrMembershipNotFound = apperror.NewNotFound("membership")
	ErrInviteCodeNotFound = apperror.NewNotFound("invite code")

	ErrUserDeleted       = apperror.New(apperror.KindUnauthenticated, api.ErrorCodeUnauthenticated, "the user has been deleted")
	ErrInvalidInviteCode = apperror.New(apperror.KindInvalid, api.ErrorCodeInvalidInviteCode, "This code is no longer valid")
	ErrExpiryInPast      = apperror.NewFieldError("expires_at", api.FieldErrorCodeInPast, "must be in the future")
	ErrExpiryTooLate     = apperror.NewFieldError("expires_at", api.FieldErrorCodeOutOfRange, "must be within 100 years")

	ErrAlreadyMember          = apperror.New(apperror.KindConflict, api.ErrorCodeAlreadyMember, "the user is already an active member of the gym")
	ErrRequestPending         = apperror.New(apperror.KindConflict, api.ErrorCodeRequestPending, "a join request to the gym is already pending")
	ErrLastAdmin              = apperror.New(apperror.KindConflict, api.ErrorCodeLastAdmin, "the gym must keep at least one admin")
	ErrStateConflict          = apperror.New(apperror.KindConflict, api.ErrorCodeMembershipStateConflict, "the membership's state does not permit this change")
	ErrChildMustBeStudent     = apperror.New(apperror.KindConflict, api.ErrorCodeChildMustBeStudent, "a child profile can only have role student")
	ErrMemberEmailNotVerified = apperror.New(apperror.KindConflict, api.ErrorCodeMemberEmailNotVerified, "role admin requires a verified email")
)
