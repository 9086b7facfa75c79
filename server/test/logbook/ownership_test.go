package logbook_test

import (
	"testing"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

func TestReusedCatchIDCannotTakeAnotherUsersCatch(t *testing.T) {
	server, user := startWithProUser(t)
	trip := server.NewTrip(1)
	expected := user.SaveTrip(trip)
	otherTrip := server.NewTrip(9)
	otherTrip.Catches[0].ID = trip.Catches[0].ID

	server.CreateProUser().Post("/trips", otherTrip).ExpectFieldError("catches.0.id")

	expect.Equal(t, expected, getTrip(user, trip))
}

func TestDeletionCannotReachAnotherUsersCatch(t *testing.T) {
	server, user := startWithProUser(t)
	trip := server.NewTrip(1)
	expected := user.SaveTrip(trip)
	otherTrip := server.NewTrip()
	otherTrip.DeletedCatches = []contract.CatchDeletion{{ID: trip.Catches[0].ID, DeletedAt: advanceClock(server)}}

	server.CreateProUser().SaveTrip(otherTrip)

	expect.Equal(t, expected, getTrip(user, trip))
}

func TestTripCannotRevealAnotherUsersSpot(t *testing.T) {
	server, user := startWithProUser(t)
	trip := server.NewTrip()
	trip.SpotID = new(server.CreateProUser().SaveSpot(server.NewSpot()).ID)

	expect.Equal(t, nil, user.SaveTrip(trip).SpotName)
}

func TestListsHoldOnlyTheCallersRecords(t *testing.T) {
	server, user := startWithProUser(t)
	otherUser := server.CreateProUser()
	otherUser.SaveTrip(server.NewTrip(1))
	otherUser.SaveSpot(server.NewSpot())

	expect.Equal(t, []contract.Trip{}, apitest.Decode[contract.TripPage](user.Get("/trips")).Trips)
	expect.Equal(t, []contract.Spot{}, listSpots(user))
	expect.Equal(t, contract.LogbookSummary{}, getSummary(user))
}

func TestCommunityCopyOfACatchHasRoundedCoordinates(t *testing.T) {
	server, user := startWithProUser(t)
	user.SaveTrip(server.NewTrip(1))

	var lat, lon float64
	expect.NoError(
		t,
		server.Pool.QueryRow(t.Context(), "SELECT rounded_lat, rounded_lon FROM catches").Scan(&lat, &lon),
	)

	expect.Equal(t, []float64{34.54, -86.12}, []float64{lat, lon})
}
