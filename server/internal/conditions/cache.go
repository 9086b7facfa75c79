package conditions

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jonboulle/clockwork"
	"golang.org/x/sync/singleflight"

	"weighpoint/server/internal/db"
)

// cache keeps provider data in PostgreSQL. It never stores a failure.
type cache struct {
	queries      *db.Queries
	clock        clockwork.Clock
	logger       *slog.Logger
	fetchTimeout time.Duration
	fetches      singleflight.Group
}

// resource is one cacheable value and the way to fetch it.
type resource[Value any] struct {
	kind   string
	key    string // Can hold coordinates, so it stays out of errors and logs.
	maxAge time.Duration
	fetch  func(context.Context) (Value, error)
}

type snapshot[Value any] struct {
	value     Value
	fetchedAt time.Time
	// isFallback is set when the value has expired and could not be fetched again.
	isFallback bool
}

type entry = db.GetConditionsSnapshotRow

// load returns the stored value while it is fresh, and otherwise fetches it. If the fetch fails or
// ctx ends first, it returns the expired value when there is one.
func (r resource[Value]) load(ctx context.Context, cache *cache) (snapshot[Value], error) {
	stored, isFresh, err := r.readEntry(ctx, cache)
	if err != nil {
		return snapshot[Value]{}, err
	}
	if isFresh {
		return r.decodeEntry(stored, false)
	}

	// Concurrent callers share one fetch. It outlives them, so that a slow answer serves the next request.
	results := cache.fetches.DoChan(r.kind+" "+r.key, func() (any, error) {
		fetchCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), cache.fetchTimeout)
		defer cancel()
		return r.fetchEntry(fetchCtx, cache)
	})
	select {
	case result := <-results:
		if fetched, ok := result.Val.(entry); ok && result.Err == nil {
			return r.decodeEntry(fetched, false)
		}
		err = result.Err
	case <-ctx.Done():
		err = ctx.Err()
	}

	if stored.Payload == nil {
		return snapshot[Value]{}, fmt.Errorf("fetch %s: %w", r.kind, err)
	}
	cache.logger.WarnContext(ctx, "serving expired snapshot", "kind", r.kind, "error", err)
	return r.decodeEntry(stored, true)
}

// readEntry returns an entry with a nil Payload when nothing is stored.
func (r resource[Value]) readEntry(ctx context.Context, cache *cache) (stored entry, isFresh bool, err error) {
	stored, err = cache.queries.GetConditionsSnapshot(ctx, db.GetConditionsSnapshotParams{Kind: r.kind, Key: r.key})
	if errors.Is(err, pgx.ErrNoRows) {
		return entry{}, false, nil
	}
	if err != nil {
		return entry{}, false, fmt.Errorf("read %s snapshot: %w", r.kind, err)
	}
	return stored, cache.clock.Since(stored.FetchedAt) < r.maxAge, nil
}

func (r resource[Value]) fetchEntry(ctx context.Context, cache *cache) (entry, error) {
	// Another fetch may have finished since the caller's read.
	if stored, isFresh, err := r.readEntry(ctx, cache); err != nil || isFresh {
		return stored, err
	}
	value, err := r.fetch(ctx)
	if err != nil {
		return entry{}, err
	}
	payload, err := json.Marshal(value)
	if err != nil {
		return entry{}, fmt.Errorf("encode %s snapshot: %w", r.kind, err)
	}
	fetched := entry{Payload: payload, FetchedAt: cache.clock.Now().UTC().Truncate(time.Second)}
	err = cache.queries.SaveConditionsSnapshot(ctx, db.SaveConditionsSnapshotParams{
		Kind: r.kind, Key: r.key, Payload: fetched.Payload, FetchedAt: fetched.FetchedAt,
	})
	if err != nil {
		return entry{}, fmt.Errorf("save %s snapshot: %w", r.kind, err)
	}
	return fetched, nil
}

func (r resource[Value]) decodeEntry(stored entry, isFallback bool) (snapshot[Value], error) {
	decoded := snapshot[Value]{fetchedAt: stored.FetchedAt, isFallback: isFallback}
	if err := json.Unmarshal(stored.Payload, &decoded.value); err != nil {
		return decoded, fmt.Errorf("decode %s snapshot: %w", r.kind, err)
	}
	return decoded, nil
}
