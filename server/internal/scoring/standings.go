package scoring

import (
	"cmp"
	"slices"

	"github.com/google/uuid"

	"weighpoint/server/internal/weight"
)

// Season is the input of ScoreSeason.
type Season struct {
	Teams []Team
	// Events are in date order.
	Events []Event
	// BestEventCount is how many of a team's best scores count; 0 counts all.
	BestEventCount int
}

// Team is a member of the roster.
type Team struct {
	ID         uuid.UUID
	Name       string
	Adjustment int
}

// Event holds a tournament's results by team id.
type Event struct {
	IsFinal bool
	Results map[uuid.UUID]Result
}

// Standing is one team's line in the season standings.
type Standing struct {
	Team   Team
	Place  int
	IsTied bool
	// PreviousPlace is the place before the latest event, or 0 when the team had none.
	PreviousPlace int
	Points        int
	Net           weight.Weight
	WinCount      int
	// Scores has one element per event.
	Scores []Score
}

// Score is a team's points in one event.
type Score struct {
	IsEntered bool
	Points    int
	IsDropped bool
}

// ScoreSeason ranks the teams that have an entry as a member or an adjustment.
// Equal points share a place and are listed by weight.
func ScoreSeason(season Season) []Standing {
	standings := rankTeams(season)
	if len(season.Events) < 2 {
		return standings
	}
	season.Events = season.Events[:len(season.Events)-1]
	previousPlaces := make(map[uuid.UUID]int)
	for _, standing := range rankTeams(season) {
		previousPlaces[standing.Team.ID] = standing.Place
	}
	for index := range standings {
		standings[index].PreviousPlace = previousPlaces[standings[index].Team.ID]
	}
	return standings
}

func rankTeams(season Season) []Standing {
	var standings []Standing
	for _, team := range season.Teams {
		standing := sumScores(season, team)
		if team.Adjustment != 0 ||
			slices.ContainsFunc(standing.Scores, func(score Score) bool { return score.IsEntered }) {
			standings = append(standings, standing)
		}
	}
	comparePoints := func(a, b Standing) int { return cmp.Compare(b.Points, a.Points) }
	slices.SortFunc(standings, func(a, b Standing) int {
		if order := cmp.Or(comparePoints(a, b), cmp.Compare(b.Net, a.Net)); order != 0 {
			return order
		}
		return compareNames(a.Team.Name, b.Team.Name)
	})
	for index, rank := range rankSorted(standings, comparePoints) {
		standings[index].Place, standings[index].IsTied = rank.place, rank.isTied
	}
	return standings
}

func sumScores(season Season, team Team) Standing {
	standing := Standing{Team: team, Points: team.Adjustment, Scores: make([]Score, len(season.Events))}
	var enteredScores []*Score
	for index, event := range season.Events {
		result, isEntered := event.Results[team.ID]
		if !isEntered || result.IsGuest {
			continue
		}
		standing.Scores[index] = Score{IsEntered: true, Points: result.Points}
		enteredScores = append(enteredScores, &standing.Scores[index])
		standing.Net += result.Net
		if event.IsFinal && result.Place == 1 && result.Net > 0 {
			standing.WinCount++
		}
	}

	// The stable sort drops the later of two equal scores.
	slices.SortStableFunc(enteredScores, func(a, b *Score) int { return cmp.Compare(b.Points, a.Points) })
	for index, score := range enteredScores {
		score.IsDropped = season.BestEventCount > 0 && index >= season.BestEventCount
		if !score.IsDropped {
			standing.Points += score.Points
		}
	}
	return standing
}
