package billing

import (
	"context"
	"errors"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/problem"
	"weighpoint/server/internal/provider/appstore"
)

var errAppStoreNotConfigured = errors.Join(errStoreUnavailable, errors.New("APP_STORE_ROOT_CERTIFICATE is not set"))

func (s *Service) submitAppStoreReceipt(ctx context.Context, userID uuid.UUID, jws string) error {
	if s.stores.AppStore == nil {
		return errAppStoreNotConfigured
	}
	transaction, err := s.stores.AppStore.VerifyTransaction(jws)
	if err != nil || !isProTransaction(transaction) {
		s.logger.WarnContext(ctx, "App Store receipt refused", "productId", transaction.ProductID, "error", err)
		return errInvalidReceipt
	}
	statement := convertTransaction(transaction)
	statement.omitsGracePeriod = !transaction.IsRevoked

	ownerID, err := s.applyStatement(ctx, statement, userID)
	if err == nil && ownerID != userID {
		return errOtherAccount
	}
	return err
}

// ApplyAppStoreNotification follows a renewal, grace period, expiry or refund. A repeated
// notification stores the same state again, so none needs to be remembered.
func (s *Service) ApplyAppStoreNotification(ctx context.Context, jws string) error {
	if s.stores.AppStore == nil {
		return errAppStoreNotConfigured
	}
	transaction, err := s.stores.AppStore.VerifyNotification(jws)
	if err != nil {
		s.logger.WarnContext(ctx, "App Store notification refused", "error", err)
		return problem.Invalid("signedPayload", "The notification does not verify.")
	}
	if transaction == nil || !isProTransaction(*transaction) {
		return nil
	}
	_, err = s.applyStatement(ctx, convertTransaction(*transaction), uuid.Nil)
	return err
}

func isProTransaction(transaction appstore.Transaction) bool {
	return transaction.IsSubscription && transaction.ProductID == ProductID
}

func convertTransaction(transaction appstore.Transaction) statement {
	return statement{
		store:           contract.StoreAppStore,
		storeID:         transaction.OriginalID,
		buyerID:         transaction.AccountToken,
		entitledUntil:   &transaction.EndsAt,
		periodStartedAt: transaction.PurchasedAt,
		statedAt:        transaction.SignedAt,
	}
}
