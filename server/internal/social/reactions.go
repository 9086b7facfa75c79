package social

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/problem"
)

// SetReaction replaces the reaction of userID to a shared catch.
func (s *Service) SetReaction(ctx context.Context, userID, catchID uuid.UUID, kind contract.ReactionKind) error {
	rowCount, err := s.queries.UpsertReaction(
		ctx,
		db.UpsertReactionParams{CatchID: catchID, UserID: userID, Kind: string(kind)},
	)
	if err != nil {
		return fmt.Errorf("upsert reaction: %w", err)
	}
	if rowCount == 0 {
		return problem.NotFound("This catch is no longer shared.")
	}
	return nil
}

// DeleteReaction removes the reaction of userID, if there is one.
func (s *Service) DeleteReaction(ctx context.Context, userID, catchID uuid.UUID) error {
	if err := s.queries.DeleteReaction(ctx, db.DeleteReactionParams{CatchID: catchID, UserID: userID}); err != nil {
		return fmt.Errorf("delete reaction: %w", err)
	}
	return nil
}
