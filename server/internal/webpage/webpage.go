// Package webpage renders the server's HTML pages in the browser's language.
//
// A file in pages/ defines the templates "title" and "content", and optionally
// "style". It reads its data from .Data and its text from .Translate.
package webpage

import (
	"bytes"
	"embed"
	"fmt"
	"html/template"
	"net/http"

	"golang.org/x/text/language"

	"matspot/server/api"
	"matspot/server/internal/translation"
)

const contentSecurityPolicy = "default-src 'none'; style-src 'unsafe-inline'; img-src data:; form-action 'self'; " +
	"base-uri 'none'; frame-ancestors 'none'"

//go:embed layout.html layout.css pages/*.html
var files embed.FS

var (
	supportedLanguages = []language.Tag{language.English, language.German, language.BrazilianPortuguese}
	languageMatcher    = language.NewMatcher(supportedLanguages)
)

// Page is a template inside the shared layout.
type Page struct {
	template *template.Template
}

// MustLoadPage parses pages/<fileName>. It panics on an invalid template.
func MustLoadPage(fileName string) Page {
	return Page{template: template.Must(template.ParseFS(files, "layout.html", "layout.css", "pages/"+fileName))}
}

// Render writes the page as the response to request. It writes nothing when the template fails.
func (p Page) Render(writer http.ResponseWriter, request *http.Request, status int, data any) error {
	var html bytes.Buffer
	if err := p.template.Execute(&html, view{Language: MatchLanguage(request), Data: data}); err != nil {
		return fmt.Errorf("render web page: %w", err)
	}
	header := writer.Header()
	header.Set("Content-Type", "text/html; charset=utf-8")
	header.Set("Content-Security-Policy", contentSecurityPolicy)
	header.Set("Referrer-Policy", "no-referrer")
	writer.WriteHeader(status)
	_, err := html.WriteTo(writer)
	return err
}

// MatchLanguage returns the supported language that best fits the Accept-Language header of request.
func MatchLanguage(request *http.Request) api.Language {
	_, index := language.MatchStrings(languageMatcher, request.Header.Get("Accept-Language"))
	return api.Language(supportedLanguages[index].String())
}

type view struct {
	Language api.Language
	Data     any
}

// Translate renders messageID. Its placeholders can read the page's data, as in {{.Data.Email}}.
func (v view) Translate(messageID string) string {
	return translation.NewLocalizer(v.Language).Translate(messageID, translation.Params{"Data": v.Data})
}
