package upload

import (
	"bytes"
	"context"
	"fmt"
	"image"
	"image/color"
	"image/jpeg"
	_ "image/png" // Registers the PNG decoder.
	"io"

	"github.com/bep/imagemeta"
	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.
)

const (
	maxPixelCount = 50_000_000
	// maxSourceEdge bounds the row buffers of a resize, which grow with the edge length.
	maxSourceEdge = 65_535
	jpegQuality   = 85
)

// acceptedFormats maps the names that image.DecodeConfig returns to metadata formats.
var acceptedFormats = map[string]imagemeta.ImageFormat{
	"jpeg": imagemeta.JPEG,
	"png":  imagemeta.PNG,
	"webp": imagemeta.WebP,
}

// uprightTransforms maps each EXIF orientation other than 1 to the transform that undoes it.
var uprightTransforms = map[uint16]func(image.Image) *image.NRGBA{
	2: imaging.FlipH,
	3: imaging.Rotate180,
	4: imaging.FlipV,
	5: imaging.Transpose,
	6: imaging.Rotate270,
	7: imaging.Transverse,
	8: imaging.Rotate90,
}

// convertToJPEG checks the header of original, and only then decodes and re-encodes it.
func (s *Store) convertToJPEG(ctx context.Context, original io.ReaderAt, maxEdge int) ([]byte, error) {
	config, formatName, err := image.DecodeConfig(newPhotoReader(original))
	format, isAccepted := acceptedFormats[formatName]
	pixelCount := int64(config.Width) * int64(config.Height)
	if err != nil || !isAccepted || pixelCount == 0 {
		return nil, ErrInvalidPhoto
	}
	if pixelCount > maxPixelCount || max(config.Width, config.Height) > maxSourceEdge {
		return nil, ErrPhotoTooLarge
	}

	if err := s.decodedPixels.Acquire(ctx, pixelCount); err != nil {
		return nil, fmt.Errorf("wait to decode %d pixels: %w", pixelCount, err)
	}
	defer s.decodedPixels.Release(pixelCount)

	decoded, _, err := image.Decode(newPhotoReader(original))
	if err != nil {
		return nil, ErrInvalidPhoto
	}
	photo := imaging.Fit(decoded, maxEdge, maxEdge, imaging.CatmullRom)
	if transform, isRotated := uprightTransforms[readOrientation(original, format)]; isRotated {
		photo = transform(photo)
	}
	return encodeJPEG(photo)
}

// readOrientation returns the EXIF orientation, or 0 when the metadata is absent or damaged.
func readOrientation(original io.ReaderAt, format imagemeta.ImageFormat) uint16 {
	var orientation uint16
	_, err := imagemeta.Decode(imagemeta.Options{
		R:           newPhotoReader(original),
		ImageFormat: format,
		Sources:     imagemeta.EXIF,
		HandleTag: func(tag imagemeta.TagInfo) error {
			if tag.Tag != "Orientation" {
				return nil
			}
			orientation, _ = tag.Value.(uint16)
			return imagemeta.ErrStopWalking
		},
	})
	if err != nil {
		return 0
	}
	return orientation
}

// encodeJPEG draws photo on white, because JPEG has no alpha channel.
func encodeJPEG(photo image.Image) ([]byte, error) {
	background := imaging.New(photo.Bounds().Dx(), photo.Bounds().Dy(), color.White)
	opaque := imaging.Overlay(background, photo, image.Point{}, 1)
	var content bytes.Buffer
	if err := jpeg.Encode(&content, opaque, &jpeg.Options{Quality: jpegQuality}); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return content.Bytes(), nil
}

func newPhotoReader(original io.ReaderAt) io.ReadSeeker {
	return io.NewSectionReader(original, 0, maxPhotoBytes)
}
