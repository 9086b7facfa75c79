package apitest

import (
	"time"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
)

// NewTrip returns an unsaved four-hour trip that ended an hour ago, with one private catch for each of weightsLb.
func (s *Server) NewTrip(weightsLb ...float64) contract.TripInput {
	now := s.Clock.Now()
	trip := contract.TripInput{
		ID:             uuid.New(),
		Lat:            34.5444,
		Lon:            -86.1154,
		Start:          now.Add(-5 * time.Hour),
		End:            now.Add(-time.Hour),
		TimeZone:       "America/Chicago",
		Catches:        []contract.CatchInput{},
		DeletedCatches: []contract.CatchDeletion{},
		UpdatedAt:      now,
	}
	for index, weightLb := range weightsLb {
		trip.Catches = append(trip.Catches, contract.CatchInput{
			ID:        uuid.New(),
			Species:   "Largemouth bass",
			WeightLb:  &weightLb,
			CaughtAt:  trip.Start.Add(time.Duration(index) * time.Second),
			UpdatedAt: now,
		})
	}
	return trip
}

// NewSpot returns an unsaved spot.
func (s *Server) NewSpot() contract.SpotInput {
	return contract.SpotInput{
		ID:        uuid.New(),
		Name:      "North ledge",
		Lat:       34.5444,
		Lon:       -86.1154,
		UpdatedAt: s.Clock.Now(),
	}
}

// SaveTrip ends the test unless the trip is accepted, and returns it as stored.
func (c *Client) SaveTrip(trip contract.TripInput) contract.Trip {
	c.t.Helper()
	return Decode[contract.Trip](c.Post("/trips", trip))
}

// SaveSpot ends the test unless the spot is accepted, and returns it as stored.
func (c *Client) SaveSpot(spot contract.SpotInput) contract.Spot {
	c.t.Helper()
	return Decode[contract.Spot](c.Post("/spots", spot))
}
