package terms

import (
	"slices"
	"strings"

	"weighpoint/server/internal/usstate"
)

const (
	maxStateNameWords    = 3
	minStatePrefixLength = 3
)

// genericWords do not identify a water, so "lake michigan" does not mean any lake in Michigan.
var genericWords = []string{Lake, reservoir, "river", "creek", "bay", "the", "of"}

// Query is typed text as two PostgreSQL tsquery literals.
type Query struct {
	// Match selects the waters that have every word, the last one as a prefix.
	Match string
	// Exact selects the waters whose whole name was typed.
	Exact string
}

// Phrase is one reading of typed text.
type Phrase struct {
	words      []string
	stateCodes []string // The states that the trailing words can mean; empty if the phrase names none.
}

// ParsePhrases returns every reading of text: as a name, and as a name followed by a state.
// It returns none if text has no word.
func ParsePhrases(text string) []Phrase {
	words := splitLiteralWords(text)
	if len(words) == 0 {
		return nil
	}
	phrases := []Phrase{{words: words}}
	for index := max(1, len(words)-maxStateNameWords); index < len(words); index++ {
		stateCodes := listStateCodes(strings.Join(words[index:], " "))
		if len(stateCodes) > 0 && slices.ContainsFunc(words[:index], isDistinctive) {
			phrases = append(phrases, Phrase{words: words[:index], stateCodes: stateCodes})
		}
	}
	return phrases
}

// BuildQuery returns the Query that accepts any of phrases.
func BuildQuery(phrases []Phrase) Query {
	var matchClauses, exactClauses []string
	for _, phrase := range phrases {
		matchClauses = append(matchClauses, phrase.buildMatchClause())
		exactClauses = append(exactClauses, phrase.buildExactClause())
	}
	return Query{Match: strings.Join(matchClauses, " | "), Exact: strings.Join(exactClauses, " | ")}
}

func (p Phrase) buildMatchClause() string {
	operands := make([]string, len(p.words))
	for index, word := range p.words {
		canonicalWord := expandAbbreviation(word)
		if word == reservoir {
			canonicalWord = Lake
		}
		switch {
		case !p.isPrefix(index):
			operands[index] = quoteTerm(canonicalWord)
		case canonicalWord == word:
			operands[index] = quoteTerm(word) + ":*"
		default:
			operands[index] = "(" + quoteTerm(word) + ":* | " + quoteTerm(canonicalWord) + ")"
		}
	}
	return p.restrictToStates(strings.Join(operands, " & "))
}

func (p Phrase) buildExactClause() string {
	return p.restrictToStates(quoteTerm(nameKeyPrefix + BuildNameKey(SplitWords(strings.Join(p.words, " ")))))
}

// isPrefix reports whether the user may still be typing the word at index.
func (p Phrase) isPrefix(index int) bool {
	return index == len(p.words)-1 && len(p.stateCodes) == 0
}

func (p Phrase) restrictToStates(clause string) string {
	if len(p.stateCodes) == 0 {
		return clause
	}
	operands := make([]string, len(p.stateCodes))
	for index, code := range p.stateCodes {
		operands[index] = quoteTerm(statePrefix + code)
	}
	return clause + " & (" + strings.Join(operands, " | ") + ")"
}

func listStateCodes(text string) []string {
	if len(text) >= minStatePrefixLength {
		return usstate.ListCodesByNamePrefix(text)
	}
	if code := usstate.FindCode(text); strings.EqualFold(code, text) {
		return []string{code}
	}
	return nil
}

func isDistinctive(word string) bool {
	return !slices.Contains(genericWords, word)
}

// quoteTerm needs no escaping, because no term holds a quote or a backslash.
func quoteTerm(term string) string {
	return "'" + term + "'"
}
