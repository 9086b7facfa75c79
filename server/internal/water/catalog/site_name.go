package catalog

import (
	"slices"
	"strings"
	"unicode"

	"weighpoint/server/internal/usstate"
)

// Each USGS office abbreviates in its own way.
var (
	prepositions = map[string]string{
		"AT": "at", "A": "at", "@": "at", "NEAR": "near", "NR": "near",
		"ABOVE": "above", "AB": "above", "ABV": "above", "BELOW": "below", "BL": "below", "BLW": "below",
	}
	generalAbbreviations = map[string]string{
		"R": "River", "RV": "River", "RIV": "River", "C": "Creek", "CK": "Creek", "CR": "Creek", "CRK": "Creek",
		"FK": "Fork", "LK": "Lake", "RES": "Reservoir", "TRIB": "Tributary", "CYN": "Canyon", "SPGS": "Springs",
	}
	// In a place these letters are too ambiguous to expand.
	waterAbbreviations = map[string]string{
		"N": "North", "S": "South", "E": "East", "W": "West", "M": "Middle", "BR": "Branch", "BK": "Brook",
		"NF": "North Fork", "SF": "South Fork", "EF": "East Fork", "WF": "West Fork", "MF": "Middle Fork",
	}
	lowerCaseWords = []string{"OF", "THE", "AND", "TO", "IN", "ON", "FROM"}
	upperCaseWords = []string{"US", "SR", "FM", "SH", "RR", "DC", "AFB", "USCG", "NOAA", "ICW", "ICWW", "CBBT"}
)

const minStateAbbreviationLength = 3

// siteName is a USGS site name such as "STANISLAUS R A RIPON CA", in readable parts.
type siteName struct {
	water     string // "Stanislaus River"
	location  string // "at Ripon"
	stateCode string // "CA"; empty if the name ends in no state.
}

func (n siteName) format() string {
	return strings.TrimSpace(n.water + " " + n.location)
}

func parseSiteName(text string) siteName {
	text, stateCode := cutState(text)
	words := strings.Fields(strings.ReplaceAll(text, ",", ", "))
	locationIndex := len(words)
	for index := 1; index < len(words)-1; index++ {
		if prepositions[normalizeWord(words[index])] != "" {
			locationIndex = index
			break
		}
	}
	waterWords := slices.Clone(words[:locationIndex])
	for index, word := range waterWords {
		if expansion, exists := waterAbbreviations[normalizeWord(word)]; exists {
			waterWords[index] = expansion
		}
	}
	return siteName{water: formatPlace(waterWords), location: formatPlace(words[locationIndex:]), stateCode: stateCode}
}

// cutState removes a trailing state: a postal code or, after a comma, a name or its start ("Nebr.").
func cutState(text string) (remainder, stateCode string) {
	text = strings.TrimRight(text, "., ")
	if index := strings.LastIndex(text, ","); index > 0 {
		suffix := strings.TrimSpace(strings.ReplaceAll(text[index+1:], ".", ""))
		if codes := usstate.ListCodesByNamePrefix(suffix); len(codes) == 1 &&
			len(suffix) >= minStateAbbreviationLength {
			return text[:index], codes[0]
		}
	}
	if index := strings.LastIndexAny(text, ", "); index > 0 {
		if suffix := normalizeWord(text[index+1:]); suffix != "" && usstate.FindCode(suffix) == suffix {
			return strings.TrimRight(text[:index], ", "), suffix
		}
	}
	return text, ""
}

func formatPlace(words []string) string {
	formattedWords := make([]string, len(words))
	for index, word := range words {
		formattedWords[index] = formatWord(word, index == len(words)-1)
	}
	return strings.Join(formattedWords, " ")
}

func formatWord(word string, isLast bool) string {
	key := normalizeWord(word)
	switch {
	case prepositions[key] != "" && !isLast:
		return prepositions[key]
	case generalAbbreviations[key] != "":
		return generalAbbreviations[key]
	case slices.Contains(lowerCaseWords, key):
		return strings.ToLower(word)
	case word != strings.ToUpper(word),
		slices.Contains(upperCaseWords, strings.Trim(key, "(),")),
		strings.ContainsFunc(word, unicode.IsDigit):
		return word
	default:
		return capitalizeWord(word)
	}
}

// capitalizeWord converts "WILKES-BARRE" to "Wilkes-Barre" and "MCHENRY" to "McHenry".
func capitalizeWord(word string) string {
	letters := []rune(word)
	for index := 1; index < len(letters); index++ {
		previous := letters[index-1]
		isAfterMc := index == 2 && strings.HasPrefix(word, "MC")
		if (unicode.IsLetter(previous) || previous == '\'') && !isAfterMc {
			letters[index] = unicode.ToLower(letters[index])
		}
	}
	return string(letters)
}

func normalizeWord(word string) string {
	return strings.ToUpper(strings.ReplaceAll(word, ".", ""))
}
