package tournament

import (
	"cmp"
	"context"
	"fmt"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/problem"
	"weighpoint/server/internal/tournament/names"
	"weighpoint/server/internal/tournament/rosterpaste"
)

const maxAdjustmentPoints = 10_000

var errTeamNotFound = problem.NotFound("This team is no longer on the roster.")

// GetRoster returns the teams of a series by name.
func (s *Service) GetRoster(ctx context.Context, seriesID uuid.UUID) (contract.Roster, error) {
	return readSnapshot(ctx, s, func(tx transaction) (contract.Roster, error) {
		if _, err := tx.getSeries(ctx, seriesID); err != nil {
			return contract.Roster{}, err
		}
		teams, err := tx.queries.ListRosterTeams(ctx, seriesID)
		if err != nil {
			return contract.Roster{}, fmt.Errorf("list roster teams: %w", err)
		}
		counts, err := tx.queries.CountRosterEntries(ctx, seriesID)
		if err != nil {
			return contract.Roster{}, fmt.Errorf("count roster entries: %w", err)
		}
		entryCounts := make(map[uuid.UUID]int, len(counts))
		for _, count := range counts {
			entryCounts[count.TeamID] = int(count.EntryCount)
		}
		return contract.Roster{Teams: mapSlice(teams, func(team db.RosterTeam) contract.RosterTeam {
			return contract.RosterTeam{
				ID: team.ID, Name: team.Name, UserID: team.UserID, IsGuest: team.IsGuest,
				Adjustment: convertAdjustment(team), EntryCount: entryCounts[team.ID],
			}
		})}, nil
	})
}

// PreviewRoster reads team names from pasted text and stores nothing.
func (s *Service) PreviewRoster(
	ctx context.Context,
	hostID, seriesID uuid.UUID,
	text string,
) (contract.RosterPreview, error) {
	teams, err := readSnapshot(ctx, s, func(tx transaction) (*roster, error) {
		if err := tx.checkSeriesHost(ctx, hostID, seriesID); err != nil {
			return nil, err
		}
		return tx.loadRoster(ctx, &seriesID)
	})
	if err != nil {
		return contract.RosterPreview{}, err
	}
	parsed, err := rosterpaste.Parse(text)
	if err != nil {
		return contract.RosterPreview{}, err
	}
	return contract.RosterPreview{
		SkippedLines: parsed.SkippedLines,
		Teams: mapSlice(parsed.Names, func(name string) contract.RosterPreviewTeam {
			if team, isOnRoster := teams.findTeam(name); isOnRoster {
				return contract.RosterPreviewTeam{Name: team.Name, IsOnRoster: true}
			}
			return contract.RosterPreviewTeam{Name: name}
		}),
	}, nil
}

// AddRosterTeams adds those of teamNames that are not on the roster.
func (s *Service) AddRosterTeams(
	ctx context.Context,
	hostID, seriesID uuid.UUID,
	teamNames []string,
) (contract.Roster, error) {
	return s.changeRoster(ctx, hostID, seriesID, func(_ transaction, teams *roster) error {
		for index, text := range teamNames {
			name, err := names.Require(fmt.Sprint("names.", index), text)
			if err != nil {
				return err
			}
			if _, isOnRoster := teams.findTeam(name); isOnRoster {
				continue
			}
			if err := teams.saveTeam(ctx, db.RosterTeam{ID: uuid.New(), Name: name}); err != nil {
				return err
			}
		}
		return nil
	})
}

// UpdateRosterTeam sets a team's name, guest flag and adjustment. Final events keep the guest flag they had.
func (s *Service) UpdateRosterTeam(
	ctx context.Context,
	hostID, id uuid.UUID,
	input contract.RosterTeamInput,
) (contract.Roster, error) {
	return s.changeRosterTeam(ctx, hostID, id, func(tx transaction, teams *roster, team db.RosterTeam) error {
		name, err := names.Require("name", input.Name)
		if err != nil {
			return err
		}
		if team.IsGuest != input.IsGuest {
			if err := tx.queries.SetGuestOnOpenEntries(
				ctx,
				db.SetGuestOnOpenEntriesParams{TeamID: id, IsGuest: input.IsGuest},
			); err != nil {
				return fmt.Errorf("set guest flag on entries: %w", err)
			}
			if err := tx.markSeriesEventsChanged(ctx, team.SeriesID); err != nil {
				return err
			}
		}
		adjustment := getValueOr(input.Adjustment, contract.PointsAdjustment{})
		if input.Adjustment != nil {
			if adjustment.Reason, err = names.Require("adjustment.reason", adjustment.Reason); err != nil {
				return err
			}
		}
		team.Name, team.IsGuest = name, input.IsGuest
		team.AdjustmentPoints, team.AdjustmentReason = int32(adjustment.Points), adjustment.Reason
		return teams.saveTeam(ctx, team)
	})
}

