package realtime

import (
	"context"
	"slices"
	"sync"
	"time"

	"github.com/coder/websocket"
)

const writeTimeout = 30 * time.Second

// replyTopic keys the answers that belong to no subscription.
var replyTopic Topic

// A client keeps only the newest unsent payload of each topic, so a slow one costs no memory and delays nobody.
type client struct {
	conn *websocket.Conn

	mutex     sync.Mutex
	pending   []pendingPayload
	isWriting bool
}

type pendingPayload struct {
	topic   Topic
	payload []byte
}

// enqueue never blocks. The writer goroutine lives only while payloads are pending, to keep idle clients small.
func (c *client) enqueue(topic Topic, payload []byte) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if index := slices.IndexFunc(c.pending, func(item pendingPayload) bool { return item.topic == topic }); index >= 0 {
		c.pending[index].payload = payload
	} else {
		c.pending = append(c.pending, pendingPayload{topic: topic, payload: payload})
	}
	if !c.isWriting {
		c.isWriting = true
		go c.writePending()
	}
}

func (c *client) dequeue() (payload []byte, exists bool) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if len(c.pending) == 0 {
		c.isWriting = false
		return nil, false
	}
	payload = c.pending[0].payload
	c.pending = slices.Delete(c.pending, 0, 1)
	return payload, true
}

func (c *client) writePending() {
	for payload, exists := c.dequeue(); exists; payload, exists = c.dequeue() {
		ctx, cancel := context.WithTimeout(context.Background(), writeTimeout)
		err := c.conn.Write(ctx, websocket.MessageText, payload)
		cancel()
		if err != nil {
			// Closing ends the read loop, which removes the subscriptions.
			_ = c.conn.CloseNow()
			return
		}
	}
}
