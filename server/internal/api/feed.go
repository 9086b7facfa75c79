package api

import (
	"context"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/identity"
)

func (s *Server) ListFeedPosts(
	ctx context.Context,
	request contract.ListFeedPostsRequestObject,
) (contract.ListFeedPostsResponseObject, error) {
	page, err := s.Social.ListFeedPosts(ctx, identity.FromContext(ctx).UserID, request.Params)
	return contract.ListFeedPosts200JSONResponse(page), err
}

func (s *Server) ListAnglerPosts(
	ctx context.Context,
	request contract.ListAnglerPostsRequestObject,
) (contract.ListAnglerPostsResponseObject, error) {
	page, err := s.Social.ListAnglerPosts(ctx, identity.FromContext(ctx).UserID, request.ID, request.Params)
	return contract.ListAnglerPosts200JSONResponse(page), err
}

func (s *Server) SetReaction(
	ctx context.Context,
	request contract.SetReactionRequestObject,
) (contract.SetReactionResponseObject, error) {
	err := s.Social.SetReaction(ctx, identity.FromContext(ctx).UserID, request.ID, request.Body.Kind)
	return contract.SetReaction204Response{}, err
}

func (s *Server) DeleteReaction(
	ctx context.Context,
	request contract.DeleteReactionRequestObject,
) (contract.DeleteReactionResponseObject, error) {
	err := s.Social.DeleteReaction(ctx, identity.FromContext(ctx).UserID, request.ID)
	return contract.DeleteReaction204Response{}, err
}

func (s *Server) CreateReport(
	ctx context.Context,
	request contract.CreateReportRequestObject,
) (contract.CreateReportResponseObject, error) {
	err := s.Social.CreateReport(ctx, identity.FromContext(ctx).UserID, *request.Body)
	return contract.CreateReport204Response{}, err
}
