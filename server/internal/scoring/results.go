package scoring

import (
	"cmp"
	"slices"
	"strings"

	"github.com/google/uuid"

	"weighpoint/server/internal/weight"
)

// Result is one entry's line on the scoreboard.
type Result struct {
	EntryID   uuid.UUID
	Name      string
	IsGuest   bool
	Status    Status
	FishCount int
	Penalty   weight.Weight
	// Net is the ranked weight after Penalty; 0 means no fish.
	Net    weight.Weight
	Place  int
	IsTied bool
	// Points include the big fish bonus.
	Points int
	// BigFish is the weight of the fish that won the bonus, and 0 on every other result.
	BigFish weight.Weight

	catch         catch
	liveFishCount int
}

// GetHeaviestFish returns 0 for a bag in which no fish was weighed separately.
func (r Result) GetHeaviestFish() weight.Weight { return r.catch.heaviest }

// ScoreTournament returns one result per entry, ordered by place and then by name.
func ScoreTournament(rules Rules, entries []Entry) []Result {
	results := make([]Result, len(entries))
	for index, entry := range entries {
		results[index] = weighEntry(rules, entry)
	}
	slices.SortFunc(results, func(a, b Result) int {
		if order := rules.compareResults(a, b); order != 0 {
			return order
		}
		return cmp.Or(compareNames(a.Name, b.Name), slices.Compare(a.EntryID[:], b.EntryID[:]))
	})
	for index, rank := range rankSorted(results, rules.compareResults) {
		results[index].Place, results[index].IsTied = rank.place, rank.isTied
	}

	// Guests hold a place but take no points from members.
	var members []*Result
	for index := range results {
		if !results[index].IsGuest {
			members = append(members, &results[index])
		}
	}
	awardPoints(rules.Club, members)
	awardBigFishBonus(rules.BigFishBonus, members)
	return results
}

func weighEntry(rules Rules, entry Entry) Result {
	result := Result{EntryID: entry.ID, Name: entry.Name, IsGuest: entry.IsGuest, Status: entry.Status}
	if entry.Status == DidNotWeigh || entry.Status == Disqualified {
		return result
	}
	result.catch = entry.summarizeCatch(rules.MaxFish)
	result.FishCount = result.catch.fishCount
	if result.FishCount > 0 {
		result.Status = Weighed
	}
	gross := result.catch.total
	if rules.Format == BigFishOnly {
		gross = result.catch.heaviest
	}
	result.liveFishCount = max(result.FishCount-entry.DeadFishCount, 0)
	result.Penalty = weight.Weight(entry.DeadFishCount)*rules.Club.DeadFishPenalty + entry.Deduction
	result.Net = max(gross-result.Penalty, 0)
	return result
}

// compareResults is negative when a finishes ahead of b, and 0 when they share a place.
func (r Rules) compareResults(a, b Result) int {
	order := cmp.Or(cmp.Compare(getStatusOrder(a.Status), getStatusOrder(b.Status)), cmp.Compare(b.Net, a.Net))
	if order != 0 || a.Net == 0 {
		return order
	}
	for _, tieBreak := range r.Club.TieBreaks {
		switch tieBreak {
		case ByLiveFish:
			order = cmp.Or(order, cmp.Compare(b.liveFishCount, a.liveFishCount))
		case ByTotalFish:
			order = cmp.Or(order, cmp.Compare(b.FishCount, a.FishCount))
		case ByBigFish:
			order = cmp.Or(order, cmp.Compare(b.catch.heaviest, a.catch.heaviest))
		}
	}
	return order
}

func getStatusOrder(status Status) int {
	switch status {
	case DidNotWeigh:
		return 1
	case Disqualified:
		return 2
	default:
		return 0
	}
}

func compareNames(a, b string) int {
	return strings.Compare(strings.ToLower(a), strings.ToLower(b))
}

func awardPoints(rules ClubRules, members []*Result) {
	ranks := rankSorted(members, func(a, b *Result) int { return cmp.Compare(a.Place, b.Place) })
	lastPlaceWithFish := 0
	for index, member := range members {
		switch {
		case member.Net > 0:
			lastPlaceWithFish = ranks[index].place
			member.Points = rules.getPlacePoints(lastPlaceWithFish)
		case member.Status == Weighed:
			member.Points = rules.getNoCatchPoints(lastPlaceWithFish)
		}
	}
}

func awardBigFishBonus(bonus int, members []*Result) {
	var winner *Result
	for _, member := range members {
		if member.Net == 0 || member.catch.bigFish.Weight == 0 {
			continue
		}
		if winner == nil || compareFish(member.catch.bigFish, winner.catch.bigFish) < 0 {
			winner = member
		}
	}
	if winner != nil {
		winner.BigFish = winner.catch.bigFish.Weight
		winner.Points += bonus
	}
}
