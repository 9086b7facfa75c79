package api

import (
	"context"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/identity"
)

func (s *Server) SearchAnglers(
	ctx context.Context,
	request contract.SearchAnglersRequestObject,
) (contract.SearchAnglersResponseObject, error) {
	anglers, err := s.Social.SearchAnglers(ctx, identity.FromContext(ctx).UserID, request.Params.Q)
	return contract.SearchAnglers200JSONResponse(anglers), err
}

func (s *Server) ListSuggestedAnglers(
	ctx context.Context,
	_ contract.ListSuggestedAnglersRequestObject,
) (contract.ListSuggestedAnglersResponseObject, error) {
	anglers, err := s.Social.ListSuggestedAnglers(ctx, identity.FromContext(ctx).UserID)
	return contract.ListSuggestedAnglers200JSONResponse(anglers), err
}

func (s *Server) ListFollowedAnglers(
	ctx context.Context,
	_ contract.ListFollowedAnglersRequestObject,
) (contract.ListFollowedAnglersResponseObject, error) {
	anglers, err := s.Social.ListFollowedAnglers(ctx, identity.FromContext(ctx).UserID)
	return contract.ListFollowedAnglers200JSONResponse(anglers), err
}

func (s *Server) ListBlockedAnglers(
	ctx context.Context,
	_ contract.ListBlockedAnglersRequestObject,
) (contract.ListBlockedAnglersResponseObject, error) {
	anglers, err := s.Social.ListBlockedAnglers(ctx, identity.FromContext(ctx).UserID)
	return contract.ListBlockedAnglers200JSONResponse(anglers), err
}

func (s *Server) GetAnglerProfile(
	ctx context.Context,
	request contract.GetAnglerProfileRequestObject,
) (contract.GetAnglerProfileResponseObject, error) {
	profile, err := s.Social.GetAnglerProfile(ctx, identity.FromContext(ctx).UserID, request.ID)
	return contract.GetAnglerProfile200JSONResponse(profile), err
}

func (s *Server) FollowAngler(
	ctx context.Context,
	request contract.FollowAnglerRequestObject,
) (contract.FollowAnglerResponseObject, error) {
	err := s.Social.FollowAngler(ctx, identity.FromContext(ctx).UserID, request.ID)
	return contract.FollowAngler204Response{}, err
}

func (s *Server) UnfollowAngler(
	ctx context.Context,
	request contract.UnfollowAnglerRequestObject,
) (contract.UnfollowAnglerResponseObject, error) {
	err := s.Social.UnfollowAngler(ctx, identity.FromContext(ctx).UserID, request.ID)
	return contract.UnfollowAngler204Response{}, err
}

func (s *Server) BlockAngler(
	ctx context.Context,
	request contract.BlockAnglerRequestObject,
) (contract.BlockAnglerResponseObject, error) {
	err := s.Social.BlockAngler(ctx, identity.FromContext(ctx).UserID, request.ID)
	return contract.BlockAngler204Response{}, err
}

func (s *Server) UnblockAngler(
	ctx context.Context,
	request contract.UnblockAnglerRequestObject,
) (contract.UnblockAnglerResponseObject, error) {
	err := s.Social.UnblockAngler(ctx, identity.FromContext(ctx).UserID, request.ID)
	return contract.UnblockAngler204Response{}, err
}
