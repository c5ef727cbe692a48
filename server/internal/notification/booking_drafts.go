package notification

import (
	"matspot/server/api"
	"matspot/server/internal/translation"
)

// WaitlistPromotion reports that the recipient's waitlisted booking became booked.
type WaitlistPromotion struct {
	Session SessionInfo `json:"session"`
	// ChangedSessionCount counts the recipient's other sessions that the same admin action affected.
	ChangedSessionCount int `json:"changed_session_count,omitempty"`
}

func (d WaitlistPromotion) getHeader() header {
	return d.Session.buildBookingHeader(api.NotificationTypeWaitlistPromotion)
}

func (d WaitlistPromotion) renderContent(localizer *translation.Localizer) content {
	result := d.Session.buildContent(localizer, "notification.waitlist_promotion")
	if d.ChangedSessionCount > 0 {
		result.Body += ". " + describeOtherSessions(localizer, "notification.session_changed_others", d.ChangedSessionCount)
	}
	return result
}

// BookingCreatedByAdmin reports that an admin booked the recipient.
type BookingCreatedByAdmin struct {
	Session SessionInfo `json:"session"`
}

func (d BookingCreatedByAdmin) getHeader() header {
	return d.Session.buildBookingHeader(api.NotificationTypeBookingCreatedByAdmin)
}

func (d BookingCreatedByAdmin) renderContent(localizer *translation.Localizer) content {
	return d.Session.buildContent(localizer, "notification.booking_created_by_admin")
}

// BookingCancelledByAdmin reports that an admin cancelled the recipient's booking.
type BookingCancelledByAdmin struct {
	Session SessionInfo `json:"session"`
}

func (d BookingCancelledByAdmin) getHeader() header {
	return d.Session.buildHeader(api.NotificationTypeBookingCancelledByAdmin)
}

func (d BookingCancelledByAdmin) renderContent(localizer *translation.Localizer) content {
	return d.Session.buildContent(localizer, "notification.booking_cancelled_by_admin")
}
