package account

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/api"
	"matspot/server/internal/postgres"
)

const exportProfileSQL = `
	SELECT id, email, email_verified_at, display_name, photo_url, language,
		muted_notification_categories, reminder_lead_min, created_at
	FROM users WHERE id = $1`

// exportListSQL selects the rows of user $1 for each list in the export. Columns
// are named one by one, so that a new secret column is not exported by default.
var exportListSQL = map[string]string{
	"devices": `
		SELECT t.created_at AS signed_in_at, t.expires_at, p.platform, p.token AS push_token
		FROM auth_tokens t LEFT JOIN push_tokens p ON p.auth_token_id = t.id
		WHERE t.user_id = $1 ORDER BY t.created_at`,
	"pending_email_changes": `
		SELECT email, expires_at FROM login_codes WHERE user_id = $1 ORDER BY expires_at`,
	"memberships": `
		SELECT g.name AS gym_name, m.role, m.state, m.joined_at, m.removed_by_admin_at
		FROM memberships m JOIN gyms g ON g.id = m.gym_id
		WHERE m.user_id = $1 ORDER BY m.joined_at`,
	"bookings": `
		SELECT g.name AS gym_name, s.discipline, s.title, s.starts_at, b.state, b.created_at, b.updated_at
		FROM bookings b JOIN sessions s ON s.id = b.session_id JOIN gyms g ON g.id = s.gym_id
		WHERE b.user_id = $1 ORDER BY s.starts_at, b.created_at`,
	"recurring_bookings": `
		SELECT g.name AS gym_name, t.discipline, t.title, t.weekday, t.start_time, r.created_at
		FROM recurring_bookings r JOIN class_templates t ON t.id = r.template_id JOIN gyms g ON g.id = t.gym_id
		WHERE r.user_id = $1 ORDER BY r.created_at`,
	"attendance": `
		SELECT g.name AS gym_name, s.discipline, s.title, s.starts_at, s.ends_at, a.status, a.is_walk_in, a.marked_at
		FROM attendance a JOIN sessions s ON s.id = a.session_id JOIN gyms g ON g.id = a.gym_id
		WHERE a.user_id = $1 ORDER BY s.starts_at`,
	"rank_awards": `
		SELECT g.name AS gym_name, a.discipline, a.belt->>'name' AS rank_name, a.stripe_count, a.awarded_on, a.note, a.earlier_class_count
		FROM rank_award_details a JOIN gyms g ON g.id = a.gym_id
		WHERE a.user_id = $1 ORDER BY a.awarded_on, a.created_at`,
	"granted_rank_awards": `
		SELECT g.name AS gym_name, a.discipline, a.awarded_on, count(*) AS rank_award_count
		FROM rank_award_details a JOIN gyms g ON g.id = a.gym_id
		WHERE a.awarded_by = $1 GROUP BY g.id, a.discipline, a.awarded_on ORDER BY a.awarded_on`,
	"event_signups": `
		SELECT g.name AS gym_name, e.type, e.title, e.starts_at, s.state, s.created_at
		FROM event_signups s JOIN events e ON e.id = s.event_id JOIN gyms g ON g.id = e.gym_id
		WHERE s.user_id = $1 ORDER BY e.starts_at`,
	"notifications": `
		SELECT type, params AS content, created_at, read_at
		FROM notifications WHERE user_id = $1 ORDER BY created_at`,
	"sent_announcements": `
		SELECT g.name AS gym_name, a.text, a.recipient_count, a.created_at
		FROM announcements a JOIN gyms g ON g.id = a.gym_id
		WHERE a.author_id = $1 ORDER BY a.created_at`,
	"mentions_in_notifications": `
		SELECT DISTINCT type, created_at FROM notifications WHERE subject_user_id = $1 ORDER BY created_at`,
	"created_gyms": `
		SELECT name, created_at, closed_at FROM gyms WHERE created_by = $1 ORDER BY created_at`,
	"taught_class_templates": `
		SELECT g.name AS gym_name, t.discipline, t.title, t.weekday, t.start_time, t.deleted_at
		FROM class_templates t JOIN gyms g ON g.id = t.gym_id
		WHERE t.instructor_id = $1 ORDER BY t.weekday, t.start_time`,
	"taught_sessions": `
		SELECT g.name AS gym_name, s.discipline, s.title, s.starts_at, s.ends_at, s.state
		FROM sessions s JOIN gyms g ON g.id = s.gym_id
		WHERE s.instructor_id = $1 ORDER BY s.starts_at`,
	"marked_sessions": `
		SELECT g.name AS gym_name, s.discipline, s.starts_at, count(*) AS attendance_mark_count, max(a.marked_at) AS last_marked_at
		FROM attendance a JOIN sessions s ON s.id = a.session_id JOIN gyms g ON g.id = a.gym_id
		WHERE a.marked_by = $1 GROUP BY g.id, s.id ORDER BY s.starts_at`,
}

func getExportSections(ctx context.Context, db postgres.Querier, userID uuid.UUID) (api.AccountExport, error) {
	export := api.AccountExport{}
	batch := &pgx.Batch{}
	queueSection := func(name, sql string) {
		section := new(json.RawMessage)
		export[name] = section
		batch.Queue(sql, userID).QueryRow(func(row pgx.Row) error { return row.Scan(section) })
	}
	queueSection("profile", `SELECT to_json(profile) FROM (`+exportProfileSQL+`) AS profile`)
	for name, sql := range exportListSQL {
		queueSection(name, `SELECT coalesce(json_agg(item), '[]') FROM (`+sql+`) AS item`)
	}
	if err := db.SendBatch(ctx, batch).Close(); err != nil {
		return nil, fmt.Errorf("export data of user %s: %w", userID, err)
	}
	return export, nil
}
