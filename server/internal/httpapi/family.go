package httpapi

import "context"

func (h *Handler) ListChildProfiles(ctx context.Context, _ ListChildProfilesRequestObject) (ListChildProfilesResponseObject, error) {
	children, err := h.Families.ListChildProfiles(ctx, getPrincipal(ctx).UserID)
	return ListChildProfiles200JSONResponse(children), err
}

func (h *Handler) CreateChildProfile(
	ctx context.Context, request CreateChildProfileRequestObject,
) (CreateChildProfileResponseObject, error) {
	child, err := h.Families.CreateChildProfile(ctx, getPrincipal(ctx).UserID, *request.Body)
	return CreateChildProfile201JSONResponse(child), err
}

func (h *Handler) UpdateChildProfile(
	ctx context.Context, request UpdateChildProfileRequestObject,
) (UpdateChildProfileResponseObject, error) {
	child, err := h.Families.UpdateChildProfile(ctx, getPrincipal(ctx).UserID, request.ID, *request.Body)
	return UpdateChildProfile200JSONResponse(child), err
}

func (h *Handler) DeleteChildProfile(
	ctx context.Context, request DeleteChildProfileRequestObject,
) (DeleteChildProfileResponseObject, error) {
	return DeleteChildProfile204Response{}, h.Families.DeleteChildProfile(ctx, getPrincipal(ctx).UserID, request.ID)
}

func (h *Handler) UploadChildPhoto(ctx context.Context, request UploadChildPhotoRequestObject) (UploadChildPhotoResponseObject, error) {
	photo, err := h.Families.UploadPhoto(ctx, getPrincipal(ctx).UserID, request.ID, request.Body)
	return UploadChildPhoto200JSONResponse(photo), err
}

func (h *Handler) DeleteChildPhoto(ctx context.Context, request DeleteChildPhotoRequestObject) (DeleteChildPhotoResponseObject, error) {
	return DeleteChildPhoto204Response{}, h.Families.DeletePhoto(ctx, getPrincipal(ctx).UserID, request.ID)
}
