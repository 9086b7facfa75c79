package importer

import (
	"context"
	_ "embed"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"

	"weighpoint/server/internal/db"
	"weighpoint/server/internal/geo"
	"weighpoint/server/internal/provider/boatramps"
	"weighpoint/server/internal/provider/gnis"
	"weighpoint/server/internal/water/catalog"
)

// These scripts use a temporary table, which sqlc cannot check.
var (
	//go:embed create_staged_waters.sql
	createStagedWatersSQL string
	//go:embed merge_staged_waters.sql
	mergeStagedWatersSQL string
)

var stagedWaterColumns = []string{
	"id",
	"name",
	"type",
	"state",
	"county",
	"alias",
	"lat",
	"lon",
	"parent_id",
	"gauge_site_id",
	"tide_station_id",
	"prominence",
	"terms",
}

func (i *Importer) readWaters(ctx context.Context) (content, error) {
	sources, err := i.loadImportedSources(ctx)
	if err != nil {
		return content{}, err
	}
	if sources.Features, err = gnis.ReadFeatures(ctx, i.Sources.getGNISLocation()); err != nil {
		return content{}, err
	}
	if len(sources.Features) == 0 {
		return content{}, errors.New("the GNIS archives hold no waters")
	}
	waters := catalog.Build(sources)
	return content{
		recordCount: len(waters),
		write:       func(ctx context.Context, tx pgx.Tx) error { return mergeWaters(ctx, tx, waters) },
	}, nil
}

// loadImportedSources reads from our tables, so that waters import even while another publisher is down.
func (i *Importer) loadImportedSources(ctx context.Context) (catalog.Sources, error) {
	queries := db.New(i.Pool)
	gauges, gaugesErr := queries.ListImportedGauges(ctx)
	stations, stationsErr := queries.ListImportedTideStations(ctx)
	ramps, rampsErr := queries.ListImportedRamps(ctx)
	if err := errors.Join(gaugesErr, stationsErr, rampsErr); err != nil {
		return catalog.Sources{}, fmt.Errorf("load gauges, stations and ramps: %w", err)
	}

	var sources catalog.Sources
	for _, row := range gauges {
		point := geo.Point{Lat: row.Lat, Lon: row.Lon}
		sources.Gauges = append(
			sources.Gauges,
			catalog.Gauge{ID: row.ID, Name: row.Name, SiteType: row.SiteType, State: row.State, Point: point},
		)
	}
	for _, row := range stations {
		point := geo.Point{Lat: row.Lat, Lon: row.Lon}
		sources.TideStations = append(
			sources.TideStations,
			catalog.TideStation{ID: row.ID, Name: row.Name, State: row.State, Point: point},
		)
	}
	for _, row := range ramps {
		ramp := boatramps.Ramp{
			WatershedName: row.WatershedName,
			State:         row.State,
			Point:         geo.Point{Lat: row.Lat, Lon: row.Lon},
		}
		if row.WaterName != nil {
			ramp.WaterName = *row.WaterName
		}
		sources.Ramps = append(sources.Ramps, ramp)
	}
	return sources, nil
}

func mergeWaters(ctx context.Context, tx pgx.Tx, waters []*catalog.Water) error {
	if _, err := tx.Exec(ctx, createStagedWatersSQL); err != nil {
		return fmt.Errorf("create staging table: %w", err)
	}
	rows := pgx.CopyFromSlice(len(waters), func(index int) ([]any, error) {
		water := waters[index]
		var alias *string
		if len(water.Aliases) > 0 {
			alias = &water.Aliases[0]
		}
		return []any{
			water.ID,
			water.Name,
			string(water.Type),
			water.States[0],
			convertEmptyToNull(water.County),
			alias,
			water.Point.Lat,
			water.Point.Lon,
			convertEmptyToNull(water.ParentID),
			convertEmptyToNull(water.GaugeSiteID),
			convertEmptyToNull(water.TideStationID),
			water.Prominence,
			water.BuildSearchTerms(),
		}, nil
	})
	if _, err := tx.CopyFrom(ctx, pgx.Identifier{"staged_waters"}, stagedWaterColumns, rows); err != nil {
		return fmt.Errorf("copy into staging table: %w", err)
	}
	if _, err := tx.Exec(ctx, mergeStagedWatersSQL); err != nil {
		return fmt.Errorf("merge staged waters: %w", err)
	}
	return nil
}
