package demo

import (
	"context"
	"fmt"
)

// seedRecurringBookings subscribes the student login to their Saturday class,
// together with a few of its regulars. The server's first job run books the dates.
func (s *seeder) seedRecurringBookings(ctx context.Context) error {
	const subscriberCount = 6
	slot := studentBookedSlots[1]
	_, err := s.tx.Exec(ctx, `
		INSERT INTO recurring_bookings (template_id, user_id, created_at)
		SELECT t.id, u.id, $1
		FROM class_templates t
		JOIN sessions s ON s.template_id = t.id AND s.starts_at > $1
		JOIN bookings b ON b.session_id = s.id
		JOIN users u ON u.id = b.user_id
		WHERE t.gym_id = $2 AND t.weekday = $3 AND t.start_time = $4
		GROUP BY t.id, u.id
		ORDER BY u.display_name <> $5, u.display_name
		LIMIT $6`, s.now, s.homeGym.id, slot.weekday, slot.startTime, studentName, subscriberCount)
	if err != nil {
		return fmt.Errorf("insert recurring bookings: %w", err)
	}
	return nil
}
