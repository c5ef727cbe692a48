package sessionview

import (
	"slices"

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

// sessionScanner scans sessionColumns. It reuses its scan targets, so that a list allocates them once.
type sessionScanner struct {
	session        api.Session
	timezone       string
	bookingID      *uuid.UUID
	bookingState   *string
	waitlistNumber *int
	targets        []any
}

// newSessionScanner returns a scanner that stores the columns after sessionColumns in extraTargets.
func newSessionScanner(extraTargets ...any) *sessionScanner {
	scanner := &sessionScanner{}
	session := &scanner.session
	scanner.targets = slices.Concat([]any{
		&session.ID, &session.GymID, &session.GymName, &session.GymAddress, &session.GymCity, &scanner.timezone, &session.TemplateID,
		&session.Discipline, &session.Title, &session.Room, &session.StartsAt, &session.EndsAt, &session.State, &session.CancelReason,
		&session.Capacity, &session.BookedCount, &session.WaitlistCount,
		&session.InstructorID, &session.InstructorName, &session.InstructorPhotoURL,
		&scanner.bookingID, &scanner.bookingState,
		&scanner.waitlistNumber,
	}, extraTargets)
	return scanner
}

func (s *sessionScanner) scanSession(row pgx.Row) (api.Session, error) {
	if err := row.Scan(s.targets...); err != nil {
		return api.Session{}, err
	}
	session := s.session
	if err := localtime.ConvertToTimezone(s.timezone, &session.StartsAt, &session.EndsAt); err != nil {
		return api.Session{}, err
	}
	if s.bookingID != nil {
		session.MyBooking = &api.Booking{ID: *s.bookingID, State: api.BookingState(*s.bookingState), WaitlistNumber: s.waitlistNumber}
	}
	return session, nil
}

func collectSessions(rows pgx.Rows) ([]api.Session, error) {
	const typicalSessionCount = 32
	scanner := newSessionScanner()
	return pgx.AppendRows(make([]api.Session, 0, typicalSessionCount), rows, func(row pgx.CollectableRow) (api.Session, error) {
		return scanner.scanSession(row)
	})
}
