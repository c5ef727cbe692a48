// Package metrics exposes the server's Prometheus metrics.
package metrics

import (
	"context"
	"math"
	"net/http"
	"net/http/pprof"
	"strconv"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

const (
	namespace     = "matspot"
	scrapeTimeout = 2 * time.Second
)

var requestDurationBuckets = []float64{0.001, 0.0025, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 10}

// Sources are read on every scrape.
type Sources struct {
	Pool                          *pgxpool.Pool
	CountWebSockets               func() int
	CountUndeliveredNotifications func(ctx context.Context) (int, error)
}

// Registry holds the metrics of one server.
type Registry struct {
	registry        *prometheus.Registry
	requestDuration *prometheus.HistogramVec
}

// NewRegistry returns a Registry with the process, Go runtime and Matspot metrics.
func NewRegistry(sources Sources) *Registry {
	requestDuration := prometheus.NewHistogramVec(prometheus.HistogramOpts{
		Namespace: namespace,
		Name:      "http_request_duration_seconds",
		Help:      "Duration of HTTP requests.",
		Buckets:   requestDurationBuckets,
	}, []string{"method", "route", "status"})

	registry := prometheus.NewRegistry()
	registry.MustRegister(newPoolCollectors(sources.Pool)...)
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		requestDuration,
		newGauge("websocket_connections", "Open WebSocket connections.", func() float64 {
			return float64(sources.CountWebSockets())
		}),
		newGauge("undelivered_notifications", "Notifications awaiting delivery; NaN when the query fails.", func() float64 {
			ctx, cancel := context.WithTimeout(context.Background(), scrapeTimeout)
			defer cancel()
			count, err := sources.CountUndeliveredNotifications(ctx)
			if err != nil {
				return math.NaN()
			}
			return float64(count)
		}),
	)
	return &Registry{registry: registry, requestDuration: requestDuration}
}

// ObserveRequest records one request. route must be a route pattern, to bound the number of series.
func (r *Registry) ObserveRequest(method, route string, status int, duration time.Duration) {
	r.requestDuration.WithLabelValues(method, route, strconv.Itoa(status)).Observe(duration.Seconds())
}

// NewHandler returns the handler for GET /metrics and for CPU profiles at GET /debug/pprof/profile.
func (r *Registry) NewHandler() http.Handler {
	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(r.registry, promhttp.HandlerOpts{}))
	mux.HandleFunc("GET /debug/pprof/profile", pprof.Profile)
	return mux
}

func newPoolCollectors(pool *pgxpool.Pool) []prometheus.Collector {
	return []prometheus.Collector{
		newGauge("database_acquired_connections", "Pool connections in use.", func() float64 {
			return float64(pool.Stat().AcquiredConns())
		}),
		newGauge("database_max_connections", "Maximum size of the pool.", func() float64 {
			return float64(pool.Stat().MaxConns())
		}),
		prometheus.NewCounterFunc(
			prometheus.CounterOpts{Namespace: namespace, Name: "database_wait_seconds_total", Help: "Time spent waiting for a pool connection."},
			func() float64 { return pool.Stat().EmptyAcquireWaitTime().Seconds() },
		),
	}
}

func newGauge(name, help string, getValue func() float64) prometheus.Collector {
	return prometheus.NewGaugeFunc(prometheus.GaugeOpts{Namespace: namespace, Name: name, Help: help}, getValue)
}
