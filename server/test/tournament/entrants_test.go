package tournament_test

import (
	"net/http"
	"testing"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
	"weighpoint/server/test/tournamenttest"
)

func TestJoiningMarksTheUsersOwnEntry(t *testing.T) {
	host := startHost(t)
	event := host.CreateEvent(startTomorrow)

	joined := apitest.Decode[contract.Tournament](joinEvent(host.Server.CreateFreeUser(), event, "Dawn Patrol"))

	expect.Equal(t, &event.ListEntrants()[0].ID, joined.MyEntrantID)
}

func TestJoiningTwiceMakesOneEntry(t *testing.T) {
	host := startHost(t)
	event, user := host.CreateEvent(startTomorrow), host.Server.CreateFreeUser()

	joinEvent(user, event, "Dawn Patrol").ExpectStatus(http.StatusOK)
	joinEvent(user, event, "Second Boat").ExpectStatus(http.StatusOK)

	expect.Equal(t, 1, event.Reload().EntrantCount)
}

func TestWithdrawingRemovesTheEntry(t *testing.T) {
	host := startHost(t)
	event, user := host.CreateEvent(startTomorrow), host.Server.CreateFreeUser()
	joinEvent(user, event, "Dawn Patrol")

	actual := apitest.Decode[contract.Tournament](user.Delete(event.Path + "/entry"))

	expect.Equal(t, 0, actual.EntrantCount)
	expect.Equal(t, nil, actual.MyEntrantID)
}

func TestJoiningAndWithdrawingEndAtTheStart(t *testing.T) {
	host := startHost(t)
	event, user := host.CreateEvent(), host.Server.CreateFreeUser()

	joinEvent(user, event, "Dawn Patrol").ExpectStatus(http.StatusConflict)
	user.Delete(event.Path + "/entry").ExpectStatus(http.StatusConflict)
}

func TestTeamNameIsUniqueWhateverItsCaseSpacingOrApostrophe(t *testing.T) {
	host := startHost(t)
	event := host.CreateEvent()
	event.AddTeam("Mike's Crew")

	host.Post(event.Path+"/entrants", event.BuildEntrant(" MIKE’S  crew")).ExpectFieldError("teamName")
}

func TestNewEntrantGetsTheNextBoatNumber(t *testing.T) {
	host := startHost(t)
	event := host.CreateEvent()
	numbered := event.BuildEntrant("Reel Deal")
	numbered.BoatNumber = new(14)
	host.Post(event.Path+"/entrants", numbered)

	expect.Equal(t, 15, event.AddTeam("Grass Rats").BoatNumber)
}

func TestEarlierEntrantEditLosesToALaterOne(t *testing.T) {
	host := startHost(t)
	event := host.CreateEvent()
	earlier := event.BuildEntrant("Real Deal")
	later := contract.EntrantInput{ID: earlier.ID, TeamName: "Reel Deal", UpdatedAt: host.AdvanceClock()}

	host.Post(event.Path+"/entrants", later)
	actual := apitest.Decode[contract.Entrant](host.Post(event.Path+"/entrants", earlier))

	expect.Equal(t, "Reel Deal", actual.TeamName)
}

func TestRestoredEntrantKeepsItsFish(t *testing.T) {
	host := startHost(t)
	event := host.CreateEvent()
	entrant := event.AddTeam("Reel Deal", 3)
	host.Delete("/entrants/" + entrant.ID.String()).ExpectStatus(http.StatusNoContent)
	expect.Equal(t, nil, listResults(event.GetScoreboard()))

	host.Post(
		event.Path+"/entrants",
		contract.EntrantInput{ID: entrant.ID, TeamName: "Reel Deal", UpdatedAt: host.AdvanceClock()},
	)

	expect.Equal(t, []string{"1, Reel Deal, 3, 151"}, listResults(event.GetScoreboard()))
}

func TestEntrantIDOfAnotherTournamentIsRefused(t *testing.T) {
	host := startHost(t)
	foreign := tournamenttest.NewHost(host.Server).CreateEvent().AddTeam("Reel Deal")

	response := host.Post(
		host.CreateEvent().Path+"/entrants",
		contract.EntrantInput{ID: foreign.ID, TeamName: "Mine", UpdatedAt: host.AdvanceClock()},
	)

	response.ExpectStatus(http.StatusConflict)
}
