-- +goose Up
-- True when a template edit set capacity to booked_count, because the template's capacity was lower.
ALTER TABLE sessions ADD COLUMN is_capacity_clamped boolean NOT NULL DEFAULT false;
