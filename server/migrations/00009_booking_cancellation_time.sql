-- +goose Up
-- When this booking alone was cancelled. Null when it was cancelled with its session.
ALTER TABLE bookings ADD COLUMN cancelled_individually_at timestamptz;
