package gnis

import (
	"bufio"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"

	"weighpoint/server/internal/geo"
	"weighpoint/server/internal/provider/datafile"
)

var (
	waterClasses    = []string{"Stream", "Reservoir", "Lake", "Canal", "Bay", "Swamp", "Channel", "Gut", "Sea"}
	requiredColumns = []string{
		"feature_id", "feature_name", "feature_class", "state_name", "county_name",
		"prim_lat_dec", "prim_long_dec", "source_lat_dec", "source_long_dec",
	}
)

// row is a Feature as one state's file describes it. stateName and county locate the primary point.
type row struct {
	Feature
	stateName, county string
}

// parseRows returns the existing waters of a pipe-delimited state file. The format has no quoting.
func parseRows(reader io.Reader) ([]row, error) {
	scanner := bufio.NewScanner(reader)
	if !scanner.Scan() {
		return nil, errors.Join(errors.New("line 1: no header"), scanner.Err())
	}
	header := strings.Split(scanner.Text(), "|")
	columns, err := datafile.ParseHeader(header, requiredColumns...)
	if err != nil {
		return nil, fmt.Errorf("line 1: %w", err)
	}

	var rows []row
	lineNumber := 2
	for ; scanner.Scan(); lineNumber++ {
		if scanner.Text() == "" {
			continue
		}
		fields := strings.Split(scanner.Text(), "|")
		if len(fields) != len(header) {
			return nil, fmt.Errorf("line %d: %d fields, expected %d", lineNumber, len(fields), len(header))
		}
		if !slices.Contains(waterClasses, fields[columns["feature_class"]]) {
			continue
		}
		row, err := parseRow(columns, fields)
		if err != nil {
			return nil, fmt.Errorf("line %d: %w", lineNumber, err)
		}
		if row.Point != (geo.Point{}) && !strings.HasSuffix(row.Name, "(historical)") {
			rows = append(rows, row)
		}
	}
	if err := scanner.Err(); err != nil {
		return nil, fmt.Errorf("line %d: %w", lineNumber, err)
	}
	return rows, nil
}

func parseRow(columns datafile.Columns, fields []string) (row, error) {
	id, idErr := columns.ParseID(fields, "feature_id")
	point, pointErr := columns.ParsePoint(fields, "prim_lat_dec", "prim_long_dec")
	source, sourceErr := columns.ParsePoint(fields, "source_lat_dec", "source_long_dec")
	if err := errors.Join(idErr, pointErr, sourceErr, datafile.CheckEncoding(fields)); err != nil {
		return row{}, err
	}
	name := columns.GetText(fields, "feature_name")
	if name == "" {
		return row{}, errors.New("feature_name is empty")
	}
	return row{
		Feature: Feature{
			ID:     id,
			Name:   name,
			Class:  columns.GetText(fields, "feature_class"),
			Point:  point,
			Source: source,
		},
		stateName: columns.GetText(fields, "state_name"),
		county:    columns.GetText(fields, "county_name"),
	}, nil
}
