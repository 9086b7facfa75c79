package tournament_test

import (
	"fmt"
	"net/http"
	"testing"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
	"weighpoint/server/test/tournamenttest"
)

func TestBigFishBonusCanGiveThirdPlaceTheMostPoints(t *testing.T) {
	host := startHost(t)
	event := host.CreateEvent()
	event.AddTeam("A", 12.4)
	event.AddTeam("B", 10.1)
	bigFish := host.BuildWeigh(event.AddTeam("C").ID, 9.8)
	bigFish.IsBigFish = true
	host.SaveWeigh(bigFish)

	scoreboard := event.GetScoreboard()

	expect.Equal(t, []string{"1, A, 12.4, 151", "2, B, 10.1, 149", "3, C, 9.8, 153"}, listResults(scoreboard))
	expect.Equal(
		t,
		&contract.BigFish{EntrantID: bigFish.EntrantID, TeamName: "C", WeightLb: 9.8, BonusPoints: 5},
		scoreboard.BigFish,
	)
}

func TestTieForSecondSkipsThird(t *testing.T) {
	event := startHost(t).CreateEvent()
	event.AddTeam("A", 12)
	event.AddTeam("B", 10)
	event.AddTeam("C", 10)
	event.AddTeam("D", 8)

	expect.Equal(
		t,
		[]string{"1, A, 12, 151", "2, B, 10, 149", "2, C, 10, 149", "4, D, 8, 147"},
		listResults(event.GetScoreboard()),
	)
}

func TestSummedWeightTiesWithASingleFishSavedBeforeOrAfter(t *testing.T) {
	event := startHost(t).CreateEvent()
	event.AddTeam("A", 3.30)
	event.AddTeam("B", 1.10, 2.20)
	event.AddTeam("C", 3.30)

	expect.Equal(t, []string{"1, A, 3.3, 151", "1, B, 3.3, 151", "1, C, 3.3, 151"}, listResults(event.GetScoreboard()))
}

func TestHeaviestFishEventKeepsTheHeavierEarlierFish(t *testing.T) {
	event := startHost(t).CreateEvent(func(input *contract.TournamentInput) {
		input.Format = contract.TournamentFormatBigFishOnly
	})
	event.AddTeam("A", 5.10, 3.20)

	expect.Equal(t, []string{"1, A, 5.1, 151"}, listResults(event.GetScoreboard()))
}

func TestFourTeamsWithoutFishShareTenthAfterNineWithFish(t *testing.T) {
	event := startHost(t).CreateEvent()
	for _, name := range []string{"Z", "X", "W", "Y"} {
		event.AddTeam(name)
	}
	for index := range 9 {
		event.AddTeam(fmt.Sprint("Team ", index), float64(index+1))
	}

	expect.Equal(
		t,
		[]string{"10, W, 0, 0", "10, X, 0, 0", "10, Y, 0, 0", "10, Z, 0, 0"},
		listResults(event.GetScoreboard())[9:],
	)
}

func TestFishBeyondTheLimitAreCulled(t *testing.T) {
	event := startHost(t).CreateEvent(func(input *contract.TournamentInput) { input.MaxFish = 2 })
	event.AddTeam("A", 3, 1, 2)

	weighs := event.ListEntrants()[0].Weighs

	expect.Equal(t, []bool{false, true, false}, []bool{weighs[0].IsCulled, weighs[1].IsCulled, weighs[2].IsCulled})
}

func TestEarlierWeighEditLosesToALaterOne(t *testing.T) {
	host := startHost(t)
	earlier := host.BuildWeigh(host.CreateEvent().AddTeam("A").ID, 3)
	later := earlier
	later.WeightLb, later.UpdatedAt = 4, host.AdvanceClock()
	host.SaveWeigh(later)

	expect.Equal(t, 4, apitest.Decode[contract.Weigh](host.Post("/weighs", earlier)).WeightLb)
}

func TestFutureUpdateTimeIsClamped(t *testing.T) {
	host := startHost(t)
	weigh := host.BuildWeigh(host.CreateEvent().AddTeam("A").ID, 3)
	weigh.UpdatedAt = weigh.UpdatedAt.AddDate(1, 0, 0)

	expect.Equal(t, host.Server.Clock.Now(), apitest.Decode[contract.Weigh](host.Post("/weighs", weigh)).UpdatedAt)
}

func TestDeletedWeighStaysDeletedWhenAnEarlierSaveArrives(t *testing.T) {
	host := startHost(t)
	event := host.CreateEvent()
	weigh := host.SaveWeigh(host.BuildWeigh(event.AddTeam("A").ID, 3))
	host.Delete("/weighs/" + weigh.ID.String() + formatDeletionQuery(host.AdvanceClock())).
		ExpectStatus(http.StatusNoContent)

	host.SaveWeigh(weigh)

	expect.Equal(t, []string{"1, A, 0, 0"}, listResults(event.GetScoreboard()))
}

func TestLaterSaveRestoresADeletedWeigh(t *testing.T) {
	host := startHost(t)
	event := host.CreateEvent()
	weigh := host.SaveWeigh(host.BuildWeigh(event.AddTeam("A").ID, 3))
	host.Delete("/weighs/" + weigh.ID.String())

	weigh.UpdatedAt = host.AdvanceClock()
	host.SaveWeigh(weigh)

	expect.Equal(t, []string{"1, A, 3, 151"}, listResults(event.GetScoreboard()))
}

func TestEarlierDeletionLosesToALaterEdit(t *testing.T) {
	host := startHost(t)
	event := host.CreateEvent()
	deletedAt := host.AdvanceClock()
	weigh := host.SaveWeigh(host.BuildWeigh(event.AddTeam("A").ID, 3))

	host.Delete("/weighs/" + weigh.ID.String() + formatDeletionQuery(deletedAt)).ExpectStatus(http.StatusNoContent)

	expect.Equal(t, []string{"1, A, 3, 151"}, listResults(event.GetScoreboard()))
}

func TestWeighIDOfAnotherTournamentIsRefused(t *testing.T) {
	host := startHost(t)
	other := tournamenttest.NewHost(host.Server)
	weigh := host.BuildWeigh(host.CreateEvent().AddTeam("A").ID, 9)
	weigh.ID = other.SaveWeigh(other.BuildWeigh(other.CreateEvent().AddTeam("B").ID, 3)).ID

	host.Post("/weighs", weigh).ExpectStatus(http.StatusConflict)
}
