// Package datafile reads published data files from a URL or from the local file system.
package datafile

import (
	"compress/gzip"
	"context"
	"fmt"
	"io"
	"net/http"
	"os"
	"strings"
	"time"
)

const (
	maxFileBytes    = 256 << 20
	downloadTimeout = 10 * time.Minute
)

var httpClient = &http.Client{Timeout: downloadTimeout}

// Read returns the content at location, an HTTP(S) URL or a path. It decompresses a location that ends in ".gz".
func Read(ctx context.Context, location string) ([]byte, error) {
	content, err := readContent(ctx, location)
	if err != nil {
		return nil, fmt.Errorf("read %s: %w", location, err)
	}
	return content, nil
}

// Join appends fileName to base, a URL or a directory.
func Join(base, fileName string) string {
	return strings.TrimSuffix(base, "/") + "/" + fileName
}

func readContent(ctx context.Context, location string) ([]byte, error) {
	file, err := openLocation(ctx, location)
	if err != nil {
		return nil, err
	}
	defer func() { _ = file.Close() }()

	reader := file
	if strings.HasSuffix(location, ".gz") {
		if reader, err = gzip.NewReader(file); err != nil {
			return nil, err
		}
	}
	return io.ReadAll(http.MaxBytesReader(nil, reader, maxFileBytes))
}

func openLocation(ctx context.Context, location string) (io.ReadCloser, error) {
	if !strings.HasPrefix(location, "http://") && !strings.HasPrefix(location, "https://") {
		return os.Open(location) //nolint:gosec // The operator configures the location.
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, location, nil)
	if err != nil {
		return nil, err
	}
	response, err := httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	if response.StatusCode != http.StatusOK {
		_ = response.Body.Close()
		return nil, fmt.Errorf("status %d", response.StatusCode)
	}
	return response.Body, nil
}
