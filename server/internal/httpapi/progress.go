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

func (h *Handler) GetMemberProgress(ctx context.Context, request GetMemberProgressRequestObject) (GetMemberProgressResponseObject, error) {
	progress, err := h.Progress.GetMemberProgress(ctx, getProfileID(ctx), request.ID)
	return GetMemberProgress200JSONResponse(progress), err
}

func (h *Handler) ListMemberAttendedSessions(
	ctx context.Context, request ListMemberAttendedSessionsRequestObject,
) (ListMemberAttendedSessionsResponseObject, error) {
	page, err := h.Progress.ListMemberAttendedSessions(ctx, getProfileID(ctx), request.ID, pagination.NewRequest(request.Params.Cursor, request.Params.Limit))
	return ListMemberAttendedSessions200JSONResponse(page), err
}
