package auth

import (
	"matspot/server/api"
	"matspot/server/internal/apperror"
)

// Errors that are reported to the client.
var (
	ErrUnauthenticated    = apperror.New(apperror.KindUnauthenticated, api.ErrorCodeUnauthenticated, "the bearer token is missing, expired or revoked")
	ErrInvalidCredentials = apperror.New(apperror.KindUnauthenticated, api.ErrorCodeInvalidCredentials, "email and password do not match an account")
	ErrInvalidLoginCode   = apperror.New(apperror.KindInvalid, api.ErrorCodeInvalidLoginCode, "code is incorrect, expired or already used")
	ErrIncorrectPassword  = apperror.New(apperror.KindInvalid, api.ErrorCodeIncorrectPassword, "current_password is missing or incorrect")
	ErrEmailTaken         = apperror.New(apperror.KindConflict, api.ErrorCodeEmailTaken, "email belongs to an existing account")
	ErrMailUnavailable    = apperror.New(apperror.KindUnavailable, api.ErrorCodeServiceUnavailable, "the email could not be sent")
	ErrAccountNotFound    = apperror.NewNotFound("account")
)
