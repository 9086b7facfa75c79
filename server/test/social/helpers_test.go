package social_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"

	"weighpoint/server/dev/demodata"
	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
)

const (
	secretLat   = 34.543219
	secretLon   = -86.117653
	secretNotes = "Brush pile at 18 ft"
	secretSpot  = "North ledge"
)

// community is a server on which viewer follows author.
type community struct {
	*apitest.Server
	viewer apitest.User
	author apitest.User
}

func startCommunity(t *testing.T) community {
	t.Helper()
	server := apitest.Start(t)
	server.Exec(`INSERT INTO waters (id, name, type, state, lat, lon)
		VALUES ($1, 'Guntersville Lake', 'lake', 'AL', 34.4, -86.4)`, demodata.GuntersvilleID)
	c := community{Server: server, viewer: server.CreateProUser(), author: server.CreateProUser()}
	followAngler(c.viewer, c.author).ExpectStatus(http.StatusNoContent)
	return c
}

func followAngler(follower, angler apitest.User) apitest.Response {
	return follower.Put("/anglers/"+angler.ID.String()+"/follow", nil)
}

func blockAngler(blocker, angler apitest.User) {
	blocker.Put("/anglers/"+angler.ID.String()+"/block", nil).ExpectStatus(http.StatusNoContent)
}

func (c community) saveSpot(owner apitest.User) uuid.UUID {
	spot := c.NewSpot()
	spot.Name, spot.Lat, spot.Lon, spot.WaterID = secretSpot, secretLat, secretLon, new(demodata.GuntersvilleID)
	return owner.SaveSpot(spot).ID
}

// buildTrip returns a trip with one shared catch that was made age ago.
func (c community) buildTrip(species string, age time.Duration) contract.TripInput {
	trip := c.NewTrip(4.25)
	trip.WaterID, trip.Lat, trip.Lon, trip.Notes = new(demodata.GuntersvilleID), secretLat, secretLon, secretNotes
	trip.End = c.Clock.Now().Add(-age)
	trip.Start = trip.End.Add(-time.Hour)
	trip.Catches[0].Species, trip.Catches[0].CaughtAt, trip.Catches[0].IsPublic = species, trip.End, true
	return trip
}

func (c community) shareCatch(owner apitest.User, species string, age time.Duration) contract.TripInput {
	trip := c.buildTrip(species, age)
	owner.SaveTrip(trip)
	return trip
}

func getFeed(viewer apitest.User) []contract.Post {
	return apitest.Decode[contract.PostPage](viewer.Get("/feed")).Posts
}

func listSpecies(posts []contract.Post) []string {
	species := []string{}
	for _, post := range posts {
		species = append(species, post.Species)
	}
	return species
}

func listAnglerIDs(viewer apitest.User, path string) []uuid.UUID {
	ids := []uuid.UUID{}
	for _, listed := range apitest.Decode[contract.AnglerList](viewer.Get(path)).Anglers {
		ids = append(ids, listed.Angler.ID)
	}
	return ids
}
