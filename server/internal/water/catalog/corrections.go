package catalog

import (
	_ "embed"
	"encoding/csv"
	"fmt"
	"strings"
)

// correctionsCSV holds what the sources lack: former and popular names, types, and names that no rule makes readable.
//
//go:embed corrections.csv
var correctionsCSV string

type correction struct {
	aliases   []string
	name      string
	waterType Type
}

var correctionsByID = mustParseCorrections(correctionsCSV)

func mustParseCorrections(text string) map[string]correction {
	rows, err := csv.NewReader(strings.NewReader(text)).ReadAll()
	if err != nil {
		panic(fmt.Errorf("parse corrections.csv: %w", err))
	}
	corrections := map[string]correction{}
	for _, row := range rows[1:] {
		waterID, kind, value := row[0], row[1], row[2]
		correction := corrections[waterID]
		switch kind {
		case "alias":
			correction.aliases = append(correction.aliases, value)
		case "name":
			correction.name = value
		case "type":
			correction.waterType = Type(value)
		default:
			panic(fmt.Errorf("parse corrections.csv: unknown kind %q for %s", kind, waterID))
		}
		corrections[waterID] = correction
	}
	return corrections
}
