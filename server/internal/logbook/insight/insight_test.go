package insight_test

import (
	"slices"
	"testing"
	"time"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/logbook/insight"
	"weighpoint/server/internal/weight"
	"weighpoint/server/test/expect"
)

// newTrip returns a trip in Denver whose instants are in UTC, as the database returns them. Its fish are caught at its start.
func newTrip(t *testing.T, localStart string, hours int, weightsLb ...float64) insight.Trip {
	t.Helper()
	location, err := time.LoadLocation("America/Denver")
	expect.NoError(t, err)
	start, err := time.ParseInLocation("2006-01-02 15:04", localStart, location)
	expect.NoError(t, err)

	trip := insight.Trip{Start: start.UTC(), End: start.UTC().Add(time.Duration(hours) * time.Hour), Location: location}
	for _, weightLb := range weightsLb {
		trip.Catches = append(
			trip.Catches,
			insight.Catch{Species: "Walleye", Weight: weight.FromPounds(weightLb), CaughtAt: trip.Start},
		)
	}
	return trip
}

// computeReport reports on trips of 2026, after unlocking insights with trips of another year.
func computeReport(t *testing.T, species string, trips ...insight.Trip) contract.InsightReport {
	t.Helper()
	earlierTrips := slices.Repeat([]insight.Trip{newTrip(t, "2020-06-01 06:00", 1, 50)}, 5)
	return *insight.Compute(append(earlierTrips, trips...), insight.Filter{Year: 2026, Species: species}).Report
}

func getCatchCounts(breakdown contract.InsightBreakdown) map[string]int {
	counts := map[string]int{}
	for _, group := range breakdown.Groups {
		if group.CatchCount > 0 {
			counts[group.Key] = group.CatchCount
		}
	}
	return counts
}

func getHours(breakdown contract.InsightBreakdown) map[string]float64 {
	hours := map[string]float64{}
	for _, group := range breakdown.Groups {
		if group.HoursFished > 0 {
			hours[group.Key] = group.HoursFished
		}
	}
	return hours
}

func repeatFish(count int) []float64 { return slices.Repeat([]float64{1}, count) }

func TestReportNeedsFiveTrips(t *testing.T) {
	t.Parallel()
	trips := slices.Repeat([]insight.Trip{newTrip(t, "2026-05-01 06:00", 2)}, 5)

	expect.Equal(t, nil, insight.Compute(trips[:4], insight.Filter{}).Report)
	expect.Equal(t, 5, insight.Compute(trips, insight.Filter{}).Report.Total.TripCount)
}

func TestTimeOfDayUsesTheTimeZoneOfTheTrip(t *testing.T) {
	t.Parallel()
	report := computeReport(t, "", newTrip(t, "2026-05-01 13:00", 1, 2))

	expect.Equal(t, map[string]int{"midday": 1}, getCatchCounts(report.TimesOfDay))
}

func TestNewYearsEveCountsInItsLocalMonthAndYear(t *testing.T) {
	t.Parallel()
	report := computeReport(t, "", newTrip(t, "2026-12-31 22:00", 1, 2))

	expect.Equal(t, map[string]int{"12": 1}, getCatchCounts(report.Months))
}

func TestBlankTripCountsInHoursFished(t *testing.T) {
	t.Parallel()
	report := computeReport(
		t,
		"",
		newTrip(t, "2026-05-01 06:00", 1, 2),
		newTrip(t, "2026-05-02 06:00", 1, 3),
		newTrip(t, "2026-05-03 06:00", 2),
	)

	expected := contract.InsightGroup{
		Key:             "total",
		TripCount:       3,
		CatchCount:      2,
		HoursFished:     4,
		CatchesPerHour:  new(0.5),
		AverageWeightLb: new(2.5),
	}
	expect.Equal(t, expected, report.Total)
}

func TestPersonalBestIgnoresABlankTrip(t *testing.T) {
	t.Parallel()
	report := computeReport(
		t,
		"",
		newTrip(t, "2026-05-01 06:00", 1, 2),
		newTrip(t, "2026-05-02 06:00", 1, 3),
		newTrip(t, "2026-05-03 06:00", 2),
	)

	expect.Equal(t, 3.0, report.PersonalBests[0].WeightLb)
}

func TestUnweighedFishDoNotLowerTheAverage(t *testing.T) {
	t.Parallel()
	report := computeReport(t, "", newTrip(t, "2026-05-01 06:00", 1, 4, 0))

	expect.Equal(t, new(4.0), report.Total.AverageWeightLb)
}

