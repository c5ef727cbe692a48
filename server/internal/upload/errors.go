package upload

import (
	"matspot/server/api"
	"matspot/server/internal/apperror"
)

// Errors that are reported to the client.
var (
	ErrMalformedForm = apperror.New(apperror.KindMalformed, api.ErrorCodeMalformedRequest, "the body is not a valid multipart form")
	ErrMissingPhoto  = apperror.NewFieldError(photoFieldName, api.FieldErrorCodeRequired, "is required")
	ErrInvalidPhoto  = apperror.New(apperror.KindInvalid, api.ErrorCodeInvalidPhoto, "photo must be a valid JPEG, PNG or WebP image")
	ErrPhotoTooLarge = apperror.New(apperror.KindTooLarge, api.ErrorCodePhotoTooLarge, "photo must be at most 10 MB, 50 megapixels and 65,535 pixels per edge")
)
