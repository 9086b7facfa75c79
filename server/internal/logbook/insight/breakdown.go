package insight

import (
	"cmp"
	"slices"
	"strings"
	"time"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/weight"
)

// A group supports a claim only with this many fish, and a rate only with this much time.
const (
	minClaimCatchCount = 5
	minRateDuration    = time.Hour
)

// tally accumulates the trips and catches of one group. Trips must be added one after another.
type tally struct {
	key          string
	catchCount   int
	tripCount    int
	lastTrip     *Trip
	duration     time.Duration
	weighedCount int
	totalWeight  weight.Weight
}

func (t *tally) addTime(trip *Trip, duration time.Duration) {
	if t.lastTrip != trip {
		t.lastTrip = trip
		t.tripCount++
	}
	t.duration += duration
}

func (t *tally) addCatch(trip *Trip, catch Catch) {
	t.addTime(trip, 0)
	t.catchCount++
	if catch.Weight > 0 {
		t.weighedCount++
		t.totalWeight += catch.Weight
	}
}

func (t *tally) toGroup() contract.InsightGroup {
	group := contract.InsightGroup{
		Key:            t.key,
		CatchCount:     t.catchCount,
		TripCount:      t.tripCount,
		HoursFished:    t.duration.Hours(),
		CatchesPerHour: computeRate(t.catchCount, t.duration),
	}
	if t.weighedCount > 0 {
		group.AverageWeightLb = new((t.totalWeight / weight.Weight(t.weighedCount)).Pounds())
	}
	return group
}

func computeRate(catchCount int, duration time.Duration) *float64 {
	if duration < minRateDuration {
		return nil
	}
	return new(float64(catchCount) / duration.Hours())
}

// breakdown divides fishing into groups. Keys that differ only in case share the group of the first spelling.
type breakdown struct {
	tallies []*tally
	byKey   map[string]*tally
}

// newBreakdown starts with fixedKeys, which are listed in order even when they stay empty.
func newBreakdown(fixedKeys ...string) *breakdown {
	b := &breakdown{byKey: map[string]*tally{}}
	for _, key := range fixedKeys {
		b.getTally(key)
	}
	return b
}

func (b *breakdown) getTally(key string) *tally {
	if existing := b.byKey[key]; existing != nil {
		return existing
	}
	lowerKey := strings.ToLower(key)
	if b.byKey[lowerKey] == nil {
		b.byKey[lowerKey] = &tally{key: key}
		b.tallies = append(b.tallies, b.byKey[lowerKey])
	}
	b.byKey[key] = b.byKey[lowerKey]
	return b.byKey[key]
}

// rankByRate keeps the order of the groups. The best has the highest rate, and one above the rest combined.
func (b *breakdown) rankByRate() contract.InsightBreakdown {
	var catchCount int
	var duration time.Duration
	for _, t := range b.tallies {
		catchCount += t.catchCount
		duration += t.duration
	}

	result := contract.InsightBreakdown{Groups: []contract.InsightGroup{}}
	for _, t := range b.tallies {
		group := t.toGroup()
		group.OtherCatchesPerHour = computeRate(catchCount-t.catchCount, duration-t.duration)
		result.Groups = append(result.Groups, group)
		if isAboveAverage(group) && (result.Best == nil || *group.CatchesPerHour > *result.Best.CatchesPerHour) {
			result.Best = &group
		}
	}
	return result
}

func isAboveAverage(group contract.InsightGroup) bool {
	if group.CatchCount < minClaimCatchCount || group.CatchesPerHour == nil {
		return false
	}
	return group.OtherCatchesPerHour == nil || *group.CatchesPerHour > *group.OtherCatchesPerHour
}

// rankByCount lists at most limit groups, most caught first, for breakdowns whose time fished is unknown.
func (b *breakdown) rankByCount(limit int) contract.InsightBreakdown {
	slices.SortFunc(b.tallies, func(first, second *tally) int {
		return cmp.Or(cmp.Compare(second.catchCount, first.catchCount), cmp.Compare(first.key, second.key))
	})

	result := contract.InsightBreakdown{Groups: []contract.InsightGroup{}}
	for _, t := range b.tallies[:min(limit, len(b.tallies))] {
		result.Groups = append(result.Groups, t.toGroup())
	}
	if len(result.Groups) > 0 && result.Groups[0].CatchCount >= minClaimCatchCount {
		result.Best = &result.Groups[0]
	}
	return result
}
