package terms

import (
	"regexp"
	"testing"

	"weighpoint/server/test/expect"
)

func TestMatchQuery(t *testing.T) {
	for text, expected := range map[string]string{
		"Peña Blanca":   "'pena' & 'blanca':*",
		"mt hope":       "'mount' & 'hope':*",
		"lake st":       "'lake' & ('st':* | 'saint')",
		"clear lake mt": "'clear' & 'lake' & ('mt':* | 'mount') | 'clear' & 'lake' & ('@MT')",
		"elk north":     "'elk' & 'north':* | 'elk' & ('@NC' | '@ND')",
		"lake michigan": "'lake' & 'michigan':*",
	} {
		t.Run(text, func(t *testing.T) { expect.Equal(t, expected, BuildQuery(ParsePhrases(text)).Match) })
	}
}

func TestLookupQueryOmitsUnselectiveWords(t *testing.T) {
	expect.Equal(t, "'mosquito'", BuildQuery(ParsePhrases("lake mosquito l")).Lookup)
}

func TestNameKeyIgnoresOrderAndLakeWords(t *testing.T) {
	expect.Equal(t, BuildNameKey(SplitWords("Lake St. Mary")), BuildNameKey(SplitWords("Saint Mary Reservoir")))
}

func FuzzBuildQuery(f *testing.F) {
	f.Add("st. john's river fl")
	f.Add(`a' | \b:* & İ`)
	tsqueryPattern := regexp.MustCompile(`^([( |&)]|'(=[a-z0-9 ]*|@[A-Z]{2}|[a-z0-9]+)'(:\*)?)+$`)
	f.Fuzz(func(t *testing.T, text string) {
		phrases := ParsePhrases(text)
		if len(phrases) == 0 {
			return
		}
		variants := ListSpellingVariants(phrases)
		query := BuildQuery(append(phrases, CorrectPhrases(phrases, variants[:min(len(variants), 3)])...))
		for _, literal := range []string{query.Match, query.Lookup, query.Exact} {
			if !tsqueryPattern.MatchString(literal) {
				t.Errorf("expected only quoted terms and operators, actual %q", literal)
			}
		}
	})
}

func TestCorrectionsOfOneWordShareAClause(t *testing.T) {
	corrected := CorrectPhrases(ParsePhrases("rice pond"), []string{"dice", "price", "bond"})

	expect.Equal(t, "('dice' | 'price') & 'pond':* | 'rice' & 'bond':*", BuildQuery(corrected).Lookup)
}
