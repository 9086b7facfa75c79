package api

import (
	"context"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/identity"
	"weighpoint/server/internal/logbook/insight"
)

func (s *Server) GetLogbookSummary(
	ctx context.Context,
	_ contract.GetLogbookSummaryRequestObject,
) (contract.GetLogbookSummaryResponseObject, error) {
	summary, err := s.Logbook.GetSummary(ctx, identity.FromContext(ctx).UserID)
	return contract.GetLogbookSummary200JSONResponse(summary), err
}

func (s *Server) GetInsights(
	ctx context.Context,
	request contract.GetInsightsRequestObject,
) (contract.GetInsightsResponseObject, error) {
	var filter insight.Filter
	if request.Params.Year != nil {
		filter.Year = *request.Params.Year
	}
	if request.Params.Species != nil {
		filter.Species = *request.Params.Species
	}
	insights, err := s.Logbook.GetInsights(ctx, identity.FromContext(ctx).UserID, filter)
	return contract.GetInsights200JSONResponse(insights), err
}

func (s *Server) ListCommunitySpecies(
	ctx context.Context,
	request contract.ListCommunitySpeciesRequestObject,
) (contract.ListCommunitySpeciesResponseObject, error) {
	species, err := s.Logbook.ListCommunitySpecies(ctx, request.ID)
	return contract.ListCommunitySpecies200JSONResponse{Species: species}, err
}
