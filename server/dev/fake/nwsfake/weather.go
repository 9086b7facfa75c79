package nwsfake

import (
	"fmt"
	"math"
	"time"

	"weighpoint/server/dev/fake/climate"
)

const kilometersPerMile = 1.609344

type cell struct {
	lat, lon float64
}

type weather struct {
	celsius      float64
	windMph      float64
	windDegrees  float64
	coverPercent float64
	pressureHpa  float64
}

func (c cell) formatID() string {
	return fmt.Sprintf("%.2f,%.2f", c.lat, c.lon)
}

// sampleWeather gives the cells of one square degree the same fronts, so that neighbors agree.
func (c cell) sampleWeather(sampleTime time.Time) weather {
	region := fmt.Sprintf("%.0f,%.0f", c.lat, c.lon)
	front := climate.SampleWave(region+"front", 83*time.Hour, sampleTime)
	wind := climate.SampleWave(region+"wind", 61*time.Hour, sampleTime)
	return weather{
		celsius:      climate.EstimateAirCelsius(c.lat, c.lon, sampleTime) - 2*front,
		windMph:      9 + 5*wind + 6*math.Pow(max(0, wind), 16),
		windDegrees:  math.Round(205 + 110*front),
		coverPercent: math.Round(48 - 47*front),
		pressureHpa:  1016 + 8*front,
	}
}

func (w weather) formatWindDirection() string {
	return [...]string{"N", "NE", "E", "SE", "S", "SW", "W", "NW"}[int(w.windDegrees/45+0.5)%8]
}

func (w weather) describeSky() string {
	switch {
	case w.coverPercent > 92 && w.celsius < 0:
		return "Light Snow"
	case w.coverPercent > 92:
		return "Light Rain"
	case w.coverPercent > 65:
		return "Mostly Cloudy"
	case w.coverPercent > 25:
		return "Partly Cloudy"
	}
	return "Mostly Clear"
}
