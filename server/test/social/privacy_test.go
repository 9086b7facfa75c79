package social_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

func TestResponsesHoldNoPrivateCatchSpotNotesOrCoordinates(t *testing.T) {
	t.Parallel()
	c := startCommunity(t)
	sharedTrip, privateTrip := c.buildTrip("Crappie", time.Hour), c.buildTrip("Muskie", time.Hour)
	sharedTrip.SpotID = new(c.saveSpot(c.author))
	privateTrip.Catches[0].IsPublic = false
	privateTrip.Catches[0].WeightLb = new(41.75)
	c.author.SaveTrip(sharedTrip)
	c.author.SaveTrip(privateTrip)
	secrets := []string{"Muskie", "41.75", secretSpot, secretNotes, "34.543", "86.117", c.author.Email}

	anglerPath := "/anglers/" + c.author.ID.String()
	for _, path := range []string{"/feed", anglerPath, anglerPath + "/posts", "/followed-anglers"} {
		body := string(c.viewer.Get(path).ExpectStatus(http.StatusOK).Body)
		for _, secret := range secrets {
			if strings.Contains(body, secret) {
				t.Errorf("GET %s reveals %q: %s", path, secret, body)
			}
		}
	}
}

func TestWithdrawnCatchLeavesFeed(t *testing.T) {
	t.Parallel()
	withdrawals := map[string]func(c community, trip contract.TripInput) apitest.Response{
		"unshared": func(c community, trip contract.TripInput) apitest.Response {
			trip.Catches[0].IsPublic, trip.Catches[0].UpdatedAt = false, c.Clock.Now()
			return c.author.Post("/trips", trip)
		},
		"catch deleted": func(c community, trip contract.TripInput) apitest.Response {
			trip.DeletedCatches = []contract.CatchDeletion{{ID: trip.Catches[0].ID, DeletedAt: c.Clock.Now()}}
			trip.Catches = []contract.CatchInput{}
			return c.author.Post("/trips", trip)
		},
		"trip deleted": func(c community, trip contract.TripInput) apitest.Response {
			return c.author.Delete("/trips/" + trip.ID.String())
		},
		"account deleted": func(c community, _ contract.TripInput) apitest.Response { return c.author.Delete("/me") },
	}
	for name, withdrawCatch := range withdrawals {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			c := startCommunity(t)
			trip := c.shareCatch(c.author, "Crappie", time.Hour)
			expect.Equal(t, []string{"Crappie"}, listSpecies(getFeed(c.viewer)))
			c.Clock.Advance(time.Minute)

			withdrawCatch(c, trip)

			expect.Equal(t, []contract.Post{}, getFeed(c.viewer))
		})
	}
}

func TestPrivateCatchTakesNoReaction(t *testing.T) {
	t.Parallel()
	c := startCommunity(t)
	trip := c.buildTrip("Muskie", time.Hour)
	trip.Catches[0].IsPublic = false
	c.author.SaveTrip(trip)

	response := c.viewer.Put(
		"/catches/"+trip.Catches[0].ID.String()+"/reaction",
		contract.ReactionInput{Kind: contract.ReactionKindLike},
	)

	response.ExpectStatus(http.StatusNotFound)
}
