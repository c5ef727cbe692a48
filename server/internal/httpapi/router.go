package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5/pgxpool"

	"matspot/server/internal/clock"
	"matspot/server/internal/metrics"
	"matspot/server/internal/upload"
)

const webSocketRoute = "/ws"

func init() {
	// Gin's mode is a global, and its default prints every route to stdout.
	gin.SetMode(gin.ReleaseMode)
}

// RouterConfig holds what NewRouter needs.
type RouterConfig struct {
	Services       Services
	Pool           *pgxpool.Pool
	Clock          clock.Clock
	Logger         *slog.Logger
	Metrics        *metrics.Registry
	TrustedProxies []string
	RealtimeHub    http.Handler
	Photos         http.Handler
}

// NewRouter returns the handler for all public routes.
func NewRouter(config RouterConfig) (http.Handler, error) {
	operations, err := loadOperations()
	if err != nil {
		return nil, err
	}
	handler := &Handler{Services: config.Services, pool: config.Pool}

	engine := gin.New()
	engine.ContextWithFallback = true
	engine.RedirectTrailingSlash = false
	engine.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := engine.SetTrustedProxies(config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("set trusted proxies: %w", err)
	}
	engine.Use(logRequests(config.Logger), measureRequests(config.Metrics), recoverPanics(), setCommonHeaders(config.Clock))
	engine.NoRoute(func(c *gin.Context) { writeError(c, errRouteNotFound) })

	engine.GET(webSocketRoute, gin.WrapH(config.RealtimeHub))
	engine.GET(upload.URLPrefix+":name", gin.WrapH(config.Photos))
	engine.GET(joinPagePrefix+":code", serveJoinPage)
	handler.registerDeletionPages(engine)
	registerOperations(engine.Group("", handler.prepareRequests(operations), abortTruncatedResponses, compressResponses()), handler)
	return engine, nil
}

func registerOperations(router gin.IRouter, handler *Handler) {
	strictHandler := NewStrictHandlerWithOptions(handler, []StrictMiddlewareFunc{copyGinContext}, StrictGinServerOptions{
		RequestErrorHandlerFunc:  func(c *gin.Context, _ error) { writeError(c, errMalformedRequest) },
		HandlerErrorFunc:         writeError,
		ResponseErrorHandlerFunc: writeError,
	})
	RegisterHandlersWithOptions(router, strictHandler, GinServerOptions{
		ErrorHandler: func(c *gin.Context, _ error, _ int) { writeError(c, errMalformedRequest) },
	})
}

// copyGinContext passes handlers a copy of the pooled *gin.Context, because pgx
// can read a context from another goroutine after the request has ended.
func copyGinContext(next StrictHandlerFunc, _ string) StrictHandlerFunc {
	return func(c *gin.Context, request any) (any, error) {
		return next(c.Copy(), request)
	}
}
