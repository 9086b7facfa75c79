package resultpage

import (
	"fmt"
	"html/template"
	"strconv"
	"strings"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/tournament"
	"weighpoint/server/internal/weight"
)

const podiumSize = 3

var templateFunctions = template.FuncMap{
	"formatCount":    tournament.FormatCount,
	"formatPlace":    formatPlace,
	"formatPounds":   formatPounds,
	"describeResult": describeResult,
}

type sharedView struct {
	Topic    string
	ImageURL string
}

type scoreboardView struct {
	sharedView
	contract.Tournament
	Scoreboard contract.Scoreboard
}

// GetPodium returns the first results that have fish.
func (v scoreboardView) GetPodium() []contract.Result {
	podium := v.Scoreboard.Results[:min(podiumSize, len(v.Scoreboard.Results))]
	for index, result := range podium {
		if result.TotalLb == 0 {
			return podium[:index]
		}
	}
	return podium
}

// FormatSummary returns the text of the link preview.
func (v scoreboardView) FormatSummary() string {
	occasion := v.Water.Name + ", " + v.Date.Format("January 2, 2006") + "."
	podium := v.GetPodium()
	if len(podium) == 0 {
		return occasion + " " + tournament.FormatCount(v.EntrantCount, "team") + " entered."
	}
	verb := "leads"
	switch leader := podium[0]; {
	case leader.IsTied:
		verb = "shares 1st"
	case v.Status == contract.TournamentStatusFinal:
		verb = "won"
	}
	return fmt.Sprintf("%s %s with %s lb. %s", podium[0].TeamName, verb, formatPounds(podium[0].TotalLb), occasion)
}

type standingsView struct {
	sharedView
	contract.Series
	Standings contract.Standings
}

// FindLeader returns nil until a team has points.
func (v standingsView) FindLeader() *contract.Standing {
	if len(v.Standings.Results) == 0 || v.Standings.Results[0].Points <= 0 {
		return nil
	}
	return &v.Standings.Results[0]
}

// DescribeLeader reads like "2 wins · leads by 4".
func (v standingsView) DescribeLeader() string {
	var details []string
	results := v.Standings.Results
	if results[0].WinCount > 0 {
		details = append(details, tournament.FormatCount(results[0].WinCount, "win"))
	}
	if results[0].IsTied {
		details = append(details, "shares the lead")
	} else if len(results) > 1 {
		details = append(details, fmt.Sprint("leads by ", results[0].Points-results[1].Points))
	}
	return strings.Join(details, " · ")
}

// FormatSummary returns the text of the link preview.
func (v standingsView) FormatSummary() string {
	leader := v.FindLeader()
	if leader == nil {
		return fmt.Sprintf("The %d season: %s.", v.Year, tournament.FormatCount(v.EventCount, "event"))
	}
	return fmt.Sprintf(
		"%s tops the standings with %s after %s.",
		leader.TeamName,
		tournament.FormatCount(leader.Points, "point"),
		tournament.FormatCount(len(v.Standings.Events), "event"),
	)
}

func formatPlace(place int, isTied bool) string {
	if isTied {
		return "T" + strconv.Itoa(place)
	}
	return strconv.Itoa(place)
}

// formatPounds rounds half up, as the app does; strconv alone would turn 3.125 into 3.12.
func formatPounds(pounds float64) string {
	const hundredth = weight.Pound / 100
	hundredths := (weight.FromPounds(pounds) + hundredth/2) / hundredth
	return fmt.Sprintf("%d.%02d", hundredths/100, hundredths%100)
}

func describeResult(result contract.Result) string {
	var details []string
	switch {
	case result.Status == contract.EntrantStatusPending:
		details = append(details, "Not weighed")
	case result.Status == contract.EntrantStatusDidNotWeigh:
		details = append(details, "Did not weigh")
	case result.Status == contract.EntrantStatusDisqualified:
		details = append(details, "Disqualified")
	case result.FishCount == 0:
		details = append(details, "No fish")
	default:
		details = append(details, fmt.Sprint(result.FishCount, " fish"))
	}
	if result.PenaltyLb > 0 {
		details = append(details, formatPounds(result.PenaltyLb)+" lb penalty")
	}
	return strings.Join(details, " · ")
}
