package coops_test

import (
	"compress/gzip"
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"weighpoint/server/internal/provider/coops"
	"weighpoint/server/internal/provider/providertest"
	"weighpoint/server/test/expect"
)

func startSampleClient(t *testing.T, status int, name string) *coops.Client {
	t.Helper()
	return startClient(t, status, providertest.ReadSample(t, "coops/"+name))
}

func TestRecordedTides(t *testing.T) {
	type summary struct {
		Count  int
		Time   string
		IsHigh bool
		Height float64
	}
	for name, expected := range map[string]summary{
		"hilo_14_days_metric_gmt.json":     {54, "2026-10-14 02:30:00", false, -0.015},
		"hilo_local_time_dst_change.json":  {12, "2022-11-05 00:23:00", false, -0.141},
		"hilo_mayport_feet.json":           {6, "2026-09-20 02:05:00", false, 1.618},
		"hilo_reference_metric_gmt.json":   {8, "2015-01-01 03:40:00", false, 0.011},
		"hilo_subordinate_metric_gmt.json": {11, "2026-10-14 01:59:00", true, 0.218},
	} {
		t.Run(name, func(t *testing.T) {
			tides, err := startSampleClient(t, http.StatusOK, name).ListTides(t.Context(), "1", anyTime, anyTime)
			expect.NoError(t, err)
			expect.Equal(
				t,
				expected,
				summary{len(tides), tides[0].Time.Format(time.DateTime), tides[0].IsHigh, tides[0].HeightFt},
			)
		})
	}
}

func TestRecordedErrorsAreNeverTides(t *testing.T) {
	for name, status := range map[string]int{
		"error_200_no_data.json": 200, "error_200_no_predictions.json": 200, "error_gateway.json": 200,
		"error_400_no_mllw_great_lakes.json": 400, "error_400_plain_text.txt": 400, "error_400_range.json": 400,
		"error_400_station.json": 400, "error_400_supported_datums.json": 400,
	} {
		t.Run(name, func(t *testing.T) {
			_, err := startSampleClient(t, status, name).ListTides(t.Context(), "1", anyTime, anyTime)
			expect.Equal(t, true, err != nil)
		})
	}
}

func TestRecordedTemperatures(t *testing.T) {
	for name, expected := range map[string][]float64{
		"water_temperature_latest_fahrenheit.json": {84},
		"water_temperature_celsius.json":           {29.1, 29.1, 29.1}, // The request sets the unit.
		"error_200_no_data.json":                   nil,
	} {
		t.Run(name, func(t *testing.T) {
			temperatures, err := startSampleClient(
				t,
				http.StatusOK,
				name,
			).ListTemperatures(t.Context(), "1", anyTime, anyTime)
			expect.NoError(t, err)
			var actual []float64
			for _, temperature := range temperatures {
				actual = append(actual, temperature.TempF)
			}
			expect.Equal(t, expected, actual)
		})
	}
}

func TestRecordedStationLists(t *testing.T) {
	for name, expectedCount := range map[string]int{"stations_tidepredictions_62.json": 62, "stations_waterlevels_full.json": 301} {
		t.Run(name, func(t *testing.T) {
			stations, err := startSampleClient(t, http.StatusOK, name).ListTideStations(t.Context())
			expect.NoError(t, err)
			expect.Equal(t, expectedCount, len(stations))
		})
	}
}

func TestRecordedNationalStationList(t *testing.T) {
	reader, err := gzip.NewReader(
		strings.NewReader(providertest.ReadSample(t, "coops/stations_tidepredictions_full_2023.json.gz")),
	)
	expect.NoError(t, err)
	rows, err := io.ReadAll(reader)
	expect.NoError(t, err)

	stations, err := startClient(t, http.StatusOK, `{"stations": `+string(rows)+`}`).ListTideStations(t.Context())

	expect.NoError(t, err)
	expect.Equal(t, 3322, len(stations))
	expect.Equal(
		t,
		coops.Station{ID: "1610367", Name: "Nonopapa, Niihau Island", State: "HI", Lat: 21.87, Lon: -160.235},
		stations[0],
	)
}

func TestRecordedTemperatureStationsNeedAnActiveSensor(t *testing.T) {
	stations, err := startSampleClient(
		t,
		http.StatusOK,
		"stations_watertemp_sensors.json",
	).ListTemperatureStations(t.Context())

	expect.NoError(t, err)
	var actualIDs []string
	for _, station := range stations {
		actualIDs = append(actualIDs, station.ID)
	}
	expect.Equal(t, []string{"8723214", "9414863"}, actualIDs)
}
