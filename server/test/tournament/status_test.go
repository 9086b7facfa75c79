package tournament_test

import (
	"net/http"
	"sync"
	"sync/atomic"
	"testing"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
	"weighpoint/server/test/tournamenttest"
)

func TestDraftIsHiddenFromOtherUsers(t *testing.T) {
	host := startHost(t)
	draft, stranger := host.CreateDraft(), host.Server.CreateFreeUser()

	for _, suffix := range []string{"", "/scoreboard", "/entrants", "/results.csv"} {
		host.Get(draft.Path + suffix).ExpectStatus(http.StatusOK)
		stranger.Get(draft.Path + suffix).ExpectStatus(http.StatusNotFound)
	}
}

func TestPublishedTournamentTurnsLiveAtItsStart(t *testing.T) {
	host := startHost(t)
	event := host.CreateEvent(startTomorrow)
	expect.Equal(t, contract.TournamentStatusUpcoming, event.Status)

	host.Server.Clock.Advance(host.Server.Clock.Until(event.StartAt))

	expect.Equal(t, contract.TournamentStatusLive, event.Reload().Status)
}

func TestUpcomingTournamentRefusesWeighsAndFinalise(t *testing.T) {
	host := startHost(t)
	event := host.CreateEvent(startTomorrow)

	host.Post("/weighs", host.BuildWeigh(event.AddTeam("Reel Deal").ID, 3)).ExpectStatus(http.StatusConflict)
	host.Post(event.Path+"/finalise", nil).ExpectStatus(http.StatusConflict)
}

func TestFinalTournamentRefusesEveryChange(t *testing.T) {
	host := startHost(t)
	event := host.CreateEvent()
	entrant := event.AddTeam("Reel Deal")
	weigh := host.SaveWeigh(host.BuildWeigh(entrant.ID, 3))
	event.Finalise()
	expected := event.GetScoreboard()
	weigh.WeightLb = 4

	for _, response := range []apitest.Response{
		host.Post("/weighs", host.BuildWeigh(entrant.ID, 5)),
		host.Post("/weighs", weigh),
		host.Delete("/weighs/" + weigh.ID.String()),
		host.SaveSlip(entrant.ID, host.BuildBagSlip(5, 20)),
		host.Post(event.Path+"/entrants", event.BuildEntrant("Grass Rats")),
		host.Delete("/entrants/" + entrant.ID.String()),
		host.Put(event.Path, host.BuildInput()),
		host.Post(event.Path+"/publish", nil),
		host.Delete(event.Path),
	} {
		response.ExpectStatus(http.StatusConflict)
	}
	expect.Equal(t, expected, event.GetScoreboard())
}

func TestFinaliseCanBeRepeated(t *testing.T) {
	event := startHost(t).CreateEvent()

	event.Finalise()
	event.Finalise()

	expect.Equal(t, contract.TournamentStatusFinal, event.Reload().Status)
}

func TestWeighRacingFinaliseIsCountedOrRefused(t *testing.T) {
	host := startHost(t)
	const roundCount, weighCount = 15, 8
	for range roundCount {
		event := host.CreateEvent()
		entrant := event.AddTeam("Reel Deal")
		var acceptedCount atomic.Int64
		var requests sync.WaitGroup
		var atFinalise []contract.Entrant
		for index := range weighCount {
			requests.Go(func() {
				if response := host.Post("/weighs", host.BuildWeigh(entrant.ID, 1)); response.Status == http.StatusOK {
					acceptedCount.Add(1)
				} else {
					expect.Equal(t, http.StatusConflict, response.Status)
				}
			})
			if index == weighCount/2 {
				requests.Go(func() {
					event.Finalise()
					atFinalise = event.ListEntrants()
				})
			}
		}
		requests.Wait()

		expect.Equal(t, int(acceptedCount.Load()), len(atFinalise[0].Weighs))
		expect.Equal(t, atFinalise, event.ListEntrants())
	}
}

func TestCountedWeighIsAcknowledgedWhenResentAfterFinalise(t *testing.T) {
	host := startHost(t)
	event := host.CreateEvent()
	weigh := host.SaveWeigh(host.BuildWeigh(event.AddTeam("Reel Deal").ID, 3))
	event.Finalise()

	host.Post("/weighs", weigh).ExpectStatus(http.StatusOK)
}

func TestStartCannotMoveIntoTheFutureAfterAWeighIn(t *testing.T) {
	host := startHost(t)
	event := host.CreateEvent()
	event.AddTeam("Reel Deal", 3)

	host.Put(event.Path, host.BuildInput(startTomorrow)).ExpectFieldError("startAt")
}

func TestInvalidTournamentNamesItsField(t *testing.T) {
	host := startHost(t)
	for field, edit := range map[string]tournamenttest.Option{
		"name":                  tournamenttest.WithName("  "),
		"waterId":               func(input *contract.TournamentInput) { input.WaterID = "unknown" },
		"endAt":                 func(input *contract.TournamentInput) { input.EndAt = input.StartAt },
		"date":                  func(input *contract.TournamentInput) { input.Date.Time = input.StartAt.AddDate(0, 0, 3) },
		"maxFish":               func(input *contract.TournamentInput) { input.MaxFish = 11 },
		"seriesId":              tournamenttest.WithSeason(tournamenttest.NewHost(host.Server).CreateSeason(nil)),
		"clubRules.pointsTable": withClubRules(func(rules *contract.ClubRules) { rules.PointsTable = []int{90, 100} }),
	} {
		t.Run(field, func(t *testing.T) {
			host.InTest(t).Post("/tournaments", host.BuildInput(edit)).ExpectFieldError(field)
		})
	}
}

func TestDeletedTournamentLeavesTheStandings(t *testing.T) {
	season := startHost(t).CreateSeason(nil)
	event := season.CreateEvent()
	event.AddTeam("Reel Deal", 3)

	season.Host.Delete(event.Path).ExpectStatus(http.StatusNoContent)

	expect.Equal(t, nil, listStandings(season.GetStandings()))
}
