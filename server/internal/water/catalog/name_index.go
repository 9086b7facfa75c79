package catalog

import (
	"math"
	"slices"
	"strings"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/planar"

	"weighpoint/server/internal/geo"
	"weighpoint/server/internal/provider/boatramps"
	"weighpoint/server/internal/water/terms"
)

// How far from its catalogue position a water can extend.
const (
	riverMarginKm       = 10
	singleStateRadiusKm = 250
	multiStateRadiusKm  = 1000
	oceanRadiusKm       = 6000

	kmPerDegree = 111.2
)

// nameIndex groups waters by the key of each of their names.
type nameIndex map[string][]*Water

// rampMatch is a ramp's position with the water that the ramp names.
type rampMatch struct {
	point geo.Point
	water *Water
}

func newNameIndex(waters []*Water) nameIndex {
	index := nameIndex{}
	for _, water := range waters {
		for _, name := range water.listNames() {
			if key := buildNameKey(name); key != "" {
				index[key] = append(index[key], water)
			}
		}
	}
	return index
}

// findWater returns the eligible water of that name which most plausibly extends to point, or nil.
func (index nameIndex) findWater(name string, point geo.Point, isEligible func(*Water) bool) *Water {
	var bestWater *Water
	bestDistance := 1.0
	// "Rock River" shares its key with "Rock River Reservoir", but means the river.
	isStreamName := strings.HasSuffix(name, " River") || strings.HasSuffix(name, " Creek")
	for _, water := range index[buildNameKey(name)] {
		if water.isDuplicate || !isEligible(water) || isStreamName && water.Type == Lake && water.Name != name {
			continue
		}
		if distance := water.measureRelativeDistance(point); distance < bestDistance {
			bestWater, bestDistance = water, distance
		}
	}
	return bestWater
}

// countRamps credits each ramp to the water that it names, and to the lake or bay whose watershed it is in: a ramp on
// a large water is often named after a cove or a creek.
func countRamps(index nameIndex, ramps []boatramps.Ramp) []rampMatch {
	var matches []rampMatch
	for _, ramp := range ramps {
		water := index.findWater(ramp.WaterName, ramp.Point, func(water *Water) bool {
			return slices.Contains(water.States, ramp.State)
		})
		if water != nil {
			water.rampCount++
			matches = append(matches, rampMatch{point: ramp.Point, water: water})
		}
		watershedWater := index.findWater(ramp.WatershedName, ramp.Point, func(water *Water) bool {
			return water.Type != River && slices.Contains(water.States, ramp.State)
		})
		if watershedWater != nil && watershedWater != water {
			watershedWater.watershedRampCount++
		}
	}
	return matches
}

// measureRelativeDistance returns the distance to point as a share of how far the water can extend.
func (w *Water) measureRelativeDistance(point geo.Point) float64 {
	switch {
	case w.source != (geo.Point{}):
		return measureSegmentDistanceKm(w.source, w.Point, point) / (riverMarginKm + w.measureSpanKm()/2)
	case w.Type == Ocean:
		return w.Point.DistanceKm(point) / oceanRadiusKm
	case len(w.States) > 1:
		return w.Point.DistanceKm(point) / multiStateRadiusKm
	default:
		return w.Point.DistanceKm(point) / singleStateRadiusKm
	}
}

func measureSegmentDistanceKm(start, end, point geo.Point) float64 {
	lonScale := math.Cos(point.Lat * math.Pi / 180)
	project := func(point geo.Point) orb.Point { return orb.Point{point.Lon * lonScale, point.Lat} }
	return kmPerDegree * planar.DistanceFromSegment(project(start), project(end), project(point))
}

func buildNameKey(name string) string {
	return terms.BuildNameKey(terms.SplitWords(name))
}
