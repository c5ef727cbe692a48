package httpapi

import "context"

func (h *Handler) SignUp(ctx context.Context, request SignUpRequestObject) (SignUpResponseObject, error) {
	result, err := h.Auth.SignUp(ctx, getClientIP(ctx), *request.Body)
	return SignUp201JSONResponse(result), err
}

func (h *Handler) LogIn(ctx context.Context, request LogInRequestObject) (LogInResponseObject, error) {
	result, err := h.Auth.LogIn(ctx, getClientIP(ctx), *request.Body)
	return LogIn200JSONResponse(result), err
}

func (h *Handler) RequestLoginCode(ctx context.Context, request RequestLoginCodeRequestObject) (RequestLoginCodeResponseObject, error) {
	return RequestLoginCode202Response{}, h.Auth.RequestLoginCode(ctx, getClientIP(ctx), *request.Body)
}

func (h *Handler) VerifyLoginCode(ctx context.Context, request VerifyLoginCodeRequestObject) (VerifyLoginCodeResponseObject, error) {
	result, err := h.Auth.VerifyLoginCode(ctx, getPrincipal(ctx), getClientIP(ctx), *request.Body)
	return VerifyLoginCode200JSONResponse(result), err
}

func (h *Handler) RenewAuthToken(ctx context.Context, _ RenewAuthTokenRequestObject) (RenewAuthTokenResponseObject, error) {
	result, err := h.Auth.RenewAuthToken(ctx, getPrincipal(ctx))
	return RenewAuthToken200JSONResponse(result), err
}

func (h *Handler) LogOut(ctx context.Context, _ LogOutRequestObject) (LogOutResponseObject, error) {
	return LogOut204Response{}, h.Auth.LogOut(ctx, getPrincipal(ctx))
}

func (h *Handler) ChangePassword(ctx context.Context, request ChangePasswordRequestObject) (ChangePasswordResponseObject, error) {
	return ChangePassword204Response{}, h.Auth.ChangePassword(ctx, getPrincipal(ctx), *request.Body)
}

func (h *Handler) RequestEmailChange(ctx context.Context, request RequestEmailChangeRequestObject) (RequestEmailChangeResponseObject, error) {
	return RequestEmailChange202Response{}, h.Auth.RequestEmailChange(ctx, getPrincipal(ctx), getClientIP(ctx), *request.Body)
}

func (h *Handler) ConfirmEmailChange(ctx context.Context, request ConfirmEmailChangeRequestObject) (ConfirmEmailChangeResponseObject, error) {
	user, err := h.Auth.ConfirmEmailChange(ctx, getPrincipal(ctx), getClientIP(ctx), *request.Body)
	return ConfirmEmailChange200JSONResponse(user), err
}
