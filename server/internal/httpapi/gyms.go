package httpapi

import "context"

func (h *Handler) CreateGym(ctx context.Context, request CreateGymRequestObject) (CreateGymResponseObject, error) {
	gym, err := h.Gyms.CreateGym(ctx, getProfileID(ctx), *request.Body)
	return CreateGym201JSONResponse(gym), err
}

func (h *Handler) GetGym(ctx context.Context, request GetGymRequestObject) (GetGymResponseObject, error) {
	gym, err := h.Gyms.GetGym(ctx, getProfileID(ctx), request.ID)
	return GetGym200JSONResponse(gym), err
}

func (h *Handler) UpdateGym(ctx context.Context, request UpdateGymRequestObject) (UpdateGymResponseObject, error) {
	gym, err := h.Gyms.UpdateGym(ctx, getProfileID(ctx), request.ID, *request.Body)
	return UpdateGym200JSONResponse(gym), err
}

func (h *Handler) CloseGym(ctx context.Context, request CloseGymRequestObject) (CloseGymResponseObject, error) {
	return CloseGym204Response{}, h.Gyms.CloseGym(ctx, getProfileID(ctx), request.ID)
}

func (h *Handler) UploadGymPhoto(ctx context.Context, request UploadGymPhotoRequestObject) (UploadGymPhotoResponseObject, error) {
	photo, err := h.Gyms.UploadPhoto(ctx, getProfileID(ctx), request.ID, request.Body)
	return UploadGymPhoto200JSONResponse(photo), err
}

func (h *Handler) DeleteGymPhoto(ctx context.Context, request DeleteGymPhotoRequestObject) (DeleteGymPhotoResponseObject, error) {
	return DeleteGymPhoto204Response{}, h.Gyms.DeletePhoto(ctx, getProfileID(ctx), request.ID)
}

func (h *Handler) GetGymOverview(ctx context.Context, request GetGymOverviewRequestObject) (GetGymOverviewResponseObject, error) {
	overview, err := h.Gyms.GetOverview(ctx, getProfileID(ctx), request.ID)
	return GetGymOverview200JSONResponse(overview), err
}
