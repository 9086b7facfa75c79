package importer

import (
	"context"

	"github.com/jackc/pgx/v5"

	"weighpoint/server/internal/provider/boatramps"
	"weighpoint/server/internal/provider/coops"
	"weighpoint/server/internal/provider/usgs"
	"weighpoint/server/internal/water/catalog"
)

type gaugeSeries struct {
	usgs.Series
	gaugeID string
}

func (i *Importer) readGauges(ctx context.Context) (content, error) {
	sites, err := i.USGS.ListSites(ctx)
	if err != nil {
		return content{}, err
	}
	var seriesList []gaugeSeries
	seenSeriesIDs := map[string]bool{}
	for _, site := range sites {
		for _, series := range site.Series {
			if !seenSeriesIDs[series.ID] {
				seenSeriesIDs[series.ID] = true
				seriesList = append(seriesList, gaugeSeries{Series: series, gaugeID: site.ID})
			}
		}
	}
	return content{recordCount: len(sites), write: func(ctx context.Context, tx pgx.Tx) error {
		err := replaceRows(
			ctx,
			tx,
			"gauges",
			[]string{"id", "name", "site_type", "state", "lat", "lon"},
			sites,
			func(site usgs.Site) []any {
				gauge := catalog.ConvertSite(site)
				return []any{gauge.ID, gauge.Name, gauge.SiteType, gauge.State, gauge.Point.Lat, gauge.Point.Lon}
			},
		)
		if err != nil {
			return err
		}
		columns := []string{"id", "gauge_id", "parameter_code", "is_primary", "sublocation"}
		return replaceRows(ctx, tx, "gauge_series", columns, seriesList, func(series gaugeSeries) []any {
			return []any{series.ID, series.gaugeID, series.ParameterCode, series.IsPrimary, series.Sublocation}
		})
	}}, nil
}

func (i *Importer) readStations(ctx context.Context) (content, error) {
	tideStations, err := i.COOPS.ListTideStations(ctx)
	if err != nil {
		return content{}, err
	}
	temperatureStations, err := i.COOPS.ListTemperatureStations(ctx)
	if err != nil {
		return content{}, err
	}
	return content{recordCount: len(tideStations), write: func(ctx context.Context, tx pgx.Tx) error {
		if err := replaceStations(ctx, tx, "tide_stations", tideStations); err != nil {
			return err
		}
		return replaceStations(ctx, tx, "water_temperature_stations", temperatureStations)
	}}, nil
}

func replaceStations(ctx context.Context, tx pgx.Tx, table string, stations []coops.Station) error {
	return replaceRows(
		ctx,
		tx,
		table,
		[]string{"id", "name", "state", "lat", "lon"},
		stations,
		func(station coops.Station) []any {
			return []any{station.ID, catalog.FormatStationName(station.Name), station.State, station.Lat, station.Lon}
		},
	)
}

func (i *Importer) readRamps(ctx context.Context) (content, error) {
	ramps, err := boatramps.Read(ctx, i.Sources.getRampsLocation())
	if err != nil {
		return content{}, err
	}
	return content{recordCount: len(ramps), write: func(ctx context.Context, tx pgx.Tx) error {
		columns := []string{"id", "name", "water_name", "watershed_name", "state", "is_public", "lat", "lon"}
		return replaceRows(ctx, tx, "ramps", columns, ramps, func(ramp boatramps.Ramp) []any {
			return []any{
				ramp.ID, convertEmptyToNull(ramp.Name), convertEmptyToNull(ramp.WaterName), ramp.WatershedName,
				ramp.State, ramp.IsPublic, ramp.Point.Lat, ramp.Point.Lon,
			}
		})
	}}, nil
}
