-- +goose Up
ALTER TABLE gyms ADD COLUMN is_rank_progress_visible boolean NOT NULL DEFAULT true;

CREATE TABLE rank_systems (
    id                  uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    gym_id              uuid NOT NULL REFERENCES gyms,
    discipline          text NOT NULL,
    name                text NOT NULL DEFAULT '',
    counted_disciplines text[] NOT NULL CHECK (discipline = ANY (counted_disciplines))
);
CREATE INDEX rank_systems_gym_idx ON rank_systems (gym_id);

CREATE TABLE ranks (
    id                   uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    system_id            uuid NOT NULL REFERENCES rank_systems ON DELETE CASCADE,
    position             integer NOT NULL,
    name                 text NOT NULL,
    color                text NOT NULL,
    secondary_color      text,
    max_stripe_count     integer NOT NULL CHECK (max_stripe_count >= 0),
    -- What a holder of this rank needs for each step: the next stripe, or else the next rank.
    required_class_count integer NOT NULL CHECK (required_class_count >= 0),
    required_day_count   integer NOT NULL CHECK (required_day_count >= 0),
    UNIQUE (system_id, position) DEFERRABLE INITIALLY DEFERRED
);

CREATE TABLE rank_awards (
    id                  uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id             uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    rank_id             uuid NOT NULL REFERENCES ranks,
    stripe_count        integer NOT NULL CHECK (stripe_count >= 0),
    awarded_on          date NOT NULL,
    note                text NOT NULL DEFAULT '',
    -- Classes toward the next step that have no attendance row.
    earlier_class_count integer NOT NULL DEFAULT 0 CHECK (earlier_class_count >= 0),
    -- Null for an existing rank that an admin entered.
    awarded_by          uuid REFERENCES users ON DELETE SET NULL,
    created_at          timestamptz NOT NULL,
    UNIQUE (user_id, rank_id, stripe_count)
);
CREATE INDEX rank_awards_rank_idx ON rank_awards (rank_id, stripe_count);
CREATE INDEX rank_awards_awarded_by_idx ON rank_awards (awarded_by);

-- belt has the shape of the API's Belt.
CREATE VIEW rank_award_details AS
SELECT a.*, s.gym_id, s.discipline, s.name AS system_name, s.counted_disciplines, r.system_id, r.position,
       json_build_object(
           'system_id', r.system_id, 'rank_id', r.id, 'name', r.name, 'color', r.color,
           'secondary_color', r.secondary_color, 'stripe_count', a.stripe_count, 'max_stripe_count', r.max_stripe_count
       ) AS belt
FROM rank_awards a
JOIN ranks r ON r.id = a.rank_id
JOIN rank_systems s ON s.id = r.system_id;

-- Each user's highest award per system. gym_id is in DISTINCT ON so that a filter on it is pushed down.
CREATE VIEW current_rank_awards AS
SELECT DISTINCT ON (user_id, gym_id, system_id) *
FROM rank_award_details
ORDER BY user_id, gym_id, system_id, position DESC, stripe_count DESC;

-- Returns a member's current belts, newest first, or null without any.
CREATE FUNCTION list_belts(user_id uuid, gym_id uuid, counted_discipline text DEFAULT NULL) RETURNS json
LANGUAGE sql STABLE
RETURN (
    SELECT json_agg(c.belt ORDER BY c.awarded_on DESC, c.id)
    FROM current_rank_awards c
    WHERE c.user_id = list_belts.user_id AND c.gym_id = list_belts.gym_id
      AND (counted_discipline IS NULL OR counted_discipline = ANY (c.counted_disciplines))
);
