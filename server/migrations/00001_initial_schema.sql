-- +goose Up
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Accounts

CREATE TABLE users (
    id                            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email                         text,
    email_verified_at             timestamptz,
    password_hash                 text,
    display_name                  text NOT NULL,
    photo_url                     text,
    language                      text NOT NULL DEFAULT 'en',
    muted_notification_categories text[] NOT NULL DEFAULT '{}',
    created_at                    timestamptz NOT NULL,
    deletion_requested_at         timestamptz
);
-- An expression index is not a key column, so an email change does not block foreign key checks.
CREATE UNIQUE INDEX users_email_key ON users (lower(email));
CREATE INDEX users_deletion_idx ON users (deletion_requested_at) WHERE deletion_requested_at IS NOT NULL;

CREATE TABLE auth_tokens (
    id               uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id          uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    code_verified_at timestamptz,
    created_at       timestamptz NOT NULL,
    expires_at       timestamptz NOT NULL
);
CREATE INDEX auth_tokens_user_idx ON auth_tokens (user_id);

CREATE TABLE login_codes (
    email         text NOT NULL,
    purpose       text NOT NULL CHECK (purpose IN ('sign_in', 'email_change', 'account_deletion')),
    user_id       uuid REFERENCES users ON DELETE CASCADE,
    code_hash     bytea NOT NULL,
    language      text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at    timestamptz NOT NULL,
    PRIMARY KEY (email, purpose)
);

CREATE TABLE rate_limits (
    key_hash      bytea PRIMARY KEY,
    attempt_count integer NOT NULL,
    expires_at    timestamptz NOT NULL
);

CREATE TABLE push_tokens (
    token         text PRIMARY KEY,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    auth_token_id uuid NOT NULL UNIQUE REFERENCES auth_tokens ON DELETE CASCADE,
    platform      text NOT NULL CHECK (platform IN ('ios', 'android')),
    updated_at    timestamptz NOT NULL
);
CREATE INDEX push_tokens_user_idx ON push_tokens (user_id);

-- Gyms and members

CREATE TABLE gyms (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name         text NOT NULL,
    description  text NOT NULL DEFAULT '',
    phone        text NOT NULL DEFAULT '',
    website      text NOT NULL DEFAULT '',
    address      text NOT NULL,
    city         text NOT NULL,
    country_code text NOT NULL,
    lat          float8 NOT NULL CHECK (lat BETWEEN -90 AND 90),
    lng          float8 NOT NULL CHECK (lng BETWEEN -180 AND 180),
    timezone     text NOT NULL,
    disciplines  text[] NOT NULL,
    photo_url    text,
    is_listed    boolean NOT NULL DEFAULT false,
    created_by   uuid REFERENCES users ON DELETE SET NULL,
    created_at   timestamptz NOT NULL,
    closed_at    timestamptz
);
CREATE INDEX gyms_directory_idx ON gyms (country_code) WHERE is_listed;
CREATE INDEX gyms_creator_idx ON gyms (created_by);

-- One row. Replicas compare it with the revision of the gym directory that they have cached.
CREATE TABLE gym_directory_revision (revision uuid PRIMARY KEY);
INSERT INTO gym_directory_revision VALUES (gen_random_uuid());

-- +goose StatementBegin
CREATE FUNCTION update_gym_directory_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE gym_directory_revision SET revision = gen_random_uuid();
    RETURN NULL;
END;
$$;
-- +goose StatementEnd
CREATE TRIGGER gyms_update_directory_revision
    AFTER INSERT OR UPDATE OF name, city, country_code, lat, lng, disciplines, is_listed OR DELETE ON gyms
    FOR EACH STATEMENT EXECUTE FUNCTION update_gym_directory_revision();

CREATE TABLE memberships (
    id                  uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    gym_id              uuid NOT NULL REFERENCES gyms,
    user_id             uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    role                text NOT NULL CHECK (role IN ('student', 'trainer', 'admin')),
    state               text NOT NULL CHECK (state IN ('pending', 'active', 'rejected', 'removed')),
    -- The request time while state is pending, and the activation time afterwards.
    joined_at           timestamptz NOT NULL,
    -- Invite codes created before this time are invalid for this user.
    removed_by_admin_at timestamptz,
    UNIQUE (user_id, gym_id)
);
CREATE INDEX memberships_gym_idx ON memberships (gym_id, state, role);

CREATE TABLE invite_codes (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    gym_id     uuid NOT NULL REFERENCES gyms,
    code       text NOT NULL UNIQUE CHECK (code ~ '^[A-Z0-9]{6,8}$'),
    max_uses   integer,
    uses       integer NOT NULL DEFAULT 0 CHECK (uses <= max_uses),
    expires_at timestamptz,
    revoked    boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL
);
CREATE INDEX invite_codes_gym_idx ON invite_codes (gym_id, created_at, id);

