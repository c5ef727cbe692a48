package httpapi

import (
	"context"

	"matspot/server/internal/pagination"
)

func (h *Handler) ListAnnouncements(ctx context.Context, request ListAnnouncementsRequestObject) (ListAnnouncementsResponseObject, error) {
	pageRequest := pagination.NewRequest(request.Params.Cursor, request.Params.Limit)
	page, err := h.Announcements.ListAnnouncements(ctx, getProfileID(ctx), request.ID, pageRequest)
	return ListAnnouncements200JSONResponse(page), err
}

func (h *Handler) SendGymAnnouncement(ctx context.Context, request SendGymAnnouncementRequestObject) (SendGymAnnouncementResponseObject, error) {
	announcement, err := h.Announcements.SendToGym(ctx, getProfileID(ctx), request.ID, request.Body.Text)
	return SendGymAnnouncement201JSONResponse(announcement), err
}

func (h *Handler) SendEventAnnouncement(ctx context.Context, request SendEventAnnouncementRequestObject) (SendEventAnnouncementResponseObject, error) {
	announcement, err := h.Announcements.SendToEvent(ctx, getProfileID(ctx), request.ID, request.Body.Text)
	return SendEventAnnouncement201JSONResponse(announcement), err
}

func (h *Handler) SendSessionAnnouncement(ctx context.Context, request SendSessionAnnouncementRequestObject) (SendSessionAnnouncementResponseObject, error) {
	announcement, err := h.Announcements.SendToSession(ctx, getProfileID(ctx), request.ID, request.Body.Text)
	return SendSessionAnnouncement201JSONResponse(announcement), err
}
