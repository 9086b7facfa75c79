package tournament

import (
	"context"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/scoring"
)

// GetScoreboard returns the places and points of a tournament that the viewer may see.
func (s *Service) GetScoreboard(ctx context.Context, viewerID, id uuid.UUID) (contract.Scoreboard, error) {
	return readSnapshot(ctx, s, func(tx transaction) (contract.Scoreboard, error) {
		found, err := tx.getVisibleEvent(ctx, viewerID, id)
		if err != nil {
			return contract.Scoreboard{}, err
		}
		return tx.buildScoreboard(ctx, found)
	})
}

func (tx transaction) buildScoreboard(ctx context.Context, found event) (contract.Scoreboard, error) {
	entries, err := tx.listEntries(ctx, found.ID)
	if err != nil {
		return contract.Scoreboard{}, err
	}
	results := found.scoreEntries(entries)
	scoreboard := contract.Scoreboard{
		TournamentID: found.ID,
		Version:      found.Version,
		Status:       found.status,
		UpdatedAt:    found.UpdatedAt,
		Results:      mapSlice(results, convertResult),
	}
	for _, result := range results {
		if result.Status != scoring.Pending {
			scoreboard.WeighedCount++
		}
		if result.BigFish > 0 {
			scoreboard.BigFish = &contract.BigFish{
				EntrantID:   result.EntryID,
				TeamName:    result.Name,
				WeightLb:    result.BigFish.Pounds(),
				BonusPoints: int(found.BigFishBonus),
			}
		}
	}
	return scoreboard, nil
}

func (e event) scoreEntries(entries []entry) []scoring.Result {
	if e.IsCancelled {
		return nil
	}
	return scoring.ScoreTournament(e.getScoringRules(), mapSlice(entries, entry.buildScoringEntry))
}

func convertResult(result scoring.Result) contract.Result {
	return contract.Result{
		EntrantID: result.EntryID,
		TeamName:  result.Name,
		IsGuest:   result.IsGuest,
		Status:    contract.EntrantStatus(result.Status),
		Place:     result.Place,
		IsTied:    result.IsTied,
		FishCount: result.FishCount,
		PenaltyLb: result.Penalty.Pounds(),
		TotalLb:   result.Net.Pounds(),
		Points:    result.Points,
	}
}
