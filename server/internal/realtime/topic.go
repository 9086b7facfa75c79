// Package realtime sends the current state of a topic to its WebSocket subscribers, across server processes.
package realtime

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
)

const htmlSuffix = ":html"

// Kind is the type of record that a topic follows.
type Kind string

// The topic kinds.
const (
	Tournament Kind = "tournament"
	Series     Kind = "series"
)

// Topic identifies one scoreboard or one set of standings.
type Topic struct {
	Kind Kind
	ID   uuid.UUID
	// IsHTML selects the state as rendered for the public pages.
	IsHTML bool
}

func (t Topic) String() string {
	text := string(t.Kind) + ":" + t.ID.String()
	if t.IsHTML {
		text += htmlSuffix
	}
	return text
}

// ParseTopic reads the form that Topic.String writes.
func ParseTopic(text string) (Topic, error) {
	record, isHTML := strings.CutSuffix(text, htmlSuffix)
	kind, idText, _ := strings.Cut(record, ":")
	id, err := uuid.Parse(idText)
	if err != nil || (Kind(kind) != Tournament && Kind(kind) != Series) {
		return Topic{}, fmt.Errorf("topic %q is not tournament:{id} or series:{id}", text)
	}
	return Topic{Kind: Kind(kind), ID: id, IsHTML: isHTML}, nil
}

// Snapshot is the public state of a topic.
type Snapshot struct {
	Message contract.RealtimeMessage
	// ExpiresAt is when the state changes without a write, such as at a start time; zero means never.
	ExpiresAt time.Time
}

// Loader reads a topic's Snapshot. The hub retries a load that returns an error.
type Loader func(ctx context.Context, topic Topic) (Snapshot, error)

// NewErrorMessage builds the message that reports a failure to a client.
func NewErrorMessage(code contract.ProblemCode, detail string) contract.RealtimeMessage {
	return contract.RealtimeMessage{
		Type:  contract.RealtimeMessageTypeError,
		Error: &contract.RealtimeError{Code: code, Detail: detail},
	}
}
