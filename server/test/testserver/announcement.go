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

// SendGymAnnouncement sends text to the members of gymID.
func (u *User) SendGymAnnouncement(gymID uuid.UUID, text string) api.Announcement {
	u.T.Helper()
	return Decode[api.Announcement](u.TrySendGymAnnouncement(gymID, text))
}

// SendEventAnnouncement sends text to the attendees of eventID.
func (u *User) SendEventAnnouncement(eventID uuid.UUID, text string) api.Announcement {
	u.T.Helper()
	return Decode[api.Announcement](u.ReadResponse(u.Client.SendEventAnnouncement(u.T.Context(), eventID, api.AnnouncementRequest{Text: text})))
}

// SendSessionAnnouncement sends text to the participants of sessionID.
func (u *User) SendSessionAnnouncement(sessionID uuid.UUID, text string) api.Announcement {
	u.T.Helper()
	return Decode[api.Announcement](u.ReadResponse(u.Client.SendSessionAnnouncement(u.T.Context(), sessionID, api.AnnouncementRequest{Text: text})))
}
