package nws

import (
	"context"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"time"
)

// endedEventPattern matches the VTEC code of an event that was upgraded, cancelled or has expired.
var endedEventPattern = regexp.MustCompile(`^/O\.(UPG|CAN|EXP)\.`)

// Alert is a hazard that is in effect or forthcoming.
type Alert struct {
	ID          string
	Event       string // "Small Craft Advisory"
	Description string
	Instruction string
	EndsAt      *time.Time // The end of the hazard, not of the message.
}

type alertProperties struct {
	ID          string     `json:"id"`
	Event       string     `json:"event"`
	Status      string     `json:"status"`
	MessageType string     `json:"messageType"`
	Description string     `json:"description"`
	Instruction string     `json:"instruction"`
	Ends        *time.Time `json:"ends"`
	Parameters  struct {
		VTEC []string `json:"VTEC"`
	} `json:"parameters"`
}

// ListAlerts returns the alerts for a point, without test messages and superseded events.
func (c *Client) ListAlerts(ctx context.Context, lat, lon float64) ([]Alert, error) {
	rows, err := listFeatures[alertProperties](ctx, c, "/alerts/active?status=actual&point="+formatPoint(lat, lon))
	if hasProblemType(err, "InvalidParameter") { // The point is outside the service's coverage.
		return nil, nil
	}
	if err != nil {
		return nil, fmt.Errorf("list NWS alerts: %w", err)
	}
	var alerts []Alert
	for _, row := range rows {
		if row.Status != "Actual" || row.MessageType == "Cancel" ||
			slices.ContainsFunc(row.Parameters.VTEC, endedEventPattern.MatchString) {
			continue
		}
		alerts = append(alerts, Alert{
			ID:          row.ID,
			Event:       row.Event,
			Description: unwrapLines(row.Description),
			Instruction: unwrapLines(row.Instruction),
			EndsAt:      row.Ends,
		})
	}
	return alerts, nil
}

// unwrapLines removes the teletype line breaks inside each paragraph.
func unwrapLines(text string) string {
	paragraphs := strings.Split(strings.TrimSpace(text), "\n\n")
	for index, paragraph := range paragraphs {
		paragraphs[index] = strings.Join(strings.Fields(paragraph), " ")
	}
	return strings.Join(paragraphs, "\n\n")
}
