package api

import (
	"context"
	"fmt"
	"net/http"
	"net/netip"
	"runtime/debug"
	"strconv"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/go-chi/chi/v5/middleware"
	"github.com/go-chi/httprate"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"weighpoint/server/internal/problem"
)

// A request that fails because its client has left is recorded under nginx's status, and not as a server error.
const statusClientClosedRequest = 499

// Config holds the settings that apply to every request.
type Config struct {
	// TrustedProxies lists the networks whose X-Forwarded-For header is accepted.
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
	// The default admits 300 phones behind one address at 100 requests a minute each.
	RequestsPerMinutePerIP int `env:"REQUESTS_PER_MINUTE_PER_IP" envDefault:"30000"`
}

// NewRouter returns a router with the middleware shared by the API, the web pages and the WebSocket.
func (s *Server) NewRouter(config Config, metrics prometheus.Registerer) chi.Router {
	router := chi.NewRouter()
	router.Use(
		resolveClientIP(config.TrustedProxies),
		s.observeRequests(metrics),
		s.recoverPanics,
		s.limitRequestRate(config.RequestsPerMinutePerIP),
		middleware.SetHeader("X-Content-Type-Options", "nosniff"),
	)
	return router
}

func resolveClientIP(trustedProxies []netip.Prefix) func(http.Handler) http.Handler {
	if len(trustedProxies) == 0 {
		return middleware.ClientIPFromRemoteAddr
	}
	prefixes := make([]string, len(trustedProxies))
	for index, prefix := range trustedProxies {
		prefixes[index] = prefix.String()
	}
	return middleware.ClientIPFromXFF(prefixes...)
}

// getClientIP returns the address that limits apply to, which for IPv6 is the /64 network.
func getClientIP(ctx context.Context) string {
	return httprate.CanonicalizeIP(middleware.GetClientIP(ctx))
}

// observeRequests records the route pattern only, because paths and queries hold ids and coordinates.
func (s *Server) observeRequests(metrics prometheus.Registerer) func(http.Handler) http.Handler {
	durations := promauto.With(metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name: "http_request_duration_seconds",
		Help: "Time to serve a request.",
	}, []string{"method", "route", "status"})

	return func(next http.Handler) http.Handler {
		return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
			start := time.Now()
			recorder := middleware.NewWrapResponseWriter(w, r.ProtoMajor)
			next.ServeHTTP(recorder, r)
			duration := time.Since(start)

			method, route := r.Method, chi.RouteContext(r.Context()).RoutePattern()
			if route == "" {
				// An arbitrary method would create a metric series per request.
				method, route = "", "unmatched"
			}
			status := recorder.Status()
			if status >= http.StatusInternalServerError && r.Context().Err() != nil {
				status = statusClientClosedRequest
			}
			durations.WithLabelValues(method, route, strconv.Itoa(status)).Observe(duration.Seconds())
			s.Logger.InfoContext(
				r.Context(),
				"request",
				"method",
				method,
				"route",
				route,
				"status",
				status,
				"duration",
				duration,
			)
		})
	}
}

func (s *Server) recoverPanics(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		defer func() {
			if value := recover(); value != nil {
				s.writeError(w, r, fmt.Errorf("panic: %v\n%s", value, debug.Stack()))
			}
		}()
		next.ServeHTTP(w, r)
	})
}

func (s *Server) limitRequestRate(requestsPerMinute int) func(http.Handler) http.Handler {
	getClientKey := func(r *http.Request) (string, error) {
		return getClientIP(r.Context()), nil
	}
	message := fmt.Sprintf(
		"This network has sent more than %d requests in a minute. Try again shortly.",
		requestsPerMinute,
	)
	return httprate.LimitBy(
		requestsPerMinute,
		time.Minute,
		getClientKey,
		httprate.WithLimitHandler(func(w http.ResponseWriter, r *http.Request) {
			s.writeError(w, r, problem.RateLimited(message, time.Minute))
		}),
	)
}
