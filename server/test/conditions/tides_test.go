package conditions_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"weighpoint/server/dev/fake/fault"
	"weighpoint/server/internal/contract"
	"weighpoint/server/test/expect"
)

func TestWhichWatersHaveTides(t *testing.T) {
	t.Parallel()
	for _, testCase := range []struct {
		waterType  contract.WaterType
		distanceKm float64
		expected   bool
	}{
		{contract.WaterTypeBay, 49.5, true},
		{contract.WaterTypeBay, 50.5, false},
		{contract.WaterTypeInlet, 30, true},
		{contract.WaterTypeOcean, 30, true},
		{contract.WaterTypeRiver, 9.5, true},
		{contract.WaterTypeRiver, 10.5, false},
		{contract.WaterTypeLake, 1, false},
	} {
		t.Run(fmt.Sprintf("%s at %v km", testCase.waterType, testCase.distanceKm), func(t *testing.T) {
			t.Parallel()
			server := startWithWater(t, testCase.waterType)
			addStation(server, "tide_stations", knownStationID, testCase.distanceKm)

			expect.Equal(t, testCase.expected, len(getTides(server, testWaterID).Events) > 0)
		})
	}
}

func TestStationWithoutPredictionsYieldsToTheNext(t *testing.T) {
	t.Parallel()
	server := startWithWater(t, contract.WaterTypeBay)
	addStation(server, "tide_stations", "no-datum", 1)
	addStation(server, "tide_stations", knownStationID, 5)

	expect.Equal(t, knownStationID, getTides(server, testWaterID).Station.ID)
}

func TestErrorWithStatus200IsUnavailableAndNotCached(t *testing.T) {
	t.Parallel()
	server := startWithWater(t, contract.WaterTypeBay)
	addStation(server, "tide_stations", knownStationID, 5)
	server.COOPS.SetMode(fault.Failing)

	requestBlock(server, testWaterID, contract.ConditionsBlockTides).ExpectStatus(http.StatusServiceUnavailable)

	expect.Equal(t, 0, server.CountRows("conditions_snapshots"))
}

func TestTidesCoverAWeekAheadAfterALongOutage(t *testing.T) {
	t.Parallel()
	server := startWithWater(t, contract.WaterTypeBay)
	addStation(server, "tide_stations", knownStationID, 5)
	getTides(server, testWaterID)

	server.COOPS.SetMode(fault.Failing)
	server.Clock.Advance(13 * 24 * time.Hour)
	events := getTides(server, testWaterID).Events

	expect.Equal(t, true, server.Clock.Until(events[len(events)-1].Time) > 7*24*time.Hour)
}