func TestHoursAreSplitBetweenTimesOfDay(t *testing.T) {
	t.Parallel()
	report := computeReport(t, "", newTrip(t, "2026-05-01 04:30", 5))

	expect.Equal(t, map[string]float64{"night": 0.5, "dawn": 3, "morning": 1.5}, getHours(report.TimesOfDay))
}

func TestNightOfTheClockChangeHasAnExtraHour(t *testing.T) {
	t.Parallel()
	report := computeReport(t, "", newTrip(t, "2026-10-31 20:00", 11))

	expect.Equal(t, map[string]float64{"night": 10, "dawn": 1}, getHours(report.TimesOfDay))
}

func TestBestTimeHasTheHighestRateRatherThanTheMostFish(t *testing.T) {
	t.Parallel()
	report := computeReport(
		t,
		"",
		newTrip(t, "2026-05-01 05:00", 3, repeatFish(6)...),
		newTrip(t, "2026-05-01 17:00", 1, repeatFish(5)...),
	)

	expect.Equal(t, "dusk", report.TimesOfDay.Best.Key)
	expect.Equal(t, new(2.0), report.TimesOfDay.Best.OtherCatchesPerHour)
}

func TestFourFishSupportNoClaim(t *testing.T) {
	t.Parallel()
	report := computeReport(t, "", newTrip(t, "2026-05-01 05:00", 1, repeatFish(4)...))

	expect.Equal(t, nil, report.TimesOfDay.Best)
	expect.Equal(t, nil, report.Species.Best)
}

func TestGroupThatFishesWorseThanTheRestIsNotBest(t *testing.T) {
	t.Parallel()
	report := computeReport(
		t,
		"",
		newTrip(t, "2026-05-01 05:00", 3, repeatFish(5)...),
		newTrip(t, "2026-05-01 17:00", 1, repeatFish(4)...),
	)

	expect.Equal(t, nil, report.TimesOfDay.Best)
}

func TestMajorWindowTakesTheHoursThatItSharesWithAMinor(t *testing.T) {
	t.Parallel()
	trip := newTrip(t, "2026-05-01 06:00", 4)
	trip.Conditions.Solunar = []contract.TripSolunarWindow{
		{
			Kind:  contract.SolunarKindMinor,
			Start: trip.Start.Add(30 * time.Minute),
			End:   trip.Start.Add(90 * time.Minute),
		},
		{Kind: contract.SolunarKindMajor, Start: trip.Start.Add(-time.Hour), End: trip.Start.Add(time.Hour)},
	}

	expect.Equal(
		t,
		map[string]float64{"major": 1, "minor": 0.5, "outside": 2.5},
		getHours(computeReport(t, "", trip).SolunarPeriods),
	)
}

func TestTripWithoutConditionsJoinsNoConditionGroup(t *testing.T) {
	t.Parallel()
	report := computeReport(t, "", newTrip(t, "2026-05-01 06:00", 4, 2))

	for _, breakdown := range []contract.InsightBreakdown{report.PressureTrends, report.MoonPhases, report.SolunarPeriods, report.WaterTemperatures} {
		expect.Equal(t, map[string]float64{}, getHours(breakdown))
	}
}

func TestBaitSpellingsThatDifferInCaseCountTogether(t *testing.T) {
	t.Parallel()
	trip := newTrip(t, "2026-05-01 06:00", 4, 1, 1, 1)
	trip.Catches[0].Bait, trip.Catches[1].Bait = "Jig", "JIG"

	expect.Equal(t, map[string]int{"Jig": 2}, getCatchCounts(computeReport(t, "", trip).Baits))
}

func TestSpeciesFilterKeepsEveryHourFished(t *testing.T) {
	t.Parallel()
	perchTrip := newTrip(t, "2026-05-02 06:00", 1, 1)
	perchTrip.Catches[0].Species = "Yellow perch"

	report := computeReport(t, "yellow perch", newTrip(t, "2026-05-01 06:00", 3, 2), perchTrip)

	expect.Equal(t, new(0.25), report.Total.CatchesPerHour)
}

func TestFilterChoicesIgnoreTheFilter(t *testing.T) {
	t.Parallel()
	trips := []insight.Trip{
		newTrip(t, "2025-05-01 06:00", 1, 2),
		newTrip(t, "2026-05-01 06:00", 1),
		newTrip(t, "2026-06-01 06:00", 1),
	}

	insights := insight.Compute(trips, insight.Filter{Year: 2026, Species: "Crappie"})

	expect.Equal(t, []int{2026, 2025}, insights.Years)
	expect.Equal(t, []string{"Walleye"}, insights.Species)
}
