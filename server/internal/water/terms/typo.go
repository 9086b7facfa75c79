package terms

import "slices"

const (
	alphabet          = "abcdefghijklmnopqrstuvwxyz"
	minTypoWordLength = 4
	maxTypoWordLength = 24
	maxTypoWordCount  = 6
)

// ListSpellingVariants returns every word that is one edit away from a word of phrases.
func ListSpellingVariants(phrases []Phrase) []string {
	if len(phrases) == 0 || len(phrases[0].words) > maxTypoWordCount {
		return nil
	}
	var variants []string
	for _, word := range phrases[0].words {
		variants = append(variants, listEdits(word)...)
	}
	return variants
}

// CorrectPhrases returns the phrases that result from replacing one word by one of knownVariants.
func CorrectPhrases(phrases []Phrase, knownVariants []string) []Phrase {
	var correctedPhrases []Phrase
	for _, phrase := range phrases {
		for index, word := range phrase.words {
			phrase.correctedIndex = index
			phrase.corrections = slices.DeleteFunc(
				listEdits(word),
				func(edit string) bool { return !slices.Contains(knownVariants, edit) },
			)
			if len(phrase.corrections) > 0 {
				correctedPhrases = append(correctedPhrases, phrase)
			}
		}
	}
	return correctedPhrases
}

// listEdits returns word with one letter inserted, deleted or replaced, or with two adjacent letters transposed.
func listEdits(word string) []string {
	if len(word) < minTypoWordLength || len(word) > maxTypoWordLength || !isSelective(word) {
		return nil
	}
	var edits []string
	for index := 0; index <= len(word); index++ {
		head, tail := word[:index], word[index:]
		for _, letter := range alphabet {
			edits = append(edits, head+string(letter)+tail)
			if len(tail) > 0 {
				edits = append(edits, head+string(letter)+tail[1:])
			}
		}
		if len(tail) > 0 {
			edits = append(edits, head+tail[1:])
		}
		if len(tail) > 1 {
			edits = append(edits, head+tail[1:2]+tail[:1]+tail[2:])
		}
	}
	slices.Sort(edits)
	return slices.DeleteFunc(slices.Compact(edits), func(edit string) bool { return edit == word })
}
