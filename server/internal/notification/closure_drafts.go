package notification

import (
	"matspot/server/api"
	"matspot/server/internal/translation"
)

// SessionRestored tells a former participant that cancelled sessions can be booked again. Session is the earliest one.
type SessionRestored struct {
	Session           SessionInfo `json:"session"`
	OtherSessionCount int         `json:"other_session_count"`
	// IsRebooked means that the recipient's recurring booking books Session again.
	IsRebooked bool `json:"is_rebooked,omitempty"`
}

func (d SessionRestored) getHeader() header {
	return d.Session.buildHeader(api.NotificationTypeSessionRestored)
}

func (d SessionRestored) renderContent(localizer *translation.Localizer) content {
	messageID := "closure.session_restored"
	if d.IsRebooked {
		messageID = "closure.session_rebooked"
	}
	return d.Session.buildContent(localizer, messageID,
		describeOtherSessions(localizer, "closure.session_restored_others", d.OtherSessionCount))
}
