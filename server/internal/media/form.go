package media

import (
	"errors"
	"fmt"
	"io"
	"io/fs"
	"mime/multipart"
	"net/http"
	"os"

	"weighpoint/server/internal/problem"
)

const maxFileBytes = 10 << 20

// saveFilePart writes the form's "file" part to a temporary file, so that an upload that is slow or waits for a
// decoder holds no memory. The caller removes the file.
func saveFilePart(form *multipart.Reader) (path string, err error) {
	part, err := findFilePart(form)
	if err != nil {
		return "", convertReadError(err)
	}
	file, err := os.CreateTemp("", "weighpoint-upload-")
	if err != nil {
		return "", fmt.Errorf("create temporary file: %w", err)
	}
	_, err = io.Copy(file, http.MaxBytesReader(nil, part, maxFileBytes))
	if err = errors.Join(err, file.Close()); err != nil {
		_ = os.Remove(file.Name())
		return "", convertReadError(err)
	}
	return file.Name(), nil
}

func findFilePart(form *multipart.Reader) (*multipart.Part, error) {
	for {
		part, err := form.NextPart()
		if err != nil || part.FormName() == "file" {
			return part, err
		}
	}
}

func convertReadError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return problem.TooLarge("Choose a photo of 10 MB or less.")
	}
	// The app retries a 503 but not a 422, so a full disk must not look like an invalid upload.
	if _, isFileError := errors.AsType[*fs.PathError](err); isFileError {
		return errors.Join(errStorageUnavailable, err)
	}
	return problem.Invalid("file", "The upload holds no complete photo.")
}
