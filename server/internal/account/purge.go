package account

import (
	"context"
	"fmt"
)

// PurgeArgs queues the removal of old sign-in tokens and idle sessions.
type PurgeArgs struct{}

// Kind implements river.JobArgs.
func (PurgeArgs) Kind() string { return "purge_credentials" }

// PurgeCredentials is the work function for PurgeArgs.
func (s *Service) PurgeCredentials(ctx context.Context, _ PurgeArgs) error {
	now := s.clock.Now()
	// An expired token stays for as long as it counts toward the mail limit.
	if err := s.queries.DeleteOldSignInTokens(ctx, now.Add(-mailLimitWindow)); err != nil {
		return fmt.Errorf("delete old sign-in tokens: %w", err)
	}
	if err := s.queries.DeleteIdleSessions(ctx, now.Add(-sessionIdleTimeout)); err != nil {
		return fmt.Errorf("delete idle sessions: %w", err)
	}
	return nil
}
