package maplayer

import (
	"context"
	"fmt"

	"github.com/paulmach/orb"
	"github.com/paulmach/orb/clip"
	"github.com/paulmach/orb/encoding/wkb"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/maplayer/waterway"
)

const (
	maxShapeCount = 800
	maxShapeBytes = 4 << 20
	// A position takes at most 23 bytes of JSON, so a response stays under 300 KB.
	maxPositionCount = 12_000
)

// GetWaterwayLayer returns the shapes of region at the finest level of detail that fits the size limit.
func (s *Service) GetWaterwayLayer(ctx context.Context, region Region) (contract.WaterwayLayer, error) {
	if err := region.validate(); err != nil {
		return contract.WaterwayLayer{}, err
	}
	zoom := region.getEffectiveZoom()
	shapes, err := s.listClippedShapes(ctx, region, waterway.GetDetailLevel(zoom))
	if err != nil {
		return contract.WaterwayLayer{}, err
	}
	// Simplifying in steps keeps every large shape, where truncating the list would leave holes in the map.
	for ; zoom >= 0 && waterway.CountPositions(shapes) > maxPositionCount; zoom-- {
		shapes = waterway.Simplify(shapes, zoom)
	}
	return convertShapes(shapes), nil
}

func (s *Service) listClippedShapes(ctx context.Context, region Region, detailLevel int16) (orb.Collection, error) {
	rows, err := s.queries.ListWaterwayShapes(ctx, db.ListWaterwayShapesParams{
		BoxWest: region.West, BoxSouth: region.South, BoxEast: region.East, BoxNorth: region.North,
		DetailLevel: detailLevel, MaxBytes: maxShapeBytes, RowLimit: maxShapeCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list waterway shapes: %w", err)
	}
	var shapes orb.Collection
	for _, row := range rows {
		shape, err := wkb.Unmarshal(row)
		if err != nil {
			return nil, fmt.Errorf("decode waterway shape: %w", err)
		}
		shapes = append(shapes, waterway.SplitParts(clip.Geometry(region.getBound(), shape))...)
	}
	return shapes, nil
}

func convertShapes(shapes orb.Collection) contract.WaterwayLayer {
	layer := contract.WaterwayLayer{Areas: [][]contract.PositionList{}, Lines: []contract.PositionList{}}
	for _, shape := range shapes {
		switch shape := shape.(type) {
		case orb.LineString:
			layer.Lines = append(layer.Lines, convertPoints(shape))
		case orb.Polygon:
			rings := make([]contract.PositionList, len(shape))
			for index, ring := range shape {
				rings[index] = convertPoints(ring)
			}
			layer.Areas = append(layer.Areas, rings)
		}
	}
	return layer
}

func convertPoints(points []orb.Point) contract.PositionList {
	positions := make(contract.PositionList, len(points))
	for index, point := range points {
		positions[index] = []float64{roundDegrees(point.Lon()), roundDegrees(point.Lat())}
	}
	return positions
}
