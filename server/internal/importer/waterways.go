package importer

import (
	"context"
	"fmt"
	"path/filepath"
	"slices"

	"github.com/jackc/pgx/v5"
	"github.com/paulmach/orb"
	"github.com/paulmach/orb/encoding/wkb"

	"weighpoint/server/internal/db"
	"weighpoint/server/internal/geo"
	"weighpoint/server/internal/maplayer/waterway"
	"weighpoint/server/internal/provider/hydrography"
)

const (
	serviceCellDegrees = 2
	maxGeneralizedZoom = 9
)

type leveledShape struct {
	detailLevel int16
	shape       orb.Geometry
}

func (i *Importer) readWaterways(ctx context.Context) (content, error) {
	waterways, err := i.fetchWaterways(ctx)
	if err != nil {
		return content{}, err
	}
	var shapes []leveledShape
	for _, source := range waterways {
		shapes = append(shapes, buildDetailLevels(source)...)
	}
	return content{recordCount: len(waterways), write: func(ctx context.Context, tx pgx.Tx) error {
		columns := []string{"detail_level", "west", "south", "east", "north", "geometry"}
		return replaceRows(ctx, tx, "waterway_shapes", columns, shapes, func(row leveledShape) []any {
			bound := row.shape.Bound()
			return []any{
				row.detailLevel,
				bound.Left(),
				bound.Bottom(),
				bound.Right(),
				bound.Top(),
				wkb.MustMarshal(row.shape),
			}
		})
	}}, nil
}

func (i *Importer) fetchWaterways(ctx context.Context) ([]hydrography.Waterway, error) {
	if i.Sources.Directory != "" {
		return hydrography.ReadDirectory(ctx, filepath.Join(i.Sources.Directory, "waterways"))
	}
	cells, err := db.New(i.Pool).ListWaterGridCells(ctx, serviceCellDegrees)
	if err != nil {
		return nil, fmt.Errorf("list the grid cells that hold a water: %w", err)
	}
	boxes := make([]geo.Box, len(cells))
	for index, cell := range cells {
		west, south := float64(cell.CellColumn*serviceCellDegrees), float64(cell.CellRow*serviceCellDegrees)
		boxes[index] = geo.Box{
			West:  west,
			South: south,
			East:  west + serviceCellDegrees,
			North: south + serviceCellDegrees,
		}
	}
	return hydrography.Services{
		WaterbodyURL: i.Sources.WaterbodyURL,
		FlowlineURL:  i.Sources.FlowlineURL,
	}.Fetch(
		ctx,
		boxes,
	)
}

// buildDetailLevels simplifies each level from the next finer one, which is faster than from the original.
func buildDetailLevels(source hydrography.Waterway) []leveledShape {
	var leveledShapes []leveledShape
	shapes := waterway.SplitParts(source.Geometry)
	for level, zoom := range slices.Backward(waterway.DetailZooms) {
		if source.IsGeneralized && zoom > maxGeneralizedZoom {
			continue
		}
		shapes = waterway.Simplify(shapes, zoom)
		for _, shape := range shapes {
			leveledShapes = append(leveledShapes, leveledShape{detailLevel: int16(level), shape: shape})
		}
	}
	return leveledShapes
}
