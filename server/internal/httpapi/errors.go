package httpapi

import (
	"context"
	"errors"
	"fmt"
	"math"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"matspot/server/api"
	"matspot/server/internal/apperror"
	"matspot/server/internal/postgres"
)

// statusClientClosedRequest is the conventional log status of a request that the client abandoned.
const statusClientClosedRequest = 499

var (
	errRouteNotFound    = apperror.NewNotFound("route")
	errMalformedRequest = apperror.New(apperror.KindMalformed, api.ErrorCodeMalformedRequest, "the request cannot be parsed")
	errMalformedBody    = apperror.New(apperror.KindMalformed, api.ErrorCodeMalformedRequest, "the request body must be a JSON object")
)

var statusByKind = map[apperror.Kind]int{
	apperror.KindMalformed:       http.StatusBadRequest,
	apperror.KindUnauthenticated: http.StatusUnauthorized,
	apperror.KindForbidden:       http.StatusForbidden,
	apperror.KindNotFound:        http.StatusNotFound,
	apperror.KindConflict:        http.StatusConflict,
	apperror.KindTooLarge:        http.StatusRequestEntityTooLarge,
	apperror.KindInvalid:         http.StatusUnprocessableEntity,
	apperror.KindRateLimited:     http.StatusTooManyRequests,
	apperror.KindInternal:        http.StatusInternalServerError,
	apperror.KindUnavailable:     http.StatusServiceUnavailable,
}

// writeError aborts the request with the RFC 9457 problem details for err.
func writeError(c *gin.Context, err error) {
	c.Abort()
	appError, status := recordError(c, err)
	if c.Writer.Written() {
		return
	}
	if appError.RetryAfter > 0 {
		c.Header("Retry-After", strconv.Itoa(int(math.Ceil(appError.RetryAfter.Seconds()))))
	}
	if status == http.StatusUnauthorized {
		c.Header("WWW-Authenticate", "Bearer")
	}

	problem := api.Problem{Title: http.StatusText(status), Status: status, Code: appError.Code, Detail: appError.Detail}
	if len(appError.Fields) > 0 {
		problem.Errors = &appError.Fields
	}
	c.Header("Content-Type", "application/problem+json")
	c.JSON(status, problem)
}

// recordError returns what the client may know about err, and adds a server fault to the request log.
func recordError(c *gin.Context, err error) (appError *apperror.Error, status int) {
	appError = classifyError(err)
	if errors.Is(err, context.Canceled) {
		return appError, statusClientClosedRequest
	}
	status = statusByKind[appError.Kind]
	if status >= http.StatusInternalServerError {
		_ = c.Error(err) // The result only wraps err.
	}
	return appError, status
}

func classifyError(err error) *apperror.Error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		detail := fmt.Sprintf("the request body exceeds %d KB", sizeError.Limit>>10)
		return &apperror.Error{Kind: apperror.KindTooLarge, Code: api.ErrorCodePayloadTooLarge, Detail: detail}
	}
	if postgres.IsUnavailable(err) || errors.Is(err, context.DeadlineExceeded) {
		return &apperror.Error{Kind: apperror.KindUnavailable, Code: api.ErrorCodeServiceUnavailable, Detail: "the service is temporarily unavailable"}
	}
	return &apperror.Error{Kind: apperror.KindInternal, Code: api.ErrorCodeInternalError, Detail: "unexpected server error"}
}
