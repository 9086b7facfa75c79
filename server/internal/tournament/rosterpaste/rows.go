package rosterpaste

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"weighpoint/server/internal/tournament/names"
)

var lineEndings = strings.NewReplacer("\r\n", "\n", "\r", "\n", "\uFEFF", "")

// A row is a line that is not blank.
type row struct {
	lineNumber int
	cells      []string
}

func (r row) getCell(index int) string {
	if index < len(r.cells) {
		return r.cells[index]
	}
	return ""
}

func (r row) getFilledCells() []string {
	var filled []string
	for _, cell := range r.cells {
		if names.Clean(cell) != "" {
			filled = append(filled, cell)
		}
	}
	return filled
}

func readRows(text string) ([]row, error) {
	text = lineEndings.Replace(text)
	delimiter, isTable := detectDelimiter(text)
	if !isTable {
		return readList(text), nil
	}
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma, reader.FieldsPerRecord, reader.LazyQuotes = delimiter, -1, true
	reader.TrimLeadingSpace = delimiter != '\t'
	var rows []row
	for {
		cells, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return rows, nil
		}
		if err != nil {
			return nil, fmt.Errorf("read pasted table: %w", err)
		}
		lineNumber, _ := reader.FieldPos(0)
		if next := (row{lineNumber: lineNumber, cells: cells}); len(next.getFilledCells()) > 0 {
			rows = append(rows, next)
		}
	}
}

func readList(text string) []row {
	var rows []row
	for index, line := range strings.Split(text, "\n") {
		line = names.Clean(line)
		if len(line) > 1 && line[0] == '"' && line[len(line)-1] == '"' {
			line = strings.ReplaceAll(line[1:len(line)-1], `""`, `"`)
		}
		if names.Clean(line) != "" {
			rows = append(rows, row{lineNumber: index + 1, cells: []string{line}})
		}
	}
	return rows
}

// detectDelimiter requires a delimiter on most lines, so that one "Smith, Jr." leaves a list a list.
func detectDelimiter(text string) (delimiter rune, isTable bool) {
	lines := slices.DeleteFunc(strings.Split(text, "\n"), func(line string) bool { return names.Clean(line) == "" })
	for _, candidate := range "\t;,|" {
		lineCount := 0
		for _, line := range lines {
			if strings.ContainsRune(line, candidate) {
				lineCount++
			}
		}
		if 2*lineCount > len(lines) {
			return candidate, true
		}
	}
	// Some programs drop the tabs before empty cells at the end of a row.
	return '\t', strings.ContainsRune(text, '\t')
}
