package tournament

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"weighpoint/server/internal/db"
	"weighpoint/server/internal/problem"
	"weighpoint/server/internal/tournament/names"
)

// A roster holds the teams of one locked series. Outside a series it is empty and links nothing.
type roster struct {
	tx             transaction
	seriesID       *uuid.UUID
	teamsByID      map[uuid.UUID]db.RosterTeam
	teamsByNameKey map[string]db.RosterTeam
}

func (tx transaction) loadRoster(ctx context.Context, seriesID *uuid.UUID) (*roster, error) {
	loaded := &roster{
		tx:             tx,
		seriesID:       seriesID,
		teamsByID:      map[uuid.UUID]db.RosterTeam{},
		teamsByNameKey: map[string]db.RosterTeam{},
	}
	if seriesID == nil {
		return loaded, nil
	}
	teams, err := tx.queries.ListRosterTeams(ctx, *seriesID)
	if err != nil {
		return nil, fmt.Errorf("list roster teams: %w", err)
	}
	for _, team := range teams {
		loaded.teamsByID[team.ID], loaded.teamsByNameKey[team.NameKey] = team, team
	}
	return loaded, nil
}

func (r *roster) findTeam(name string) (db.RosterTeam, bool) {
	team, isOnRoster := r.teamsByNameKey[names.GetKey(name)]
	return team, isOnRoster
}

func (r *roster) hasUser(userID uuid.UUID) bool {
	for _, team := range r.teamsByID {
		if isSameID(team.UserID, userID) {
			return true
		}
	}
	return false
}

// linkEntrant ties an entrant to the team of its name. An unknown name renames the entrant's team, or else adds one.
func (r *roster) linkEntrant(ctx context.Context, entrant *db.Entrant) error {
	if _, isLinked := r.teamsByID[getValueOr(entrant.TeamID, uuid.Nil)]; !isLinked {
		entrant.TeamID = nil // The tournament may have left the team's series.
	}
	if r.seriesID == nil {
		return nil
	}
	team, isOnRoster := r.findTeam(entrant.TeamName)
	var err error
	switch {
	case entrant.TeamID != nil && (!isOnRoster || team.ID == *entrant.TeamID):
		team = r.teamsByID[*entrant.TeamID]
		team.Name = entrant.TeamName
		err = r.saveTeam(ctx, team)
	case !isOnRoster:
		team = db.RosterTeam{ID: uuid.New(), Name: entrant.TeamName, IsGuest: entrant.IsGuest}
		if entrant.UserID != nil && !r.hasUser(*entrant.UserID) {
			team.UserID = entrant.UserID
		}
		err = r.saveTeam(ctx, team)
	}
	entrant.TeamID, entrant.TeamName = &team.ID, team.Name
	if entrant.UserID == nil {
		entrant.UserID = team.UserID
	}
	return err
}

// saveTeam adds or replaces a team, and passes a new name on to its entries in every event.
func (r *roster) saveTeam(ctx context.Context, team db.RosterTeam) error {
	previous, isOnRoster := r.teamsByID[team.ID]
	if !isOnRoster && len(r.teamsByID) >= maxRosterTeamCount {
		return problem.Invalid("name", fmt.Sprintf("A roster holds at most %d teams.", maxRosterTeamCount))
	}
	team.SeriesID, team.NameKey = *r.seriesID, names.GetKey(team.Name)
	if other, isTaken := r.teamsByNameKey[team.NameKey]; isTaken && other.ID != team.ID {
		return problem.Invalid(
			"name",
			fmt.Sprintf("“%s” is already on the roster. Merge the two if they are one team.", other.Name),
		)
	}
	if err := r.tx.queries.SaveRosterTeam(ctx, db.SaveRosterTeamParams(team)); err != nil {
		return fmt.Errorf("save roster team: %w", err)
	}
	delete(r.teamsByNameKey, previous.NameKey)
	r.teamsByID[team.ID], r.teamsByNameKey[team.NameKey] = team, team
	if !isOnRoster || previous.Name == team.Name {
		return nil
	}
	return r.reassignEntries(ctx, team.ID, team)
}

func (r *roster) reassignEntries(ctx context.Context, teamID uuid.UUID, target db.RosterTeam) error {
	err := r.tx.queries.ReassignTeamEntries(
		ctx,
		db.ReassignTeamEntriesParams{TeamID: teamID, TargetTeamID: target.ID, TeamName: target.Name},
	)
	if err != nil {
		return fmt.Errorf("reassign team entries: %w", err)
	}
	if err := r.tx.markSeriesChanged(ctx, r.seriesID); err != nil {
		return err
	}
	return r.tx.markSeriesEventsChanged(ctx, target.SeriesID)
}
