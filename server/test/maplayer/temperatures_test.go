package maplayer_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/maplayer"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

func TestCellHoldsMedianOfOneReadingForEachTrip(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	angler := server.CreateProUser()
	angler.SaveTrip(newSharedTrip(server, 58.7, 1))
	angler.SaveTrip(newSharedTrip(server, 52, 1))
	angler.SaveTrip(newSharedTrip(server, 90, 1, 2, 3, 4))

	cell := listCells(server.CreateProUser(), guntersvilleRegion)[0]

	expect.Equal(t, []float64{58.7, 3}, []float64{cell.WaterTempF, float64(cell.ReadingCount)})
}

func TestReadingsSixKilometresApartAreInSeparateCells(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	angler := server.CreateProUser()
	northernTrip, easternTrip := newSharedTrip(server, 61, 1), newSharedTrip(server, 62, 1)
	northernTrip.Lat += 0.06
	easternTrip.Lon += 0.07
	for _, trip := range []contract.TripInput{newSharedTrip(server, 60, 1), northernTrip, easternTrip} {
		angler.SaveTrip(trip)
	}

	expect.Equal(t, 3, len(listCells(angler, guntersvilleRegion)))
}

func TestCellRevealsNothingButRoundedPositionAndReading(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	trip := newSharedTrip(server, 60, 1)
	server.CreateProUser().SaveTrip(trip)

	actual := getLayer[map[string][]map[string]any](server.CreateProUser(), "temperatures", guntersvilleRegion)

	expect.Equal(t, []map[string]any{
		{
			"lat":             34.54,
			"lon":             -86.12,
			"waterTempF":      60.0,
			"readingCount":    1.0,
			"latestReadingAt": trip.Start.Format(time.RFC3339),
		},
	}, actual["cells"])
}

func TestSmallBoxDoesNotLocateExactPosition(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	trip := newSharedTrip(server, 60, 1)
	server.CreateProUser().SaveTrip(trip)
	boxAroundTrip := maplayer.Region{
		West:  trip.Lon - 0.001,
		South: trip.Lat - 0.001,
		East:  trip.Lon + 0.001,
		North: trip.Lat + 0.001,
		Zoom:  18,
	}

	expect.Equal(t, 0, len(listCells(server.CreateProUser(), boxAroundTrip)))
}

func TestPrivateCatchGivesNoReading(t *testing.T) {
	t.Parallel()
	server := apitest.Start(t)
	trip := newSharedTrip(server, 60, 1)
	trip.Catches[0].IsPublic = false
	server.CreateProUser().SaveTrip(trip)

	expect.Equal(t, 0, len(listCells(server.CreateProUser(), guntersvilleRegion)))
}

func TestReadingDisappears(t *testing.T) {
	t.Parallel()
	for name, change := range map[string]func(*apitest.Server, apitest.User, contract.TripInput){
		"24 hours after the catch": func(server *apitest.Server, _ apitest.User, trip contract.TripInput) {
			server.Clock.Advance(server.Clock.Until(trip.Start.Add(24 * time.Hour)))
		},
		"when the catch is unshared": func(server *apitest.Server, angler apitest.User, trip contract.TripInput) {
			trip.Catches[0].IsPublic, trip.Catches[0].UpdatedAt = false, server.Clock.Now()
			angler.SaveTrip(trip)
		},
		"when the catch is deleted": func(server *apitest.Server, angler apitest.User, trip contract.TripInput) {
			trip.DeletedCatches = []contract.CatchDeletion{{ID: trip.Catches[0].ID, DeletedAt: server.Clock.Now()}}
			trip.Catches = []contract.CatchInput{}
			angler.SaveTrip(trip)
		},
		"when the trip is deleted": func(server *apitest.Server, angler apitest.User, trip contract.TripInput) {
			deletedAt := url.QueryEscape(server.Clock.Now().Format(time.RFC3339))
			angler.Delete("/trips/" + trip.ID.String() + "?deletedAt=" + deletedAt).ExpectStatus(http.StatusNoContent)
		},
		"when the account is deleted": func(_ *apitest.Server, angler apitest.User, _ contract.TripInput) {
			angler.Delete("/me").ExpectStatus(http.StatusNoContent)
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := apitest.Start(t)
			angler, viewer, trip := server.CreateProUser(), server.CreateProUser(), newSharedTrip(server, 60, 1)
			angler.SaveTrip(trip)
			expect.Equal(t, 1, len(listCells(viewer, guntersvilleRegion)))
			server.Clock.Advance(time.Minute)

			change(server, angler, trip)

			expect.Equal(t, 0, len(listCells(viewer, guntersvilleRegion)))
		})
	}
}

func newSharedTrip(server *apitest.Server, waterTempF float64, weightsLb ...float64) contract.TripInput {
	trip := server.NewTrip(weightsLb...)
	trip.Conditions = &contract.TripConditions{
		WaterTempF:  &waterTempF,
		Solunar:     []contract.TripSolunarWindow{},
		GoldenHours: []contract.TripGoldenHour{},
		Tides:       []contract.TideEvent{},
	}
	for index := range trip.Catches {
		trip.Catches[index].IsPublic = true
	}
	return trip
}

func listCells(user apitest.User, region maplayer.Region) []contract.TemperatureCell {
	return getLayer[contract.TemperatureLayer](user, "temperatures", region).Cells
}
