package conditions

import (
	"testing"
	"time"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/provider/nws"
	"weighpoint/server/test/expect"
)

var noon = time.Date(2027, 5, 1, 12, 0, 0, 0, time.UTC)

func TestPressureTrend(t *testing.T) {
	createObservation := func(minutesAgo int, pressureHpa *float64) nws.Observation {
		return nws.Observation{Time: noon.Add(-time.Duration(minutesAgo) * time.Minute), PressureHpa: pressureHpa}
	}
	earlier := createObservation(180, new(1015.1))
	for _, testCase := range []struct {
		name         string
		observations []nws.Observation
		expected     *contract.Trend
	}{
		{"a rise of exactly 1.0 is steady", []nws.Observation{createObservation(0, new(1016.1)), earlier}, new(contract.TrendSteady)},
		{"a fall of exactly 1.0 is steady", []nws.Observation{createObservation(0, new(1014.1)), earlier}, new(contract.TrendSteady)},
		{"a rise of 1.1 is rising", []nws.Observation{createObservation(0, new(1016.2)), earlier}, new(contract.TrendRising)},
		{"a fall of 1.1 is falling", []nws.Observation{createObservation(0, new(1014.0)), earlier}, new(contract.TrendFalling)},
		{"a null newest value is skipped", []nws.Observation{createObservation(0, nil), createObservation(5, new(1012.0)), earlier}, new(contract.TrendFalling)},
		{"two hours of history is unknown", []nws.Observation{createObservation(0, new(1012.0)), createObservation(120, new(1015.0))}, nil},
		{"a silent station is unknown", []nws.Observation{earlier, createObservation(360, new(1010.0))}, nil},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			expect.Equal(t, testCase.expected, summarizeObservations(testCase.observations, noon).pressureTrend)
		})
	}
}
