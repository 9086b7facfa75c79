package conditions

import (
	"regexp"
	"strings"
	"unicode"

	"weighpoint/server/internal/contract"
)

// skyPatterns are in order of precedence, because one forecast can name several kinds.
var skyPatterns = []struct {
	kind    contract.SkyKind
	pattern *regexp.Regexp
}{
	{contract.SkyKindThunderstorm, regexp.MustCompile(`(?i)thunder|t-storm|hurricane|tropical storm`)},
	{contract.SkyKindSnow, regexp.MustCompile(`(?i)snow|sleet|flurries|blizzard|ice pellets|wintry`)},
	{contract.SkyKindRain, regexp.MustCompile(`(?i)rain|shower|drizzle`)},
	{contract.SkyKindFog, regexp.MustCompile(`(?i)fog|mist|haze|smoke|dust`)},
	{contract.SkyKindPartlyCloudy, regexp.MustCompile(`(?i)partly`)},
	{contract.SkyKindCloudy, regexp.MustCompile(`(?i)cloud|overcast`)},
	{contract.SkyKindClear, regexp.MustCompile(`(?i)clear|sunny|fair`)},
}

// classifySky returns nil for text that names no known kind of sky.
func classifySky(sky string) *contract.SkyKind {
	for _, candidate := range skyPatterns {
		if candidate.pattern.MatchString(sky) {
			return &candidate.kind
		}
	}
	return nil
}

// formatSky converts non-empty text to sentence case.
func formatSky(sky string) string {
	letters := []rune(strings.ToLower(sky))
	letters[0] = unicode.ToUpper(letters[0])
	return string(letters)
}
