package tournament

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/scoring"
)

// GetStandings returns the season standings of a series.
func (s *Service) GetStandings(ctx context.Context, seriesID uuid.UUID) (contract.Standings, error) {
	return readSnapshot(ctx, s, func(tx transaction) (contract.Standings, error) {
		events, err := tx.listSeriesEvents(ctx, seriesID)
		if err != nil {
			return contract.Standings{}, err
		}
		return tx.buildStandings(ctx, seriesID, events)
	})
}

func (tx transaction) listSeriesEvents(ctx context.Context, seriesID uuid.UUID) ([]event, error) {
	ids, err := tx.queries.ListSeriesEventIDs(ctx, seriesID)
	if err != nil {
		return nil, fmt.Errorf("list series events: %w", err)
	}
	return tx.getEvents(ctx, ids...)
}

func (tx transaction) buildStandings(
	ctx context.Context,
	seriesID uuid.UUID,
	allEvents []event,
) (contract.Standings, error) {
	series, err := tx.getSeries(ctx, seriesID)
	if err != nil {
		return contract.Standings{}, err
	}
	teams, err := tx.loadRoster(ctx, &seriesID)
	if err != nil {
		return contract.Standings{}, err
	}
	events := slices.DeleteFunc(slices.Clone(allEvents), func(e event) bool { return !e.hasResults() })
	entries, err := tx.listEntries(ctx, mapSlice(events, func(e event) uuid.UUID { return e.ID })...)
	if err != nil {
		return contract.Standings{}, err
	}

	season := scoring.Season{
		Events:         scoreEvents(events, entries),
		BestEventCount: int(getValueOr(series.BestEventCount, 0)),
	}
	for _, team := range teams.teamsByID {
		season.Teams = append(
			season.Teams,
			scoring.Team{ID: team.ID, Name: team.Name, Adjustment: int(team.AdjustmentPoints)},
		)
	}
	return contract.Standings{
		SeriesID:  seriesID,
		Version:   series.Version,
		UpdatedAt: series.UpdatedAt,
		Events: mapSlice(events, func(e event) contract.StandingsEvent {
			return contract.StandingsEvent{ID: e.ID, Name: e.Name, Date: types.Date{Time: e.Date}, Status: e.status}
		}),
		Results: mapSlice(scoring.ScoreSeason(season), func(standing scoring.Standing) contract.Standing {
			return convertStanding(standing, teams.teamsByID[standing.Team.ID])
		}),
	}, nil
}

func scoreEvents(events []event, entries []entry) []scoring.Event {
	entriesByEvent := make(map[uuid.UUID][]entry, len(events))
	teamIDsByEntrant := make(map[uuid.UUID]uuid.UUID, len(entries))
	for _, item := range entries {
		entriesByEvent[item.TournamentID] = append(entriesByEvent[item.TournamentID], item)
		teamIDsByEntrant[item.ID] = getValueOr(item.TeamID, uuid.Nil)
	}
	return mapSlice(events, func(e event) scoring.Event {
		results := make(map[uuid.UUID]scoring.Result, len(entriesByEvent[e.ID]))
		for _, result := range e.scoreEntries(entriesByEvent[e.ID]) {
			results[teamIDsByEntrant[result.EntryID]] = result
		}
		return scoring.Event{IsFinal: e.State == stateFinal, Results: results}
	})
}

func convertStanding(standing scoring.Standing, team db.RosterTeam) contract.Standing {
	converted := contract.Standing{
		TeamID:     team.ID,
		TeamName:   team.Name,
		Place:      standing.Place,
		IsTied:     standing.IsTied,
		Points:     standing.Points,
		TotalLb:    standing.Net.Pounds(),
		WinCount:   standing.WinCount,
		Adjustment: convertAdjustment(team),
		Scores: mapSlice(standing.Scores, func(score scoring.Score) contract.EventScore {
			if !score.IsEntered {
				return contract.EventScore{}
			}
			return contract.EventScore{Points: &score.Points, IsDropped: score.IsDropped}
		}),
	}
	if standing.PreviousPlace > 0 {
		converted.PreviousPlace = &standing.PreviousPlace
	}
	return converted
}
