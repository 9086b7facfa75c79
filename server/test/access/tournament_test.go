package access_test

import (
	"testing"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/tournamenttest"
)

// A hostedSeason is a live event in a series, with one team that has weighed a fish.
type hostedSeason struct {
	tournamenttest.Host
	season  tournamenttest.Season
	event   tournamenttest.Event
	entrant contract.Entrant
	weigh   contract.WeighInput
}

func createTournamentCase(attempt func(owned hostedSeason, stranger *apitest.Client) apitest.Response) ownerCase {
	return func(_ *testing.T, server *apitest.Server, owner, stranger *apitest.Client) apitest.Response {
		owned := hostedSeason{Host: tournamenttest.NewHostWithClient(server, owner)}
		owned.season = owned.CreateSeason(nil)
		owned.event = owned.season.CreateEvent()
		owned.entrant = owned.event.AddTeam("Reel Deal")
		owned.weigh = owned.SaveWeigh(owned.BuildWeigh(owned.entrant.ID, 3))
		return attempt(owned, stranger)
	}
}

var tournamentOwnerCases = map[string]ownerCase{
	"updateTournament": createTournamentCase(func(owned hostedSeason, stranger *apitest.Client) apitest.Response {
		return stranger.Put(owned.event.Path, owned.BuildInput())
	}),
	"deleteTournament": createTournamentCase(func(owned hostedSeason, stranger *apitest.Client) apitest.Response {
		return stranger.Delete(owned.event.Path)
	}),
	"publishTournament": createTournamentCase(func(owned hostedSeason, stranger *apitest.Client) apitest.Response {
		return stranger.Post(owned.CreateDraft().Path+"/publish", nil)
	}),
	"finaliseTournament": createTournamentCase(func(owned hostedSeason, stranger *apitest.Client) apitest.Response {
		return stranger.Post(owned.event.Path+"/finalise", nil)
	}),
	"saveEntrant": createTournamentCase(func(owned hostedSeason, stranger *apitest.Client) apitest.Response {
		return stranger.Post(owned.event.Path+"/entrants", owned.event.BuildEntrant("Grass Rats"))
	}),
	"enterRosterTeams": createTournamentCase(func(owned hostedSeason, stranger *apitest.Client) apitest.Response {
		return stranger.Post(
			owned.event.Path+"/entrants/roster",
			contract.RosterSelection{TeamIds: []uuid.UUID{*owned.entrant.TeamID}},
		)
	}),
	"deleteEntrant": createTournamentCase(func(owned hostedSeason, stranger *apitest.Client) apitest.Response {
		return stranger.Delete("/entrants/" + owned.entrant.ID.String())
	}),
	"saveWeighSlip": createTournamentCase(func(owned hostedSeason, stranger *apitest.Client) apitest.Response {
		return stranger.Put("/entrants/"+owned.entrant.ID.String()+"/slip", owned.BuildBagSlip(5, 12))
	}),
	"saveWeigh": createTournamentCase(func(owned hostedSeason, stranger *apitest.Client) apitest.Response {
		return stranger.Post("/weighs", owned.BuildWeigh(owned.entrant.ID, 4))
	}),
	"deleteWeigh": createTournamentCase(func(owned hostedSeason, stranger *apitest.Client) apitest.Response {
		return stranger.Delete("/weighs/" + owned.weigh.ID.String())
	}),
	"updateSeries": createTournamentCase(func(owned hostedSeason, stranger *apitest.Client) apitest.Response {
		return stranger.Put(owned.season.Path, contract.SeriesInput{Name: "Renamed", Year: 2027})
	}),
	"deleteSeries": createTournamentCase(func(owned hostedSeason, stranger *apitest.Client) apitest.Response {
		return stranger.Delete(owned.CreateSeason(nil).Path)
	}),
	"addRosterTeams": createTournamentCase(func(owned hostedSeason, stranger *apitest.Client) apitest.Response {
		return stranger.Post(owned.season.Path+"/teams", contract.RosterAddition{Names: []string{"Grass Rats"}})
	}),
	"previewRoster": createTournamentCase(func(owned hostedSeason, stranger *apitest.Client) apitest.Response {
		return stranger.Post(owned.season.Path+"/teams/preview", contract.RosterPaste{Text: "Grass Rats"})
	}),
	"updateRosterTeam": createTournamentCase(func(owned hostedSeason, stranger *apitest.Client) apitest.Response {
		return stranger.Put(owned.season.GetTeamPath("Reel Deal"), contract.RosterTeamInput{Name: "Renamed"})
	}),
	"deleteRosterTeam": createTournamentCase(func(owned hostedSeason, stranger *apitest.Client) apitest.Response {
		return stranger.Delete(owned.season.GetTeamPath("Grass Rats"))
	}),
	"mergeRosterTeam": createTournamentCase(func(owned hostedSeason, stranger *apitest.Client) apitest.Response {
		return stranger.Post(
			owned.season.GetTeamPath("Grass Rats")+"/merge",
			contract.RosterMerge{TargetTeamID: *owned.entrant.TeamID},
		)
	}),
}
