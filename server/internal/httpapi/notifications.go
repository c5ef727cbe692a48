package httpapi

import (
	"context"

	"matspot/server/internal/pagination"
)

func (h *Handler) ListNotifications(ctx context.Context, request ListNotificationsRequestObject) (ListNotificationsResponseObject, error) {
	pageRequest := pagination.NewRequest(request.Params.Cursor, request.Params.Limit)
	page, err := h.Notifications.ListNotifications(ctx, getPrincipal(ctx).UserID, pageRequest)
	return ListNotifications200JSONResponse(page), err
}

func (h *Handler) MarkNotificationsRead(ctx context.Context, request MarkNotificationsReadRequestObject) (MarkNotificationsReadResponseObject, error) {
	return MarkNotificationsRead204Response{}, h.Notifications.MarkNotificationsRead(ctx, getPrincipal(ctx).UserID, *request.Body)
}

func (h *Handler) RegisterPushToken(ctx context.Context, request RegisterPushTokenRequestObject) (RegisterPushTokenResponseObject, error) {
	return RegisterPushToken204Response{}, h.Notifications.RegisterPushToken(ctx, getPrincipal(ctx).AuthTokenID, *request.Body)
}

func (h *Handler) DeletePushToken(ctx context.Context, _ DeletePushTokenRequestObject) (DeletePushTokenResponseObject, error) {
	return DeletePushToken204Response{}, h.Notifications.DeletePushToken(ctx, getPrincipal(ctx).AuthTokenID)
}
