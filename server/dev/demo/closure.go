package demo

import (
	"context"
	"fmt"

	"matspot/server/internal/localtime"
)

// seedClosure closes the home gym on Thursday and Friday of the week after next, beyond any demo booking.
func (s *seeder) seedClosure(ctx context.Context) error {
	const reason = "New mats are being laid"
	location := s.homeGym.location
	weekStart := localtime.GetWeekStart(localtime.GetDate(s.now, location)).AddDate(0, 0, 14)
	firstDate, lastDate := weekStart.AddDate(0, 0, thursday-monday), weekStart.AddDate(0, 0, friday-monday)

	s.addRow("gym_closures", row{"gym_id": s.homeGym.id, "first_date": firstDate, "last_date": lastDate, "reason": reason})
	_, err := s.tx.Exec(ctx, `
		UPDATE sessions SET state = 'cancelled', cancel_cause = 'closure', cancel_reason = $1
		WHERE gym_id = $2 AND starts_at >= $3 AND starts_at < $4`,
		reason, s.homeGym.id, localtime.ResolveInstant(firstDate, 0, location), localtime.ResolveInstant(lastDate.AddDate(0, 0, 1), 0, location))
	if err != nil {
		return fmt.Errorf("cancel the sessions of the closure: %w", err)
	}
	return nil
}
