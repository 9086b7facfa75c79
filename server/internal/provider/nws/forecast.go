package nws

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"net/http"
	"regexp"
	"time"

	"weighpoint/server/internal/provider"
)

// The service can answer 200 with a forecast that is days old.
const maxForecastAge = 48 * time.Hour

// ErrGridNotFound reports that the service no longer knows a Grid. Call GetGrid again.
var ErrGridNotFound = errors.New("forecast grid not found")

var windSpeedPattern = regexp.MustCompile(`^(\d+)(?: to (\d+))? mph$`)

// GetForecast returns the weather forecast for grid at forecastTime, or the zero Weather where
// the service makes no forecast.
func (c *Client) GetForecast(ctx context.Context, grid Grid, forecastTime time.Time) (Weather, error) {
	weather, err := c.selectForecast(ctx, grid, forecastTime)
	if hasProblemType(err, "InvalidOffice") { // Some Pacific islands have links but no forecast.
		return Weather{}, nil
	}
	if problem, ok := errors.AsType[*problemError](err); ok && problem.status == http.StatusNotFound {
		err = ErrGridNotFound
	}
	if err != nil {
		return Weather{}, fmt.Errorf("get NWS forecast: %w", err)
	}
	return weather, nil
}

// selectForecast prefers the hourly forecast for its sky text. Marine cells have only grid data.
func (c *Client) selectForecast(ctx context.Context, grid Grid, forecastTime time.Time) (Weather, error) {
	if grid.DataPath == "" {
		return Weather{}, nil
	}
	if !grid.IsMarine {
		weather, err := c.getHourlyForecast(ctx, grid, forecastTime)
		if !hasProblemType(err, "MarineForecastNotSupported") {
			return weather, err
		}
	}
	return c.getGridForecast(ctx, grid, forecastTime)
}

type hourlyPeriod struct {
	StartTime time.Time `json:"startTime"`
	EndTime   time.Time `json:"endTime"`
	// Each of these two is either a metric quantity or its deprecated form: 75, or "3 to 10 mph".
	Temperature   json.RawMessage `json:"temperature"`
	WindSpeed     json.RawMessage `json:"windSpeed"`
	WindDirection string          `json:"windDirection"`
	ShortForecast string          `json:"shortForecast"`
}

func (c *Client) getHourlyForecast(ctx context.Context, grid Grid, forecastTime time.Time) (Weather, error) {
	var body struct {
		Properties struct {
			UpdateTime time.Time      `json:"updateTime"`
			Periods    []hourlyPeriod `json:"periods"`
		} `json:"properties"`
	}
	if err := c.getJSON(ctx, grid.HourlyPath, &body); err != nil {
		return Weather{}, err
	}
	if err := checkForecastAge(body.Properties.UpdateTime, forecastTime); err != nil {
		return Weather{}, err
	}
	for _, period := range body.Properties.Periods {
		if !forecastTime.Before(period.StartTime) && forecastTime.Before(period.EndTime) {
			return period.convertToWeather(), nil
		}
	}
	return Weather{}, fmt.Errorf("no period contains %s", forecastTime.Format(time.RFC3339))
}

func (p hourlyPeriod) convertToWeather() Weather {
	weather := convertMetricWeather(
		decodeAs[quantity](p.Temperature).Value,
		decodeAs[quantity](p.WindSpeed).Value,
		nil,
		p.ShortForecast,
	)
	weather.WindDirection = p.WindDirection
	if weather.AirTempF == nil {
		weather.AirTempF = provider.ParseNumber(string(p.Temperature))
	}
	if weather.WindMph == nil {
		weather.WindMph = parseWindSpeed(decodeAs[string](p.WindSpeed))
	}
	return weather
}

// parseWindSpeed reads "10 mph", or the midpoint of "3 to 10 mph".
func parseWindSpeed(text string) *float64 {
	match := windSpeedPattern.FindStringSubmatch(text)
	if match == nil {
		return nil
	}
	low, high := provider.ParseNumber(match[1]), provider.ParseNumber(match[2])
	if low == nil || high == nil {
		return low
	}
	return new(math.Round(*low/2 + *high/2))
}

// decodeAs returns the zero value when message holds another JSON type.
func decodeAs[Value any](message json.RawMessage) Value {
	var value Value
	_ = json.Unmarshal(message, &value)
	return value
}

func checkForecastAge(updatedAt, forecastTime time.Time) error {
	if forecastTime.Sub(updatedAt) > maxForecastAge {
		return fmt.Errorf("updateTime %s is more than %s old", updatedAt.Format(time.RFC3339), maxForecastAge)
	}
	return nil
}
