package scoring_test

import (
	"encoding/json"
	"os"
	"testing"
	"time"

	"github.com/google/go-cmp/cmp"
	"github.com/google/uuid"

	"weighpoint/server/internal/scoring"
	"weighpoint/server/internal/weight"
)

// A vector is one case of testdata/vectors.json, which the app's offline order is also tested against.
type vector struct {
	Name       string
	Tournament struct {
		Format       scoring.Format
		MaxFish      int
		BigFishBonus int
		ClubRules    struct {
			scoring.ClubRules
			DeadFishPenaltyLb float64
		}
	}
	Entrants []vectorEntrant
	Expected []vectorResult
}

type vectorEntrant struct {
	TeamName string
	IsGuest  bool
	Weighs   []struct {
		WeightLb  float64
		IsBigFish bool
		EnteredAt time.Time
	}
	Slip *struct {
		Status        scoring.Status
		DeadFishCount int
		Deductions    []struct{ WeightLb float64 }
		Bag           *struct {
			FishCount           int
			WeightLb, BigFishLb float64
			EnteredAt           time.Time
		}
	}
}

type vectorResult struct {
	TeamName                 string
	Place, FishCount, Points int
	TotalLb                  float64
}

func TestScoreTournamentMatchesVectors(t *testing.T) {
	for _, vector := range readVectors(t) {
		t.Run(vector.Name, func(t *testing.T) {
			var entries []scoring.Entry
			for _, entrant := range vector.Entrants {
				entries = append(entries, entrant.buildEntry())
			}

			var actual []vectorResult
			for _, result := range scoring.ScoreTournament(vector.buildRules(), entries) {
				actual = append(actual, vectorResult{
					TeamName: result.Name, Place: result.Place, FishCount: result.FishCount,
					Points: result.Points, TotalLb: result.Net.Pounds(),
				})
			}

			if diff := cmp.Diff(vector.Expected, actual); diff != "" {
				t.Errorf("results (-expected +actual):\n%s", diff)
			}
		})
	}
}

func readVectors(t *testing.T) []vector {
	t.Helper()
	content, err := os.ReadFile("testdata/vectors.json")
	if err != nil {
		t.Fatal(err)
	}
	var vectors []vector
	if err := json.Unmarshal(content, &vectors); err != nil {
		t.Fatal(err)
	}
	return vectors
}

func (v vector) buildRules() scoring.Rules {
	club := v.Tournament.ClubRules.ClubRules
	club.DeadFishPenalty = weight.FromPounds(v.Tournament.ClubRules.DeadFishPenaltyLb)
	return scoring.Rules{
		Format: v.Tournament.Format, MaxFish: v.Tournament.MaxFish, BigFishBonus: v.Tournament.BigFishBonus, Club: club,
	}
}

func (e vectorEntrant) buildEntry() scoring.Entry {
	entry := scoring.Entry{ID: uuid.New(), Name: e.TeamName, IsGuest: e.IsGuest, Status: scoring.Pending}
	for _, weigh := range e.Weighs {
		entry.Fish = append(entry.Fish, scoring.Fish{
			Weight: weight.FromPounds(weigh.WeightLb), IsBigFish: weigh.IsBigFish, EnteredAt: weigh.EnteredAt,
		})
	}
	if e.Slip == nil {
		return entry
	}
	entry.Status, entry.DeadFishCount = e.Slip.Status, e.Slip.DeadFishCount
	for _, deduction := range e.Slip.Deductions {
		entry.Deduction += weight.FromPounds(deduction.WeightLb)
	}
	if bag := e.Slip.Bag; bag != nil {
		entry.Bag = &scoring.Bag{
			FishCount: bag.FishCount, Weight: weight.FromPounds(bag.WeightLb),
			BigFish: weight.FromPounds(bag.BigFishLb), EnteredAt: bag.EnteredAt,
		}
	}
	return entry
}
