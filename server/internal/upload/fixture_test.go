package upload

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/jpeg"
	"image/png"
	"mime/multipart"
	"net/http"
	"net/http/httptest"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"
)

func createStore(t *testing.T) *Store {
	t.Helper()
	store, err := NewStore(t.TempDir())
	require.NoError(t, err)
	return store
}

func createForm(t *testing.T, fieldName string, content []byte) *multipart.Reader {
	t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	part, err := writer.CreateFormFile(fieldName, "photo.jpg")
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return multipart.NewReader(&body, writer.Boundary())
}

func savePhoto(t *testing.T, store *Store, content []byte) (string, error) {
	t.Helper()
	return store.SavePhoto(t.Context(), createForm(t, photoFieldName, content), UserPhotoEdge)
}

func getPhoto(t *testing.T, store *Store, photoURL string) *httptest.ResponseRecorder {
	t.Helper()
	response := httptest.NewRecorder()
	store.ServeHTTP(response, httptest.NewRequestWithContext(t.Context(), http.MethodGet, photoURL, nil))
	return response
}

func saveAndDecode(t *testing.T, content []byte) image.Image {
	t.Helper()
	store := createStore(t)
	photoURL, err := savePhoto(t, store, content)
	require.NoError(t, err)
	photo, err := jpeg.Decode(getPhoto(t, store, photoURL).Body)
	require.NoError(t, err)
	return photo
}

// createTestImage returns a blue image whose top left quadrant is red.
func createTestImage(width, height int) image.Image {
	background := imaging.New(width, height, color.NRGBA{B: 255, A: 255})
	quadrant := imaging.New(width/2, height/2, color.NRGBA{R: 255, A: 255})
	return imaging.Paste(background, quadrant, image.Point{})
}

func createJPEG(t *testing.T, source image.Image) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, jpeg.Encode(&content, source, nil))
	return content.Bytes()
}

func createPNG(t *testing.T, source image.Image) []byte {
	t.Helper()
	var content bytes.Buffer
	require.NoError(t, png.Encode(&content, source))
	return content.Bytes()
}

// createPNGHeader returns the signature and IHDR chunk of an RGB PNG, without pixel data.
func createPNGHeader(width, height uint32) []byte {
	chunk := binary.BigEndian.AppendUint32([]byte("IHDR"), width)
	chunk = binary.BigEndian.AppendUint32(chunk, height)
	chunk = append(chunk, 8, 2, 0, 0, 0)
	chunk = binary.BigEndian.AppendUint32(chunk, crc32.ChecksumIEEE(chunk))
	return append([]byte("\x89PNG\r\n\x1a\n\x00\x00\x00\x0d"), chunk...)
}

// addOrientation inserts an EXIF segment after the start-of-image marker of jpegContent.
func addOrientation(jpegContent []byte, orientation byte) []byte {
	segmentHeader := []byte("\xff\xe1\x00\x22Exif\x00\x00")
	tiffHeader := []byte("MM\x00\x2a\x00\x00\x00\x08")
	directory := []byte{0, 1, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0, 0, 0, 0, 0}
	return slices.Concat(jpegContent[:2], segmentHeader, tiffHeader, directory, jpegContent[2:])
}
