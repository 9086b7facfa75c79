package account

import (
	"context"
	"crypto/subtle"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/database"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/problem"
)

const (
	signInTokenLifetime = 15 * time.Minute
	maxCodeAttemptCount = 5

	mailLimitWindow  = time.Hour
	maxMailsPerEmail = 5
	// Admits 300 phones on one marina's Wi-Fi, each with its resends.
	maxMailsPerClientIP = 300 * maxMailsPerEmail
)

// RequestSignInLink queues a sign-in mail. It never reads the users table, so neither
// its result nor its duration reveals whether the address has an account.
func (s *Service) RequestSignInLink(ctx context.Context, email, clientIP string) error {
	email, err := normalizeEmail(email)
	if err != nil {
		return err
	}
	now := s.clock.Now()

	return database.WithTransaction(ctx, s.pool, func(tx pgx.Tx, queries *db.Queries) error {
		if err := checkMailLimits(ctx, queries, email, clientIP, now); err != nil {
			return err
		}
		tokenID, err := queries.CreateSignInToken(ctx, db.CreateSignInTokenParams{
			Email:         email,
			ClientAddress: clientIP,
			CreatedAt:     now,
			ExpiresAt:     now.Add(signInTokenLifetime),
		})
		if err != nil {
			return fmt.Errorf("create sign-in token: %w", err)
		}
		if _, err := s.jobs.InsertTx(ctx, tx, SignInMailArgs{TokenID: tokenID}, nil); err != nil {
			return fmt.Errorf("queue sign-in mail: %w", err)
		}
		return nil
	})
}

// checkMailLimits locks the address until the transaction ends, so that concurrent requests count each other.
func checkMailLimits(ctx context.Context, queries *db.Queries, email, clientIP string, now time.Time) error {
	if err := queries.LockSignInEmail(ctx, email); err != nil {
		return fmt.Errorf("lock address: %w", err)
	}
	counts, err := queries.CountRecentSignInTokens(ctx, db.CountRecentSignInTokensParams{
		Email:         email,
		ClientAddress: clientIP,
		CreatedAfter:  now.Add(-mailLimitWindow),
	})
	if err != nil {
		return fmt.Errorf("count sign-in tokens: %w", err)
	}
	if counts.EmailCount >= maxMailsPerEmail {
		return problem.RateLimited(
			"We can send 5 sign-in e-mails an hour. Use the latest one, or try again later.",
			mailLimitWindow,
		)
	}
	if counts.ClientAddressCount >= maxMailsPerClientIP {
		return problem.RateLimited(
			"This network has asked for 1,500 sign-in e-mails in an hour. Try another connection.",
			mailLimitWindow,
		)
	}
	return nil
}

// VerifySignInToken exchanges the token of a sign-in link for a session.
func (s *Service) VerifySignInToken(ctx context.Context, token string) (contract.Session, error) {
	return s.consumeSignInToken(ctx, hashSecret(token))
}

// VerifySignInCode exchanges the code of a sign-in mail for a session. Mails can arrive
// out of order, so every live code of the address is accepted and charged the attempt.
func (s *Service) VerifySignInCode(ctx context.Context, email, code string) (contract.Session, error) {
	email, err := normalizeEmail(email)
	if err != nil {
		return contract.Session{}, err
	}
	// Outside a transaction, so that returning an error does not roll the attempt back.
	candidates, err := s.queries.RecordSignInCodeAttempt(ctx, db.RecordSignInCodeAttemptParams{
		Email:           email,
		Now:             s.clock.Now(),
		MaxAttemptCount: maxCodeAttemptCount,
	})
	if err != nil {
		return contract.Session{}, fmt.Errorf("record code attempt: %w", err)
	}
	if len(candidates) == 0 {
		return contract.Session{}, problem.Gone("This code has expired or has had 5 tries. Send a new e-mail.")
	}

	for _, candidate := range candidates {
		if subtle.ConstantTimeCompare(candidate.CodeHash, hashSecret(code)) == 1 {
			return s.consumeSignInToken(ctx, candidate.TokenHash)
		}
	}
	return contract.Session{}, problem.Invalid("code", "That code doesn't match. Check the e-mail and try again.")
}

func (s *Service) consumeSignInToken(ctx context.Context, tokenHash []byte) (contract.Session, error) {
	now := s.clock.Now()
	var session contract.Session
	err := database.WithTransaction(ctx, s.pool, func(_ pgx.Tx, queries *db.Queries) error {
		// The conditional update locks the row, so only one of two simultaneous uses matches it.
		email, err := queries.ConsumeSignInToken(ctx, db.ConsumeSignInTokenParams{TokenHash: tokenHash, Now: now})
		if errors.Is(err, pgx.ErrNoRows) {
			return problem.Gone("This link has expired or was already used.")
		}
		if err != nil {
			return fmt.Errorf("consume sign-in token: %w", err)
		}
		session, err = OpenSession(ctx, queries, email, now)
		return err
	})
	return session, err
}
