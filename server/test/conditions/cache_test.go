package conditions_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"weighpoint/server/dev/demodata"
	"weighpoint/server/dev/fake/fault"
	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

// coastalWaterID has a gauge, a marine forecast and a tide station.
const coastalWaterID = demodata.TampaBayID

func listInjectors(server *apitest.Server) map[contract.ConditionsBlock]*fault.Injector {
	return map[contract.ConditionsBlock]*fault.Injector{
		contract.ConditionsBlockWater:   server.USGS,
		contract.ConditionsBlockWeather: server.NWS,
		contract.ConditionsBlockTides:   server.COOPS,
	}
}

func startRecording(server *apitest.Server) {
	for _, injector := range listInjectors(server) {
		injector.StartRecording()
	}
}

func startWithShortTimeout(t *testing.T) *apitest.Server {
	t.Helper()
	server := apitest.StartWithOptions(t, apitest.Options{Environment: map[string]string{"CONDITIONS_TIMEOUT": "3s"}})
	server.ImportWaters()
	return server
}

func TestSimultaneousRequestsMakeOneCallPerResource(t *testing.T) {
	server := startWithDemoWaters(t)
	startRecording(server)

	var requests sync.WaitGroup
	for range 200 {
		requests.Go(func() {
			expect.Equal(t, []contract.ConditionsBlock{}, getConditions(server, coastalWaterID).UnavailableBlocks)
		})
	}
	requests.Wait()

	expect.Equal(t, 2, server.USGS.CountRequests("/"))  // latest readings, level history
	expect.Equal(t, 5, server.NWS.CountRequests("/"))   // grid, forecast, stations, observations, alerts
	expect.Equal(t, 1, server.COOPS.CountRequests("/")) // predictions
}

func TestAnotherProcessReadsTheSameCache(t *testing.T) {
	t.Parallel()
	first := startWithDemoWaters(t)
	expected := getConditions(first, coastalWaterID)
	second := apitest.StartWithOptions(t, apitest.Options{DatabaseURL: first.DatabaseURL, StartTime: first.Clock.Now()})
	for _, injector := range listInjectors(second) {
		injector.SetMode(fault.Failing)
	}

	expect.Equal(t, expected, getConditions(second, coastalWaterID))
}

func TestExpiredSnapshotIsFetchedAgain(t *testing.T) {
	t.Parallel()
	server := startWithDemoWaters(t)
	getWater(server, coastalWaterID)

	server.Clock.Advance(15 * time.Minute)

	expect.Equal(t, server.Clock.Now(), getWater(server, coastalWaterID).FetchedAt)
}

func TestFaultAffectsOnlyItsOwnBlock(t *testing.T) {
	t.Parallel()
	for _, mode := range []fault.Mode{fault.Slow, fault.Failing, fault.RateLimited, fault.Garbage} {
		for _, block := range []contract.ConditionsBlock{contract.ConditionsBlockWater, contract.ConditionsBlockWeather, contract.ConditionsBlockTides} {
			t.Run(fmt.Sprintf("%s %s", mode, block), func(t *testing.T) {
				t.Parallel()
				server := startWithShortTimeout(t)
				listInjectors(server)[block].SetMode(mode)

				expect.Equal(
					t,
					[]contract.ConditionsBlock{block},
					getConditions(server, coastalWaterID).UnavailableBlocks,
				)
			})
		}
	}
}

func TestFaultServesLastSnapshotWithItsAge(t *testing.T) {
	t.Parallel()
	for _, mode := range []fault.Mode{fault.Slow, fault.Failing} {
		t.Run(string(mode), func(t *testing.T) {
			t.Parallel()
			server := startWithShortTimeout(t)
			expected := getWater(server, coastalWaterID)
			expected.IsFallback = true

			server.USGS.SetMode(mode)
			server.Clock.Advance(3 * time.Hour)

			expect.Equal(t, expected, getWater(server, coastalWaterID))
		})
	}
}

func TestLateAnswerServesTheNextRequest(t *testing.T) {
	t.Parallel()
	server := startWithShortTimeout(t)
	server.COOPS.StartRecording()
	server.COOPS.SetMode(fault.Slow)
	requestBlock(server, coastalWaterID, contract.ConditionsBlockTides).ExpectStatus(http.StatusServiceUnavailable)

	server.COOPS.SetMode(fault.Healthy)
	getTides(server, coastalWaterID)

	expect.Equal(t, 1, server.COOPS.CountRequests("predictions"))
}
