package api

import (
	"context"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/identity"
)

func (s *Server) ListTrips(
	ctx context.Context,
	request contract.ListTripsRequestObject,
) (contract.ListTripsResponseObject, error) {
	page, err := s.Logbook.ListTrips(ctx, identity.FromContext(ctx).UserID, request.Params.Cursor, request.Params.Limit)
	return contract.ListTrips200JSONResponse(page), err
}

func (s *Server) GetTrip(
	ctx context.Context,
	request contract.GetTripRequestObject,
) (contract.GetTripResponseObject, error) {
	trip, err := s.Logbook.GetTrip(ctx, identity.FromContext(ctx).UserID, request.ID)
	return contract.GetTrip200JSONResponse(trip), err
}

func (s *Server) SaveTrip(
	ctx context.Context,
	request contract.SaveTripRequestObject,
) (contract.SaveTripResponseObject, error) {
	trip, err := s.Logbook.SaveTrip(ctx, identity.FromContext(ctx).UserID, *request.Body)
	return contract.SaveTrip200JSONResponse(trip), err
}

func (s *Server) DeleteTrip(
	ctx context.Context,
	request contract.DeleteTripRequestObject,
) (contract.DeleteTripResponseObject, error) {
	err := s.Logbook.DeleteTrip(ctx, identity.FromContext(ctx).UserID, request.ID, request.Params.DeletedAt)
	return contract.DeleteTrip204Response{}, err
}
