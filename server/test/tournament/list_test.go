package tournament_test

import (
	"net/url"
	"testing"
	"time"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
	"weighpoint/server/test/tournamenttest"
)

func TestListFiltersByStatus(t *testing.T) {
	host := startHost(t)
	host.CreateEvent(tournamenttest.WithName("Final"), tournamenttest.ShiftStart(-time.Hour)).Finalise()
	host.CreateEvent(tournamenttest.WithName("Live"))
	host.CreateEvent(tournamenttest.WithName("Upcoming"), startTomorrow)
	host.CreateDraft(tournamenttest.WithName("Draft"), startTomorrow, startTomorrow)

	for query, expected := range map[string][]string{
		"":                {"Final", "Live", "Upcoming", "Draft"},
		"status=upcoming": {"Upcoming", "Draft"},
		"status=live":     {"Live"},
		"status=active":   {"Live", "Upcoming"},
		"status=final":    {"Final"},
	} {
		t.Run(query, func(t *testing.T) { expect.Equal(t, expected, listTournamentNames(host.InTest(t), query)) })
	}
}

func TestListHidesDraftsFromGuests(t *testing.T) {
	host := startHost(t)
	host.CreateDraft()

	expect.Equal(t, nil, listTournamentNames(host.Server.Guest(), ""))
}

func TestListFiltersByWater(t *testing.T) {
	host := startHost(t)
	host.CreateEvent()
	host.CreateEvent(
		tournamenttest.WithName("River Open"),
		func(input *contract.TournamentInput) { input.WaterID = tournamenttest.OtherWaterID },
	)

	expect.Equal(t, []string{"River Open"}, listTournamentNames(host.Client, "waterId="+tournamenttest.OtherWaterID))
}

func TestListMatchesNameLiterallyInAnyCase(t *testing.T) {
	host := startHost(t)
	host.CreateEvent(tournamenttest.WithName("100% Payback"))
	host.CreateEvent(tournamenttest.WithName("100 Boat Payback"))

	expect.Equal(t, []string{"100% Payback"}, listTournamentNames(host.Client, "q="+url.QueryEscape("% PAY")))
}

func TestMineListsHostedAndEnteredTournaments(t *testing.T) {
	host := startHost(t)
	user := host.Server.CreateFreeUser()
	host.CreateEvent(tournamenttest.WithName("Unrelated"))
	tournamenttest.NewHostWithClient(host.Server, user.Client).CreateEvent(tournamenttest.WithName("Hosted"))
	joinEvent(user, host.CreateEvent(tournamenttest.WithName("Entered"), startTomorrow), "Dawn Patrol")

	expect.Equal(t, []string{"Hosted", "Entered"}, listTournamentNames(user.Client, "mine=true"))
}

func TestCursorContinuesEachOrder(t *testing.T) {
	host := startHost(t)
	for index, name := range []string{"A", "B", "C"} {
		host.CreateEvent(tournamenttest.WithName(name), tournamenttest.ShiftStart(time.Duration(index)*time.Minute)).
			Finalise()
	}

	for query, expected := range map[string][]string{"limit=2": {"C"}, "limit=2&status=final": {"A"}} {
		firstPage := apitest.Decode[contract.TournamentPage](host.Get("/tournaments?" + query))
		expect.Equal(t, expected, listTournamentNames(host.Client, query+"&cursor="+*firstPage.NextCursor))
	}
}

func TestSeriesListPagesNewestFirst(t *testing.T) {
	host := startHost(t)
	older := host.CreateSeason(nil)
	host.AdvanceClock()
	host.CreateSeason(nil)

	firstPage := apitest.Decode[contract.SeriesPage](host.Get("/series?limit=1"))
	actual := apitest.Decode[contract.SeriesPage](host.Get("/series?limit=1&cursor=" + *firstPage.NextCursor))

	expect.Equal(t, contract.SeriesPage{Series: []contract.Series{older.Series}}, actual)
}

func TestMineListsTheSeriesOfAnEntrant(t *testing.T) {
	host := startHost(t)
	user, season := host.Server.CreateFreeUser(), host.CreateSeason(nil)
	host.CreateSeason(nil)
	event := season.CreateEvent(startTomorrow)
	joinEvent(user, event, "Dawn Patrol")

	actual := apitest.Decode[contract.SeriesPage](user.Get("/series?mine=true")).Series

	expect.Equal(t, 1, len(actual))
	expect.Equal(t, event.ListEntrants()[0].TeamID, actual[0].MyTeamID)
}
