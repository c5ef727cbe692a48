-- +goose Up
-- One row: the last transaction that could change the list of open events. Replicas compare it
-- with the revision of the list that they have cached.
CREATE TABLE open_event_revision (transaction_id xid8 NOT NULL);
INSERT INTO open_event_revision VALUES (pg_current_xact_id());

-- +goose StatementBegin
CREATE FUNCTION update_open_event_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    UPDATE open_event_revision SET transaction_id = pg_current_xact_id() WHERE transaction_id <> pg_current_xact_id();
    RETURN NULL;
END;
$$;
-- +goose StatementEnd

-- The triggers run at commit, so the row is every transaction's last lock and cannot cause a deadlock.
CREATE CONSTRAINT TRIGGER events_update_revision AFTER INSERT OR UPDATE OR DELETE ON events
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_open_event_revision();
CREATE CONSTRAINT TRIGGER event_signups_update_revision AFTER INSERT OR UPDATE OF state OR DELETE ON event_signups
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_open_event_revision();
CREATE CONSTRAINT TRIGGER gyms_update_open_event_revision AFTER UPDATE ON gyms
    INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_open_event_revision();
