package conditions

import (
	"context"
	"errors"
	"slices"
	"sync"
	"time"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/provider/nws"
)

const (
	weatherMaxAge = 10 * time.Minute
	gridMaxAge    = 24 * time.Hour
)

func (s *Service) loadWeather(ctx context.Context, subject subject) (*contract.WeatherConditions, error) {
	fetch := s.fetchCurrentWeather
	if subject.observedAt != nil {
		fetch = s.fetchPastWeather
	}
	snapshot, err := resource[contract.WeatherConditions]{
		kind:   "weather",
		key:    subject.formatWeatherKey(),
		maxAge: weatherMaxAge - subject.refreshMargin,
		fetch:  limitFetch(s.lookups, subject, contract.ConditionsBlockWeather, fetch),
	}.load(ctx, s.cache)
	if err != nil {
		return nil, err
	}

	weather := &snapshot.value
	weather.FetchedAt, weather.IsFallback = snapshot.fetchedAt, snapshot.isFallback
	if weather.Alerts != nil {
		*weather.Alerts = slices.DeleteFunc(*weather.Alerts, func(alert contract.WeatherAlert) bool {
			return alert.EndsAt != nil && alert.EndsAt.Before(s.clock.Now())
		})
	}
	return weather, nil
}

// fetchCurrentWeather requires the forecast. Pressure and alerts are optional.
func (s *Service) fetchCurrentWeather(ctx context.Context, subject subject) (contract.WeatherConditions, error) {
	var weather contract.WeatherConditions
	var optionalParts sync.WaitGroup
	optionalParts.Go(func() {
		s.fetchOptionalParts(ctx,
			func(ctx context.Context) error { return s.addAlerts(ctx, &weather, subject) },
			func(ctx context.Context) error {
				report, err := s.fetchStationReport(ctx, subject)
				weather.PressureHpa, weather.PressureTrend = report.pressureHpa, report.pressureTrend
				return err
			},
		)
	})
	forecast, err := s.fetchForecast(ctx, subject, gridMaxAge)
	if errors.Is(err, nws.ErrGridNotFound) { // The service sometimes redraws its grid.
		forecast, err = s.fetchForecast(ctx, subject, 0)
	}
	optionalParts.Wait()
	setAirConditions(&weather, forecast)
	return weather, err
}

// fetchPastWeather reads station observations, and leaves every value null once they have expired.
func (s *Service) fetchPastWeather(ctx context.Context, subject subject) (contract.WeatherConditions, error) {
	if s.clock.Since(*subject.observedAt) > nws.ObservationRetention {
		return contract.WeatherConditions{}, nil
	}
	report, err := s.fetchStationReport(ctx, subject)
	weather := contract.WeatherConditions{PressureHpa: report.pressureHpa, PressureTrend: report.pressureTrend}
	setAirConditions(&weather, report.weather)
	return weather, err
}

func (s *Service) fetchForecast(ctx context.Context, subject subject, maxGridAge time.Duration) (nws.Weather, error) {
	grid, err := s.loadGrid(ctx, subject, maxGridAge)
	if err != nil {
		return nws.Weather{}, err
	}
	return s.providers.NWS.GetForecast(ctx, grid, s.clock.Now())
}

func (s *Service) loadGrid(ctx context.Context, subject subject, maxAge time.Duration) (nws.Grid, error) {
	snapshot, err := resource[nws.Grid]{
		kind:   "weatherGrid",
		key:    subject.formatPointKey(),
		maxAge: maxAge,
		fetch: func(ctx context.Context) (nws.Grid, error) {
			return s.providers.NWS.GetGrid(ctx, subject.point.Lat, subject.point.Lon)
		},
	}.load(ctx, s.cache)
	return snapshot.value, err
}

func setAirConditions(weather *contract.WeatherConditions, air nws.Weather) {
	weather.AirTempF, weather.WindMph = air.AirTempF, air.WindMph
	if air.WindDirection != "" {
		weather.WindDirection = &air.WindDirection
	}
	if air.Sky != "" {
		weather.Sky, weather.SkyKind = new(formatSky(air.Sky)), classifySky(air.Sky)
	}
}
