package logbook_test

import (
	"testing"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

func TestInsightsUseTheStoredConditions(t *testing.T) {
	server, user := startWithProUser(t)
	for range 5 {
		trip := server.NewTrip(2)
		trip.Conditions = newConditions(58.7)
		trip.Conditions.PressureTrend, trip.Conditions.MoonPhase = new(contract.TrendFalling), new("Full moon")
		trip.Conditions.Solunar = []contract.TripSolunarWindow{
			{Kind: contract.SolunarKindMinor, Start: trip.Start, End: trip.End},
		}
		user.SaveTrip(trip)
	}

	report := apitest.Decode[contract.Insights](user.Get("/insights")).Report

	actual := []string{
		report.WaterTemperatures.Best.Key,
		report.PressureTrends.Best.Key,
		report.MoonPhases.Best.Key,
		report.SolunarPeriods.Best.Key,
	}
	expect.Equal(t, []string{"55", "falling", "Full moon", "minor"}, actual)
}

func TestInsightsUseTheEditedSolunarWindows(t *testing.T) {
	server, user := startWithProUser(t)
	for range 5 {
		trip := server.NewTrip(2)
		trip.Conditions = newConditions(60)
		for _, kind := range []contract.SolunarKind{contract.SolunarKindMinor, contract.SolunarKindMajor} {
			trip.Conditions.Solunar = []contract.TripSolunarWindow{{Kind: kind, Start: trip.Start, End: trip.End}}
			user.SaveTrip(trip)
		}
	}

	report := apitest.Decode[contract.Insights](user.Get("/insights")).Report

	expect.Equal(t, "major", report.SolunarPeriods.Best.Key)
}

func TestInsightsApplyTheQueryFilters(t *testing.T) {
	server, user := startWithProUser(t)
	for range 5 {
		user.SaveTrip(server.NewTrip(2))
	}

	expect.Equal(t, 0, apitest.Decode[contract.Insights](user.Get("/insights?year=1999")).Report.Total.TripCount)
	expect.Equal(t, 0, apitest.Decode[contract.Insights](user.Get("/insights?species=Crappie")).Report.Total.CatchCount)
}

func TestInsightsOfAnEmptyLogbookAreLocked(t *testing.T) {
	t.Parallel()

	actual := apitest.Decode[contract.Insights](apitest.Start(t).CreateProUser().Get("/insights"))

	expect.Equal(t, contract.Insights{RequiredTripCount: 5, Years: []int{}, Species: []string{}}, actual)
}
