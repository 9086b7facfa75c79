package terms

import (
	"slices"
	"strings"

	"weighpoint/server/internal/usstate"
)

const (
	maxStateNameWords    = 3
	minStatePrefixLength = 3
	minSelectiveLength   = 3
)

// genericWords do not identify a water, so "lake michigan" does not mean any lake in Michigan.
var genericWords = []string{Lake, reservoir, "river", "creek", "bay", "the", "of"}

// Query is typed text as PostgreSQL tsquery literals.
type Query struct {
	// Match selects the waters that have every word, the last one as a prefix.
	Match string
	// Lookup selects a superset of Match, and is cheaper to read from the index.
	Lookup string
	// Exact selects the waters whose whole name was typed.
	Exact string
	// IsBroad reports that no more than the first letters of a name were typed.
	IsBroad bool
}

// Phrase is one reading of typed text.
type Phrase struct {
	words      []string
	stateCodes []string // The states that the trailing words can mean; empty if the phrase names none.
	// Unless corrections is empty, any one of them replaces the word at correctedIndex.
	correctedIndex int
	corrections    []string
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

// BuildQuery returns the Query that accepts any of phrases, of which there is at least one.
func BuildQuery(phrases []Phrase) Query {
	var matchClauses, lookupClauses, exactClauses []string
	for _, phrase := range phrases {
		matchClauses = append(matchClauses, phrase.buildMatchClause())
		lookupClauses = append(lookupClauses, phrase.buildLookupClause())
		exactClauses = append(exactClauses, phrase.buildExactClause())
	}
	return Query{
		Match:   strings.Join(matchClauses, " | "),
		Lookup:  strings.Join(lookupClauses, " | "),
		Exact:   strings.Join(exactClauses, " | "),
		IsBroad: !slices.ContainsFunc(phrases[0].words, isSelective),
	}
}

func (p Phrase) buildMatchClause() string {
	operands := make([]string, len(p.words))
	for index := range p.words {
		operands[index] = p.buildOperand(index)
	}
	return p.restrictToStates(strings.Join(operands, " & "))
}

// buildLookupClause keeps only the selective words. GIN collects every row that a prefix matches before it intersects,
// so the "l" of "mosquito l" would cost more than all the rest.
func (p Phrase) buildLookupClause() string {
	var operands []string
	for index, word := range p.words {
		if isSelective(word) {
			operands = append(operands, p.buildOperand(index))
		}
	}
	if len(operands) == 0 {
		return p.buildMatchClause()
	}
	return p.restrictToStates(strings.Join(operands, " & "))
}

// listSpellings returns the words that can stand at index.
func (p Phrase) listSpellings(index int) []string {
	if index == p.correctedIndex && len(p.corrections) > 0 {
		return p.corrections
	}
	return []string{p.words[index]}
}

// buildOperand joins the spellings of one word. A clause for each would make GIN read the other words once per spelling.
func (p Phrase) buildOperand(index int) string {
	var terms []string
	for _, word := range p.listSpellings(index) {
		terms = append(terms, formatWord(word, p.isPrefix(index)))
	}
	if len(terms) == 1 {
		return terms[0]
	}
	return "(" + strings.Join(terms, " | ") + ")"
}

func formatWord(word string, isPrefix bool) string {
	canonicalWord := expandAbbreviation(word)
	if word == reservoir {
		canonicalWord = Lake
	}
	switch {
	case !isPrefix:
		return quoteTerm(canonicalWord)
	case canonicalWord == word:
		return quoteTerm(word) + ":*"
	default:
		return "(" + quoteTerm(word) + ":* | " + quoteTerm(canonicalWord) + ")"
	}
}

func (p Phrase) buildExactClause() string {
	var operands []string
	words := slices.Clone(p.words)
	for _, spelling := range p.listSpellings(p.correctedIndex) {
		words[p.correctedIndex] = spelling
		operands = append(operands, listNameKeyTerms(SplitWords(strings.Join(words, " ")))...)
	}
	return p.restrictToStates("(" + strings.Join(operands, " | ") + ")")
}

func listNameKeyTerms(words []string) []string {
	terms := []string{quoteTerm(nameKeyPrefix + BuildNameKey(words))}
	if !slices.ContainsFunc(words, isGeneric) {
		// Anglers say "the Potomac" and "the Chesapeake".
		for _, typeWord := range []string{"river", "bay"} {
			terms = append(terms, quoteTerm(nameKeyPrefix+BuildNameKey(append(words, typeWord))))
		}
	}
	return terms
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

// isSelective is false for a short word, and for the start of a generic one.
func isSelective(word string) bool {
	return len(word) >= minSelectiveLength && !slices.ContainsFunc(genericWords, func(genericWord string) bool {
		return strings.HasPrefix(genericWord, word)
	})
}

func isGeneric(word string) bool {
	return slices.Contains(genericWords, word)
}

func isDistinctive(word string) bool {
	return !isGeneric(word)
}

// quoteTerm needs no escaping, because no term holds a quote or a backslash.
func quoteTerm(term string) string {
	return "'" + term + "'"
}
