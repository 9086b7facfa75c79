// Package climate generates plausible measurements. Each is a pure function of its arguments, so
// history, current values and forecasts agree without stored state.
package climate

import (
	"crypto/sha256"
	"encoding/binary"
	"math"
	"time"
)

const day = 24 * time.Hour

// HashToFraction maps key to a stable number in [0, 1).
func HashToFraction(key string) float64 {
	digest := sha256.Sum256([]byte(key))
	return float64(binary.BigEndian.Uint32(digest[:])) / (1 << 32)
}

// SampleWave returns a sine wave in [-1, 1] whose phase depends on key.
func SampleWave(key string, period time.Duration, sampleTime time.Time) float64 {
	return math.Sin(2 * math.Pi * (float64(sampleTime.Unix())/period.Seconds() + HashToFraction(key)))
}

// EstimateAirCelsius follows latitude, season and time of day.
func EstimateAirCelsius(lat, lon float64, sampleTime time.Time) float64 {
	utc := sampleTime.UTC()
	solarHour := float64(utc.Hour()) + float64(utc.Minute())/60 + lon/15
	return estimateDailyCelsius(lat, sampleTime) + 4.5*math.Cos((solarHour-15)*math.Pi/12)
}

// EstimateWaterCelsius lags the air by three weeks and stays above freezing.
func EstimateWaterCelsius(lat float64, sampleTime time.Time) float64 {
	return max(0.6, estimateDailyCelsius(lat, sampleTime.Add(-21*day))) + 0.3*SampleWave("water", day, sampleTime)
}

func estimateDailyCelsius(lat float64, sampleTime time.Time) float64 {
	const warmestYearDay = 200
	season := math.Cos(2 * math.Pi * float64(sampleTime.YearDay()-warmestYearDay) / 365)
	annualMean := min(26, 25-0.75*(lat-24))
	seasonalSwing := min(14, max(2, 0.6*(lat-18)))
	return annualMean + seasonalSwing*season
}
