package notification

import (
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"matspot/server/api"
	"matspot/server/internal/translation"
)

// Draft holds the parameters of one notification. It is stored as JSON, and rendered in the
// recipient's language each time that it is read or sent.
type Draft interface {
	getHeader() header
	renderContent(localizer *translation.Localizer) content
}

type header struct {
	Type api.NotificationType
	Link string
	// StartsAt is the start of the session or event, if any. Retries end at that time.
	StartsAt time.Time
	// SubjectUserID is the user whom the draft names, if any. The notification is deleted with that user.
	SubjectUserID *uuid.UUID
	// ReservedSubjectID is the session or event in which the draft says that the recipient has a
	// booking or signup, if any. Retries end when that is no longer true.
	ReservedSubjectID *uuid.UUID
}

type content struct {
	Title string
	Body  string
}

// buildLink returns the app's deep link for pathSegments, such as matspot://sessions/ID.
func buildLink(pathSegments ...string) string {
	return "matspot://" + strings.Join(pathSegments, "/")
}

// joinLabels joins the non-empty labels with a middle dot.
func joinLabels(labels ...string) string {
	return joinNonEmpty(labels, " · ")
}

// joinSentences joins the non-empty sentences with a space.
func joinSentences(sentences ...string) string {
	return joinNonEmpty(sentences, " ")
}

func joinNonEmpty(texts []string, separator string) string {
	return strings.Join(slices.DeleteFunc(texts, func(text string) bool { return text == "" }), separator)
}
