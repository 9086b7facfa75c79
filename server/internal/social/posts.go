package social

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/media"
	"weighpoint/server/internal/pagination"
	"weighpoint/server/internal/weight"
)

// postKey is the sort key of a post.
type postKey struct {
	CaughtAt time.Time
	ID       uuid.UUID
}

// ListFeedPosts returns the shared catches of the anglers whom viewerID follows, newest first.
func (s *Service) ListFeedPosts(
	ctx context.Context,
	viewerID uuid.UUID,
	params contract.ListFeedPostsParams,
) (contract.PostPage, error) {
	page, err := pagination.ParsePage[postKey](params.Cursor, params.Limit)
	if err != nil {
		return contract.PostPage{}, err
	}
	bound := s.getUpperBound(page)
	catchIDs, err := s.queries.ListFeedCatchIDs(ctx, db.ListFeedCatchIDsParams{
		ViewerID: viewerID, BeforeCaughtAt: bound.CaughtAt, BeforeID: bound.ID, RowLimit: page.QueryLimit(),
	})
	if err != nil {
		return contract.PostPage{}, fmt.Errorf("list feed catches: %w", err)
	}
	return s.loadPostPage(ctx, viewerID, page, catchIDs)
}

// ListAnglerPosts returns the shared catches of anglerID, newest first.
func (s *Service) ListAnglerPosts(
	ctx context.Context,
	viewerID, anglerID uuid.UUID,
	params contract.ListAnglerPostsParams,
) (contract.PostPage, error) {
	page, err := pagination.ParsePage[postKey](params.Cursor, params.Limit)
	if err != nil {
		return contract.PostPage{}, err
	}
	if err := s.checkAnglerVisible(ctx, viewerID, anglerID); err != nil {
		return contract.PostPage{}, err
	}
	bound := s.getUpperBound(page)
	catchIDs, err := s.queries.ListAnglerCatchIDs(ctx, db.ListAnglerCatchIDsParams{
		AnglerID: anglerID, BeforeCaughtAt: bound.CaughtAt, BeforeID: bound.ID, RowLimit: page.QueryLimit(),
	})
	if err != nil {
		return contract.PostPage{}, fmt.Errorf("list angler catches: %w", err)
	}
	return s.loadPostPage(ctx, viewerID, page, catchIDs)
}

// getUpperBound starts the first page at the present, so that a catch dated in the future cannot hold the top.
func (s *Service) getUpperBound(page pagination.Page[postKey]) postKey {
	if page.After != nil {
		return *page.After
	}
	return postKey{CaughtAt: s.clock.Now(), ID: uuid.Max}
}

func (s *Service) loadPostPage(
	ctx context.Context,
	viewerID uuid.UUID,
	page pagination.Page[postKey],
	catchIDs []uuid.UUID,
) (contract.PostPage, error) {
	rows, err := s.queries.ListPosts(ctx, db.ListPostsParams{ViewerID: viewerID, CatchIds: catchIDs})
	if err != nil {
		return contract.PostPage{}, fmt.Errorf("list posts: %w", err)
	}
	rows, nextCursor, err := pagination.TrimRows(page, rows, func(row db.ListPostsRow) postKey {
		return postKey{CaughtAt: row.CaughtAt, ID: row.ID}
	})
	if err != nil {
		return contract.PostPage{}, err
	}
	posts := make([]contract.Post, len(rows))
	for index, row := range rows {
		posts[index] = convertPost(row)
	}
	return contract.PostPage{Posts: posts, NextCursor: nextCursor}, nil
}

func convertPost(row db.ListPostsRow) contract.Post {
	post := contract.Post{
		ID:        row.ID,
		Angler:    contract.Angler{ID: row.OwnerID, DisplayName: row.DisplayName, AvatarURL: row.AvatarURL},
		WaterID:   row.WaterID,
		WaterName: row.WaterName,
		Species:   row.Species,
		LengthIn:  row.LengthIn,
		Bait:      row.Bait,
		CaughtAt:  row.CaughtAt,
		ReactionCounts: contract.ReactionCounts{
			Like: int(row.LikeCount),
			Fire: int(row.FireCount),
			Wow:  int(row.WowCount),
		},
	}
	if row.OwnReaction != "" {
		post.OwnReaction = new(contract.ReactionKind(row.OwnReaction))
	}
	if row.Weight != nil {
		post.WeightLb = new(weight.Weight(*row.Weight).Pounds())
	}
	if row.PhotoID != nil {
		post.PhotoURL = new(media.FormatURL(*row.PhotoID))
	}
	return post
}
