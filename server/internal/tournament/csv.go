package tournament

import (
	"bytes"
	"context"
	"encoding/csv"
	"fmt"
	"mime"
	"strconv"
	"strings"
	"unicode"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
)

// Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
const byteOrderMark = "\uFEFF"

var statusLabels = map[contract.EntrantStatus]string{
	contract.EntrantStatusPending:      "Not weighed",
	contract.EntrantStatusWeighed:      "Weighed",
	contract.EntrantStatusDidNotWeigh:  "Did not weigh",
	contract.EntrantStatusDisqualified: "Disqualified",
}

// CSVFile is a download.
type CSVFile struct {
	ContentDisposition string
	Content            *bytes.Buffer
}

// ExportResults returns the scoreboard of a tournament, one row per entrant.
func (s *Service) ExportResults(ctx context.Context, viewerID, id uuid.UUID) (CSVFile, error) {
	return readSnapshot(ctx, s, func(tx transaction) (CSVFile, error) {
		found, err := tx.getVisibleEvent(ctx, viewerID, id)
		if err != nil {
			return CSVFile{}, err
		}
		entries, err := tx.listEntries(ctx, id)
		if err != nil {
			return CSVFile{}, err
		}
		boatNumbers := make(map[uuid.UUID]int, len(entries))
		for _, item := range entries {
			boatNumbers[item.ID] = int(item.BoatNumber)
		}
		rows := [][]string{
			{
				"Place",
				"Team",
				"Boat",
				"Status",
				"Guest",
				"Fish",
				"Big fish (lb)",
				"Penalty (lb)",
				"Net weight (lb)",
				"Bonus",
				"Points",
			},
		}
		for _, result := range found.scoreEntries(entries) {
			bonus, guest, bigFish := 0, "No", ""
			if heaviest := result.GetHeaviestFish(); heaviest > 0 {
				bigFish = formatPounds(heaviest.Pounds())
			}
			if result.BigFish > 0 {
				bonus = int(found.BigFishBonus)
			}
			if result.IsGuest {
				guest = "Yes"
			}
			rows = append(rows, []string{
				strconv.Itoa(result.Place), escapeFormula(result.Name), strconv.Itoa(boatNumbers[result.EntryID]),
				statusLabels[contract.EntrantStatus(result.Status)], guest, strconv.Itoa(result.FishCount),
				bigFish, formatPounds(result.Penalty.Pounds()), formatPounds(result.Net.Pounds()),
				strconv.Itoa(bonus), strconv.Itoa(result.Points),
			})
		}
		return encodeCSV(found.Name+" results", rows)
	})
}

// ExportStandings returns the standings of a series, with one column per event.
func (s *Service) ExportStandings(ctx context.Context, seriesID uuid.UUID) (CSVFile, error) {
	series, err := s.GetSeries(ctx, uuid.Nil, seriesID)
	if err != nil {
		return CSVFile{}, err
	}
	standings, err := s.GetStandings(ctx, seriesID)
	if err != nil {
		return CSVFile{}, err
	}
	header := []string{
		"Place",
		"Team",
		"Points",
		"Weight (lb)",
		"Wins",
		"Dropped points",
		"Adjustment",
		"Adjustment reason",
	}
	for _, scored := range standings.Events {
		header = append(header, escapeFormula(fmt.Sprintf("%s (%s)", scored.Name, scored.Date)))
	}
	return encodeCSV(
		series.Name+" standings",
		append([][]string{header}, mapSlice(standings.Results, formatStandingRow)...),
	)
}

// formatStandingRow totals dropped scores in a column of their own, because Excel reads "(90)" as −90.
func formatStandingRow(standing contract.Standing) []string {
	droppedPoints := 0
	scores := make([]string, len(standing.Scores))
	for index, score := range standing.Scores {
		if score.Points != nil {
			scores[index] = strconv.Itoa(*score.Points)
		}
		if score.IsDropped {
			droppedPoints += *score.Points
		}
	}
	adjustment := getValueOr(standing.Adjustment, contract.PointsAdjustment{})
	return append([]string{
		strconv.Itoa(standing.Place),
		escapeFormula(standing.TeamName),
		strconv.Itoa(standing.Points),
		formatPounds(standing.TotalLb),
		strconv.Itoa(standing.WinCount),
		strconv.Itoa(droppedPoints),
		strconv.Itoa(adjustment.Points),
		escapeFormula(adjustment.Reason),
	}, scores...)
}

func encodeCSV(title string, rows [][]string) (CSVFile, error) {
	content := bytes.NewBufferString(byteOrderMark)
	writer := csv.NewWriter(content)
	writer.UseCRLF = true
	if err := writer.WriteAll(rows); err != nil {
		return CSVFile{}, fmt.Errorf("encode CSV: %w", err)
	}
	words := strings.FieldsFunc(
		strings.ToLower(title),
		func(character rune) bool { return !unicode.IsLetter(character) && !unicode.IsDigit(character) },
	)
	disposition := mime.FormatMediaType("attachment", map[string]string{"filename": strings.Join(words, "-") + ".csv"})
	return CSVFile{ContentDisposition: disposition, Content: content}, nil
}

// escapeFormula makes a spreadsheet treat text as text.
func escapeFormula(text string) string {
	if strings.IndexAny(text, "=+-@") == 0 {
		return "'" + text
	}
	return text
}

// formatPounds writes two decimals, or the four that a weight in ounces needs.
func formatPounds(pounds float64) string {
	return strings.TrimSuffix(strconv.FormatFloat(pounds, 'f', 4, 64), "00")
}
