package httpapi

import (
	"context"

	"matspot/server/internal/pagination"
)

func (h *Handler) GetProgress(ctx context.Context, _ GetProgressRequestObject) (GetProgressResponseObject, error) {
	progress, err := h.Progress.GetProgress(ctx, getProfileID(ctx))
	return GetProgress200JSONResponse(progress), err
}

func (h *Handler) ListAttendedSessions(ctx context.Context, request ListAttendedSessionsRequestObject) (ListAttendedSessionsResponseObject, error) {
	page, err := h.Progress.ListAttendedSessions(ctx, getProfileID(ctx), pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return ListAttendedSessions200JSONResponse(page), err
}
