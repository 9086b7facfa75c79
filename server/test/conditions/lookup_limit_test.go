package conditions_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

// startWithLookupLimit has a gauge near every point of lookUpPoint. An empty limit is the default.
func startWithLookupLimit(t *testing.T, limit string) *apitest.Server {
	t.Helper()
	t.Parallel()
	server := apitest.StartWithOptions(
		t,
		apitest.Options{Environment: map[string]string{"CONDITIONS_LOOKUPS_PER_HOUR": limit}},
	)
	addGauge(server, "USGS-1", "ST", 0)
	stubLatestReadings(server)
	return server
}

// lookUpPoint asks for one point of a grid 0.01° apart.
func lookUpPoint(client *apitest.Client, index int) apitest.Response {
	lat, lon := testLat+float64(index/21-10)/100, testLon+float64(index%21-10)/100
	return client.Get(fmt.Sprintf("/conditions?block=water&lat=%.2f&lon=%.2f", lat, lon))
}

func TestOneAddressGets400UncachedLookupsAnHour(t *testing.T) {
	server := startWithLookupLimit(t, "")
	server.USGS.StartRecording()
	for index := range 400 {
		lookUpPoint(server.Guest(), index).ExpectStatus(http.StatusOK)
	}

	lookUpPoint(server.Guest(), 400).ExpectStatus(http.StatusTooManyRequests)

	expect.Equal(t, 400, server.USGS.CountRequests(""))
}

func TestCachedLookupIsServedPastTheLimit(t *testing.T) {
	server := startWithLookupLimit(t, "1")
	lookUpPoint(server.Guest(), 0)

	lookUpPoint(server.Guest(), 0).ExpectStatus(http.StatusOK)
}

func TestSignedInUserIsNotLimitedByGuestsAtTheSameAddress(t *testing.T) {
	server := startWithLookupLimit(t, "1")
	lookUpPoint(server.Guest(), 0)

	lookUpPoint(server.CreateFreeUser().Client, 1).ExpectStatus(http.StatusOK)
}

func TestLookupLimitEndsWithTime(t *testing.T) {
	server := startWithLookupLimit(t, "1")
	lookUpPoint(server.Guest(), 0)

	server.Clock.Advance(time.Hour + time.Second)

	lookUpPoint(server.Guest(), 1).ExpectStatus(http.StatusOK)
}
