package nws

import (
	"math"

	"weighpoint/server/internal/provider"
)

const kilometersPerMile = 1.609344

var compassPoints = [...]string{
	"N",
	"NNE",
	"NE",
	"ENE",
	"E",
	"ESE",
	"SE",
	"SSE",
	"S",
	"SSW",
	"SW",
	"WSW",
	"W",
	"WNW",
	"NW",
	"NNW",
}

// Weather is the state of the air at one time. An unknown value is nil or empty.
type Weather struct {
	AirTempF      *float64
	WindMph       *float64 // A whole number.
	WindDirection string   // The compass point that the wind blows from.
	Sky           string   // In the service's words: "Partly Sunny".
}

// convertMetricWeather builds a Weather from the units of observations and grid layers.
func convertMetricWeather(celsius, windKph, windDegrees *float64, sky string) Weather {
	weather := Weather{Sky: sky}
	if celsius != nil {
		weather.AirTempF = new(provider.ConvertToFahrenheit(*celsius))
	}
	if windKph != nil {
		weather.WindMph = new(math.Round(*windKph / kilometersPerMile))
	}
	isCalm := weather.WindMph != nil && *weather.WindMph == 0
	if windDegrees != nil && *windDegrees >= 0 && *windDegrees <= 360 && !isCalm {
		weather.WindDirection = compassPoints[int(math.Round(*windDegrees/22.5))%len(compassPoints)]
	}
	return weather
}
