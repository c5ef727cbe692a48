package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"matspot/server/api"
	"matspot/server/internal/apperror"
)

const maxFieldErrorCount = 20

var (
	bodyValidationOptions = []openapi3.SchemaValidationOption{
		openapi3.MultiErrors(), openapi3.VisitAsRequest(), openapi3.WithStringFormatValidators(formatValidators),
	}
	parameterValidationOptions = &openapi3filter.Options{
		SkipSettingDefaults:     true,
		SchemaValidationOptions: []openapi3.SchemaValidationOption{openapi3.WithStringFormatValidators(formatValidators)},
	}
)

var fieldErrorCodeByKeyword = map[string]api.FieldErrorCode{
	"required":  api.FieldErrorCodeRequired,
	"minLength": api.FieldErrorCodeTooShort,
	"minItems":  api.FieldErrorCodeTooShort,
	"maxLength": api.FieldErrorCodeTooLong,
	"maxItems":  api.FieldErrorCodeTooLong,
	"minimum":   api.FieldErrorCodeOutOfRange,
	"maximum":   api.FieldErrorCodeOutOfRange,
}

func validateParameters(c *gin.Context, operation *operation) error {
	if len(operation.parameters) == 0 {
		return nil
	}
	query, fieldErrors := normalizeQuery(c.Request.URL)
	input := &openapi3filter.RequestValidationInput{
		Request:     c.Request,
		PathParams:  make(map[string]string, len(c.Params)),
		QueryParams: query,
		Options:     parameterValidationOptions,
	}
	for _, pathParameter := range c.Params {
		input.PathParams[pathParameter.Key] = pathParameter.Value
	}
	for _, parameter := range operation.parameters {
		if err := openapi3filter.ValidateParameter(c.Request.Context(), input, parameter.Value); err != nil {
			fieldErrors = append(fieldErrors, convertParameterError(parameter.Value.Name, err))
		}
	}
	return joinFieldErrors(fieldErrors)
}

// validateJSONBody replaces the request body with its normalized form, so that
// the handler receives exactly the value that was validated.
func validateJSONBody(c *gin.Context, operation *operation) error {
	if operation.jsonBodySchema == nil {
		return nil
	}
	encodedBody, err := io.ReadAll(c.Request.Body)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return err
	}
	if err != nil {
		return errMalformedRequest
	}
	if len(encodedBody) == 0 && !operation.requiresBody {
		return nil
	}
	body, err := decodeJSONObject(encodedBody)
	if err != nil {
		return err
	}

	fieldErrors := normalizeBody(body, operation.jsonBodySchema)
	if err := operation.jsonBodySchema.VisitJSON(body, bodyValidationOptions...); err != nil {
		fieldErrors = append(fieldErrors, convertBodyError(err)...)
	}
	if err := joinFieldErrors(fieldErrors); err != nil {
		return err
	}

	normalizedBody, err := json.Marshal(body)
	if err != nil {
		return fmt.Errorf("encode normalized request body: %w", err)
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(normalizedBody))
	return nil
}

// decodeJSONObject keeps numbers as json.Number, so that normalizeBody can report an overflow by field.
func decodeJSONObject(encodedJSON []byte) (map[string]any, error) {
	decoder := json.NewDecoder(bytes.NewReader(encodedJSON))
	decoder.UseNumber()
	var object map[string]any
	if !json.Valid(encodedJSON) || decoder.Decode(&object) != nil || object == nil {
		return nil, errMalformedBody
	}
	return object, nil
}

func convertParameterError(name string, err error) api.FieldError {
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return convertSchemaError(name, schemaError)
	}
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		return api.FieldError{Field: name, Code: api.FieldErrorCodeRequired, Detail: "parameter is missing"}
	}
	return api.FieldError{Field: name, Code: api.FieldErrorCodeInvalid, Detail: "value does not have the parameter's type"}
}

func convertBodyError(err error) []api.FieldError {
	if nestedErrors, ok := errors.AsType[openapi3.MultiError](err); ok {
		var fieldErrors []api.FieldError
		for _, nestedError := range nestedErrors {
			fieldErrors = append(fieldErrors, convertBodyError(nestedError)...)
		}
		return fieldErrors
	}
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		return []api.FieldError{convertSchemaError(strings.Join(schemaError.JSONPointer(), "."), schemaError)}
	}
	return []api.FieldError{{Field: "body", Code: api.FieldErrorCodeInvalid, Detail: "value does not match the schema"}}
}

func convertSchemaError(field string, schemaError *openapi3.SchemaError) api.FieldError {
	code, isKnownKeyword := fieldErrorCodeByKeyword[schemaError.SchemaField]
	switch {
	case schemaError.Value == "":
		code = api.FieldErrorCodeRequired
	case errors.Is(schemaError, errYearOutOfRange):
		code = api.FieldErrorCodeOutOfRange
	case !isKnownKeyword:
		code = api.FieldErrorCodeInvalid
	}
	return api.FieldError{Field: field, Code: code, Detail: schemaError.Reason}
}

// joinFieldErrors returns a validation error with the first error of each field, or nil without fieldErrors.
func joinFieldErrors(fieldErrors []api.FieldError) error {
	if len(fieldErrors) == 0 {
		return nil
	}
	slices.SortStableFunc(fieldErrors, func(a, b api.FieldError) int { return strings.Compare(a.Field, b.Field) })
	fieldErrors = slices.CompactFunc(fieldErrors, func(a, b api.FieldError) bool { return a.Field == b.Field })
	return apperror.NewValidationError(fieldErrors[:min(len(fieldErrors), maxFieldErrorCount)])
}
