// Command dev runs the server against local fakes, with sample data and test logins.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/go-chi/cors"
	"github.com/jonboulle/clockwork"

	"weighpoint/server/dev/localdb"
	"weighpoint/server/dev/sandbox"
	"weighpoint/server/dev/seed"
	"weighpoint/server/internal/app"
)

type settings struct {
	Port                   int        `env:"PORT"                     envDefault:"8080"`
	PublicURL              string     `env:"PUBLIC_URL,expand"        envDefault:"http://localhost:${PORT}"`
	DatabaseURL            string     `env:"DATABASE_URL"             envDefault:"postgres:///weighpoint_dev"`
	ReferenceDataDirectory string     `env:"REFERENCE_DATA_DIRECTORY"`
	LogLevel               slog.Level `env:"LOG_LEVEL"                envDefault:"WARN"`
}

var (
	useLiveProviders = flag.Bool("live", false, "use the real federal services and import the national data")
	shouldReset      = flag.Bool("reset", false, "drop the database in DATABASE_URL first")
)

func main() {
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) error {
	config, err := env.ParseAs[settings]()
	if err != nil {
		return err
	}
	if *shouldReset {
		if err := localdb.Drop(ctx, config.DatabaseURL); err != nil {
			return err
		}
	}
	pool, err := localdb.Open(ctx, config.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()

	logger := slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: config.LogLevel}))
	server, err := sandbox.New(ctx, sandbox.Options{
		Dependencies:           app.Dependencies{Pool: pool, Clock: clockwork.NewRealClock(), Logger: logger},
		PublicURL:              config.PublicURL,
		UseLiveProviders:       *useLiveProviders,
		ReferenceDataDirectory: config.ReferenceDataDirectory,
	})
	if err != nil {
		return err
	}
	defer server.Close()
	if err := loadSampleData(ctx, server.App); err != nil {
		return err
	}

	listener, err := net.Listen("tcp", fmt.Sprintf(":%d", config.Port))
	if err != nil {
		return fmt.Errorf("port %d is in use; set PORT to another: %w", config.Port, err)
	}
	fmt.Println("Server listening on", config.PublicURL)
	return server.Run(ctx, listener, allowBrowserPreview(server.Handler()))
}

func loadSampleData(ctx context.Context, application *app.App) error {
	var hasUsers bool
	if err := application.Pool.QueryRow(ctx, "SELECT EXISTS (SELECT FROM users)").Scan(&hasUsers); err != nil {
		return fmt.Errorf("check for existing users: %w", err)
	}
	if hasUsers {
		return seed.ImportNationalData(ctx, application)
	}
	return seed.Load(ctx, application)
}

// allowBrowserPreview adds CORS, which only the web build needs.
func allowBrowserPreview(handler http.Handler) http.Handler {
	return cors.Handler(cors.Options{
		AllowedOrigins: []string{"*"},
		AllowedMethods: []string{
			http.MethodGet,
			http.MethodPost,
			http.MethodPut,
			http.MethodPatch,
			http.MethodDelete,
			http.MethodHead,
		},
		AllowedHeaders: []string{"*"},
		ExposedHeaders: []string{"Retry-After", "Content-Disposition"},
		MaxAge:         600,
	})(handler)
}
