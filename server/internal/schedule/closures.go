package schedule

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/authz"
	"matspot/server/internal/gymview"
	"matspot/server/internal/localtime"
	"matspot/server/internal/postgres"
)

const maxClosureDayCount = 366

// ListGymClosures returns the current and future closures of gymID, earliest first. userID must be an admin.
func (s *Service) ListGymClosures(ctx context.Context, userID, gymID uuid.UUID) (api.GymClosureList, error) {
	if err := authz.RequireAdmin(ctx, s.pool, userID, gymID); err != nil {
		return api.GymClosureList{}, err
	}
	location, err := getVisibleGymLocation(ctx, s.reads, userID, gymID)
	if err != nil {
		return api.GymClosureList{}, err
	}
	closures, err := listClosures(ctx, s.pool, gymID, localtime.GetDate(s.clock.Now(), location))
	return api.GymClosureList{Items: closures}, err
}

// PreviewGymClosure returns the effect that CreateGymClosure would have, and saves nothing.
func (s *Service) PreviewGymClosure(ctx context.Context, userID, gymID uuid.UUID, request api.PreviewGymClosureRequest) (api.GymClosureEffect, error) {
	return postgres.RunInTxWithResult(ctx, s.pool, func(tx *postgres.Tx) (api.GymClosureEffect, error) {
		plan, err := s.planClosure(ctx, tx, userID, api.GymClosure{GymID: gymID, FirstDate: request.FirstDate, LastDate: request.LastDate})
		if err != nil {
			return api.GymClosureEffect{}, err
		}
		effect, err := calculateEffect(ctx, tx, plan.Changes)
		return api.GymClosureEffect{CancelledSessionCount: effect.CancelledSessionCount, CancelledUserCount: effect.CancelledUserCount}, err
	})
}

// CreateGymClosure cancels the future sessions of gymID in an inclusive date
// range, including those that are generated later. userID must be an admin.
func (s *Service) CreateGymClosure(ctx context.Context, userID, gymID uuid.UUID, request api.CreateGymClosureRequest) (api.GymClosure, error) {
	closure := api.GymClosure{ID: uuid.New(), GymID: gymID, FirstDate: request.FirstDate, LastDate: request.LastDate, Reason: request.Reason}
	return closure, postgres.RunInTx(ctx, s.pool, func(tx *postgres.Tx) error {
		plan, err := s.planClosure(ctx, tx, userID, closure)
		if err != nil {
			return err
		}
		if err := insertClosure(ctx, tx, closure); err != nil {
			return err
		}
		s.publishScheduleChange(tx, gymID)
		return s.applyChanges(ctx, tx, userID, plan.Gym, plan.Changes, plan.Now)
	})
}

// DeleteGymClosure deletes closureID and restores the future sessions that it cancelled.
// Their former participants are notified but not rebooked, unless they have a recurring
// booking. userID must be an admin.
func (s *Service) DeleteGymClosure(ctx context.Context, userID, closureID uuid.UUID) error {
	closure, err := getClosure(ctx, s.pool, closureID)
	if err != nil {
		return err
	}
	err = postgres.RunInTx(ctx, s.pool, func(tx *postgres.Tx) error {
		gym, err := gymview.LockGymAsAdmin(ctx, tx, userID, closure.GymID)
		if err != nil {
			return err
		}
		if err := deleteClosure(ctx, tx, closureID); err != nil {
			return err
		}
		now := s.clock.Now()
		sessions, err := lockFutureClosureSessions(ctx, tx, closure, gym.Location, now)
		if err != nil {
			return err
		}
		sessions = slices.DeleteFunc(sessions, func(session sessionRow) bool { return session.CancelCause != cancelCauseClosure })
		s.publishScheduleChange(tx, gym.ID)
		return s.applyChanges(ctx, tx, userID, gym, buildChanges(sessions, sessionRow.withoutCancellation), now)
	})
	if err != nil {
		return err
	}
	return s.recurringBookings.BookPendingSessions(ctx, closure.GymID)
}

// closurePlan holds the unsaved cancellations of a new closure.
type closurePlan struct {
	Gym     gymview.LockedGym
	Changes []sessionChange
	Now     time.Time
}

func (s *Service) planClosure(ctx context.Context, tx *postgres.Tx, userID uuid.UUID, closure api.GymClosure) (closurePlan, error) {
	gym, err := gymview.LockGymAsAdmin(ctx, tx, userID, closure.GymID)
	if err != nil {
		return closurePlan{}, err
	}
	now := s.clock.Now()
	if err := checkClosureDates(ctx, tx, closure, localtime.GetDate(now, gym.Location)); err != nil {
		return closurePlan{}, err
	}
	sessions, err := lockFutureClosureSessions(ctx, tx, closure, gym.Location, now)
	if err != nil {
		return closurePlan{}, err
	}
	sessions = slices.DeleteFunc(sessions, func(session sessionRow) bool { return !session.isScheduled() })
	changes := buildChanges(sessions, func(session sessionRow) sessionRow {
		return session.withCancellation(cancelCauseClosure, closure.Reason)
	})
	return closurePlan{Gym: gym, Changes: changes, Now: now}, nil
}

func checkClosureDates(ctx context.Context, tx *postgres.Tx, closure api.GymClosure, today time.Time) error {
	if err := checkUpcomingDate("first_date", closure.FirstDate.Time, today); err != nil {
		return err
	}
	if err := checkDateRange("last_date", closure.FirstDate.Time, closure.LastDate.Time, maxClosureDayCount); err != nil {
		return err
	}
	laterClosures, err := listClosures(ctx, tx, closure.GymID, closure.FirstDate.Time)
	if err != nil {
		return err
	}
	if len(laterClosures) > 0 && !laterClosures[0].FirstDate.After(closure.LastDate.Time) {
		return ErrClosureOverlap
	}
	return nil
}

// applyClosures returns session as cancelled when one of closures includes its date, and otherwise as scheduled.
func applyClosures(session sessionRow, closures []api.GymClosure, location *time.Location) sessionRow {
	date := localtime.GetDate(session.StartsAt, location)
	for _, closure := range closures {
		if !date.Before(closure.FirstDate.Time) && !date.After(closure.LastDate.Time) {
			return session.withCancellation(cancelCauseClosure, closure.Reason)
		}
	}
	return session.withoutCancellation()
}
