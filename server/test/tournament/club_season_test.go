package tournament_test

import (
	"bytes"
	"encoding/csv"
	"fmt"
	"net/http"
	"os"
	"path/filepath"
	"slices"
	"strconv"
	"strings"
	"testing"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
	"weighpoint/server/test/tournamenttest"
)

// The replay scores the 2025 season that Chester County Bass Masters published, under that club's rules.

// expectedPlaceDifferences are the published places that contradict the club's own rules.
var expectedPlaceDifferences = []string{
	// 9.62 lb net is published behind 9.57 lb. The published season scores follow the weights.
	"2025-06-28 Angler 271: published 15, scored 14",
	"2025-06-28 Angler 006: published 14, scored 15",
	// Of two 2.06 lb bags, one fish is published ahead of two, though live fish is the first tie-break.
	"2025-09-27 Angler 198: published 11, scored 12",
	"2025-09-27 Angler 247: published 12, scored 11",
}

// expectedScoreDifferences are the published season scores that the published weights do not give: 4 of 38.
var expectedScoreDifferences = []string{
	// 51 is the no-fish score of 2025-05-10, whose results have no row for this angler.
	"Angler 274: published 492 [100 100 88 86 56 51], scored 441 [100 100 88 86 56]",
	// On 2025-07-26 the last angler with fish is 12th with 83 points, so no fish earns 58. The published 57 is
	// 25 below 13th place, where Angler 201 is listed with a net of zero.
	"Angler 054: published 220 [77 76 57], scored 221 [77 76 58]",
	"Angler 012: published 206 [88 57 51], scored 207 [88 58 51]",
	"Angler 169: published 118 [57 51], scored 119 [58 51]",
}

type csvRecord map[string]string

func TestClubSeasonReproducesThePublishedResults(t *testing.T) {
	directory := filepath.Join(apitest.RequireReferenceData(t), "tournaments")
	results := readRecords(t, filepath.Join(directory, "ccbm_club_2025_results.csv"))
	standings := readRecords(t, filepath.Join(directory, "ccbm_club_2025_standings.csv"))
	season := createClubSeason(startHost(t), standings)

	placeDifferences := replayEvents(season, results)

	expect.Equal(t, expectedPlaceDifferences, placeDifferences)
	expect.Equal(t, expectedScoreDifferences, listScoreDifferences(season.GetStandings(), standings))
}

func createClubSeason(host tournamenttest.Host, standings []csvRecord) tournamenttest.Season {
	rules := contract.ClubRules{
		AllowsBags:        true,
		AllowsPenalties:   true,
		DeadFishPenaltyLb: 0.5,
		TieBreaks: []contract.TieBreak{
			contract.TieBreakLiveFish,
			contract.TieBreakTotalFish,
			contract.TieBreakBigFish,
		},
		PointsTable:   []int{100, 96, 93, 91},
		NoCatchMode:   contract.NoCatchModeBelowLast,
		NoCatchPoints: 25,
	}
	season := host.CreateSeason(nil)
	host.Put(season.Path, contract.SeriesInput{Name: "Club", Year: 2025, BestEventCount: new(7), ClubRules: &rules}).
		ExpectStatus(http.StatusOK)
	for _, standing := range standings {
		adjustment := contract.PointsAdjustment{
			Points: int(standing.getNumber("member_points")),
			Reason: "Member points",
		}
		host.Put(
			season.GetTeamPath(standing["entrant"]),
			contract.RosterTeamInput{Name: standing["entrant"], Adjustment: &adjustment},
		)
	}
	return season
}

func replayEvents(season tournamenttest.Season, results []csvRecord) (placeDifferences []string) {
	var dates []string
	resultsByDate := map[string][]csvRecord{}
	for _, result := range results {
		date := result["event_date"]
		dates, resultsByDate[date] = append(dates, date), append(resultsByDate[date], result)
	}
	for _, date := range slices.Compact(dates) {
		event := season.CreateEvent(tournamenttest.WithName(date), func(input *contract.TournamentInput) {
			input.BigFishBonus, input.MaxFish = new(0), 5*int(resultsByDate[date][0].getNumber("day_count"))
		})
		for _, result := range resultsByDate[date] {
			entrant := event.BuildEntrant(result["entrant"])
			entrant.IsGuest = new(result["is_guest"] == "true")
			event.Host.Post(event.Path+"/entrants", entrant).ExpectStatus(http.StatusOK)
			event.Host.SaveSlip(entrant.ID, buildClubSlip(event.Host, result)).ExpectStatus(http.StatusOK)
		}
		event.Finalise()
		placeDifferences = append(placeDifferences, listPlaceDifferences(event.GetScoreboard(), resultsByDate[date])...)
	}
	return placeDifferences
}

