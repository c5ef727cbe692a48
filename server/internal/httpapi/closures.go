package httpapi

import "context"

func (h *Handler) ListGymClosures(ctx context.Context, request ListGymClosuresRequestObject) (ListGymClosuresResponseObject, error) {
	closures, err := h.Schedule.ListGymClosures(ctx, getProfileID(ctx), request.ID)
	return ListGymClosures200JSONResponse(closures), err
}

func (h *Handler) PreviewGymClosure(ctx context.Context, request PreviewGymClosureRequestObject) (PreviewGymClosureResponseObject, error) {
	effect, err := h.Schedule.PreviewGymClosure(ctx, getProfileID(ctx), request.ID, *request.Body)
	return PreviewGymClosure200JSONResponse(effect), err
}

func (h *Handler) CreateGymClosure(ctx context.Context, request CreateGymClosureRequestObject) (CreateGymClosureResponseObject, error) {
	closure, err := h.Schedule.CreateGymClosure(ctx, getProfileID(ctx), request.ID, *request.Body)
	return CreateGymClosure201JSONResponse(closure), err
}

func (h *Handler) DeleteGymClosure(ctx context.Context, request DeleteGymClosureRequestObject) (DeleteGymClosureResponseObject, error) {
	return DeleteGymClosure204Response{}, h.Schedule.DeleteGymClosure(ctx, getProfileID(ctx), request.ID)
}
