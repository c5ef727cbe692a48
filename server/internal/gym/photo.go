package gym

import (
	"context"
	"mime/multipart"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/authz"
	"matspot/server/internal/postgres"
	"matspot/server/internal/upload"
)

// UploadPhoto replaces the photo of gymID with the one in form.
func (s *Service) UploadPhoto(ctx context.Context, userID, gymID uuid.UUID, form *multipart.Reader) (api.Photo, error) {
	if err := authz.RequireAdmin(ctx, s.pool, userID, gymID); err != nil {
		return api.Photo{}, err
	}
	photoURL, err := s.photos.SavePhoto(ctx, form, upload.GymPhotoEdge)
	if err != nil {
		return api.Photo{}, err
	}
	if err := s.replacePhoto(ctx, userID, gymID, &photoURL); err != nil {
		s.photos.DeletePhoto(&photoURL)
		return api.Photo{}, err
	}
	return api.Photo{PhotoURL: photoURL}, nil
}

// DeletePhoto deletes the photo of gymID, if it has one.
func (s *Service) DeletePhoto(ctx context.Context, userID, gymID uuid.UUID) error {
	return s.replacePhoto(ctx, userID, gymID, nil)
}

func (s *Service) replacePhoto(ctx context.Context, userID, gymID uuid.UUID, photoURL *string) error {
	return postgres.RunInTx(ctx, s.pool, func(tx *postgres.Tx) error {
		gym, err := s.lockGymAsAdmin(ctx, tx, userID, gymID)
		if err != nil {
			return err
		}
		tx.AfterCommit(func() { s.photos.DeletePhoto(gym.PhotoURL) })
		s.publishGymChange(tx, gymID)
		return updatePhotoURL(ctx, tx, gymID, photoURL)
	})
}
