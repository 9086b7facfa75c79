package nws

import (
	"context"
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"time"
)

var durationPattern = regexp.MustCompile(`^P(?:(\d{1,3})D)?(?:T(?:(\d{1,3})H)?(?:(\d{1,3})M)?)?$`)

// layer is one element of the raw grid forecast over time.
type layer[Value any] struct {
	Values []struct {
		ValidTime string `json:"validTime"` // "2026-12-04T18:00:00+00:00/P1DT6H"
		Value     Value  `json:"value"`
	} `json:"values"`
}

type phenomenon struct {
	Coverage string `json:"coverage"`
	Weather  string `json:"weather"` // "rain_showers"
}

func (c *Client) getGridForecast(ctx context.Context, grid Grid, forecastTime time.Time) (Weather, error) {
	var body struct {
		Properties struct {
			UpdateTime    time.Time           `json:"updateTime"`
			Temperature   layer[*float64]     `json:"temperature"`
			WindSpeed     layer[*float64]     `json:"windSpeed"`
			WindDirection layer[*float64]     `json:"windDirection"`
			SkyCover      layer[*float64]     `json:"skyCover"`
			Weather       layer[[]phenomenon] `json:"weather"`
		} `json:"properties"`
	}
	if err := c.getJSON(ctx, grid.DataPath, &body); err != nil {
		return Weather{}, err
	}
	layers := body.Properties
	if err := checkForecastAge(layers.UpdateTime, forecastTime); err != nil {
		return Weather{}, err
	}
	weather := convertMetricWeather(
		layers.Temperature.findValue(forecastTime),
		layers.WindSpeed.findValue(forecastTime),
		layers.WindDirection.findValue(forecastTime),
		describeSky(layers.Weather.findValue(forecastTime), layers.SkyCover.findValue(forecastTime)),
	)
	if weather == (Weather{}) {
		return Weather{}, fmt.Errorf("no layer contains %s", forecastTime.Format(time.RFC3339))
	}
	return weather, nil
}

// findValue returns the value that is valid at forecastTime, or the zero value.
func (l layer[Value]) findValue(forecastTime time.Time) Value {
	for _, entry := range l.Values {
		start, end, ok := parseInterval(entry.ValidTime)
		if ok && !forecastTime.Before(start) && forecastTime.Before(end) {
			return entry.Value
		}
	}
	var zero Value
	return zero
}

func parseInterval(text string) (start, end time.Time, ok bool) {
	startText, durationText, _ := strings.Cut(text, "/")
	start, err := time.Parse(time.RFC3339, startText)
	match := durationPattern.FindStringSubmatch(durationText)
	if err != nil || match == nil {
		return time.Time{}, time.Time{}, false
	}
	end = start
	for index, unit := range []time.Duration{24 * time.Hour, time.Hour, time.Minute} {
		count, _ := strconv.Atoi(match[index+1]) // An absent part counts as 0.
		end = end.Add(time.Duration(count) * unit)
	}
	return start, end, true
}

// describeSky words the sky as the hourly forecast would, with the service's cloud cover bands.
func describeSky(phenomena []phenomenon, coverPercent *float64) string {
	for _, phenomenon := range phenomena {
		if phenomenon.Weather == "" {
			continue
		}
		description := phenomenon.Weather
		switch phenomenon.Coverage {
		case "slight_chance", "chance", "isolated", "scattered", "patchy":
			description = phenomenon.Coverage + " " + description
		}
		return strings.ReplaceAll(description, "_", " ")
	}
	switch {
	case coverPercent == nil:
		return ""
	case *coverPercent <= 5:
		return "clear"
	case *coverPercent <= 25:
		return "mostly clear"
	case *coverPercent <= 50:
		return "partly cloudy"
	case *coverPercent <= 87:
		return "mostly cloudy"
	}
	return "cloudy"
}
