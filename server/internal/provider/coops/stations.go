package coops

import (
	"context"
	"errors"
	"fmt"
	"slices"
)

// Station is a CO-OPS station.
type Station struct {
	ID       string // Case-sensitive, and not always numeric.
	Name     string
	State    string // Often empty.
	Lat, Lon float64
}

type stationRow struct {
	ID      string  `json:"id"`
	Name    string  `json:"name"`
	State   string  `json:"state"`
	Lat     float64 `json:"lat"`
	Lon     float64 `json:"lng"`
	Sensors struct {
		Sensors []sensor `json:"sensors"`
	} `json:"sensors"`
}

type sensor struct {
	Name   string `json:"name"`
	Status int    `json:"status"`
}

var activeTemperatureSensor = sensor{Name: "Water Temperature", Status: 1}

// ListTideStations returns every station that has tide predictions, foreign ones included.
func (c *Client) ListTideStations(ctx context.Context) ([]Station, error) {
	stations, err := c.listStations(ctx, "type=tidepredictions", func(stationRow) bool { return true })
	if err != nil {
		return nil, fmt.Errorf("list CO-OPS tide stations: %w", err)
	}
	return stations, nil
}

// ListTemperatureStations returns the stations whose water temperature sensor is active.
func (c *Client) ListTemperatureStations(ctx context.Context) ([]Station, error) {
	stations, err := c.listStations(ctx, "type=watertemp&expand=sensors", func(row stationRow) bool {
		return slices.Contains(row.Sensors.Sensors, activeTemperatureSensor)
	})
	if err != nil {
		return nil, fmt.Errorf("list CO-OPS temperature stations: %w", err)
	}
	return stations, nil
}

func (c *Client) listStations(ctx context.Context, query string, isIncluded func(stationRow) bool) ([]Station, error) {
	var body struct {
		Stations []stationRow `json:"stations"`
	}
	if err := c.getJSON(ctx, "/mdapi/prod/webapi/stations.json?"+query, &body); err != nil {
		return nil, err
	}
	if body.Stations == nil {
		return nil, errors.New("response has no stations array")
	}
	var stations []Station
	for _, row := range body.Stations {
		if isIncluded(row) {
			stations = append(
				stations,
				Station{ID: row.ID, Name: row.Name, State: row.State, Lat: row.Lat, Lon: row.Lon},
			)
		}
	}
	return stations, nil
}
