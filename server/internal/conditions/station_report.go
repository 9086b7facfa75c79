package conditions

import (
	"context"
	"errors"
	"math"
	"slices"
	"time"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/provider/nws"
)

const (
	observationMaxAge      = 2 * time.Hour
	pressureTrendInterval  = 3 * time.Hour
	pressureTrendTolerance = 45 * time.Minute
	steadyPressureLimitHpa = 1.0
)

// stationReport is what one weather station observed around a time.
type stationReport struct {
	weather       nws.Weather
	pressureHpa   *float64
	pressureTrend *contract.Trend
}

// fetchStationReport returns the report of the nearest station that has a pressure trend, or else
// the fullest one. Stations are never mixed: their pressures differ by more than a trend does.
func (s *Service) fetchStationReport(ctx context.Context, subject subject) (stationReport, error) {
	stationIDs, err := s.loadWeatherStationIDs(ctx, subject)
	if err != nil {
		return stationReport{}, err
	}
	target := subject.getTime(s.clock.Now())
	start := target.Add(-observationMaxAge - pressureTrendInterval - pressureTrendTolerance)

	var best stationReport
	var stationErrors []error
	for _, stationID := range stationIDs {
		observations, err := s.providers.NWS.ListObservations(ctx, stationID, start, target)
		if err != nil {
			stationErrors = append(stationErrors, err)
			continue
		}
		report := summarizeObservations(observations, target)
		if report.pressureTrend != nil {
			return report, nil
		}
		if best == (stationReport{}) || (best.pressureHpa == nil && report.pressureHpa != nil) {
			best = report
		}
	}
	if best == (stationReport{}) {
		return best, errors.Join(stationErrors...)
	}
	return best, nil
}

func (s *Service) loadWeatherStationIDs(ctx context.Context, subject subject) ([]string, error) {
	snapshot, err := resource[[]string]{
		kind:   "weatherStations",
		key:    subject.formatPointKey(),
		maxAge: gridMaxAge,
		fetch: func(ctx context.Context) ([]string, error) {
			grid, err := s.loadGrid(ctx, subject, gridMaxAge)
			if err != nil {
				return nil, err
			}
			return s.providers.NWS.ListStationIDs(ctx, grid, maxStationCandidates)
		},
	}.load(ctx, s.cache)
	return snapshot.value, err
}

func summarizeObservations(observations []nws.Observation, target time.Time) stationReport {
	getTime := func(observation nws.Observation) time.Time { return observation.Time }
	withTemperature := slices.DeleteFunc(
		slices.Clone(observations),
		func(o nws.Observation) bool { return o.AirTempF == nil },
	)
	withPressure := slices.DeleteFunc(
		slices.Clone(observations),
		func(o nws.Observation) bool { return o.PressureHpa == nil },
	)

	air, _ := findClosest(withTemperature, getTime, target, observationMaxAge)
	report := stationReport{weather: air.Weather}
	latest, isFound := findClosest(withPressure, getTime, target, observationMaxAge)
	if !isFound {
		return report
	}
	report.pressureHpa = new(math.Round(*latest.PressureHpa*10) / 10)
	if earlier, isFound := findClosest(
		withPressure,
		getTime,
		latest.Time.Add(-pressureTrendInterval),
		pressureTrendTolerance,
	); isFound {
		report.pressureTrend = new(classifyTrend(*latest.PressureHpa-*earlier.PressureHpa, steadyPressureLimitHpa))
	}
	return report
}
