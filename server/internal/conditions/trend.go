package conditions

import (
	"math"
	"time"

	"weighpoint/server/internal/contract"
)

// classifyTrend treats a change within ±steadyLimit, inclusive, as steady.
func classifyTrend(change, steadyLimit float64) contract.Trend {
	// Measurements have two decimals; rounding removes the error of their subtraction.
	switch change = math.Round(change*100) / 100; {
	case change > steadyLimit:
		return contract.TrendRising
	case change < -steadyLimit:
		return contract.TrendFalling
	}
	return contract.TrendSteady
}

// findClosest returns the item whose time is closest to target, if it is within tolerance.
func findClosest[Item any](
	items []Item,
	getTime func(Item) time.Time,
	target time.Time,
	tolerance time.Duration,
) (closest Item, isFound bool) {
	for _, item := range items {
		if distance := getTime(item).Sub(target).Abs(); distance <= tolerance {
			closest, isFound, tolerance = item, true, distance
		}
	}
	return closest, isFound
}
