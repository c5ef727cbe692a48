package upload

import (
	"bytes"
	"context"
	"image"
	"image/color"
	"image/gif"
	"net/http"
	"os"
	"testing"
	"testing/synctest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestSavePhotoStoresEachAcceptedFormatAsJPEG(t *testing.T) {
	t.Parallel()
	webpContent, err := os.ReadFile("testdata/red.webp")
	require.NoError(t, err)
	for formatName, content := range map[string][]byte{
		"JPEG": createJPEG(t, createTestImage(40, 20)),
		"PNG":  createPNG(t, createTestImage(40, 20)),
		"WebP": webpContent,
	} {
		t.Run(formatName, func(t *testing.T) {
			t.Parallel()
			assert.Equal(t, image.Pt(40, 20), saveAndDecode(t, content).Bounds().Size())
		})
	}
}

func TestSavePhotoScalesDownToMaxEdge(t *testing.T) {
	t.Parallel()
	photo := saveAndDecode(t, createPNG(t, createTestImage(1024, 256)))

	assert.Equal(t, image.Pt(UserPhotoEdge, 128), photo.Bounds().Size())
}

func TestSavePhotoAppliesEXIFOrientation(t *testing.T) {
	t.Parallel()
	// The red quadrant is the top left one of the 80x40 source.
	expectedRedPoints := map[byte]image.Point{
		1: {10, 10}, 2: {70, 10}, 3: {70, 30}, 4: {10, 30},
		5: {10, 10}, 6: {30, 10}, 7: {30, 70}, 8: {10, 70},
	}
	for orientation, point := range expectedRedPoints {
		photo := saveAndDecode(t, addOrientation(createJPEG(t, createTestImage(80, 40)), orientation))

		red, _, blue, _ := photo.At(point.X, point.Y).RGBA()
		assert.Greater(t, red, blue, "orientation %d", orientation)
	}
}

func TestSavePhotoRemovesEXIF(t *testing.T) {
	t.Parallel()
	store := createStore(t)

	photoURL, err := savePhoto(t, store, addOrientation(createJPEG(t, createTestImage(8, 8)), 6))

	require.NoError(t, err)
	assert.NotContains(t, getPhoto(t, store, photoURL).Body.String(), "Exif")
}

func TestSavePhotoDrawsTransparencyOnWhite(t *testing.T) {
	t.Parallel()
	photo := saveAndDecode(t, createPNG(t, image.NewNRGBA(image.Rect(0, 0, 8, 8))))

	assert.Equal(t, color.Gray{Y: 255}, color.GrayModel.Convert(photo.At(4, 4)))
}

func TestSavePhotoRejectsInvalidContent(t *testing.T) {
	t.Parallel()
	var gifContent bytes.Buffer
	require.NoError(t, gif.Encode(&gifContent, createTestImage(8, 8), nil))
	testCases := map[string]struct {
		content       []byte
		expectedError error
	}{
		"empty file":          {nil, ErrInvalidPhoto},
		"HTML":                {[]byte("<html></html>"), ErrInvalidPhoto},
		"GIF":                 {gifContent.Bytes(), ErrInvalidPhoto},
		"truncated PNG":       {createPNGHeader(100, 100), ErrInvalidPhoto},
		"over 50 megapixels":  {createPNGHeader(10_000, 5_001), ErrPhotoTooLarge},
		"over the edge limit": {createPNGHeader(maxSourceEdge+1, 1), ErrPhotoTooLarge},
		"over 10 MB":          {make([]byte, maxPhotoBytes+1), ErrPhotoTooLarge},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			_, err := savePhoto(t, createStore(t), testCase.content)

			assert.ErrorIs(t, err, testCase.expectedError)
		})
	}
}

func TestSavePhotoRequiresPhotoField(t *testing.T) {
	t.Parallel()
	form := createForm(t, "picture", createPNG(t, createTestImage(8, 8)))

	_, err := createStore(t).SavePhoto(t.Context(), form, UserPhotoEdge)

	assert.ErrorIs(t, err, ErrMissingPhoto)
}

func TestSavePhotoWaitsWhileOtherUploadsUseThePixelLimit(t *testing.T) {
	t.Parallel()
	synctest.Test(t, func(t *testing.T) {
		store := createStore(t)
		form := createForm(t, photoFieldName, createPNG(t, createTestImage(8, 8)))
		require.NoError(t, store.decodedPixels.Acquire(context.Background(), maxPixelCount-63))
		results := make(chan error, 1)

		go func() {
			_, err := store.SavePhoto(t.Context(), form, UserPhotoEdge)
			results <- err
		}()
		synctest.Wait()

		assert.Empty(t, results)
		store.decodedPixels.Release(1)
		assert.NoError(t, <-results)
	})
}

func TestDeletedPhotoIsNotServed(t *testing.T) {
	t.Parallel()
	store := createStore(t)
	photoURL, err := savePhoto(t, store, createPNG(t, createTestImage(8, 8)))
	require.NoError(t, err)

	store.DeletePhoto(&photoURL)

	assert.Equal(t, http.StatusNotFound, getPhoto(t, store, photoURL).Code)
}

func TestDirectoryIsNotListed(t *testing.T) {
	t.Parallel()
	for _, urlPath := range []string{URLPrefix, URLPrefix + ".", URLPrefix + ".."} {
		assert.Equal(t, http.StatusNotFound, getPhoto(t, createStore(t), urlPath).Code, urlPath)
	}
}
