package api

import (
	"context"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/maplayer"
)

func (s *Server) GetRampLayer(
	ctx context.Context,
	request contract.GetRampLayerRequestObject,
) (contract.GetRampLayerResponseObject, error) {
	layer, err := s.MapLayers.GetRampLayer(ctx, maplayer.Region(request.Params))
	return contract.GetRampLayer200JSONResponse(layer), err
}

func (s *Server) GetWaterwayLayer(
	ctx context.Context,
	request contract.GetWaterwayLayerRequestObject,
) (contract.GetWaterwayLayerResponseObject, error) {
	layer, err := s.MapLayers.GetWaterwayLayer(ctx, maplayer.Region(request.Params))
	return contract.GetWaterwayLayer200JSONResponse(layer), err
}

func (s *Server) GetTemperatureLayer(
	ctx context.Context,
	request contract.GetTemperatureLayerRequestObject,
) (contract.GetTemperatureLayerResponseObject, error) {
	layer, err := s.MapLayers.GetTemperatureLayer(ctx, maplayer.Region(request.Params))
	return contract.GetTemperatureLayer200JSONResponse(layer), err
}
