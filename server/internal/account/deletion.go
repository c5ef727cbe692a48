package account

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/postgres"
)

// purgeDelay lets the requests that were in flight at the deletion end before the user row is erased.
const purgeDelay = 5 * time.Minute

// DeleteAccount disables the account of userID and its child profiles, and schedules
// their erasure. It returns membership.ErrLastAdmin when a gym has no other admin.
func (s *Service) DeleteAccount(ctx context.Context, userID uuid.UUID) error {
	return postgres.RunInTx(ctx, s.pool, func(tx *postgres.Tx) error {
		return s.disableAccount(ctx, tx, userID)
	})
}

// DeleteAccountWithCode is DeleteAccount for the owner of an emailed deletion code.
func (s *Service) DeleteAccountWithCode(ctx context.Context, clientIP string, request api.EmailCodeRequest) error {
	return s.auth.RedeemDeletionCode(ctx, clientIP, request, func(tx *postgres.Tx, userID uuid.UUID) error {
		return s.disableAccount(ctx, tx, userID)
	})
}

// DeleteChildProfile disables childID, a child profile of guardianID, and schedules its erasure.
func (s *Service) DeleteChildProfile(ctx context.Context, guardianID, childID uuid.UUID) error {
	return postgres.RunInTx(ctx, s.pool, func(tx *postgres.Tx) error {
		childIDs, err := listChildIDs(ctx, tx, guardianID)
		if err != nil {
			return err
		}
		if !slices.Contains(childIDs, childID) {
			return ErrChildProfileNotFound
		}
		return s.disableProfile(ctx, tx, childID)
	})
}

func (s *Service) disableAccount(ctx context.Context, tx *postgres.Tx, userID uuid.UUID) error {
	if err := lockFamily(ctx, tx, userID); err != nil {
		return err
	}
	if err := s.auth.DeleteCredentials(ctx, tx, userID); err != nil {
		return err
	}
	childIDs, err := listChildIDs(ctx, tx, userID)
	if err != nil {
		return err
	}
	for _, profileID := range append([]uuid.UUID{userID}, childIDs...) {
		if err := s.disableProfile(ctx, tx, profileID); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) disableProfile(ctx context.Context, tx *postgres.Tx, profileID uuid.UUID) error {
	if err := s.memberships.EndAllMemberships(ctx, tx, profileID); err != nil {
		return err
	}
	if err := s.events.WithdrawFutureSignups(ctx, tx, profileID); err != nil {
		return err
	}
	if err := s.notifications.DeleteUserNotifications(ctx, tx, profileID); err != nil {
		return err
	}
	return markUserDeleted(ctx, tx, profileID, s.clock.Now())
}

func (s *Service) purgeDeletedUsers(ctx context.Context) error {
	users, err := listDeletedUsers(ctx, s.pool, s.clock.Now().Add(-purgeDelay))
	if err != nil {
		return err
	}
	var purgeErrors []error
	for _, user := range users {
		// The row is the only reference to the file, so it is deleted last.
		s.uploads.DeletePhoto(user.PhotoURL)
		purgeErrors = append(purgeErrors, deleteUser(ctx, s.pool, user.ID))
	}
	return errors.Join(purgeErrors...)
}
