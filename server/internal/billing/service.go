// Package billing verifies store subscriptions and keeps users.pro_until in step with them.
package billing

import (
	"context"
	"log/slog"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/problem"
	"weighpoint/server/internal/provider/appstore"
	"weighpoint/server/internal/provider/googleplay"
)

// ProductID is the yearly Pro subscription in both stores. The app holds the same value.
const ProductID = "weighpoint_pro_yearly"

var (
	errInvalidReceipt = problem.Invalid("token", "The store couldn't confirm this purchase.")
	errOtherAccount   = problem.Conflict(
		"This subscription belongs to another Weighpoint account. Sign in with that account to use it.",
	)
	errStoreUnavailable = problem.Unavailable("We couldn't reach the store. Try again in a minute.")
)

// Stores are the store clients. One that is not configured is nil.
type Stores struct {
	AppStore   *appstore.Verifier
	GooglePlay *googleplay.Client
}

// Service applies receipts and the stores' later statements.
type Service struct {
	stores  Stores
	pool    *pgxpool.Pool
	queries *db.Queries
	clock   clockwork.Clock
	logger  *slog.Logger
}

// NewService returns a Service for stores.
func NewService(stores Stores, pool *pgxpool.Pool, clock clockwork.Clock, logger *slog.Logger) *Service {
	return &Service{stores: stores, pool: pool, queries: db.New(pool), clock: clock, logger: logger}
}

// SubmitReceipt verifies receipt and applies it to the account of userID.
func (s *Service) SubmitReceipt(ctx context.Context, userID uuid.UUID, receipt contract.Receipt) error {
	if receipt.Store == contract.StoreAppStore {
		return s.submitAppStoreReceipt(ctx, userID, receipt.Token)
	}
	return s.submitGooglePlayReceipt(ctx, userID, receipt.Token)
}
