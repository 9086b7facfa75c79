package api

import (
	"context"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/identity"
)

func (s *Server) ListSpots(
	ctx context.Context,
	_ contract.ListSpotsRequestObject,
) (contract.ListSpotsResponseObject, error) {
	spots, err := s.Logbook.ListSpots(ctx, identity.FromContext(ctx).UserID)
	return contract.ListSpots200JSONResponse{Spots: spots}, err
}

func (s *Server) SaveSpot(
	ctx context.Context,
	request contract.SaveSpotRequestObject,
) (contract.SaveSpotResponseObject, error) {
	spot, err := s.Logbook.SaveSpot(ctx, identity.FromContext(ctx).UserID, *request.Body)
	return contract.SaveSpot200JSONResponse(spot), err
}

func (s *Server) DeleteSpot(
	ctx context.Context,
	request contract.DeleteSpotRequestObject,
) (contract.DeleteSpotResponseObject, error) {
	err := s.Logbook.DeleteSpot(ctx, identity.FromContext(ctx).UserID, request.ID, request.Params.DeletedAt)
	return contract.DeleteSpot204Response{}, err
}
