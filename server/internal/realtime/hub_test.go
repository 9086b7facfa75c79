package realtime_test

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http/httptest"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/coder/websocket"
	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/realtime"
	"weighpoint/server/test/expect"
	"weighpoint/server/test/tournamenttest"
)

// A testHub serves one counter as the version of every topic.
type testHub struct {
	*realtime.Hub
	url   string
	topic realtime.Topic

	version      atomic.Int64
	loadCount    atomic.Int64
	failureCount atomic.Int64
	// padding enlarges each message. It is set before the first subscription.
	padding string
}

func startHub(t *testing.T) *testHub {
	t.Helper()
	t.Parallel()
	hub := &testHub{topic: realtime.Topic{Kind: realtime.Tournament, ID: uuid.New()}}
	hub.Hub = realtime.NewHub(hub.loadTopic, clockwork.NewFakeClock(), slog.New(slog.DiscardHandler))
	server := httptest.NewServer(hub)
	t.Cleanup(server.Close)
	t.Cleanup(hub.Close)
	hub.url = server.URL
	return hub
}

func (h *testHub) loadTopic(context.Context, realtime.Topic) (realtime.Snapshot, error) {
	if h.loadCount.Add(1) <= h.failureCount.Load() {
		return realtime.Snapshot{}, errors.New("database is unreachable")
	}
	message := contract.RealtimeMessage{Scoreboard: &contract.Scoreboard{Version: h.version.Load()}, HTML: &h.padding}
	return realtime.Snapshot{Message: message}, nil
}

func (h *testHub) publishVersion() int64 {
	version := h.version.Add(1)
	h.Refresh(h.topic)
	return version
}

func (h *testHub) watchTopic(t *testing.T) tournamenttest.Viewer {
	t.Helper()
	return tournamenttest.WatchTopic(t, h.url, h.topic.String())
}

func TestChangeIsLoadedOnceForAllSubscribers(t *testing.T) {
	hub := startHub(t)
	viewers := []tournamenttest.Viewer{hub.watchTopic(t), hub.watchTopic(t), hub.watchTopic(t)}
	hub.loadCount.Store(0)

	version := hub.publishVersion()

	for _, viewer := range viewers {
		viewer.ReadScoreboard(version)
	}
	expect.Equal(t, 1, hub.loadCount.Load())
}

func TestSlowClientSkipsToTheNewestStateAndDelaysNobody(t *testing.T) {
	// Together the messages exceed the kernel's socket buffers.
	const versionCount, messageBytes = 40, 1 << 20
	hub := startHub(t)
	hub.padding = strings.Repeat("x", messageBytes)
	slow, fast := hub.watchTopic(t), hub.watchTopic(t)

	for range versionCount {
		fast.ReadScoreboard(hub.publishVersion())
	}

	receivedCount := 1
	for slow.ReadMessage().Scoreboard.Version < versionCount {
		receivedCount++
	}
	if receivedCount == versionCount {
		t.Errorf("expected fewer than %d messages, actual %d", versionCount, receivedCount)
	}
}

func TestFailedLoadIsRetried(t *testing.T) {
	hub := startHub(t)
	hub.failureCount.Store(1)

	hub.watchTopic(t)

	expect.Equal(t, 2, hub.loadCount.Load())
}

func TestUnsubscribedClientReceivesNoUpdate(t *testing.T) {
	hub := startHub(t)
	leaving, staying := hub.watchTopic(t), hub.watchTopic(t)
	leaving.SendRequest(contract.RealtimeRequestTypeUnsubscribe, hub.topic.String())
	leaving.SendRequest(contract.RealtimeRequestTypePing, "")
	leaving.ReadMessage()

	staying.ReadScoreboard(hub.publishVersion())
	leaving.SendRequest(contract.RealtimeRequestTypePing, "")

	expect.Equal(t, contract.RealtimeMessageTypePong, leaving.ReadMessage().Type)
}

func TestSocketIsLimitedToTenTopics(t *testing.T) {
	viewer := tournamenttest.ConnectViewer(t, startHub(t).url)
	for range 10 {
		viewer.SendRequest(contract.RealtimeRequestTypeSubscribe, "series:"+uuid.NewString())
		expect.Equal(t, nil, viewer.ReadMessage().Error)
	}

	viewer.SendRequest(contract.RealtimeRequestTypeSubscribe, "series:"+uuid.NewString())

	expect.Equal(
		t,
		&contract.RealtimeError{Code: contract.ProblemCodeTooLarge, Detail: "a socket holds at most 10 topics"},
		viewer.ReadMessage().Error,
	)
}

func TestRequestIsLimitedToOneKilobyte(t *testing.T) {
	viewer := tournamenttest.ConnectViewer(t, startHub(t).url)
	sendPing := func(byteCount int) {
		expect.NoError(
			t,
			viewer.Conn.Write(
				t.Context(),
				websocket.MessageText,
				fmt.Appendf(nil, "%*s", byteCount, `{"type":"ping"}`),
			),
		)
	}
	sendPing(1024)
	expect.Equal(t, contract.RealtimeMessageTypePong, viewer.ReadMessage().Type)

	sendPing(1025)

	_, _, err := viewer.Conn.Read(t.Context())
	expect.Equal(t, websocket.StatusMessageTooBig, websocket.CloseStatus(err))
}

func TestUnreadableRequestIsAnsweredWithAnError(t *testing.T) {
	viewer := tournamenttest.ConnectViewer(t, startHub(t).url)
	for request, expected := range map[string]contract.ProblemCode{
		`subscribe`:          contract.ProblemCodeMalformed,
		`{"type":"publish"}`: contract.ProblemCodeMalformed,
		`{"type":"subscribe","topic":"series:1"}`: contract.ProblemCodeInvalid,
	} {
		expect.NoError(t, viewer.Conn.Write(t.Context(), websocket.MessageText, []byte(request)))
		expect.Equal(t, expected, viewer.ReadMessage().Error.Code)
	}
}

func TestCloseDisconnectsClients(t *testing.T) {
	hub := startHub(t)
	viewer := hub.watchTopic(t)

	hub.Close()

	if _, _, err := viewer.Conn.Read(t.Context()); err == nil {
		t.Error("expected a closed connection, actual a message")
	}
}
