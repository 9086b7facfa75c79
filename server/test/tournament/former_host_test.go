package tournament_test

import (
	"net/http"
	"testing"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
	"weighpoint/server/test/tournamenttest"
)

func deleteAccount(client *apitest.Client) {
	client.Delete("/me").ExpectStatus(http.StatusNoContent)
}

func TestDeletedHostsLiveEventBecomesFinalAsItStands(t *testing.T) {
	host := startHost(t)
	event := host.CreateEvent()
	event.AddTeam("A", 3)

	deleteAccount(host.Client)

	expect.Equal(t, "Former host", event.Reload().HostName)
	expect.Equal(t, contract.TournamentStatusFinal, event.Reload().Status)
	expect.Equal(t, []string{"1, A, 3, 151"}, listResults(event.GetScoreboard()))
}

func TestDeletedHostsUpcomingEventClosesWithoutResults(t *testing.T) {
	season := startHost(t).CreateSeason(nil)
	event := season.CreateEvent(startTomorrow)
	event.AddTeam("A")

	deleteAccount(season.Host.Client)

	expect.Equal(t, contract.TournamentStatusFinal, event.Reload().Status)
	expect.Equal(t, nil, listResults(event.GetScoreboard()))
	expect.Equal(t, nil, listStandings(season.GetStandings()))
}

func TestDeletedHostsDraftAndItsEmptySeriesAreRemoved(t *testing.T) {
	host := startHost(t)
	season := host.CreateSeason(nil)
	host.CreateDraft(tournamenttest.WithSeason(season))

	deleteAccount(host.Client)

	host.Server.Guest().Get(season.Path).ExpectStatus(http.StatusNotFound)
}

func TestDeletedEntrantKeepsOnlyTheTeamName(t *testing.T) {
	host := startHost(t)
	event, user := host.CreateSeason(nil).CreateEvent(startTomorrow), host.Server.CreateFreeUser()
	joinEvent(user, event, "Dawn Patrol")

	deleteAccount(user.Client)

	entrant := event.ListEntrants()[0]
	expect.Equal(t, "Dawn Patrol", entrant.TeamName)
	expect.Equal(t, nil, entrant.UserID)
}
