// Package upload validates, re-encodes, stores and serves uploaded photos.
package upload

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"io/fs"
	"log/slog"
	"mime/multipart"
	"net/http"
	"os"
	"path"
	"path/filepath"
	"regexp"

	"golang.org/x/sync/semaphore"
)

const (
	// URLPrefix is the path under which Store serves photos.
	URLPrefix = "/photos/"

	// UserPhotoEdge and GymPhotoEdge are the longest edges of stored photos, in pixels.
	UserPhotoEdge = 512
	GymPhotoEdge  = 1600
)

var fileNamePattern = regexp.MustCompile(`^[A-Z2-7]+\.jpg$`)

// Store keeps photos as JPEG files with random names in one directory.
type Store struct {
	directory string
	// decodedPixels limits the pixels that all concurrent uploads hold in memory.
	decodedPixels *semaphore.Weighted
}

// NewStore creates directory when it is missing.
func NewStore(directory string) (*Store, error) {
	if err := os.MkdirAll(directory, 0o750); err != nil {
		return nil, fmt.Errorf("create upload directory %q: %w", directory, err)
	}
	return &Store{directory: directory, decodedPixels: semaphore.NewWeighted(maxPixelCount)}, nil
}

// SavePhoto stores the photo field of form upright, without metadata and scaled down to
// maxEdge pixels. It returns the URL path of the stored file.
func (s *Store) SavePhoto(ctx context.Context, form *multipart.Reader, maxEdge int) (string, error) {
	// The original waits on disk, so that slow and queued uploads hold no memory.
	original, err := os.CreateTemp("", "matspot-upload-*")
	if err != nil {
		return "", fmt.Errorf("create temporary file: %w", err)
	}
	defer removeTemporaryFile(original)

	if err := copyPhotoField(original, form); err != nil {
		return "", err
	}
	content, err := s.convertToJPEG(ctx, original, maxEdge)
	if err != nil {
		return "", err
	}
	fileName := rand.Text() + ".jpg"
	if err := os.WriteFile(filepath.Join(s.directory, fileName), content, 0o600); err != nil {
		return "", fmt.Errorf("write photo %s: %w", fileName, err)
	}
	return URLPrefix + fileName, nil
}

// DeletePhoto is TryDeletePhoto for a file that no row refers to any longer. A failure is
// logged instead of failing the request.
func (s *Store) DeletePhoto(photoURL *string) {
	if err := s.TryDeletePhoto(photoURL); err != nil {
		slog.Error("delete photo", "error", err)
	}
}

// TryDeletePhoto deletes the file of photoURL. A nil photoURL or a missing file is not an error.
func (s *Store) TryDeletePhoto(photoURL *string) error {
	if photoURL == nil {
		return nil
	}
	err := os.Remove(filepath.Join(s.directory, path.Base(*photoURL)))
	if err != nil && !errors.Is(err, fs.ErrNotExist) {
		return fmt.Errorf("delete photo file: %w", err)
	}
	return nil
}

// ServeHTTP serves the photo that the last segment of the request path names.
func (s *Store) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	fileName := path.Base(request.URL.Path)
	if !fileNamePattern.MatchString(fileName) {
		http.NotFound(writer, request)
		return
	}
	writer.Header().Set("Cache-Control", "private, max-age=31536000, immutable")
	http.ServeFileFS(writer, request, os.DirFS(s.directory), fileName)
}

func removeTemporaryFile(file *os.File) {
	if err := errors.Join(file.Close(), os.Remove(file.Name())); err != nil {
		slog.Error("remove temporary file", "error", err)
	}
}
