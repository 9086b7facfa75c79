package conditions

import (
	"context"
	"fmt"
	"sync"
	"time"

	"github.com/go-chi/httprate"
	"github.com/jonboulle/clockwork"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/problem"
)

const lookupWindow = time.Hour

// lookupLimiter counts each client's uncached lookups, so that no client can spend a provider's whole quota.
type lookupLimiter struct {
	clock    clockwork.Clock
	limit    int
	errLimit error

	mutex   sync.Mutex
	counter httprate.LimitCounter
}

func newLookupLimiter(limit int, clock clockwork.Clock) *lookupLimiter {
	message := fmt.Sprintf("You can look up %d new locations an hour. Try again later.", limit)
	return &lookupLimiter{
		clock:    clock,
		limit:    limit,
		errLimit: problem.RateLimited(message, 5*time.Minute),
		counter:  httprate.NewLocalLimitCounter(lookupWindow),
	}
}

// recordLookup returns errLimit if clientKey has used its lookups of block. The empty key is the refresh job's.
func (l *lookupLimiter) recordLookup(clientKey string, block contract.ConditionsBlock) error {
	if clientKey == "" {
		return nil
	}
	l.mutex.Lock()
	defer l.mutex.Unlock()

	key, now := string(block)+" "+clientKey, l.clock.Now().UTC()
	windowStart := now.Truncate(lookupWindow)
	currentCount, previousCount, err := l.counter.Get(key, windowStart, windowStart.Add(-lookupWindow))
	if err != nil {
		return fmt.Errorf("count lookups: %w", err)
	}
	// A sliding window: the previous hour counts by the share of it that lies within the past 60 minutes.
	previousShare := 1 - now.Sub(windowStart).Seconds()/lookupWindow.Seconds()
	if float64(currentCount)+float64(previousCount)*previousShare >= float64(l.limit) {
		return l.errLimit
	}
	return l.counter.Increment(key, windowStart)
}

// limitFetch returns the fetch function of a block's resource. Callers who share one fetch count as one lookup.
func limitFetch[Value any](
	limiter *lookupLimiter,
	subject subject,
	block contract.ConditionsBlock,
	fetch func(context.Context, subject) (Value, error),
) func(context.Context) (Value, error) {
	return func(ctx context.Context) (value Value, err error) {
		if err := limiter.recordLookup(subject.clientKey, block); err != nil {
			return value, err
		}
		return fetch(ctx, subject)
	}
}
