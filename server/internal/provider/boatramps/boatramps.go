// Package boatramps reads the USGS file "Boat Ramp Locations in the United States of America".
package boatramps

import (
	"bytes"
	"context"
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"strings"

	"weighpoint/server/internal/geo"
	"weighpoint/server/internal/provider/datafile"
	"weighpoint/server/internal/usstate"
)

// Ramp is a boat ramp. Its text fields can be empty.
type Ramp struct {
	ID        int32
	Name      string
	WaterName string
	// WatershedName is the water after which the ramp's HUC12 watershed is named.
	WatershedName string
	State         string // Postal code.
	IsPublic      bool
	Point         geo.Point
}

// Read reads the CSV file at location, a URL or a path.
func Read(ctx context.Context, location string) ([]Ramp, error) {
	content, err := datafile.Read(ctx, location)
	if err != nil {
		return nil, err
	}
	ramps, err := parseRamps(content)
	if err != nil {
		return nil, fmt.Errorf("%s: %w", location, err)
	}
	return ramps, nil
}

func parseRamps(content []byte) ([]Ramp, error) {
	reader := csv.NewReader(bytes.NewReader(bytes.TrimPrefix(content, []byte("\ufeff"))))
	reader.LazyQuotes = true // The published file has a bare quote in an unquoted name.
	header, err := reader.Read()
	if err != nil {
		return nil, fmt.Errorf("line 1: %w", err)
	}
	columns, err := datafile.ParseHeader(
		header,
		"OID_",
		"State",
		"Latitude",
		"Longitude",
		"AccessName",
		"OriginalWB",
		"Type",
		"HUC12_Name",
	)
	if err != nil {
		return nil, fmt.Errorf("line 1: %w", err)
	}

	var ramps []Ramp
	for {
		fields, err := reader.Read()
		if errors.Is(err, io.EOF) {
			return ramps, nil
		}
		if err != nil {
			return nil, err // A csv.ParseError names its line.
		}
		ramp, err := parseRamp(columns, fields)
		if err != nil {
			lineNumber, _ := reader.FieldPos(0)
			return nil, fmt.Errorf("line %d: %w", lineNumber, err)
		}
		if ramp.Point != (geo.Point{}) {
			ramps = append(ramps, ramp)
		}
	}
}

func parseRamp(columns datafile.Columns, fields []string) (Ramp, error) {
	id, idErr := columns.ParseID(fields, "OID_")
	point, pointErr := columns.ParsePoint(fields, "Latitude", "Longitude")
	if err := errors.Join(idErr, pointErr, datafile.CheckEncoding(fields)); err != nil {
		return Ramp{}, err
	}
	return Ramp{
		ID:   id,
		Name: strings.ReplaceAll(columns.GetText(fields, "AccessName"), `""`, `"`),
		// "Caney Creek - Lake Fork Reservoir" and "Fox Creek-Frontal Lake Ontario" both end in the water itself.
		WaterName:     getLastSegment(columns.GetText(fields, "OriginalWB"), " - "),
		WatershedName: strings.TrimPrefix(getLastSegment(columns.GetText(fields, "HUC12_Name"), "-"), "Frontal "),
		State:         usstate.FindCode(columns.GetText(fields, "State")),
		IsPublic:      columns.GetText(fields, "Type") == "Public",
		Point:         point,
	}, nil
}

func getLastSegment(text, separator string) string {
	segments := strings.Split(text, separator)
	return segments[len(segments)-1]
}