// DeleteRosterTeam removes a team that has no entries.
func (s *Service) DeleteRosterTeam(ctx context.Context, hostID, id uuid.UUID) (contract.Roster, error) {
	return s.changeRosterTeam(ctx, hostID, id, func(tx transaction, _ *roster, team db.RosterTeam) error {
		eventNames, err := tx.queries.ListTeamEventNames(ctx, []uuid.UUID{id})
		if err != nil {
			return fmt.Errorf("list team events: %w", err)
		}
		if len(eventNames) > 0 {
			return problem.Conflict(
				fmt.Sprintf("%s is entered in %s, so it has to stay on the roster.", team.Name, eventNames[0]),
			)
		}
		return wrapError("delete roster team", tx.queries.DeleteRosterTeam(ctx, id))
	})
}

// MergeRosterTeam gives the entries, adjustment and account of team id to targetID, and removes team id.
func (s *Service) MergeRosterTeam(ctx context.Context, hostID, id, targetID uuid.UUID) (contract.Roster, error) {
	return s.changeRosterTeam(ctx, hostID, id, func(tx transaction, teams *roster, source db.RosterTeam) error {
		target, isOnRoster := teams.teamsByID[targetID]
		if !isOnRoster || targetID == id {
			return problem.Invalid("targetTeamId", "Choose another team on this roster.")
		}
		eventNames, err := tx.queries.ListTeamEventNames(ctx, []uuid.UUID{id, targetID})
		if err != nil {
			return fmt.Errorf("list shared events: %w", err)
		}
		if len(eventNames) > 0 {
			return problem.Conflict(
				fmt.Sprintf("Both teams are entered in %s, so they can't be one team.", eventNames[0]),
			)
		}
		if err := teams.reassignEntries(ctx, id, target); err != nil {
			return err
		}
		if err := tx.queries.DeleteRosterTeam(ctx, id); err != nil {
			return fmt.Errorf("delete merged team: %w", err)
		}
		target.UserID = cmp.Or(target.UserID, source.UserID)
		target.AdjustmentPoints = min(
			max(target.AdjustmentPoints+source.AdjustmentPoints, -maxAdjustmentPoints),
			maxAdjustmentPoints,
		)
		target.AdjustmentReason = cmp.Or(target.AdjustmentReason, source.AdjustmentReason)
		return teams.saveTeam(ctx, target)
	})
}

func (s *Service) changeRoster(
	ctx context.Context,
	hostID, seriesID uuid.UUID,
	change func(transaction, *roster) error,
) (contract.Roster, error) {
	err := s.changeSeries(ctx, hostID, seriesID, func(tx transaction) error {
		teams, err := tx.loadRoster(ctx, &seriesID)
		if err != nil {
			return err
		}
		return change(tx, teams)
	})
	if err != nil {
		return contract.Roster{}, err
	}
	return s.GetRoster(ctx, seriesID)
}

func (s *Service) changeRosterTeam(
	ctx context.Context,
	hostID, id uuid.UUID,
	change func(transaction, *roster, db.RosterTeam) error,
) (contract.Roster, error) {
	unlocked, err := s.queries.GetRosterTeam(ctx, id)
	if err != nil {
		return contract.Roster{}, wrapLookupError("get roster team", err, errTeamNotFound)
	}
	return s.changeRoster(ctx, hostID, unlocked.SeriesID, func(tx transaction, teams *roster) error {
		team, isOnRoster := teams.teamsByID[id]
		if !isOnRoster {
			return errTeamNotFound
		}
		return change(tx, teams, team)
	})
}

func convertAdjustment(team db.RosterTeam) *contract.PointsAdjustment {
	if team.AdjustmentPoints == 0 {
		return nil
	}
	return &contract.PointsAdjustment{Points: int(team.AdjustmentPoints), Reason: team.AdjustmentReason}
}
