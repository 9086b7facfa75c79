package tournament

import (
	"encoding/json"
	"fmt"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/problem"
	"weighpoint/server/internal/scoring"
	"weighpoint/server/internal/weight"
)

// DefaultClubRules are the rules of a host who chooses none.
func DefaultClubRules() contract.ClubRules {
	defaults := scoring.DefaultClubRules()
	return contract.ClubRules{
		TieBreaks:   []contract.TieBreak{},
		PointsTable: defaults.PointsTable,
		NoCatchMode: contract.NoCatchMode(defaults.NoCatchMode),
	}
}

func decodeClubRules(encoded []byte) (contract.ClubRules, error) {
	rules := DefaultClubRules()
	if encoded == nil {
		return rules, nil
	}
	err := json.Unmarshal(encoded, &rules)
	return rules, wrapError("decode club rules", err)
}

// encodeClubRules validates rules and returns their stored form, which is nil for nil.
func encodeClubRules(rules *contract.ClubRules) ([]byte, error) {
	if rules == nil {
		return nil, nil
	}
	for index := 1; index < len(rules.PointsTable); index++ {
		if rules.PointsTable[index] > rules.PointsTable[index-1] {
			message := fmt.Sprintf("%s place can't earn more than %s.", formatOrdinal(index+1), formatOrdinal(index))
			return nil, problem.Invalid("clubRules.pointsTable", message)
		}
	}
	encoded, err := json.Marshal(rules)
	return encoded, wrapError("encode club rules", err)
}

func (e event) getScoringRules() scoring.Rules {
	club := scoring.ClubRules{
		DeadFishPenalty: weight.FromPounds(e.clubRules.DeadFishPenaltyLb),
		PointsTable:     e.clubRules.PointsTable,
		NoCatchMode:     scoring.NoCatchMode(e.clubRules.NoCatchMode),
		NoCatchPoints:   e.clubRules.NoCatchPoints,
	}
	for _, tieBreak := range e.clubRules.TieBreaks {
		club.TieBreaks = append(club.TieBreaks, scoring.TieBreak(tieBreak))
	}
	return scoring.Rules{
		Format:       scoring.Format(e.Format),
		MaxFish:      int(e.MaxFish),
		BigFishBonus: int(e.BigFishBonus),
		Club:         club,
	}
}
