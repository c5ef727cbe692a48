// Package translation renders the text of notifications, emails and web pages in a user's language.
//
// Each feature has one file per language in messages/, named <feature>.<language>.json.
package translation

import (
	"embed"
	"fmt"
	"io/fs"
	"log/slog"
	"maps"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"

	"matspot/server/api"
)

//go:embed messages/*.json
var messageFiles embed.FS

var bundle = mustLoadBundle()

func mustLoadBundle() *i18n.Bundle {
	paths, err := fs.Glob(messageFiles, "messages/*.json")
	if err != nil {
		panic(fmt.Errorf("list message files: %w", err))
	}
	loadedBundle := i18n.NewBundle(language.English)
	for _, path := range paths {
		if _, err := loadedBundle.LoadMessageFileFS(messageFiles, path); err != nil {
			panic(fmt.Errorf("load message file %s: %w", path, err))
		}
	}
	return loadedBundle
}

// Params holds the values of a message's {{.Name}} placeholders.
type Params map[string]any

// Localizer renders plain text in one language.
type Localizer struct {
	localizer *i18n.Localizer
}

// NewLocalizer returns a Localizer for userLanguage, or for English when it is unsupported.
func NewLocalizer(userLanguage api.Language) *Localizer {
	return &Localizer{localizer: i18n.NewLocalizer(bundle, string(userLanguage))}
}

// Translate renders the message messageID. params may be nil.
func (l *Localizer) Translate(messageID string, params Params) string {
	return l.renderMessage(&i18n.LocalizeConfig{MessageID: messageID, TemplateData: params})
}

// TranslatePlural renders the plural form of messageID for count, which is available as {{.Count}}.
func (l *Localizer) TranslatePlural(messageID string, count int, params Params) string {
	templateData := Params{"Count": count}
	maps.Copy(templateData, params)
	return l.renderMessage(&i18n.LocalizeConfig{MessageID: messageID, PluralCount: count, TemplateData: templateData})
}

// renderMessage logs a missing translation and returns go-i18n's fallback, the English text.
func (l *Localizer) renderMessage(config *i18n.LocalizeConfig) string {
	text, err := l.localizer.Localize(config)
	if err != nil {
		slog.Error("render message", "message_id", config.MessageID, "error", err)
	}
	return text
}
