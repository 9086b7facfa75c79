package seed

import (
	"context"
	"fmt"
	"math/rand/v2"
	"time"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
)

// logbookPlan spreads tripCount trips evenly from firstDaysAgo to lastDaysAgo.
type logbookPlan struct {
	user sampleUser
	// From most to least fished.
	fisheries                            []fishery
	tripCount, firstDaysAgo, lastDaysAgo int
	shareRate                            float64
}

func (s seeder) seedLogbook(ctx context.Context) error {
	generator := tripGenerator{random: rand.New(rand.NewPCG(7, 11))} //nolint:gosec // Sample data should repeat.
	plans := []logbookPlan{
		{proUser, []fishery{guntersville, guntersville, guntersville, littleFalls, chesapeake}, 58, 364, 2, 0.3},
		{lapsedUser, []fishery{tampaBay, lakeFork}, 24, 364, 20, 0.3},
	}
	for index, angler := range anglers {
		plans = append(
			plans,
			logbookPlan{
				angler,
				[]fishery{fisheries[index%len(fisheries)], guntersville},
				8,
				300 - 5*index,
				2 + index,
				0.9,
			},
		)
	}
	for _, plan := range plans {
		if err := s.seedAnglerLogbook(ctx, generator, plan); err != nil {
			return fmt.Errorf("logbook of %q: %w", plan.user.Email, err)
		}
	}
	return s.seedRecentTrips(ctx, generator)
}

func (s seeder) seedAnglerLogbook(ctx context.Context, generator tripGenerator, plan logbookPlan) error {
	const spotsPerFishery = 3
	random := generator.random
	for index := range plan.tripCount {
		water := pickSkewed(random, plan.fisheries)
		location, err := time.LoadLocation(water.timeZone)
		if err != nil {
			return fmt.Errorf("load time zone: %w", err)
		}
		daysAgo := plan.firstDaysAgo - index*(plan.firstDaysAgo-plan.lastDaysAgo)/(plan.tripCount-1)
		year, month, day := s.Clock.Now().In(location).AddDate(0, 0, -daysAgo).Date()
		startHour := pickSkewed(random, []int{5, 6, 15, 9, 12, 17})
		spot := pickSkewed(random, water.spots[:min(len(water.spots), spotsPerFishery)])

		trip := generator.createTrip(tripPlan{
			fishery:   water,
			spot:      spot,
			start:     time.Date(year, month, day, startHour, 10*random.IntN(6), 0, 0, location),
			duration:  time.Duration(180+10*random.IntN(20)) * time.Minute,
			shareRate: plan.shareRate,
		})
		trip.SpotID = new(uuid.NewSHA1(plan.user.ID, []byte(spot.name)))
		spotInput := contract.SpotInput{
			ID:        *trip.SpotID,
			Name:      spot.name,
			Lat:       spot.lat,
			Lon:       spot.lon,
			WaterID:   trip.WaterID,
			UpdatedAt: trip.Start,
		}
		if _, err := s.Logbook.SaveSpot(ctx, plan.user.ID, spotInput); err != nil {
			return fmt.Errorf("save spot %q: %w", spot.name, err)
		}
		if _, err := s.Logbook.SaveTrip(ctx, plan.user.ID, trip); err != nil {
			return fmt.Errorf("save trip: %w", err)
		}
	}
	return nil
}

// seedRecentTrips gives every spot shared catches from the past day, for the feed and the map's temperature pins.
func (s seeder) seedRecentTrips(ctx context.Context, generator tripGenerator) error {
	anglerIndex := 0
	for _, water := range fisheries {
		location, err := time.LoadLocation(water.timeZone)
		if err != nil {
			return fmt.Errorf("load time zone: %w", err)
		}
		for _, spot := range water.spots {
			trip := generator.createTrip(tripPlan{
				fishery: water,
				spot:    spot,
				start: s.Clock.Now().
					In(location).
					Add(-time.Duration(3+anglerIndex) * time.Hour).
					Truncate(10 * time.Minute),
				duration:      150 * time.Minute,
				shareRate:     1,
				minCatchCount: 1,
			})
			if _, err := s.Logbook.SaveTrip(ctx, anglers[anglerIndex%len(anglers)].ID, trip); err != nil {
				return fmt.Errorf("save recent trip at %q: %w", spot.name, err)
			}
			anglerIndex++
		}
	}
	return nil
}
