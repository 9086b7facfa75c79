package logbook

import (
	"fmt"
	"strings"
	"time"
	_ "time/tzdata" // A minimal container image has no zone database.

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/problem"
)

const (
	maxCatchesPerTrip  = 500
	maxTripDuration    = 31 * 24 * time.Hour
	catchTimeTolerance = time.Hour
	// Admits a phone whose clock is wrong, and keeps a future catch from staying at the top of the feed.
	futureTolerance = 24 * time.Hour
	minTripYear     = 1900
)

func formatCatchField(index int, name string) string {
	return fmt.Sprintf("catches.%d.%s", index, name)
}

// validateTrip checks the rules that the contract cannot express. Catches are checked against the trip
// as the angler saw it, so that an edit of its times on another phone cannot lose them.
func validateTrip(trip contract.TripInput, now time.Time) error {
	var fields []contract.FieldError
	check := func(isValid bool, field, message string) {
		if !isValid {
			fields = append(fields, contract.FieldError{Field: field, Message: message})
		}
	}
	latestTime := now.Add(futureTolerance)

	check(trip.Start.Year() >= minTripYear, "start", "Check the year of this trip.")
	check(!trip.Start.After(latestTime), "start", "A trip can't start in the future.")
	check(trip.End.Sub(trip.Start) >= time.Millisecond, "end", "The trip must end after it starts.")
	check(trip.End.Sub(trip.Start) <= maxTripDuration, "end", "A trip can last at most 31 days.")
	check(isTimeZone(trip.TimeZone), "timeZone", "We don't know this time zone.")

	seenIDs := map[uuid.UUID]bool{}
	for index, catch := range trip.Catches {
		isDuringTrip := !catch.CaughtAt.Before(trip.Start.Add(-catchTimeTolerance)) &&
			!catch.CaughtAt.After(trip.End.Add(catchTimeTolerance))
		check(isDuringTrip, formatCatchField(index, "caughtAt"), "A catch must be within 1 hour of its trip.")
		check(!catch.CaughtAt.After(latestTime), formatCatchField(index, "caughtAt"), "A catch can't be in the future.")
		check(normalizeText(catch.Species) != "", formatCatchField(index, "species"), "Choose a species.")
		check(!seenIDs[catch.ID], formatCatchField(index, "id"), "This catch is listed twice.")
		seenIDs[catch.ID] = true
	}

	if len(fields) > 0 {
		return problem.InvalidFields(fields)
	}
	return nil
}

func isTimeZone(name string) bool {
	_, err := time.LoadLocation(name)
	// LoadLocation also accepts file names such as "Local" and "posixrules", which no phone can format.
	return err == nil && (name == "UTC" || name == "GMT" || strings.Contains(name, "/"))
}

// normalizeText trims text and collapses its white space, so that equal names group together.
func normalizeText(text string) string {
	return strings.Join(strings.Fields(text), " ")
}
