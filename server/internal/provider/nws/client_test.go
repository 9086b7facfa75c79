package nws_test

import (
	"errors"
	"net/http"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"

	"weighpoint/server/internal/provider/nws"
	"weighpoint/server/internal/provider/providertest"
	"weighpoint/server/test/expect"
)

type response = providertest.Response

var (
	landGrid   = nws.Grid{HourlyPath: "/hourly", DataPath: "/data", StationsPath: "/stations"}
	marineGrid = nws.Grid{IsMarine: true, DataPath: "/data"}
	noon       = time.Date(2027, 5, 1, 12, 0, 0, 0, time.UTC)
)

func startClient(t *testing.T, responses ...response) (*nws.Client, *providertest.Server) {
	t.Helper()
	server := providertest.Start(t, responses...)
	return nws.NewClient(
		nws.Config{BaseURL: server.URL, UserAgent: "Weighpoint test"},
		clockwork.NewFakeClock(),
	), server
}

func formatHourlyForecast(updateTime, fields string) response {
	return response{Body: `{"properties": {"updateTime": "` + updateTime + `", "periods": [
		{"startTime": "2027-05-01T07:00:00-05:00", "endTime": "2027-05-01T08:00:00-05:00", ` + fields + `}]}}`}
}

func TestPointHasNoTrailingZeros(t *testing.T) {
	client, server := startClient(t, response{Body: `{"properties": {}}`})

	_, err := client.GetGrid(t.Context(), 34.5, -86)

	expect.NoError(t, err)
	expect.Equal(t, "/points/34.5,-86", server.ListRequests()[0].URL.Path)
}

func TestHourlyPeriodWithoutValuesIsUnknown(t *testing.T) {
	client, _ := startClient(
		t,
		formatHourlyForecast("2027-05-01T10:00:00Z", `"temperature": null, "windSpeed": "", "shortForecast": "Sunny"`),
	)

	actual, err := client.GetForecast(t.Context(), landGrid, noon)

	expect.NoError(t, err)
	expect.Equal(t, nws.Weather{Sky: "Sunny"}, actual)
}

func TestForecastDaysOldIsAnError(t *testing.T) {
	client, _ := startClient(t, formatHourlyForecast("2027-04-27T10:00:00Z", `"temperature": 60`))

	_, err := client.GetForecast(t.Context(), landGrid, noon)

	expect.Equal(t, true, err != nil)
}

func TestGridIntervalCanSpanDays(t *testing.T) {
	client, _ := startClient(t, response{Body: `{"properties": {"updateTime": "2027-05-01T10:00:00Z",
		"windSpeed": {"values": [{"validTime": "2027-04-30T08:00:00+00:00/P1DT6H", "value": 16.1}]}}}`})

	actual, err := client.GetForecast(t.Context(), marineGrid, noon)

	expect.NoError(t, err)
	expect.Equal(t, nws.Weather{WindMph: new(10.0)}, actual)
}

func TestUnknownGridAsksForNewLookup(t *testing.T) {
	client, _ := startClient(
		t,
		response{Status: http.StatusNotFound, Body: `{"type": "https://api.weather.gov/problems/InvalidGridpoint"}`},
	)

	_, err := client.GetForecast(t.Context(), landGrid, noon)

	expect.Equal(t, true, errors.Is(err, nws.ErrGridNotFound))
}

func TestRejectedObservationValueIsUnknown(t *testing.T) {
	client, _ := startClient(
		t,
		response{
			Body: `{"features": [{"properties": {"barometricPressure": {"value": 5000, "qualityControl": "X"}}}]}`,
		},
	)

	observations, err := client.ListObservations(t.Context(), "KAAA", noon, noon)

	expect.NoError(t, err)
	expect.Equal(t, nil, observations[0].PressureHpa)
}

func TestAlertTextIsUnwrapped(t *testing.T) {
	client, _ := startClient(
		t,
		response{
			Body: `{"features": [{"properties": {"status": "Actual", "description": "Strong\nwind.\n\nHigh\nwaves."}}]}`,
		},
	)

	alerts, err := client.ListAlerts(t.Context(), 34.5, -86)

	expect.NoError(t, err)
	expect.Equal(t, "Strong wind.\n\nHigh waves.", alerts[0].Description)
}
