package account

import (
	"context"
	"errors"
	"fmt"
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
		return s.disableProfiles(ctx, tx, []uuid.UUID{childID})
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
	return s.disableProfiles(ctx, tx, append([]uuid.UUID{userID}, childIDs...))
}

// disableProfiles finishes each step for all of profileIDs before the next one, which keeps the lock order.
func (s *Service) disableProfiles(ctx context.Context, tx *postgres.Tx, profileIDs []uuid.UUID) error {
	for _, profileID := range profileIDs {
		if err := s.memberships.EndAllMemberships(ctx, tx, profileID); err != nil {
			return err
		}
	}
	if err := s.events.WithdrawFutureSignups(ctx, tx, profileIDs); err != nil {
		return err
	}
	for _, profileID := range profileIDs {
		if err := s.notifications.DeleteUserNotifications(ctx, tx, profileID); err != nil {
			return err
		}
		if err := markUserDeleted(ctx, tx, profileID, s.clock.Now()); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) purgeDeletedUsers(ctx context.Context) error {
	users, err := listDeletedUsers(ctx, s.pool, s.clock.Now().Add(-purgeDelay))
	if err != nil {
		return err
	}
	var purgeErrors []error
	for _, user := range users {
		purgeErrors = append(purgeErrors, s.purgeUser(ctx, user))
	}
	return errors.Join(purgeErrors...)
}

// purgeUser keeps the row until the photo file is deleted, because the row is the only reference to that file.
func (s *Service) purgeUser(ctx context.Context, user deletedUser) error {
	if err := s.photos.TryDeletePhoto(user.PhotoURL); err != nil {
		return fmt.Errorf("purge user %s: %w", user.ID, err)
	}
	return deleteUser(ctx, s.pool, user.ID)
}
