package notification

import (
	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/translation"
)

// GymInfo describes a gym.
type GymInfo struct {
	ID   uuid.UUID `json:"id"`
	Name string    `json:"name"`
}

// JoinRequestReceived tells an admin that UserID asked to join Gym.
type JoinRequestReceived struct {
	Gym      GymInfo   `json:"gym"`
	UserID   uuid.UUID `json:"user_id"`
	UserName string    `json:"user_name"`
}

func (d JoinRequestReceived) getHeader() header {
	return header{
		Type:          api.NotificationTypeJoinRequestReceived,
		Link:          buildLink("gyms", d.Gym.ID.String(), "join-requests"),
		SubjectUserID: &d.UserID,
	}
}

func (d JoinRequestReceived) renderContent(localizer *translation.Localizer) content {
	return content{
		Title: d.Gym.Name,
		Body:  localizer.Translate("notification.join_request_received", translation.Params{"Name": d.UserName}),
	}
}

// JoinRequestApproved reports that the recipient is now a member of Gym.
type JoinRequestApproved struct {
	Gym GymInfo `json:"gym"`
}

func (d JoinRequestApproved) getHeader() header {
	return header{Type: api.NotificationTypeJoinRequestApproved, Link: buildLink("gyms", d.Gym.ID.String())}
}

func (d JoinRequestApproved) renderContent(localizer *translation.Localizer) content {
	return content{Title: d.Gym.Name, Body: localizer.Translate("notification.join_request_approved", nil)}
}

// JoinRequestRejected reports that Gym rejected the recipient's join request.
type JoinRequestRejected struct {
	Gym GymInfo `json:"gym"`
}

func (d JoinRequestRejected) getHeader() header {
	return header{Type: api.NotificationTypeJoinRequestRejected, Link: buildLink("gyms", d.Gym.ID.String())}
}

func (d JoinRequestRejected) renderContent(localizer *translation.Localizer) content {
	return content{Title: d.Gym.Name, Body: localizer.Translate("notification.join_request_rejected", nil)}
}

// GymClosed reports that Gym has closed permanently.
type GymClosed struct {
	Gym GymInfo `json:"gym"`
}

func (d GymClosed) getHeader() header {
	return header{Type: api.NotificationTypeGymClosed, Link: buildLink("inbox")}
}

func (d GymClosed) renderContent(localizer *translation.Localizer) content {
	return content{Title: d.Gym.Name, Body: localizer.Translate("notification.gym_closed", nil)}
}
