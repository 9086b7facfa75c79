// Package account signs users in by e-mail and manages their sessions and profiles.
package account

import (
	"net/url"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"weighpoint/server/internal/db"
	"weighpoint/server/internal/jobs"
	"weighpoint/server/internal/mail"
)

// Service implements the account operations.
type Service struct {
	pool      *pgxpool.Pool
	queries   *db.Queries
	clock     clockwork.Clock
	jobs      *jobs.Queue
	sender    *mail.Sender
	publicURL url.URL
}

// NewService returns a Service whose sign-in links point at publicURL.
func NewService(
	pool *pgxpool.Pool,
	clock clockwork.Clock,
	queue *jobs.Queue,
	sender *mail.Sender,
	publicURL url.URL,
) *Service {
	return &Service{pool: pool, queries: db.New(pool), clock: clock, jobs: queue, sender: sender, publicURL: publicURL}
}
