package conditions

import (
	"context"
	"strings"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/provider/nws"
)

var alertLevelsBySeverity = []contract.WeatherAlertLevel{
	contract.WeatherAlertLevelWarning, contract.WeatherAlertLevelWatch, contract.WeatherAlertLevelAdvisory,
}

func (s *Service) addAlerts(ctx context.Context, weather *contract.WeatherConditions, subject subject) error {
	alerts, err := s.providers.NWS.ListAlerts(ctx, subject.point.Lat, subject.point.Lon)
	if err != nil {
		return err
	}
	weather.Alerts = new(rankAlerts(alerts))
	return nil
}

// rankAlerts orders alerts by level, and keeps one of each event: overlapping zones repeat them.
func rankAlerts(alerts []nws.Alert) []contract.WeatherAlert {
	ranked := []contract.WeatherAlert{}
	seenEvents := map[string]bool{}
	for _, level := range alertLevelsBySeverity {
		for _, alert := range alerts {
			if classifyAlert(alert.Event) != level || seenEvents[alert.Event] {
				continue
			}
			seenEvents[alert.Event] = true
			converted := contract.WeatherAlert{
				ID:          alert.ID,
				Event:       alert.Event,
				Level:       level,
				Description: alert.Description,
				EndsAt:      alert.EndsAt,
			}
			if alert.Instruction != "" {
				converted.Instruction = &alert.Instruction
			}
			ranked = append(ranked, converted)
		}
	}
	return ranked
}

// classifyAlert uses the event's name, because the severity of a Small Craft Advisory is "Minor".
// Statements count as advisories: they report thunderstorms just below the warning threshold.
func classifyAlert(event string) contract.WeatherAlertLevel {
	switch {
	case strings.HasSuffix(event, "Warning"), strings.HasSuffix(event, "Emergency"):
		return contract.WeatherAlertLevelWarning
	case strings.HasSuffix(event, "Watch"):
		return contract.WeatherAlertLevelWatch
	}
	return contract.WeatherAlertLevelAdvisory
}
