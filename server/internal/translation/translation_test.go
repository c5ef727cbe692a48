package translation

import (
	"io/fs"
	"regexp"
	"slices"
	"testing"
	"time"

	"github.com/nicksnyder/go-i18n/v2/i18n"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"matspot/server/api"
)

var placeholderPattern = regexp.MustCompile(`{{.*?}}`)

// loadPlaceholders returns the sorted placeholders of each plural form of each message in language.
func loadPlaceholders(t *testing.T, language api.Language) map[string][]string {
	t.Helper()
	paths, err := fs.Glob(messageFiles, "messages/*."+string(language)+".json")
	require.NoError(t, err)
	placeholders := map[string][]string{}
	for _, path := range paths {
		content, err := messageFiles.ReadFile(path)
		require.NoError(t, err)
		file, err := i18n.ParseMessageFileBytes(content, path, nil)
		require.NoError(t, err)
		for _, message := range file.Messages {
			for form, text := range map[string]string{"one": message.One, "other": message.Other} {
				if text != "" {
					names := slices.Sorted(slices.Values(placeholderPattern.FindAllString(text, -1)))
					placeholders[message.ID+" ("+form+")"] = slices.Compact(names)
				}
			}
		}
	}
	return placeholders
}

func TestEveryLanguageHasTheEnglishKeysAndPlaceholders(t *testing.T) {
	t.Parallel()
	expected := loadPlaceholders(t, "en")
	require.NotEmpty(t, expected)

	assert.Equal(t, expected, loadPlaceholders(t, "de"))
	assert.Equal(t, expected, loadPlaceholders(t, "pt-BR"))
}

func TestFormatDayFollowsTheLanguage(t *testing.T) {
	t.Parallel()
	localTime := time.Date(2027, time.March, 30, 0, 30, 0, 0, time.FixedZone("", 2*60*60))

	assert.Equal(t, "Tue 30 Mar", NewLocalizer("en").FormatDay(localTime))
	assert.Equal(t, "Di., 30. März", NewLocalizer("de").FormatDay(localTime))
	assert.Equal(t, "ter., 30 de mar.", NewLocalizer("pt-BR").FormatDay(localTime))
}

func TestTranslatePluralSelectsTheFormForCount(t *testing.T) {
	t.Parallel()
	localizer := NewLocalizer("en")

	assert.Equal(t, "So is 1 more of your classes.", localizer.TranslatePlural("notification.session_cancelled_others", 1, nil))
	assert.Equal(t, "So are 3 more of your classes.", localizer.TranslatePlural("notification.session_cancelled_others", 3, nil))
}

func TestTranslateKeepsTemplateSyntaxInParamsAsText(t *testing.T) {
	t.Parallel()

	text := NewLocalizer("en").Translate("notification.reason", Params{"Reason": "{{.Reason}} & <b>"})

	assert.Equal(t, "Reason: {{.Reason}} & <b>", text)
}

func TestTranslateDisciplineTranslatesOnlyBuiltInDisciplines(t *testing.T) {
	t.Parallel()
	localizer := NewLocalizer("de")

	assert.Equal(t, "Boxen", localizer.TranslateDiscipline("Boxing"))
	assert.Equal(t, "Wrestling", localizer.TranslateDiscipline("Wrestling"))
}
