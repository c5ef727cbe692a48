package contract_test

import (
	"encoding/json"
	"maps"
	"math"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
)

// invalidUTF8 is a JSON string. It is raw, because json.Marshal repairs a Go string.
var invalidUTF8 = json.RawMessage("\"invalid \xff\xfe text\"")

var invalidValuesByFormat = map[string][]any{
	"uuid":      {"123", ""},
	"email":     {"name", ""},
	"date":      {"2027-02-30", "0000-01-01", "9999-12-31", "05.01.2027", ""},
	"date-time": {"2027-01-05", "0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59", ""},
}

var extremeValuesByFormat = map[string][]any{
	"uuid":      {uuid.Nil.String(), uuid.Max.String()},
	"email":     {"o'brien+%_@example.com", "İß@bücher.example"},
	"date":      {"1900-01-01", "2200-12-31"},
	"date-time": {"1900-01-01T00:00:00+23:59", "2200-12-31T23:59:59.999999999-23:59"},
}

// listInvalidValues returns values that violate schema. validValue, which may be nil, is the base for nested values.
func listInvalidValues(schema *openapi3.Schema, validValue any) []any {
	var values []any
	for typeName, value := range map[string]any{"string": "text", "number": 1.5, "boolean": true, "array": []any{}, "object": map[string]any{}} {
		if !schema.Type.Is(typeName) {
			values = append(values, value)
		}
	}
	if !schema.Nullable {
		values = append(values, nil)
	}
	return slices.Concat(values, listConstraintViolations(schema), listInvalidCollections(schema, validValue))
}

// listConstraintViolations returns invalid strings and numbers that have the type of schema.
func listConstraintViolations(schema *openapi3.Schema) []any {
	values := slices.Clone(invalidValuesByFormat[schema.Format])
	if schema.Type.Is("string") {
		values = append(values, "text with \x00 NUL", invalidUTF8)
	}
	if len(schema.Enum) > 0 || schema.Pattern != "" {
		values = append(values, "unknown value")
	}
	if schema.MinLength > 0 {
		values = append(values, strings.Repeat("x", int(schema.MinLength)-1))
	}
	if schema.MaxLength != nil {
		values = append(values, strings.Repeat("x", int(*schema.MaxLength)+1))
	}
	if schema.Min != nil {
		values = append(values, *schema.Min-1, -math.MaxFloat64)
	}
	if schema.Max != nil {
		values = append(values, *schema.Max+1, math.MaxFloat64, json.RawMessage("1e999"))
	}
	return values
}

func listInvalidCollections(schema *openapi3.Schema, validValue any) []any {
	values := listNestedValues(schema, validValue, listInvalidValues)
	if schema.MinItems > 0 {
		values = append(values, []any{})
	}
	if schema.MaxItems != nil {
		values = append(values, slices.Repeat([]any{getFirstItem(validValue)}, int(*schema.MaxItems)+1))
	}
	return values
}

// listExtremeValues returns values that satisfy schema, but that a rule or a column type may not expect.
func listExtremeValues(schema *openapi3.Schema, validValue any) []any {
	values := slices.Concat(schema.Enum, extremeValuesByFormat[schema.Format], listNestedValues(schema, validValue, listExtremeValues))
	if schema.Nullable {
		values = append(values, nil)
	}
	switch {
	case schema.Type.Is("boolean"):
		values = append(values, true, false)
	case schema.Min != nil && schema.Max != nil:
		values = append(values, *schema.Min, *schema.Max)
	case schema.Type.Is("integer"):
		values = append(values, -1<<53, 1<<53)
	case schema.Type.Is("array"):
		values = append(values, []any{}, []any{getFirstItem(validValue), getFirstItem(validValue)})
	case schema.MaxLength != nil:
		values = append(values, "", `'"; -- \ %_ <b>{{.}}`, strings.Repeat("🥋", int(*schema.MaxLength)))
	}
	return values
}

// listNestedValues applies listValues to the item of an array, or to one property of an object at a time.
func listNestedValues(schema *openapi3.Schema, validValue any, listValues func(*openapi3.Schema, any) []any) []any {
	var values []any
	if schema.Items != nil {
		for _, item := range listValues(schema.Items.Value, getFirstItem(validValue)) {
			values = append(values, []any{item})
		}
	}
	validObject, _ := validValue.(map[string]any)
	for name, property := range schema.Properties {
		for _, value := range listValues(property.Value, validObject[name]) {
			values = append(values, replaceProperty(validObject, name, value))
		}
	}
	return values
}

func getFirstItem(value any) any {
	if items, _ := value.([]any); len(items) > 0 {
		return items[0]
	}
	return nil
}

func replaceProperty(object map[string]any, name string, value any) map[string]any {
	result := map[string]any{}
	maps.Copy(result, object)
	result[name] = value
	return result
}
