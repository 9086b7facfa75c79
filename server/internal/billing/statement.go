package billing

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/database"
	"weighpoint/server/internal/db"
)

// statement is what a store said about one subscription at one time.
type statement struct {
	store   contract.Store
	storeID string
	// buyerID is the account that the app named at purchase. It can be empty or deleted.
	buyerID         string
	entitledUntil   *time.Time
	periodStartedAt time.Time
	statedAt        time.Time
	nextCheckAt     *time.Time
	// omitsGracePeriod is set when the source cannot know of a grace period, and so must not end one.
	omitsGracePeriod bool
}

// applyStatement stores the statement unless a later one is stored, and returns the subscription's
// owner: its buyer, else its present owner, else submitterID. With no owner it stores nothing.
func (s *Service) applyStatement(
	ctx context.Context,
	statement statement,
	submitterID uuid.UUID,
) (ownerID uuid.UUID, err error) {
	err = database.WithTransaction(ctx, s.pool, func(_ pgx.Tx, queries *db.Queries) error {
		if err := queries.LockSubscription(ctx, statement.storeID); err != nil {
			return err
		}
		stored, err := queries.GetSubscription(
			ctx,
			db.GetSubscriptionParams{Store: string(statement.store), StoreID: statement.storeID},
		)
		if err != nil && !errors.Is(err, pgx.ErrNoRows) {
			return err
		}
		if statement.isOlderThan(stored) {
			ownerID = stored.UserID
			return nil
		}

		buyerID, _ := uuid.Parse(statement.buyerID) // Anything else names no account.
		if ownerID, err = lockFirstUser(
			ctx,
			queries,
			buyerID,
			stored.UserID,
			submitterID,
		); err != nil ||
			ownerID == uuid.Nil {
			return err
		}
		err = queries.SaveSubscription(ctx, db.SaveSubscriptionParams{
			Store:           string(statement.store),
			StoreID:         statement.storeID,
			UserID:          ownerID,
			EntitledUntil:   statement.mergeEntitlement(stored),
			PeriodStartedAt: statement.periodStartedAt,
			StatedAt:        statement.statedAt,
			NextCheckAt:     statement.nextCheckAt,
		})
		if err != nil {
			return err
		}
		// The owner changes when one store account subscribes again from another Weighpoint account.
		if stored.UserID != uuid.Nil && stored.UserID != ownerID {
			if err := queries.RecalculateProUntil(
				ctx,
				db.RecalculateProUntilParams{ID: stored.UserID, Now: s.clock.Now()},
			); err != nil {
				return err
			}
		}
		return queries.RecalculateProUntil(ctx, db.RecalculateProUntilParams{ID: ownerID, Now: s.clock.Now()})
	})
	if err != nil {
		return uuid.Nil, fmt.Errorf("apply %s statement: %w", statement.store, err)
	}
	return ownerID, nil
}

// isOlderThan orders by period first, so that a refund of last year's payment cannot end this year's.
func (s statement) isOlderThan(stored db.Subscription) bool {
	return cmp.Or(s.periodStartedAt.Compare(stored.PeriodStartedAt), s.statedAt.Compare(stored.StatedAt)) < 0
}

func (s statement) mergeEntitlement(stored db.Subscription) *time.Time {
	if s.omitsGracePeriod && stored.EntitledUntil != nil && stored.EntitledUntil.After(*s.entitledUntil) {
		return stored.EntitledUntil
	}
	return s.entitledUntil
}

// lockFirstUser locks and returns the first of userIDs that exists, or uuid.Nil.
func lockFirstUser(ctx context.Context, queries *db.Queries, userIDs ...uuid.UUID) (uuid.UUID, error) {
	for _, userID := range userIDs {
		if _, err := queries.LockSubscriber(ctx, userID); !errors.Is(err, pgx.ErrNoRows) {
			return userID, err
		}
	}
	return uuid.Nil, nil
}
