// Package rosterpaste reads team names from a pasted list or from spreadsheet columns.
package rosterpaste

import (
	"fmt"
	"regexp"
	"strings"
	"unicode/utf8"

	"golang.org/x/text/cases"
	"golang.org/x/text/language"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/problem"
	"weighpoint/server/internal/tournament/names"
)

const (
	maxNameLength = 60
	maxNameCount  = 1000
	// Two cells on a single line may be "Smith, John".
	minInlineNameCount = 3
)

var (
	errNoNames = newError("No team names found. Paste one team on each line.")

	listMarkerPattern = regexp.MustCompile(`^(#?\d{1,4}[.)]|[-*•]) `)
	totalRowPattern   = regexp.MustCompile(`(?i)^(grand )?totals?:?$`)
	// A name of short capital words, such as "TNT" or "JB & TJ", is taken for initials.
	capitalWordPattern = regexp.MustCompile(`\p{Lu}{4}`)
	lowerStartPattern  = regexp.MustCompile(`^\p{Ll}`)
)

// Roster is the outcome of Parse.
type Roster struct {
	// Names are distinct and in pasted order.
	Names        []string
	SkippedLines []contract.SkippedLine
}

// Parse accepts tabs, commas or semicolons, title and header rows, blank lines, list markers and any case.
// Ambiguous text is a validation error on the field "text".
func Parse(text string) (Roster, error) {
	rows, err := readRows(text)
	if err != nil {
		return Roster{}, err
	}
	rows = splitInlineList(rows)
	columns, err := detectLayout(rows)
	if err != nil {
		return Roster{}, err
	}

	roster := Roster{SkippedLines: []contract.SkippedLine{}}
	seenKeys := map[string]bool{}
	for index, r := range rows {
		name := normalizeCase(listMarkerPattern.ReplaceAllString(columns.getName(r), ""))
		if reason := getSkipReason(columns, index, r, seenKeys[names.GetKey(name)]); reason != "" {
			lineText := names.Clean(strings.Join(r.getFilledCells(), ", "))
			roster.SkippedLines = append(
				roster.SkippedLines,
				contract.SkippedLine{LineNumber: r.lineNumber, Text: lineText, Reason: reason},
			)
			continue
		}
		if err := checkName(columns, r, name); err != nil {
			return Roster{}, err
		}
		seenKeys[names.GetKey(name)] = true
		roster.Names = append(roster.Names, name)
	}
	if len(roster.Names) == 0 {
		return Roster{}, errNoNames
	}
	if len(roster.Names) > maxNameCount {
		return Roster{}, newError(
			fmt.Sprintf("That is %d teams. Paste at most %d at a time.", len(roster.Names), maxNameCount),
		)
	}
	return roster, nil
}

// splitInlineList reads "Reel Deal, Grass Rats, Slack Line" as one name per row.
func splitInlineList(rows []row) []row {
	if len(rows) != 1 || len(findTextColumns(rows)) < minInlineNameCount {
		return rows
	}
	if _, isHeader := matchHeader(rows[0]); isHeader {
		return rows
	}
	var split []row
	for _, cell := range rows[0].getFilledCells() {
		split = append(split, row{lineNumber: rows[0].lineNumber, cells: []string{cell}})
	}
	return split
}

func getSkipReason(columns layout, rowIndex int, r row, isRepeated bool) string {
	switch name := columns.getName(r); {
	case rowIndex < columns.titleRowCount:
		return "Title"
	case columns.header != nil && strings.EqualFold(name, columns.getName(*columns.header)):
		return "Header row"
	case name == "":
		return "No team name"
	case totalRowPattern.MatchString(name):
		return "Total row"
	case isRepeated:
		return "Listed twice"
	default:
		return ""
	}
}

func checkName(columns layout, r row, name string) error {
	for _, index := range columns.columnIndexes {
		if strings.Contains(r.getCell(index), "\n") {
			return newError(
				fmt.Sprintf("The name on line %d runs into the next line. Check its quotation marks.", r.lineNumber),
			)
		}
	}
	if utf8.RuneCountInString(name) > maxNameLength {
		return newError(fmt.Sprintf("The name on line %d is longer than %d characters.", r.lineNumber, maxNameLength))
	}
	return nil
}

// normalizeCase keeps deliberate capitals, as in "McCoy Boys".
func normalizeCase(name string) string {
	isAllCapitals := name == strings.ToUpper(name) && capitalWordPattern.MatchString(name)
	if isAllCapitals || lowerStartPattern.MatchString(name) {
		return names.Clean(cases.Title(language.AmericanEnglish).String(name))
	}
	return name
}

func newError(message string) error {
	return problem.Invalid("text", message)
}
