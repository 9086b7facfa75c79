package usgs

import (
	"context"
	"fmt"
	"net/url"
	"strings"
)

// SiteTypeLake is the SiteType of a lake or reservoir.
const SiteTypeLake = "LK"

// Site is a monitoring location on surface water.
type Site struct {
	ID        string // With its agency prefix: "USGS-01646500".
	Name      string
	SiteType  string // "ST" stream, "LK" lake, "ES" estuary, and so on.
	StateFIPS string
	Lat, Lon  float64
	Series    []Series
}

// Series is the record of one sensor at a site.
type Series struct {
	ID            string
	ParameterCode string
	IsPrimary     bool
	Sublocation   string // "Tailwater", for example; empty for the site's main sensor.
}

type seriesProperties struct {
	ID            string `json:"id"`
	SiteID        string `json:"monitoring_location_id"`
	SiteName      string `json:"monitoring_location_name"`
	SiteType      string `json:"site_type_code"`
	StateFIPS     string `json:"state_code"`
	ParameterCode string `json:"parameter_code"`
	Primary       string `json:"primary"`
	Sublocation   string `json:"sublocation_identifier"`
}

// ListSites returns the sites that reported level, flow or temperature in the past month. It omits
// wells and sites without coordinates.
func (c *Client) ListSites(ctx context.Context) ([]Site, error) {
	features, err := listFeatures[seriesProperties](ctx, c, "combined-metadata", url.Values{
		"parameter_code": {joinParameterCodes()},
		"statistic_id":   {"00011"}, // instantaneous values
		"end":            {"P1M"},
		"properties": {"id,monitoring_location_id,monitoring_location_name,site_type_code,state_code," +
			"parameter_code,primary,sublocation_identifier"},
	})
	if err != nil {
		return nil, fmt.Errorf("list USGS sites: %w", err)
	}

	var sites []Site
	indexByID := map[string]int{}
	for _, feature := range features {
		series := feature.Properties
		if feature.Geometry == nil || strings.HasPrefix(series.SiteType, "GW") {
			continue
		}
		index, exists := indexByID[series.SiteID]
		if !exists {
			index = len(sites)
			indexByID[series.SiteID] = index
			sites = append(sites, Site{
				ID:        series.SiteID,
				Name:      series.SiteName,
				SiteType:  series.SiteType,
				StateFIPS: series.StateFIPS,
				Lat:       feature.Geometry.Coordinates[1],
				Lon:       feature.Geometry.Coordinates[0],
			})
		}
		sites[index].Series = append(sites[index].Series, Series{
			ID:            series.ID,
			ParameterCode: series.ParameterCode,
			IsPrimary:     series.Primary == "Primary",
			Sublocation:   series.Sublocation,
		})
	}
	return sites, nil
}
