package apitest

import (
	"bytes"
	"image"
	"image/jpeg"
	"mime/multipart"
	"net/http"

	"github.com/google/uuid"
)

// UploadPhoto uploads a small JPEG and returns its media ID.
func (c *Client) UploadPhoto() uuid.UUID {
	c.t.Helper()
	var file bytes.Buffer
	if err := jpeg.Encode(&file, image.NewGray(image.Rect(0, 0, 8, 8)), nil); err != nil {
		c.t.Fatal(err)
	}
	id := uuid.New()
	c.UploadFile(id, file.Bytes()).ExpectStatus(http.StatusOK)
	return id
}

// UploadFile sends content to POST /media.
func (c *Client) UploadFile(id uuid.UUID, content []byte) Response {
	c.t.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	// Writes to a bytes.Buffer cannot fail.
	part, _ := form.CreateFormFile("file", "photo.jpg")
	_, _ = part.Write(content)
	_ = form.Close()
	return c.SendBytes(http.MethodPost, "/media?id="+id.String(), form.FormDataContentType(), body.Bytes())
}
