package conditions

import (
	"testing"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/expect"
)

func TestClassifySky(t *testing.T) {
	for sky, expected := range map[string]*contract.SkyKind{
		"Mostly Sunny":                     new(contract.SkyKindClear),
		"Partly Sunny":                     new(contract.SkyKindPartlyCloudy),
		"Mostly Cloudy":                    new(contract.SkyKindCloudy),
		"Patchy Fog":                       new(contract.SkyKindFog),
		"scattered rain showers":           new(contract.SkyKindRain),
		"Chance Snow Showers":              new(contract.SkyKindSnow),
		"Chance Showers And Thunderstorms": new(contract.SkyKindThunderstorm),
		"Frost":                            nil,
	} {
		t.Run(sky, func(t *testing.T) { expect.Equal(t, expected, classifySky(sky)) })
	}
}
