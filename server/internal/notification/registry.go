package notification

import (
	"encoding/json"
	"fmt"
	"maps"
	"slices"

	"matspot/server/api"
	"matspot/server/internal/translation"
)

type typeDefinition struct {
	// category is the toggle that mutes push and email for the type.
	category api.NotificationCategory
	// hasEmailFallback sends an email when the recipient is unreachable by push.
	hasEmailFallback bool
	decodeDraft      func(params []byte) (Draft, error)
}

const (
	withEmailFallback = true
	pushOnly          = false
)

// noCategory is for reminders, which reminder_lead_min turns off instead.
const noCategory api.NotificationCategory = ""

var typeDefinitions = map[api.NotificationType]typeDefinition{
	api.NotificationTypeWaitlistPromotion:       defineType[WaitlistPromotion](api.NotificationCategoryWaitlist, withEmailFallback),
	api.NotificationTypeBookingCreatedByAdmin:   defineType[BookingCreatedByAdmin](api.NotificationCategorySessions, pushOnly),
	api.NotificationTypeBookingCancelledByAdmin: defineType[BookingCancelledByAdmin](api.NotificationCategorySessions, withEmailFallback),
	api.NotificationTypeSessionCancelled:        defineType[SessionCancelled](api.NotificationCategorySessions, withEmailFallback),
	api.NotificationTypeSessionChanged:          defineType[SessionChanged](api.NotificationCategorySessions, withEmailFallback),
	api.NotificationTypeSessionRestored:         defineType[SessionRestored](api.NotificationCategorySessions, withEmailFallback),
	api.NotificationTypeRecurringBookingEnded:   defineType[RecurringBookingEnded](api.NotificationCategorySessions, withEmailFallback),
	api.NotificationTypeInstructorAssigned:      defineType[InstructorAssigned](api.NotificationCategorySessions, pushOnly),
	api.NotificationTypeEventCancelled:          defineType[EventCancelled](api.NotificationCategoryEvents, withEmailFallback),
	api.NotificationTypeEventChanged:            defineType[EventChanged](api.NotificationCategoryEvents, withEmailFallback),
	api.NotificationTypeJoinRequestReceived:     defineType[JoinRequestReceived](api.NotificationCategoryMemberships, pushOnly),
	api.NotificationTypeJoinRequestApproved:     defineType[JoinRequestApproved](api.NotificationCategoryMemberships, withEmailFallback),
	api.NotificationTypeJoinRequestRejected:     defineType[JoinRequestRejected](api.NotificationCategoryMemberships, withEmailFallback),
	api.NotificationTypeRankAwarded:             defineType[RankAwarded](api.NotificationCategoryMemberships, pushOnly),
	api.NotificationTypeGymClosed:               defineType[GymClosed](api.NotificationCategoryMemberships, withEmailFallback),
	api.NotificationTypeSessionReminder:         defineType[SessionReminder](noCategory, pushOnly),
	api.NotificationTypeEventReminder:           defineType[EventReminder](noCategory, pushOnly),
	api.NotificationTypeAttendanceReminder:      defineType[AttendanceReminder](api.NotificationCategorySessions, pushOnly),
	api.NotificationTypeAnnouncement:            defineType[Announcement](api.NotificationCategoryAnnouncements, withEmailFallback),
}

// definedTypes limits the rows that this replica reads. During an upgrade, a newer replica can
// store types that this one cannot render.
var definedTypes = slices.Sorted(maps.Keys(typeDefinitions))

func defineType[D Draft](category api.NotificationCategory, hasEmailFallback bool) typeDefinition {
	return typeDefinition{
		category:         category,
		hasEmailFallback: hasEmailFallback,
		decodeDraft: func(params []byte) (Draft, error) {
			var draft D
			err := json.Unmarshal(params, &draft)
			return draft, err
		},
	}
}

// changeDraft is a Draft that reports an edit. Only an edit of the time has an email fallback.
type changeDraft interface {
	hasTimeChange() bool
}

// storedDraft is the JSON form of a Draft with its recipient's language.
type storedDraft struct {
	Type     api.NotificationType
	Params   []byte
	Language api.Language
	// ChildName is empty unless the recipient is the guardian of the affected child profile.
	ChildName string
}

// renderedDraft is a storedDraft in its recipient's language.
type renderedDraft struct {
	content
	header           header
	category         api.NotificationCategory
	hasEmailFallback bool
}

func (stored storedDraft) renderDraft() (renderedDraft, error) {
	definition, isDefined := typeDefinitions[stored.Type]
	if !isDefined {
		return renderedDraft{}, fmt.Errorf("unknown notification type %q", stored.Type)
	}
	draft, err := definition.decodeDraft(stored.Params)
	if err != nil {
		return renderedDraft{}, fmt.Errorf("decode params of %s notification: %w", stored.Type, err)
	}
	rendered := renderedDraft{
		content:          draft.renderContent(translation.NewLocalizer(stored.Language)),
		header:           draft.getHeader(),
		category:         definition.category,
		hasEmailFallback: definition.hasEmailFallback,
	}
	rendered.Title = joinLabels(stored.ChildName, rendered.Title)
	if change, isChange := draft.(changeDraft); isChange && !change.hasTimeChange() {
		rendered.hasEmailFallback = false
	}
	return rendered, nil
}
