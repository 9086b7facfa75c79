package api

import (
	"context"

	"weighpoint/server/internal/contract"
)

func (s *Server) SearchWaters(
	ctx context.Context,
	request contract.SearchWatersRequestObject,
) (contract.SearchWatersResponseObject, error) {
	waters, err := s.Waters.SearchWaters(ctx, request.Params)
	return contract.SearchWaters200JSONResponse{Waters: waters}, err
}

func (s *Server) ListPopularWaters(
	ctx context.Context,
	request contract.ListPopularWatersRequestObject,
) (contract.ListPopularWatersResponseObject, error) {
	waters, err := s.Waters.ListPopular(ctx, request.Params.Limit)
	return contract.ListPopularWaters200JSONResponse{Waters: waters}, err
}

func (s *Server) GetWater(
	ctx context.Context,
	request contract.GetWaterRequestObject,
) (contract.GetWaterResponseObject, error) {
	water, err := s.Waters.GetWater(ctx, request.ID)
	return contract.GetWater200JSONResponse(water), err
}

func (s *Server) ListWaterReaches(
	ctx context.Context,
	request contract.ListWaterReachesRequestObject,
) (contract.ListWaterReachesResponseObject, error) {
	waters, err := s.Waters.ListReaches(ctx, request.ID)
	return contract.ListWaterReaches200JSONResponse{Waters: waters}, err
}
