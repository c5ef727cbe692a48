package fakes

import (
	"sync"
	"time"
)

// FakeClock is a clock that changes only through SetTime and Advance.
type FakeClock struct {
	mutex       sync.Mutex
	currentTime time.Time
}

// NewFakeClock returns a FakeClock at startTime.
func NewFakeClock(startTime time.Time) *FakeClock {
	return &FakeClock{currentTime: startTime}
}

// Now returns the clock's time in UTC.
func (c *FakeClock) Now() time.Time {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.currentTime.UTC()
}

// SetTime moves the clock to currentTime.
func (c *FakeClock) SetTime(currentTime time.Time) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.currentTime = currentTime
}

// Advance moves the clock forward by duration.
func (c *FakeClock) Advance(duration time.Duration) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	c.currentTime = c.currentTime.Add(duration)
}
