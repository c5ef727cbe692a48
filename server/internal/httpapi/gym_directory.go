package httpapi

import (
	"context"
	"net/http"
	"strconv"
	"strings"

	"github.com/gin-gonic/gin"

	"matspot/server/internal/gym"
)

// encodedDirectoryResponse sends the cached bytes, which the generated response would encode again.
type encodedDirectoryResponse struct {
	directory   gym.EncodedDirectory
	acceptsGzip bool
}

func (h *Handler) GetGymDirectory(ctx context.Context, request GetGymDirectoryRequestObject) (GetGymDirectoryResponseObject, error) {
	var countryCode string
	if request.Params.CountryCode != nil {
		countryCode = *request.Params.CountryCode
	}
	directory, err := h.Gyms.GetDirectory(ctx, countryCode)
	if err != nil {
		return nil, err
	}
	if cachedETags := request.Params.IfNoneMatch; cachedETags != nil && strings.Contains(*cachedETags, directory.ETag) {
		return GetGymDirectory304Response{}, nil
	}
	return encodedDirectoryResponse{directory: directory, acceptsGzip: acceptsGzip(ctx.(*gin.Context))}, nil
}

func (r encodedDirectoryResponse) VisitGetGymDirectoryResponse(writer http.ResponseWriter) error {
	header, body := writer.Header(), r.directory.JSON
	if r.acceptsGzip {
		header.Set("Content-Encoding", "gzip")
		body = r.directory.GzipJSON
	}
	header.Set("Content-Type", gin.MIMEJSON)
	header.Set("Content-Length", strconv.Itoa(len(body)))
	header.Set("ETag", r.directory.ETag)
	header.Add("Vary", "Accept-Encoding")
	_, err := writer.Write(body)
	return err
}
