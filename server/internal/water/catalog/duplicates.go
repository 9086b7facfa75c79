package catalog

import (
	"cmp"
	"slices"
)

const (
	samePositionKm = 1
	// GNIS lists some large waters twice, far apart. Their many ramps tell them from two ponds of one name.
	largeWaterMinRampWeight = 5
	commonNameDistanceKm    = 6
	rareNameDistanceKm      = 100
	rareNameMaxCount        = 4
)

// markDuplicates marks every further id of a water, and moves its ramps to the id that stays.
func markDuplicates(index nameIndex) {
	for _, waters := range index {
		slices.SortStableFunc(waters, func(a, b *Water) int {
			return cmp.Or(len(b.States)-len(a.States), b.rampCount-a.rampCount)
		})
		isRareName := len(waters) <= rareNameMaxCount
		for waterIndex, water := range waters {
			if water.Type == River || water.isDuplicate {
				continue
			}
			for _, other := range waters[waterIndex+1:] {
				if other != water && !other.isDuplicate && isSameWater(water, other, isRareName) {
					other.isDuplicate = true
					water.rampCount += other.rampCount
					water.watershedRampCount += other.watershedRampCount
				}
			}
		}
	}
}

func isSameWater(a, b *Water, isRareName bool) bool {
	if a.Name != b.Name || b.Type == River || !slices.Contains(a.States, b.States[0]) {
		return false
	}
	distanceKm := a.Point.DistanceKm(b.Point)
	switch {
	case a.getRampWeight()+b.getRampWeight() < largeWaterMinRampWeight:
		return distanceKm <= samePositionKm
	case isRareName:
		return distanceKm <= rareNameDistanceKm
	default:
		return distanceKm <= commonNameDistanceKm
	}
}
