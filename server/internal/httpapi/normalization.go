package httpapi

import (
	"encoding/json"
	"net/url"
	"strconv"
	"strings"
	"unicode"

	"github.com/getkin/kin-openapi/openapi3"
	"golang.org/x/text/unicode/norm"

	"matspot/server/api"
)

const zeroWidthCharacters = "\u200b\u2060\ufeff"

// singleLineExtension marks a string schema in which each run of white space becomes one space.
const singleLineExtension = "x-single-line"

// normalizeText trims invisible characters, which pasted text often carries, and applies Unicode NFC.
func normalizeText(text string) string {
	return norm.NFC.String(strings.TrimFunc(text, func(character rune) bool {
		return unicode.IsSpace(character) ||
			unicode.Is(unicode.Bidi_Control, character) ||
			strings.ContainsRune(zeroWidthCharacters, character)
	}))
}

// checkCharacters rejects control characters other than white space, and
// invalid UTF-8, which decodes to the replacement character.
func checkCharacters(field, text string) []api.FieldError {
	isForbidden := func(character rune) bool {
		return character == unicode.ReplacementChar || (unicode.IsControl(character) && !unicode.IsSpace(character))
	}
	if !strings.ContainsFunc(text, isForbidden) {
		return nil
	}
	return []api.FieldError{{Field: field, Code: api.FieldErrorCodeInvalid, Detail: "must be valid UTF-8 without control characters"}}
}

// normalizeQuery normalizes the query of requestURL in place and returns its values.
func normalizeQuery(requestURL *url.URL) (url.Values, []api.FieldError) {
	var fieldErrors []api.FieldError
	query := requestURL.Query()
	hasChanged := false
	for name, values := range query {
		for index, value := range values {
			fieldErrors = append(fieldErrors, checkCharacters(name, value)...)
			values[index] = normalizeText(value)
			hasChanged = hasChanged || values[index] != value
		}
	}
	if hasChanged {
		requestURL.RawQuery = query.Encode()
	}
	return query, fieldErrors
}

// normalizeBody normalizes in place every string in body except passwords. It
// reports forbidden characters and unknown properties by dotted path, such as "marks.0.status".
func normalizeBody(body map[string]any, schema *openapi3.Schema) []api.FieldError {
	var normalizer bodyNormalizer
	normalizer.normalizeObject("", body, schema)
	return normalizer.fieldErrors
}

type bodyNormalizer struct {
	fieldErrors []api.FieldError
}

func (n *bodyNormalizer) addFieldError(path string, code api.FieldErrorCode, detail string) {
	n.fieldErrors = append(n.fieldErrors, api.FieldError{Field: path, Code: code, Detail: detail})
}

func (n *bodyNormalizer) normalizeObject(pathPrefix string, object map[string]any, schema *openapi3.Schema) {
	for name, value := range object {
		if property, isKnown := schema.Properties[name]; isKnown {
			object[name] = n.normalizeValue(pathPrefix+name, value, property.Value)
			continue
		}
		delete(object, name)
		n.addFieldError(pathPrefix+name, api.FieldErrorCodeUnknownField, "property is not in the schema")
	}
}

func (n *bodyNormalizer) normalizeValue(path string, value any, schema *openapi3.Schema) any {
	switch typedValue := value.(type) {
	case string:
		n.fieldErrors = append(n.fieldErrors, checkCharacters(path, typedValue)...)
		if schema.Extensions[singleLineExtension] == true {
			typedValue = strings.Join(strings.Fields(typedValue), " ")
		}
		if schema.Format != "password" {
			return normalizeText(typedValue)
		}
	case json.Number:
		number, err := typedValue.Float64()
		if err != nil {
			n.addFieldError(path, api.FieldErrorCodeOutOfRange, "number overflows a 64-bit float")
			return nil
		}
		return number
	case map[string]any:
		if schema.Type.Is(openapi3.TypeObject) {
			n.normalizeObject(path+".", typedValue, schema)
		}
	case []any:
		if schema.Type.Is(openapi3.TypeArray) {
			for index, item := range typedValue {
				typedValue[index] = n.normalizeValue(path+"."+strconv.Itoa(index), item, schema.Items.Value)
			}
		}
	}
	return value
}
