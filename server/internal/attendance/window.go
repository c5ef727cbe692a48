package attendance

import "time"

const (
	markingLeadTime = 30 * time.Minute
	// MarkingGracePeriod is how long after ends_at a session accepts marks.
	MarkingGracePeriod = 24 * time.Hour
	// maxClockSkew is how far marked_at may be ahead of the server's clock.
	maxClockSkew = 5 * time.Minute
	// maxDeliveryDelay is how long after marked_at a queued mark may arrive.
	maxDeliveryDelay = 7 * 24 * time.Hour
)

// markingWindow is the interval, inclusive at both ends, in which a session accepts marks.
type markingWindow struct {
	opensAt  time.Time
	closesAt time.Time
}

func newMarkingWindow(startsAt, endsAt time.Time) markingWindow {
	return markingWindow{opensAt: startsAt.Add(-markingLeadTime), closesAt: endsAt.Add(MarkingGracePeriod)}
}

func (w markingWindow) contains(markedAt time.Time) bool {
	return !markedAt.Before(w.opensAt) && !markedAt.After(w.closesAt)
}

// correctMarkedAt replaces a markedAt that is more than maxClockSkew ahead with receivedAt, so
// that a mark from a device with a fast clock cannot outrank every later mark.
func correctMarkedAt(markedAt, receivedAt time.Time) time.Time {
	if markedAt.After(receivedAt.Add(maxClockSkew)) {
		return receivedAt
	}
	return markedAt
}
