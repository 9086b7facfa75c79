// Package gnis reads the Domestic Names files of the USGS Geographic Names Information System.
package gnis

import (
	"archive/zip"
	"bytes"
	"context"
	"fmt"

	"weighpoint/server/internal/geo"
	"weighpoint/server/internal/provider/datafile"
	"weighpoint/server/internal/usstate"
)

// Feature is a named body of water.
type Feature struct {
	ID     int32
	Name   string
	Class  string
	County string
	// States holds the postal code of every state that the feature touches. The one that holds Point is first.
	States []string
	// Point is a stream's mouth, and otherwise nominally the centre or the dam.
	Point geo.Point
	// Source is a stream's head; zero for other classes.
	Source geo.Point
}

// ReadFeatures reads the archive of every state from base, a URL or a directory. The national archive is of no use,
// because only the state archives tell which states a feature touches.
func ReadFeatures(ctx context.Context, base string) ([]*Feature, error) {
	var features []*Feature
	indexByID := map[int32]int{}
	for _, state := range usstate.All {
		rows, err := readStateRows(ctx, base, state.Code)
		if err != nil {
			return nil, err
		}
		for _, row := range rows {
			index, exists := indexByID[row.ID]
			if !exists {
				index = len(features)
				indexByID[row.ID] = index
				features = append(features, new(row.Feature))
			}
			features[index].addState(state, row)
		}
	}
	return features, nil
}

// addState matches by name, because state_numeric also numbers Canadian and Mexican provinces.
func (f *Feature) addState(state usstate.State, row row) {
	if row.stateName == state.Name {
		f.States = append([]string{state.Code}, f.States...)
		f.County = row.county
	} else {
		f.States = append(f.States, state.Code)
	}
}

func readStateRows(ctx context.Context, base, stateCode string) ([]row, error) {
	archiveName := fmt.Sprintf("DomesticNames_%s_Text.zip", stateCode)
	content, err := datafile.Read(ctx, datafile.Join(base, archiveName))
	if err != nil {
		return nil, err
	}
	archive, err := zip.NewReader(bytes.NewReader(content), int64(len(content)))
	if err != nil {
		return nil, fmt.Errorf("%s: %w", archiveName, err)
	}
	member, err := archive.Open(fmt.Sprintf("Text/DomesticNames_%s.txt", stateCode))
	if err != nil {
		return nil, fmt.Errorf("%s: %w", archiveName, err)
	}
	defer func() { _ = member.Close() }()

	rows, err := parseRows(member)
	if err != nil {
		return nil, fmt.Errorf("%s: %w", archiveName, err)
	}
	return rows, nil
}
