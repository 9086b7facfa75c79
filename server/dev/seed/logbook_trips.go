package seed

import (
	"math"
	"math/rand/v2"
	"slices"
	"time"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
)

var (
	moonPhaseNames = []string{
		"New moon",
		"Waxing crescent",
		"First quarter",
		"Waxing gibbous",
		"Full moon",
		"Waning gibbous",
		"Last quarter",
		"Waning crescent",
	}
	knownNewMoon = time.Date(2000, time.January, 6, 18, 14, 0, 0, time.UTC)
	sampleNotes  = []string{
		"", "Bait was pushed up on the windy side.", "", "Slow until the clouds rolled in.", "",
		"Best bites came on the pause, in 12 to 15 ft.", "Stained water after the rain. Went darker and slower.",
	}
)

// tripGenerator invents trips in which dawn, spring and falling pressure fish best, so that insights find patterns.
type tripGenerator struct {
	random *rand.Rand
}

type tripPlan struct {
	fishery  fishery
	spot     sampleSpot
	start    time.Time // In the fishery's time zone.
	duration time.Duration
	// The probability that a catch is public.
	shareRate     float64
	minCatchCount int
}

// pickSkewed favours the first of values.
func pickSkewed[Value any](random *rand.Rand, values []Value) Value {
	return values[int(math.Pow(random.Float64(), 2.6)*float64(len(values)))]
}

func roundTo(value, stepsPerUnit float64) float64 {
	return math.Round(value*stepsPerUnit) / stepsPerUnit
}

func (g tripGenerator) createTrip(plan tripPlan) contract.TripInput {
	end := plan.start.Add(plan.duration)
	trip := contract.TripInput{
		ID:         uuid.New(),
		WaterID:    &plan.fishery.waterID,
		Lat:        plan.spot.lat,
		Lon:        plan.spot.lon,
		Start:      plan.start,
		End:        end,
		TimeZone:   plan.fishery.timeZone,
		Conditions: new(g.createConditions(plan)),
		Notes:      sampleNotes[g.random.IntN(len(sampleNotes))],
		UpdatedAt:  end,
	}
	for caughtAt := plan.start.Add(7 * time.Minute); caughtAt.Before(end); caughtAt = caughtAt.Add(time.Duration(9+g.random.IntN(14)) * time.Minute) {
		if len(trip.Catches) < plan.minCatchCount ||
			g.random.Float64() < getBiteProbability(caughtAt, *trip.Conditions) {
			trip.Catches = append(trip.Catches, g.createCatch(plan, caughtAt))
		}
	}
	return trip
}

func getBiteProbability(localTime time.Time, conditions contract.TripConditions) float64 {
	probability := 0.1
	if localTime.Hour() < 8 {
		probability *= 2.4
	}
	if localTime.Month() >= time.March && localTime.Month() <= time.May {
		probability *= 1.7
	}
	if *conditions.PressureTrend == contract.TrendFalling {
		probability *= 1.6
	}
	if slices.ContainsFunc(conditions.Solunar, func(window contract.TripSolunarWindow) bool {
		return localTime.After(window.Start) && localTime.Before(window.End)
	}) {
		probability *= 1.4
	}
	return probability
}

func (g tripGenerator) createCatch(plan tripPlan, caughtAt time.Time) contract.CatchInput {
	species := pickSkewed(g.random, plan.fishery.species)
	weightLb := species.minLb + (species.maxLb-species.minLb)*g.random.Float64()*g.random.Float64()
	return contract.CatchInput{
		ID:        uuid.New(),
		Species:   species.name,
		WeightLb:  new(roundTo(weightLb, 100)),
		LengthIn:  new(roundTo(species.onePoundInches*math.Cbrt(weightLb), 4)),
		CaughtAt:  caughtAt,
		Bait:      new(pickSkewed(g.random, species.baits)),
		IsPublic:  g.random.Float64() < plan.shareRate,
		UpdatedAt: caughtAt,
	}
}

func (g tripGenerator) createConditions(plan tripPlan) contract.TripConditions {
	const warmestYearDay, annualRangeF, synodicMonthDays = 205, 36, 29.530588
	coldness := (1 - math.Cos(2*math.Pi*float64(plan.start.YearDay()-warmestYearDay)/365)) / 2
	waterTempF := plan.fishery.peakWaterTempF - annualRangeF*coldness + 4*g.random.Float64() - 2
	moonCycle := math.Mod(plan.start.Sub(knownNewMoon).Hours()/24/synodicMonthDays, 1)
	trend := []contract.Trend{contract.TrendFalling, contract.TrendSteady, contract.TrendRising}[g.random.IntN(3)]
	baseScores := map[contract.Trend]int{contract.TrendFalling: 65, contract.TrendSteady: 55, contract.TrendRising: 40}

	return contract.TripConditions{
		ObservedAt:    &plan.start,
		WaterTempF:    new(math.Round(waterTempF)),
		AirTempF:      new(math.Round(waterTempF - 8 + 12*g.random.Float64())),
		WindMph:       new(float64(2 + g.random.IntN(13))),
		PressureHpa:   new(float64(1008 + g.random.IntN(16))),
		PressureTrend: &trend,
		Sky:           new(pickSkewed(g.random, []string{"Partly Cloudy", "Sunny", "Cloudy", "Light Rain"})),
		ActivityScore: new(baseScores[trend] + 10*g.random.IntN(2)),
		MoonPhase:     &moonPhaseNames[int(math.Round(moonCycle*8))%8],
		Illumination:  new(math.Round(50 * (1 - math.Cos(2*math.Pi*moonCycle)))),
		Solunar:       approximateSolunarWindows(plan.start, moonCycle),
		GoldenHours:   []contract.TripGoldenHour{},
		Tides:         []contract.TideEvent{},
	}
}

// approximateSolunarWindows spaces the windows evenly from the moon's transit, which is at noon at a new moon.
func approximateSolunarWindows(localTime time.Time, moonCycle float64) []contract.TripSolunarWindow {
	const quarterLunarDay = 6*time.Hour + 12*time.Minute
	midnight := time.Date(localTime.Year(), localTime.Month(), localTime.Day(), 0, 0, 0, 0, localTime.Location())
	firstTransit := midnight.Add(time.Duration(math.Mod(moonCycle*24, 12)*60) * time.Minute)

	var windows []contract.TripSolunarWindow
	for index := -1; index < 3; index++ {
		kind, halfWidth := contract.SolunarKindMajor, time.Hour
		if index%2 != 0 {
			kind, halfWidth = contract.SolunarKindMinor, 30*time.Minute
		}
		center := firstTransit.Add(time.Duration(index) * quarterLunarDay)
		windows = append(
			windows,
			contract.TripSolunarWindow{Kind: kind, Start: center.Add(-halfWidth), End: center.Add(halfWidth)},
		)
	}
	return windows
}
