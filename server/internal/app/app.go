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

	"weighpoint/server/internal/api"
	"weighpoint/server/internal/importer"
	"weighpoint/server/internal/jobs"
	"weighpoint/server/internal/realtime"
	"weighpoint/server/internal/tournament/resultpage"
	"weighpoint/server/internal/web"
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
	api.Services
	Config   Config
	Importer *importer.Importer
	Jobs     *jobs.Queue

	router  chi.Router
	hub     *realtime.Hub
	metrics *prometheus.Registry
}

// New builds every service on a migrated database. Nothing runs until Run.
func New(ctx context.Context, config Config, dependencies Dependencies) (*App, error) {
	queue, err := jobs.NewQueue(dependencies.Pool, dependencies.Logger, config.RunScheduledJobs)
	if err != nil {
		return nil, err
	}
	a := &App{Dependencies: dependencies, Config: config, Jobs: queue, metrics: newMetricsRegistry(dependencies.Pool)}
	if err := a.buildServices(ctx); err != nil {
		return nil, err
	}
	if err := a.buildRouter(); err != nil {
		return nil, err
	}
	return a, nil
}

func (a *App) buildRouter() error {
	server := &api.Server{Services: a.Services, Pool: a.Pool, Clock: a.Clock, Logger: a.Logger}
	pages := resultpage.New(a.Tournaments, a.Config.PublicURL, a.Logger)
	a.hub = realtime.NewHub(pages.LoadTopic, a.Clock, a.Logger)

	a.router = server.NewRouter(a.Config.HTTP, a.metrics)
	a.router.Get("/realtime", a.hub.ServeHTTP)
	pages.AddRoutes(a.router)
	web.AddRoutes(a.router, a.Config.Web)
	return server.MountRoutes(a.router)
}

// Handler serves the API, the web pages and the WebSocket.
func (a *App) Handler() http.Handler { return a.router }
