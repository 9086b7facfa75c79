package logbook_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/expect"
)

func TestLaterRenameOfASpotWinsWhenItArrivesFirst(t *testing.T) {
	server, user := startWithProUser(t)
	earlier := server.NewSpot()
	later := earlier
	later.Name, later.UpdatedAt = "South ledge", advanceClock(server)

	user.SaveSpot(later)

	expect.Equal(t, "South ledge", user.SaveSpot(earlier).Name)
}

func TestSpotCountsItsTripsAndCatches(t *testing.T) {
	server, user := startWithProUser(t)
	spotID := user.SaveSpot(server.NewSpot()).ID
	for _, trip := range []contract.TripInput{server.NewTrip(1, 2, 3), server.NewTrip()} {
		trip.SpotID = &spotID
		user.SaveTrip(trip)
	}

	actual := listSpots(user)[0]

	expect.Equal(t, []int{2, 3}, []int{actual.TripCount, actual.CatchCount})
}

func TestDeletingASpotKeepsItsTrips(t *testing.T) {
	server, user := startWithProUser(t)
	trip := server.NewTrip(1)
	trip.SpotID = new(user.SaveSpot(server.NewSpot()).ID)
	user.SaveTrip(trip)

	user.Delete("/spots/" + trip.SpotID.String()).ExpectStatus(http.StatusNoContent)

	expect.Equal(t, nil, getTrip(user, trip).SpotID)
}

func TestTripAtASpotDeletedElsewhereIsAccepted(t *testing.T) {
	server, user := startWithProUser(t)
	trip := server.NewTrip(1)
	trip.SpotID = new(uuid.New())

	expect.Equal(t, nil, user.SaveTrip(trip).SpotID)
}

func TestRenameOlderThanTheDeletionOfItsSpotIsRefused(t *testing.T) {
	server, user := startWithProUser(t)
	spot := server.NewSpot()
	user.SaveSpot(spot)
	user.Delete(formatDeletionPath("/spots/"+spot.ID.String(), advanceClock(server))).ExpectStatus(http.StatusNoContent)

	user.Post("/spots", spot).ExpectStatus(http.StatusGone)
}

func TestBlankSpotNameIsRefused(t *testing.T) {
	server, user := startWithProUser(t)
	spot := server.NewSpot()
	spot.Name = " \t"

	user.Post("/spots", spot).ExpectFieldError("name")
}

func TestSpotPastTheLimitIsRefused(t *testing.T) {
	server, user := startWithProUser(t)
	server.Exec(`INSERT INTO spots (id, owner_id, name, lat, lon, created_at, updated_at)
		SELECT gen_random_uuid(), $1, 'Spot', 0, 0, $2, $2 FROM generate_series(1, 1999)`, user.ID, server.Clock.Now())
	user.SaveSpot(server.NewSpot())

	user.Post("/spots", server.NewSpot()).ExpectFieldError("id")
}
