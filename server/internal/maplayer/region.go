package maplayer

import (
	"math"

	"github.com/paulmach/orb"

	"weighpoint/server/internal/maplayer/waterway"
	"weighpoint/server/internal/problem"
)

// maxRegionPoints is the longest side that a client can usefully draw: a tablet screen with a margin.
const maxRegionPoints = 2560

// Region is the part of the map that a client asks for.
type Region struct {
	West, South, East, North float64
	Zoom                     int
}

func (r Region) validate() error {
	// The negated form also refuses NaN.
	if !(r.West < r.East) {
		return problem.Invalid("east", "east must be greater than west.")
	}
	if !(r.South < r.North) {
		return problem.Invalid("north", "north must be greater than south.")
	}
	return nil
}

// getEffectiveZoom lowers Zoom until the region fits maxRegionPoints, which bounds the size of every response.
func (r Region) getEffectiveZoom() int {
	zoom := r.Zoom
	for zoom > 0 && math.Max(r.East-r.West, r.North-r.South) > maxRegionPoints*waterway.GetDegreesPerPoint(zoom) {
		zoom--
	}
	return zoom
}

func (r Region) getBound() orb.Bound {
	return orb.Bound{Min: orb.Point{r.West, r.South}, Max: orb.Point{r.East, r.North}}
}

// roundDegrees rounds to about a metre, which halves the size of a coordinate in JSON.
func roundDegrees(degrees float64) float64 {
	return math.Round(degrees*1e5) / 1e5
}
