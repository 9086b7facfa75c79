// Package app connects the configuration, the services, the jobs and the routes.
package app

import (
	"context"
	"log/slog"
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"

	"weighpoint/server/internal/api"
	"weighpoint/server/internal/idempotency"
	"weighpoint/server/internal/jobs"
)

// Dependencies are supplied by the entry point.
type Dependencies struct {
	Pool   *pgxpool.Pool
	Clock  clockwork.Clock
	Logger *slog.Logger
}

// App is one server process.
type App struct {
	Dependencies
	*api.Services
	Config Config
	Jobs   *jobs.Queue

	router  chi.Router
	metrics *prometheus.Registry
	// backgroundTasks run beside the HTTP server and return nil when their context ends.
	backgroundTasks []func(context.Context) error
}

// New builds every service on a migrated database. Nothing runs until Run.
func New(ctx context.Context, config Config, dependencies Dependencies) (*App, error) {
	queue, err := jobs.NewQueue(dependencies.Pool, dependencies.Logger, config.RunScheduledJobs)
	if err != nil {
		return nil, err
	}
	metrics := prometheus.NewRegistry()
	metrics.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	server := &api.Server{Pool: dependencies.Pool, Clock: dependencies.Clock, Logger: dependencies.Logger}

	a := &App{
		Dependencies:    dependencies,
		Services:        &server.Services,
		Config:          config,
		Jobs:            queue,
		router:          server.NewRouter(config.HTTP, metrics),
		metrics:         metrics,
		backgroundTasks: []func(context.Context) error{queue.Run},
	}
	a.Idempotency = idempotency.NewStore(a.Pool, a.Clock)
	jobs.AddScheduledWorker(queue, "20 8 * * *", a.Idempotency.PurgeKeys)

	// A feature may use the services of those before it.
	for _, wireFeature := range []func(context.Context) error{
		a.wireWaters, a.wireConditions, a.wireTournaments, a.wireAccounts,
		a.wireBilling, a.wireLogbook, a.wireMapLayers, a.wireSocial,
	} {
		if err := wireFeature(ctx); err != nil {
			return nil, err
		}
	}
	if err := server.MountRoutes(a.router); err != nil {
		return nil, err
	}
	return a, nil
}

// Handler serves the API, the web pages and the WebSocket.
func (a *App) Handler() http.Handler { return a.router }
