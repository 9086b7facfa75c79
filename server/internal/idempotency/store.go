// Package idempotency stores the response to each acknowledged write, so that a replay changes nothing.
package idempotency

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"weighpoint/server/internal/db"
)

// A replay older than this runs again, which is safe because records carry their own id and version.
const retention = 30 * 24 * time.Hour

// Request identifies one write of one user.
type Request struct {
	UserID      uuid.UUID
	Key         uuid.UUID
	OperationID string
}

// Response is the stored answer to a Request.
type Response struct {
	Status int
	Body   []byte
}

// Store keeps responses in PostgreSQL.
type Store struct {
	queries *db.Queries
	clock   clockwork.Clock
}

// NewStore returns a Store on pool.
func NewStore(pool *pgxpool.Pool, clock clockwork.Clock) *Store {
	return &Store{queries: db.New(pool), clock: clock}
}

// FindResponse returns the response to an earlier identical request, if there was one.
func (s *Store) FindResponse(ctx context.Context, request Request) (Response, bool, error) {
	row, err := s.queries.GetIdempotentResponse(ctx, db.GetIdempotentResponseParams(request))
	if errors.Is(err, pgx.ErrNoRows) {
		return Response{}, false, nil
	}
	if err != nil {
		return Response{}, false, fmt.Errorf("get idempotent response: %w", err)
	}
	return Response{Status: int(row.ResponseStatus), Body: row.ResponseBody}, true, nil
}

// SaveResponse stores response unless request already has one.
func (s *Store) SaveResponse(ctx context.Context, request Request, response Response) error {
	err := s.queries.InsertIdempotentResponse(ctx, db.InsertIdempotentResponseParams{
		UserID:         request.UserID,
		Key:            request.Key,
		OperationID:    request.OperationID,
		ResponseStatus: int32(response.Status),
		ResponseBody:   response.Body,
		CreatedAt:      s.clock.Now(),
	})
	if err != nil {
		return fmt.Errorf("insert idempotent response: %w", err)
	}
	return nil
}

// PurgeArgs is the job that deletes expired keys.
type PurgeArgs struct{}

// Kind implements river.JobArgs.
func (PurgeArgs) Kind() string { return "purge_idempotency_keys" }

// PurgeKeys deletes the keys that are past their retention.
func (s *Store) PurgeKeys(ctx context.Context, _ PurgeArgs) error {
	if err := s.queries.DeleteIdempotencyKeysBefore(ctx, s.clock.Now().Add(-retention)); err != nil {
		return fmt.Errorf("delete idempotency keys: %w", err)
	}
	return nil
}
