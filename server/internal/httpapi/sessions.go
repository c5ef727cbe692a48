package httpapi

import "context"

func (h *Handler) GetSchedule(ctx context.Context, request GetScheduleRequestObject) (GetScheduleResponseObject, error) {
	schedule, err := h.Schedule.GetSchedule(ctx, getProfileID(ctx), request.ID, request.Params)
	return GetSchedule200JSONResponse(schedule), err
}

func (h *Handler) GetSession(ctx context.Context, request GetSessionRequestObject) (GetSessionResponseObject, error) {
	session, err := h.Schedule.GetSession(ctx, getProfileID(ctx), request.ID)
	return GetSession200JSONResponse(session), err
}

func (h *Handler) GetSuggestedSession(ctx context.Context, _ GetSuggestedSessionRequestObject) (GetSuggestedSessionResponseObject, error) {
	suggestion, err := h.Schedule.GetSuggestedSession(ctx, getProfileID(ctx))
	return GetSuggestedSession200JSONResponse(suggestion), err
}

func (h *Handler) ListUnassignedSessions(ctx context.Context, request ListUnassignedSessionsRequestObject) (ListUnassignedSessionsResponseObject, error) {
	page, err := h.Schedule.ListUnassignedSessions(ctx, getProfileID(ctx), request.ID, request.Params)
	return ListUnassignedSessions200JSONResponse(page), err
}

func (h *Handler) CreateSession(ctx context.Context, request CreateSessionRequestObject) (CreateSessionResponseObject, error) {
	session, err := h.Schedule.CreateSession(ctx, getProfileID(ctx), request.ID, *request.Body)
	return CreateSession201JSONResponse(session), err
}

func (h *Handler) UpdateSession(ctx context.Context, request UpdateSessionRequestObject) (UpdateSessionResponseObject, error) {
	session, err := h.Schedule.UpdateSession(ctx, getProfileID(ctx), request.ID, *request.Body)
	return UpdateSession200JSONResponse(session), err
}

func (h *Handler) CancelSession(ctx context.Context, request CancelSessionRequestObject) (CancelSessionResponseObject, error) {
	var reason string
	if request.Body != nil && request.Body.Reason != nil {
		reason = *request.Body.Reason
	}
	session, err := h.Schedule.CancelSession(ctx, getProfileID(ctx), request.ID, reason)
	return CancelSession200JSONResponse(session), err
}
