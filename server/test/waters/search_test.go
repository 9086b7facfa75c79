package waters_test

import (
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"

	"weighpoint/server/dev/demodata"
	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

func TestSearchRanksExpectedWaterFirst(t *testing.T) {
	t.Parallel()
	guest := startWithDemoWaters(t)
	for name, testCase := range map[string]struct{ text, expected string }{
		"prefix":                       {"gunt", "Guntersville Lake"},
		"other word order":             {"lake guntersville", "Guntersville Lake"},
		"reservoir for lake":           {"guntersville reservoir", "Guntersville Lake"},
		"lake for reservoir":           {"lake sam rayburn", "Sam Rayburn Reservoir"},
		"capitals and punctuation":     {"  LAKE ST. CLAIR!", "Lake Saint Clair"},
		"apostrophe":                   {"st john's river", "Saint Johns River"},
		"accents omitted":              {"ahihi bay", "ʻĀhihi Bay"},
		"ft":                           {"ft peck", "Fort Peck Lake"},
		"former name":                  {"gulf of mexico", "Gulf of America"},
		"popular name with state code": {"lake eufaula al", "Walter F George Reservoir"},
		"state name":                   {"lake eufaula oklahoma", "Eufaula Lake"},
		"half-typed state name":        {"lake eufaula geor", "Walter F George Reservoir"},
		"state name as the name":       {"lake michigan", "Lake Michigan"},
		"missing letter":               {"okechobee", "Lake Okeechobee"},
		"extra letter":                 {"lake eerie", "Lake Erie"},
		"wrong letter":                 {"chesapeeke bay", "Chesapeake Bay"},
		"transposed letters":           {"tapma bay", "Tampa Bay"},
		"typo in a prefix":             {"gutners", "Guntersville Lake"},
		"river before its reaches":     {"potomac", "Potomac River"},
		"reach":                        {"potomac little falls", "Potomac River near Little Falls"},
		"tsquery operators":            {"tampa & | !bay:* ')", "Tampa Bay"},
	} {
		t.Run(name, func(t *testing.T) {
			names := listNames(searchWaters(guest.InTest(t), testCase.text))
			expect.Equal(t, []string{testCase.expected}, names[:min(1, len(names))])
		})
	}
}

func TestSearchReturnsEmptyListWithoutMatch(t *testing.T) {
	t.Parallel()
	guest := startWithDemoWaters(t)
	for _, text := range []string{"zzyzx qqq", "?!", "湖", "a\x00zzzz", strings.Repeat("zq ", 33)} {
		expect.Equal(t, []contract.Water{}, searchWaters(guest, text))
	}
}

func TestSearchRefusesTextOverLimit(t *testing.T) {
	t.Parallel()
	apitest.Start(t).Guest().Get("/waters?q=" + strings.Repeat("a", 101)).ExpectFieldError("q")
}

func TestSearchRequiresTextOrWholeCoordinate(t *testing.T) {
	t.Parallel()
	apitest.Start(t).Guest().Get("/waters?lat=34.5").ExpectFieldError("q")
}

func TestSearchHonoursLimit(t *testing.T) {
	t.Parallel()
	expect.Equal(t, 7, len(listWaters(startWithDemoWaters(t), "/waters?q=river&limit=7")))
}

func TestNearbyWatersAreOrderedByDistance(t *testing.T) {
	t.Parallel()
	waters := listWaters(startWithDemoWaters(t), "/waters?lat=38.95&lon=-77.13")

	expect.Equal(t, demodata.PotomacReachID, waters[0].ID)
	expect.Equal(
		t,
		true,
		slices.IsSortedFunc(waters, func(a, b contract.Water) int { return int(10 * (*a.DistanceKm - *b.DistanceKm)) }),
	)
}

func TestNoWaterIsNearAnotherContinent(t *testing.T) {
	t.Parallel()
	expect.Equal(t, []contract.Water{}, listWaters(startWithDemoWaters(t), "/waters?lat=51.5&lon=-0.1"))
}

func TestGetWaterReturnsCatalogueEntry(t *testing.T) {
	t.Parallel()
	actual := apitest.Decode[contract.Water](startWithDemoWaters(t).Get("/waters/" + demodata.LakeForkID))

	expect.Equal(t, contract.Water{
		ID:     demodata.LakeForkID,
		Name:   "Lake Fork Reservoir",
		Type:   "lake",
		State:  "TX",
		County: new("Wood"),
		Lat:    32.8043,
		Lon:    -95.5394,
	}, actual)
}

func TestUnknownWaterIsNotFound(t *testing.T) {
	t.Parallel()
	guest := apitest.Start(t).Guest()
	for _, id := range []string{"gnis-0", "%00", "%ff"} {
		guest.Get("/waters/" + id).ExpectStatus(http.StatusNotFound)
	}
}

func TestRiverListsItsReachesFromUpstream(t *testing.T) {
	t.Parallel()
	names := listNames(listWaters(startWithDemoWaters(t), "/waters/"+demodata.PotomacRiverID+"/reaches"))

	expect.Equal(
		t,
		[]string{"Potomac River at Paw Paw", "Potomac River at Indian Head"},
		[]string{names[0], names[len(names)-1]},
	)
}

func TestReachListsReachesOfItsRiver(t *testing.T) {
	t.Parallel()
	guest := startWithDemoWaters(t)

	expect.Equal(
		t,
		listWaters(guest, "/waters/"+demodata.PotomacRiverID+"/reaches"),
		listWaters(guest, "/waters/"+demodata.PotomacReachID+"/reaches"),
	)
}

func TestPopularWatersAreFromDifferentStates(t *testing.T) {
	t.Parallel()
	states := map[string]bool{}
	for _, water := range listWaters(startWithDemoWaters(t), "/waters/popular?limit=10") {
		states[water.State] = true
	}
	expect.Equal(t, 10, len(states))
}

func startWithDemoWaters(t *testing.T) *apitest.Client {
	server := apitest.Start(t)
	server.ImportWaters()
	return server.Guest()
}

func searchWaters(client *apitest.Client, text string) []contract.Water {
	return listWaters(client, "/waters?q="+url.QueryEscape(text))
}

func listWaters(client *apitest.Client, path string) []contract.Water {
	return apitest.Decode[contract.WaterList](client.Get(path)).Waters
}

func listNames(waters []contract.Water) []string {
	names := make([]string, len(waters))
	for index, water := range waters {
		names[index] = water.Name
	}
	return names
}

func listIDs(waters []contract.Water) []string {
	ids := make([]string, len(waters))
	for index, water := range waters {
		ids[index] = water.ID
	}
	return ids
}
