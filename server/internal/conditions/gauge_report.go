package conditions

import (
	"cmp"
	"slices"
	"time"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/provider/usgs"
)

const (
	activeGaugeWindow = 24 * time.Hour
	staleReadingAge   = 2 * time.Hour
)

// gaugeReport is what one gauge reported around a time.
type gaugeReport struct {
	gauge    contract.MeasuringStation
	target   time.Time
	readings []usgs.Reading // Never empty.
	series   []db.ListGaugeSeriesRow
}

// selectActiveGauge returns the first of gauges with any reading within a day of target, or nil.
// A reading without a value counts: an iced gauge is still the right gauge.
func selectActiveGauge(gauges []contract.MeasuringStation, readings []usgs.Reading, target time.Time) *gaugeReport {
	readingsBySite := map[string][]usgs.Reading{}
	for _, reading := range readings {
		if target.Sub(reading.Time).Abs() <= activeGaugeWindow {
			readingsBySite[reading.SiteID] = append(readingsBySite[reading.SiteID], reading)
		}
	}
	for _, gauge := range gauges {
		if siteReadings := readingsBySite[gauge.ID]; len(siteReadings) > 0 {
			return &gaugeReport{gauge: gauge, target: target, readings: siteReadings}
		}
	}
	return nil
}

// getReadingTime returns the time of the reading closest to the target.
func (r *gaugeReport) getReadingTime() time.Time {
	reading, _ := findClosest(
		r.readings,
		func(reading usgs.Reading) time.Time { return reading.Time },
		r.target,
		activeGaugeWindow,
	)
	return reading.Time
}

// selectLevel prefers the surface elevation on a lake, and the gauge height elsewhere.
func (r *gaugeReport) selectLevel(waterType contract.WaterType) usgs.Reading {
	preferred, other := r.selectReading(usgs.GaugeHeightFt), r.selectReading(usgs.ElevationFt)
	if waterType == contract.WaterTypeLake {
		preferred, other = other, preferred
	}
	if preferred.SeriesID == "" || (preferred.Value == nil && other.Value != nil) {
		return other
	}
	return preferred
}

// selectReading returns the best reading of quantity, or the zero Reading. A site can have several
// sensors, such as headwater and tailwater, whose values must never be mixed.
func (r *gaugeReport) selectReading(quantity usgs.Quantity) usgs.Reading {
	readings := slices.DeleteFunc(
		slices.Clone(r.readings),
		func(reading usgs.Reading) bool { return reading.Quantity != quantity },
	)
	if len(readings) == 0 {
		return usgs.Reading{}
	}
	return slices.MinFunc(readings, func(a, b usgs.Reading) int {
		ageA, ageB := r.target.Sub(a.Time).Abs(), r.target.Sub(b.Time).Abs()
		seriesA, seriesB := r.findSeries(a.SeriesID), r.findSeries(b.SeriesID)
		return cmp.Or(
			compareTrueFirst(a.Value != nil, b.Value != nil),
			compareTrueFirst(ageA <= staleReadingAge, ageB <= staleReadingAge),
			compareTrueFirst(seriesA.IsPrimary, seriesB.IsPrimary),
			compareTrueFirst(seriesA.Sublocation == "", seriesB.Sublocation == ""),
			cmp.Compare(a.SeriesID, b.SeriesID),
			cmp.Compare(ageA, ageB),
		)
	})
}

// findSeries returns the zero row for a series that is newer than the last import.
func (r *gaugeReport) findSeries(seriesID string) db.ListGaugeSeriesRow {
	for _, series := range r.series {
		if series.ID == seriesID {
			return series
		}
	}
	return db.ListGaugeSeriesRow{}
}
