package httpapi

import (
	"context"
	"fmt"
	"time"
)

const readinessTimeout = 2 * time.Second

func (h *Handler) GetLiveness(context.Context, GetLivenessRequestObject) (GetLivenessResponseObject, error) {
	return GetLiveness200Response{}, nil
}

func (h *Handler) GetReadiness(ctx context.Context, _ GetReadinessRequestObject) (GetReadinessResponseObject, error) {
	ctx, cancel := context.WithTimeout(ctx, readinessTimeout)
	defer cancel()
	if err := h.pool.Ping(ctx); err != nil {
		return nil, fmt.Errorf("ping database: %w", err)
	}
	return GetReadiness200Response{}, nil
}
