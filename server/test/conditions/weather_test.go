package conditions_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"weighpoint/server/dev/demodata"
	"weighpoint/server/dev/fake/fault"
	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

// stubAlerts makes events active for the next hour.
func stubAlerts(server *apitest.Server, events ...string) {
	features := make([]string, len(events))
	for index, event := range events {
		features[index] = fmt.Sprintf(
			`{"properties": {"status": "Actual", "event": %q, "ends": %q}}`,
			event,
			server.Clock.Now().Add(time.Hour).Format(time.RFC3339),
		)
	}
	server.NWS.StubResponse("/alerts/", http.StatusOK, `{"features": [`+strings.Join(features, ",")+`]}`)
}

func TestWeatherIsCompleteOnLandAndOnMarineCells(t *testing.T) {
	t.Parallel()
	server := startWithDemoWaters(t)
	for _, waterID := range []string{demodata.GuntersvilleID, demodata.ChesapeakeBayID} {
		weather := getWeather(server, waterID)
		if weather.AirTempF == nil || weather.WindMph == nil || weather.SkyKind == nil || weather.PressureTrend == nil {
			t.Errorf("%s: expected temperature, wind, sky and pressure trend, actual %+v", waterID, weather)
		}
	}
}

func TestWeatherBeyondTheGridHasNoValues(t *testing.T) {
	t.Parallel()
	server := startWithWater(t, contract.WaterTypeOcean)
	server.NWS.StubResponse("/points/", http.StatusOK, `{"properties": {"type": "marine", "forecastGridData": null}}`)
	stubAlerts(server)

	expected := &contract.WeatherConditions{FetchedAt: server.Clock.Now(), Alerts: &[]contract.WeatherAlert{}}
	expect.Equal(t, expected, getWeather(server, testWaterID))
}

func TestAlertsComeMostSevereFirstAndOnce(t *testing.T) {
	t.Parallel()
	server := startWithWater(t, contract.WaterTypeBay)
	stubAlerts(server, "Small Craft Advisory", "Gale Watch", "Small Craft Advisory", "Special Marine Warning")

	var actual []string
	for _, alert := range *getWeather(server, testWaterID).Alerts {
		actual = append(actual, alert.Event)
	}

	expect.Equal(t, []string{"Special Marine Warning", "Gale Watch", "Small Craft Advisory"}, actual)
}

func TestFailedAlertCheckIsNotReportedAsNoAlerts(t *testing.T) {
	t.Parallel()
	server := startWithWater(t, contract.WaterTypeLake)
	server.NWS.StubResponse("/alerts/", http.StatusServiceUnavailable, "")

	expect.Equal(t, nil, getWeather(server, testWaterID).Alerts)
}

func TestFallbackOmitsEndedAlerts(t *testing.T) {
	t.Parallel()
	server := startWithWater(t, contract.WaterTypeLake)
	stubAlerts(server, "Lake Wind Advisory")
	getWeather(server, testWaterID)

	server.NWS.SetMode(fault.Failing)
	server.Clock.Advance(2 * time.Hour)

	expect.Equal(t, &[]contract.WeatherAlert{}, getWeather(server, testWaterID).Alerts)
}

func TestPressureComesFromNextStation(t *testing.T) {
	t.Parallel()
	for name, status := range map[string]int{"nearest is silent": http.StatusOK, "nearest fails": http.StatusInternalServerError} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := startWithWater(t, contract.WaterTypeLake)
			server.NWS.StubResponse(
				"/stations?",
				http.StatusOK,
				`{"features": [{"properties": {"stationIdentifier": "NEAREST"}}, {"properties": {"stationIdentifier": "30.10,-70.00"}}]}`,
			)
			server.NWS.StubResponse("/stations/NEAREST/", status, `{"features": []}`)

			expect.Equal(t, true, getWeather(server, testWaterID).PressureTrend != nil)
		})
	}
}

func TestRedrawnGridIsLookedUpAgain(t *testing.T) {
	t.Parallel()
	server := startWithWater(t, contract.WaterTypeLake)
	server.Exec(
		`INSERT INTO conditions_snapshots VALUES ('weatherGrid', '30.00,-70.00', '{"HourlyPath": "/old", "DataPath": "/old"}', $1)`,
		server.Clock.Now(),
	)

	expect.Equal(t, true, getWeather(server, testWaterID).AirTempF != nil)
}
