package insights

import (
	"encoding/csv"
	"io"
	"regexp"

	"matspot/server/api"
	"matspot/server/internal/translation"
)

// byteOrderMark makes Excel read the file as UTF-8.
const byteOrderMark = "\ufeff"

// formulaStartPattern matches where a spreadsheet would start a formula: at the start of a
// cell, or after a delimiter, in case the file is opened with the other one.
var formulaStartPattern = regexp.MustCompile(`(^|[,;\t\r\n])([ "]*[=+\-@＝＋－＠])`)

// spreadsheetWriter writes CSV that Excel opens correctly in the given language.
type spreadsheetWriter struct {
	*translation.Localizer
	csv *csv.Writer
}

func newSpreadsheetWriter(output io.Writer, language api.Language) spreadsheetWriter {
	writer := csv.NewWriter(output)
	writer.UseCRLF = true
	// Excel expects semicolons in languages with a decimal comma.
	if language != api.LanguageEn {
		writer.Comma = ';'
	}
	return spreadsheetWriter{Localizer: translation.NewLocalizer(language), csv: writer}
}

// writeHeader buffers the translated names of columns until the first writeRecords.
func (w spreadsheetWriter) writeHeader(columns ...string) error {
	names := make([]string, len(columns))
	for index, column := range columns {
		names[index] = w.Translate("export.column."+column, nil)
	}
	names[0] = byteOrderMark + names[0]
	return w.csv.Write(names)
}

// writeRecords puts an apostrophe before each formula start in records, and flushes them.
func (w spreadsheetWriter) writeRecords(records [][]string) error {
	for _, record := range records {
		for index, cell := range record {
			record[index] = formulaStartPattern.ReplaceAllString(cell, "$1'$2")
		}
	}
	return w.csv.WriteAll(records)
}
