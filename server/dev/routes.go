package main

import (
	"net"
	"net/http"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"matspot/server/internal/app"
	"matspot/server/test/fakes"
)

type devRoutes struct {
	server      *app.App
	clock       *adjustableClock
	mailer      *fakes.FakeMailer
	pushGateway *fakes.FakePushGateway
}

// newHandler serves the /dev routes, and the API with the CORS headers that the browser preview needs.
func (r devRoutes) newHandler() http.Handler {
	devRouter := gin.New()
	devRouter.Use(requireLoopbackCaller)
	devRouter.GET("/dev/emails", func(c *gin.Context) { c.JSON(http.StatusOK, gin.H{"items": r.mailer.ListMessages()}) })
	devRouter.GET("/dev/pushes", func(c *gin.Context) { c.JSON(http.StatusOK, gin.H{"items": r.pushGateway.ListPushes()}) })
	devRouter.PUT("/dev/clock", r.setClock)

	corsConfig := cors.DefaultConfig()
	corsConfig.AllowAllOrigins = true
	corsConfig.AddAllowHeaders("Authorization", "If-None-Match", "X-Profile-Id")
	corsConfig.AddExposeHeaders("Content-Disposition", "ETag", "Retry-After", "X-Server-Time")
	apiRouter := gin.New()
	apiRouter.Any("/*path", cors.New(corsConfig), gin.WrapH(r.server.Handler))

	mux := http.NewServeMux()
	mux.Handle("/dev/", devRouter)
	mux.Handle("/", apiRouter)
	return mux
}

// setClock also runs the jobs, so that the response follows everything that is due at the new time.
func (r devRoutes) setClock(c *gin.Context) {
	var body struct {
		CurrentTime time.Time `json:"current_time" binding:"required"`
	}
	if err := c.ShouldBindJSON(&body); err != nil {
		c.String(http.StatusBadRequest, "current_time must be an RFC 3339 time: %v", err)
		return
	}
	r.clock.SetTime(body.CurrentTime)
	if err := r.server.RunJobs(c.Request.Context()); err != nil {
		c.String(http.StatusInternalServerError, "%v", err)
		return
	}
	c.Status(http.StatusNoContent)
}

func requireLoopbackCaller(c *gin.Context) {
	if !net.ParseIP(c.RemoteIP()).IsLoopback() {
		c.AbortWithStatus(http.StatusForbidden)
	}
}
