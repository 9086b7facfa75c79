package conditions_test

import (
	"net/http"
	"testing"
	"time"

	"weighpoint/server/dev/demodata"
	"weighpoint/server/dev/fake/fault"
	"weighpoint/server/internal/contract"
	"weighpoint/server/test/expect"
)

const (
	levelCode       = "00065"
	flowCode        = "00060"
	temperatureCode = "00010"
	// Annapolis, which the CO-OPS fake serves.
	knownStationID = "8575512"
)

func TestGaugeChoice(t *testing.T) {
	t.Parallel()
	far := row{gaugeID: "far-lake", parameterCode: levelCode, value: `"9"`}
	for _, testCase := range []struct {
		name      string
		waterType contract.WaterType
		near      row
		expected  string
	}{
		{"a river takes the nearest", contract.WaterTypeRiver, row{value: `"1"`}, "near-stream"},
		{"a lake prefers a lake site", contract.WaterTypeLake, row{value: `"1"`}, "far-lake"},
		{"an iced gauge is still active", contract.WaterTypeRiver, row{value: "null", qualifier: "ICE"}, "near-stream"},
		{"a discontinued gauge is skipped", contract.WaterTypeRiver, row{value: "null", qualifier: "DISCONTINUED"}, "far-lake"},
		{"a gauge silent for a day is skipped", contract.WaterTypeRiver, row{value: `"1"`, age: 25 * time.Hour}, "far-lake"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			t.Parallel()
			server := startWithWater(t, testCase.waterType)
			addGauge(server, "near-stream", "ST", 2)
			addGauge(server, "far-lake", "LK", 24.8)
			testCase.near.gaugeID, testCase.near.parameterCode = "near-stream", levelCode
			stubLatestReadings(server, testCase.near, far)

			expect.Equal(t, testCase.expected, getWater(server, testWaterID).Gauge.ID)
		})
	}
}

func TestReachUsesItsOwnGauge(t *testing.T) {
	t.Parallel()
	server := startWithWater(t, contract.WaterTypeRiver)
	addGauge(server, "tributary", "ST", 0.1)
	addGauge(server, "own", "ST", 0.5)
	server.Exec("UPDATE waters SET gauge_site_id = 'own'")
	stubLatestReadings(server, row{gaugeID: "tributary", value: `"1"`}, row{gaugeID: "own", value: `"1"`})

	expect.Equal(t, "own", getWater(server, testWaterID).Gauge.ID)
}

func TestGaugeBeyond25KmIsNoGauge(t *testing.T) {
	t.Parallel()
	server := startWithWater(t, contract.WaterTypeRiver)
	addGauge(server, "gauge", "ST", 25.2)
	stubLatestReadings(server, row{gaugeID: "gauge", parameterCode: levelCode, value: `"1"`})

	expect.Equal(t, nil, getWater(server, testWaterID).Gauge)
}

func TestWaterIsUnavailableBeforeGaugesAreImported(t *testing.T) {
	t.Parallel()
	server := startWithWater(t, contract.WaterTypeRiver)

	requestBlock(server, testWaterID, contract.ConditionsBlockWater).ExpectStatus(http.StatusServiceUnavailable)
}

func TestFlowValues(t *testing.T) {
	t.Parallel()
	for value, expected := range map[string]*float64{"null": nil, `"-913"`: new(-913.0)} {
		t.Run(value, func(t *testing.T) {
			t.Parallel()
			server := startWithWater(t, contract.WaterTypeRiver)
			addGauge(server, "gauge", "ST", 1)
			stubLatestReadings(server, row{gaugeID: "gauge", parameterCode: flowCode, value: value})

			expect.Equal(t, expected, getWater(server, testWaterID).FlowCfs)
		})
	}
}

func TestEachValueKeepsItsOwnTime(t *testing.T) {
	t.Parallel()
	server := startWithWater(t, contract.WaterTypeRiver)
	addGauge(server, "gauge", "ST", 1)
	stubLatestReadings(server,
		row{gaugeID: "gauge", parameterCode: flowCode, value: `"100"`, age: time.Hour},
		row{gaugeID: "gauge", parameterCode: temperatureCode, value: `"15"`, age: 9 * time.Hour},
	)

	water := getWater(server, testWaterID)

	expect.Equal(
		t,
		[]time.Duration{time.Hour, 9 * time.Hour},
		[]time.Duration{server.Clock.Since(*water.FlowAt), server.Clock.Since(*water.WaterTempAt)},
	)
}

func TestBayWithoutGaugeTakesTemperatureFromNOAA(t *testing.T) {
	t.Parallel()
	server := startWithWater(t, contract.WaterTypeBay)
	addGauge(server, "distant", "ST", 500)
	addStation(server, "water_temperature_stations", knownStationID, 30)

	water := getWater(server, testWaterID)

	expect.Equal(t, true, water.WaterTempF != nil)
	expect.Equal(t, knownStationID, water.WaterTempStation.ID)
}

func TestFailingNOAALeavesTheGaugeReadings(t *testing.T) {
	t.Parallel()
	server := startWithWater(t, contract.WaterTypeBay)
	addGauge(server, "gauge", "ES", 1)
	addStation(server, "water_temperature_stations", knownStationID, 30)
	stubLatestReadings(server, row{gaugeID: "gauge", parameterCode: levelCode, value: `"1.5"`})
	server.COOPS.SetMode(fault.Failing)

	expect.Equal(t, new(1.5), getWater(server, testWaterID).LevelFt)
}

func TestLevelHistoryIsAWeekOfHoursEndingAtTheReading(t *testing.T) {
	t.Parallel()
	water := getWater(startWithDemoWaters(t), demodata.PotomacReachID)

	if count := len(water.LevelHistory); count < 7*24 || count > 7*24+1 {
		t.Fatalf("sample count: expected 168 or 169, actual %d", count)
	}
	expect.Equal(
		t,
		contract.LevelSample{Time: *water.LevelAt, LevelFt: *water.LevelFt},
		water.LevelHistory[len(water.LevelHistory)-1],
	)
}

func TestUnknownWaterIsNotFound(t *testing.T) {
	t.Parallel()
	startWithWater(
		t,
		contract.WaterTypeLake,
	).Guest().
		Get("/waters/unknown/conditions").
		ExpectStatus(http.StatusNotFound)
}
