package tournament

import (
	"fmt"
	"strconv"
	"strings"

	"weighpoint/server/internal/contract"
)

var tieBreakPhrases = map[contract.TieBreak]string{
	contract.TieBreakLiveFish:  "the most live fish",
	contract.TieBreakTotalFish: "the most fish",
	contract.TieBreakBigFish:   "the biggest fish",
}

func (e event) describeRules() []string {
	sentences := []string{fmt.Sprintf("Teams are ranked by the total weight of their best %d fish.", e.MaxFish)}
	if e.Format == string(contract.TournamentFormatBigFishOnly) || e.MaxFish == 1 {
		sentences[0] = "Teams are ranked by their heaviest fish."
	}
	sentences = append(sentences, describeClubRules(e.clubRules)...)
	if e.BigFishBonus > 0 {
		bonus := FormatCount(int(e.BigFishBonus), "bonus point")
		sentences = append(
			sentences,
			"The heaviest fish marked as big fish earns "+bonus+". Of two equal fish, the one weighed first wins.",
		)
	}
	return sentences
}

func describeSeriesRules(bestEventCount *int32, rules contract.ClubRules) []string {
	sentences := []string{"Points from every event count toward the season."}
	if bestEventCount != nil {
		sentences[0] = "Each team keeps its best " + FormatCount(
			int(*bestEventCount),
			"event",
		) + ". Lower scores are dropped."
	}
	sentences = append(sentences, describeClubRules(rules)...)
	return append(sentences, "Guests hold a place but earn no points and take none from members.")
}

func describeClubRules(rules contract.ClubRules) []string {
	sentences := []string{
		describePointsTable(rules.PointsTable),
		describeNoCatchPoints(rules),
		describeTieBreaks(rules.TieBreaks),
	}
	if rules.AllowsBags {
		sentences = append(sentences, "Fish may be weighed together as one bag.")
	}
	if rules.DeadFishPenaltyLb > 0 {
		sentences = append(sentences, fmt.Sprintf("Each dead fish costs %g lb.", rules.DeadFishPenaltyLb))
	}
	if rules.AllowsPenalties {
		sentences = append(sentences,
			"Penalties come off the weight. A net weight of zero or less counts as no fish.",
			"Teams that don't weigh in or are disqualified are listed last with no points.")
	}
	return sentences
}

func describePointsTable(table []int) string {
	phrases := []string{"1st place earns " + FormatCount(table[0], "point")}
	for index := 1; index < len(table); index++ {
		phrases = append(phrases, fmt.Sprintf("%s %d", formatOrdinal(index+1), table[index]))
	}
	return strings.Join(phrases, ", ") + ", and each place after that one fewer, down to 1."
}

func describeNoCatchPoints(rules contract.ClubRules) string {
	points := FormatCount(rules.NoCatchPoints, "point")
	switch {
	case rules.NoCatchMode == contract.NoCatchModeBelowLast:
		return "A team that weighs in with no fish earns " + points + " fewer than the last team with fish."
	case rules.NoCatchPoints > 0:
		return "A team that weighs in with no fish earns " + points + "."
	default:
		return "A team with no fish earns no points."
	}
}

func describeTieBreaks(tieBreaks []contract.TieBreak) string {
	if len(tieBreaks) == 0 {
		return "Tied teams share the better place, and the next place is skipped."
	}
	phrases := make([]string, len(tieBreaks))
	for index, tieBreak := range tieBreaks {
		phrases[index] = tieBreakPhrases[tieBreak]
	}
	return "A tie goes to " + strings.Join(phrases, ", then ") + ". Teams still tied share the better place."
}

// FormatCount writes a count with a noun that takes a regular plural.
func FormatCount(count int, noun string) string {
	if count != 1 {
		noun += "s"
	}
	return strconv.Itoa(count) + " " + noun
}

func formatOrdinal(number int) string {
	suffix := "th"
	if lastDigit := number % 10; lastDigit >= 1 && lastDigit <= 3 && number%100/10 != 1 {
		suffix = []string{"st", "nd", "rd"}[lastDigit-1]
	}
	return strconv.Itoa(number) + suffix
}
