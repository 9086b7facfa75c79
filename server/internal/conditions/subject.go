package conditions

import (
	"fmt"
	"time"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/geo"
)

// subject is the location and time that a request asks about.
type subject struct {
	point     geo.Point // Rounded to 0.01°.
	waterType contract.WaterType
	// A reach is defined by a gauge or a tide station, which then outranks nearer ones.
	gaugeID       string
	tideStationID string
	// observedAt is nil for the current conditions.
	observedAt *time.Time
	// clientKey is who asks; empty for the refresh job.
	clientKey string
	// refreshMargin makes a snapshot count as expired this much earlier.
	refreshMargin time.Duration
}

func newWaterSubject(water db.GetConditionsSubjectRow) subject {
	subject := subject{
		point:     geo.Point{Lat: water.Lat, Lon: water.Lon}.Round(),
		waterType: contract.WaterType(water.Type),
	}
	if water.GaugeSiteID != nil {
		subject.gaugeID = *water.GaugeSiteID
	}
	if water.TideStationID != nil {
		subject.tideStationID = *water.TideStationID
	}
	return subject
}

func (s subject) isCoastal() bool {
	return s.waterType != contract.WaterTypeLake && s.waterType != contract.WaterTypeRiver
}

// getTime returns the time that the conditions describe.
func (s subject) getTime(now time.Time) time.Time {
	if s.observedAt != nil {
		return *s.observedAt
	}
	return now.UTC()
}

func (s subject) formatPointKey() string {
	return fmt.Sprintf("%.2f,%.2f", s.point.Lat, s.point.Lon)
}

// formatWeatherKey omits the water, so that everything at one point shares a snapshot.
func (s subject) formatWeatherKey() string {
	if s.observedAt == nil {
		return s.formatPointKey()
	}
	return s.formatPointKey() + "@" + s.observedAt.Format(time.RFC3339)
}

// formatStationKey holds every field that affects the choice of a gauge or a station.
func (s subject) formatStationKey() string {
	return fmt.Sprintf("%s/%s/%s/%s", s.formatWeatherKey(), s.waterType, s.gaugeID, s.tideStationID)
}
