package main

import (
	"sync/atomic"
	"time"

	"matspot/server/internal/clock"
)

// adjustableClock runs at a fixed offset from the system clock.
type adjustableClock struct {
	offset atomic.Int64
}

func (c *adjustableClock) Now() time.Time {
	return clock.System{}.Now().Add(time.Duration(c.offset.Load()))
}

func (c *adjustableClock) SetTime(currentTime time.Time) {
	c.offset.Store(int64(currentTime.Truncate(time.Microsecond).Sub(clock.System{}.Now())))
}
