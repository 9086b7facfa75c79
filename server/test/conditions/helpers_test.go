package conditions_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
)

// testWaterID is a water that each test places itself, far from the demo data.
const (
	testWaterID      = "test-water"
	testLat, testLon = 30.0, -70.0
	kmPerDegree      = 111.32
)

func startWithDemoWaters(t testing.TB) *apitest.Server {
	t.Helper()
	server := apitest.Start(t)
	server.ImportWaters()
	return server
}

func startWithWater(t *testing.T, waterType contract.WaterType) *apitest.Server {
	t.Helper()
	server := apitest.Start(t)
	server.Exec(
		"INSERT INTO waters (id, name, type, state, lat, lon) VALUES ($1, 'Test', $2, 'FL', $3, $4)",
		testWaterID,
		waterType,
		testLat,
		testLon,
	)
	return server
}

// addGauge places a gauge north of the test water.
func addGauge(server *apitest.Server, id, siteType string, distanceKm float64) {
	server.Exec(
		"INSERT INTO gauges (id, name, site_type, state, lat, lon) VALUES ($1, $1, $2, 'FL', $3, $4)",
		id,
		siteType,
		testLat+distanceKm/kmPerDegree,
		testLon,
	)
}

// addStation places a station of table north of the test water.
func addStation(server *apitest.Server, table, id string, distanceKm float64) {
	server.Exec(
		"INSERT INTO "+table+" (id, name, state, lat, lon) VALUES ($1, $1, 'FL', $2, $3)",
		id,
		testLat+distanceKm/kmPerDegree,
		testLon,
	)
}

type row struct {
	gaugeID, parameterCode string
	value                  string // JSON
	age                    time.Duration
	qualifier              string
}

func stubLatestReadings(server *apitest.Server, rows ...row) {
	features := make([]string, len(rows))
	for index, row := range rows {
		features[index] = fmt.Sprintf(
			`{"properties": {"monitoring_location_id": %q, "time_series_id": %q, "parameter_code": %q, "value": %s, "time": %q, "qualifier": [%q]}}`,
			row.gaugeID,
			row.gaugeID+row.parameterCode,
			row.parameterCode,
			row.value,
			server.Clock.Now().Add(-row.age).Format(time.RFC3339),
			row.qualifier,
		)
	}
	server.USGS.StubResponse("latest-continuous", http.StatusOK, `{"features": [`+strings.Join(features, ",")+`]}`)
}

func requestBlock(server *apitest.Server, waterID string, block contract.ConditionsBlock) apitest.Response {
	return server.Guest().Get(fmt.Sprintf("/waters/%s/conditions?block=%s", waterID, block))
}

func getConditions(server *apitest.Server, waterID string) contract.Conditions {
	return apitest.Decode[contract.Conditions](server.Guest().Get("/waters/" + waterID + "/conditions"))
}

func getWater(server *apitest.Server, waterID string) *contract.WaterConditions {
	return apitest.Decode[contract.Conditions](requestBlock(server, waterID, contract.ConditionsBlockWater)).Water
}

func getWeather(server *apitest.Server, waterID string) *contract.WeatherConditions {
	return apitest.Decode[contract.Conditions](requestBlock(server, waterID, contract.ConditionsBlockWeather)).Weather
}

func getTides(server *apitest.Server, waterID string) *contract.TideConditions {
	return apitest.Decode[contract.Conditions](requestBlock(server, waterID, contract.ConditionsBlockTides)).Tides
}
