package nws_test

import (
	"testing"
	"time"

	"weighpoint/server/internal/provider/nws"
	"weighpoint/server/internal/provider/providertest"
	"weighpoint/server/test/expect"
)

func readSample(t *testing.T, status int, name string) response {
	t.Helper()
	return response{Status: status, Body: providertest.ReadSample(t, "nws/"+name+".json")}
}

func parseTime(t *testing.T, text string) time.Time {
	t.Helper()
	parsed, err := time.Parse(time.RFC3339, text)
	expect.NoError(t, err)
	return parsed
}

func TestRecordedPoints(t *testing.T) {
	const gridPath = "/gridpoints/JAX/25,45"
	for _, testCase := range []struct {
		name     string
		status   int
		expected nws.Grid
	}{
		{"points_land", 200, nws.Grid{HourlyPath: gridPath + "/forecast/hourly", DataPath: gridPath, StationsPath: gridPath + "/stations"}},
		{"points_offshore_null_links", 200, nws.Grid{}},
		{"error_404_invalid_point", 404, nws.Grid{}},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			client, _ := startClient(t, readSample(t, testCase.status, testCase.name))
			actual, err := client.GetGrid(t.Context(), 0, 0)
			expect.NoError(t, err)
			expect.Equal(t, testCase.expected, actual)
		})
	}
}

func TestRecordedHourlyForecasts(t *testing.T) {
	for _, testCase := range []struct {
		name, forecastTime string
		expected           nws.Weather
	}{
		{"forecast_hourly", "2026-09-19T05:30:00Z", nws.Weather{AirTempF: new(75.0), WindMph: new(1.0), WindDirection: "E", Sky: "Mostly Clear"}},
		{"forecast_hourly_feature_flags", "2026-09-02T07:30:00Z", nws.Weather{AirTempF: new(79.0), WindMph: new(10.0), WindDirection: "S", Sky: "Partly Cloudy"}},
		{"forecast_12h_wind_ranges", "2026-09-19T12:00:00Z", nws.Weather{
			AirTempF: new(93.0), WindMph: new(4.0), WindDirection: "NE", Sky: "Sunny then Slight Chance Showers And Thunderstorms",
		}},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			client, _ := startClient(t, readSample(t, 200, testCase.name))
			actual, err := client.GetForecast(t.Context(), landGrid, parseTime(t, testCase.forecastTime))
			expect.NoError(t, err)
			expect.Equal(t, testCase.expected, actual)
		})
	}
}

func TestRecordedMarineRefusalLeadsToGridData(t *testing.T) {
	client, _ := startClient(
		t,
		readSample(t, 404, "error_404_marine_forecast"),
		readSample(t, 200, "gridpoint_coastal_with_waves"),
	)

	actual, err := client.GetForecast(t.Context(), landGrid, parseTime(t, "2026-12-04T12:30:00Z"))

	expect.NoError(t, err)
	expect.Equal(
		t,
		nws.Weather{AirTempF: new(82.0), WindMph: new(15.0), WindDirection: "E", Sky: "scattered rain showers"},
		actual,
	)
}

func TestRecordedExpiredGridIsAnError(t *testing.T) {
	client, _ := startClient(t, readSample(t, 503, "error_503_grid_expired"))

	_, err := client.GetForecast(t.Context(), landGrid, noon)

	expect.Equal(t, true, err != nil)
}

func TestRecordedStations(t *testing.T) {
	client, _ := startClient(t, readSample(t, 200, "gridpoint_stations"))

	actual, err := client.ListStationIDs(t.Context(), landGrid, 3)

	expect.NoError(t, err)
	expect.Equal(t, []string{"KMYZ", "KCNK", "KHJH"}, actual)
}

func TestRecordedObservations(t *testing.T) {
	for name, expected := range map[string]nws.Observation{
		"observations_five_minute": {
			Time: parseTime(t, "2026-09-02T07:30:00Z"), PressureHpa: new(1013.5461),
			Weather: nws.Weather{AirTempF: new(73.4), WindMph: new(15.0), WindDirection: "S", Sky: "Clear"},
		},
		"observations_six_hours": {
			Time: parseTime(t, "2026-11-20T21:54:00Z"), PressureHpa: new(1026.4),
			Weather: nws.Weather{AirTempF: new(55.9), WindMph: new(5.0), WindDirection: "NW", Sky: "Partly Cloudy"},
		},
	} {
		t.Run(name, func(t *testing.T) {
			client, _ := startClient(t, readSample(t, 200, name))
			observations, err := client.ListObservations(t.Context(), "KAAA", noon, noon)
			expect.NoError(t, err)
			expect.Equal(t, expected, observations[0])
		})
	}
}

func TestRecordedAlerts(t *testing.T) {
	for _, testCase := range []struct {
		name     string
		status   int
		expected []string
	}{
		{"alerts_coastal_flood", 200, []string{"Coastal Flood Warning", "Wind Advisory"}},
		{"alerts_with_test_message", 200, []string{"Special Weather Statement", "Special Weather Statement", "Severe Thunderstorm Warning"}},
		{"alerts_empty", 200, nil},
		{"error_400_alert_point_out_of_bounds", 400, nil},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			client, _ := startClient(t, readSample(t, testCase.status, testCase.name))
			alerts, err := client.ListAlerts(t.Context(), 0, 0)
			expect.NoError(t, err)
			var actual []string
			for _, alert := range alerts {
				actual = append(actual, alert.Event)
			}
			expect.Equal(t, testCase.expected, actual)
		})
	}
}
