package gymview

import "strings"

// FindDiscipline returns the element of disciplines that equals name, ignoring case.
func FindDiscipline(disciplines []string, name string) (discipline string, isFound bool) {
	for _, discipline := range disciplines {
		if strings.EqualFold(discipline, name) {
			return discipline, true
		}
	}
	return "", false
}
