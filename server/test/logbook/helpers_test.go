package logbook_test

import (
	"net/url"
	"slices"
	"testing"
	"time"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
)

func startWithProUser(t *testing.T) (*apitest.Server, apitest.User) {
	t.Helper()
	t.Parallel()
	server := apitest.Start(t)
	return server, server.CreateProUser()
}

func insertWater(server *apitest.Server, id string) *string {
	server.Exec(
		"INSERT INTO waters (id, name, type, state, lat, lon) VALUES ($1, 'Test Lake', 'lake', 'AL', 34.5, -86.1)",
		id,
	)
	return &id
}

// advanceClock moves the server's clock by a minute and returns the new time, as a version for an edit.
func advanceClock(server *apitest.Server) time.Time {
	server.Clock.Advance(time.Minute)
	return server.Clock.Now()
}

// copyTrip returns the same trip as a second phone would hold it.
func copyTrip(trip contract.TripInput) contract.TripInput {
	trip.Catches = slices.Clone(trip.Catches)
	return trip
}

func newConditions(waterTempF float64) *contract.TripConditions {
	return &contract.TripConditions{
		WaterTempF:  &waterTempF,
		Solunar:     []contract.TripSolunarWindow{},
		GoldenHours: []contract.TripGoldenHour{},
		Tides:       []contract.TideEvent{},
	}
}

func formatDeletionPath(path string, deletedAt time.Time) string {
	return path + "?deletedAt=" + url.QueryEscape(deletedAt.Format(time.RFC3339Nano))
}

func listWeights(trip contract.Trip) []float64 {
	weights := []float64{}
	for _, catch := range trip.Catches {
		weights = append(weights, *catch.WeightLb)
	}
	slices.Sort(weights)
	return weights
}

func getTrip(user apitest.User, trip contract.TripInput) contract.Trip {
	return apitest.Decode[contract.Trip](user.Get("/trips/" + trip.ID.String()))
}

func getSummary(user apitest.User) contract.LogbookSummary {
	return apitest.Decode[contract.LogbookSummary](user.Get("/logbook/summary"))
}

func listSpots(user apitest.User) []contract.Spot {
	return apitest.Decode[contract.SpotList](user.Get("/spots")).Spots
}
