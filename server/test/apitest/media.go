package apitest

import (
	"bytes"
	"image"
	"image/jpeg"
	"io/fs"
	"mime/multipart"
	"net/http"
	"os"

	"github.com/google/uuid"
)

// EncodeSmallJPEG returns a photo of 8 by 8 pixels.
func EncodeSmallJPEG() []byte {
	var file bytes.Buffer
	_ = jpeg.Encode(&file, image.NewGray(image.Rect(0, 0, 8, 8)), nil) // Writes to a bytes.Buffer cannot fail.
	return file.Bytes()
}

// EncodePhotoForm returns the body of an upload of content.
func EncodePhotoForm(content []byte) (contentType string, body []byte) {
	var buffer bytes.Buffer
	form := multipart.NewWriter(&buffer)
	// Writes to a bytes.Buffer cannot fail.
	part, _ := form.CreateFormFile("file", "photo.jpg")
	_, _ = part.Write(content)
	_ = form.Close()
	return form.FormDataContentType(), buffer.Bytes()
}

// UploadPhoto uploads a small JPEG and returns its media ID.
func (c *Client) UploadPhoto() uuid.UUID {
	c.t.Helper()
	id := uuid.New()
	c.UploadFile(id, EncodeSmallJPEG()).ExpectStatus(http.StatusOK)
	return id
}

// UploadFile sends content to POST /media.
func (c *Client) UploadFile(id uuid.UUID, content []byte) Response {
	c.t.Helper()
	c.server.t.Cleanup(func() { _ = os.RemoveAll(c.server.MediaDirectory) })
	contentType, body := EncodePhotoForm(content)
	return c.SendBytes(http.MethodPost, "/media?id="+id.String(), contentType, body)
}

// CountPhotoFiles returns the number of stored files: two for each photo.
func (s *Server) CountPhotoFiles() int {
	s.t.Helper()
	names, err := fs.Glob(os.DirFS(s.MediaDirectory), "*/*.jpg")
	if err != nil {
		s.t.Fatal(err)
	}
	return len(names)
}

// InsertCatchWithPhoto stores a trip whose one catch has the photo.
func (s *Server) InsertCatchWithPhoto(owner User, photoID uuid.UUID, isPublic bool) {
	s.t.Helper()
	s.Exec(`
		WITH trip AS (
			INSERT INTO trips (id, owner_id, lat, lon, start_at, end_at, time_zone, notes, created_at, updated_at)
			VALUES (gen_random_uuid(), $1, 34.5, -86.2, now() - interval '1 hour', now(), 'America/Chicago', '', now(), now())
			RETURNING id
		)
		INSERT INTO catches (id, trip_id, owner_id, species, caught_at, photo_id, is_public, created_at, updated_at, rounded_lat, rounded_lon)
		SELECT gen_random_uuid(), trip.id, $1, 'Walleye', now(), $2, $3, now(), now(), 34.5, -86.2 FROM trip`,
		owner.ID, photoID, isPublic)
}
