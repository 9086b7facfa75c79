package media

import (
	"bytes"
	"fmt"
	"image"
	"image/color"
	"slices"

	"github.com/disintegration/imaging"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.

	"weighpoint/server/internal/problem"
)

const (
	maxPixelCount = 40_000_000
	// Resizing allocates in proportion to the longer side, so a strip of 40,000,000 by 1 would take gigabytes.
	maxSide       = 20_000
	fullSide      = 2048
	thumbnailSide = 400
	jpegQuality   = 82
)

var acceptedFormats = []string{"jpeg", "png", "webp"}

// renditions are the JPEG files stored for one photo.
type renditions struct {
	full      []byte
	thumbnail []byte
}

// createRenditions re-encodes an upload. Only pixels are kept, which removes GPS and all other metadata.
func createRenditions(upload []byte) (renditions, error) {
	header, format, err := image.DecodeConfig(bytes.NewReader(upload))
	if err != nil || !slices.Contains(acceptedFormats, format) {
		return renditions{}, problem.Invalid("file", "Choose a JPEG, PNG or WebP photo.")
	}
	// A small file can declare a huge image, so this check precedes decoding.
	if header.Width*header.Height > maxPixelCount {
		return renditions{}, problem.Invalid("file", "Choose a photo of 40 megapixels or less.")
	}
	if max(header.Width, header.Height) > maxSide {
		return renditions{}, problem.Invalid("file", "Choose a photo of at most 20,000 pixels on a side.")
	}
	original, err := imaging.Decode(bytes.NewReader(upload), imaging.AutoOrientation(true))
	if err != nil || original.Bounds().Empty() {
		return renditions{}, problem.Invalid("file", "This photo is damaged. Choose another.")
	}

	fullImage := removeTransparency(imaging.Fit(original, fullSide, fullSide, imaging.CatmullRom))
	full, err := encodeJPEG(fullImage)
	if err != nil {
		return renditions{}, err
	}
	thumbnail, err := encodeJPEG(imaging.Fit(fullImage, thumbnailSide, thumbnailSide, imaging.CatmullRom))
	if err != nil {
		return renditions{}, err
	}
	return renditions{full: full, thumbnail: thumbnail}, nil
}

// removeTransparency draws source on white, because JPEG would turn transparent pixels black.
func removeTransparency(source *image.NRGBA) *image.NRGBA {
	if source.Opaque() {
		return source
	}
	background := imaging.New(source.Rect.Dx(), source.Rect.Dy(), color.White)
	return imaging.Overlay(background, source, image.Point{}, 1)
}

func encodeJPEG(source image.Image) ([]byte, error) {
	var encoded bytes.Buffer
	if err := imaging.Encode(&encoded, source, imaging.JPEG, imaging.JPEGQuality(jpegQuality)); err != nil {
		return nil, fmt.Errorf("encode JPEG: %w", err)
	}
	return encoded.Bytes(), nil
}
