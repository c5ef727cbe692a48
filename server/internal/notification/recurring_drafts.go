package notification

import (
	"strconv"
	"strings"

	"matspot/server/api"
	"matspot/server/internal/translation"
)

// RecurringBookingEndReason is the last segment of a message id in recurring.en.json.
type RecurringBookingEndReason string

// RecurringBookingEnded reports that a rule, not the recipient, ended a recurring booking.
type RecurringBookingEnded struct {
	GymName    string                    `json:"gym_name"`
	Discipline string                    `json:"discipline"`
	Title      string                    `json:"title"`
	Weekday    api.Weekday               `json:"weekday"`
	StartTime  api.LocalTime             `json:"start_time"`
	Reason     RecurringBookingEndReason `json:"reason"`
	// OtherCount counts the recipient's other recurring bookings that ended at the same time.
	OtherCount int `json:"other_count"`
}

func (d RecurringBookingEnded) getHeader() header {
	return header{Type: api.NotificationTypeRecurringBookingEnded, Link: buildLink("bookings")}
}

func (d RecurringBookingEnded) renderContent(localizer *translation.Localizer) content {
	return content{
		Title: d.GymName,
		Body: joinSentences(
			localizer.Translate("recurring.ended", translation.Params{
				"Class":    strings.TrimSpace(localizer.TranslateDiscipline(d.Discipline) + " " + d.Title),
				"Weekdays": localizer.Translate("recurring.weekday_"+strconv.Itoa(d.Weekday), nil),
				"Time":     d.StartTime,
			}),
			localizer.Translate("recurring.reason."+string(d.Reason), nil),
			describeOtherSessions(localizer, "recurring.ended_others", d.OtherCount),
		),
	}
}
