package social

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/problem"
)

// The limit bounds the feed query and the unpaged list of follows.
const maxFollowCount = 2000

// FollowAngler adds the shared catches of anglerID to the feed of followerID.
func (s *Service) FollowAngler(ctx context.Context, followerID, anglerID uuid.UUID) error {
	if followerID == anglerID {
		return problem.Invalid("id", "You can't follow yourself.")
	}
	if err := s.checkAnglerVisible(ctx, followerID, anglerID); err != nil {
		return err
	}
	followCount, err := s.queries.CountOtherFollows(
		ctx,
		db.CountOtherFollowsParams{FollowerID: followerID, FolloweeID: anglerID},
	)
	if err != nil {
		return fmt.Errorf("count follows: %w", err)
	}
	if followCount >= maxFollowCount {
		return problem.Invalid(
			"id",
			fmt.Sprintf("You can follow up to %d anglers. Unfollow someone first.", maxFollowCount),
		)
	}
	if err := s.queries.InsertFollow(
		ctx,
		db.InsertFollowParams{FollowerID: followerID, FolloweeID: anglerID, CreatedAt: s.clock.Now()},
	); err != nil {
		return fmt.Errorf("insert follow: %w", err)
	}
	return nil
}

// UnfollowAngler removes a follow, if there is one.
func (s *Service) UnfollowAngler(ctx context.Context, followerID, anglerID uuid.UUID) error {
	if err := s.queries.DeleteFollow(
		ctx,
		db.DeleteFollowParams{FollowerID: followerID, FolloweeID: anglerID},
	); err != nil {
		return fmt.Errorf("delete follow: %w", err)
	}
	return nil
}

// ListFollowedAnglers returns every angler whom followerID follows, by name.
func (s *Service) ListFollowedAnglers(ctx context.Context, followerID uuid.UUID) (contract.AnglerList, error) {
	rows, err := s.queries.ListFollowedAnglers(ctx, followerID)
	if err != nil {
		return contract.AnglerList{}, fmt.Errorf("list followed anglers: %w", err)
	}
	return convertAnglers(rows), nil
}
