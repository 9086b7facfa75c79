package catalog

import (
	"cmp"
	"slices"
	"strings"

	"weighpoint/server/internal/geo"
	"weighpoint/server/internal/provider/usgs"
	"weighpoint/server/internal/usstate"
)

// Streams, tidal streams and canals.
var reachSiteTypes = []string{"ST", "ST-TS", "ST-CA"}

// ConvertSite returns site with a readable name.
func ConvertSite(site usgs.Site) Gauge {
	name := parseSiteName(site.Name)
	return Gauge{
		ID:       site.ID,
		Name:     cmp.Or(correctionsByID[buildReachID(site.ID)].name, name.format(), site.ID),
		SiteType: site.SiteType,
		State:    cmp.Or(usstate.FindCode(site.StateFIPS), name.stateCode),
		Point:    geo.Point{Lat: site.Lat, Lon: site.Lon},
	}
}

// buildGaugeReaches returns a reach for each stream gauge, because a river's own point is its mouth.
func buildGaugeReaches(index nameIndex, gauges []Gauge) []*Water {
	var reaches []*Water
	for _, gauge := range gauges {
		if !slices.Contains(reachSiteTypes, gauge.SiteType) {
			continue
		}
		reach := &Water{
			ID:          buildReachID(gauge.ID),
			Name:        gauge.Name,
			Type:        River,
			Point:       gauge.Point,
			GaugeSiteID: gauge.ID,
		}
		state := gauge.State
		parent := index.findWater(
			parseSiteName(gauge.Name).water,
			gauge.Point,
			func(water *Water) bool { return water.Type == River },
		)
		if parent != nil {
			reach.ParentID = parent.ID
			reach.Prominence = parent.Prominence * reachProminenceShare
			state = cmp.Or(state, parent.States[0])
		}
		if state != "" {
			reach.States = []string{state}
			reaches = append(reaches, reach)
		}
	}
	return reaches
}

func buildReachID(siteID string) string {
	return "usgs-" + strings.TrimPrefix(siteID, "USGS-")
}
