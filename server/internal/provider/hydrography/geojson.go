// Package hydrography reads shorelines and river courses from the USGS map services or from GeoJSON files.
package hydrography

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"path/filepath"
	"slices"
	"strconv"
	"strings"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/geojson"

	"weighpoint/server/internal/provider/datafile"
)

// Waterway is the geometry of a lake, a bay or a stretch of river.
type Waterway struct {
	Geometry orb.Geometry
	// IsGeneralized marks 1:10 million data, which is visibly off on a close satellite view.
	IsGeneralized bool
}

type featureCollection struct {
	Features []feature `json:"features"`
	// The services report a failure with status 200, and a partial page in either of two places.
	Error *struct {
		Message string `json:"message"`
	} `json:"error"`
	IsPartial  bool `json:"exceededTransferLimit"`
	Properties struct {
		IsPartial bool `json:"exceededTransferLimit"`
	} `json:"properties"`
}

type feature struct {
	Geometry   *geojson.Geometry `json:"geometry"`
	Properties struct {
		// encoding/json ignores case, so these match every source's spelling.
		NHDID         string   `json:"permanent_identifier"`
		FlowlineID    string   `json:"id3dhp"`
		GNISID        any      `json:"gnis_id"`
		LevelPath     float64  `json:"levelpath"`     // Shared by the segments of one river.
		HydroSequence float64  `json:"hydrosequence"` // Decreases downstream.
		ScaleRank     *float64 `json:"scalerank"`     // Natural Earth only.
	} `json:"properties"`
}

// ReadDirectory reads every .geojson and .geojson.gz file in directory.
func ReadDirectory(ctx context.Context, directory string) ([]Waterway, error) {
	paths, err := filepath.Glob(filepath.Join(directory, "*.geojson*"))
	if err != nil {
		return nil, fmt.Errorf("list %s: %w", directory, err)
	}
	var features []feature
	for _, path := range paths {
		content, err := datafile.Read(ctx, path)
		if err != nil {
			return nil, err
		}
		collection, err := parseCollection(content)
		if err != nil {
			return nil, fmt.Errorf("%s: %w", path, err)
		}
		features = append(features, collection.Features...)
	}
	return convertFeatures(features), nil
}

func parseCollection(content []byte) (featureCollection, error) {
	var collection featureCollection
	err := json.Unmarshal(content, &collection)
	if syntaxError, ok := errors.AsType[*json.SyntaxError](err); ok {
		lineNumber := 1 + strings.Count(string(content[:syntaxError.Offset]), "\n")
		return featureCollection{}, fmt.Errorf("line %d: %w", lineNumber, err)
	}
	switch {
	case err != nil:
		return featureCollection{}, err
	case collection.Error != nil:
		return featureCollection{}, fmt.Errorf("service error: %s", collection.Error.Message)
	case collection.Features == nil:
		return featureCollection{}, errors.New("no features array")
	}
	return collection, nil
}

// convertFeatures joins the segments of each river, and drops a generalized lake that also has a detailed outline.
func convertFeatures(features []feature) []Waterway {
	detailedIDs := map[string]bool{}
	for _, feature := range features {
		if id := feature.getGNISID(); id != "" && feature.Properties.ScaleRank == nil {
			detailedIDs[id] = true
		}
	}
	slices.SortStableFunc(features, func(a, b feature) int {
		return cmp.Or(
			cmp.Compare(a.Properties.LevelPath, b.Properties.LevelPath),
			cmp.Compare(b.Properties.HydroSequence, a.Properties.HydroSequence),
		)
	})

	var waterways []Waterway
	for _, feature := range features {
		isGeneralized := feature.Properties.ScaleRank != nil
		if feature.Geometry == nil || isGeneralized && detailedIDs[feature.getGNISID()] {
			continue
		}
		geometry := feature.Geometry.Coordinates
		if feature.Properties.LevelPath != 0 && len(waterways) > 0 && waterways[len(waterways)-1].extendLine(geometry) {
			continue
		}
		waterways = append(waterways, Waterway{Geometry: geometry, IsGeneralized: isGeneralized})
	}
	return waterways
}

// extendLine appends geometry if it is a line that starts where w ends, and reports whether it did.
func (w *Waterway) extendLine(geometry orb.Geometry) bool {
	line, _ := w.Geometry.(orb.LineString)
	segment, _ := geometry.(orb.LineString)
	if len(line) == 0 || len(segment) == 0 || line[len(line)-1] != segment[0] {
		return false
	}
	line = append(line, segment[1:]...)
	w.Geometry = line
	return true
}

// getGNISID accepts a number and a zero-padded string.
func (f feature) getGNISID() string {
	switch id := f.Properties.GNISID.(type) {
	case float64:
		return strconv.Itoa(int(id))
	case string:
		return strings.TrimLeft(id, "0")
	default:
		return ""
	}
}
