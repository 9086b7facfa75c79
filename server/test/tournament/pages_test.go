package tournament_test

import (
	"net/http"
	"strings"
	"testing"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/tournament"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
	"weighpoint/server/test/tournamenttest"
)

func getPage(host tournamenttest.Host, shareURL string) apitest.Response {
	return host.Get(strings.TrimPrefix(shareURL, host.Server.URL))
}

func expectSubstring(t *testing.T, expected, text string) {
	t.Helper()
	if !strings.Contains(text, expected) {
		t.Errorf("expected %q in:\n%s", expected, text)
	}
}

func TestLinkPreviewNamesTheLeader(t *testing.T) {
	host := startHost(t)
	event := host.CreateEvent()
	event.AddTeam("Reel Deal", 3.125)

	page := getPage(host, event.ShareURL).ExpectStatus(http.StatusOK)

	expectSubstring(
		t,
		`<meta property="og:description" content="Reel Deal leads with 3.13 lb. Test Lake`,
		string(page.Body),
	)
}

func TestPagesShowMarkupInNamesAsText(t *testing.T) {
	host := startHost(t)
	season := host.CreateSeason(nil)
	event := season.CreateEvent(tournamenttest.WithName(`"><b>x</b>`))
	event.AddTeam("<b>x</b>", 3)
	liveUpdate := tournamenttest.ConnectViewer(t, host.Server.URL, event.Topic+":html").ReadMessage()

	for _, html := range []string{string(getPage(host, event.ShareURL).Body), string(getPage(host, season.ShareURL).Body), *liveUpdate.HTML} {
		expectSubstring(t, "&lt;b&gt;x&lt;/b&gt;", html)
		expect.Equal(t, false, strings.Contains(html, "<b>"))
	}
}

func TestPagesRenderWithoutResults(t *testing.T) {
	host := startHost(t)
	season := host.CreateSeason(nil)

	expectSubstring(t, "No teams yet", string(getPage(host, season.CreateEvent(startTomorrow).ShareURL).Body))
	expectSubstring(t, "Standings appear with the first weigh-in", string(getPage(host, season.ShareURL).Body))
}

func TestDraftHasNoPageEvenForItsHost(t *testing.T) {
	host := startHost(t)

	getPage(host, host.CreateDraft().ShareURL).ExpectStatus(http.StatusNotFound)
}

func TestIncompleteLinkIsNotFound(t *testing.T) {
	startHost(t).Get(tournament.ScoreboardPath + "/3844d610").ExpectStatus(http.StatusNotFound)
}

func TestStandingsPageStrikesThroughDroppedScores(t *testing.T) {
	host := startHost(t)
	season := host.CreateSeason(nil)
	season.CreateEvent().AddTeam("A", 3)
	season.CreateEvent().AddTeam("A")
	host.Put(season.Path, contract.SeriesInput{Name: season.Name, Year: season.Year, BestEventCount: new(1)})

	expectSubstring(t, `151 · <s title="Dropped">0</s>`, string(getPage(host, season.ShareURL).Body))
}

func TestPageViewerReceivesRenderedUpdates(t *testing.T) {
	host := startHost(t)
	event := host.CreateEvent()
	entrant := event.AddTeam("A")
	viewer := tournamenttest.WatchTopic(t, host.Server.URL, event.Topic+":html")

	host.SaveWeigh(host.BuildWeigh(entrant.ID, 3.85))

	expectSubstring(t, "3.85", *viewer.ReadMessage().HTML)
}
