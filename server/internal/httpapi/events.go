package httpapi

import (
	"context"

	"matspot/server/internal/pagination"
)

func (h *Handler) ListMyEvents(ctx context.Context, request ListMyEventsRequestObject) (ListMyEventsResponseObject, error) {
	pageRequest := pagination.NewRequest(request.Params.Cursor, request.Params.Limit)
	page, err := h.Events.ListMyEvents(ctx, getProfileID(ctx), pageRequest)
	return ListMyEvents200JSONResponse(page), err
}

func (h *Handler) ListGymEvents(ctx context.Context, request ListGymEventsRequestObject) (ListGymEventsResponseObject, error) {
	page, err := h.Events.ListGymEvents(ctx, getProfileID(ctx), request.ID, request.Params)
	return ListGymEvents200JSONResponse(page), err
}

func (h *Handler) ListOpenEvents(ctx context.Context, _ ListOpenEventsRequestObject) (ListOpenEventsResponseObject, error) {
	events, err := h.Events.ListOpenEvents(ctx)
	return newCachedResponse(ctx, events), err
}

func (h *Handler) GetEvent(ctx context.Context, request GetEventRequestObject) (GetEventResponseObject, error) {
	event, err := h.Events.GetEvent(ctx, getProfileID(ctx), request.ID)
	return GetEvent200JSONResponse(event), err
}

func (h *Handler) CreateEvent(ctx context.Context, request CreateEventRequestObject) (CreateEventResponseObject, error) {
	event, err := h.Events.CreateEvent(ctx, getProfileID(ctx), request.ID, *request.Body)
	return CreateEvent201JSONResponse(event), err
}

func (h *Handler) UpdateEvent(ctx context.Context, request UpdateEventRequestObject) (UpdateEventResponseObject, error) {
	event, err := h.Events.UpdateEvent(ctx, getProfileID(ctx), request.ID, *request.Body)
	return UpdateEvent200JSONResponse(event), err
}

func (h *Handler) CancelEvent(ctx context.Context, request CancelEventRequestObject) (CancelEventResponseObject, error) {
	event, err := h.Events.CancelEvent(ctx, getProfileID(ctx), request.ID)
	return CancelEvent200JSONResponse(event), err
}

func (h *Handler) SignUpForEvent(ctx context.Context, request SignUpForEventRequestObject) (SignUpForEventResponseObject, error) {
	event, err := h.Events.SignUpForEvent(ctx, getProfileID(ctx), request.ID)
	return SignUpForEvent200JSONResponse(event), err
}

func (h *Handler) WithdrawFromEvent(ctx context.Context, request WithdrawFromEventRequestObject) (WithdrawFromEventResponseObject, error) {
	event, err := h.Events.WithdrawFromEvent(ctx, getProfileID(ctx), request.ID)
	return WithdrawFromEvent200JSONResponse(event), err
}

func (h *Handler) ListEventAttendees(ctx context.Context, request ListEventAttendeesRequestObject) (ListEventAttendeesResponseObject, error) {
	pageRequest := pagination.NewRequest(request.Params.Cursor, request.Params.Limit)
	page, err := h.Events.ListAttendees(ctx, getProfileID(ctx), request.ID, pageRequest)
	return ListEventAttendees200JSONResponse(page), err
}
