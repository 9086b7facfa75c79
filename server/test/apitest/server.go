// Package apitest runs the real server for one test: its own PostgreSQL database, the fakes and a fake clock.
package apitest

import (
	"context"
	"log/slog"
	"net"
	"net/http"
	"os"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"

	"weighpoint/server/dev/sandbox"
	"weighpoint/server/internal/app"
)

// Server is a running application. Its services, Pool and fakes are promoted from Sandbox.
type Server struct {
	*sandbox.Sandbox
	// Clock starts at the current second and moves only through Advance.
	Clock       *clockwork.FakeClock
	URL         string
	DatabaseURL string

	t          testing.TB
	httpClient *http.Client
	stop       func()
}

// Options depart from the defaults of Start.
type Options struct {
	// DatabaseURL shares the database of another Server, as a second process would.
	DatabaseURL            string
	StartTime              time.Time
	Environment            map[string]string
	ReferenceDataDirectory string
	// Log receives every log record; by default warnings and errors go to the test's output.
	Log *Log
}

// Start runs a server until the test ends.
func Start(t testing.TB) *Server {
	t.Helper()
	return StartWithOptions(t, Options{})
}

// StartWithOptions runs a server until the test ends.
func StartWithOptions(t testing.TB, options Options) *Server {
	t.Helper()
	if options.DatabaseURL == "" {
		options.DatabaseURL = CreateDatabase(t)
	}
	if options.StartTime.IsZero() {
		options.StartTime = time.Now().UTC().Truncate(time.Second)
	}
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		t.Fatal(err)
	}
	server := &Server{
		Clock:       clockwork.NewFakeClockAt(options.StartTime),
		URL:         "http://" + listener.Addr().String(),
		DatabaseURL: options.DatabaseURL,
		t:           t,
		httpClient:  &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: 64}},
	}
	server.Sandbox, err = sandbox.New(t.Context(), sandbox.Options{
		Dependencies: app.Dependencies{
			Pool:   OpenPool(t, options.DatabaseURL),
			Clock:  server.Clock,
			Logger: createLogger(t, options.Log),
		},
		PublicURL:              server.URL,
		ReferenceDataDirectory: options.ReferenceDataDirectory,
		Environment:            options.Environment,
	})
	if err != nil {
		t.Fatal(err)
	}

	ctx, cancel := context.WithCancel(context.Background())
	result := make(chan error, 1)
	go func() { result <- server.Run(ctx, listener, server.Handler()) }()
	server.stop = sync.OnceFunc(func() {
		server.httpClient.CloseIdleConnections()
		cancel()
		if err := <-result; err != nil {
			t.Errorf("run server: %v", err)
		}
		server.Close()
	})
	t.Cleanup(server.Stop)
	return server
}

// Stop shuts the server down as SIGTERM does, and returns once it has stopped.
func (s *Server) Stop() { s.stop() }

func createLogger(t testing.TB, log *Log) *slog.Logger {
	if log != nil {
		return slog.New(slog.NewTextHandler(log, &slog.HandlerOptions{Level: slog.LevelDebug}))
	}
	return slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn}))
}

// Exec runs SQL that arranges a test.
func (s *Server) Exec(statement string, arguments ...any) {
	s.t.Helper()
	if _, err := s.Pool.Exec(s.t.Context(), statement, arguments...); err != nil {
		s.t.Fatalf("execute %q: %v", statement, err)
	}
}

// CountRows counts the rows of fromClause, such as "users WHERE email = $1".
func (s *Server) CountRows(fromClause string, arguments ...any) int {
	s.t.Helper()
	var rowCount int
	if err := s.Pool.QueryRow(s.t.Context(), "SELECT count(*) FROM "+fromClause, arguments...).
		Scan(&rowCount); err != nil {
		s.t.Fatalf("count rows of %q: %v", fromClause, err)
	}
	return rowCount
}

// RequireReferenceData returns REFERENCE_DATA_DIRECTORY, and skips the test when it is not set.
func RequireReferenceData(t testing.TB) string {
	t.Helper()
	directory := os.Getenv("REFERENCE_DATA_DIRECTORY")
	if directory == "" {
		t.Skip("REFERENCE_DATA_DIRECTORY is not set")
	}
	return directory
}

// FindFreePort returns a loopback port that was free a moment ago.
func FindFreePort(t testing.TB) string {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	if err != nil {
		t.Fatal(err)
	}
	defer listener.Close()
	return strconv.Itoa(listener.Addr().(*net.TCPAddr).Port)
}
