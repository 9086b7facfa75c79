package tournamenttest

import (
	"context"
	"testing"
	"time"

	"github.com/coder/websocket"
	"github.com/coder/websocket/wsjson"

	"weighpoint/server/internal/contract"
	"weighpoint/server/test/expect"
)

const messageTimeout = 20 * time.Second

// Viewer is a WebSocket client.
type Viewer struct {
	Conn *websocket.Conn
	t    testing.TB
}

// ConnectViewer opens the socket of the server at serverURL until the test ends, and subscribes to topics.
func ConnectViewer(t testing.TB, serverURL string, topics ...string) Viewer {
	t.Helper()
	//nolint:bodyclose // The connection owns the body.
	conn, _, err := websocket.Dial(t.Context(), serverURL+"/realtime", nil)
	expect.NoError(t, err)
	t.Cleanup(func() { _ = conn.CloseNow() })
	conn.SetReadLimit(-1)
	viewer := Viewer{Conn: conn, t: t}
	for _, topic := range topics {
		viewer.SendRequest(contract.RealtimeRequestTypeSubscribe, topic)
	}
	return viewer
}

// WatchTopic returns a viewer that has already received the current state of topic.
func WatchTopic(t testing.TB, serverURL, topic string) Viewer {
	t.Helper()
	viewer := ConnectViewer(t, serverURL, topic)
	viewer.ReadMessage()
	return viewer
}

// SendRequest writes one request.
func (v Viewer) SendRequest(requestType contract.RealtimeRequestType, topic string) {
	v.t.Helper()
	expect.NoError(v.t, wsjson.Write(v.t.Context(), v.Conn, contract.RealtimeRequest{Type: requestType, Topic: &topic}))
}

// ReadMessage ends the test unless a message arrives in time.
func (v Viewer) ReadMessage() contract.RealtimeMessage {
	v.t.Helper()
	ctx, cancel := context.WithTimeout(v.t.Context(), messageTimeout)
	defer cancel()
	var message contract.RealtimeMessage
	expect.NoError(v.t, wsjson.Read(ctx, v.Conn, &message))
	return message
}

// ReadScoreboard skips the scoreboards that are older than version.
func (v Viewer) ReadScoreboard(version int64) contract.Scoreboard {
	v.t.Helper()
	for {
		if scoreboard := v.ReadMessage().Scoreboard; scoreboard != nil && scoreboard.Version >= version {
			return *scoreboard
		}
	}
}