func buildClubSlip(host tournamenttest.Host, result csvRecord) contract.WeighSlip {
	slip := host.BuildBagSlip(int(result.getNumber("fish_count")), result.getNumber("gross_weight_lb"))
	if result["day_count"] == "2" {
		slip = host.BuildBagSlip(
			slip.Bag.FishCount+int(result.getNumber("day2_fish_count")),
			result.getNumber("net_weight_lb"),
		)
	} else if penalty := result.getNumber("penalty_lb"); penalty == 0.5 {
		slip.DeadFishCount = 1
	} else if penalty > 0 {
		slip.Deductions = []contract.Deduction{{WeightLb: penalty, Reason: "Late"}}
	}
	if bigFish := max(result.getNumber("big_fish_lb"), result.getNumber("day2_big_fish_lb")); bigFish > 0 {
		slip.Bag.BigFishLb = &bigFish
	}
	if slip.Bag.WeightLb == 0 {
		slip.Bag = nil
	}
	for _, value := range result {
		if strings.EqualFold(value, "DNW") {
			slip.Status = contract.EntrantStatusDidNotWeigh
		}
	}
	return slip
}

func listPlaceDifferences(scoreboard contract.Scoreboard, published []csvRecord) (differences []string) {
	places := map[string]int{}
	for _, result := range scoreboard.Results {
		places[result.TeamName] = result.Place
	}
	for _, record := range published {
		// Most guests are published without a place.
		if place := int(record.getNumber("published_rank")); place != 0 && place != places[record["entrant"]] {
			differences = append(
				differences,
				fmt.Sprintf(
					"%s %s: published %d, scored %d",
					record["event_date"],
					record["entrant"],
					place,
					places[record["entrant"]],
				),
			)
		}
	}
	return differences
}

func listScoreDifferences(standings contract.Standings, published []csvRecord) (differences []string) {
	scored := map[string]contract.Standing{}
	for _, standing := range standings.Results {
		scored[standing.TeamName] = standing
	}
	for _, record := range published {
		var publishedScores, scores []int
		for number := 1; number <= 7; number++ {
			if points := int(record.getNumber(fmt.Sprint("best_score_", number))); points > 0 {
				publishedScores = append(publishedScores, points)
			}
		}
		standing := scored[record["entrant"]]
		for _, score := range standing.Scores {
			if score.Points != nil && *score.Points > 0 && !score.IsDropped {
				scores = append(scores, *score.Points)
			}
		}
		slices.SortFunc(scores, func(a, b int) int { return b - a })
		if total := int(record.getNumber("total_points")); total != standing.Points ||
			!slices.Equal(publishedScores, scores) {
			differences = append(
				differences,
				fmt.Sprintf(
					"%s: published %d %v, scored %d %v",
					record["entrant"],
					total,
					publishedScores,
					standing.Points,
					scores,
				),
			)
		}
	}
	return differences
}

// getNumber returns 0 for a blank cell, "DNW" and "Guest".
func (r csvRecord) getNumber(column string) float64 {
	number, _ := strconv.ParseFloat(r[column], 64)
	return number
}

func readRecords(t *testing.T, path string) []csvRecord {
	t.Helper()
	content, err := os.ReadFile(path)
	expect.NoError(t, err)
	rows, err := csv.NewReader(bytes.NewReader(content)).ReadAll()
	expect.NoError(t, err)
	var records []csvRecord
	for _, row := range rows[1:] {
		record := csvRecord{}
		for index, column := range rows[0] {
			record[column] = row[index]
		}
		records = append(records, record)
	}
	return records
}
