-- +goose Up
CREATE OR REPLACE TRIGGER bookings_update_session_counts AFTER INSERT OR UPDATE OF state ON bookings
    FOR EACH ROW EXECUTE FUNCTION update_session_counts();

-- A booking is deleted only with its user, whose future bookings are already cancelled.
-- booked_count then keeps its value, so that the gym's past fill rate does not change.
CREATE TRIGGER bookings_decrement_waitlist_count AFTER DELETE ON bookings
    FOR EACH ROW WHEN (OLD.state = 'waitlisted') EXECUTE FUNCTION update_session_counts();
