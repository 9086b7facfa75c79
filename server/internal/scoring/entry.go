package scoring

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"

	"weighpoint/server/internal/weight"
)

// Status is an entry's progress through the weigh-in.
type Status string

// The entry statuses.
const (
	Pending      Status = "pending"
	Weighed      Status = "weighed"
	DidNotWeigh  Status = "didNotWeigh"
	Disqualified Status = "disqualified"
)

// Entry is what one team brought to the scale.
type Entry struct {
	ID      uuid.UUID
	Name    string
	IsGuest bool
	Status  Status
	Fish    []Fish
	// Bag replaces Fish when it is not nil.
	Bag           *Bag
	DeadFishCount int
	Deduction     weight.Weight
}

// Fish is one fish weighed alone.
type Fish struct {
	ID        uuid.UUID
	Weight    weight.Weight
	IsBigFish bool
	EnteredAt time.Time
}

// Bag is a whole catch weighed at once.
type Bag struct {
	FishCount int
	Weight    weight.Weight
	// BigFish is 0 when no fish was weighed separately.
	BigFish   weight.Weight
	EnteredAt time.Time
}

// CullFish splits fish into the heaviest maxFish and the rest, each heaviest first.
func CullFish(fish []Fish, maxFish int) (counted, culled []Fish) {
	sorted := slices.SortedFunc(slices.Values(fish), compareFish)
	countedCount := min(maxFish, len(sorted))
	return sorted[:countedCount], sorted[countedCount:]
}

// compareFish orders the heavier fish first and, at equal weight, the one entered first.
func compareFish(a, b Fish) int {
	return cmp.Or(cmp.Compare(b.Weight, a.Weight), a.EnteredAt.Compare(b.EnteredAt), slices.Compare(a.ID[:], b.ID[:]))
}

// catch is an entry's fish or bag in one form.
type catch struct {
	fishCount int
	total     weight.Weight
	heaviest  weight.Weight
	// bigFish competes for the bonus; its weight is 0 when no fish is marked.
	bigFish Fish
}

func (e Entry) summarizeCatch(maxFish int) catch {
	if e.Bag != nil {
		return e.Bag.summarizeCatch()
	}
	counted, culled := CullFish(e.Fish, maxFish)
	summary := catch{fishCount: len(counted)}
	for _, fish := range counted {
		summary.total += fish.Weight
		summary.heaviest = max(summary.heaviest, fish.Weight)
	}
	for _, fish := range slices.Concat(counted, culled) {
		if fish.IsBigFish {
			summary.bigFish = fish
			break
		}
	}
	return summary
}

func (b Bag) summarizeCatch() catch {
	summary := catch{
		fishCount: b.FishCount,
		total:     b.Weight,
		heaviest:  b.BigFish,
		bigFish:   Fish{Weight: b.BigFish, EnteredAt: b.EnteredAt},
	}
	if b.FishCount == 1 {
		summary.heaviest = b.Weight
	}
	return summary
}
