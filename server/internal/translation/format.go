package translation

import (
	"strings"
	"time"
)

var disciplineMessageIDs = map[string]string{
	"Brazilian Jiu-Jitsu": "discipline.brazilian_jiu_jitsu",
	"MMA":                 "discipline.mma",
	"Muay Thai":           "discipline.muay_thai",
	"Boxing":              "discipline.boxing",
	"Kickboxing":          "discipline.kickboxing",
	"Grappling":           "discipline.grappling",
}

// FormatDay formats the date of localTime in its own location, such as "Tue 30 Mar".
func (l *Localizer) FormatDay(localTime time.Time) string {
	return l.Translate("calendar.day", Params{
		"Weekday": l.Translate("calendar."+strings.ToLower(localTime.Weekday().String()), nil),
		"Day":     localTime.Day(),
		"Month":   l.Translate("calendar."+strings.ToLower(localTime.Month().String()), nil),
	})
}

// FormatTime formats the wall-clock time of localTime in its own location, such as "18:00".
func (l *Localizer) FormatTime(localTime time.Time) string {
	return localTime.Format(l.Translate("calendar.time_layout", nil))
}

// TranslateDiscipline translates a built-in discipline and returns a custom one unchanged.
func (l *Localizer) TranslateDiscipline(discipline string) string {
	messageID, isBuiltIn := disciplineMessageIDs[discipline]
	if !isBuiltIn {
		return discipline
	}
	return l.Translate(messageID, nil)
}
