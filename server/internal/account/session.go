package account

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	mathrand "math/rand/v2"
	"time"

	"github.com/jackc/pgx/v5"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/identity"
	"weighpoint/server/internal/problem"
)

const (
	sessionIdleTimeout = 90 * 24 * time.Hour
	// Recording every use would turn each read request into a database write.
	sessionRefreshInterval = time.Hour
)

// Authenticate returns the caller who holds the session token.
func (s *Service) Authenticate(ctx context.Context, token string) (identity.Caller, error) {
	now := s.clock.Now()
	session, err := s.queries.GetActiveSession(ctx, db.GetActiveSessionParams{
		TokenHash: hashSecret(token),
		UsedAfter: now.Add(-sessionIdleTimeout),
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return identity.Caller{}, problem.Unauthenticated("Your session has ended. Sign in again.")
	}
	if err != nil {
		return identity.Caller{}, fmt.Errorf("get session: %w", err)
	}

	if now.Sub(session.LastUsedAt) > sessionRefreshInterval {
		if err := s.queries.SetSessionLastUsedAt(
			ctx,
			db.SetSessionLastUsedAtParams{ID: session.ID, LastUsedAt: now},
		); err != nil {
			return identity.Caller{}, fmt.Errorf("refresh session: %w", err)
		}
	}
	return identity.Caller{UserID: session.UserID, SessionID: session.ID, ProUntil: session.ProUntil}, nil
}

// OpenSession finds or creates the user with this address and opens a session.
// The caller must already have verified that the client controls the address.
func OpenSession(ctx context.Context, queries *db.Queries, email string, now time.Time) (contract.Session, error) {
	email, err := normalizeEmail(email)
	if err != nil {
		return contract.Session{}, err
	}
	createdCount, err := queries.CreateUserIfAbsent(ctx, db.CreateUserIfAbsentParams{
		Email:       email,
		DisplayName: generateDisplayName(),
		CreatedAt:   now,
	})
	if err != nil {
		return contract.Session{}, fmt.Errorf("create user: %w", err)
	}
	user, err := queries.GetUserByEmail(ctx, email)
	if err != nil {
		return contract.Session{}, fmt.Errorf("get user by e-mail: %w", err)
	}

	token := rand.Text()
	if err := queries.CreateSession(
		ctx,
		db.CreateSessionParams{UserID: user.ID, TokenHash: hashSecret(token), LastUsedAt: now},
	); err != nil {
		return contract.Session{}, fmt.Errorf("create session: %w", err)
	}
	return contract.Session{Token: token, User: convertUser(user, now), IsNewUser: createdCount > 0}, nil
}

// DeleteSession signs the caller out on this device only.
func (s *Service) DeleteSession(ctx context.Context, caller identity.Caller) error {
	if err := s.queries.DeleteSession(ctx, caller.SessionID); err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}

// generateDisplayName does not derive the name from the address, because names are public.
func generateDisplayName() string {
	return fmt.Sprintf("Angler %d", 1000+mathrand.IntN(9000))
}
