package conditions

import (
	"testing"
	"time"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/provider/usgs"
	"weighpoint/server/test/expect"
)

func createLevel(seriesID string, age time.Duration, value *float64) usgs.Reading {
	return usgs.Reading{SeriesID: seriesID, Quantity: usgs.GaugeHeightFt, Time: noon.Add(-age), Value: value}
}

func TestSeriesPreference(t *testing.T) {
	series := []db.ListGaugeSeriesRow{
		{ID: "a-backup"},
		{ID: "b-tailwater", IsPrimary: true, Sublocation: "Tailwater"},
		{ID: "c-headwater", IsPrimary: true, Sublocation: "Headwater"},
		{ID: "d-main", IsPrimary: true},
	}
	value := new(3.2)
	for _, testCase := range []struct {
		name            string
		expected, other usgs.Reading
	}{
		{"a value over none", createLevel("a-backup", 0, value), createLevel("d-main", 0, nil)},
		{"current over stale", createLevel("a-backup", 0, value), createLevel("d-main", 3*time.Hour, value)},
		{"primary over backup", createLevel("b-tailwater", time.Hour, value), createLevel("a-backup", 0, value)},
		{"the main sensor over a sublocation", createLevel("d-main", 0, value), createLevel("b-tailwater", 0, value)},
		{"the lowest id among equals", createLevel("b-tailwater", time.Hour, value), createLevel("c-headwater", 0, value)},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			report := gaugeReport{
				target:   noon,
				series:   series,
				readings: []usgs.Reading{testCase.other, testCase.expected},
			}
			expect.Equal(t, testCase.expected, report.selectReading(usgs.GaugeHeightFt))
		})
	}
}

func TestLevelIsElevationOnlyOnLakes(t *testing.T) {
	elevation := usgs.Reading{SeriesID: "b", Quantity: usgs.ElevationFt, Time: noon, Value: new(594.2)}
	report := gaugeReport{target: noon, readings: []usgs.Reading{createLevel("a", 0, new(3.2)), elevation}}

	expect.Equal(t, usgs.ElevationFt, report.selectLevel(contract.WaterTypeLake).Quantity)
	expect.Equal(t, usgs.GaugeHeightFt, report.selectLevel(contract.WaterTypeRiver).Quantity)
}
