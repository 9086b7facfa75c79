// Package tournament manages tournaments, their weigh-ins, and series with their rosters and standings.
package tournament

import (
	"context"
	"fmt"
	"net/url"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"weighpoint/server/internal/database"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/problem"
	"weighpoint/server/internal/realtime"
)

const (
	maxEntrantCount     = 1000
	maxWeighCount       = 50
	maxFishPounds       = 150
	maxSeriesEventCount = 100
	maxRosterTeamCount  = 2000

	formerHostName = "Former host"
)

var (
	errTournamentNotFound = problem.NotFound("This tournament doesn't exist or isn't published.")
	errSeriesNotFound     = problem.NotFound("This series doesn't exist.")
	errNotHost            = problem.Forbidden("Only the host can do that.")
)

// Service owns the authorization and the transaction of each operation. A guest's user id is uuid.Nil.
type Service struct {
	pool      *pgxpool.Pool
	queries   *db.Queries
	clock     clockwork.Clock
	publicURL url.URL
}

// NewService returns a service whose share links start with publicURL.
func NewService(pool *pgxpool.Pool, clock clockwork.Clock, publicURL url.URL) *Service {
	return &Service{pool: pool, queries: db.New(pool), clock: clock, publicURL: publicURL}
}

// A transaction reads the clock once, so that every status within it agrees.
type transaction struct {
	queries *db.Queries
	now     time.Time
}

func (s *Service) runWrite(ctx context.Context, run func(transaction) error) error {
	return database.WithTransaction(ctx, s.pool, func(_ pgx.Tx, queries *db.Queries) error {
		return run(transaction{queries: queries, now: s.clock.Now().UTC()})
	})
}

// readSnapshot runs on one database snapshot, so that a version matches the rows read with it.
func readSnapshot[Value any](
	ctx context.Context,
	s *Service,
	run func(transaction) (Value, error),
) (value Value, err error) {
	options := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	err = pgx.BeginTxFunc(ctx, s.pool, options, func(tx pgx.Tx) error {
		value, err = run(transaction{queries: db.New(tx), now: s.clock.Now().UTC()})
		return err
	})
	return value, err
}

// lockHost must precede the reads on which a write depends. A deleted host's records are read-only and need no lock.
func (tx transaction) lockHost(ctx context.Context, hostID *uuid.UUID) error {
	if hostID == nil {
		return nil
	}
	return wrapError("lock host", tx.queries.LockHost(ctx, *hostID))
}

func (tx transaction) markTournamentChanged(ctx context.Context, id uuid.UUID) error {
	if err := tx.queries.IncrementTournamentVersion(
		ctx,
		db.IncrementTournamentVersionParams{ID: id, Now: tx.now},
	); err != nil {
		return fmt.Errorf("increment tournament version: %w", err)
	}
	return realtime.Notify(ctx, tx.queries, realtime.Topic{Kind: realtime.Tournament, ID: id})
}

// markSeriesChanged accepts nil for a tournament outside a series.
func (tx transaction) markSeriesChanged(ctx context.Context, id *uuid.UUID) error {
	if id == nil {
		return nil
	}
	if err := tx.queries.IncrementSeriesVersion(
		ctx,
		db.IncrementSeriesVersionParams{ID: *id, Now: tx.now},
	); err != nil {
		return fmt.Errorf("increment series version: %w", err)
	}
	return realtime.Notify(ctx, tx.queries, realtime.Topic{Kind: realtime.Series, ID: *id})
}

func (tx transaction) markSeriesEventsChanged(ctx context.Context, seriesID uuid.UUID) error {
	ids, err := tx.queries.ListSeriesEventIDs(ctx, seriesID)
	if err != nil {
		return fmt.Errorf("list series events: %w", err)
	}
	for _, id := range ids {
		if err := tx.markTournamentChanged(ctx, id); err != nil {
			return err
		}
	}
	return nil
}
