package schedule

import (
	"context"
	"time"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/authz"
	"matspot/server/internal/booking"
	"matspot/server/internal/gymview"
	"matspot/server/internal/localtime"
	"matspot/server/internal/postgres"
	"matspot/server/internal/sessionview"
)

// CreateSession creates a future session without a template. userID must be an admin of gymID.
func (s *Service) CreateSession(ctx context.Context, userID, gymID uuid.UUID, request api.CreateSessionRequest) (api.Session, error) {
	return postgres.RunInTxWithResult(ctx, s.pool, func(tx *postgres.Tx) (api.Session, error) {
		gym, err := gymview.LockGymAsAdmin(ctx, tx, userID, gymID)
		if err != nil {
			return api.Session{}, err
		}
		now := s.clock.Now()
		session, err := applySessionRequest(ctx, tx, gym, newSessionRow(classDetails{}, now), now, api.UpdateSessionRequest{
			StartDate: &request.StartDate, StartTime: &request.StartTime, DurationMin: &request.DurationMin,
			Discipline: &request.Discipline, Title: request.Title, Room: request.Room,
			Capacity: &request.Capacity, InstructorID: request.InstructorID,
		})
		if err != nil {
			return api.Session{}, err
		}
		if err := s.applyChanges(ctx, tx, userID, gym, []sessionChange{{After: session}}, now); err != nil {
			return api.Session{}, err
		}
		return sessionview.GetSession(ctx, tx, userID, session.ID)
	})
}

// UpdateSession changes the given fields of a future session. An admin can change
// any field; the session's instructor can only change instructor_id.
func (s *Service) UpdateSession(ctx context.Context, userID, sessionID uuid.UUID, request api.UpdateSessionRequest) (api.Session, error) {
	return s.editSession(ctx, userID, sessionID, func(tx *postgres.Tx, target editTarget) (sessionRow, error) {
		if err := checkUpdatePermission(userID, target, request); err != nil {
			return sessionRow{}, err
		}
		if err := booking.CheckUpcoming(target.Session.State, target.Session.StartsAt, target.Now); err != nil {
			return sessionRow{}, err
		}
		return applySessionRequest(ctx, tx, target.Gym, target.Session, target.Now, request)
	})
}

// CancelSession cancels a future session and its bookings. userID must be an
// admin. A session that is already cancelled is returned unchanged.
func (s *Service) CancelSession(ctx context.Context, userID, sessionID uuid.UUID, reason string) (api.Session, error) {
	return s.editSession(ctx, userID, sessionID, func(_ *postgres.Tx, target editTarget) (sessionRow, error) {
		if err := authz.CheckAdmin(target.Role); err != nil {
			return sessionRow{}, err
		}
		if target.Session.State == api.SessionStateCancelled {
			return target.Session, nil
		}
		if err := booking.CheckUpcoming(target.Session.State, target.Session.StartsAt, target.Now); err != nil {
			return sessionRow{}, err
		}
		return target.Session.withCancellation(cancelCauseAdmin, reason), nil
	})
}

// editTarget is a locked session with the caller's role and the time, both read after the lock.
type editTarget struct {
	Gym     gymview.LockedGym
	Session sessionRow
	Role    api.Role
	Now     time.Time
}

// editSession locks sessionID and replaces it with the result of edit.
func (s *Service) editSession(
	ctx context.Context, userID, sessionID uuid.UUID, edit func(*postgres.Tx, editTarget) (sessionRow, error),
) (api.Session, error) {
	return postgres.RunInTxWithResult(ctx, s.pool, func(tx *postgres.Tx) (api.Session, error) {
		target, err := s.lockEditTarget(ctx, tx, userID, sessionID)
		if err != nil {
			return api.Session{}, err
		}
		edited, err := edit(tx, target)
		if err != nil {
			return api.Session{}, err
		}
		changes := []sessionChange{{Before: target.Session, After: edited}}
		if err := s.applyChanges(ctx, tx, userID, target.Gym, changes, target.Now); err != nil {
			return api.Session{}, err
		}
		return sessionview.GetSession(ctx, tx, userID, sessionID)
	})
}

func (s *Service) lockEditTarget(ctx context.Context, tx *postgres.Tx, userID, sessionID uuid.UUID) (editTarget, error) {
	gymID, err := getSessionGymID(ctx, tx, sessionID)
	if err != nil {
		return editTarget{}, err
	}
	gym, err := gymview.LockGym(ctx, tx, gymID)
	if err != nil {
		return editTarget{}, err
	}
	session, err := lockSession(ctx, tx, sessionID)
	if err != nil {
		return editTarget{}, err
	}
	role, err := authz.GetRole(ctx, tx, userID, gymID)
	return editTarget{Gym: gym, Session: session, Role: role, Now: s.clock.Now()}, err
}

func checkUpdatePermission(userID uuid.UUID, target editTarget, request api.UpdateSessionRequest) error {
	if target.Role == api.RoleAdmin {
		return nil
	}
	if err := authz.CheckInstructorOrAdmin(target.Role, userID, &target.Session.InstructorID.UUID); err != nil {
		return err
	}
	hasAdminField := request.StartDate != nil || request.StartTime != nil || request.DurationMin != nil ||
		request.Discipline != nil || request.Title != nil || request.Room != nil || request.Capacity != nil
	if hasAdminField {
		return authz.ErrForbidden
	}
	if request.InstructorID.IsNull() {
		return ErrInstructorRequired
	}
	return nil
}

// applySessionRequest returns session with the validated fields of request.
func applySessionRequest(
	ctx context.Context, tx *postgres.Tx, gym gymview.LockedGym, session sessionRow, now time.Time, request api.UpdateSessionRequest,
) (sessionRow, error) {
	details, err := applyDetailsPatch(ctx, tx, gym, session.classDetails, detailsPatch{
		Discipline: request.Discipline, Title: request.Title, Room: request.Room,
		DurationMin: request.DurationMin, Capacity: request.Capacity, InstructorID: request.InstructorID,
	})
	if err != nil {
		return sessionRow{}, err
	}
	if details.Capacity < session.BookedCount {
		return sessionRow{}, ErrCapacityBelowBooked
	}

	startsAt, err := localtime.ReplaceWallClock(session.StartsAt.In(gym.Location), request.StartDate, request.StartTime)
	if err != nil {
		return sessionRow{}, err
	}
	if details.Capacity != session.Capacity {
		session.IsCapacityClamped = false
	}
	session.classDetails = details
	session.StartsAt = startsAt
	return session, checkFutureStart(session.StartsAt, now, gym.Location)
}