-- Schedule and bookings

CREATE TABLE class_templates (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    gym_id        uuid NOT NULL REFERENCES gyms,
    discipline    text NOT NULL,
    title         text NOT NULL DEFAULT '',
    room          text NOT NULL DEFAULT '',
    weekday       integer NOT NULL CHECK (weekday BETWEEN 1 AND 7),
    start_time    time NOT NULL,
    duration_min  integer NOT NULL CHECK (duration_min > 0),
    capacity      integer NOT NULL CHECK (capacity > 0),
    instructor_id uuid REFERENCES users ON DELETE SET NULL,
    first_date    date,
    last_date     date CHECK (last_date >= first_date),
    deleted_at    timestamptz
);
CREATE INDEX class_templates_gym_idx ON class_templates (gym_id) WHERE deleted_at IS NULL;
CREATE INDEX class_templates_instructor_idx ON class_templates (instructor_id);

CREATE TABLE sessions (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    gym_id          uuid NOT NULL REFERENCES gyms,
    template_id     uuid REFERENCES class_templates,
    -- The Monday of the week that the session was generated for. Edits never change it.
    occurrence_week date,
    discipline      text NOT NULL,
    title           text NOT NULL DEFAULT '',
    room            text NOT NULL DEFAULT '',
    starts_at       timestamptz NOT NULL,
    ends_at         timestamptz NOT NULL CHECK (ends_at > starts_at),
    capacity        integer NOT NULL CHECK (capacity > 0),
    instructor_id   uuid REFERENCES users ON DELETE SET NULL,
    state           text NOT NULL DEFAULT 'scheduled' CHECK (state IN ('scheduled', 'cancelled', 'done')),
    -- A session cancelled by 'date_range' or 'closure' is restored when that cause ends.
    cancel_cause    text NOT NULL DEFAULT '' CHECK (cancel_cause IN ('', 'admin', 'date_range', 'closure')),
    cancel_reason   text NOT NULL DEFAULT '',
    booked_count    integer NOT NULL DEFAULT 0 CHECK (booked_count BETWEEN 0 AND capacity),
    waitlist_count  integer NOT NULL DEFAULT 0 CHECK (waitlist_count >= 0),
    UNIQUE (template_id, occurrence_week)
);
CREATE INDEX sessions_gym_idx ON sessions (gym_id, starts_at);
CREATE INDEX sessions_instructor_idx ON sessions (instructor_id, starts_at);
CREATE INDEX sessions_scheduled_idx ON sessions (starts_at) WHERE state = 'scheduled';

CREATE TABLE bookings (
    id            uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    session_id    uuid NOT NULL REFERENCES sessions,
    user_id       uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    state         text NOT NULL CHECK (state IN ('booked', 'cancelled', 'waitlisted', 'promoted_gone')),
    wait_position integer CHECK (state <> 'waitlisted' OR wait_position IS NOT NULL),
    created_at    timestamptz NOT NULL,
    updated_at    timestamptz NOT NULL
);
CREATE UNIQUE INDEX bookings_live_key ON bookings (session_id, user_id) WHERE state <> 'cancelled';
CREATE INDEX bookings_waitlist_idx ON bookings (session_id, wait_position) WHERE state = 'waitlisted';
CREATE INDEX bookings_promoted_gone_idx ON bookings (session_id) WHERE state = 'promoted_gone';
CREATE INDEX bookings_user_idx ON bookings (user_id, created_at);

-- +goose StatementBegin
CREATE FUNCTION update_session_counts() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    -- OLD is null on INSERT, and NEW is null on DELETE.
    old_state text := coalesce(OLD.state, '');
    new_state text := coalesce(NEW.state, '');
    booked_delta integer := (new_state = 'booked')::integer - (old_state = 'booked')::integer;
    waitlist_delta integer := (new_state = 'waitlisted')::integer - (old_state = 'waitlisted')::integer;
BEGIN
    IF booked_delta <> 0 OR waitlist_delta <> 0 THEN
        UPDATE sessions
        SET booked_count = booked_count + booked_delta, waitlist_count = waitlist_count + waitlist_delta
        WHERE id = coalesce(NEW.session_id, OLD.session_id);
    END IF;
    RETURN NULL;
END;
$$;
-- +goose StatementEnd
CREATE TRIGGER bookings_update_session_counts AFTER INSERT OR UPDATE OF state OR DELETE ON bookings
    FOR EACH ROW EXECUTE FUNCTION update_session_counts();

-- Attendance

