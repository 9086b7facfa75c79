// Package catalog builds the list of searchable waters from GNIS features, ramps, gauges and tide stations.
// It does no I/O. docs/search.md states the rules.
package catalog

import (
	"cmp"
	"fmt"
	"math"
	"slices"
	"strings"

	"weighpoint/server/internal/geo"
	"weighpoint/server/internal/provider/boatramps"
	"weighpoint/server/internal/provider/gnis"
	"weighpoint/server/internal/water/terms"
)

// Type is the kind of a water.
type Type string

// The values of Type.
const (
	Lake  Type = "lake"
	River Type = "river"
	Bay   Type = "bay"
	Inlet Type = "inlet"
	Ocean Type = "ocean"
)

const (
	spanWeight          = 0.6
	canalPenalty        = 0.3
	watershedRampWeight = 0.5
	// A reach ranks well below its parent, and above unknown waters.
	reachProminenceShare = 0.25
)

// Water is one entry of the catalogue. Empty strings stand for absent values.
type Water struct {
	ID, Name, County string
	Aliases          []string
	Type             Type
	States           []string // The first one is displayed.
	Point            geo.Point
	// Prominence estimates how well known the water is, on a logarithmic scale that starts near 0.
	Prominence                           float64
	ParentID, GaugeSiteID, TideStationID string

	source             geo.Point
	rampCount          int
	watershedRampCount int
	isCanal            bool
	isDuplicate        bool
}

// Gauge is an active USGS site. State can be empty.
type Gauge struct {
	ID, Name, SiteType, State string
	Point                     geo.Point
}

// TideStation is a CO-OPS prediction station. State can be empty.
type TideStation struct {
	ID, Name, State string
	Point           geo.Point
}

// Sources is the input of Build. Only Features is required.
type Sources struct {
	Features     []*gnis.Feature
	Ramps        []boatramps.Ramp
	Gauges       []Gauge
	TideStations []TideStation
}

// Build returns the catalogue.
func Build(sources Sources) []*Water {
	waters := convertFeatures(sources.Features)
	sources.Features = nil // Lets the collector free them before the index is built.
	index := newNameIndex(waters)
	rampMatches := countRamps(index, sources.Ramps)
	markDuplicates(index)
	markTidalLakes(index, sources.TideStations)
	waters = slices.DeleteFunc(waters, func(water *Water) bool { return water.isDuplicate })
	for _, water := range waters {
		water.Prominence = water.computeProminence()
	}
	waters = append(waters, buildGaugeReaches(index, sources.Gauges)...)
	return append(waters, buildStationReaches(index, rampMatches, sources.TideStations)...)
}

// BuildSearchTerms returns the terms under which the water is indexed.
func (w *Water) BuildSearchTerms() []string {
	return terms.BuildIndexTerms(w.listNames(), w.States, w.Type == Lake)
}

func (w *Water) listNames() []string {
	return append([]string{w.Name}, w.Aliases...)
}

// computeProminence uses length and ramps, because GNIS has no size.
func (w *Water) computeProminence() float64 {
	prominence := spanWeight*math.Log10(1+w.measureSpanKm()) + math.Log10(1+w.getRampWeight())
	if w.isCanal {
		return prominence - canalPenalty
	}
	return prominence
}

func (w *Water) getRampWeight() float64 {
	return float64(w.rampCount) + watershedRampWeight*float64(w.watershedRampCount)
}

// measureSpanKm returns the straight distance from a stream's head to its mouth, and 0 for other waters.
func (w *Water) measureSpanKm() float64 {
	if w.source == (geo.Point{}) {
		return 0
	}
	return w.source.DistanceKm(w.Point)
}

func convertFeatures(features []*gnis.Feature) []*Water {
	waters := make([]*Water, 0, len(features))
	for _, feature := range features {
		id := fmt.Sprintf("gnis-%d", feature.ID)
		correction := correctionsByID[id]
		waterType := cmp.Or(correction.waterType, classifyFeature(feature))
		if waterType == "" {
			continue
		}
		waters = append(waters, &Water{
			ID: id, Name: cmp.Or(correction.name, feature.Name), Aliases: correction.aliases, Type: waterType,
			County: feature.County, States: feature.States, Point: feature.Point,
			source: feature.Source, isCanal: feature.Class == "Canal",
		})
	}
	return waters
}

// classifyFeature returns "" for a feature that nobody fishes by that name.
func classifyFeature(feature *gnis.Feature) Type {
	hasSuffix := func(suffix string) bool { return strings.HasSuffix(feature.Name, suffix) }
	switch feature.Class {
	case "Stream", "Canal":
		return River
	case "Lake", "Reservoir":
		return Lake
	case "Channel", "Gut":
		return Inlet
	case "Bay":
		if hasSuffix(" Inlet") || hasSuffix(" Pass") {
			return Inlet
		}
		return Bay
	case "Sea":
		if hasSuffix(" Bay") || hasSuffix(" Sound") {
			return Bay
		}
		return Ocean
	case "Swamp":
		if slices.Contains(strings.Fields(feature.Name), "Lake") {
			return Lake
		}
	}
	return ""
}
