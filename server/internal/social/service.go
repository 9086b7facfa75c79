// Package social implements the feed, follows, reactions, blocks and reports.
package social

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"weighpoint/server/internal/db"
	"weighpoint/server/internal/jobs"
	"weighpoint/server/internal/problem"
)

// A blocked angler gets the same answer as a deleted one, so that a block cannot be detected.
var errAnglerNotFound = problem.NotFound("This angler isn't available.")

// Service reads only public catches, and never their spot, notes or coordinates.
type Service struct {
	pool          *pgxpool.Pool
	queries       *db.Queries
	clock         clockwork.Clock
	jobs          *jobs.Queue
	operatorEmail string
}

// NewService returns a Service that mails reports to operatorEmail.
func NewService(pool *pgxpool.Pool, clock clockwork.Clock, queue *jobs.Queue, operatorEmail string) *Service {
	return &Service{pool: pool, queries: db.New(pool), clock: clock, jobs: queue, operatorEmail: operatorEmail}
}

func (s *Service) checkAnglerVisible(ctx context.Context, viewerID, anglerID uuid.UUID) error {
	isVisible, err := s.queries.IsAnglerVisible(ctx, db.IsAnglerVisibleParams{AnglerID: anglerID, ViewerID: viewerID})
	if err != nil {
		return fmt.Errorf("check angler visibility: %w", err)
	}
	if !isVisible {
		return errAnglerNotFound
	}
	return nil
}
