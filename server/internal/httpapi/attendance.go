package httpapi

import "context"

func (h *Handler) ListTeachingSessions(ctx context.Context, request ListTeachingSessionsRequestObject) (ListTeachingSessionsResponseObject, error) {
	page, err := h.Attendance.ListTeachingSessions(ctx, getProfileID(ctx), request.Params)
	return ListTeachingSessions200JSONResponse(page), err
}

func (h *Handler) GetRoster(ctx context.Context, request GetRosterRequestObject) (GetRosterResponseObject, error) {
	roster, err := h.Attendance.GetRoster(ctx, getProfileID(ctx), request.ID)
	return GetRoster200JSONResponse(roster), err
}

func (h *Handler) SubmitAttendanceMarks(ctx context.Context, request SubmitAttendanceMarksRequestObject) (SubmitAttendanceMarksResponseObject, error) {
	results, err := h.Attendance.SubmitMarks(ctx, getProfileID(ctx), request.ID, request.Body.Marks)
	return SubmitAttendanceMarks200JSONResponse{Items: results}, err
}
