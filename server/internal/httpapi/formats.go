package httpapi

import (
	"errors"
	"fmt"
	"net/mail"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

// Date arithmetic within these years stays inside the range that RFC 3339 can express.
const (
	minYear = 1900
	maxYear = 2200
)

var (
	errYearOutOfRange = fmt.Errorf("year must be between %d and %d", minYear, maxYear)
	errInvalidEmail   = errors.New("expected an address such as name@example.com")
)

var formatValidators = map[string]openapi3.StringFormatValidator{
	"uuid":      openapi3.NewCallbackValidator(uuid.Validate),
	"email":     openapi3.NewCallbackValidator(validateEmail),
	"date":      newTimeValidator(time.DateOnly),
	"date-time": newTimeValidator(time.RFC3339),
}

// validateEmail accepts a bare address whose domain has a dot.
func validateEmail(text string) error {
	address, err := mail.ParseAddress(text)
	_, domain, _ := strings.Cut(text, "@")
	if err != nil || address.Address != text || !strings.Contains(domain, ".") || strings.HasPrefix(domain, "[") {
		return errInvalidEmail
	}
	return nil
}

func newTimeValidator(layout string) openapi3.StringFormatValidator {
	return openapi3.NewCallbackValidator(func(text string) error {
		parsed, err := time.Parse(layout, text)
		if err != nil {
			return fmt.Errorf("expected the layout %s", layout)
		}
		if parsed.Year() < minYear || parsed.Year() > maxYear {
			return errYearOutOfRange
		}
		return nil
	})
}
