package api

import (
	"context"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/identity"
)

func (s *Server) GetWaterConditions(
	ctx context.Context,
	request contract.GetWaterConditionsRequestObject,
) (contract.GetWaterConditionsResponseObject, error) {
	conditions, err := s.Conditions.GetWaterConditions(ctx, getClientKey(ctx), request.ID, request.Params.Block)
	return contract.GetWaterConditions200JSONResponse(conditions), err
}

func (s *Server) GetPointConditions(
	ctx context.Context,
	request contract.GetPointConditionsRequestObject,
) (contract.GetPointConditionsResponseObject, error) {
	conditions, err := s.Conditions.GetPointConditions(ctx, getClientKey(ctx), request.Params)
	return contract.GetPointConditions200JSONResponse(conditions), err
}

// getClientKey identifies a user by account, so that the guests on a carrier's shared address cannot limit them.
func getClientKey(ctx context.Context) string {
	if caller := identity.FromContext(ctx); !caller.IsGuest() {
		return "user " + caller.UserID.String()
	}
	return "address " + getClientIP(ctx)
}
