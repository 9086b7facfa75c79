// Package names normalizes the names of teams, tournaments and series.
package names

import (
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"

	"weighpoint/server/internal/problem"
)

// Clean collapses white space, control characters and zero-width spaces to single spaces.
func Clean(name string) string {
	isSeparator := func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character) || character == '\u200B' ||
			character == '\uFEFF'
	}
	return strings.Join(strings.FieldsFunc(name, isSeparator), " ")
}

// Require returns the clean name, or an error on field when it is blank.
func Require(field, name string) (string, error) {
	if name = Clean(name); name == "" {
		return "", problem.Invalid(field, "This is required.")
	}
	return name, nil
}

// GetKey is equal for two spellings of one team. Phone keyboards type curly apostrophes; spreadsheets do not.
func GetKey(name string) string {
	return cases.Fold().String(strings.ReplaceAll(norm.NFC.String(Clean(name)), "’", "'"))
}
