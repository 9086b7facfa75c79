package conditions_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp/cmpopts"

	"weighpoint/server/dev/demodata"
	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

const potomacPath = "/conditions?lat=38.949778&lon=-77.127639&waterId=" + demodata.PotomacReachID

var saturdayMorning = time.Date(2027, 5, 1, 10, 0, 0, 0, time.UTC)

func getPastConditions(server *apitest.Server, observedAt time.Time) contract.Conditions {
	return apitest.Decode[contract.Conditions](
		server.Guest().Get(potomacPath + "&observedAt=" + observedAt.Format(time.RFC3339)),
	)
}

func TestPastTimeGivesThatTimesValues(t *testing.T) {
	t.Parallel()
	server := apitest.StartWithOptions(t, apitest.Options{StartTime: saturdayMorning.Add(12 * time.Minute)})
	server.ImportWaters()
	expected := getConditions(server, demodata.PotomacReachID)

	server.Clock.Advance(50 * time.Hour)
	actual := getPastConditions(server, saturdayMorning)

	expect.Equal(
		t,
		expected.Water,
		actual.Water,
		cmpopts.IgnoreFields(contract.WaterConditions{}, "FetchedAt", "LevelHistory", "LevelTrend"),
	)
	expect.Equal(t, expected.Weather.PressureHpa, actual.Weather.PressureHpa)
}

func TestWeatherOlderThanProviderHistoryIsBlank(t *testing.T) {
	t.Parallel()
	server := startWithDemoWaters(t)

	actual := getPastConditions(server, server.Clock.Now().AddDate(0, -1, 0)).Weather

	expect.Equal(t, &contract.WeatherConditions{FetchedAt: server.Clock.Now()}, actual)
}

func TestFutureTimeIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)

	server.Guest().
		Get("/conditions?lat=30&lon=-70&observedAt=" + server.Clock.Now().Add(time.Hour).Format(time.RFC3339)).
		ExpectFieldError("observedAt")
}

func TestPointFollowsTheTypeOfItsWater(t *testing.T) {
	t.Parallel()
	server := startWithWater(t, contract.WaterTypeLake)
	addStation(server, "tide_stations", knownStationID, 1)

	response := server.Guest().
		Get(fmt.Sprintf("/conditions?block=tides&lat=%v&lon=%v&waterId=%s", testLat, testLon, testWaterID))

	expect.Equal(t, nil, apitest.Decode[contract.Conditions](response).Tides.Station)
}

func TestExactCoordinatesReachNeitherProviderNorCache(t *testing.T) {
	t.Parallel()
	server := startWithDemoWaters(t)
	server.NWS.StartRecording()

	server.Guest().Get(potomacPath)

	expect.Equal(t, 1, server.NWS.CountRequests("/points/38.95,-77.13"))
	expect.Equal(
		t,
		0,
		server.NWS.CountRequests("38.949")+server.CountRows("conditions_snapshots WHERE key LIKE '%38.949%'"),
	)
}
