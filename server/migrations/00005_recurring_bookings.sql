-- +goose Up
ALTER TABLE gyms ADD COLUMN recurring_booking_share_percent integer NOT NULL DEFAULT 60
    CHECK (recurring_booking_share_percent BETWEEN 0 AND 100);

CREATE TABLE recurring_bookings (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    template_id     uuid NOT NULL REFERENCES class_templates,
    user_id         uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The order of subscription.
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    created_at      timestamptz NOT NULL,
    UNIQUE (user_id, template_id)
);
CREATE INDEX recurring_bookings_template_idx ON recurring_bookings (template_id, sequence_number);

-- The sessions that a recurring booking has booked once. It does not book them again after a cancellation.
CREATE TABLE recurring_booking_sessions (
    recurring_booking_id uuid NOT NULL REFERENCES recurring_bookings ON DELETE CASCADE,
    session_id           uuid NOT NULL REFERENCES sessions,
    PRIMARY KEY (recurring_booking_id, session_id)
);
