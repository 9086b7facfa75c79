// Package terms converts names and typed text to the terms of the search index. A term is a normalized word, a name
// key ("=fork") or a state ("@TX").
package terms

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const (
	// Lake is the word that every lake and reservoir is indexed under, whatever its name.
	Lake      = "lake"
	reservoir = "reservoir"

	nameKeyPrefix = "="
	statePrefix   = "@"
	apostrophes   = "'’‘ʻʼ`"
)

var abbreviations = map[string]string{"st": "saint", "ste": "sainte", "ft": "fort", "mt": "mount", "lk": Lake}

// SplitWords returns the words of text with abbreviations expanded. Each consists of a-z and 0-9 only.
func SplitWords(text string) []string {
	words := splitLiteralWords(text)
	for index, word := range words {
		words[index] = expandAbbreviation(word)
	}
	return words
}

// BuildNameKey returns one value for all forms of a name, such as "Lake Hartwell" and "Hartwell Reservoir".
// It is empty for a name that has no distinctive word.
func BuildNameKey(words []string) string {
	distinctiveWords := slices.DeleteFunc(slices.Clone(words), func(word string) bool {
		return word == Lake || word == reservoir
	})
	slices.Sort(distinctiveWords)
	return strings.Join(distinctiveWords, " ")
}

// BuildIndexTerms returns the terms under which a water is found.
func BuildIndexTerms(names, stateCodes []string, isLake bool) []string {
	var terms []string
	for _, name := range names {
		words := SplitWords(name)
		terms = append(terms, words...)
		terms = append(terms, nameKeyPrefix+BuildNameKey(words))
	}
	for _, code := range stateCodes {
		terms = append(terms, statePrefix+code)
	}
	if isLake {
		terms = append(terms, Lake)
	}
	return terms
}

func splitLiteralWords(text string) []string {
	return strings.Fields(strings.Map(func(character rune) rune {
		character = unicode.ToLower(character)
		switch {
		case 'a' <= character && character <= 'z', '0' <= character && character <= '9':
			return character
		case unicode.IsMark(character), unicode.IsLetter(character), strings.ContainsRune(apostrophes, character):
			return -1
		default:
			return ' '
		}
	}, norm.NFD.String(text)))
}

func expandAbbreviation(word string) string {
	if expansion, exists := abbreviations[word]; exists {
		return expansion
	}
	return word
}
