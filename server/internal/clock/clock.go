// Package clock provides the source of business time.
package clock

import "time"

// Clock reports the current time. Rules use it instead of time.Now and SQL now().
type Clock interface {
	Now() time.Time
}

// System is the Clock of the operating system.
type System struct{}

// Now returns the current UTC time, truncated to PostgreSQL's microsecond precision.
func (System) Now() time.Time {
	return time.Now().UTC().Truncate(time.Microsecond)
}
