package gym

import (
	"net/url"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/language"

	"matspot/server/api"
	"matspot/server/internal/apperror"
	"matspot/server/internal/localtime"
)

var builtInDisciplines = []string{"Brazilian Jiu-Jitsu", "MMA", "Muay Thai", "Boxing", "Kickboxing", "Grappling"}

// phonePattern matches at least three digits among separators. Numbers copied
// from a contacts app contain invisible formatting characters (Cf).
var phonePattern = regexp.MustCompile(`^([+()./\p{Pd}\p{Zs}\p{Cf}]*\d){3,}[)\p{Cf}]*$`)

// normalizeProfile returns gym with each field in its stored form, or a validation
// error that lists every field that the contract accepts but the rules do not.
func normalizeProfile(gym api.Gym) (api.Gym, error) {
	gym.CountryCode = strings.ToUpper(gym.CountryCode)
	gym.Disciplines = normalizeDisciplines(gym.Disciplines)
	gym.Website = normalizeWebsite(gym.Website)

	var fieldErrors []api.FieldError
	addFieldError := func(field, detail string) {
		fieldErrors = append(fieldErrors, api.FieldError{Field: field, Code: api.FieldErrorCodeInvalid, Detail: detail})
	}
	if gym.Phone != "" && !phonePattern.MatchString(gym.Phone) {
		addFieldError("phone", "must be a phone number")
	}
	if gym.Website != "" && !isWebAddress(gym.Website) {
		addFieldError("website", "must be an HTTP or HTTPS address")
	}
	if region, err := language.ParseRegion(gym.CountryCode); err != nil || !region.IsCountry() {
		addFieldError("country_code", "must be an ISO 3166-1 alpha-2 code")
	}
	if _, err := localtime.LoadLocation(gym.Timezone); err != nil {
		addFieldError("timezone", "must be an IANA time zone name")
	}
	if len(fieldErrors) > 0 {
		return gym, apperror.NewValidationError(fieldErrors)
	}
	return gym, nil
}

// normalizeWebsite gives website a lower-case scheme, which Android needs to open it.
func normalizeWebsite(website string) string {
	if website == "" {
		return ""
	}
	if scheme, remainder, hasScheme := strings.Cut(website, "://"); hasScheme {
		return strings.ToLower(scheme) + "://" + remainder
	}
	return "https://" + website
}

func isWebAddress(text string) bool {
	address, err := url.Parse(text)
	return err == nil && (address.Scheme == "https" || address.Scheme == "http") &&
		address.User == nil && strings.Contains(address.Hostname(), ".")
}

// normalizeDisciplines gives built-in disciplines their canonical spelling and drops duplicates.
func normalizeDisciplines(names []string) []string {
	disciplines := make([]string, 0, len(names))
	for _, name := range names {
		isSameDiscipline := func(other string) bool { return getDisciplineKey(other) == getDisciplineKey(name) }
		if index := slices.IndexFunc(builtInDisciplines, isSameDiscipline); index >= 0 {
			name = builtInDisciplines[index]
		}
		if !slices.ContainsFunc(disciplines, isSameDiscipline) {
			disciplines = append(disciplines, name)
		}
	}
	return disciplines
}

// getDisciplineKey returns name in lower case without spaces and hyphens.
func getDisciplineKey(name string) string {
	words := strings.FieldsFunc(name, func(character rune) bool {
		return unicode.In(character, unicode.White_Space, unicode.Dash)
	})
	return strings.ToLower(strings.Join(words, ""))
}
