package logbook_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

func TestWaterTemperatureKeepsItsDecimalAcrossSaves(t *testing.T) {
	server, user := startWithProUser(t)
	trip := server.NewTrip()
	trip.Conditions = newConditions(58.7)
	trip.Conditions, trip.UpdatedAt = user.SaveTrip(trip).Conditions, advanceClock(server)

	expect.Equal(t, 58.7, *user.SaveTrip(trip).Conditions.WaterTempF)
}

func TestWeightsInOuncesAreStoredExactly(t *testing.T) {
	server, user := startWithProUser(t)
	expect.Equal(t, []float64{0.75, 3.0625}, listWeights(user.SaveTrip(server.NewTrip(0.75, 3.0625))))
}

func TestTripNamesItsSpotAndWater(t *testing.T) {
	server, user := startWithProUser(t)
	trip := server.NewTrip()
	trip.SpotID, trip.WaterID = new(user.SaveSpot(server.NewSpot()).ID), insertWater(server, "lake")

	actual := user.SaveTrip(trip)

	expect.Equal(t, []string{"North ledge", "Test Lake"}, []string{*actual.SpotName, *actual.WaterName})
}

func TestCatchesFollowAnEditOfTheWaterTemperature(t *testing.T) {
	server, user := startWithProUser(t)
	trip := server.NewTrip(2)
	user.SaveTrip(trip)
	trip.Conditions, trip.UpdatedAt, trip.Catches = newConditions(61), advanceClock(server), []contract.CatchInput{}

	expect.Equal(t, new(61.0), user.SaveTrip(trip).Catches[0].WaterTempF)
}

func TestReplayOfALostResponseChangesNothing(t *testing.T) {
	server, user := startWithProUser(t)
	trip := server.NewTrip(2)
	// A future version would be clamped to a later time, and win, if the replay were applied.
	trip.UpdatedAt = server.Clock.Now().Add(time.Hour)
	phone := user.WithHeader("Idempotency-Key", uuid.NewString())
	phone.SaveTrip(trip)
	edit := copyTrip(trip)
	edit.Notes, edit.UpdatedAt = "edited", advanceClock(server)
	expected := user.SaveTrip(edit)

	advanceClock(server)
	phone.SaveTrip(trip)

	expect.Equal(t, expected, getTrip(user, trip))
}

func TestDeletingATripLowersTheTotals(t *testing.T) {
	server, user := startWithProUser(t)
	user.SaveTrip(server.NewTrip(2))
	trip := user.SaveTrip(server.NewTrip(3, 4))

	user.Delete("/trips/" + trip.ID.String()).ExpectStatus(http.StatusNoContent)

	expect.Equal(t, contract.LogbookSummary{TripCount: 1, CatchCount: 1, BestWeightLb: new(2.0)}, getSummary(user))
}

func TestPagesListEveryTripOnceNewestFirst(t *testing.T) {
	server, user := startWithProUser(t)
	var expected []uuid.UUID
	for index := range 5 {
		trip := server.NewTrip()
		trip.Start = trip.Start.AddDate(0, 0, -index)
		expected = append(expected, user.SaveTrip(trip).ID)
	}

	var actual []uuid.UUID
	for path := "/trips?limit=2"; path != ""; {
		page := apitest.Decode[contract.TripPage](user.Get(path))
		for _, trip := range page.Trips {
			actual = append(actual, trip.ID)
		}
		if path = ""; page.NextCursor != nil {
			path = "/trips?limit=2&cursor=" + *page.NextCursor
		}
	}

	expect.Equal(t, expected, actual)
}

func TestPageEndsEarlyAfterAThousandCatches(t *testing.T) {
	server, user := startWithProUser(t)
	for range 3 {
		user.SaveTrip(server.NewTrip(slices.Repeat([]float64{1}, 500)...))
	}

	firstPage := apitest.Decode[contract.TripPage](user.Get("/trips"))
	secondPage := apitest.Decode[contract.TripPage](user.Get("/trips?cursor=" + *firstPage.NextCursor))

	expect.Equal(t, []int{2, 1}, []int{len(firstPage.Trips), len(secondPage.Trips)})
}

func TestLapsedUserStillReadsTrips(t *testing.T) {
	server, user := startWithProUser(t)
	user.SaveTrip(server.NewTrip(2))

	server.LapsePro(user)

	expect.Equal(t, 1, len(apitest.Decode[contract.TripPage](user.Get("/trips")).Trips))
}
