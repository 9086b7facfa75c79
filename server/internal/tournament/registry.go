package tournament

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"weighpoint/server/internal/db"
	"weighpoint/server/internal/problem"
	"weighpoint/server/internal/tournament/names"
)

// A registry holds the entrants of one locked event and applies the rules that every way of entering shares.
type registry struct {
	tx       transaction
	roster   *roster
	entrants []db.Entrant
	// idsByNameKey maps names.GetKey of each team name to its entrant.
	idsByNameKey map[string]uuid.UUID
}

func (tx transaction) loadRegistry(ctx context.Context, locked event) (*registry, error) {
	entrants, err := tx.queries.ListEntrants(ctx, []uuid.UUID{locked.ID})
	if err != nil {
		return nil, fmt.Errorf("list entrants: %w", err)
	}
	teams, err := tx.loadRoster(ctx, locked.SeriesID)
	if err != nil {
		return nil, err
	}
	idsByNameKey := make(map[string]uuid.UUID, len(entrants))
	for _, entrant := range entrants {
		idsByNameKey[names.GetKey(entrant.TeamName)] = entrant.ID
	}
	return &registry{tx: tx, roster: teams, entrants: entrants, idsByNameKey: idsByNameKey}, nil
}

func (r *registry) findUserEntrant(userID uuid.UUID) (db.Entrant, bool) {
	index := slices.IndexFunc(r.entrants, func(entrant db.Entrant) bool { return isSameID(entrant.UserID, userID) })
	if index < 0 {
		return db.Entrant{}, false
	}
	return r.entrants[index], true
}

// saveEntrant adds or replaces an entrant, filling in its roster team and, when it is 0, its boat number.
func (r *registry) saveEntrant(ctx context.Context, entrant *db.Entrant) error {
	nameKey := names.GetKey(entrant.TeamName)
	if id, isTaken := r.idsByNameKey[nameKey]; isTaken && id != entrant.ID {
		return problem.Invalid("teamName", fmt.Sprintf("A team named “%s” is already entered.", entrant.TeamName))
	}
	r.entrants = slices.DeleteFunc(r.entrants, func(other db.Entrant) bool { return other.ID == entrant.ID })
	if len(r.entrants) >= maxEntrantCount {
		return problem.Invalid("teamName", fmt.Sprintf("A tournament holds at most %d teams.", maxEntrantCount))
	}
	if err := r.roster.linkEntrant(ctx, entrant); err != nil {
		return err
	}
	// A user has one entry per event, also when the host enters a second team of that user.
	if _, isEntered := r.findUserEntrant(getValueOr(entrant.UserID, uuid.Nil)); isEntered {
		entrant.UserID = nil
	}
	if entrant.BoatNumber == 0 {
		entrant.BoatNumber = r.getNextBoatNumber()
	}
	r.entrants = append(r.entrants, *entrant)
	r.idsByNameKey[nameKey] = entrant.ID
	return wrapError("save entrant", r.tx.queries.SaveEntrant(ctx, db.SaveEntrantParams(*entrant)))
}

func (r *registry) getNextBoatNumber() int32 {
	var highest int32
	for _, entrant := range r.entrants {
		highest = max(highest, entrant.BoatNumber)
	}
	return highest + 1
}
