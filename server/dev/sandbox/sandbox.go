// Package sandbox builds the real application against local fakes of every external service.
// The dev entry, the API tests and the benchmarks share it.
package sandbox

import (
	"context"
	"maps"
	"net/http"
	"slices"
	"strconv"

	"github.com/go-chi/chi/v5"

	"weighpoint/server/internal/app"
)

// Options configure a Sandbox.
type Options struct {
	app.Dependencies
	// PublicURL is the origin at which Handler is served.
	PublicURL string
	// UseLiveProviders leaves the federal services and the imports at their real addresses.
	UseLiveProviders bool
	// ReferenceDataDirectory optionally holds the national data files.
	ReferenceDataDirectory string
	// Environment overrides the settings that point at the fakes.
	Environment map[string]string
}

// Sandbox is an application with its fakes.
type Sandbox struct {
	*app.App
	ProviderFakes
	AccountFakes
	StoreFakes

	options Options
	// environment is what each fake adds its address and keys to before the configuration is parsed.
	environment map[string]string
	// devRouter holds the routes under /dev. Their handlers may use App, which is set before any request.
	devRouter chi.Router
	cleanups  []func()
}

// New starts the fakes and builds the application. The caller runs it and then calls Close.
func New(ctx context.Context, options Options) (*Sandbox, error) {
	s := &Sandbox{
		options:   options,
		devRouter: chi.NewRouter(),
		environment: map[string]string{
			"DATABASE_URL":       options.Pool.Config().ConnString(),
			"PUBLIC_URL":         options.PublicURL,
			"RUN_SCHEDULED_JOBS": strconv.FormatBool(options.UseLiveProviders),
		},
	}
	if err := s.buildApp(ctx); err != nil {
		s.Close()
		return nil, err
	}
	return s, nil
}

func (s *Sandbox) buildApp(ctx context.Context) error {
	for _, startFakes := range []func() error{s.startProviderFakes, s.configureImports, s.startAccountFakes, s.startStoreFakes} {
		if err := startFakes(); err != nil {
			return err
		}
	}
	maps.Copy(s.environment, s.options.Environment)
	config, err := app.ParseConfig(s.environment)
	if err != nil {
		return err
	}
	s.App, err = app.New(ctx, config, s.options.Dependencies)
	return err
}

// Environment returns the variables with which a release binary would use the same database and fakes.
func (s *Sandbox) Environment() map[string]string { return maps.Clone(s.environment) }

// Handler serves the application and, under /dev, the test logins and the controls of the fakes.
func (s *Sandbox) Handler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("/dev/", http.StripPrefix("/dev", s.devRouter))
	mux.Handle("/", s.App.Handler())
	return mux
}

// Close stops the fakes.
func (s *Sandbox) Close() {
	for _, cleanup := range slices.Backward(s.cleanups) {
		cleanup()
	}
}
