package tournament_test

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/apitest"
	"weighpoint/server/test/expect"
	"weighpoint/server/test/tournamenttest"
)

func TestSubscriberReceivesTheCurrentScoreboard(t *testing.T) {
	host := startHost(t)
	event := host.CreateEvent()
	event.AddTeam("A", 3)

	actual := tournamenttest.ConnectViewer(t, host.Server.URL, event.Topic).ReadMessage()

	expect.Equal(
		t,
		contract.RealtimeMessage{
			Type:       contract.RealtimeMessageTypeScoreboard,
			Topic:      &event.Topic,
			Scoreboard: new(event.GetScoreboard()),
		},
		actual,
	)
}

func TestWeighUpdatesTheStandingsOfAViewer(t *testing.T) {
	host := startHost(t)
	season := host.CreateSeason(nil)
	entrant := season.CreateEvent().AddTeam("A")
	viewer := tournamenttest.ConnectViewer(t, host.Server.URL, season.Topic)
	before := viewer.ReadMessage().Standings

	host.SaveWeigh(host.BuildWeigh(entrant.ID, 3))

	after := viewer.ReadMessage().Standings
	expect.Equal(t, []string{"1, A, 151"}, listStandings(*after))
	expect.Equal(t, before.Version+1, after.Version)
}

func TestViewerSeesTheStartWithoutAWrite(t *testing.T) {
	host := startHost(t)
	event := host.CreateEvent(startTomorrow)
	viewer := tournamenttest.WatchTopic(t, host.Server.URL, event.Topic)

	expect.NoError(t, host.Server.Clock.BlockUntilContext(t.Context(), 1))
	host.Server.Clock.Advance(24 * time.Hour)

	expect.Equal(t, contract.TournamentStatusLive, viewer.ReadMessage().Scoreboard.Status)
}

func TestDraftTopicLooksLikeAnUnknownOne(t *testing.T) {
	host := startHost(t)
	draft := host.CreateDraft()
	expected := tournamenttest.ConnectViewer(t, host.Server.URL, "tournament:"+uuid.NewString()).ReadMessage()

	for _, topic := range []string{draft.Topic, draft.Topic + ":html"} {
		expected.Topic = &topic
		expect.Equal(t, expected, tournamenttest.ConnectViewer(t, host.Server.URL, topic).ReadMessage())
	}
}

func TestDraftSendsNothingUntilItIsPublished(t *testing.T) {
	host := startHost(t)
	draft := host.CreateDraft()
	viewer := tournamenttest.WatchTopic(t, host.Server.URL, draft.Topic)
	draft.AddTeam("A")

	host.Post(draft.Path+"/publish", nil)

	expect.Equal(t, contract.TournamentStatusLive, viewer.ReadMessage().Scoreboard.Status)
}

func TestViewerLearnsThatATournamentWasDeleted(t *testing.T) {
	host := startHost(t)
	event := host.CreateEvent()
	viewer := tournamenttest.WatchTopic(t, host.Server.URL, event.Topic)

	host.Delete(event.Path)

	expect.Equal(t, contract.ProblemCodeNotFound, viewer.ReadMessage().Error.Code)
}

func TestViewerOnASecondServerReceivesTheUpdate(t *testing.T) {
	host := startHost(t)
	event := host.CreateEvent()
	entrant := event.AddTeam("A")
	second := apitest.StartWithOptions(t, apitest.Options{DatabaseURL: host.Server.DatabaseURL})
	viewer := tournamenttest.WatchTopic(t, second.URL, event.Topic)

	host.SaveWeigh(host.BuildWeigh(entrant.ID, 3))

	expect.Equal(t, []string{"1, A, 3, 151"}, listResults(*viewer.ReadMessage().Scoreboard))
}
