// Package authz checks what a user may do at a gym.
//
// Check functions decide from a role that the caller has already read. Require
// functions read the role first.
package authz

import (
	"context"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/apperror"
	"matspot/server/internal/postgres"
)

// NoRole is the role of a user without an active membership.
const NoRole api.Role = ""

// Errors that are reported to the client.
var (
	ErrForbidden        = apperror.New(apperror.KindForbidden, api.ErrorCodeForbidden, "the caller's role does not permit this operation")
	ErrNotMember        = apperror.New(apperror.KindForbidden, api.ErrorCodeNotMember, "the user is not an active member of the gym")
	ErrEmailNotVerified = apperror.New(apperror.KindForbidden, api.ErrorCodeEmailNotVerified, "the caller's email is not verified")
)

// IsStaff reports whether role is trainer or admin.
func IsStaff(role api.Role) bool {
	return role == api.RoleTrainer || role == api.RoleAdmin
}

// CheckMember returns ErrNotMember for NoRole.
func CheckMember(role api.Role) error {
	if role == NoRole {
		return ErrNotMember
	}
	return nil
}

// CheckStaff returns ErrForbidden unless role is trainer or admin.
func CheckStaff(role api.Role) error {
	if !IsStaff(role) {
		return ErrForbidden
	}
	return nil
}

// CheckAdmin returns ErrForbidden unless role is admin.
func CheckAdmin(role api.Role) error {
	if role != api.RoleAdmin {
		return ErrForbidden
	}
	return nil
}

// CheckInstructorOrAdmin returns ErrForbidden unless role is admin, or userID is staff and equals instructorID.
func CheckInstructorOrAdmin(role api.Role, userID uuid.UUID, instructorID *uuid.UUID) error {
	if instructorID != nil && *instructorID == userID {
		return CheckStaff(role)
	}
	return CheckAdmin(role)
}

// RequireStaff returns the role of userID at gymID, and ErrForbidden unless it is trainer or admin.
func RequireStaff(ctx context.Context, db postgres.Querier, userID, gymID uuid.UUID) (api.Role, error) {
	role, err := GetRole(ctx, db, userID, gymID)
	if err != nil {
		return NoRole, err
	}
	return role, CheckStaff(role)
}

// RequireAdmin returns ErrForbidden unless userID is an admin of gymID.
func RequireAdmin(ctx context.Context, db postgres.Querier, userID, gymID uuid.UUID) error {
	role, err := GetRole(ctx, db, userID, gymID)
	if err != nil {
		return err
	}
	return CheckAdmin(role)
}

// RequireVerifiedEmail returns ErrEmailNotVerified unless userID has a verified email.
func RequireVerifiedEmail(ctx context.Context, db postgres.Querier, userID uuid.UUID) error {
	isVerified, err := IsEmailVerified(ctx, db, userID)
	if err != nil {
		return err
	}
	if !isVerified {
		return ErrEmailNotVerified
	}
	return nil
}
