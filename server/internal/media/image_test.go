package media

import (
	"bytes"
	"encoding/base64"
	"encoding/binary"
	"errors"
	"hash/crc32"
	"image"
	"image/color"
	"image/gif"
	"image/jpeg"
	"image/png"
	"slices"
	"strings"
	"testing"

	"weighpoint/server/internal/problem"
	"weighpoint/server/test/expect"
)

func createJPEG(t testing.TB, width, height int) []byte {
	t.Helper()
	var file bytes.Buffer
	expect.NoError(t, jpeg.Encode(&file, image.NewRGBA(image.Rect(0, 0, width, height)), nil))
	return file.Bytes()
}

func createPNG(t testing.TB, source image.Image) []byte {
	t.Helper()
	var file bytes.Buffer
	expect.NoError(t, png.Encode(&file, source))
	return file.Bytes()
}

// addExif inserts an APP1 segment with orientation 6 (rotate 90 degrees), followed by comment.
func addExif(file []byte, comment string) []byte {
	payload := "Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x01\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00\x00\x00\x00\x00" + comment
	return slices.Concat(file[:2], []byte{0xff, 0xe1, 0, byte(len(payload) + 2)}, []byte(payload), file[2:])
}

func decodeJPEG(t *testing.T, file []byte) image.Image {
	t.Helper()
	decoded, err := jpeg.Decode(bytes.NewReader(file))
	expect.NoError(t, err)
	return decoded
}

func expectRefusal(t *testing.T, upload []byte, expectedText string) {
	t.Helper()
	_, err := createRenditions(upload)
	if refusal, ok := errors.AsType[*problem.Error](err); !ok || !strings.Contains(refusal.Message, expectedText) {
		t.Errorf("expected a refusal that names %q, actual %v", expectedText, err)
	}
}

func TestLargePhotoIsScaledToBothSizes(t *testing.T) {
	files, err := createRenditions(createJPEG(t, 2560, 160))

	expect.NoError(t, err)
	expect.Equal(t, image.Pt(2048, 128), decodeJPEG(t, files.full).Bounds().Size())
	expect.Equal(t, image.Pt(400, 25), decodeJPEG(t, files.thumbnail).Bounds().Size())
}

func TestMetadataIsRemoved(t *testing.T) {
	files, err := createRenditions(addExif(createJPEG(t, 40, 20), "34.5444N"))

	expect.NoError(t, err)
	expect.Equal(t, false, bytes.Contains(slices.Concat(files.full, files.thumbnail), []byte("34.5444N")))
}

func TestOrientationIsAppliedToThePixels(t *testing.T) {
	files, err := createRenditions(addExif(createJPEG(t, 40, 20), ""))

	expect.NoError(t, err)
	expect.Equal(t, image.Pt(20, 40), decodeJPEG(t, files.full).Bounds().Size())
}

func TestTransparentPixelsBecomeWhite(t *testing.T) {
	files, err := createRenditions(createPNG(t, image.NewNRGBA(image.Rect(0, 0, 8, 8))))

	expect.NoError(t, err)
	expect.Equal[color.Color](t, color.Gray{Y: 255}, color.GrayModel.Convert(decodeJPEG(t, files.full).At(4, 4)))
}

func TestWebPIsAccepted(t *testing.T) {
	onePixel, err := base64.StdEncoding.DecodeString("UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA==")
	expect.NoError(t, err)

	_, err = createRenditions(onePixel)

	expect.NoError(t, err)
}

func TestOtherFormatsAreRefused(t *testing.T) {
	var animation bytes.Buffer
	expect.NoError(t, gif.Encode(&animation, image.NewGray(image.Rect(0, 0, 8, 8)), nil))

	for _, upload := range [][]byte{animation.Bytes(), []byte("<svg/>"), nil} {
		expectRefusal(t, upload, "JPEG, PNG or WebP")
	}
}

func TestPixelLimitIsCheckedBeforeDecoding(t *testing.T) {
	// Neither file has pixel data, so one that passes the limit is then reported as damaged.
	createHeader := func(width, height uint32) []byte {
		// The IHDR chunk holds the width at byte 16, the height at 20 and its checksum at 29.
		header := createPNG(t, image.NewGray(image.Rect(0, 0, 1, 1)))[:33]
		binary.BigEndian.PutUint32(header[16:], width)
		binary.BigEndian.PutUint32(header[20:], height)
		binary.BigEndian.PutUint32(header[29:], crc32.ChecksumIEEE(header[12:29]))
		return header
	}

	expectRefusal(t, createHeader(8000, 5000), "damaged")
	expectRefusal(t, createHeader(8000, 5001), "40 megapixels")
}

func TestExtremeAspectRatiosAreAccepted(t *testing.T) {
	for _, size := range []image.Point{{X: 1, Y: 20_000}, {X: 20_000, Y: 1}} {
		files, err := createRenditions(createJPEG(t, size.X, size.Y))

		expect.NoError(t, err)
		expect.Equal(t, false, decodeJPEG(t, files.thumbnail).Bounds().Empty())
	}
}

func TestSideIsLimitedTo20000Pixels(t *testing.T) {
	expectRefusal(t, createJPEG(t, 20_001, 1), "20,000 pixels")
	expectRefusal(t, createJPEG(t, 1, 20_001), "20,000 pixels")
}

func FuzzCreateRenditions(f *testing.F) {
	f.Add(addExif(createJPEG(f, 8, 8), ""))
	f.Add(createPNG(f, image.NewNRGBA(image.Rect(0, 0, 8, 8))))

	f.Fuzz(func(t *testing.T, upload []byte) {
		_, err := createRenditions(upload)
		if _, isRefusal := errors.AsType[*problem.Error](err); err != nil && !isRefusal {
			t.Errorf("expected success or a refusal, actual %v", err)
		}
	})
}

func BenchmarkCreateRenditions(b *testing.B) {
	upload := createJPEG(b, 2048, 1536)
	b.ReportAllocs()

	for b.Loop() {
		_, err := createRenditions(upload)
		expect.NoError(b, err)
	}
}
