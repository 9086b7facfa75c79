package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"slices"

	"github.com/coder/websocket"
	"golang.org/x/time/rate"

	"weighpoint/server/internal/contract"
)

const (
	maxRequestBytes   = 1024
	maxTopicCount     = 10
	requestsPerSecond = 10
	requestBurst      = 50
)

// ServeHTTP upgrades the request to a WebSocket.
func (h *Hub) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	// Any origin may connect: topics are public and the socket carries no credentials.
	conn, err := websocket.Accept(w, r, &websocket.AcceptOptions{OriginPatterns: []string{"*"}})
	if err != nil {
		return // Accept has written the error response.
	}
	conn.SetReadLimit(maxRequestBytes)
	// Returning releases the request and the middleware's stack, which an idle viewer would otherwise retain.
	go h.serveClient(&client{conn: conn})
}

func (h *Hub) serveClient(subscriber *client) {
	defer func() { _ = subscriber.conn.CloseNow() }()
	if !h.addClient(subscriber) {
		return
	}
	defer h.removeClient(subscriber)

	session := session{hub: h, client: subscriber}
	defer session.unsubscribeAll()
	ctx := context.Background()
	limiter := rate.NewLimiter(requestsPerSecond, requestBurst)
	for limiter.Wait(ctx) == nil {
		_, data, err := subscriber.conn.Read(ctx)
		if err != nil {
			return
		}
		session.handleRequest(data)
	}
}

func (h *Hub) addClient(subscriber *client) (isAdded bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isClosed {
		return false
	}
	h.clients[subscriber] = struct{}{}
	return true
}

func (h *Hub) removeClient(subscriber *client) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.clients, subscriber)
}

// Close disconnects every client; http.Server.Shutdown does not close upgraded connections.
func (h *Hub) Close() {
	h.mutex.Lock()
	h.isClosed = true
	clients := slices.Collect(maps.Keys(h.clients))
	h.mutex.Unlock()
	for _, subscriber := range clients {
		_ = subscriber.conn.CloseNow()
	}
}

// A session is the state of one read loop.
type session struct {
	hub    *Hub
	client *client
	topics []Topic
}

func (s *session) handleRequest(data []byte) {
	var request struct {
		Type  contract.RealtimeRequestType `json:"type"`
		Topic string                       `json:"topic"`
	}
	if err := json.Unmarshal(data, &request); err != nil || !request.Type.Valid() {
		s.reply(
			NewErrorMessage(contract.ProblemCodeMalformed, "expected JSON with type subscribe, unsubscribe or ping"),
		)
		return
	}
	if request.Type == contract.RealtimeRequestTypePing {
		s.reply(contract.RealtimeMessage{Type: contract.RealtimeMessageTypePong})
		return
	}
	topic, err := ParseTopic(request.Topic)
	switch {
	case err != nil:
		s.reply(NewErrorMessage(contract.ProblemCodeInvalid, err.Error()))
	case request.Type == contract.RealtimeRequestTypeSubscribe:
		s.subscribe(topic)
	default:
		s.unsubscribe(topic)
	}
}

func (s *session) subscribe(topic Topic) {
	if !slices.Contains(s.topics, topic) {
		if len(s.topics) == maxTopicCount {
			message := NewErrorMessage(
				contract.ProblemCodeTooLarge,
				fmt.Sprintf("a socket holds at most %d topics", maxTopicCount),
			)
			message.Topic = new(topic.String())
			s.reply(message)
			return
		}
		s.topics = append(s.topics, topic)
	}
	s.hub.subscribe(s.client, topic)
}

func (s *session) unsubscribe(topic Topic) {
	if index := slices.Index(s.topics, topic); index >= 0 {
		s.topics = slices.Delete(s.topics, index, index+1)
		s.hub.unsubscribe(s.client, topic)
	}
}

func (s *session) unsubscribeAll() {
	for _, topic := range s.topics {
		s.hub.unsubscribe(s.client, topic)
	}
}

func (s *session) reply(message contract.RealtimeMessage) {
	payload, err := json.Marshal(message)
	if err != nil {
		s.hub.logger.Error("realtime reply encoding failed", "error", err)
		return
	}
	s.client.enqueue(replyTopic, payload)
}
