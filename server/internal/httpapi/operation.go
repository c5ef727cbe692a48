package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"strings"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"matspot/server/api"
	"matspot/server/internal/upload"
)

const (
	maxJSONBodyBytes = 256 << 10
	// requestTimeout is below the app's 15 s, so that the app receives a response.
	requestTimeout = 12 * time.Second
	// TransferTimeout applies to photo uploads and CSV exports. No request may take longer.
	TransferTimeout = 60 * time.Second
)

// operation holds the rules that the contract declares for one route.
type operation struct {
	acceptsToken   bool
	requiresToken  bool
	parameters     openapi3.Parameters
	jsonBodySchema *openapi3.Schema
	requiresBody   bool
	maxBodyBytes   int64
	timeout        time.Duration
}

type routeKey struct {
	method  string
	ginPath string
}

var loadOperations = sync.OnceValues(func() (map[routeKey]*operation, error) {
	contract, err := openapi3.NewLoader().LoadFromData(api.Contract)
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI contract: %w", err)
	}
	ginPathReplacer := strings.NewReplacer("{", ":", "}", "")
	operations := map[routeKey]*operation{}
	for path, pathItem := range contract.Paths.Map() {
		for method, definition := range pathItem.Operations() {
			operations[routeKey{method, ginPathReplacer.Replace(path)}] = newOperation(contract, pathItem, definition)
		}
	}
	return operations, nil
})

func newOperation(contract *openapi3.T, pathItem *openapi3.PathItem, definition *openapi3.Operation) *operation {
	security := contract.Security
	if definition.Security != nil {
		security = *definition.Security
	}
	allowsAnonymous := func(requirement openapi3.SecurityRequirement) bool { return len(requirement) == 0 }

	result := &operation{
		acceptsToken:  len(security) > 0,
		requiresToken: len(security) > 0 && !slices.ContainsFunc(security, allowsAnonymous),
		parameters:    slices.Concat(pathItem.Parameters, definition.Parameters),
		maxBodyBytes:  maxJSONBodyBytes,
		timeout:       requestTimeout,
	}
	if response := definition.Responses.Status(http.StatusOK); response != nil && response.Value.Content.Get(mimeCSV) != nil {
		result.timeout = TransferTimeout
	}
	if definition.RequestBody == nil {
		return result
	}
	body := definition.RequestBody.Value
	result.requiresBody = body.Required
	if mediaType := body.Content.Get(gin.MIMEJSON); mediaType != nil {
		result.jsonBodySchema = mediaType.Schema.Value
	}
	if body.Content.Get(gin.MIMEMultipartPOSTForm) != nil {
		result.maxBodyBytes, result.timeout = upload.MaxFormBytes, TransferTimeout
	}
	return result
}

// prepareRequests applies the operation's rules. Authentication precedes
// validation, so that the body of an unauthenticated request is never read.
func (h *Handler) prepareRequests(operations map[routeKey]*operation) gin.HandlerFunc {
	steps := []func(*gin.Context, *operation) error{h.authenticateRequest, h.resolveProfile, validateParameters, validateJSONBody}
	return func(c *gin.Context) {
		operation := operations[routeKey{c.Request.Method, c.FullPath()}]
		ctx, cancel := context.WithTimeout(c.Request.Context(), operation.timeout)
		defer cancel()
		c.Request = c.Request.WithContext(ctx)
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, operation.maxBodyBytes)

		for _, step := range steps {
			if err := step(c, operation); err != nil {
				writeError(c, err)
				return
			}
		}
		c.Next()
	}
}
