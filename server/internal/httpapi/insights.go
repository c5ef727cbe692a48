package httpapi

import (
	"context"
	"mime"
	"net/http"

	"matspot/server/internal/insights"
	"matspot/server/internal/pagination"
)

const mimeCSV = "text/csv"

// csvResponse streams a file, where the generated responses copy from a reader.
type csvResponse insights.CSVFile

func (h *Handler) GetGymInsights(ctx context.Context, request GetGymInsightsRequestObject) (GetGymInsightsResponseObject, error) {
	figures, err := h.Insights.GetInsights(ctx, getProfileID(ctx), request.ID, request.Params)
	return GetGymInsights200JSONResponse(figures), err
}

func (h *Handler) ListInactiveMembers(ctx context.Context, request ListInactiveMembersRequestObject) (ListInactiveMembersResponseObject, error) {
	pageRequest := pagination.NewRequest(request.Params.Cursor, request.Params.Limit)
	page, err := h.Insights.ListInactiveMembers(ctx, getProfileID(ctx), request.ID, pageRequest)
	return ListInactiveMembers200JSONResponse(page), err
}

func (h *Handler) ExportMembers(ctx context.Context, request ExportMembersRequestObject) (ExportMembersResponseObject, error) {
	file, err := h.Insights.ExportMembers(ctx, getProfileID(ctx), request.ID)
	return csvResponse(file), err
}

func (h *Handler) ExportAttendance(ctx context.Context, request ExportAttendanceRequestObject) (ExportAttendanceResponseObject, error) {
	file, err := h.Insights.ExportAttendance(ctx, getProfileID(ctx), request.ID, request.Params)
	return csvResponse(file), err
}

func (r csvResponse) VisitExportMembersResponse(writer http.ResponseWriter) error {
	return r.writeFile(writer)
}

func (r csvResponse) VisitExportAttendanceResponse(writer http.ResponseWriter) error {
	return r.writeFile(writer)
}

func (r csvResponse) writeFile(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", mimeCSV+"; charset=utf-8")
	writer.Header().Set("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": r.Name}))
	return r.Stream(writer)
}
