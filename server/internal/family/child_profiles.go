package family

import (
	"context"
	"errors"
	"mime/multipart"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/account"
	"matspot/server/internal/authz"
	"matspot/server/internal/membership"
	"matspot/server/internal/postgres"
	"matspot/server/internal/realtime"
)

const maxChildCount = 10

// AuthorizeProfile returns ErrInvalidProfile unless profileID is userID or a child profile of userID.
func (s *Service) AuthorizeProfile(ctx context.Context, userID, profileID uuid.UUID) error {
	if profileID == userID {
		return nil
	}
	err := requireChildProfile(ctx, s.pool, userID, profileID)
	if errors.Is(err, account.ErrChildProfileNotFound) {
		return ErrInvalidProfile
	}
	return err
}

// ListChildProfiles returns the child profiles of guardianID in the order of their creation.
func (s *Service) ListChildProfiles(ctx context.Context, guardianID uuid.UUID) (api.ChildProfileList, error) {
	children, err := listChildProfiles(ctx, s.pool, guardianID)
	return api.ChildProfileList{Items: children}, err
}

// CreateChildProfile adds a child profile to guardianID, whose email must be verified.
func (s *Service) CreateChildProfile(ctx context.Context, guardianID uuid.UUID, request api.ChildProfileRequest) (api.ChildProfile, error) {
	return postgres.RunInTxWithResult(ctx, s.pool, func(tx *postgres.Tx) (api.ChildProfile, error) {
		if err := checkCanAddChild(ctx, tx, guardianID); err != nil {
			return api.ChildProfile{}, err
		}
		s.publisher.RefreshSubscriptionsAfterCommit(tx, guardianID)
		tx.AfterCommit(func() { s.publishFamilyChange(guardianID) })
		return insertChildProfile(ctx, tx, guardianID, request.DisplayName, s.clock.Now())
	})
}

func checkCanAddChild(ctx context.Context, tx *postgres.Tx, guardianID uuid.UUID) error {
	// The lock orders this transaction with other creations and with the guardian's deletion.
	if _, err := membership.LockUser(ctx, tx, guardianID); err != nil {
		return err
	}
	if err := authz.RequireVerifiedEmail(ctx, tx, guardianID); err != nil {
		return err
	}
	children, err := listChildProfiles(ctx, tx, guardianID)
	if err != nil {
		return err
	}
	if len(children) >= maxChildCount {
		return ErrChildLimitReached
	}
	return nil
}

// UpdateChildProfile renames childID.
func (s *Service) UpdateChildProfile(
	ctx context.Context, guardianID, childID uuid.UUID, request api.ChildProfileRequest,
) (child api.ChildProfile, err error) {
	err = s.changeChildProfile(ctx, guardianID, childID, func() error {
		child, err = updateDisplayName(ctx, s.pool, childID, request.DisplayName)
		return err
	})
	return child, err
}

// UploadPhoto replaces the photo of childID with the one in form.
func (s *Service) UploadPhoto(ctx context.Context, guardianID, childID uuid.UUID, form *multipart.Reader) (photo api.Photo, err error) {
	err = s.changeChildProfile(ctx, guardianID, childID, func() error {
		photo, err = s.accounts.UploadPhoto(ctx, childID, form)
		return err
	})
	return photo, err
}

// DeletePhoto deletes the photo of childID, if there is one.
func (s *Service) DeletePhoto(ctx context.Context, guardianID, childID uuid.UUID) error {
	return s.changeChildProfile(ctx, guardianID, childID, func() error { return s.accounts.DeletePhoto(ctx, childID) })
}

// DeleteChildProfile deletes childID by the rules of an account deletion.
func (s *Service) DeleteChildProfile(ctx context.Context, guardianID, childID uuid.UUID) error {
	if err := s.accounts.DeleteChildProfile(ctx, guardianID, childID); err != nil {
		return err
	}
	s.publishFamilyChange(guardianID)
	return nil
}

// changeChildProfile runs applyChange if childID belongs to guardianID, and then publishes the change.
func (s *Service) changeChildProfile(ctx context.Context, guardianID, childID uuid.UUID, applyChange func() error) error {
	if err := requireChildProfile(ctx, s.pool, guardianID, childID); err != nil {
		return err
	}
	if err := applyChange(); err != nil {
		return err
	}
	s.publishFamilyChange(guardianID)
	return nil
}

func (s *Service) publishFamilyChange(guardianID uuid.UUID) {
	s.publisher.Publish(realtime.UserTopic(guardianID), realtime.NewFamilyChangedMessage())
}
