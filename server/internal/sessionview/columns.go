package sessionview

import (
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"matspot/server/api"
	"matspot/server/internal/localtime"
)

const sessionColumns = `
	s.id, s.gym_id, g.name, g.address, g.city, g.timezone, s.template_id,
	s.discipline, s.title, s.room, s.starts_at, s.ends_at, s.state, s.cancel_reason,
	s.capacity, s.booked_count, s.waitlist_count,
	s.instructor_id, instructor.display_name, instructor.photo_url,
	b.id, b.state,
	CASE WHEN b.state = 'waitlisted' THEN (
		SELECT count(*) FROM bookings earlier
		WHERE earlier.session_id = s.id AND earlier.state = 'waitlisted' AND earlier.wait_position <= b.wait_position
	) END`

const sessionTables = `
	sessions s
	JOIN gyms g ON g.id = s.gym_id
	LEFT JOIN users instructor ON instructor.id = s.instructor_id AND instructor.deletion_requested_at IS NULL
	LEFT JOIN bookings b ON b.session_id = s.id AND b.user_id = @viewer_id AND b.state <> 'cancelled'`

func scanSession(row pgx.CollectableRow) (api.Session, error) {
	var session api.Session
	err := scanSessionColumns(row, &session)
	return session, err
}

// scanSessionColumns scans sessionColumns into session, and the columns after them into extraTargets.
func scanSessionColumns(row pgx.Row, session *api.Session, extraTargets ...any) error {
	var (
		timezone       string
		bookingID      *uuid.UUID
		bookingState   *api.BookingState
		waitlistNumber *int
	)
	targets := []any{
		&session.ID, &session.GymID, &session.GymName, &session.GymAddress, &session.GymCity, &timezone, &session.TemplateID,
		&session.Discipline, &session.Title, &session.Room, &session.StartsAt, &session.EndsAt, &session.State, &session.CancelReason,
		&session.Capacity, &session.BookedCount, &session.WaitlistCount,
		&session.InstructorID, &session.InstructorName, &session.InstructorPhotoURL,
		&bookingID, &bookingState,
		&waitlistNumber,
	}
	if err := row.Scan(append(targets, extraTargets...)...); err != nil {
		return err
	}

	location, err := localtime.LoadLocation(timezone)
	if err != nil {
		return err
	}
	session.StartsAt = session.StartsAt.In(location)
	session.EndsAt = session.EndsAt.In(location)
	if bookingID != nil {
		session.MyBooking = &api.Booking{ID: *bookingID, State: *bookingState, WaitlistNumber: waitlistNumber}
	}
	return nil
}
