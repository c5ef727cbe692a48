-- +goose Up
-- The closures of one gym never overlap. The server checks that under the gym's row lock.
CREATE TABLE gym_closures (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    gym_id     uuid NOT NULL REFERENCES gyms,
    first_date date NOT NULL,
    last_date  date NOT NULL CHECK (last_date >= first_date),
    reason     text NOT NULL
);
CREATE INDEX gym_closures_gym_idx ON gym_closures (gym_id, last_date);

-- True from the cancellation of the session until it is restored, when the booking's user is told.
ALTER TABLE bookings ADD COLUMN is_cancelled_with_session boolean NOT NULL DEFAULT false;
CREATE INDEX bookings_cancelled_with_session_idx ON bookings (session_id) WHERE is_cancelled_with_session;
