package media

import (
	"errors"
	"io"
	"mime/multipart"
	"net/http"

	"weighpoint/server/internal/problem"
)

const maxFileBytes = 10 << 20

// readFilePart returns the content of the form's "file" part.
func readFilePart(form *multipart.Reader) ([]byte, error) {
	for {
		part, err := form.NextPart()
		if err != nil {
			return nil, convertReadError(err)
		}
		if part.FormName() != "file" {
			continue
		}
		content, err := io.ReadAll(http.MaxBytesReader(nil, part, maxFileBytes))
		if err != nil {
			return nil, convertReadError(err)
		}
		return content, nil
	}
}

func convertReadError(err error) error {
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return problem.TooLarge("Choose a photo of 10 MB or less.")
	}
	return problem.Invalid("file", "The upload holds no complete photo.")
}
