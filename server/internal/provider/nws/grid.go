package nws

import (
	"context"
	"errors"
	"fmt"
	"net/url"
)

// Grid is the forecast cell that holds a point. The zero Grid means that there is no forecast.
// It keeps only the paths of the service's links, so that no response can name another host.
type Grid struct {
	IsMarine     bool
	HourlyPath   string
	DataPath     string
	StationsPath string
}

// GetGrid returns the cell that holds a point; the zero Grid far offshore and outside the US.
func (c *Client) GetGrid(ctx context.Context, lat, lon float64) (Grid, error) {
	var body struct {
		Properties *struct {
			Type        string `json:"type"`
			HourlyURL   string `json:"forecastHourly"`
			DataURL     string `json:"forecastGridData"`
			StationsURL string `json:"observationStations"`
		} `json:"properties"`
	}
	err := c.getJSON(ctx, "/points/"+formatPoint(lat, lon), &body)
	switch {
	case hasProblemType(err, "InvalidPoint"):
		return Grid{}, nil
	case err != nil:
		return Grid{}, fmt.Errorf("get NWS grid: %w", err)
	case body.Properties == nil:
		return Grid{}, errors.New("get NWS grid: response has no properties")
	case body.Properties.DataURL == "":
		return Grid{}, nil
	}
	return Grid{
		IsMarine:     body.Properties.Type == "marine",
		HourlyPath:   extractPath(body.Properties.HourlyURL),
		DataPath:     extractPath(body.Properties.DataURL),
		StationsPath: extractPath(body.Properties.StationsURL),
	}, nil
}

// ListStationIDs returns up to limit observation stations for grid, nearest first.
func (c *Client) ListStationIDs(ctx context.Context, grid Grid, limit int) ([]string, error) {
	if grid.StationsPath == "" {
		return nil, nil
	}
	stations, err := listFeatures[struct {
		ID string `json:"stationIdentifier"`
	}](ctx, c, fmt.Sprintf("%s?limit=%d", grid.StationsPath, limit))
	if err != nil {
		return nil, fmt.Errorf("list NWS stations: %w", err)
	}
	var stationIDs []string
	for _, station := range stations[:min(limit, len(stations))] {
		stationIDs = append(stationIDs, station.ID)
	}
	return stationIDs, nil
}

func extractPath(link string) string {
	linkURL, err := url.Parse(link)
	if err != nil || !linkURL.IsAbs() {
		return ""
	}
	return linkURL.EscapedPath()
}
