package tournament_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
)

func TestPreviewMarksTeamsThatAreOnTheRoster(t *testing.T) {
	season := startHost(t).CreateSeason(nil)
	season.AddTeams("McCoy Boys")

	actual := apitest.Decode[contract.RosterPreview](
		season.Host.Post(season.Path+"/teams/preview", contract.RosterPaste{Text: "Team\nMCCOY BOYS\nGrass Rats"}),
	)

	expect.Equal(t, contract.RosterPreview{
		Teams:        []contract.RosterPreviewTeam{{Name: "McCoy Boys", IsOnRoster: true}, {Name: "Grass Rats"}},
		SkippedLines: []contract.SkippedLine{{LineNumber: 1, Text: "Team", Reason: "Header row"}},
	}, actual)
}

func TestEnteringRosterTeamsSkipsThoseAlreadyEntered(t *testing.T) {
	season := startHost(t).CreateSeason(nil)
	teams, event := season.AddTeams("A", "B"), season.CreateEvent()
	event.AddTeam("A", 3)

	season.Host.Post(
		event.Path+"/entrants/roster",
		contract.RosterSelection{TeamIds: []uuid.UUID{teams[0].ID, teams[1].ID}},
	)

	expect.Equal(t, []string{"1, A, 3, 151", "2, B, 0, 0"}, listResults(event.GetScoreboard()))
}

func TestRenamingATeamRenamesItsEntries(t *testing.T) {
	season := startHost(t).CreateSeason(nil)
	event := season.CreateEvent()
	event.AddTeam("Real Deal", 3)
	event.Finalise()

	season.Host.Put(season.GetTeamPath("Real Deal"), contract.RosterTeamInput{Name: "Reel Deal"})

	expect.Equal(t, []string{"1, Reel Deal, 3, 151"}, listResults(event.GetScoreboard()))
}

func TestRenamingAnEntrantToARosterNameMovesItToThatTeam(t *testing.T) {
	season := startHost(t).CreateSeason(nil)
	season.CreateEvent().AddTeam("Reel Deal", 3)
	event := season.CreateEvent()
	entrant := event.AddTeam("Real Deal", 3)

	season.Host.Post(
		event.Path+"/entrants",
		contract.EntrantInput{ID: entrant.ID, TeamName: "Reel Deal", UpdatedAt: season.Host.AdvanceClock()},
	)

	expect.Equal(t, []string{"1, Reel Deal, 302"}, listStandings(season.GetStandings()))
}

func TestRenamingToATakenNameIsRefused(t *testing.T) {
	season := startHost(t).CreateSeason(nil)
	season.AddTeams("A")

	season.Host.Put(season.GetTeamPath("B"), contract.RosterTeamInput{Name: "a"}).ExpectFieldError("name")
}

func TestAdjustmentAddsToTheSeasonPoints(t *testing.T) {
	season := startHost(t).CreateSeason(nil)
	season.CreateEvent().AddTeam("A", 3)

	season.Host.Put(
		season.GetTeamPath("A"),
		contract.RosterTeamInput{Name: "A", Adjustment: &contract.PointsAdjustment{Points: 20, Reason: "Meetings"}},
	)

	expect.Equal(t, []string{"1, A, 171"}, listStandings(season.GetStandings()))
}

func TestGuestFlagChangesOnlyEventsThatAreNotFinal(t *testing.T) {
	season := startHost(t).CreateSeason(nil)
	final, live := season.CreateEvent(), season.CreateEvent()
	final.AddTeam("A", 3)
	live.AddTeam("A", 3)
	final.Finalise()

	season.Host.Put(season.GetTeamPath("A"), contract.RosterTeamInput{Name: "A", IsGuest: true})

	expect.Equal(t, []string{"1, A, 3, 151"}, listResults(final.GetScoreboard()))
	expect.Equal(t, []string{"1, A, 3, 0"}, listResults(live.GetScoreboard()))
}

func TestRosterGuestEntersAsAGuest(t *testing.T) {
	season := startHost(t).CreateSeason(nil)
	season.Host.Put(season.GetTeamPath("A"), contract.RosterTeamInput{Name: "A", IsGuest: true})

	expect.Equal(t, true, season.CreateEvent().AddTeam("A").IsGuest)
}

func TestMergeJoinsTheScoresAndAdjustmentsOfTwoTeams(t *testing.T) {
	season := startHost(t).CreateSeason(nil)
	target := season.CreateEvent().AddTeam("Reel Deal", 3)
	season.CreateEvent().AddTeam("Real Deal", 3)
	sourcePath := season.GetTeamPath("Real Deal")
	season.Host.Put(
		sourcePath,
		contract.RosterTeamInput{
			Name:       "Real Deal",
			Adjustment: &contract.PointsAdjustment{Points: 8, Reason: "Meetings"},
		},
	)

	season.Host.Post(sourcePath+"/merge", contract.RosterMerge{TargetTeamID: *target.TeamID}).
		ExpectStatus(http.StatusOK)

	expect.Equal(t, []string{"1, Reel Deal, 310"}, listStandings(season.GetStandings()))
}

func TestTeamsThatFishedTheSameEventCannotBeMerged(t *testing.T) {
	season := startHost(t).CreateSeason(nil)
	event := season.CreateEvent()
	target := event.AddTeam("A")
	event.AddTeam("B")

	season.Host.Post(season.GetTeamPath("B")+"/merge", contract.RosterMerge{TargetTeamID: *target.TeamID}).
		ExpectStatus(http.StatusConflict)
}

func TestOnlyATeamWithoutEntriesCanBeRemoved(t *testing.T) {
	season := startHost(t).CreateSeason(nil)
	season.CreateEvent().AddTeam("A")

	season.Host.Delete(season.GetTeamPath("A")).ExpectStatus(http.StatusConflict)
	season.Host.Delete(season.GetTeamPath("B")).ExpectStatus(http.StatusOK)
}
