package tournament_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
	"weighpoint/server/test/tournamenttest"
)

func awardHundredPoints(rules *contract.ClubRules) { rules.PointsTable = []int{100} }

func TestTeamWithoutAnAccountIsOneTeamAcrossEvents(t *testing.T) {
	season := startHost(t).CreateSeason(nil)
	season.CreateEvent().AddTeam("Reel Deal", 3)
	season.CreateEvent().AddTeam("reel  deal", 4)

	expect.Equal(t, []string{"1, Reel Deal, 302"}, listStandings(season.GetStandings()))
}

func TestUserKeepsOneTeamAcrossEvents(t *testing.T) {
	host := startHost(t)
	season, user := host.CreateSeason(nil), host.Server.CreateFreeUser()
	joinEvent(user, season.CreateEvent(startTomorrow), "Dawn Patrol")
	second := season.CreateEvent(startTomorrow)

	joinEvent(user, second, "Another Name")

	expect.Equal(t, "Dawn Patrol", second.ListEntrants()[0].TeamName)
}

func TestUserCannotJoinAsAnotherUsersTeam(t *testing.T) {
	host := startHost(t)
	season := host.CreateSeason(nil)
	joinEvent(host.Server.CreateFreeUser(), season.CreateEvent(startTomorrow), "Dawn Patrol")

	joinEvent(
		host.Server.CreateFreeUser(),
		season.CreateEvent(startTomorrow),
		"Dawn Patrol",
	).ExpectFieldError("teamName")
}

func TestStandingsLeaveOutDraftsAndUpcomingEvents(t *testing.T) {
	host := startHost(t)
	season := host.CreateSeason(nil)
	host.CreateDraft(tournamenttest.WithSeason(season)).AddTeam("A")
	season.CreateEvent(startTomorrow).AddTeam("B")

	expect.Equal(t, []contract.StandingsEvent{}, season.GetStandings().Events)
}

func TestEditingASeriesRescoresOnlyEventsThatAreNotFinal(t *testing.T) {
	host := startHost(t)
	season := host.CreateSeason(nil)
	final, live := season.CreateEvent(), season.CreateEvent()
	final.AddTeam("A", 3)
	live.AddTeam("A", 3)
	final.Finalise()

	host.Put(
		season.Path,
		contract.SeriesInput{Name: season.Name, Year: season.Year, ClubRules: buildClubRules(awardHundredPoints)},
	)

	expect.Equal(t, []string{"1, A, 3, 151"}, listResults(final.GetScoreboard()))
	expect.Equal(t, []string{"1, A, 3, 100"}, listResults(live.GetScoreboard()))
}

func TestEventsOwnRulesOverrideTheSeries(t *testing.T) {
	event := startHost(t).CreateSeason(nil).CreateEvent(withClubRules(awardHundredPoints))
	event.AddTeam("A", 3)

	expect.Equal(t, []string{"1, A, 3, 100"}, listResults(event.GetScoreboard()))
}

func TestBestEventCountDropsTheLowestScore(t *testing.T) {
	host := startHost(t)
	season := host.CreateSeason(nil)
	season.CreateEvent().AddTeam("A")
	season.CreateEvent()
	season.CreateEvent().AddTeam("A", 3)

	host.Put(season.Path, contract.SeriesInput{Name: season.Name, Year: season.Year, BestEventCount: new(1)})

	expected := []contract.EventScore{{Points: new(0), IsDropped: true}, {}, {Points: new(151)}}
	expect.Equal(t, expected, season.GetStandings().Results[0].Scores)
}

func TestEventMovedBetweenSeriesTakesItsResultsAlong(t *testing.T) {
	host := startHost(t)
	source, target := host.CreateSeason(nil), host.CreateSeason(nil)
	event := source.CreateEvent()
	event.AddTeam("A", 3)

	host.Put(event.Path, host.BuildInput(tournamenttest.WithSeason(target))).ExpectStatus(http.StatusOK)

	expect.Equal(t, nil, listStandings(source.GetStandings()))
	expect.Equal(t, []string{"1, A, 151"}, listStandings(target.GetStandings()))
}

func TestSeriesCanBeDeletedOnlyWithoutEvents(t *testing.T) {
	host := startHost(t)
	season := host.CreateSeason(nil)
	event := season.CreateEvent()
	host.Delete(season.Path).ExpectStatus(http.StatusConflict)

	host.Delete(event.Path)

	host.Delete(season.Path).ExpectStatus(http.StatusNoContent)
}

func TestEntrantRestoredAfterAMoveJoinsTheNewRoster(t *testing.T) {
	host := startHost(t)
	event, target := host.CreateSeason(nil).CreateEvent(), host.CreateSeason(nil)
	entrant := event.AddTeam("A")
	host.Delete("/entrants/" + entrant.ID.String())
	host.Put(event.Path, host.BuildInput(tournamenttest.WithSeason(target)))

	restored := apitest.Decode[contract.Entrant](
		host.Post(
			event.Path+"/entrants",
			contract.EntrantInput{ID: entrant.ID, TeamName: "A", UpdatedAt: host.AdvanceClock()},
		),
	)

	expect.Equal(t, target.GetStandings().Results[0].TeamID, *restored.TeamID)
	expect.Equal(t, false, *restored.TeamID == uuid.Nil)
}
