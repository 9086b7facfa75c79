package appstore

import (
	"cmp"
	"fmt"
	"time"
)

const (
	productionEnvironment = "Production"
	sandboxEnvironment    = "Sandbox"
	subscriptionType      = "Auto-Renewable Subscription"
)

// Transaction is one purchase or renewal, as Apple stated it at SignedAt.
type Transaction struct {
	// OriginalID is the same for every renewal of a subscription.
	OriginalID     string
	ProductID      string
	IsSubscription bool
	// AccountToken is the UUID that the app set at purchase. It can be empty.
	AccountToken string
	PurchasedAt  time.Time
	// EndsAt is the expiry, brought forward by a refund or put back by a grace period.
	EndsAt    time.Time
	IsRevoked bool
	SignedAt  time.Time
}

type transactionPayload struct {
	signedPayload
	OriginalTransactionID string `json:"originalTransactionId"`
	BundleID              string `json:"bundleId"`
	Environment           string `json:"environment"`
	ProductID             string `json:"productId"`
	Type                  string `json:"type"`
	AppAccountToken       string `json:"appAccountToken"`
	PurchaseDate          int64  `json:"purchaseDate"`
	ExpiresDate           int64  `json:"expiresDate"`
	RevocationDate        int64  `json:"revocationDate"`
}

type renewalPayload struct {
	signedPayload
	GracePeriodExpiresDate int64 `json:"gracePeriodExpiresDate"`
}

type notificationPayload struct {
	signedPayload
	Data struct {
		AppAppleID            int64  `json:"appAppleId"`
		BundleID              string `json:"bundleId"`
		Environment           string `json:"environment"`
		SignedTransactionInfo string `json:"signedTransactionInfo"`
		SignedRenewalInfo     string `json:"signedRenewalInfo"`
	} `json:"data"`
}

// VerifyTransaction verifies a signed transaction for this app. It knows of no grace period.
func (v *Verifier) VerifyTransaction(jws string) (Transaction, error) {
	var payload transactionPayload
	if err := v.verifySignature(jws, &payload); err != nil {
		return Transaction{}, fmt.Errorf("verify transaction: %w", err)
	}
	if err := v.checkApp(payload.BundleID, payload.Environment); err != nil {
		return Transaction{}, fmt.Errorf("verify transaction: %w", err)
	}
	return Transaction{
		OriginalID:     payload.OriginalTransactionID,
		ProductID:      payload.ProductID,
		IsSubscription: payload.Type == subscriptionType,
		AccountToken:   payload.AppAccountToken,
		PurchasedAt:    time.UnixMilli(payload.PurchaseDate).UTC(),
		EndsAt: time.UnixMilli(min(payload.ExpiresDate, cmp.Or(payload.RevocationDate, payload.ExpiresDate))).
			UTC(),
		IsRevoked: payload.RevocationDate != 0,
		SignedAt:  payload.getSignedAt(),
	}, nil
}

// VerifyNotification verifies a server notification and the objects nested in it. It returns nil
// for one without a transaction, such as TEST. The dates decide the outcome, so the type is unread.
func (v *Verifier) VerifyNotification(jws string) (*Transaction, error) {
	var payload notificationPayload
	if err := v.verifySignature(jws, &payload); err != nil {
		return nil, fmt.Errorf("verify notification: %w", err)
	}
	data := payload.Data
	if data.SignedTransactionInfo == "" {
		return nil, nil
	}
	if err := v.checkApp(data.BundleID, data.Environment); err != nil {
		return nil, fmt.Errorf("verify notification: %w", err)
	}
	if data.Environment == productionEnvironment && data.AppAppleID != v.config.AppleID {
		return nil, fmt.Errorf("verify notification: appAppleId is %d; expected %d", data.AppAppleID, v.config.AppleID)
	}

	transaction, err := v.VerifyTransaction(data.SignedTransactionInfo)
	if err != nil {
		return nil, err
	}
	var renewal renewalPayload
	if data.SignedRenewalInfo != "" {
		if err := v.verifySignature(data.SignedRenewalInfo, &renewal); err != nil {
			return nil, fmt.Errorf("verify renewal info: %w", err)
		}
	}
	if graceEnd := time.UnixMilli(renewal.GracePeriodExpiresDate).
		UTC(); !transaction.IsRevoked &&
		graceEnd.After(transaction.EndsAt) {
		transaction.EndsAt = graceEnd
	}
	return &transaction, nil
}
