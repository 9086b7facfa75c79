// Package scoring ranks the entries of a tournament and the teams of a season. It performs no I/O.
package scoring

import "weighpoint/server/internal/weight"

// Format selects the weight on which entries are ranked.
type Format string

// The tournament formats.
const (
	TotalWeight Format = "totalWeight"
	BigFishOnly Format = "bigFishOnly"
)

// TieBreak is a comparison between entries of equal weight; the greater value wins.
type TieBreak string

// The tie-breaks.
const (
	ByLiveFish  TieBreak = "liveFish"
	ByTotalFish TieBreak = "totalFish"
	ByBigFish   TieBreak = "bigFish"
)

// NoCatchMode says how ClubRules.NoCatchPoints applies.
type NoCatchMode string

// The no-catch modes.
const (
	// NoCatchFixed awards NoCatchPoints.
	NoCatchFixed NoCatchMode = "fixed"
	// NoCatchBelowLast awards NoCatchPoints fewer than the last entry with fish.
	NoCatchBelowLast NoCatchMode = "belowLast"
)

// Rules are everything that decides the results of one tournament.
type Rules struct {
	Format       Format
	MaxFish      int
	BigFishBonus int
	Club         ClubRules
}

// ClubRules are the options that a series passes to its events.
type ClubRules struct {
	DeadFishPenalty weight.Weight
	TieBreaks       []TieBreak
	// PointsTable holds the points from 1st place down and is never empty.
	PointsTable   []int
	NoCatchMode   NoCatchMode
	NoCatchPoints int
}

// DefaultClubRules award 151 points for 1st place and 151 − n for place n.
func DefaultClubRules() ClubRules {
	return ClubRules{PointsTable: []int{151, 149}, NoCatchMode: NoCatchFixed}
}

// getPlacePoints continues the table with one point fewer per place, down to 1.
func (r ClubRules) getPlacePoints(place int) int {
	tableLength := len(r.PointsTable)
	if place <= tableLength {
		return r.PointsTable[place-1]
	}
	return max(r.PointsTable[tableLength-1]-(place-tableLength), 1)
}

// getNoCatchPoints counts down from 1st place when lastPlaceWithFish is 0.
func (r ClubRules) getNoCatchPoints(lastPlaceWithFish int) int {
	if r.NoCatchMode == NoCatchBelowLast {
		return max(r.getPlacePoints(max(lastPlaceWithFish, 1))-r.NoCatchPoints, 0)
	}
	return r.NoCatchPoints
}
