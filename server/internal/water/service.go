// Package water finds the lakes, rivers and bays of the catalogue.
package water

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"math"
	"regexp"
	"slices"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/geo"
	"weighpoint/server/internal/pagination"
	"weighpoint/server/internal/problem"
)

// The wider radius applies only where the narrow one holds no water.
var nearbyRadiiKm = []float64{50, 300}

// idPattern keeps out the bytes that PostgreSQL refuses as text.
var idPattern = regexp.MustCompile(`^[[:graph:]]+$`)

var errUnknownWater = problem.NotFound("We don't know this water.")

// Service reads the catalogue.
type Service struct {
	queries *db.Queries
}

// NewService returns a Service on pool.
func NewService(pool *pgxpool.Pool) *Service {
	return &Service{queries: db.New(pool)}
}

// SearchWaters finds waters by name or by coordinate, whichever params holds.
func (s *Service) SearchWaters(ctx context.Context, params contract.SearchWatersParams) ([]contract.Water, error) {
	switch {
	case params.Q != nil:
		return s.searchByName(ctx, *params.Q, getLimit(params.Limit))
	case params.Lat != nil && params.Lon != nil:
		return s.listNearby(ctx, geo.Point{Lat: *params.Lat, Lon: *params.Lon}, getLimit(params.Limit))
	default:
		return nil, problem.Invalid("q", "Give a name to search for, or both lat and lon.")
	}
}

// GetWater returns a water, even one that the sources no longer list.
func (s *Service) GetWater(ctx context.Context, id string) (contract.Water, error) {
	if !idPattern.MatchString(id) {
		return contract.Water{}, errUnknownWater
	}
	row, err := s.queries.GetWater(ctx, id)
	if errors.Is(err, pgx.ErrNoRows) {
		return contract.Water{}, errUnknownWater
	}
	if err != nil {
		return contract.Water{}, fmt.Errorf("get water %q: %w", id, err)
	}
	return convertWater(row), nil
}

// ListReaches returns the reaches of a water or, if it is a reach, those of its parent.
func (s *Service) ListReaches(ctx context.Context, id string) ([]contract.Water, error) {
	water, err := s.GetWater(ctx, id)
	if err != nil {
		return nil, err
	}
	if water.ParentID != nil {
		id = *water.ParentID
	}
	rows, err := s.queries.ListWaterReaches(ctx, id)
	if err != nil {
		return nil, fmt.Errorf("list reaches of %q: %w", id, err)
	}
	return convertWaters(rows), nil
}

// ListPopular returns the best-known lake or bay of each state.
func (s *Service) ListPopular(ctx context.Context, limit *int) ([]contract.Water, error) {
	rows, err := s.queries.ListPopularWaters(ctx, getLimit(limit))
	if err != nil {
		return nil, fmt.Errorf("list popular waters: %w", err)
	}
	return convertWaters(rows), nil
}

// listNearby returns the notable waters around center, nearest first.
func (s *Service) listNearby(ctx context.Context, center geo.Point, limit int32) ([]contract.Water, error) {
	var waters []contract.Water
	for _, radiusKm := range nearbyRadiiKm {
		box := center.BoxAround(radiusKm)
		rows, err := s.queries.ListWatersInBox(ctx, db.ListWatersInBoxParams{
			West: box.West, South: box.South, East: box.East, North: box.North,
			CenterLat: center.Lat, CenterLon: center.Lon, RowLimit: limit,
		})
		if err != nil {
			return nil, fmt.Errorf("list waters within %g km: %w", radiusKm, err)
		}
		if waters = convertWaters(rows); len(waters) > 0 {
			break
		}
	}
	for index, water := range waters {
		distanceKm := center.DistanceKm(geo.Point{Lat: water.Lat, Lon: water.Lon})
		waters[index].DistanceKm = new(math.Round(distanceKm*10) / 10)
	}
	slices.SortStableFunc(waters, func(a, b contract.Water) int { return cmp.Compare(*a.DistanceKm, *b.DistanceKm) })
	return waters, nil
}

func getLimit(limit *int) int32 {
	if limit == nil {
		return pagination.DefaultPageSize
	}
	return int32(*limit)
}

func convertWaters(rows []db.Water) []contract.Water {
	waters := make([]contract.Water, len(rows))
	for index, row := range rows {
		waters[index] = convertWater(row)
	}
	return waters
}

func convertWater(row db.Water) contract.Water {
	return contract.Water{
		ID:            row.ID,
		Name:          row.Name,
		Alias:         row.Alias,
		Type:          contract.WaterType(row.Type),
		State:         row.State,
		County:        row.County,
		Lat:           row.Lat,
		Lon:           row.Lon,
		ParentID:      row.ParentID,
		GaugeSiteID:   row.GaugeSiteID,
		TideStationID: row.TideStationID,
	}
}
