// Package realtime tells connected apps which data to refetch.
//
// A Publisher sends messages through PostgreSQL's NOTIFY. The Hub of every replica receives them
// and forwards each to the WebSocket clients that are subscribed to its topic.
package realtime

import (
	"github.com/google/uuid"

	"matspot/server/api"
)

const (
	notifyChannel   = "matspot_realtime"
	userTopicPrefix = "user:"
)

// Topic names the audience of a Message.
type Topic string

// UserTopic addresses every client of userID.
func UserTopic(userID uuid.UUID) Topic {
	return Topic(userTopicPrefix + userID.String())
}

// GymTopic addresses the active members of gymID.
func GymTopic(gymID uuid.UUID) Topic {
	return Topic("gym:" + gymID.String())
}

// GymStaffTopic addresses the active trainers and admins of gymID.
func GymStaffTopic(gymID uuid.UUID) Topic {
	return Topic("staff:" + gymID.String())
}

// Message is a WebSocket payload. It carries ids only.
type Message = api.RealtimeMessage

// envelope is one element of the JSON array in a NOTIFY payload.
type envelope struct {
	Topic   Topic    `json:"topic"`
	Message *Message `json:"message,omitempty"`
	// ShouldRefresh reloads the auth token and the subscriptions of Topic's clients.
	ShouldRefresh bool `json:"should_refresh,omitempty"`
}

// NewSessionChangedMessage reports a change to one session or its bookings.
func NewSessionChangedMessage(gymID, sessionID uuid.UUID) Message {
	return Message{Type: api.RealtimeMessageTypeSessionChanged, GymID: &gymID, SessionID: &sessionID}
}

// NewBookingChangedMessage reports that a booking of the recipient was created or cancelled.
func NewBookingChangedMessage() Message {
	return Message{Type: api.RealtimeMessageTypeBookingChanged}
}

// NewScheduleChangedMessage reports a change to any number of a gym's sessions.
func NewScheduleChangedMessage(gymID uuid.UUID) Message {
	return Message{Type: api.RealtimeMessageTypeScheduleChanged, GymID: &gymID}
}

// NewAttendanceChangedMessage reports a change to a session's roster.
func NewAttendanceChangedMessage(gymID, sessionID uuid.UUID) Message {
	return Message{Type: api.RealtimeMessageTypeAttendanceChanged, GymID: &gymID, SessionID: &sessionID}
}

// NewProgressChangedMessage reports a change to the recipient's progress.
func NewProgressChangedMessage() Message {
	return Message{Type: api.RealtimeMessageTypeProgressChanged}
}

// NewEventChangedMessage reports a change to one event or its signups.
func NewEventChangedMessage(gymID, eventID uuid.UUID) Message {
	return Message{Type: api.RealtimeMessageTypeEventChanged, GymID: &gymID, EventID: &eventID}
}

// NewGymChangedMessage reports a change to a gym's profile.
func NewGymChangedMessage(gymID uuid.UUID) Message {
	return Message{Type: api.RealtimeMessageTypeGymChanged, GymID: &gymID}
}

// NewMembershipChangedMessage reports a change to a membership's state or role. Publishing it on
// a UserTopic also reloads that user's subscriptions.
func NewMembershipChangedMessage(gymID uuid.UUID) Message {
	return Message{Type: api.RealtimeMessageTypeMembershipChanged, GymID: &gymID}
}

// NewNotificationCreatedMessage reports a new entry in the recipient's inbox.
func NewNotificationCreatedMessage() Message {
	return Message{Type: api.RealtimeMessageTypeNotificationCreated}
}

// NewRankChangedMessage reports a change to a gym's rank systems, rank settings or rank awards.
func NewRankChangedMessage(gymID uuid.UUID) Message {
	return Message{Type: api.RealtimeMessageTypeRankChanged, GymID: &gymID}
}

// NewFamilyChangedMessage reports a change to the recipient's child profiles.
func NewFamilyChangedMessage() Message {
	return Message{Type: api.RealtimeMessageTypeFamilyChanged}
}
