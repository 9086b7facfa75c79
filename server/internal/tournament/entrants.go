package tournament

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/devicetime"
	"weighpoint/server/internal/problem"
	"weighpoint/server/internal/tournament/names"
)

var errEntrantNotFound = problem.NotFound("This team is no longer in the tournament.")

// ListEntrants returns every entrant with its weighs.
func (s *Service) ListEntrants(ctx context.Context, viewerID, tournamentID uuid.UUID) (contract.EntrantList, error) {
	return readSnapshot(ctx, s, func(tx transaction) (contract.EntrantList, error) {
		found, err := tx.getVisibleEvent(ctx, viewerID, tournamentID)
		if err != nil {
			return contract.EntrantList{}, err
		}
		entries, err := tx.listEntries(ctx, tournamentID)
		return contract.EntrantList{Version: found.Version, Entrants: mapSlice(entries, found.convertEntrant)}, err
	})
}

// SaveEntrant adds or edits an entrant, unless the stored one is later, and returns what is stored.
func (s *Service) SaveEntrant(
	ctx context.Context,
	hostID, tournamentID uuid.UUID,
	input contract.EntrantInput,
) (contract.Entrant, error) {
	var saved contract.Entrant
	err := s.changeOpenEvent(ctx, hostID, tournamentID, func(tx transaction, locked event) error {
		entrant, err := tx.queries.GetEntrant(ctx, input.ID)
		switch {
		case errors.Is(err, pgx.ErrNoRows):
			entrant = db.Entrant{ID: input.ID, TournamentID: tournamentID}
		case err != nil:
			return fmt.Errorf("get entrant: %w", err)
		case entrant.TournamentID != tournamentID:
			return problem.Conflict("This entry belongs to another tournament.")
		}
		if !devicetime.Clamp(input.UpdatedAt, tx.now).Before(entrant.UpdatedAt) {
			if err := tx.applyEntrantInput(ctx, locked, &entrant, input); err != nil {
				return err
			}
		}
		entries, err := tx.loadEntries(ctx, []db.Entrant{entrant})
		if err != nil {
			return err
		}
		saved = locked.convertEntrant(entries[0])
		return nil
	})
	return saved, err
}

func (tx transaction) applyEntrantInput(
	ctx context.Context,
	locked event,
	entrant *db.Entrant,
	input contract.EntrantInput,
) error {
	name, err := names.Require("teamName", input.TeamName)
	if err != nil {
		return err
	}
	entrants, err := tx.loadRegistry(ctx, locked)
	if err != nil {
		return err
	}
	if team, isOnRoster := entrants.roster.findTeam(name); isOnRoster && !isSameID(entrant.TeamID, team.ID) {
		entrant.IsGuest = team.IsGuest
	}
	entrant.TeamName = name
	entrant.IsGuest = getValueOr(input.IsGuest, entrant.IsGuest)
	entrant.BoatNumber = int32(getValueOr(input.BoatNumber, int(entrant.BoatNumber)))
	entrant.IsDeleted = false
	entrant.UpdatedAt = devicetime.Clamp(input.UpdatedAt, tx.now)
	return entrants.saveEntrant(ctx, entrant)
}

// DeleteEntrant leaves a tombstone, unless the entrant was edited after deletedAt. A nil deletedAt means now.
func (s *Service) DeleteEntrant(ctx context.Context, hostID, id uuid.UUID, deletedAt *time.Time) error {
	entrant, err := s.queries.GetEntrant(ctx, id)
	if err != nil {
		return wrapLookupError("get entrant", err, nil)
	}
	return s.changeOpenEvent(ctx, hostID, entrant.TournamentID, func(tx transaction, _ event) error {
		params := db.DeleteEntrantParams{ID: id, DeletedAt: devicetime.Clamp(getValueOr(deletedAt, tx.now), tx.now)}
		return wrapError("delete entrant", tx.queries.DeleteEntrant(ctx, params))
	})
}

// EnterRosterTeams enters those of teamIDs that are not entered yet.
func (s *Service) EnterRosterTeams(
	ctx context.Context,
	hostID, tournamentID uuid.UUID,
	teamIDs []uuid.UUID,
) (contract.EntrantList, error) {
	err := s.changeOpenEvent(ctx, hostID, tournamentID, func(tx transaction, locked event) error {
		entrants, err := tx.loadRegistry(ctx, locked)
		if err != nil {
			return err
		}
		for _, teamID := range teamIDs {
			team, isOnRoster := entrants.roster.teamsByID[teamID]
			if !isOnRoster {
				return problem.Invalid("teamIds", "A chosen team isn't on the roster of this tournament's series.")
			}
			if _, isEntered := entrants.idsByNameKey[team.NameKey]; isEntered {
				continue
			}
			entrant := db.Entrant{
				ID:           uuid.New(),
				TournamentID: tournamentID,
				TeamName:     team.Name,
				IsGuest:      team.IsGuest,
				UpdatedAt:    tx.now,
			}
			if err := entrants.saveEntrant(ctx, &entrant); err != nil {
				return err
			}
		}
		return nil
	})
	if err != nil {
		return contract.EntrantList{}, err
	}
	return s.ListEntrants(ctx, hostID, tournamentID)
}
