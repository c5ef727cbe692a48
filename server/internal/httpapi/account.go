package httpapi

import "context"

func (h *Handler) GetAccount(ctx context.Context, _ GetAccountRequestObject) (GetAccountResponseObject, error) {
	user, err := h.Accounts.GetAccount(ctx, getPrincipal(ctx).UserID)
	return GetAccount200JSONResponse(user), err
}

func (h *Handler) UpdateAccount(ctx context.Context, request UpdateAccountRequestObject) (UpdateAccountResponseObject, error) {
	user, err := h.Accounts.UpdateAccount(ctx, getPrincipal(ctx).UserID, *request.Body)
	return UpdateAccount200JSONResponse(user), err
}

func (h *Handler) UploadUserPhoto(ctx context.Context, request UploadUserPhotoRequestObject) (UploadUserPhotoResponseObject, error) {
	photo, err := h.Accounts.UploadPhoto(ctx, getPrincipal(ctx).UserID, request.Body)
	return UploadUserPhoto200JSONResponse(photo), err
}

func (h *Handler) DeleteUserPhoto(ctx context.Context, _ DeleteUserPhotoRequestObject) (DeleteUserPhotoResponseObject, error) {
	return DeleteUserPhoto204Response{}, h.Accounts.DeletePhoto(ctx, getPrincipal(ctx).UserID)
}

func (h *Handler) ExportAccountData(ctx context.Context, _ ExportAccountDataRequestObject) (ExportAccountDataResponseObject, error) {
	export, err := h.Accounts.ExportData(ctx, getPrincipal(ctx).UserID)
	return ExportAccountData200JSONResponse(export), err
}

func (h *Handler) DeleteAccount(ctx context.Context, _ DeleteAccountRequestObject) (DeleteAccountResponseObject, error) {
	return DeleteAccount204Response{}, h.Accounts.DeleteAccount(ctx, getPrincipal(ctx).UserID)
}
