package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strings"
	"time"

	"github.com/gin-contrib/gzip"
	"github.com/gin-gonic/gin"

	"matspot/server/internal/clock"
	"matspot/server/internal/metrics"
)

const serverTimeLayout = "2006-01-02T15:04:05.000Z07:00"

// compressedRoutes return unpaginated lists. Elsewhere, compression costs more CPU time than the query.
var compressedRoutes = map[string]bool{
	"/gyms/:id/exports/members":    true,
	"/gyms/:id/exports/attendance": true,
	"/me/export":                   true,
}

// logRequests logs the route pattern instead of the URL, which can hold an invite code or a search term.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime := time.Now()
		c.Next()

		level := slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Duration("duration", time.Since(startTime)),
		}
		if lastError := c.Errors.Last(); lastError != nil {
			level = slog.LevelError
			attributes = append(attributes, slog.String("error", lastError.Error()))
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}

func measureRequests(registry *metrics.Registry) gin.HandlerFunc {
	return func(c *gin.Context) {
		startTime := time.Now()
		c.Next()
		if route := c.FullPath(); route != "" && route != webSocketRoute {
			registry.ObserveRequest(c.Request.Method, route, c.Writer.Status(), time.Since(startTime))
		}
	}
}

func recoverPanics() gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		writeError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	})
}

// abortTruncatedResponses breaks the connection when a streamed response fails after its
// success status was written, so that the client does not accept the part that it received.
func abortTruncatedResponses(c *gin.Context) {
	controller := http.NewResponseController(c.Writer)
	c.Next()
	if c.IsAborted() && c.Writer.Status() == http.StatusOK {
		_ = controller.SetWriteDeadline(time.Now()) // It fails only when the connection is already closed.
	}
}

func setCommonHeaders(clock clock.Clock) gin.HandlerFunc {
	return func(c *gin.Context) {
		c.Header("X-Server-Time", clock.Now().UTC().Format(serverTimeLayout))
		c.Header("X-Content-Type-Options", "nosniff")
		c.Header("Cache-Control", "no-store")
	}
}

func compressResponses() gin.HandlerFunc {
	shouldCompress := func(c *gin.Context) bool {
		return compressedRoutes[c.FullPath()] && acceptsGzip(c)
	}
	return gzip.Gzip(gzip.BestSpeed, gzip.WithCustomShouldCompressFn(shouldCompress))
}

func acceptsGzip(c *gin.Context) bool {
	return strings.Contains(c.GetHeader("Accept-Encoding"), "gzip")
}
