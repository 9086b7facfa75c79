// Package demodata holds the reference data of the demo: about 300 well-known waters with the ramps, gauges, tide
// stations and outlines around them. The fakes serve it in each publisher's format. docs/data-sources.md has the credits.
package demodata

import (
	"embed"
	"encoding/csv"
	"fmt"
	"strconv"
	"strings"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/wkt"
)

// Water ids that seeds and tests refer to.
const (
	GuntersvilleID    = "gnis-1286448"
	LakeForkID        = "gnis-1388620"
	SamRayburnID      = "gnis-1384041"
	ChickamaugaID     = "gnis-1326920"
	ChesapeakeBayID   = "gnis-597227"
	TampaBayID        = "gnis-294169"
	PotomacRiverID    = "gnis-597915"
	PotomacReachID    = "usgs-01646500"
	UngaugedLakeID    = "gnis-571641" // Moosehead Lake: no gauge within 25 km.
	ungaugedFeatureID = 571641
)

//go:embed *.csv
var files embed.FS

// Water is a GNIS feature. States[0] holds its primary point.
type Water struct {
	FeatureID            int
	Name, Class, County  string
	States               []string
	Lat, Lon             float64
	SourceLat, SourceLon float64
}

// Gauge is a USGS site. SiteType is ST, LK or ES.
type Gauge struct {
	ID, Name, SiteType string
	Lat, Lon           float64
}

// TideStation is a CO-OPS prediction station.
type TideStation struct {
	ID, Name, State string
	Lat, Lon        float64
}

// Ramp is a public boat ramp.
type Ramp struct {
	Name, WaterName, State string
	Lat, Lon               float64
}

// Waterway is a coarse shoreline or river course.
type Waterway struct {
	Name     string
	Geometry orb.Geometry
}

// Waters returns the demo waters.
func Waters() []Water {
	return readRows("waters.csv", func(row []string) Water {
		return Water{
			FeatureID: must(strconv.Atoi(row[0])),
			Name:      row[1],
			Class:     row[2],
			States:    strings.Fields(row[3]),
			County:    row[4],
			Lat:       parseFloat(row[5]),
			Lon:       parseFloat(row[6]),
			SourceLat: parseFloat(row[7]),
			SourceLon: parseFloat(row[8]),
		}
	})
}

// Gauges returns the real gauges near the demo waters, and an invented one on each lake but UngaugedLakeID.
func Gauges() []Gauge {
	gauges := readRows("gauges.csv", func(row []string) Gauge {
		return Gauge{ID: row[0], Name: row[1], SiteType: row[2], Lat: parseFloat(row[3]), Lon: parseFloat(row[4])}
	})
	for _, water := range Waters() {
		if (water.Class == "Lake" || water.Class == "Reservoir") && water.FeatureID != ungaugedFeatureID {
			gauges = append(gauges, Gauge{
				ID: fmt.Sprintf("SAMPLE-%d", water.FeatureID), Name: water.Name + " Pool", SiteType: "LK",
				Lat: water.Lat + 0.02, Lon: water.Lon + 0.02,
			})
		}
	}
	return gauges
}

// TideStations returns the stations near the coastal demo waters.
func TideStations() []TideStation {
	return readRows("tide_stations.csv", func(row []string) TideStation {
		return TideStation{ID: row[0], Name: row[1], State: row[2], Lat: parseFloat(row[3]), Lon: parseFloat(row[4])}
	})
}

// Ramps returns a sample of the ramps on the demo waters.
func Ramps() []Ramp {
	return readRows("ramps.csv", func(row []string) Ramp {
		return Ramp{Name: row[0], WaterName: row[1], State: row[2], Lat: parseFloat(row[3]), Lon: parseFloat(row[4])}
	})
}

// Waterways returns the outlines of the demo waters that have one.
func Waterways() []Waterway {
	return readRows("waterways.csv", func(row []string) Waterway {
		return Waterway{Name: row[0], Geometry: must(wkt.Unmarshal(row[1]))}
	})
}

func readRows[T any](fileName string, parseRow func(row []string) T) []T {
	rows := must(csv.NewReader(must(files.Open(fileName))).ReadAll())
	records := make([]T, 0, len(rows))
	for _, row := range rows[1:] {
		records = append(records, parseRow(row))
	}
	return records
}

func parseFloat(text string) float64 {
	return must(strconv.ParseFloat(text, 64))
}

// must panics, because an error can only come from a faulty edit of an embedded file.
func must[T any](value T, err error) T {
	if err != nil {
		panic(fmt.Errorf("read demo data: %w", err))
	}
	return value
}
