package access_test

import (
	"testing"

	"weighpoint/server/test/apitest"
)

var logbookOwnerCases = map[string]ownerCase{
	"getTrip": func(_ *testing.T, server *apitest.Server, owner, stranger *apitest.Client) apitest.Response {
		return stranger.Get("/trips/" + owner.SaveTrip(server.NewTrip()).ID.String())
	},
	"saveTrip": func(_ *testing.T, server *apitest.Server, owner, stranger *apitest.Client) apitest.Response {
		trip := server.NewTrip()
		owner.SaveTrip(trip)
		return stranger.Post("/trips", trip)
	},
	"deleteTrip": func(_ *testing.T, server *apitest.Server, owner, stranger *apitest.Client) apitest.Response {
		return stranger.Delete("/trips/" + owner.SaveTrip(server.NewTrip()).ID.String())
	},
	"saveSpot": func(_ *testing.T, server *apitest.Server, owner, stranger *apitest.Client) apitest.Response {
		spot := server.NewSpot()
		owner.SaveSpot(spot)
		return stranger.Post("/spots", spot)
	},
	"deleteSpot": func(_ *testing.T, server *apitest.Server, owner, stranger *apitest.Client) apitest.Response {
		return stranger.Delete("/spots/" + owner.SaveSpot(server.NewSpot()).ID.String())
	},
}
