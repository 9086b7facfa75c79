package nws

import (
	"context"
	"fmt"
	"net/url"
	"time"
)

// ObservationRetention is about how long the service keeps observations.
const ObservationRetention = 7 * 24 * time.Hour

// Observation is one station report.
type Observation struct {
	Weather
	Time time.Time
	// PressureHpa is the altimeter setting. Sea-level pressure is absent from most reports.
	PressureHpa *float64
}

type quantity struct {
	Value          *float64 `json:"value"`
	QualityControl string   `json:"qualityControl"`
}

// getCheckedValue returns nil for a value that quality control rejected or questioned.
func (q quantity) getCheckedValue() *float64 {
	switch q.QualityControl {
	case "X", "Q", "B":
		return nil
	}
	return q.Value
}

type observationProperties struct {
	Timestamp       time.Time `json:"timestamp"`
	TextDescription string    `json:"textDescription"`
	Temperature     quantity  `json:"temperature"`
	WindSpeed       quantity  `json:"windSpeed"`
	WindDirection   quantity  `json:"windDirection"`
	PressurePa      quantity  `json:"barometricPressure"`
}

// ListObservations returns the reports of stationID from start to end, newest first. It reads one
// page of 500: the next link is present on the last page too, and drops the filters.
func (c *Client) ListObservations(ctx context.Context, stationID string, start, end time.Time) ([]Observation, error) {
	query := url.Values{
		"start": {start.UTC().Format(time.RFC3339)},
		"end":   {end.UTC().Format(time.RFC3339)},
		"limit": {"500"},
	}
	rows, err := listFeatures[observationProperties](
		ctx,
		c,
		"/stations/"+url.PathEscape(stationID)+"/observations?"+query.Encode(),
	)
	if err != nil {
		return nil, fmt.Errorf("list NWS observations: %w", err)
	}
	observations := make([]Observation, len(rows))
	for index, row := range rows {
		observations[index] = Observation{
			Time: row.Timestamp.UTC(),
			Weather: convertMetricWeather(
				row.Temperature.getCheckedValue(),
				row.WindSpeed.getCheckedValue(),
				row.WindDirection.getCheckedValue(),
				row.TextDescription,
			),
		}
		if pascals := row.PressurePa.getCheckedValue(); pascals != nil {
			observations[index].PressureHpa = new(*pascals / 100)
		}
	}
	return observations, nil
}
