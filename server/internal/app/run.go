package app

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"
)

const (
	readHeaderTimeout = 10 * time.Second
	// A 10 MB photo on a weak connection is the slowest request.
	readTimeout = 3 * time.Minute
	// Counted from the start of the request. It ends a client that never reads its response.
	writeTimeout    = readTimeout + time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 15 * time.Second
)

// Run serves handler on listener and runs the jobs and live updates until ctx ends or one of them fails.
// Requests in progress complete before it returns.
func (a *App) Run(ctx context.Context, listener net.Listener, handler http.Handler) error {
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return serveHTTP(ctx, listener, handler) })
	if a.Config.MetricsAddress != "" {
		group.Go(func() error { return a.serveMetrics(ctx) })
	}
	group.Go(func() error { return a.Jobs.Run(ctx) })
	group.Go(func() error {
		defer a.hub.Close()
		a.hub.Listen(ctx, a.Pool.Config().ConnConfig)
		return nil
	})
	return group.Wait()
}

func (a *App) serveMetrics(ctx context.Context) error {
	listener, err := net.Listen("tcp", a.Config.MetricsAddress)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	return serveHTTP(ctx, listener, promhttp.HandlerFor(a.metrics, promhttp.HandlerOpts{}))
}

func serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       readTimeout,
		WriteTimeout:      writeTimeout,
		IdleTimeout:       idleTimeout,
	}
	shutdownResult := make(chan error, 1)
	context.AfterFunc(ctx, func() {
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		shutdownResult <- server.Shutdown(shutdownCtx)
	})
	if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
		return fmt.Errorf("serve HTTP on %s: %w", listener.Addr(), err)
	}
	return <-shutdownResult
}
