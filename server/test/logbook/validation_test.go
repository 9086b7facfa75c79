package logbook_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/expect"
)

func TestInvalidTripNamesTheField(t *testing.T) {
	server, user := startWithProUser(t)
	for _, testCase := range []struct {
		name, field string
		edit        func(*contract.TripInput)
	}{
		{"end at start", "end", func(trip *contract.TripInput) { trip.End = trip.Start }},
		{"longer than 31 days", "end", func(trip *contract.TripInput) { trip.Start = trip.End.Add(-31*24*time.Hour - time.Second) }},
		{"start next week", "start", func(trip *contract.TripInput) { trip.Start = trip.Start.AddDate(0, 0, 7) }},
		{"start in year 1", "start", func(trip *contract.TripInput) { trip.Start = time.Time{} }},
		{"unknown time zone", "timeZone", func(trip *contract.TripInput) { trip.TimeZone = "America/Atlantis" }},
		{"server's local time zone", "timeZone", func(trip *contract.TripInput) { trip.TimeZone = "Local" }},
		{"unknown water", "waterId", func(trip *contract.TripInput) { trip.WaterID = new("missing") }},
		{"501 characters of notes", "notes", func(trip *contract.TripInput) { trip.Notes = strings.Repeat("é", 501) }},
		{"boiling water", "conditions.waterTempF", func(trip *contract.TripInput) { trip.Conditions = newConditions(212) }},
		{"blank species", "catches.0.species", func(trip *contract.TripInput) { trip.Catches[0].Species = "  " }},
		{"zero weight", "catches.0.weightLb", func(trip *contract.TripInput) { trip.Catches[0].WeightLb = new(0.0) }},
		{"repeated catch", "catches.1.id", func(trip *contract.TripInput) { trip.Catches[1].ID = trip.Catches[0].ID }},
		{"catch too early", "catches.0.caughtAt", func(trip *contract.TripInput) { trip.Catches[0].CaughtAt = trip.Start.Add(-61 * time.Minute) }},
		{"catch too late", "catches.1.caughtAt", func(trip *contract.TripInput) { trip.Catches[1].CaughtAt = trip.End.Add(61 * time.Minute) }},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			trip := server.NewTrip(1, 2)
			testCase.edit(&trip)

			user.InTest(t).Post("/trips", trip).ExpectFieldError(testCase.field)
		})
	}
}

func TestCatchesExactlyOneHourOutsideTheTripAreAccepted(t *testing.T) {
	server, user := startWithProUser(t)
	trip := server.NewTrip(1, 2)
	trip.Catches[0].CaughtAt, trip.Catches[1].CaughtAt = trip.Start.Add(-time.Hour), trip.End.Add(time.Hour)

	user.Post("/trips", trip).ExpectStatus(http.StatusOK)
}

func TestCatchLimitCountsTheStoredCatches(t *testing.T) {
	server, user := startWithProUser(t)
	trip := server.NewTrip(slices.Repeat([]float64{1}, 500)...)
	user.SaveTrip(trip)
	trip.Catches = server.NewTrip(2).Catches

	expect.Equal(t, "A trip can hold at most 500 catches.", user.Post("/trips", trip).ExpectFieldError("catches"))
	expect.Equal(t, 500, getSummary(user).CatchCount)
}

func TestNULCharacterInACatchIsRefused(t *testing.T) {
	server, user := startWithProUser(t)
	trip := server.NewTrip(1)
	trip.Catches[0].Species = "bass\x00"

	user.Post("/trips", trip).ExpectStatus(http.StatusUnprocessableEntity)
}
