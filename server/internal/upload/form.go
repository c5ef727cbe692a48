package upload

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"mime/multipart"
	"net/http"
)

const (
	photoFieldName = "photo"
	maxPhotoBytes  = 10 << 20

	// MaxFormBytes is the body limit of an upload: the photo plus its multipart framing.
	MaxFormBytes = maxPhotoBytes + 64<<10
)

// copyPhotoField streams the photo field of form to destination.
func copyPhotoField(destination io.Writer, form *multipart.Reader) error {
	for {
		part, err := form.NextPart()
		if errors.Is(err, io.EOF) {
			return ErrMissingPhoto
		}
		if err != nil {
			return classifyCopyError(err)
		}
		if part.FormName() != photoFieldName {
			continue
		}
		if _, err := io.Copy(destination, http.MaxBytesReader(nil, part, maxPhotoBytes)); err != nil {
			return classifyCopyError(err)
		}
		return nil
	}
}

// classifyCopyError separates a failed write to the server's disk from a bad request body.
func classifyCopyError(err error) error {
	if _, isDiskError := errors.AsType[*fs.PathError](err); isDiskError {
		return fmt.Errorf("write temporary file: %w", err)
	}
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return ErrPhotoTooLarge
	}
	return ErrMalformedForm
}
