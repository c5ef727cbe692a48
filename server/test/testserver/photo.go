package testserver

import (
	"bytes"
	"errors"
	"image"
	"image/png"
	"mime/multipart"
	"net/http"
	"os"

	"github.com/stretchr/testify/require"

	"matspot/server/api"
)

const samplePhotoEdge = 16

// TryUploadSamplePhoto sends a small PNG to path, such as "/me/photo".
func (u *User) TryUploadSamplePhoto(path string) *Response {
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("photo", "photo.png")
	if err != nil {
		return u.ReadResponse(nil, err)
	}
	if err := errors.Join(png.Encode(part, image.NewGray(image.Rect(0, 0, samplePhotoEdge, samplePhotoEdge))), form.Close()); err != nil {
		return u.ReadResponse(nil, err)
	}
	return u.WithHeader("Content-Type", form.FormDataContentType()).SendRequest(http.MethodPut, path, body.Bytes())
}

// UploadSamplePhoto is TryUploadSamplePhoto, and returns the photo_url.
func (u *User) UploadSamplePhoto(path string) string {
	u.T.Helper()
	return Decode[api.Photo](u.TryUploadSamplePhoto(path)).PhotoURL
}

// ListPhotoFiles returns the entries of the upload directory.
func (s *Server) ListPhotoFiles() []os.DirEntry {
	s.T.Helper()
	files, err := os.ReadDir(s.Config.UploadDirectory)
	require.NoError(s.T, err)
	return files
}