CREATE TABLE attendance (
    id           uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    session_id   uuid NOT NULL REFERENCES sessions,
    gym_id       uuid NOT NULL REFERENCES gyms,
    -- The session's date in its gym's time zone.
    session_date date NOT NULL,
    user_id      uuid REFERENCES users ON DELETE SET NULL,
    status       text NOT NULL CHECK (status IN ('present', 'absent')),
    is_walk_in   boolean NOT NULL,
    marked_by    uuid REFERENCES users ON DELETE SET NULL,
    marked_at    timestamptz NOT NULL,
    received_at  timestamptz NOT NULL,
    client_op_id uuid NOT NULL UNIQUE,
    UNIQUE (session_id, user_id)
);
CREATE INDEX attendance_user_idx ON attendance (user_id, session_date) INCLUDE (status, gym_id, session_id);
CREATE INDEX attendance_gym_idx ON attendance (gym_id, session_date) INCLUDE (status, is_walk_in);
CREATE INDEX attendance_marked_by_idx ON attendance (marked_by);

-- Marking opens before a session starts, so a session with marks can still be cancelled or moved.
-- A postponement by more than 12 hours deletes the marks, as a cancellation does.
-- +goose StatementBegin
CREATE FUNCTION update_session_attendance() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF NEW.state = 'cancelled' OR NEW.starts_at > OLD.starts_at + interval '12 hours' THEN
        DELETE FROM attendance WHERE session_id = NEW.id;
    ELSE
        UPDATE attendance
        SET session_date = (NEW.starts_at AT TIME ZONE gyms.timezone)::date
        FROM gyms
        WHERE attendance.session_id = NEW.id AND gyms.id = NEW.gym_id;
    END IF;
    RETURN NULL;
END;
$$;
-- +goose StatementEnd
CREATE TRIGGER sessions_update_attendance AFTER UPDATE OF state, starts_at ON sessions
    FOR EACH ROW WHEN (NEW.state = 'cancelled' OR NEW.starts_at <> OLD.starts_at)
    EXECUTE FUNCTION update_session_attendance();

-- Every processed client_op_id. An overwritten attendance row keeps only the latest one.
CREATE TABLE processed_attendance_marks (
    client_op_id uuid PRIMARY KEY,
    received_at  timestamptz NOT NULL
);
CREATE INDEX processed_attendance_marks_received_idx ON processed_attendance_marks (received_at);

-- Events

CREATE TABLE events (
    id          uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    gym_id      uuid NOT NULL REFERENCES gyms,
    type        text NOT NULL CHECK (type IN ('seminar', 'open_mat', 'grading', 'competition')),
    title       text NOT NULL,
    description text NOT NULL DEFAULT '',
    price_note  text NOT NULL DEFAULT '',
    starts_at   timestamptz NOT NULL,
    ends_at     timestamptz NOT NULL CHECK (ends_at > starts_at),
    capacity    integer CHECK (capacity > 0),
    is_open     boolean NOT NULL,
    state       text NOT NULL DEFAULT 'scheduled' CHECK (state IN ('scheduled', 'cancelled'))
);
CREATE INDEX events_gym_idx ON events (gym_id, starts_at);
CREATE INDEX events_open_idx ON events (ends_at) WHERE is_open AND state = 'scheduled';

CREATE TABLE event_signups (
    id         uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    event_id   uuid NOT NULL REFERENCES events,
    user_id    uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    state      text NOT NULL CHECK (state IN ('signed_up', 'withdrawn')),
    created_at timestamptz NOT NULL,
    UNIQUE (event_id, user_id)
);
CREATE INDEX event_signups_user_idx ON event_signups (user_id);

-- Notifications

CREATE TABLE notifications (
    id               uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id          uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- The user whose name appears in params, so that account deletion erases the row.
    subject_user_id  uuid REFERENCES users ON DELETE CASCADE,
    type             text NOT NULL,
    params           jsonb NOT NULL,
    link             text NOT NULL,
    created_at       timestamptz NOT NULL,
    read_at          timestamptz,
    -- Changes to email when the user is unreachable by push.
    delivery_channel text NOT NULL DEFAULT 'push' CHECK (delivery_channel IN ('push', 'email')),
    attempt_count    integer NOT NULL DEFAULT 0,
    -- Null once delivery has succeeded or retry_until has passed.
    next_attempt_at  timestamptz,
    retry_until      timestamptz NOT NULL
);
CREATE INDEX notifications_inbox_idx ON notifications (user_id, created_at, id);
CREATE INDEX notifications_due_idx ON notifications (delivery_channel, next_attempt_at) WHERE next_attempt_at IS NOT NULL;
CREATE INDEX notifications_subject_idx ON notifications (subject_user_id) WHERE subject_user_id IS NOT NULL;
