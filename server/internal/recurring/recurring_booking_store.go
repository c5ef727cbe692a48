package recurring

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/api"
	"matspot/server/internal/postgres"
	"matspot/server/internal/sessionview"
)

// subscriberLimitSQL is the number of recurring bookings that the gym g allows for the template t. It rounds down.
const subscriberLimitSQL = `t.capacity * g.recurring_booking_share_percent / 100`

// rankedRecurringBookingsSQL selects the recurring bookings of the gym $1, each with its 1-based rank within its template.
const rankedRecurringBookingsSQL = `
	SELECT r.*, row_number() OVER (PARTITION BY r.template_id ORDER BY r.sequence_number) AS rank
	FROM recurring_bookings r JOIN class_templates t ON t.id = r.template_id
	WHERE t.gym_id = $1`

// templateAvailability holds what decides whether one user can subscribe to a template.
type templateAvailability struct {
	Role            api.Role
	IsSubscribed    bool
	SharePercent    int
	SubscriberCount int
	SubscriberLimit int
}

func getTemplateGymID(ctx context.Context, db postgres.Querier, templateID uuid.UUID) (uuid.UUID, error) {
	var gymID uuid.UUID
	err := db.QueryRow(ctx, `SELECT gym_id FROM class_templates WHERE id = $1`, templateID).Scan(&gymID)
	if errors.Is(err, pgx.ErrNoRows) {
		return uuid.Nil, ErrTemplateNotFound
	}
	if err != nil {
		return uuid.Nil, fmt.Errorf("read gym of class template %s: %w", templateID, err)
	}
	return gymID, nil
}

func getAvailability(ctx context.Context, tx *postgres.Tx, userID, templateID uuid.UUID) (templateAvailability, error) {
	var result templateAvailability
	err := tx.QueryRow(ctx, `
		SELECT coalesce(m.role, ''),
			EXISTS (SELECT FROM recurring_bookings WHERE template_id = t.id AND user_id = $1),
			g.recurring_booking_share_percent,
			(SELECT count(*) FROM recurring_bookings WHERE template_id = t.id),
			`+subscriberLimitSQL+`
		FROM class_templates t
		JOIN gyms g ON g.id = t.gym_id
		LEFT JOIN memberships m ON m.gym_id = g.id AND m.user_id = $1 AND m.state = 'active'
		WHERE t.id = $2 AND t.deleted_at IS NULL`, userID, templateID,
	).Scan(&result.Role, &result.IsSubscribed, &result.SharePercent, &result.SubscriberCount, &result.SubscriberLimit)
	if errors.Is(err, pgx.ErrNoRows) {
		return templateAvailability{}, ErrTemplateNotFound
	}
	if err != nil {
		return templateAvailability{}, fmt.Errorf("read subscribers of class template %s: %w", templateID, err)
	}
	return result, nil
}

func insertRecurringBooking(ctx context.Context, tx *postgres.Tx, userID, templateID uuid.UUID, now time.Time) error {
	_, err := tx.Exec(ctx, `INSERT INTO recurring_bookings (user_id, template_id, created_at) VALUES ($1, $2, $3)`, userID, templateID, now)
	if err != nil {
		return fmt.Errorf("subscribe user %s to class template %s: %w", userID, templateID, err)
	}
	return nil
}

func deleteRecurringBooking(ctx context.Context, tx *postgres.Tx, userID, templateID uuid.UUID) (wasSubscribed bool, err error) {
	result, err := tx.Exec(ctx, `DELETE FROM recurring_bookings WHERE user_id = $1 AND template_id = $2`, userID, templateID)
	if err != nil {
		return false, fmt.Errorf("unsubscribe user %s from class template %s: %w", userID, templateID, err)
	}
	return result.RowsAffected() > 0, nil
}

func listRecurringBookings(ctx context.Context, db postgres.Querier, userID uuid.UUID, now time.Time) ([]api.RecurringBooking, error) {
	items, err := postgres.QueryRows(ctx, db, pgx.RowToStructByName[api.RecurringBooking], `
		SELECT r.id, r.template_id, t.gym_id, g.name AS gym_name, t.discipline, t.title, t.weekday,
			to_char(t.start_time, 'HH24:MI') AS start_time,
			(
				SELECT count(*) FROM sessions s JOIN bookings b ON b.session_id = s.id
				WHERE s.template_id = t.id AND s.starts_at > $2 AND b.user_id = $1 AND b.state <> 'cancelled'
			) AS upcoming_booking_count
		FROM recurring_bookings r
		JOIN class_templates t ON t.id = r.template_id
		JOIN gyms g ON g.id = t.gym_id
		WHERE r.user_id = $1
		ORDER BY t.weekday, t.start_time, r.sequence_number`, userID, now)
	if err != nil {
		return nil, fmt.Errorf("list recurring bookings of user %s: %w", userID, err)
	}
	return items, nil
}

func listFutureSessionIDs(ctx context.Context, db postgres.Querier, templateID uuid.UUID, now time.Time) ([]uuid.UUID, error) {
	sessionIDs, err := postgres.QueryRows(ctx, db, pgx.RowTo[uuid.UUID],
		`SELECT id FROM sessions WHERE template_id = $1 AND starts_at > $2 ORDER BY id`, templateID, now)
	if err != nil {
		return nil, fmt.Errorf("list session ids of class template %s: %w", templateID, err)
	}
	return sessionIDs, nil
}

func listFutureSessions(ctx context.Context, db postgres.Querier, userID, templateID uuid.UUID, now time.Time) ([]api.Session, error) {
	var sessions []api.Session
	batch := &pgx.Batch{}
	sessionview.QueueListSessions(batch, userID, `s.template_id = @template_id AND s.starts_at > @now`,
		pgx.NamedArgs{"template_id": templateID, "now": now}, &sessions)
	if err := db.SendBatch(ctx, batch).Close(); err != nil {
		return nil, fmt.Errorf("list sessions of class template %s: %w", templateID, err)
	}
	return sessions, nil
}
