package catalog

import (
	"cmp"
	"slices"
	"strings"

	"weighpoint/server/internal/geo"
	"weighpoint/server/internal/water/terms"
)

const (
	tidalLakeRadiusKm      = 5
	largeTidalLakeRadiusKm = 50
	// A station on no named bay belongs to the bay of a ramp this near.
	stationRampRadiusKm   = 8
	largeBayMinRampCount  = 3
	namedBayRadiusKm      = 150
	minStationPhraseWords = 2
)

// FormatStationName converts the capitals of a name such as "EASTPORT, Passamaquoddy Bay".
func FormatStationName(name string) string {
	return formatPlace(strings.Fields(name))
}

// markTidalLakes retypes as a bay each lake whose name a nearby tide station carries. GNIS classes do not tell salt
// water from fresh.
func markTidalLakes(index nameIndex, stations []TideStation) {
	for _, station := range stations {
		for _, phrase := range listStationPhrases(station.Name) {
			lake := index.findWater(phrase, station.Point, func(water *Water) bool {
				radiusKm := float64(tidalLakeRadiusKm)
				if water.rampCount > 0 {
					radiusKm = largeTidalLakeRadiusKm
				}
				return water.Type == Lake && isNamed(water, phrase) && water.Point.DistanceKm(station.Point) <= radiusKm
			})
			if lake != nil {
				lake.Type = Bay
			}
		}
	}
}

// buildStationReaches returns a reach for each tide station on a large bay or an ocean.
func buildStationReaches(index nameIndex, rampMatches []rampMatch, stations []TideStation) []*Water {
	var reaches []*Water
	for _, station := range stations {
		parent := cmp.Or(findNamedBay(index, station), findNearestRampWater(rampMatches, station.Point))
		place, _, _ := strings.Cut(station.Name, ",")
		if parent == nil || !isLargeBay(parent) || isNamed(parent, place) {
			continue
		}
		reaches = append(reaches, &Water{
			ID:            "coops-" + station.ID,
			Name:          parent.Name + " at " + place,
			Type:          parent.Type,
			States:        []string{cmp.Or(station.State, parent.States[0])},
			Point:         station.Point,
			Prominence:    parent.Prominence * reachProminenceShare,
			ParentID:      parent.ID,
			TideStationID: station.ID,
		})
	}
	return reaches
}

func findNamedBay(index nameIndex, station TideStation) *Water {
	for _, phrase := range listStationPhrases(station.Name) {
		bay := index.findWater(phrase, station.Point, func(water *Water) bool {
			return isLargeBay(water) && water.Point.DistanceKm(station.Point) <= namedBayRadiusKm
		})
		if bay != nil {
			return bay
		}
	}
	return nil
}

func findNearestRampWater(rampMatches []rampMatch, point geo.Point) *Water {
	var nearestWater *Water
	nearestKm := float64(stationRampRadiusKm)
	for _, match := range rampMatches {
		if latDistanceKm := (match.point.Lat - point.Lat) * kmPerDegree; max(
			latDistanceKm,
			-latDistanceKm,
		) > nearestKm {
			continue
		}
		if distanceKm := match.point.DistanceKm(point); distanceKm < nearestKm {
			nearestWater, nearestKm = match.water, distanceKm
		}
	}
	return nearestWater
}

func isLargeBay(water *Water) bool {
	return !water.isDuplicate && (water.Type == Ocean || water.Type == Bay && water.rampCount >= largeBayMinRampCount)
}

// isNamed is stricter than the name key, under which the town of "Port Arthur" would match a "Port Arthur Lake".
func isNamed(water *Water, phrase string) bool {
	return slices.Equal(terms.SplitWords(water.Name), terms.SplitWords(phrase))
}

// listStationPhrases returns the word runs that can name a water: "East Sabine Lake" gives itself and "Sabine Lake".
func listStationPhrases(stationName string) []string {
	var phrases []string
	for segment := range strings.SplitSeq(stationName, ",") {
		words := strings.Fields(segment)
		for start := 0; start+minStationPhraseWords <= len(words); start++ {
			phrases = append(phrases, strings.Join(words[start:], " "))
		}
	}
	return phrases
}
