// Package waterway simplifies shorelines and river courses for each zoom. A shape is an orb.Polygon or an
// orb.LineString.
package waterway

import (
	"math"
	"slices"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/simplify"
)

const (
	tileSizePoints  = 512
	tolerancePoints = 1
	// A smaller lake or island is invisible.
	minExtentPoints = 4
	minRingLength   = 4
)

// DetailZooms holds the zoom for which each level of detail is simplified.
var DetailZooms = []int{3, 5, 7, 9, 11, 13}

// GetDetailLevel returns the index of the coarsest of DetailZooms that is exact enough at zoom.
func GetDetailLevel(zoom int) int16 {
	level, _ := slices.BinarySearch(DetailZooms, zoom)
	return int16(min(level, len(DetailZooms)-1))
}

// GetDegreesPerPoint returns the longitude that one screen point spans at zoom.
func GetDegreesPerPoint(zoom int) float64 {
	return math.Ldexp(360.0/tileSizePoints, -zoom)
}

// SplitParts returns the shapes of geometry, and none for nil or a point.
func SplitParts(geometry orb.Geometry) orb.Collection {
	var shapes orb.Collection
	switch geometry := geometry.(type) {
	case orb.Polygon, orb.LineString:
		shapes = append(shapes, geometry)
	case orb.MultiPolygon:
		for _, polygon := range geometry {
			shapes = append(shapes, polygon)
		}
	case orb.MultiLineString:
		for _, line := range geometry {
			shapes = append(shapes, line)
		}
	}
	return shapes
}

// Simplify returns copies of shapes without the detail, islands and shapes that are invisible at zoom.
func Simplify(shapes orb.Collection, zoom int) orb.Collection {
	var simplified orb.Collection
	for _, shape := range shapes {
		switch shape := shape.(type) {
		case orb.LineString:
			if line := simplifyLine(shape, zoom); line != nil {
				simplified = append(simplified, line)
			}
		case orb.Polygon:
			if polygon := simplifyPolygon(shape, zoom); polygon != nil {
				simplified = append(simplified, polygon)
			}
		}
	}
	return simplified
}

// CountPositions returns the number of vertices in shapes.
func CountPositions(shapes orb.Collection) int {
	count := 0
	for _, shape := range shapes {
		switch shape := shape.(type) {
		case orb.LineString:
			count += len(shape)
		case orb.Polygon:
			for _, ring := range shape {
				count += len(ring)
			}
		}
	}
	return count
}

func simplifyPolygon(polygon orb.Polygon, zoom int) orb.Polygon {
	var rings orb.Polygon
	for index, ring := range polygon {
		line := simplifyLine(orb.LineString(ring), zoom)
		if len(line) >= minRingLength {
			rings = append(rings, orb.Ring(line))
		} else if index == 0 {
			return nil
		}
	}
	return rings
}

func simplifyLine(line orb.LineString, zoom int) orb.LineString {
	degreesPerPoint := GetDegreesPerPoint(zoom)
	bound := line.Bound()
	if max(bound.Right()-bound.Left(), bound.Top()-bound.Bottom()) < minExtentPoints*degreesPerPoint {
		return nil
	}
	return simplify.DouglasPeucker(tolerancePoints * degreesPerPoint).LineString(line.Clone())
}
