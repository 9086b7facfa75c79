package conditions

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"math"
	"slices"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/geo"
	"weighpoint/server/internal/provider/usgs"
)

const (
	gaugeRadiusKm        = 25
	coastalRadiusKm      = 50
	tidalRiverRadiusKm   = 10
	maxGaugeCandidates   = 200 // Their ids must fit in a URL of 8,200 bytes.
	maxStationCandidates = 3
)

// errNotImported separates "the list is still empty" from "nothing is nearby".
var errNotImported = errors.New("station list has not been imported")

// candidate is a gauge or a station that could serve a subject.
type candidate struct {
	id, name    string
	point       geo.Point
	isPreferred bool
	isSameType  bool // A lake site, for a lake.
}

// listGauges returns the gauges within 25 km, best first.
func (s *Service) listGauges(ctx context.Context, subject subject) ([]contract.MeasuringStation, error) {
	box := subject.point.BoxAround(gaugeRadiusKm)
	rows, err := s.queries.ListGaugesInBox(
		ctx,
		db.ListGaugesInBoxParams{South: box.South, North: box.North, West: box.West, East: box.East},
	)
	if err != nil {
		return nil, fmt.Errorf("list gauges: %w", err)
	}
	if len(rows) == 0 {
		return nil, s.checkImported(ctx, func(status db.GetStationImportStatusRow) bool { return status.HasGauges })
	}
	candidates := make([]candidate, len(rows))
	for index, row := range rows {
		candidates[index] = candidate{
			id: row.ID, name: row.Name, point: geo.Point{Lat: row.Lat, Lon: row.Lon},
			isPreferred: row.ID == subject.gaugeID,
			isSameType:  subject.waterType == contract.WaterTypeLake && row.SiteType == usgs.SiteTypeLake,
		}
	}
	return rankCandidates(candidates, subject.point, gaugeRadiusKm, maxGaugeCandidates), nil
}

// listTideStations returns the best few tide stations in range of a coastal water or a river.
func (s *Service) listTideStations(ctx context.Context, subject subject) ([]contract.MeasuringStation, error) {
	radiusKm := float64(tidalRiverRadiusKm)
	if subject.isCoastal() {
		radiusKm = coastalRadiusKm
	}
	box := subject.point.BoxAround(radiusKm)
	rows, err := s.queries.ListTideStationsInBox(
		ctx,
		db.ListTideStationsInBoxParams{South: box.South, North: box.North, West: box.West, East: box.East},
	)
	if err != nil {
		return nil, fmt.Errorf("list tide stations: %w", err)
	}
	if len(rows) == 0 {
		return nil, s.checkImported(
			ctx,
			func(status db.GetStationImportStatusRow) bool { return status.HasTideStations },
		)
	}
	candidates := make([]candidate, len(rows))
	for index, row := range rows {
		candidates[index] = candidate{
			id:          row.ID,
			name:        row.Name,
			point:       geo.Point{Lat: row.Lat, Lon: row.Lon},
			isPreferred: row.ID == subject.tideStationID,
		}
	}
	return rankCandidates(candidates, subject.point, radiusKm, maxStationCandidates), nil
}

// listTemperatureStations returns the nearest few CO-OPS thermometers within 50 km.
func (s *Service) listTemperatureStations(ctx context.Context, point geo.Point) ([]contract.MeasuringStation, error) {
	box := point.BoxAround(coastalRadiusKm)
	rows, err := s.queries.ListTemperatureStationsInBox(ctx, db.ListTemperatureStationsInBoxParams{
		South: box.South, North: box.North, West: box.West, East: box.East,
	})
	if err != nil {
		return nil, fmt.Errorf("list temperature stations: %w", err)
	}
	candidates := make([]candidate, len(rows))
	for index, row := range rows {
		candidates[index] = candidate{id: row.ID, name: row.Name, point: geo.Point{Lat: row.Lat, Lon: row.Lon}}
	}
	return rankCandidates(candidates, point, coastalRadiusKm, maxStationCandidates), nil
}

func (s *Service) checkImported(ctx context.Context, isImported func(db.GetStationImportStatusRow) bool) error {
	status, err := s.queries.GetStationImportStatus(ctx)
	if err != nil {
		return fmt.Errorf("get station import status: %w", err)
	}
	if !isImported(status) {
		return errNotImported
	}
	return nil
}

func rankCandidates(candidates []candidate, origin geo.Point, radiusKm float64, limit int) []contract.MeasuringStation {
	candidates = slices.DeleteFunc(candidates, func(c candidate) bool { return origin.DistanceKm(c.point) > radiusKm })
	slices.SortFunc(candidates, func(a, b candidate) int {
		return cmp.Or(
			compareTrueFirst(a.isPreferred, b.isPreferred),
			compareTrueFirst(a.isSameType, b.isSameType),
			cmp.Compare(origin.DistanceKm(a.point), origin.DistanceKm(b.point)),
			cmp.Compare(a.id, b.id),
		)
	})
	stations := make([]contract.MeasuringStation, min(limit, len(candidates)))
	for index := range stations {
		c := candidates[index]
		stations[index] = contract.MeasuringStation{
			ID:         c.id,
			Name:       c.name,
			DistanceKm: math.Round(origin.DistanceKm(c.point)*10) / 10,
		}
	}
	return stations
}

func compareTrueFirst(a, b bool) int {
	switch {
	case a == b:
		return 0
	case a:
		return -1
	}
	return 1
}
