package usgsfake

import (
	"math"
	"strconv"
	"time"

	"weighpoint/server/dev/fake/climate"
	"weighpoint/server/dev/fake/respond"
	"weighpoint/server/internal/provider/usgs"
)

const (
	temperatureCode   = "00010"
	flowCode          = "00060"
	gaugeHeightCode   = "00065"
	lakeElevationCode = "62614"
)

type series struct {
	usgs.Series
	site *usgs.Site
}

func listSeries(site usgs.Site) []series {
	var allSeries []series
	for _, known := range site.Series {
		allSeries = append(allSeries, series{Series: known, site: &site})
	}
	parameterCodes := []string{temperatureCode}
	if len(site.Series) == 0 && site.SiteType == usgs.SiteTypeLake {
		parameterCodes = append(parameterCodes, lakeElevationCode)
	} else if len(site.Series) == 0 {
		parameterCodes = append(parameterCodes, gaugeHeightCode, flowCode)
	}
	for _, code := range parameterCodes {
		allSeries = append(
			allSeries,
			series{Series: usgs.Series{ID: site.ID + "-" + code, ParameterCode: code, IsPrimary: true}, site: &site},
		)
	}
	return allSeries
}

func (s series) buildMetadataFeature() respond.Object {
	properties := respond.Object{
		"id":                       s.ID,
		"monitoring_location_id":   s.site.ID,
		"monitoring_location_name": s.site.Name,
		"site_type_code":           s.site.SiteType,
		"state_code":               s.site.StateFIPS,
		"parameter_code":           s.ParameterCode,
		"primary":                  nil,
		"sublocation_identifier":   nil,
	}
	if s.IsPrimary {
		properties["primary"] = "Primary"
	}
	if s.Sublocation != "" {
		properties["sublocation_identifier"] = s.Sublocation
	}
	geometry := respond.Object{"type": "Point", "coordinates": []float64{s.site.Lon, s.site.Lat}}
	return respond.Object{"type": "Feature", "id": s.ID, "properties": properties, "geometry": geometry}
}

func (s series) buildReadingFeature(readingTime time.Time) respond.Object {
	return respond.Object{"type": "Feature", "geometry": nil, "properties": respond.Object{
		"monitoring_location_id": s.site.ID,
		"time_series_id":         s.ID,
		"parameter_code":         s.ParameterCode,
		"time":                   readingTime.UTC().Format("2006-01-02T15:04:05-07:00"),
		"value":                  s.formatValue(readingTime),
		"qualifier":              nil,
	}}
}

func (s series) formatValue(readingTime time.Time) string {
	size := climate.HashToFraction(s.site.ID)
	// Runoff drives level and flow together.
	runoff := 0.7*climate.SampleWave(s.site.ID+"week", 230*time.Hour, readingTime) +
		0.3*climate.SampleWave(s.site.ID+"storm", 71*time.Hour, readingTime)

	switch s.ParameterCode {
	case temperatureCode:
		return strconv.FormatFloat(climate.EstimateWaterCelsius(s.site.Lat, readingTime)+size, 'f', 1, 64)
	case flowCode:
		return strconv.FormatFloat(math.Round((25+520*size*size)*(1+0.4*runoff))*10, 'f', 0, 64)
	case gaugeHeightCode:
		return strconv.FormatFloat(2.5+6*size+0.9*runoff, 'f', 2, 64)
	case lakeElevationCode:
		return strconv.FormatFloat(300+500*size+0.5*runoff, 'f', 2, 64)
	}
	return strconv.FormatFloat(0.8+runoff, 'f', 2, 64) // estuary elevation
}
