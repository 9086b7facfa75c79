package catalog

import (
	"slices"
	"testing"

	"weighpoint/server/internal/geo"
	"weighpoint/server/internal/provider/boatramps"
	"weighpoint/server/internal/provider/gnis"
	"weighpoint/server/test/expect"
)

// getPoint returns a point northKm north of a fixed origin.
func getPoint(northKm float64) geo.Point { return geo.Point{Lat: 30 + northKm/kmPerDegree, Lon: -90} }

func createFeature(id int32, name, class string, northKm float64) *gnis.Feature {
	return &gnis.Feature{ID: id, Name: name, Class: class, States: []string{"LA"}, Point: getPoint(northKm)}
}

func createRamps(count int, waterName string, northKm float64) []boatramps.Ramp {
	return slices.Repeat([]boatramps.Ramp{{WaterName: waterName, State: "LA", Point: getPoint(northKm)}}, count)
}

func TestFeatureClassDeterminesType(t *testing.T) {
	for _, testCase := range []struct {
		name, class string
		expected    Type
	}{
		{"Erie Canal", "Canal", River},
		{"Cook Inlet", "Bay", Inlet},
		{"Green Bay", "Bay", Bay},
		{"Norton Sound", "Sea", Bay},
		{"Bering Sea", "Sea", Ocean},
		{"Lake Apopka", "Swamp", Lake},
		{"Dismal Swamp", "Swamp", ""},
	} {
		expect.Equal(t, testCase.expected, classifyFeature(&gnis.Feature{Name: testCase.name, Class: testCase.class}))
	}
}

func TestRampsRaiseNearestWaterOfTheirName(t *testing.T) {
	waters := Build(Sources{
		Features: []*gnis.Feature{createFeature(1, "Long Lake", "Lake", 0), createFeature(2, "Long Lake", "Lake", 150)},
		Ramps:    createRamps(9, "Long Reservoir", 140),
	})

	expect.Equal(t, []float64{0, 1}, []float64{waters[0].Prominence, waters[1].Prominence})
}

func TestRampsOnRiverDoNotRaiseReservoirNamedAfterIt(t *testing.T) {
	waters := Build(Sources{
		Features: []*gnis.Feature{createFeature(1, "Rock River Reservoir", "Reservoir", 0)},
		Ramps:    createRamps(9, "Rock River", 0),
	})

	expect.Equal(t, 0, waters[0].Prominence)
}

func TestRampsInWatershedCountHalf(t *testing.T) {
	waters := Build(Sources{
		Features: []*gnis.Feature{createFeature(1, "Long Lake", "Lake", 0)},
		Ramps:    slices.Repeat([]boatramps.Ramp{{WatershedName: "Long Lake", State: "LA", Point: getPoint(5)}}, 18),
	})

	expect.Equal(t, 1, waters[0].Prominence)
}

func TestWatersOfOneName(t *testing.T) {
	for name, testCase := range map[string]struct {
		distanceKm               float64
		rampCount, expectedCount int
	}{
		"at one position are one water":     {0.5, 0, 1},
		"with many ramps are one water":     {40, 9, 1},
		"without ramps are different ponds": {3, 0, 2},
	} {
		t.Run(name, func(t *testing.T) {
			waters := Build(Sources{
				Features: []*gnis.Feature{
					createFeature(1, "Bend Lake", "Lake", 0),
					createFeature(2, "Bend Lake", "Lake", testCase.distanceKm),
				},
				Ramps: createRamps(testCase.rampCount, "Bend Lake", 0),
			})
			expect.Equal(t, testCase.expectedCount, len(waters))
		})
	}
}

func TestLakeBecomesBayOnlyIfStationCarriesItsName(t *testing.T) {
	for stationName, expected := range map[string]Type{"East Sabine Lake": Bay, "Pier 4, Sabine Lake": Bay, "Sabine Pass": Lake} {
		waters := Build(Sources{
			Features:     []*gnis.Feature{createFeature(1, "Sabine Lake", "Lake", 0)},
			TideStations: []TideStation{{Name: stationName, Point: getPoint(3)}},
		})
		expect.Equal(t, expected, waters[0].Type)
	}
}

func TestTideStationBesideRampIsReachOfItsBay(t *testing.T) {
	waters := Build(Sources{
		Features:     []*gnis.Feature{createFeature(1, "Tampa Bay", "Bay", 0)},
		Ramps:        createRamps(3, "Tampa Bay", 20),
		TideStations: []TideStation{{ID: "872", Name: "St. Petersburg", Point: getPoint(22)}},
	})

	reach := waters[1]
	expect.Equal(
		t,
		[]string{"Tampa Bay at St. Petersburg", "gnis-1", "872"},
		[]string{reach.Name, reach.ParentID, reach.TideStationID},
	)
}

func TestGaugeBelongsToRiverThatPassesIt(t *testing.T) {
	longRiver, shortRiver := createFeature(1, "Red River", "Stream", 0), createFeature(2, "Red River", "Stream", 330)
	longRiver.Source, shortRiver.Source = getPoint(320), getPoint(340)

	waters := Build(Sources{
		Features: []*gnis.Feature{longRiver, shortRiver},
		Gauges:   []Gauge{{ID: "USGS-07", Name: "Red River at Alma", SiteType: "ST", Point: getPoint(300)}},
	})

	expect.Equal(t, []string{"usgs-07", "gnis-1"}, []string{waters[2].ID, waters[2].ParentID})
}

func TestLakeGaugeIsNoReach(t *testing.T) {
	expect.Equal(
		t,
		0,
		len(Build(Sources{Gauges: []Gauge{{ID: "USGS-07", Name: "Long Lake", SiteType: "LK", State: "LA"}}})),
	)
}
