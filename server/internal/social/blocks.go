package social

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/problem"
)

// BlockAngler hides the two users from each other and removes the follows between them.
func (s *Service) BlockAngler(ctx context.Context, blockerID, anglerID uuid.UUID) error {
	if blockerID == anglerID {
		return problem.Invalid("id", "You can't block yourself.")
	}
	if err := s.queries.InsertBlock(
		ctx,
		db.InsertBlockParams{BlockerID: blockerID, BlockedID: anglerID, CreatedAt: s.clock.Now()},
	); err != nil {
		return fmt.Errorf("insert block: %w", err)
	}
	return nil
}

// UnblockAngler removes the block that blockerID set, and leaves one in the other direction.
func (s *Service) UnblockAngler(ctx context.Context, blockerID, anglerID uuid.UUID) error {
	if err := s.queries.DeleteBlock(ctx, db.DeleteBlockParams{BlockerID: blockerID, BlockedID: anglerID}); err != nil {
		return fmt.Errorf("delete block: %w", err)
	}
	return nil
}

// ListBlockedAnglers returns every angler whom blockerID has blocked, by name.
func (s *Service) ListBlockedAnglers(ctx context.Context, blockerID uuid.UUID) (contract.AnglerList, error) {
	rows, err := s.queries.ListBlockedAnglers(ctx, blockerID)
	if err != nil {
		return contract.AnglerList{}, fmt.Errorf("list blocked anglers: %w", err)
	}
	return convertAnglers(rows), nil
}
