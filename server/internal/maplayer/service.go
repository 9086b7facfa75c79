// Package maplayer serves the ramps, waterways and community temperatures of a map region.
package maplayer

import (
	"context"
	"fmt"
	"math"
	"slices"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/maplayer/waterway"
)

const (
	clusterCellPoints = 64
	// From this zoom, ramps that still share a cell are a few metres apart and are shown as one ramp.
	unclusteredZoom = 15

	maxReadingAge = 24 * time.Hour
	// A phone's clock can run ahead of ours.
	clockSkewAllowance      = 5 * time.Minute
	maxTemperatureCellCount = 500
)

// Service reads the map layers.
type Service struct {
	queries *db.Queries
	clock   clockwork.Clock
}

// NewService returns a Service on pool.
func NewService(pool *pgxpool.Pool, clock clockwork.Clock) *Service {
	return &Service{queries: db.New(pool), clock: clock}
}

// GetRampLayer returns the public ramps of region, with those that would overlap as clusters.
func (s *Service) GetRampLayer(ctx context.Context, region Region) (contract.RampLayer, error) {
	if err := region.validate(); err != nil {
		return contract.RampLayer{}, err
	}
	zoom := region.getEffectiveZoom()
	rows, err := s.queries.ListRampClusters(ctx, db.ListRampClustersParams{
		West: region.West, South: region.South, East: region.East, North: region.North,
		CellDegrees: clusterCellPoints * waterway.GetDegreesPerPoint(zoom),
	})
	if err != nil {
		return contract.RampLayer{}, fmt.Errorf("list ramp clusters: %w", err)
	}
	layer := contract.RampLayer{Ramps: []contract.Ramp{}, Clusters: []contract.RampCluster{}}
	for _, row := range rows {
		lat, lon := roundDegrees(row.Lat), roundDegrees(row.Lon)
		if row.RampCount > 1 && zoom < unclusteredZoom {
			layer.Clusters = append(
				layer.Clusters,
				contract.RampCluster{RampCount: int(row.RampCount), Lat: lat, Lon: lon},
			)
			continue
		}
		layer.Ramps = append(
			layer.Ramps,
			contract.Ramp{ID: int(row.ID), Name: row.Name, WaterName: row.WaterName, Lat: lat, Lon: lon},
		)
	}
	return layer, nil
}

// GetTemperatureLayer returns the median of the recent public readings in each 5 km cell of region.
func (s *Service) GetTemperatureLayer(ctx context.Context, region Region) (contract.TemperatureLayer, error) {
	if err := region.validate(); err != nil {
		return contract.TemperatureLayer{}, err
	}
	now := s.clock.Now()
	rows, err := s.queries.ListTemperatureCells(ctx, db.ListTemperatureCellsParams{
		West: region.West, South: region.South, East: region.East, North: region.North,
		Since: now.Add(-maxReadingAge), Until: now.Add(clockSkewAllowance), RowLimit: maxTemperatureCellCount,
	})
	if err != nil {
		return contract.TemperatureLayer{}, fmt.Errorf("list temperature cells: %w", err)
	}
	cells := make([]contract.TemperatureCell, len(rows))
	for index, row := range rows {
		cells[index] = contract.TemperatureCell{
			Lat: row.Lat, Lon: row.Lon, WaterTempF: math.Round(computeMedian(row.ReadingsF)*10) / 10,
			ReadingCount: len(row.ReadingsF), LatestReadingAt: row.LatestReadingAt,
		}
	}
	return contract.TemperatureLayer{Cells: cells}, nil
}

func computeMedian(values []float64) float64 {
	slices.Sort(values)
	return (values[(len(values)-1)/2] + values[len(values)/2]) / 2
}
