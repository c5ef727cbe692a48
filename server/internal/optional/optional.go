// Package optional applies the optional fields of a request, which are nil when absent.
package optional

// AssignIfPresent copies value to target unless value is nil.
func AssignIfPresent[T any](target, value *T) {
	if value != nil {
		*target = *value
	}
}
