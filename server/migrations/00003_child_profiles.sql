-- +goose Up
ALTER TABLE users
    ADD COLUMN guardian_id uuid REFERENCES users ON DELETE CASCADE,
    ADD CONSTRAINT users_child_has_no_login
        CHECK (guardian_id IS NULL OR (email IS NULL AND password_hash IS NULL));
CREATE INDEX users_guardian_idx ON users (guardian_id) WHERE guardian_id IS NOT NULL;

-- A child profile's notification is stored in the guardian's inbox.
ALTER TABLE notifications ADD COLUMN child_profile_id uuid REFERENCES users ON DELETE CASCADE;
CREATE INDEX notifications_child_profile_idx ON notifications (child_profile_id) WHERE child_profile_id IS NOT NULL;
