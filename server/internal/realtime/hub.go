package realtime

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/jonboulle/clockwork"
)

const (
	loadTimeout = 10 * time.Second
	retryDelay  = 500 * time.Millisecond
)

// Hub holds the subscriptions of one process. It loads and encodes each change once for all subscribers.
type Hub struct {
	load   Loader
	clock  clockwork.Clock
	logger *slog.Logger

	mutex    sync.Mutex
	feeds    map[Topic]*feed
	clients  map[*client]struct{}
	isClosed bool
}

// A feed exists while its topic has subscribers. Hub.mutex guards subscribers and payload.
type feed struct {
	subscribers map[*client]struct{}
	payload     []byte
	// changed has a capacity of 1, so that a burst of changes causes one further load.
	changed chan struct{}
	stop    context.CancelFunc
}

// NewHub returns a hub without subscribers.
func NewHub(load Loader, clock clockwork.Clock, logger *slog.Logger) *Hub {
	return &Hub{load: load, clock: clock, logger: logger, feeds: map[Topic]*feed{}, clients: map[*client]struct{}{}}
}

// Refresh reloads both forms of topic, where they have subscribers. It does not wait for the load.
func (h *Hub) Refresh(topic Topic) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, isHTML := range []bool{false, true} {
		topic.IsHTML = isHTML
		if feed, exists := h.feeds[topic]; exists {
			feed.markChanged()
		}
	}
}

func (h *Hub) refreshAll() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, feed := range h.feeds {
		feed.markChanged()
	}
}

func (f *feed) markChanged() {
	select {
	case f.changed <- struct{}{}:
	default:
	}
}

func (h *Hub) subscribe(subscriber *client, topic Topic) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	topicFeed, exists := h.feeds[topic]
	if !exists {
		ctx, stop := context.WithCancel(context.Background())
		topicFeed = &feed{subscribers: map[*client]struct{}{}, changed: make(chan struct{}, 1), stop: stop}
		h.feeds[topic] = topicFeed
		go h.runFeed(ctx, topic, topicFeed)
	}
	topicFeed.subscribers[subscriber] = struct{}{}
	if topicFeed.payload != nil {
		subscriber.enqueue(topic, topicFeed.payload)
	}
}

func (h *Hub) unsubscribe(subscriber *client, topic Topic) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	feed := h.feeds[topic]
	delete(feed.subscribers, subscriber)
	if len(feed.subscribers) == 0 {
		feed.stop()
		delete(h.feeds, topic)
	}
}

// runFeed is the only loader of its topic, so subscribers receive versions in order.
func (h *Hub) runFeed(ctx context.Context, topic Topic, feed *feed) {
	for ctx.Err() == nil {
		var reload <-chan time.Time
		expiresAt, err := h.broadcastSnapshot(ctx, topic, feed)
		if err != nil && ctx.Err() == nil {
			h.logger.WarnContext(ctx, "realtime load failed", "topic", topic.String(), "error", err)
			reload = time.After(retryDelay)
		} else if !expiresAt.IsZero() {
			reload = h.clock.After(h.clock.Until(expiresAt))
		}
		select {
		case <-feed.changed:
		case <-reload:
		case <-ctx.Done():
		}
	}
}

func (h *Hub) broadcastSnapshot(ctx context.Context, topic Topic, feed *feed) (expiresAt time.Time, err error) {
	ctx, cancel := context.WithTimeout(ctx, loadTimeout)
	defer cancel()
	snapshot, err := h.load(ctx, topic)
	if err != nil {
		return time.Time{}, err
	}
	snapshot.Message.Topic = new(topic.String())
	payload, err := json.Marshal(snapshot.Message)
	if err != nil {
		return time.Time{}, fmt.Errorf("encode message: %w", err)
	}

	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !bytes.Equal(payload, feed.payload) {
		feed.payload = payload
		for subscriber := range feed.subscribers {
			subscriber.enqueue(topic, payload)
		}
	}
	return snapshot.ExpiresAt, nil
}
