package tournament_test

import (
	"fmt"
	"net/url"
	"testing"
	"time"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/tournament"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/tournamenttest"
)

var startTomorrow = tournamenttest.ShiftStart(24 * time.Hour)

// startHost runs the test in parallel on a server of its own.
func startHost(t *testing.T) tournamenttest.Host {
	t.Helper()
	t.Parallel()
	return tournamenttest.NewHost(apitest.Start(t))
}

func withClubRules(edit func(*contract.ClubRules)) tournamenttest.Option {
	return func(input *contract.TournamentInput) { input.ClubRules = buildClubRules(edit) }
}

func buildClubRules(edit func(*contract.ClubRules)) *contract.ClubRules {
	rules := tournament.DefaultClubRules()
	edit(&rules)
	return &rules
}

// listResults writes each result as "place, team, pounds, points".
func listResults(scoreboard contract.Scoreboard) []string {
	var lines []string
	for _, result := range scoreboard.Results {
		lines = append(
			lines,
			fmt.Sprintf("%d, %s, %g, %d", result.Place, result.TeamName, result.TotalLb, result.Points),
		)
	}
	return lines
}

// listStandings writes each standing as "place, team, points".
func listStandings(standings contract.Standings) []string {
	var lines []string
	for _, standing := range standings.Results {
		lines = append(lines, fmt.Sprintf("%d, %s, %d", standing.Place, standing.TeamName, standing.Points))
	}
	return lines
}

func listTournamentNames(client *apitest.Client, query string) []string {
	var tournamentNames []string
	for _, listed := range apitest.Decode[contract.TournamentPage](client.Get("/tournaments?" + query)).Tournaments {
		tournamentNames = append(tournamentNames, listed.Name)
	}
	return tournamentNames
}

func joinEvent(user apitest.User, event tournamenttest.Event, teamName string) apitest.Response {
	return user.Put(event.Path+"/entry", contract.EntryInput{TeamName: teamName})
}

func formatDeletionQuery(deletedAt time.Time) string {
	return "?updatedAt=" + url.QueryEscape(deletedAt.Format(time.RFC3339Nano))
}
