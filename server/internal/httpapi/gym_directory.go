package httpapi

import (
	"context"
	"strings"
)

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
	return newCachedResponse(ctx, directory), nil
}
