// Package conditions supplies the water, weather and tide blocks from cached federal data.
package conditions

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/geo"
	"weighpoint/server/internal/problem"
)

const (
	// An observedAt this close to now means the current conditions, which also absorbs clock skew.
	currentTolerance = 15 * time.Minute
	// A view is recorded at most this often, so that a cached read writes nothing.
	viewRecordInterval = 10 * time.Minute
)

var (
	allBlocks = []contract.ConditionsBlock{
		contract.ConditionsBlockWater,
		contract.ConditionsBlockWeather,
		contract.ConditionsBlockTides,
	}

	unavailableMessageByBlock = map[contract.ConditionsBlock]string{
		contract.ConditionsBlockWater:   "The gauge service didn't answer.",
		contract.ConditionsBlockWeather: "The weather service didn't answer.",
		contract.ConditionsBlockTides:   "The tide service didn't answer.",
	}
)

// Config holds the settings of the Service.
type Config struct {
	// Timeout bounds a request's wait for the providers. The app gives up after 10 seconds.
	Timeout time.Duration `env:"CONDITIONS_TIMEOUT" envDefault:"8s"`
	// RefreshLimit is the most waters that one run of the refresh job covers.
	RefreshLimit int32 `env:"CONDITIONS_REFRESH_LIMIT" envDefault:"60"`
	// LookupsPerHour limits one client's uncached lookups of each block. One water lookup makes up to two USGS
	// calls, so the default admits 300 phones behind one address and stays inside a quota of 1,000.
	LookupsPerHour int `env:"CONDITIONS_LOOKUPS_PER_HOUR" envDefault:"400"`
}

// Service answers conditions requests.
type Service struct {
	config    Config
	providers Providers
	queries   *db.Queries
	cache     *cache
	lookups   *lookupLimiter
	clock     clockwork.Clock
	logger    *slog.Logger
}

// NewService returns a Service that caches in pool.
func NewService(
	config Config,
	providers Providers,
	pool *pgxpool.Pool,
	clock clockwork.Clock,
	logger *slog.Logger,
) *Service {
	queries := db.New(pool)
	return &Service{
		config:    config,
		providers: providers,
		queries:   queries,
		cache:     &cache{queries: queries, clock: clock, logger: logger, fetchTimeout: 2 * config.Timeout},
		lookups:   newLookupLimiter(config.LookupsPerHour, clock),
		clock:     clock,
		logger:    logger,
	}
}

// GetWaterConditions returns the current conditions of a water: one block, or all when block is nil.
// Uncached lookups count against clientKey.
func (s *Service) GetWaterConditions(
	ctx context.Context,
	clientKey, waterID string,
	block *contract.ConditionsBlock,
) (contract.Conditions, error) {
	water, err := s.getWater(ctx, waterID)
	if err != nil {
		return contract.Conditions{}, err
	}
	if now := s.clock.Now(); water.ViewedAt == nil || now.Sub(*water.ViewedAt) >= viewRecordInterval {
		if err := s.queries.RecordWaterView(
			ctx,
			db.RecordWaterViewParams{WaterID: waterID, ViewedAt: now},
		); err != nil {
			return contract.Conditions{}, fmt.Errorf("record water view: %w", err)
		}
	}
	subject := newWaterSubject(water)
	subject.clientKey = clientKey
	return s.loadBlocks(ctx, subject, block)
}

// GetPointConditions returns the conditions at a point, now or at params.ObservedAt.
func (s *Service) GetPointConditions(
	ctx context.Context,
	clientKey string,
	params contract.GetPointConditionsParams,
) (contract.Conditions, error) {
	// The rules for a river assume least about a point on no known water.
	subject := subject{waterType: contract.WaterTypeRiver}
	if params.WaterID != nil {
		water, err := s.getWater(ctx, *params.WaterID)
		if err != nil {
			return contract.Conditions{}, err
		}
		subject = newWaterSubject(water)
	}
	subject.clientKey = clientKey
	subject.point = geo.Point{Lat: params.Lat, Lon: params.Lon}.Round()

	if params.ObservedAt != nil {
		switch age := s.clock.Since(*params.ObservedAt); {
		case age < -currentTolerance:
			return contract.Conditions{}, problem.Invalid("observedAt", "Choose a time that has already passed.")
		case age > currentTolerance:
			subject.observedAt = new(params.ObservedAt.UTC().Round(currentTolerance))
		}
	}
	return s.loadBlocks(ctx, subject, params.Block)
}

func (s *Service) getWater(ctx context.Context, waterID string) (db.GetConditionsSubjectRow, error) {
	water, err := s.queries.GetConditionsSubject(ctx, waterID)
	if errors.Is(err, pgx.ErrNoRows) {
		return water, problem.NotFound("We don't know this water.")
	}
	if err != nil {
		return water, fmt.Errorf("get water %q: %w", waterID, err)
	}
	return water, nil
}

// loadBlocks loads the blocks concurrently, so that one provider cannot delay or fail another's.
func (s *Service) loadBlocks(
	ctx context.Context,
	subject subject,
	onlyBlock *contract.ConditionsBlock,
) (contract.Conditions, error) {
	ctx, cancel := context.WithTimeout(ctx, s.config.Timeout)
	defer cancel()
	blocks, unavailableMessage := allBlocks, "The conditions services didn't answer."
	if onlyBlock != nil {
		blocks, unavailableMessage = []contract.ConditionsBlock{*onlyBlock}, unavailableMessageByBlock[*onlyBlock]
	}

	conditions := contract.Conditions{UnavailableBlocks: []contract.ConditionsBlock{}}
	blockErrors := make([]error, len(blocks))
	var group sync.WaitGroup
	for index, block := range blocks {
		group.Go(func() {
			switch block {
			case contract.ConditionsBlockWater:
				conditions.Water, blockErrors[index] = s.loadWater(ctx, subject)
			case contract.ConditionsBlockWeather:
				conditions.Weather, blockErrors[index] = s.loadWeather(ctx, subject)
			case contract.ConditionsBlockTides:
				conditions.Tides, blockErrors[index] = s.loadTides(ctx, subject)
			}
		})
	}
	group.Wait()

	for index, err := range blockErrors {
		if err != nil {
			conditions.UnavailableBlocks = append(conditions.UnavailableBlocks, blocks[index])
		}
	}
	switch err := errors.Join(blockErrors...); {
	case len(conditions.UnavailableBlocks) == len(blocks) && errors.Is(err, s.lookups.errLimit):
		return contract.Conditions{}, s.lookups.errLimit
	case len(conditions.UnavailableBlocks) == len(blocks):
		return contract.Conditions{}, errors.Join(problem.Unavailable(unavailableMessage), err)
	case err != nil:
		s.logger.WarnContext(ctx, "conditions block unavailable", "error", err)
	}
	return conditions, nil
}

// fetchOptionalParts runs fetches concurrently under half the timeout. A block is complete
// without these parts, so a failure is only logged.
func (s *Service) fetchOptionalParts(ctx context.Context, fetches ...func(context.Context) error) {
	ctx, cancel := context.WithTimeout(ctx, s.config.Timeout/2)
	defer cancel()
	var group sync.WaitGroup
	for _, fetch := range fetches {
		group.Go(func() {
			if err := fetch(ctx); err != nil {
				s.logger.WarnContext(ctx, "optional conditions fetch failed", "error", err)
			}
		})
	}
	group.Wait()
}
