-- +goose Up
-- 0 turns reminders off.
ALTER TABLE users ADD COLUMN reminder_lead_min integer NOT NULL DEFAULT 180
    CHECK (reminder_lead_min BETWEEN 0 AND 1440);

ALTER TABLE bookings ADD COLUMN is_reminded boolean NOT NULL DEFAULT false;
ALTER TABLE event_signups ADD COLUMN is_reminded boolean NOT NULL DEFAULT false;
ALTER TABLE sessions ADD COLUMN is_instructor_reminded boolean NOT NULL DEFAULT false;

CREATE INDEX sessions_end_idx ON sessions (ends_at);
CREATE INDEX events_scheduled_idx ON events (starts_at) WHERE state = 'scheduled';
