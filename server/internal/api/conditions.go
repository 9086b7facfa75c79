package api

import (
	"context"

	"weighpoint/server/internal/contract"
)

func (s *Server) GetWaterConditions(ctx context.Context, request contract.GetWaterConditionsRequestObject) (contract.GetWaterConditionsResponseObject, error) {
	conditions, err := s.Conditions.GetWaterConditions(ctx, request.ID, request.Params.Block)
	return contract.GetWaterConditions200JSONResponse(conditions), err
}

func (s *Server) GetPointConditions(ctx context.Context, request contract.GetPointConditionsRequestObject) (contract.GetPointConditionsResponseObject, error) {
	conditions, err := s.Conditions.GetPointConditions(ctx, request.Params)
	return contract.GetPointConditions200JSONResponse(conditions), err
}
