package insight

import (
	"cmp"
	"maps"
	"slices"

	"weighpoint/server/internal/contract"
)

type reportBuilder struct {
	total                                         tally
	timesOfDay, months, solunarPeriods            *breakdown
	pressureTrends, moonPhases, waterTemperatures *breakdown
	species, baits                                *breakdown
	bestBySpecies                                 map[string]contract.PersonalBest

	// The groups that the trip added last belongs to as a whole.
	tripTallies []*tally
}

func newReportBuilder() *reportBuilder {
	return &reportBuilder{
		total:             tally{key: "total"},
		timesOfDay:        newBreakdown(timeOfDayKeys...),
		months:            newBreakdown(monthKeys...),
		solunarPeriods:    newBreakdown("major", "minor", outsideSolunarWindows),
		pressureTrends:    newBreakdown("falling", "steady", "rising"),
		moonPhases:        newBreakdown(moonPhaseKeys...),
		waterTemperatures: newBreakdown(),
		species:           newBreakdown(),
		baits:             newBreakdown(),
		bestBySpecies:     map[string]contract.PersonalBest{},
	}
}

// addTrip counts the time fished. The trip's catches must be added before the next trip.
func (b *reportBuilder) addTrip(trip *Trip) {
	b.tripTallies = b.listTripTallies(trip.Conditions)
	for _, t := range b.tripTallies {
		t.addTime(trip, trip.End.Sub(trip.Start))
	}
	for start, duration := range splitByHour(trip) {
		b.timesOfDay.getTally(getTimeOfDay(start)).addTime(trip, duration)
		b.months.getTally(getMonth(start)).addTime(trip, duration)
	}
	if windows := trip.Conditions.Solunar; len(windows) > 0 {
		for start, duration := range splitByWindows(trip) {
			b.solunarPeriods.getTally(getSolunarPeriod(windows, start)).addTime(trip, duration)
		}
	}
}

func (b *reportBuilder) listTripTallies(conditions Conditions) []*tally {
	tallies := []*tally{&b.total}
	if conditions.PressureTrend != "" {
		tallies = append(tallies, b.pressureTrends.getTally(conditions.PressureTrend))
	}
	if conditions.MoonPhase != "" {
		tallies = append(tallies, b.moonPhases.getTally(conditions.MoonPhase))
	}
	if conditions.WaterTempF != 0 {
		tallies = append(tallies, b.waterTemperatures.getTally(getTemperatureBand(conditions.WaterTempF)))
	}
	return tallies
}

func (b *reportBuilder) addCatch(trip *Trip, catch Catch) {
	for _, t := range b.tripTallies {
		t.addCatch(trip, catch)
	}
	localTime := catch.CaughtAt.In(trip.Location)
	b.timesOfDay.getTally(getTimeOfDay(localTime)).addCatch(trip, catch)
	b.months.getTally(getMonth(localTime)).addCatch(trip, catch)
	if windows := trip.Conditions.Solunar; len(windows) > 0 {
		b.solunarPeriods.getTally(getSolunarPeriod(windows, catch.CaughtAt)).addCatch(trip, catch)
	}
	if catch.Bait != "" {
		b.baits.getTally(catch.Bait).addCatch(trip, catch)
	}

	species := b.species.getTally(catch.Species)
	species.addCatch(trip, catch)
	if weightLb := catch.Weight.Pounds(); weightLb > b.bestBySpecies[species.key].WeightLb {
		b.bestBySpecies[species.key] = contract.PersonalBest{
			Species:  species.key,
			WeightLb: weightLb,
			TripID:   trip.ID,
			CaughtAt: catch.CaughtAt,
			TimeZone: trip.Location.String(),
		}
	}
}

func (b *reportBuilder) build() contract.InsightReport {
	// The keys are positive integers, so the shorter one is the smaller.
	slices.SortFunc(b.waterTemperatures.tallies, func(first, second *tally) int {
		return cmp.Or(cmp.Compare(len(first.key), len(second.key)), cmp.Compare(first.key, second.key))
	})
	personalBests := slices.AppendSeq([]contract.PersonalBest{}, maps.Values(b.bestBySpecies))
	slices.SortFunc(personalBests, func(first, second contract.PersonalBest) int {
		return cmp.Or(cmp.Compare(second.WeightLb, first.WeightLb), cmp.Compare(first.Species, second.Species))
	})

	return contract.InsightReport{
		Total:             b.total.toGroup(),
		TimesOfDay:        b.timesOfDay.rankByRate(),
		Months:            b.months.rankByRate(),
		SolunarPeriods:    b.solunarPeriods.rankByRate(),
		PressureTrends:    b.pressureTrends.rankByRate(),
		MoonPhases:        b.moonPhases.rankByRate(),
		WaterTemperatures: b.waterTemperatures.rankByRate(),
		Species:           b.species.rankByCount(maxListedGroups),
		Baits:             b.baits.rankByCount(maxListedGroups),
		PersonalBests:     personalBests[:min(len(personalBests), maxListedGroups)],
	}
}
