package rosterpaste

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"weighpoint/server/internal/tournament/names"
)

// A header further down than this is taken for a team.
const maxHeaderIndex = 5

// headerForms lists, by preference, the headings that hold a team's name. Headings are lower case without punctuation.
var headerForms = []struct {
	headings  []*regexp.Regexp
	separator string
}{
	{headings: compileHeadings(`team(name)?s?|entrants?(name)?`)},
	{headings: compileHeadings(`first(name)?`, `last(name)?|surname`), separator: " "},
	{headings: compileHeadings(`angler1?|boater|captain`, `angler2|coangler|nonboater|partner`), separator: " & "},
	{headings: compileHeadings(`(full)?names?|(angler|member|boater|captain|competitor)s?(name)?`)},
}

var titlePattern = regexp.MustCompile(`(?i)\b(roster|entrants|entries|members|standings|sign-?ups?)\b|:$`)

func compileHeadings(patterns ...string) []*regexp.Regexp {
	headings := make([]*regexp.Regexp, len(patterns))
	for index, pattern := range patterns {
		headings[index] = regexp.MustCompile("^(" + pattern + ")$")
	}
	return headings
}

// A layout says where the names are.
type layout struct {
	titleRowCount int
	// header is nil when the text has no header row.
	header        *row
	columnIndexes []int
	separator     string
}

func (l layout) getName(r row) string {
	var parts []string
	for _, index := range l.columnIndexes {
		if part := names.Clean(r.getCell(index)); part != "" {
			parts = append(parts, part)
		}
	}
	return strings.Join(parts, l.separator)
}

func detectLayout(rows []row) (layout, error) {
	for index := range min(len(rows), maxHeaderIndex+1) {
		if found, isHeader := matchHeader(rows[index]); isHeader {
			found.titleRowCount, found.header = index, &rows[index]
			return found, nil
		}
	}
	titleRowCount := countTitleRows(rows)
	columnIndexes := findTextColumns(rows[titleRowCount:])
	if len(columnIndexes) > 1 {
		return layout{}, newError(fmt.Sprintf(
			"There are %d columns of text and no header. Put “Team” above the names, or paste only that column.",
			len(columnIndexes),
		))
	}
	if len(columnIndexes) == 0 {
		return layout{}, errNoNames
	}
	return layout{titleRowCount: titleRowCount, columnIndexes: columnIndexes}, nil
}

func matchHeader(r row) (layout, bool) {
	keys := make([]string, len(r.cells))
	for index, cell := range r.cells {
		keys[index] = strings.Join(strings.FieldsFunc(strings.ToLower(cell), func(character rune) bool {
			return !unicode.IsLetter(character) && !unicode.IsDigit(character)
		}), "")
	}
	for _, form := range headerForms {
		var columnIndexes []int
		for _, heading := range form.headings {
			columnIndexes = append(columnIndexes, slices.IndexFunc(keys, heading.MatchString))
		}
		if !slices.Contains(columnIndexes, -1) {
			return layout{columnIndexes: columnIndexes, separator: form.separator}, true
		}
	}
	return layout{}, false
}

// countTitleRows finds the lines above a table or list that has no header.
func countTitleRows(rows []row) int {
	firstWideIndex := slices.IndexFunc(rows, func(r row) bool { return len(r.getFilledCells()) > 1 })
	isBareLine := func(r row) bool { return len(r.cells) == 1 }
	if firstWideIndex > 0 && firstWideIndex <= maxHeaderIndex &&
		!slices.ContainsFunc(rows[firstWideIndex:], isBareLine) &&
		isBareLine(rows[firstWideIndex-1]) {
		return firstWideIndex
	}
	if len(rows) < 2 || firstWideIndex == 0 {
		return 0
	}
	// A blank line sets a title apart only if the names themselves are not double-spaced.
	isSetApart := len(rows) > 3 && rows[1].lineNumber-rows[0].lineNumber > 1 &&
		rows[len(rows)-1].lineNumber-rows[1].lineNumber == len(rows)-2
	if isSetApart || titlePattern.MatchString(names.Clean(rows[0].getFilledCells()[0])) {
		return 1
	}
	return 0
}

// findTextColumns leaves out columns of boat numbers, phone numbers, amounts and e-mail addresses.
func findTextColumns(rows []row) []int {
	textCellCounts := map[int]int{}
	for _, r := range rows {
		for index, cell := range r.cells {
			if strings.ContainsFunc(cell, unicode.IsLetter) && (len(r.cells) == 1 || !strings.Contains(cell, "@")) {
				textCellCounts[index]++
			}
		}
	}
	var columnIndexes []int
	for index, count := range textCellCounts {
		if 2*count >= len(rows) {
			columnIndexes = append(columnIndexes, index)
		}
	}
	return columnIndexes
}
