// Package logbook stores trips, catches and spots, and merges the edits that phones made offline.
package logbook

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"weighpoint/server/internal/database"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/problem"
)

// Service reads and writes logbooks. Every method that takes an ownerID sees only that user's records.
type Service struct {
	pool    *pgxpool.Pool
	queries *db.Queries
	clock   clockwork.Clock
}

// NewService returns a Service on pool.
func NewService(pool *pgxpool.Pool, clock clockwork.Clock) *Service {
	return &Service{pool: pool, queries: db.New(pool), clock: clock}
}

// writer changes one owner's logbook inside the transaction that holds its lock.
type writer struct {
	queries *db.Queries
	ownerID uuid.UUID
	now     time.Time
}

// withLockedLogbook runs write in a transaction that excludes the owner's other writes.
func (s *Service) withLockedLogbook(ctx context.Context, ownerID uuid.UUID, write func(writer) error) error {
	return database.WithTransaction(ctx, s.pool, func(_ pgx.Tx, queries *db.Queries) error {
		if err := queries.LockLogbook(ctx, ownerID); err != nil {
			return fmt.Errorf("lock logbook: %w", err)
		}
		return write(writer{queries: queries, ownerID: ownerID, now: s.clock.Now()})
	})
}

func (w writer) checkWater(ctx context.Context, waterID *string) error {
	if waterID == nil {
		return nil
	}
	isKnown, err := w.queries.IsWaterKnown(ctx, *waterID)
	if err != nil {
		return fmt.Errorf("look up water: %w", err)
	}
	if !isKnown {
		return problem.Invalid("waterId", "We don't know this water any more. Choose it again.")
	}
	return nil
}
