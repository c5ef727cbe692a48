package account

import (
	"context"
	"mime/multipart"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/auth"
	"matspot/server/internal/upload"
)

// GetAccount returns the account of userID.
func (s *Service) GetAccount(ctx context.Context, userID uuid.UUID) (api.User, error) {
	return auth.GetUser(ctx, s.pool, userID)
}

// UpdateAccount changes the fields that request contains.
func (s *Service) UpdateAccount(ctx context.Context, userID uuid.UUID, request api.UpdateAccountRequest) (api.User, error) {
	if err := updateProfile(ctx, s.pool, userID, request); err != nil {
		return api.User{}, err
	}
	return s.GetAccount(ctx, userID)
}

// UploadPhoto replaces the photo of userID with the one in form.
func (s *Service) UploadPhoto(ctx context.Context, userID uuid.UUID, form *multipart.Reader) (api.Photo, error) {
	photoURL, err := s.photos.SavePhoto(ctx, form, upload.UserPhotoEdge)
	if err != nil {
		return api.Photo{}, err
	}
	if err := s.replacePhoto(ctx, userID, &photoURL); err != nil {
		s.photos.DeletePhoto(&photoURL)
		return api.Photo{}, err
	}
	return api.Photo{PhotoURL: photoURL}, nil
}

// DeletePhoto deletes the photo of userID, if there is one.
func (s *Service) DeletePhoto(ctx context.Context, userID uuid.UUID) error {
	return s.replacePhoto(ctx, userID, nil)
}

func (s *Service) replacePhoto(ctx context.Context, userID uuid.UUID, photoURL *string) error {
	previousURL, err := swapPhotoURL(ctx, s.pool, userID, photoURL)
	if err != nil {
		return err
	}
	s.photos.DeletePhoto(previousURL)
	return nil
}
