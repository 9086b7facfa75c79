package insight

import (
	"iter"
	"slices"
	"strconv"
	"time"

	"weighpoint/server/internal/contract"
)

const outsideSolunarWindows = "outside"

var (
	timeOfDayKeys = []string{"dawn", "morning", "midday", "afternoon", "dusk", "night"}
	monthKeys     = []string{"1", "2", "3", "4", "5", "6", "7", "8", "9", "10", "11", "12"}
	// The app's names, in the order of the lunar cycle.
	moonPhaseKeys = []string{
		"New moon",
		"Waxing crescent",
		"First quarter",
		"Waxing gibbous",
		"Full moon",
		"Waning gibbous",
		"Last quarter",
		"Waning crescent",
	}
)

// getTimeOfDay divides 05:00 to 20:00 into periods of three hours; the rest is night.
func getTimeOfDay(localTime time.Time) string {
	const firstHour, lastHour, hoursPerPeriod = 5, 19, 3
	hour := localTime.Hour()
	if hour < firstHour || hour > lastHour {
		return "night"
	}
	return timeOfDayKeys[(hour-firstHour)/hoursPerPeriod]
}

func getMonth(localTime time.Time) string {
	return monthKeys[localTime.Month()-1]
}

// getTemperatureBand returns the lower bound of the 5 °F band that holds temperatureF.
func getTemperatureBand(temperatureF float64) string {
	const bandWidth = 5
	return strconv.Itoa(int(temperatureF) / bandWidth * bandWidth)
}

// getSolunarPeriod prefers a major window where both kinds overlap.
func getSolunarPeriod(windows []contract.TripSolunarWindow, instant time.Time) string {
	period := outsideSolunarWindows
	for _, window := range windows {
		if instant.Before(window.Start) || !instant.Before(window.End) {
			continue
		}
		if window.Kind == contract.SolunarKindMajor {
			return string(window.Kind)
		}
		period = string(window.Kind)
	}
	return period
}

// splitByHour yields the local start and the duration of each part of trip that lies within one clock hour.
func splitByHour(trip *Trip) iter.Seq2[time.Time, time.Duration] {
	return func(yield func(time.Time, time.Duration) bool) {
		for start := trip.Start.In(trip.Location); start.Before(trip.End); {
			// Truncate works in UTC, and some zones are not a whole number of hours from it.
			intoHour := time.Duration(start.Minute())*time.Minute + start.Sub(start.Truncate(time.Minute))
			duration := min(time.Hour-intoHour, trip.End.Sub(start))
			if !yield(start, duration) {
				return
			}
			start = start.Add(duration)
		}
	}
}

// splitByWindows yields the start and the duration of each part of trip between the edges of its solunar windows.
func splitByWindows(trip *Trip) iter.Seq2[time.Time, time.Duration] {
	edges := []time.Time{trip.Start, trip.End}
	for _, window := range trip.Conditions.Solunar {
		edges = append(edges, window.Start, window.End)
	}
	edges = slices.DeleteFunc(
		edges,
		func(edge time.Time) bool { return edge.Before(trip.Start) || edge.After(trip.End) },
	)
	slices.SortFunc(edges, time.Time.Compare)
	edges = slices.CompactFunc(edges, time.Time.Equal)

	return func(yield func(time.Time, time.Duration) bool) {
		for index, start := range edges[:len(edges)-1] {
			if !yield(start, edges[index+1].Sub(start)) {
				return
			}
		}
	}
}
