package tournament_test

import (
	"net/http"
	"testing"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

func TestPenaltyIsDeductedOnceHoweverOftenTheSlipIsEdited(t *testing.T) {
	host := startHost(t)
	event := host.CreateEvent(withClubRules(func(rules *contract.ClubRules) { rules.DeadFishPenaltyLb = 0.25 }))
	entrant := event.AddTeam("A")

	for range 3 {
		slip := host.BuildBagSlip(5, 10.25)
		slip.DeadFishCount = 1
		host.SaveSlip(entrant.ID, slip).ExpectStatus(http.StatusOK)
	}

	expect.Equal(t, []string{"1, A, 10, 151"}, listResults(event.GetScoreboard()))
}

func TestSlipIsReturnedAsSaved(t *testing.T) {
	host := startHost(t)
	event := host.CreateEvent()
	entrant := event.AddTeam("A")
	slip := host.BuildBagSlip(4, 12.0625)
	slip.Bag.BigFishLb, slip.DeadFishCount = new(4.5), 1
	slip.Deductions = []contract.Deduction{{WeightLb: 2, Reason: "Late"}}

	host.SaveSlip(entrant.ID, slip)

	expect.Equal(t, &slip, event.ListEntrants()[0].Slip)
}

func TestEarlierSlipLosesToALaterOne(t *testing.T) {
	host := startHost(t)
	entrant := host.CreateEvent().AddTeam("A")
	earlier, later := host.BuildBagSlip(5, 10), host.BuildBagSlip(5, 11)
	host.SaveSlip(entrant.ID, later)

	expect.Equal(t, later, apitest.Decode[contract.WeighSlip](host.SaveSlip(entrant.ID, earlier)))
}

func TestDisqualifiedTeamIsListedLast(t *testing.T) {
	host := startHost(t)
	event := host.CreateEvent()
	event.AddTeam("B")
	slip := host.BuildBagSlip(5, 20)
	slip.Status = contract.EntrantStatusDisqualified

	host.SaveSlip(event.AddTeam("A").ID, slip)

	expect.Equal(t, []string{"1, B, 0, 0", "2, A, 0, 0"}, listResults(event.GetScoreboard()))
}

func TestImpossibleBagNamesItsField(t *testing.T) {
	host := startHost(t)
	entrant := host.CreateEvent().AddTeam("A")
	for field, edit := range map[string]func(*contract.WeighSlip){
		"bag.fishCount": func(slip *contract.WeighSlip) { slip.Bag.FishCount = 6 },
		"bag.weightLb":  func(slip *contract.WeighSlip) { slip.Bag.WeightLb = 1025 },
		"bag.bigFishLb": func(slip *contract.WeighSlip) { slip.Bag.BigFishLb = new(10.26) },
		"deadFishCount": func(slip *contract.WeighSlip) { slip.DeadFishCount = 4 },
	} {
		slip := host.BuildBagSlip(3, 10.25)
		edit(&slip)
		host.SaveSlip(entrant.ID, slip).ExpectFieldError(field)
	}
}

func TestHeaviestFishEventNeedsTheBigFishOfABag(t *testing.T) {
	host := startHost(t)
	event := host.CreateEvent(
		func(input *contract.TournamentInput) { input.Format = contract.TournamentFormatBigFishOnly },
	)

	host.SaveSlip(event.AddTeam("A").ID, host.BuildBagSlip(3, 10)).ExpectFieldError("bag.bigFishLb")
}

func TestRulesAreStatedInSentences(t *testing.T) {
	event := startHost(t).CreateEvent(withClubRules(func(rules *contract.ClubRules) {
		rules.PointsTable, rules.DeadFishPenaltyLb = []int{100, 96, 93}, 0.5
		rules.NoCatchMode, rules.NoCatchPoints = contract.NoCatchModeBelowLast, 25
		rules.TieBreaks = []contract.TieBreak{contract.TieBreakLiveFish, contract.TieBreakBigFish}
	}))

	expect.Equal(t, []string{
		"Teams are ranked by the total weight of their best 5 fish.",
		"1st place earns 100 points, 2nd 96, 3rd 93, and each place after that one fewer, down to 1.",
		"A team that weighs in with no fish earns 25 points fewer than the last team with fish.",
		"A tie goes to the most live fish, then the biggest fish. Teams still tied share the better place.",
		"Each dead fish costs 0.5 lb.",
		"The heaviest fish marked as big fish earns 5 bonus points. Of two equal fish, the one weighed first wins.",
	}, event.RuleSentences)
}

func TestFishLimitCannotDropBelowAWeighedBag(t *testing.T) {
	host := startHost(t)
	event := host.CreateEvent()
	host.SaveSlip(event.AddTeam("A").ID, host.BuildBagSlip(5, 12))
	input := host.BuildInput(func(input *contract.TournamentInput) { input.MaxFish = 4 })

	host.Put(event.Path, input).ExpectFieldError("maxFish")
}

func TestFormatCannotBecomeHeaviestFishWhileABagHasNoBigFish(t *testing.T) {
	host := startHost(t)
	event := host.CreateEvent()
	host.SaveSlip(event.AddTeam("A").ID, host.BuildBagSlip(5, 12))
	input := host.BuildInput(
		func(input *contract.TournamentInput) { input.Format = contract.TournamentFormatBigFishOnly },
	)

	host.Put(event.Path, input).ExpectFieldError("format")
}
