package billing

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/provider/googleplay"
)

const (
	// Google renews at expiry and sends us no notice, so Pro lasts until the job has seen the renewal.
	renewalAllowance = time.Hour
	retryInterval    = 15 * time.Minute
	// A refund ends Pro within this interval.
	checkInterval = 24 * time.Hour
	// Google forgets a token this long after expiry.
	tokenLifetime  = 60 * 24 * time.Hour
	checkBatchSize = 1000
)

var errOtherProduct = errors.New("subscription is for another product")

// CheckSubscriptionsArgs is the job that reads due Google Play subscriptions again.
type CheckSubscriptionsArgs struct{}

// Kind implements river.JobArgs.
func (CheckSubscriptionsArgs) Kind() string { return "check_google_play_subscriptions" }

func (s *Service) submitGooglePlayReceipt(ctx context.Context, userID uuid.UUID, token string) error {
	if s.stores.GooglePlay == nil {
		return errors.Join(errStoreUnavailable, errors.New("GOOGLE_PLAY_SERVICE_ACCOUNT_KEY is not set"))
	}
	ownerID, err := s.syncGooglePlaySubscription(ctx, token, userID)
	switch {
	case errors.Is(err, googleplay.ErrUnknownToken), errors.Is(err, errOtherProduct):
		return errInvalidReceipt
	case err != nil:
		return errors.Join(errStoreUnavailable, err)
	case ownerID != userID:
		return errOtherAccount
	}
	return nil
}

// CheckSubscriptions follows Google's renewals, holds and refunds, and retries acknowledgements.
func (s *Service) CheckSubscriptions(ctx context.Context, _ CheckSubscriptionsArgs) error {
	if s.stores.GooglePlay == nil {
		return nil
	}
	now := s.clock.Now()
	subscriptions, err := s.queries.ListDueSubscriptions(
		ctx,
		db.ListDueSubscriptionsParams{Now: now, RowLimit: checkBatchSize},
	)
	if err != nil {
		return fmt.Errorf("list due subscriptions: %w", err)
	}
	for _, subscription := range subscriptions {
		_, err := s.syncGooglePlaySubscription(ctx, subscription.StoreID, uuid.Nil)
		if err == nil {
			continue
		}
		// A failed read never shortens Pro: a wrong setting would otherwise end everyone's.
		s.logger.WarnContext(ctx, "Google Play subscription check failed", "error", err)
		nextCheckAt := new(now.Add(retryInterval))
		if errors.Is(err, googleplay.ErrUnknownToken) &&
			(subscription.EntitledUntil == nil || now.Sub(*subscription.EntitledUntil) > tokenLifetime) {
			nextCheckAt = nil
		}
		if err := s.queries.SetSubscriptionCheck(
			ctx,
			db.SetSubscriptionCheckParams{StoreID: subscription.StoreID, NextCheckAt: nextCheckAt},
		); err != nil {
			return fmt.Errorf("postpone subscription check: %w", err)
		}
	}
	return nil
}

// syncGooglePlaySubscription stores Google's current state of token, and returns its owner.
func (s *Service) syncGooglePlaySubscription(
	ctx context.Context,
	token string,
	submitterID uuid.UUID,
) (uuid.UUID, error) {
	now := s.clock.Now()
	subscription, err := s.stores.GooglePlay.GetSubscription(ctx, token)
	if err != nil {
		return uuid.Nil, err
	}
	if subscription.ProductID != ProductID {
		return uuid.Nil, errOtherProduct
	}
	ownerID, err := s.applyStatement(ctx, statement{
		store:         contract.StoreGooglePlay,
		storeID:       token,
		buyerID:       subscription.AccountID,
		entitledUntil: calculateEntitlement(subscription, now),
		statedAt:      now,
		nextCheckAt:   scheduleCheck(subscription, now),
	}, submitterID)
	if err != nil || !isPaid(subscription) {
		return ownerID, err
	}

	if subscription.ReplacedToken != "" {
		// The later period keeps any further read of the old token from reviving it.
		replaced := statement{
			store:           contract.StoreGooglePlay,
			storeID:         subscription.ReplacedToken,
			periodStartedAt: now,
			statedAt:        now,
		}
		if _, err := s.applyStatement(ctx, replaced, uuid.Nil); err != nil {
			return ownerID, err
		}
	}
	if !subscription.IsAcknowledged {
		// Pro is already granted, and the check that scheduleCheck set repeats a failed call.
		if err := s.stores.GooglePlay.AcknowledgeSubscription(ctx, ProductID, token); err != nil {
			s.logger.WarnContext(ctx, "Google Play acknowledgement failed", "error", err)
		}
	}
	return ownerID, nil
}

func isPaid(subscription googleplay.Subscription) bool {
	return subscription.State == googleplay.Renewing || subscription.State == googleplay.Canceled
}

func calculateEntitlement(subscription googleplay.Subscription, now time.Time) *time.Time {
	switch {
	case subscription.State == googleplay.Pending || subscription.ExpiresAt.IsZero():
		return nil
	case subscription.State == googleplay.Renewing:
		return new(subscription.ExpiresAt.Add(renewalAllowance))
	case subscription.State == googleplay.Canceled || subscription.ExpiresAt.Before(now):
		return &subscription.ExpiresAt
	}
	return &now
}

func scheduleCheck(subscription googleplay.Subscription, now time.Time) *time.Time {
	switch {
	case subscription.State == googleplay.Ended:
		return nil
	case subscription.State == googleplay.Pending, isPaid(subscription) && !subscription.IsAcknowledged:
		return new(now.Add(retryInterval))
	case isPaid(subscription):
		return new(now.Add(min(checkInterval, max(retryInterval, subscription.ExpiresAt.Sub(now)))))
	}
	return new(now.Add(checkInterval))
}
