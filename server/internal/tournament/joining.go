package tournament

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/problem"
	"weighpoint/server/internal/tournament/names"
)

// JoinTournament enters the user in an upcoming tournament. Joining twice changes nothing.
func (s *Service) JoinTournament(
	ctx context.Context,
	userID, id uuid.UUID,
	teamName string,
) (contract.Tournament, error) {
	return s.changeOwnEntry(ctx, userID, id, func(tx transaction, entrants *registry) error {
		if _, isEntered := entrants.findUserEntrant(userID); isEntered {
			return nil
		}
		name, err := tx.chooseTeamName(ctx, entrants.roster, userID, teamName)
		if err != nil {
			return err
		}
		team, _ := entrants.roster.findTeam(name)
		return entrants.saveEntrant(ctx, &db.Entrant{
			ID: uuid.New(), TournamentID: id, UserID: &userID, TeamName: name, IsGuest: team.IsGuest, UpdatedAt: tx.now,
		})
	})
}

// WithdrawFromTournament removes the user's entry from an upcoming tournament.
func (s *Service) WithdrawFromTournament(ctx context.Context, userID, id uuid.UUID) (contract.Tournament, error) {
	return s.changeOwnEntry(ctx, userID, id, func(tx transaction, entrants *registry) error {
		entrant, isEntered := entrants.findUserEntrant(userID)
		if !isEntered {
			return nil
		}
		entrant.IsDeleted, entrant.UpdatedAt = true, tx.now
		return wrapError("withdraw entrant", tx.queries.SaveEntrant(ctx, db.SaveEntrantParams(entrant)))
	})
}

func (s *Service) changeOwnEntry(
	ctx context.Context,
	userID, id uuid.UUID,
	change func(transaction, *registry) error,
) (contract.Tournament, error) {
	err := s.runWrite(ctx, func(tx transaction) error {
		locked, err := tx.lockEvent(ctx, userID, id)
		if err != nil {
			return err
		}
		if locked.status != contract.TournamentStatusUpcoming {
			return problem.Conflict("You can join or withdraw only before the start. Ask the host.")
		}
		entrants, err := tx.loadRegistry(ctx, locked)
		if err != nil {
			return err
		}
		if err := change(tx, entrants); err != nil {
			return err
		}
		return tx.markEventChanged(ctx, locked)
	})
	return s.getChangedTournament(ctx, userID, id, err)
}

// chooseTeamName keeps a user on one team for the whole season.
func (tx transaction) chooseTeamName(
	ctx context.Context,
	teams *roster,
	userID uuid.UUID,
	requestedName string,
) (string, error) {
	ownTeams, err := tx.queries.ListUserTeams(ctx, userID)
	if err != nil {
		return "", fmt.Errorf("list user teams: %w", err)
	}
	for _, team := range ownTeams {
		if isSameID(teams.seriesID, team.SeriesID) {
			return team.Name, nil
		}
	}
	if team, isOnRoster := teams.findTeam(requestedName); isOnRoster && team.UserID != nil {
		return "", problem.Invalid("teamName", "Another angler in this series has that team name.")
	}
	return names.Require("teamName", requestedName)
}
