package usgs

import (
	"context"
	"fmt"
	"maps"
	"net/url"
	"slices"
	"strings"
	"time"

	"weighpoint/server/internal/provider"
)

// Quantity is what a reading measures, and fixes its unit.
type Quantity int

// The quantities that the client reads.
const (
	GaugeHeightFt Quantity = iota + 1
	ElevationFt
	FlowCfs
	TemperatureF
)

const (
	celsiusParameterCode = "00010"
	legacyMissingValue   = -999999
)

var quantityByParameterCode = map[string]Quantity{
	"00065":              GaugeHeightFt,
	"00062":              ElevationFt, // reservoir, local datum
	"62614":              ElevationFt, // lake, NGVD29
	"62615":              ElevationFt, // lake, NAVD88
	"62619":              ElevationFt, // estuary, NGVD29
	"62620":              ElevationFt, // estuary, NAVD88
	"00060":              FlowCfs,
	celsiusParameterCode: TemperatureF,
	"00011":              TemperatureF,
}

// Reading is one observation of one series.
type Reading struct {
	SiteID   string
	SeriesID string
	Quantity Quantity
	Time     time.Time
	// Value is nil when the sensor reports but cannot measure, as under ice. It can be negative.
	Value *float64
}

type readingProperties struct {
	SiteID        string    `json:"monitoring_location_id"`
	SeriesID      string    `json:"time_series_id"`
	ParameterCode string    `json:"parameter_code"`
	Time          time.Time `json:"time"`
	Value         string    `json:"value"`
	Qualifiers    []string  `json:"qualifier"`
}

// ListLatestReadings returns the newest reading of each series at siteIDs that reported in the past day.
func (c *Client) ListLatestReadings(ctx context.Context, siteIDs []string) ([]Reading, error) {
	return c.listReadings(ctx, "latest-continuous", url.Values{
		"monitoring_location_id": {strings.Join(siteIDs, ",")},
		"parameter_code":         {joinParameterCodes()},
		"time":                   {"P1D"},
	})
}

// ListSiteReadings returns every reading at siteIDs from start to end, oldest first.
func (c *Client) ListSiteReadings(ctx context.Context, siteIDs []string, start, end time.Time) ([]Reading, error) {
	return c.listReadings(ctx, "continuous", url.Values{
		"monitoring_location_id": {strings.Join(siteIDs, ",")},
		"parameter_code":         {joinParameterCodes()},
		"time":                   {formatInterval(start, end)},
	})
}

// ListSeriesReadings returns the readings of one series from start to end, oldest first.
func (c *Client) ListSeriesReadings(ctx context.Context, seriesID string, start, end time.Time) ([]Reading, error) {
	return c.listReadings(ctx, "continuous", url.Values{
		"time_series_id": {seriesID},
		"time":           {formatInterval(start, end)},
	})
}

func (c *Client) listReadings(ctx context.Context, collection string, query url.Values) ([]Reading, error) {
	query.Set("skipGeometry", "true")
	query.Set("properties", "monitoring_location_id,time_series_id,parameter_code,time,value,qualifier")
	features, err := listFeatures[readingProperties](ctx, c, collection, query)
	if err != nil {
		return nil, fmt.Errorf("list USGS %s readings: %w", collection, err)
	}

	readings := make([]Reading, 0, len(features))
	for _, feature := range features {
		row := feature.Properties
		value := row.parseValue()
		// A discontinued series keeps sending empty rows with current timestamps.
		if value == nil && slices.Contains(row.Qualifiers, "DISCONTINUED") {
			continue
		}
		readings = append(readings, Reading{
			SiteID:   row.SiteID,
			SeriesID: row.SeriesID,
			Quantity: quantityByParameterCode[row.ParameterCode],
			Time:     row.Time.UTC(),
			Value:    value,
		})
	}
	// The service cannot page a sorted result.
	slices.SortStableFunc(readings, func(a, b Reading) int { return a.Time.Compare(b.Time) })
	return readings, nil
}

func (row readingProperties) parseValue() *float64 {
	value := provider.ParseNumber(row.Value)
	switch {
	case value == nil || *value == legacyMissingValue:
		return nil
	case row.ParameterCode == celsiusParameterCode:
		return new(provider.ConvertToFahrenheit(*value))
	}
	return value
}

func joinParameterCodes() string {
	return strings.Join(slices.Sorted(maps.Keys(quantityByParameterCode)), ",")
}

func formatInterval(start, end time.Time) string {
	return start.UTC().Format(time.RFC3339) + "/" + end.UTC().Format(time.RFC3339)
}
