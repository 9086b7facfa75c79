package tournament_test

import (
	"fmt"
	"net/http"
	"slices"
	"testing"
	"time"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
	"weighpoint/server/test/tournamenttest"
)

func TestWeightIsLimitedToAHundredthUpTo150Pounds(t *testing.T) {
	host := startHost(t)
	entrant := host.CreateEvent().AddTeam("A", 0.01, 150)

	for _, pounds := range []float64{0.009, 150.01, 385} {
		host.Post("/weighs", host.BuildWeigh(entrant.ID, pounds)).ExpectFieldError("weightLb")
	}
}

func TestEntrantIsLimitedTo50Weighs(t *testing.T) {
	host := startHost(t)
	entrant := host.CreateEvent().AddTeam("A", slices.Repeat([]float64{1}, 50)...)

	actual := host.Post("/weighs", host.BuildWeigh(entrant.ID, 1)).ExpectFieldError("weightLb")

	expect.Equal(t, "A team can weigh at most 50 fish.", actual)
}

func TestTournamentIsLimitedTo1000Entrants(t *testing.T) {
	host := startHost(t)
	season := host.CreateSeason(nil)
	event := season.CreateEvent()
	var selection contract.RosterSelection
	for _, team := range season.AddTeams(buildTeamNames(0, 1000)...) {
		selection.TeamIds = append(selection.TeamIds, team.ID)
	}
	host.Post(event.Path+"/entrants/roster", selection).ExpectStatus(http.StatusOK)

	actual := host.Post(event.Path+"/entrants", event.BuildEntrant("One more")).ExpectFieldError("teamName")

	expect.Equal(t, "A tournament holds at most 1000 teams.", actual)
}

func TestRosterIsLimitedTo2000Teams(t *testing.T) {
	season := startHost(t).CreateSeason(nil)
	season.AddTeams(buildTeamNames(0, 1000)...)
	season.AddTeams(buildTeamNames(1000, 1000)...)

	season.Host.Post(season.Path+"/teams", contract.RosterAddition{Names: []string{"One more"}}).
		ExpectFieldError("name")
}

func TestSeriesIsLimitedTo100Events(t *testing.T) {
	host := startHost(t)
	inSeason := tournamenttest.WithSeason(host.CreateSeason(nil))
	for range 100 {
		host.CreateDraft(inSeason)
	}

	actual := host.Post("/tournaments", host.BuildInput(inSeason)).ExpectFieldError("seriesId")

	expect.Equal(t, "A series holds at most 100 events.", actual)
}

func buildTeamNames(firstNumber, count int) []string {
	teamNames := make([]string, count)
	for index := range teamNames {
		teamNames[index] = fmt.Sprint("Team ", firstNumber+index)
	}
	return teamNames
}

func TestTimesBeyondTheCalendarAreRefused(t *testing.T) {
	host := startHost(t)
	lastSecond := time.Date(9999, 12, 31, 23, 59, 59, 0, time.FixedZone("", -12*60*60))

	host.Post("/tournaments", host.BuildInput(func(input *contract.TournamentInput) { input.StartAt = lastSecond })).
		ExpectFieldError("startAt")
	host.Post("/tournaments", host.BuildInput(func(input *contract.TournamentInput) { input.EndAt = lastSecond })).
		ExpectFieldError("endAt")
}

func TestEntryTimeBeforeTheCalendarIsClamped(t *testing.T) {
	host := startHost(t)
	weigh := host.BuildWeigh(host.CreateEvent().AddTeam("A").ID, 3)
	weigh.EnteredAt = time.Date(0, 1, 1, 0, 0, 0, 0, time.FixedZone("", 12*60*60))

	expect.Equal(t, time.Unix(0, 0), apitest.Decode[contract.Weigh](host.Post("/weighs", weigh)).EnteredAt)
}
