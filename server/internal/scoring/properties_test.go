package scoring_test

import (
	"fmt"
	"slices"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"
	"github.com/google/go-cmp/cmp/cmpopts"
	"github.com/google/uuid"
	"pgregory.net/rapid"

	"weighpoint/server/internal/scoring"
	"weighpoint/server/internal/weight"
)

// drawHalfPounds draws from few values, so that ties are frequent.
func drawHalfPounds(t *rapid.T, minimum, maximum int) weight.Weight {
	return weight.FromPounds(float64(rapid.IntRange(minimum, maximum).Draw(t, "halfPounds")) / 2)
}

func drawRules(t *rapid.T) scoring.Rules {
	club := scoring.DefaultClubRules()
	club.DeadFishPenalty = drawHalfPounds(t, 0, 1)
	club.NoCatchMode = rapid.SampledFrom([]scoring.NoCatchMode{scoring.NoCatchFixed, scoring.NoCatchBelowLast}).
		Draw(t, "mode")
	club.NoCatchPoints = rapid.IntRange(0, 25).Draw(t, "noCatchPoints")
	tieBreaks := rapid.SampledFrom([]scoring.TieBreak{scoring.ByLiveFish, scoring.ByTotalFish, scoring.ByBigFish})
	club.TieBreaks = rapid.SliceOfDistinct(tieBreaks, rapid.ID).Draw(t, "tieBreaks")
	return scoring.Rules{
		Format:       rapid.SampledFrom([]scoring.Format{scoring.TotalWeight, scoring.BigFishOnly}).Draw(t, "format"),
		MaxFish:      rapid.IntRange(1, 5).Draw(t, "maxFish"),
		BigFishBonus: rapid.IntRange(0, 5).Draw(t, "bonus"),
		Club:         club,
	}
}

func drawTime(t *rapid.T) time.Time {
	return time.Unix(rapid.Int64Range(0, 1000).Draw(t, "seconds"), 0)
}

func drawEntries(t *rapid.T) []scoring.Entry {
	statuses := []scoring.Status{scoring.Pending, scoring.Weighed, scoring.DidNotWeigh, scoring.Disqualified}
	entries := make([]scoring.Entry, rapid.IntRange(0, 20).Draw(t, "entryCount"))
	for index := range entries {
		entry := scoring.Entry{
			ID: uuid.UUID{byte(index)}, Name: fmt.Sprint("Team ", index),
			IsGuest:       rapid.Bool().Draw(t, "isGuest"),
			Status:        rapid.SampledFrom(statuses).Draw(t, "status"),
			DeadFishCount: rapid.IntRange(0, 2).Draw(t, "deadFishCount"),
			Deduction:     drawHalfPounds(t, 0, 2),
		}
		for fishIndex := range rapid.IntRange(0, 7).Draw(t, "fishCount") {
			entry.Fish = append(entry.Fish, scoring.Fish{
				ID: uuid.UUID{byte(index), byte(fishIndex)}, Weight: drawHalfPounds(t, 1, 6),
				IsBigFish: rapid.Bool().Draw(t, "isBigFish"), EnteredAt: drawTime(t),
			})
		}
		if rapid.Bool().Draw(t, "hasBag") {
			entry.Bag = &scoring.Bag{FishCount: 3, Weight: drawHalfPounds(t, 6, 9), BigFish: drawHalfPounds(t, 0, 6)}
		}
		entries[index] = entry
	}
	return entries
}

func assertEqualResults(t *rapid.T, expected, actual []scoring.Result) {
	if diff := cmp.Diff(expected, actual, cmpopts.IgnoreUnexported(scoring.Result{})); diff != "" {
		t.Fatalf("results (-expected +actual):\n%s", diff)
	}
}

func TestResultsDoNotDependOnInputOrder(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		rules, entries := drawRules(t), drawEntries(t)
		expected := scoring.ScoreTournament(rules, entries)

		shuffled := rapid.Permutation(entries).Draw(t, "entries")
		for index := range shuffled {
			shuffled[index].Fish = rapid.Permutation(shuffled[index].Fish).Draw(t, "fish")
		}

		assertEqualResults(t, expected, scoring.ScoreTournament(rules, shuffled))
	})
}

func TestEntryTimesAffectOnlyTheBonus(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		rules, entries := drawRules(t), drawEntries(t)
		scoreWithoutBonus := func() []scoring.Result {
			results := scoring.ScoreTournament(rules, entries)
			for index := range results {
				if results[index].BigFish > 0 {
					results[index].BigFish = 0
					results[index].Points -= rules.BigFishBonus
				}
			}
			return results
		}
		expected := scoreWithoutBonus()

		for _, entry := range entries {
			for index := range entry.Fish {
				entry.Fish[index].EnteredAt = drawTime(t)
			}
		}

		assertEqualResults(t, expected, scoreWithoutBonus())
	})
}

func TestPlaceIsOneMoreThanTheEntriesAhead(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		results := scoring.ScoreTournament(drawRules(t), drawEntries(t))

		for _, result := range results {
			aheadCount := slices.IndexFunc(
				results,
				func(other scoring.Result) bool { return other.Place == result.Place },
			)
			if result.Place != aheadCount+1 {
				t.Fatalf("%s: expected place %d, actual %d", result.Name, aheadCount+1, result.Place)
			}
		}
	})
}

func TestAtMostOneEntryWinsTheBonus(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		results := scoring.ScoreTournament(drawRules(t), drawEntries(t))

		winners := slices.DeleteFunc(results, func(result scoring.Result) bool { return result.BigFish == 0 })
		if len(winners) > 1 {
			t.Fatalf("expected at most 1 winner, actual %d", len(winners))
		}
	})
}

func TestGuestsDoNotChangeMemberPoints(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		rules, entries := drawRules(t), drawEntries(t)
		getMemberPoints := func(entries []scoring.Entry) map[string]int {
			points := map[string]int{}
			for _, result := range scoring.ScoreTournament(rules, entries) {
				if !result.IsGuest {
					points[result.Name] = result.Points
				}
			}
			return points
		}
		expected := getMemberPoints(entries)

		actual := getMemberPoints(slices.DeleteFunc(entries, func(entry scoring.Entry) bool { return entry.IsGuest }))

		if diff := cmp.Diff(expected, actual); diff != "" {
			t.Fatalf("points (-expected +actual):\n%s", diff)
		}
	})
}
