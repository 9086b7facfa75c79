package coops

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"strings"
	"time"

	"weighpoint/server/internal/provider"
)

const (
	requestTimeLayout  = "20060102 15:04"
	responseTimeLayout = "2006-01-02 15:04" // No offset; UTC because the request says so.
)

// Tide is a predicted high or low.
type Tide struct {
	Time     time.Time
	IsHigh   bool
	HeightFt float64 // Above mean lower low water; can be negative.
}

// Temperature is one water temperature observation.
type Temperature struct {
	Time  time.Time
	TempF float64
}

type dataRow struct {
	Time  string `json:"t"`
	Value string `json:"v"`
	Type  string `json:"type"`
}

// ListTides returns the highs and lows at stationID from start to end, oldest first. An empty
// answer is an error: an outage looks the same as a station without predictions.
func (c *Client) ListTides(ctx context.Context, stationID string, start, end time.Time) ([]Tide, error) {
	var body struct {
		Predictions []dataRow `json:"predictions"`
	}
	query := url.Values{"product": {"predictions"}, "interval": {"hilo"}, "datum": {"MLLW"}}
	if err := c.getJSON(ctx, buildDataPath(query, stationID, start, end), &body); err != nil {
		return nil, fmt.Errorf("list CO-OPS tides: %w", err)
	}
	if len(body.Predictions) == 0 {
		return nil, errors.New("list CO-OPS tides: response has no predictions")
	}

	tides := make([]Tide, len(body.Predictions))
	for index, row := range body.Predictions {
		tideTime, err := time.Parse(responseTimeLayout, row.Time)
		height := provider.ParseNumber(row.Value)
		if err != nil || height == nil || row.Type == "" {
			return nil, fmt.Errorf("list CO-OPS tides: prediction %d is malformed: %+v", index, row)
		}
		tides[index] = Tide{Time: tideTime, IsHigh: strings.HasPrefix(row.Type, "H"), HeightFt: *height}
	}
	return tides, nil
}

// ListTemperatures returns the water temperatures at stationID from start to end, oldest first.
func (c *Client) ListTemperatures(ctx context.Context, stationID string, start, end time.Time) ([]Temperature, error) {
	var body struct {
		Data []dataRow `json:"data"`
	}
	err := c.getJSON(ctx, buildDataPath(url.Values{"product": {"water_temperature"}}, stationID, start, end), &body)
	switch {
	case errors.Is(err, errNoData):
		return nil, nil
	case err != nil:
		return nil, fmt.Errorf("list CO-OPS water temperatures: %w", err)
	case body.Data == nil:
		return nil, errors.New("list CO-OPS water temperatures: response has no data array")
	}

	var temperatures []Temperature
	for _, row := range body.Data {
		observedAt, err := time.Parse(responseTimeLayout, row.Time)
		if value := provider.ParseNumber(row.Value); err == nil && value != nil {
			temperatures = append(temperatures, Temperature{Time: observedAt, TempF: *value})
		}
	}
	return temperatures, nil
}

func buildDataPath(query url.Values, stationID string, start, end time.Time) string {
	query.Set("station", stationID)
	query.Set("begin_date", start.UTC().Format(requestTimeLayout))
	query.Set("end_date", end.UTC().Format(requestTimeLayout))
	query.Set("time_zone", "gmt")
	query.Set("units", "english")
	query.Set("format", "json")
	query.Set("application", "Weighpoint")
	return "/api/prod/datagetter?" + query.Encode()
}
