package usgs_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/jonboulle/clockwork"

	"weighpoint/server/internal/provider/providertest"
	"weighpoint/server/internal/provider/usgs"
	"weighpoint/server/test/expect"
)

type response = providertest.Response

func startClient(t *testing.T, responses ...response) (*usgs.Client, *providertest.Server) {
	t.Helper()
	server := providertest.Start(t, responses...)
	return usgs.NewClient(usgs.Config{BaseURL: server.URL, APIKey: "test-key"}, clockwork.NewFakeClock()), server
}

func listReadings(t *testing.T, responses ...response) ([]usgs.Reading, error) {
	t.Helper()
	client, _ := startClient(t, responses...)
	return client.ListLatestReadings(t.Context(), []string{"USGS-1"})
}

func formatPage(nextQuery string) response {
	return response{
		Body: fmt.Sprintf(
			`{"features": [{"properties": {"value": "1"}}], "links": [{"rel": "next", "href": "/items?%s"}]}`,
			nextQuery,
		),
	}
}

func TestReadingValues(t *testing.T) {
	for _, testCase := range []struct {
		name, properties string
		expected         []usgs.Reading
	}{
		{"Celsius becomes Fahrenheit", `"parameter_code": "00010", "value": "14.8"`, []usgs.Reading{{Quantity: usgs.TemperatureF, Value: new(58.6)}}},
		{"negative flow is kept", `"parameter_code": "00060", "value": "-42"`, []usgs.Reading{{Quantity: usgs.FlowCfs, Value: new(-42.0)}}},
		{"ice has no value", `"parameter_code": "00060", "value": null, "qualifier": ["ICE"]`, []usgs.Reading{{Quantity: usgs.FlowCfs}}},
		{"the legacy sentinel is no value", `"parameter_code": "00065", "value": "-999999"`, []usgs.Reading{{Quantity: usgs.GaugeHeightFt}}},
		{"a discontinued series is dropped", `"parameter_code": "00065", "value": null, "qualifier": ["DISCONTINUED"]`, []usgs.Reading{}},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			actual, err := listReadings(
				t,
				response{Body: `{"features": [{"properties": {` + testCase.properties + `}}]}`},
			)
			expect.NoError(t, err)
			expect.Equal(t, testCase.expected, actual)
		})
	}
}

func TestPagingStopsAtNextLinkWithoutCursor(t *testing.T) {
	readings, err := listReadings(t, formatPage("cursor=a"), formatPage("offset=2"))

	expect.NoError(t, err)
	expect.Equal(t, 2, len(readings))
}

func TestEndlessPagingIsAnError(t *testing.T) {
	_, err := listReadings(t, formatPage("cursor=a"))

	expect.Equal(t, true, err != nil)
}

func TestLaterPagesCarryCursorAndKey(t *testing.T) {
	client, server := startClient(t, formatPage("cursor=a"), formatPage(""))

	_, err := client.ListSeriesReadings(t.Context(), "series", time.Time{}, time.Time{})

	expect.NoError(t, err)
	request := server.ListRequests()[1]
	expect.Equal(
		t,
		[]string{"a", "test-key"},
		[]string{request.URL.Query().Get("cursor"), request.Header.Get("X-Api-Key")},
	)
}

func TestJSONWithoutFeaturesIsAnError(t *testing.T) {
	_, err := listReadings(t, response{Body: `{"message": "maintenance"}`})

	expect.Equal(t, true, err != nil)
}

func TestLastQuarterOfQuotaIsNotSpare(t *testing.T) {
	header := http.Header{"X-Ratelimit-Limit": {"1000"}, "X-Ratelimit-Remaining": {"249"}}
	client, _ := startClient(t, response{Header: header, Body: `{"features": []}`})

	_, err := client.ListLatestReadings(t.Context(), []string{"USGS-1"})

	expect.NoError(t, err)
	expect.Equal(t, false, client.HasSpareQuota())
}

func TestSitesOmitWells(t *testing.T) {
	client, _ := startClient(
		t,
		response{
			Body: `{"features": [{"properties": {"site_type_code": "GW"}, "geometry": {"coordinates": [-90, 40]}}]}`,
		},
	)

	sites, err := client.ListSites(t.Context())

	expect.NoError(t, err)
	expect.Equal(t, 0, len(sites))
}
