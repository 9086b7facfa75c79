// Package insight computes statistics over one angler's trips. It is pure; docs/insights.md states its rules.
package insight

import (
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/weight"
)

const (
	requiredTripCount = 5
	maxListedGroups   = 100
)

// Trip is a logged trip with its catches.
type Trip struct {
	ID         uuid.UUID
	Start, End time.Time
	Location   *time.Location
	Conditions Conditions
	Catches    []Catch
}

// Conditions is the part of a trip's stored conditions that insights use. A zero field is unknown.
type Conditions struct {
	PressureTrend string
	MoonPhase     string
	WaterTempF    float64
	Solunar       []contract.TripSolunarWindow
}

// Catch is one fish. A zero Weight or Bait was not logged.
type Catch struct {
	Species  string
	Weight   weight.Weight
	CaughtAt time.Time
	Bait     string
}

// Filter narrows the report. A zero field admits everything.
type Filter struct {
	Year    int
	Species string
}

// Compute returns the filter choices over all trips and, given enough trips, the report over those that filter admits.
func Compute(trips []Trip, filter Filter) contract.Insights {
	insights := contract.Insights{
		LoggedTripCount:   len(trips),
		RequiredTripCount: requiredTripCount,
		Years:             listYears(trips),
		Species:           listSpecies(trips),
	}
	if len(trips) < requiredTripCount {
		return insights
	}

	builder := newReportBuilder()
	for index := range trips {
		trip := &trips[index]
		if filter.Year != 0 && trip.getYear() != filter.Year {
			continue
		}
		builder.addTrip(trip)
		for _, catch := range trip.Catches {
			if filter.Species == "" || strings.EqualFold(catch.Species, filter.Species) {
				builder.addCatch(trip, catch)
			}
		}
	}
	insights.Report = new(builder.build())
	return insights
}

func (trip *Trip) getYear() int {
	return trip.Start.In(trip.Location).Year()
}

func listYears(trips []Trip) []int {
	years := make([]int, len(trips))
	for index := range trips {
		years[index] = trips[index].getYear()
	}
	slices.Sort(years)
	slices.Reverse(years)
	return slices.Compact(years)
}

func listSpecies(trips []Trip) []string {
	species := newBreakdown()
	for index := range trips {
		for _, catch := range trips[index].Catches {
			species.getTally(catch.Species).addCatch(&trips[index], catch)
		}
	}
	names := []string{}
	for _, group := range species.rankByCount(maxListedGroups).Groups {
		names = append(names, group.Key)
	}
	return names
}
