// Package geo provides coordinates and distances on the Earth's surface.
package geo

import (
	"math"

	"github.com/paulmach/orb"
	orbgeo "github.com/paulmach/orb/geo"
)

// Point is a position in decimal degrees.
type Point struct {
	Lat float64
	Lon float64
}

// Box is a bounding box in decimal degrees.
type Box struct {
	West, South, East, North float64
}

// DistanceKm returns the great-circle distance to other.
func (p Point) DistanceKm(other Point) float64 {
	return orbgeo.DistanceHaversine(orb.Point{p.Lon, p.Lat}, orb.Point{other.Lon, other.Lat}) / 1000
}

// Round returns p at 0.01°, the finest precision that reaches a provider, the cache or another user.
func (p Point) Round() Point {
	return Point{Lat: math.Round(p.Lat*100) / 100, Lon: math.Round(p.Lon*100) / 100}
}

// BoxAround returns the box that contains every point within radiusKm of p.
func (p Point) BoxAround(radiusKm float64) Box {
	bound := orbgeo.NewBoundAroundPoint(orb.Point{p.Lon, p.Lat}, radiusKm*1000)
	return Box{West: bound.Left(), South: bound.Bottom(), East: bound.Right(), North: bound.Top()}
}
