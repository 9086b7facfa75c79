package seed

import "weighpoint/server/dev/demodata"

// sampleSpecies lists baits from most to least productive.
type sampleSpecies struct {
	name                         string
	minLb, maxLb, onePoundInches float64
	baits                        []string
}

var (
	largemouth = sampleSpecies{
		"Largemouth bass",
		1.1,
		8.2,
		12.6,
		[]string{"Jig", "Crankbait", "Texas rig", "Chatterbait", "Frog"},
	}
	smallmouth = sampleSpecies{"Smallmouth bass", 0.9, 5.4, 12.4, []string{"Ned rig", "Drop shot", "Jerkbait"}}
	spotted    = sampleSpecies{"Spotted bass", 0.8, 3.9, 12.7, []string{"Shaky head", "Jig", "Jerkbait"}}
	crappie    = sampleSpecies{"Crappie", 0.5, 2.3, 12, []string{"Minnow", "Tube jig"}}
	bluegill   = sampleSpecies{"Bluegill", 0.3, 1, 10.4, []string{"Cricket", "Worm"}}
	catfish    = sampleSpecies{"Channel catfish", 2, 12, 14.2, []string{"Cut shad"}}
	walleye    = sampleSpecies{"Walleye", 1.4, 8.5, 14.2, []string{"Jig and minnow", "Crawler harness", "Crankbait"}}
	perch      = sampleSpecies{"Yellow perch", 0.3, 1.5, 12.6, []string{"Minnow"}}
	striper    = sampleSpecies{"Striped bass", 2.5, 19, 13.2, []string{"Paddle tail", "Bucktail", "Topwater"}}
	redDrum    = sampleSpecies{"Red drum", 2.4, 11, 13.8, []string{"Live shrimp", "Gold spoon", "Paddle tail"}}
	seatrout   = sampleSpecies{"Spotted seatrout", 1, 5.6, 14.4, []string{"Popping cork", "Paddle tail", "Topwater"}}
	snook      = sampleSpecies{"Snook", 2.8, 14, 14.8, []string{"Pilchard", "Topwater"}}
)

// fishery lists species from most to least common.
type fishery struct {
	waterID, timeZone string
	// The water is this warm in midsummer.
	peakWaterTempF float64
	spots          []sampleSpot
	species        []sampleSpecies
}

type sampleSpot struct {
	name     string
	lat, lon float64
}

const (
	centralTime = "America/Chicago"
	easternTime = "America/New_York"
)

var (
	guntersville = fishery{demodata.GuntersvilleID, centralTime, 85, []sampleSpot{
		{"North ledge", 34.5444, -86.1154}, {"Grass flat", 34.50, -86.17}, {"Bridge riprap", 34.44, -86.23},
		{"Creek mouth", 34.40, -86.27}, {"Shell bed", 34.58, -86.06}, {"Channel swing", 34.62, -85.98},
	}, []sampleSpecies{largemouth, crappie, spotted, smallmouth, catfish, bluegill}}
	littleFalls = fishery{demodata.PotomacReachID, easternTime, 82, []sampleSpot{{"Little Falls", 38.9498, -77.1276}},
		[]sampleSpecies{smallmouth, walleye, catfish}}
	chesapeake = fishery{demodata.ChesapeakeBayID, easternTime, 81, []sampleSpot{{"Thomas Point", 38.899, -76.436}},
		[]sampleSpecies{striper, seatrout, redDrum}}
	tampaBay = fishery{demodata.TampaBayID, easternTime, 88, []sampleSpot{{"Weedon flats", 27.84, -82.58}},
		[]sampleSpecies{seatrout, redDrum, snook}}
	lakeFork = fishery{demodata.LakeForkID, centralTime, 87, []sampleSpot{{"Standing timber", 32.83, -95.57}},
		[]sampleSpecies{largemouth, crappie, catfish}}

	fisheries = []fishery{
		guntersville,
		littleFalls,
		chesapeake,
		tampaBay,
		lakeFork,
		{demodata.ChickamaugaID, easternTime, 84, []sampleSpot{{"River ledge", 35.2, -85.12}}, guntersville.species},
		{demodata.SamRayburnID, centralTime, 88, []sampleSpot{{"Hydrilla edge", 31.1, -94.13}}, lakeFork.species},
		{
			"gnis-307550",
			easternTime,
			89,
			[]sampleSpot{{"Reed line", 26.945, -80.801}},
			[]sampleSpecies{largemouth, crappie, bluegill},
		},
		{
			"gnis-1075813",
			easternTime,
			75,
			[]sampleSpot{{"Reef", 42.1491, -81.241}},
			[]sampleSpecies{walleye, smallmouth, perch},
		},
		{
			"gnis-1381144",
			centralTime,
			88,
			[]sampleSpot{{"Oyster reef", 29.5697, -94.9366}},
			[]sampleSpecies{seatrout, redDrum},
		},
	}
)
