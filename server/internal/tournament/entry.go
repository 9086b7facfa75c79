package tournament

import (
	"context"
	"encoding/json"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/scoring"
	"weighpoint/server/internal/weight"
)

// An entry is an entrant with everything that was weighed for it.
type entry struct {
	db.Entrant
	weighs []db.Weigh
	slip   *contract.WeighSlip
}

// listEntries returns the entries of the given tournaments by boat number.
func (tx transaction) listEntries(ctx context.Context, tournamentIDs ...uuid.UUID) ([]entry, error) {
	entrants, err := tx.queries.ListEntrants(ctx, tournamentIDs)
	if err != nil {
		return nil, fmt.Errorf("list entrants: %w", err)
	}
	return tx.loadEntries(ctx, entrants)
}

func (tx transaction) loadEntries(ctx context.Context, entrants []db.Entrant) ([]entry, error) {
	ids := mapSlice(entrants, func(entrant db.Entrant) uuid.UUID { return entrant.ID })
	weighs, err := tx.queries.ListWeighs(ctx, ids)
	if err != nil {
		return nil, fmt.Errorf("list weighs: %w", err)
	}
	slips, err := tx.queries.ListWeighSlips(ctx, ids)
	if err != nil {
		return nil, fmt.Errorf("list weigh slips: %w", err)
	}

	entries := make([]entry, len(entrants))
	entriesByID := make(map[uuid.UUID]*entry, len(entrants))
	for index, entrant := range entrants {
		entries[index].Entrant = entrant
		entriesByID[entrant.ID] = &entries[index]
	}
	for _, weigh := range weighs {
		owner := entriesByID[weigh.EntrantID]
		owner.weighs = append(owner.weighs, weigh)
	}
	for _, row := range slips {
		slip, err := convertWeighSlip(row)
		if err != nil {
			return nil, err
		}
		entriesByID[row.EntrantID].slip = &slip
	}
	return entries, nil
}

func (e entry) hasWeighedIn() bool {
	return len(e.weighs) > 0 || (e.slip != nil && (e.slip.Bag != nil || e.slip.Status != contract.EntrantStatusPending))
}

func (e entry) buildScoringEntry() scoring.Entry {
	converted := scoring.Entry{
		ID:      e.ID,
		Name:    e.TeamName,
		IsGuest: e.IsGuest,
		Status:  scoring.Pending,
		Fish:    mapSlice(e.weighs, convertWeighToFish),
	}
	if e.slip == nil {
		return converted
	}
	converted.Status, converted.DeadFishCount = scoring.Status(e.slip.Status), e.slip.DeadFishCount
	for _, deduction := range e.slip.Deductions {
		converted.Deduction += weight.FromPounds(deduction.WeightLb)
	}
	if bag := e.slip.Bag; bag != nil {
		converted.Bag = &scoring.Bag{
			FishCount: bag.FishCount,
			Weight:    weight.FromPounds(bag.WeightLb),
			BigFish:   weight.FromPounds(getValueOr(bag.BigFishLb, 0)),
			EnteredAt: bag.EnteredAt,
		}
	}
	return converted
}

func convertWeighToFish(weigh db.Weigh) scoring.Fish {
	return scoring.Fish{
		ID:        weigh.ID,
		Weight:    weight.Weight(weigh.Weight),
		IsBigFish: weigh.IsBigFish,
		EnteredAt: weigh.EnteredAt,
	}
}

func (e event) convertEntrant(source entry) contract.Entrant {
	_, culled := scoring.CullFish(mapSlice(source.weighs, convertWeighToFish), int(e.MaxFish))
	return contract.Entrant{
		ID:           source.ID,
		TournamentID: source.TournamentID,
		UserID:       source.UserID,
		TeamID:       source.TeamID,
		TeamName:     source.TeamName,
		BoatNumber:   int(source.BoatNumber),
		IsGuest:      source.IsGuest,
		UpdatedAt:    source.UpdatedAt,
		Slip:         source.slip,
		Weighs: mapSlice(source.weighs, func(weigh db.Weigh) contract.EntrantWeigh {
			return contract.EntrantWeigh{
				ID:        weigh.ID,
				EntrantID: weigh.EntrantID,
				WeightLb:  weight.Weight(weigh.Weight).Pounds(),
				IsBigFish: weigh.IsBigFish,
				EnteredAt: weigh.EnteredAt,
				UpdatedAt: weigh.UpdatedAt,
				IsCulled:  slices.ContainsFunc(culled, func(fish scoring.Fish) bool { return fish.ID == weigh.ID }),
			}
		}),
	}
}

func convertWeighSlip(row db.WeighSlip) (contract.WeighSlip, error) {
	slip := contract.WeighSlip{
		Status: contract.EntrantStatus(row.Status), DeadFishCount: int(row.DeadFishCount), UpdatedAt: row.UpdatedAt,
	}
	if row.BagFishCount > 0 {
		slip.Bag = &contract.Bag{
			FishCount: int(row.BagFishCount),
			WeightLb:  weight.Weight(row.BagWeight).Pounds(),
			EnteredAt: row.BagEnteredAt,
		}
		if row.BagBigFishWeight > 0 {
			slip.Bag.BigFishLb = new(weight.Weight(row.BagBigFishWeight).Pounds())
		}
	}
	err := json.Unmarshal(row.Deductions, &slip.Deductions)
	return slip, wrapError("decode deductions", err)
}
