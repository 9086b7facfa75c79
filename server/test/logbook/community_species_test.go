package logbook_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

func newSharedTrip(server *apitest.Server, speciesNames ...string) contract.TripInput {
	trip := server.NewTrip(slices.Repeat([]float64{1}, len(speciesNames))...)
	trip.WaterID = insertWater(server, "lake")
	for index, name := range speciesNames {
		trip.Catches[index].Species, trip.Catches[index].IsPublic = name, true
	}
	return trip
}

func listCommunitySpecies(server *apitest.Server) []contract.CommunitySpecies {
	return apitest.Decode[contract.CommunitySpeciesList](server.Guest().Get("/waters/lake/species")).Species
}

func TestCommunitySpeciesIgnorePrivateCatches(t *testing.T) {
	server, user := startWithProUser(t)
	trip := newSharedTrip(server, "Crappie", "Walleye")
	trip.Catches[1].IsPublic = false
	user.SaveTrip(trip)

	expect.Equal(t, []contract.CommunitySpecies{{Name: "Crappie", CatchCount: 1}}, listCommunitySpecies(server))
}

func TestCommunitySpeciesCoverTwelveMonths(t *testing.T) {
	server, user := startWithProUser(t)
	user.SaveTrip(newSharedTrip(server, "Crappie"))

	server.Clock.Advance(364 * 24 * time.Hour)
	expect.Equal(t, 1, len(listCommunitySpecies(server)))

	server.Clock.Advance(2 * 24 * time.Hour)
	expect.Equal(t, 0, len(listCommunitySpecies(server)))
}

func TestCommunitySpeciesJoinSpellingsAndRankByCount(t *testing.T) {
	server, user := startWithProUser(t)
	user.SaveTrip(newSharedTrip(server, "Bluegill", "red  drum ", "Red drum", "Red drum"))

	expected := []contract.CommunitySpecies{{Name: "Red drum", CatchCount: 3}, {Name: "Bluegill", CatchCount: 1}}
	expect.Equal(t, expected, listCommunitySpecies(server))
}

func TestCommunitySpeciesListAtMostTen(t *testing.T) {
	server, user := startWithProUser(t)
	user.SaveTrip(newSharedTrip(server, strings.Fields("a b c d e f g h i j k")...))

	expect.Equal(t, 10, len(listCommunitySpecies(server)))
}

func TestCatchesLeaveAWaterWhenTheirTripMoves(t *testing.T) {
	server, user := startWithProUser(t)
	trip := newSharedTrip(server, "Crappie")
	user.SaveTrip(trip)

	trip.WaterID, trip.UpdatedAt = insertWater(server, "other"), advanceClock(server)
	user.SaveTrip(trip)

	expect.Equal(t, 0, len(listCommunitySpecies(server)))
}

func TestCommunitySpeciesOfAnUnknownWaterAreNotFound(t *testing.T) {
	t.Parallel()

	apitest.Start(t).Guest().Get("/waters/missing/species").ExpectStatus(http.StatusNotFound)
}
