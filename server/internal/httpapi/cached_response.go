package httpapi

import (
	"context"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"

	"matspot/server/internal/jsoncache"
)

// cachedResponse sends the cached bytes, which a generated response would encode again.
type cachedResponse struct {
	document    jsoncache.Document
	acceptsGzip bool
}

func newCachedResponse(ctx context.Context, document jsoncache.Document) cachedResponse {
	return cachedResponse{document: document, acceptsGzip: acceptsGzip(ctx.(*gin.Context))}
}

func (r cachedResponse) VisitGetGymDirectoryResponse(writer http.ResponseWriter) error {
	return r.writeDocument(writer)
}

func (r cachedResponse) VisitListOpenEventsResponse(writer http.ResponseWriter) error {
	return r.writeDocument(writer)
}

func (r cachedResponse) writeDocument(writer http.ResponseWriter) error {
	header, body := writer.Header(), r.document.JSON
	if r.acceptsGzip {
		header.Set("Content-Encoding", "gzip")
		body = r.document.GzipJSON
	}
	header.Set("Content-Type", gin.MIMEJSON)
	header.Set("Content-Length", strconv.Itoa(len(body)))
	header.Set("ETag", r.document.ETag)
	header.Add("Vary", "Accept-Encoding")
	_, err := writer.Write(body)
	return err
}
