package realtime

import (
	"context"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgxlisten"

	"weighpoint/server/internal/db"
)

const (
	notificationChannel = "realtime"
	reconnectDelay      = 500 * time.Millisecond
)

// Notify makes every process reload topic once the transaction of queries commits.
func Notify(ctx context.Context, queries *db.Queries, topic Topic) error {
	err := queries.SendNotification(
		ctx,
		db.SendNotificationParams{Channel: notificationChannel, Payload: topic.String()},
	)
	if err != nil {
		return fmt.Errorf("notify %s: %w", topic, err)
	}
	return nil
}

// Listen receives notifications on a connection of its own, reconnecting as needed, until ctx ends.
func (h *Hub) Listen(ctx context.Context, config *pgx.ConnConfig) {
	listener := pgxlisten.Listener{
		Connect:        func(ctx context.Context) (*pgx.Conn, error) { return pgx.ConnectConfig(ctx, config) },
		ReconnectDelay: reconnectDelay,
		LogError: func(ctx context.Context, err error) {
			if ctx.Err() == nil {
				h.logger.WarnContext(ctx, "realtime listener failed", "error", err)
			}
		},
	}
	listener.Handle(notificationChannel, notificationHandler{hub: h})
	_ = listener.Listen(ctx) // Returns only the error of ctx.
}

type notificationHandler struct {
	hub *Hub
}

func (n notificationHandler) HandleNotification(
	_ context.Context,
	notification *pgconn.Notification,
	_ *pgx.Conn,
) error {
	topic, err := ParseTopic(notification.Payload)
	if err != nil {
		return err
	}
	n.hub.Refresh(topic)
	return nil
}

// HandleBacklog runs after each connect: PostgreSQL does not replay the notifications sent in between.
func (n notificationHandler) HandleBacklog(context.Context, string, *pgx.Conn) error {
	n.hub.refreshAll()
	return nil
}
