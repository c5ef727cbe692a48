package testserver

import (
	"github.com/google/uuid"

	"matspot/server/api"
)

// ListAnnouncements returns one page of the gym's announcements.
func (g *Gym) ListAnnouncements(params api.ListAnnouncementsParams) api.AnnouncementPage {
	g.T.Helper()
	return Decode[api.AnnouncementPage](g.Admin.ReadResponse(g.Admin.Client.ListAnnouncements(g.T.Context(), g.ID, &params)))
}

// TrySendGymAnnouncement sends POST /gyms/{id}/announcements.
func (u *User) TrySendGymAnnouncement(gymID uuid.UUID, text string) *Response {
	return u.ReadResponse(u.Client.SendGymAnnouncement(u.T.Context(), gymID, api.AnnouncementRequest{Text: text}))
}

// SendGymAnnouncement sends text to the people of gymID.
func (u *User) SendGymAnnouncement(gymID uuid.UUID, text string) api.Announcement {
	u.T.Helper()
	return Decode[api.Announcement](u.TrySendGymAnnouncement(gymID, text))
}

// TrySendEventAnnouncement sends POST /events/{id}/announcements.
func (u *User) TrySendEventAnnouncement(eventID uuid.UUID, text string) *Response {
	return u.ReadResponse(u.Client.SendEventAnnouncement(u.T.Context(), eventID, api.AnnouncementRequest{Text: text}))
}

// SendEventAnnouncement sends text to the people of eventID.
func (u *User) SendEventAnnouncement(eventID uuid.UUID, text string) api.Announcement {
	u.T.Helper()
	return Decode[api.Announcement](u.TrySendEventAnnouncement(eventID, text))
}

// TrySendSessionAnnouncement sends POST /sessions/{id}/announcements.
func (u *User) TrySendSessionAnnouncement(sessionID uuid.UUID, text string) *Response {
	return u.ReadResponse(u.Client.SendSessionAnnouncement(u.T.Context(), sessionID, api.AnnouncementRequest{Text: text}))
}

// SendSessionAnnouncement sends text to the people of sessionID.
func (u *User) SendSessionAnnouncement(sessionID uuid.UUID, text string) api.Announcement {
	u.T.Helper()
	return Decode[api.Announcement](u.TrySendSessionAnnouncement(sessionID, text))
}
