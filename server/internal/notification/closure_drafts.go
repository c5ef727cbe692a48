package notification

import (
	"matspot/server/api"
	"matspot/server/internal/translation"
)

// SessionRestored tells a former participant that cancelled sessions can be booked again. Session is the earliest one.
type SessionRestored struct {
	Session           SessionInfo `json:"session"`
	OtherSessionCount int         `json:"other_session_count"`
}

func (d SessionRestored) getHeader() header {
	return d.Session.buildHeader(api.NotificationTypeSessionRestored)
}

func (d SessionRestored) renderContent(localizer *translation.Localizer) content {
	return d.Session.buildContent(localizer, "closure.session_restored",
		describeOtherSessions(localizer, "closure.session_restored_others", d.OtherSessionCount))
}
