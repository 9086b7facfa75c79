package conditions

import (
	"context"
	"fmt"
	"time"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/provider/coops"
	"weighpoint/server/internal/provider/usgs"
)

const (
	waterMaxAge = 15 * time.Minute
	// A reading further than this from a past time does not describe that time.
	pastReadingTolerance = time.Hour
	// History has every reading, not one per series, so fewer gauges are asked for it.
	maxPastGaugeCount        = 20
	stationTemperatureMaxAge = 3 * time.Hour
)

func (s *Service) loadWater(ctx context.Context, subject subject) (*contract.WaterConditions, error) {
	snapshot, err := resource[contract.WaterConditions]{
		kind:   "water",
		key:    subject.formatStationKey(),
		maxAge: waterMaxAge - subject.refreshMargin,
		fetch:  limitFetch(s.lookups, subject, contract.ConditionsBlockWater, s.fetchWater),
	}.load(ctx, s.cache)
	if err != nil {
		return nil, err
	}
	snapshot.value.FetchedAt, snapshot.value.IsFallback = snapshot.fetchedAt, snapshot.isFallback
	return &snapshot.value, nil
}

func (s *Service) fetchWater(ctx context.Context, subject subject) (contract.WaterConditions, error) {
	water := contract.WaterConditions{LevelKind: contract.LevelKindGaugeHeight, LevelHistory: []contract.LevelSample{}}
	report, err := s.fetchGaugeReport(ctx, subject)
	if err != nil {
		return water, err
	}

	var optionalParts []func(context.Context) error
	if report != nil {
		water.Gauge, water.ReadingAt = &report.gauge, new(report.getReadingTime())
		water.FlowCfs, water.FlowAt = unpackReading(report.selectReading(usgs.FlowCfs))
		water.WaterTempF, water.WaterTempAt = unpackReading(report.selectReading(usgs.TemperatureF))
		level := report.selectLevel(subject.waterType)
		water.LevelFt, water.LevelAt = unpackReading(level)
		if level.Quantity == usgs.ElevationFt {
			water.LevelKind = contract.LevelKindElevation
		}
		if level.SeriesID != "" && subject.observedAt == nil {
			optionalParts = append(
				optionalParts,
				func(ctx context.Context) error { return s.addLevelHistory(ctx, &water, level) },
			)
		}
	}
	if water.WaterTempF == nil && subject.isCoastal() {
		optionalParts = append(
			optionalParts,
			func(ctx context.Context) error { return s.addStationTemperature(ctx, &water, subject) },
		)
	}
	s.fetchOptionalParts(ctx, optionalParts...)
	return water, nil
}

// fetchGaugeReport returns the readings of the best active gauge, or nil when there is none.
func (s *Service) fetchGaugeReport(ctx context.Context, subject subject) (*gaugeReport, error) {
	gauges, err := s.listGauges(ctx, subject)
	if err != nil || len(gauges) == 0 {
		return nil, err
	}
	readings, err := s.fetchReadings(ctx, gauges, subject.observedAt)
	if err != nil {
		return nil, err
	}
	report := selectActiveGauge(gauges, readings, subject.getTime(s.clock.Now()))
	if report == nil {
		return nil, nil
	}
	if report.series, err = s.queries.ListGaugeSeries(ctx, report.gauge.ID); err != nil {
		return nil, fmt.Errorf("list gauge series: %w", err)
	}
	return report, nil
}

func (s *Service) fetchReadings(
	ctx context.Context,
	gauges []contract.MeasuringStation,
	observedAt *time.Time,
) ([]usgs.Reading, error) {
	siteIDs := make([]string, len(gauges))
	for index, gauge := range gauges {
		siteIDs[index] = gauge.ID
	}
	if observedAt == nil {
		return s.providers.USGS.ListLatestReadings(ctx, siteIDs)
	}
	siteIDs = siteIDs[:min(len(siteIDs), maxPastGaugeCount)]
	return s.providers.USGS.ListSiteReadings(
		ctx,
		siteIDs,
		observedAt.Add(-pastReadingTolerance),
		observedAt.Add(pastReadingTolerance),
	)
}

func (s *Service) addStationTemperature(ctx context.Context, water *contract.WaterConditions, subject subject) error {
	stations, err := s.listTemperatureStations(ctx, subject.point)
	if err != nil {
		return err
	}
	target := subject.getTime(s.clock.Now())
	for _, station := range stations {
		temperatures, err := s.providers.COOPS.ListTemperatures(
			ctx,
			station.ID,
			target.Add(-stationTemperatureMaxAge),
			target,
		)
		if err != nil {
			return err
		}
		getTime := func(temperature coops.Temperature) time.Time { return temperature.Time }
		if temperature, isFound := findClosest(temperatures, getTime, target, stationTemperatureMaxAge); isFound {
			water.WaterTempF, water.WaterTempAt, water.WaterTempStation = &temperature.TempF, &temperature.Time, &station
			return nil
		}
	}
	return nil
}

func unpackReading(reading usgs.Reading) (*float64, *time.Time) {
	if reading.Value == nil {
		return nil, nil
	}
	return reading.Value, &reading.Time
}
