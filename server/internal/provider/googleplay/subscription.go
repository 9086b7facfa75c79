package googleplay

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"time"
)

// State is a subscription's state, reduced to what decides access.
type State int

// The states of a Subscription.
const (
	// Suspended is on hold or paused, and can resume. An unknown state counts as Suspended.
	Suspended State = iota
	// Pending awaits its first payment.
	Pending
	// Renewing is paid or in its grace period.
	Renewing
	// Canceled is paid until ExpiresAt and will not renew.
	Canceled
	// Ended has expired or was revoked, and cannot resume.
	Ended
)

var stateByName = map[string]State{
	"SUBSCRIPTION_STATE_PENDING":                   Pending,
	"SUBSCRIPTION_STATE_ACTIVE":                    Renewing,
	"SUBSCRIPTION_STATE_IN_GRACE_PERIOD":           Renewing,
	"SUBSCRIPTION_STATE_CANCELED":                  Canceled,
	"SUBSCRIPTION_STATE_EXPIRED":                   Ended,
	"SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED": Ended,
}

// Subscription is the current state of one purchase token.
type Subscription struct {
	State     State
	ProductID string
	// ExpiresAt is zero when nothing was ever paid.
	ExpiresAt time.Time
	// AccountID is the value that the app set at purchase. It can be empty.
	AccountID string
	// ReplacedToken names an earlier purchase that this one ends. It can be empty.
	ReplacedToken  string
	IsAcknowledged bool
}

// GetSubscription reads the subscription behind a purchase token.
func (c *Client) GetSubscription(ctx context.Context, token string) (Subscription, error) {
	body, err := c.send(ctx, http.MethodGet, "/subscriptionsv2/tokens/"+url.PathEscape(token), nil)
	if err != nil {
		return Subscription{}, fmt.Errorf("get Google Play subscription: %w", err)
	}
	var purchase struct {
		SubscriptionState    string `json:"subscriptionState"`
		AcknowledgementState string `json:"acknowledgementState"`
		LinkedPurchaseToken  string `json:"linkedPurchaseToken"`
		Account              struct {
			ID string `json:"obfuscatedExternalAccountId"`
		} `json:"externalAccountIdentifiers"`
		LineItems []struct {
			ProductID  string    `json:"productId"`
			ExpiryTime time.Time `json:"expiryTime"`
		} `json:"lineItems"`
	}
	if err := json.Unmarshal(body, &purchase); err != nil {
		return Subscription{}, fmt.Errorf("decode Google Play subscription: %w", err)
	}
	if len(purchase.LineItems) == 0 {
		return Subscription{}, errors.New("decode Google Play subscription: lineItems is empty")
	}
	return Subscription{
		State:          stateByName[purchase.SubscriptionState],
		ProductID:      purchase.LineItems[0].ProductID,
		ExpiresAt:      purchase.LineItems[0].ExpiryTime,
		AccountID:      purchase.Account.ID,
		ReplacedToken:  purchase.LinkedPurchaseToken,
		IsAcknowledged: purchase.AcknowledgementState == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
	}, nil
}
