// Package providertest serves fixed responses to the provider clients under test.
package providertest

import (
	"maps"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"sync"
	"testing"
)

// Response is one canned response.
type Response struct {
	Status int // 200 when zero.
	Header http.Header
	Body   string
}

// Server answers with its responses in order, and repeats the last.
type Server struct {
	URL string

	mutex    sync.Mutex
	requests []*http.Request
}

// Start runs a Server until the test ends.
func Start(t testing.TB, responses ...Response) *Server {
	t.Helper()
	server := &Server{}
	httpServer := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		server.mutex.Lock()
		defer server.mutex.Unlock()
		response := responses[min(len(server.requests), len(responses)-1)]
		server.requests = append(server.requests, request)
		maps.Copy(writer.Header(), response.Header)
		writer.WriteHeader(max(response.Status, http.StatusOK))
		_, _ = writer.Write([]byte(response.Body))
	}))
	t.Cleanup(httpServer.Close)
	server.URL = httpServer.URL
	return server
}

// ListRequests returns the requests received so far.
func (s *Server) ListRequests() []*http.Request {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.requests
}

// ReadSample returns a recorded response body, and skips the test without REFERENCE_DATA_DIRECTORY.
func ReadSample(t testing.TB, path string) string {
	t.Helper()
	directory := os.Getenv("REFERENCE_DATA_DIRECTORY")
	if directory == "" {
		t.Skip("REFERENCE_DATA_DIRECTORY is not set")
	}
	body, err := os.ReadFile(filepath.Join(directory, "samples", path))
	if err != nil {
		t.Fatal(err)
	}
	return string(body)
}
