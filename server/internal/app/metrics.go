package app

import (
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
)

func newMetricsRegistry(pool *pgxpool.Pool) *prometheus.Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		prometheus.NewGaugeFunc(
			prometheus.GaugeOpts{Name: "database_connections_in_use", Help: "Pool connections that are acquired."},
			func() float64 { return float64(pool.Stat().AcquiredConns()) },
		),
		prometheus.NewCounterFunc(
			prometheus.CounterOpts{Name: "database_wait_seconds_total", Help: "Time spent waiting for a connection."},
			func() float64 { return pool.Stat().EmptyAcquireWaitTime().Seconds() },
		),
	)
	return registry
}
