-- +goose Up
-- An announcement without a session_id or an event_id addresses the whole gym.
CREATE TABLE announcements (
    id              uuid PRIMARY KEY,
    gym_id          uuid NOT NULL REFERENCES gyms,
    session_id      uuid REFERENCES sessions ON DELETE CASCADE,
    event_id        uuid REFERENCES events CHECK (event_id IS NULL OR session_id IS NULL),
    author_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    text            text NOT NULL,
    recipient_count integer NOT NULL,
    created_at      timestamptz NOT NULL
);
CREATE INDEX announcements_gym_idx ON announcements (gym_id, created_at, id);
CREATE INDEX announcements_author_idx ON announcements (author_id, created_at);
CREATE INDEX announcements_session_idx ON announcements (session_id) WHERE session_id IS NOT NULL;
