package scoring_test

import (
	"testing"

	"github.com/google/go-cmp/cmp"
	"github.com/google/uuid"

	"weighpoint/server/internal/scoring"
)

var (
	teamA = scoring.Team{ID: uuid.UUID{1}, Name: "A"}
	teamB = scoring.Team{ID: uuid.UUID{2}, Name: "B"}
)

// newSeason builds one event per element of points, which holds the points of teamA and then teamB.
func newSeason(points ...[]int) scoring.Season {
	season := scoring.Season{Teams: []scoring.Team{teamA, teamB}}
	for _, eventPoints := range points {
		results := map[uuid.UUID]scoring.Result{}
		for index, teamPoints := range eventPoints {
			results[season.Teams[index].ID] = scoring.Result{Points: teamPoints}
		}
		season.Events = append(season.Events, scoring.Event{Results: results})
	}
	return season
}

func assertEqual[T any](t *testing.T, expected, actual T) {
	t.Helper()
	if diff := cmp.Diff(expected, actual); diff != "" {
		t.Errorf("(-expected +actual):\n%s", diff)
	}
}

func TestSeasonSumsEveryEventByDefault(t *testing.T) {
	standings := scoring.ScoreSeason(newSeason([]int{151}, []int{149}, []int{140}))

	assertEqual(t, 440, standings[0].Points)
}

func TestSeasonDropsTheLowestScoresAndTheLaterOfEqualOnes(t *testing.T) {
	season := newSeason([]int{90}, []int{80}, []int{100}, []int{90})
	season.BestEventCount = 2

	standing := scoring.ScoreSeason(season)[0]

	assertEqual(t, 190, standing.Points)
	assertEqual(t, []scoring.Score{
		{IsEntered: true, Points: 90},
		{IsEntered: true, Points: 80, IsDropped: true},
		{IsEntered: true, Points: 100},
		{IsEntered: true, Points: 90, IsDropped: true},
	}, standing.Scores)
}

func TestSeasonListsATeamThatHasOnlyAnAdjustment(t *testing.T) {
	season := newSeason([]int{151})
	season.Teams[1].Adjustment = 5

	assertEqual(t, 5, scoring.ScoreSeason(season)[1].Points)
}

func TestSeasonOmitsATeamThatOnlyFishedAsAGuest(t *testing.T) {
	season := newSeason([]int{151})
	season.Events[0].Results[teamB.ID] = scoring.Result{IsGuest: true}

	assertEqual(t, 1, len(scoring.ScoreSeason(season)))
}

func TestSeasonSharesThePlaceOfEqualPoints(t *testing.T) {
	standings := scoring.ScoreSeason(newSeason([]int{151, 149}, []int{149, 151}))

	assertEqual(t, []int{1, 1}, []int{standings[0].Place, standings[1].Place})
}

func TestSeasonReportsThePlaceBeforeTheLatestEvent(t *testing.T) {
	leader := scoring.ScoreSeason(newSeason([]int{151, 149}, []int{0, 151}))[0]

	assertEqual(t, teamB, leader.Team)
	assertEqual(t, 2, leader.PreviousPlace)
}

func TestSeasonCountsWinsOnlyInFinalEvents(t *testing.T) {
	win := map[uuid.UUID]scoring.Result{teamA.ID: {Place: 1, Net: 1}}
	season := newSeason()
	season.Events = []scoring.Event{{IsFinal: true, Results: win}, {Results: win}}

	assertEqual(t, 1, scoring.ScoreSeason(season)[0].WinCount)
}
