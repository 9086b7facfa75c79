package social_test

import (
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"

	"weighpoint/server/dev/sandbox"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

func TestSearchMatchesNameAsPeopleTypeIt(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	viewer := server.CreateProUser()
	angler := server.SignIn(sandbox.SessionRequest{DisplayName: new("José O'Brien-Smith")})

	for _, searchText := range []string{"jose", "JOSÉ", "obri", "O’Brien", "smith jo", "  jo  "} {
		t.Run(searchText, func(t *testing.T) {
			expect.Equal(t, []uuid.UUID{angler.ID}, listAnglerIDs(viewer, "/anglers?q="+url.QueryEscape(searchText)))
		})
	}
}

func TestSearchTreatsOperatorsAsText(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	viewer := server.CreateProUser()
	server.CreateProUser()

	for _, searchText := range []string{"%%", "!zz | *", `'\`} {
		t.Run(searchText, func(t *testing.T) {
			expect.Equal(t, []uuid.UUID{}, listAnglerIDs(viewer, "/anglers?q="+url.QueryEscape(searchText)))
		})
	}
}

func TestSuggestionsAreUnfollowedAnglersAtSavedWaters(t *testing.T) {
	t.Parallel()
	c := startCommunity(t)
	neighbor := c.CreateProUser()
	c.saveSpot(c.viewer)
	for _, angler := range []apitest.User{c.viewer, c.author, neighbor} {
		c.shareCatch(angler, "Crappie", time.Hour)
	}

	expect.Equal(t, []uuid.UUID{neighbor.ID}, listAnglerIDs(c.viewer, "/suggested-anglers"))
}

func TestPrivateCatchesSuggestNobody(t *testing.T) {
	t.Parallel()
	c := startCommunity(t)
	c.saveSpot(c.viewer)
	trip := c.buildTrip("Muskie", time.Hour)
	trip.Catches[0].IsPublic = false
	c.CreateProUser().SaveTrip(trip)

	expect.Equal(t, []uuid.UUID{}, listAnglerIDs(c.viewer, "/suggested-anglers"))
}
