package rosterpaste_test

import (
	"errors"
	"fmt"
	"strings"
	"testing"
	"unicode/utf8"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/problem"
	"weighpoint/server/internal/tournament/names"
	"weighpoint/server/internal/tournament/rosterpaste"
	"weighpoint/server/test/expect"
)

var equivalentForms = map[string]string{
	"list":                     "Reel Deal\nGrass Rats\nTopwater Two",
	"Windows line endings":     "\uFEFFReel Deal\r\nGrass Rats\r\nTopwater Two\r\n",
	"blank lines and spaces":   "\n  Reel\u00A0Deal \n\nGrass  Rats\n\nTopwater Two\n\n",
	"odd case":                 "REEL DEAL\ngrass rats\ntOPWATER tWO",
	"numbered":                 "1. Reel Deal\n2) Grass Rats\n3. Topwater Two",
	"bulleted":                 "• Reel Deal\n- Grass Rats\n* Topwater Two",
	"repeated name":            "Reel Deal\nGrass Rats\nREEL DEAL\nTopwater Two",
	"one line":                 "Reel Deal, Grass Rats, Topwater Two",
	"trailing commas":          "Reel Deal,\nGrass Rats,\nTopwater Two",
	"list with a header":       "TEAM NAME\nReel Deal\nGrass Rats\nTopwater Two",
	"list with a title":        "2027 Roster\nReel Deal\nGrass Rats\nTopwater Two",
	"title above a blank line": "River Trail\n\nReel Deal\nGrass Rats\nTopwater Two",
	"tabs":                     "1\tReel Deal\t555-0101\n2\tGrass Rats\t\n3\tTopwater Two\t555-0103",
	"commas":                   "Reel Deal,a@example.com\n\"Grass Rats\", b@example.com\nTopwater Two,",
	"commas and a stray tab":   "1,Reel\tDeal\n2,Grass Rats\n3,Topwater Two",
	"semicolons":               "Reel Deal;12,5\nGrass Rats;9,75\nTopwater Two;0",
	"table with a title":       "River Trail\n1,Reel Deal\n2,Grass Rats\n3,Topwater Two",
	"cells with a title":       "River Trail\t\n1\tReel Deal\n2\tGrass Rats\n3\tTopwater Two",
	"title, header and total":  "River Trail\t\t\n\t\t\nBoat\tCaptain\tTeam\n1\tAl\tReel Deal\n2\tBo\tGrass Rats\n3\tCy\tTopwater Two\n\t\tTotal",
	"first and last names":     "Last name,First name\nDeal,Reel\nRats,Grass\nTwo,Topwater",
	"line break in a note":     "Team\tNotes\nReel Deal\t\"Paid\nin cash\"\nGrass Rats\t\nTopwater Two\t",
}

func TestEveryFormGivesTheSameRoster(t *testing.T) {
	for name, text := range equivalentForms {
		t.Run(name, func(t *testing.T) {
			roster, err := rosterpaste.Parse(text)

			expect.NoError(t, err)
			expect.Equal(t, []string{"Reel Deal", "Grass Rats", "Topwater Two"}, roster.Names)
		})
	}
}

func TestDeliberateSpellingsAreKept(t *testing.T) {
	expected := []string{"McCoy Boys", "TNT", "JB & TJ", "Smith, Jr. & Son", `"Big" Jim`, "2 Reel", "=SUM(A1)"}

	roster, err := rosterpaste.Parse(strings.Join(expected, "\n"))

	expect.NoError(t, err)
	expect.Equal(t, expected, roster.Names)
}

func TestTwoAnglerColumnsFormOneTeam(t *testing.T) {
	roster, err := rosterpaste.Parse("Boater\tCo-Angler\nAl Smith\tBo Jones\nCy Young\t")

	expect.NoError(t, err)
	expect.Equal(t, []string{"Al Smith & Bo Jones", "Cy Young"}, roster.Names)
}

func TestSkippedLinesAreReportedWithTheirReason(t *testing.T) {
	roster, err := rosterpaste.Parse("Trail\nBoat,Team\n1,Reel Deal\n\n2,\n3,reel deal")

	expect.NoError(t, err)
	expect.Equal(t, []contract.SkippedLine{
		{LineNumber: 1, Text: "Trail", Reason: "Title"},
		{LineNumber: 2, Text: "Boat, Team", Reason: "Header row"},
		{LineNumber: 5, Text: "2", Reason: "No team name"},
		{LineNumber: 6, Text: "3, reel deal", Reason: "Listed twice"},
	}, roster.SkippedLines)
}

func TestUnreadableTextNamesItsCause(t *testing.T) {
	var longList strings.Builder
	for number := range 1001 {
		fmt.Fprintln(&longList, "Boat", number)
	}
	for text, expected := range map[string]string{
		" \n":                             "No team names found.",
		"Team":                            "No team names found.",
		"Smith, John\nJones, Bob":         "There are 2 columns of text and no header.",
		"A\n" + strings.Repeat("x", 61):   "The name on line 2 is longer than 60 characters.",
		"Boat,Team\n1,\"Reel Deal\n2,B\n": "The name on line 2 runs into the next line.",
		longList.String():                 "That is 1001 teams.",
	} {
		if _, err := rosterpaste.Parse(text); err == nil || !strings.Contains(err.Error(), expected) {
			t.Errorf("expected %q, actual %v", expected, err)
		}
	}
}

func FuzzParseGivesValidNamesOrAFieldError(f *testing.F) {
	for _, text := range equivalentForms {
		f.Add(text)
	}
	f.Fuzz(func(t *testing.T, text string) {
		// JSON decoding has replaced invalid UTF-8 before the parser runs.
		roster, err := rosterpaste.Parse(strings.ToValidUTF8(text, "\uFFFD"))
		if _, isFieldError := errors.AsType[*problem.Error](err); !isFieldError {
			expect.NoError(t, err)
		}
		seenKeys := map[string]bool{}
		for _, name := range roster.Names {
			if name == "" || name != names.Clean(name) || utf8.RuneCountInString(name) > 60 ||
				seenKeys[names.GetKey(name)] {
				t.Errorf("name %q is blank, unclean, too long or repeated", name)
			}
			seenKeys[names.GetKey(name)] = true
		}
	})
}
