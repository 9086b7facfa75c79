package api

import (
	"context"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/identity"
)

func (s *Server) ListEntrants(
	ctx context.Context,
	request contract.ListEntrantsRequestObject,
) (contract.ListEntrantsResponseObject, error) {
	entrants, err := s.Tournaments.ListEntrants(ctx, identity.FromContext(ctx).UserID, request.ID)
	return contract.ListEntrants200JSONResponse(entrants), err
}

func (s *Server) SaveEntrant(
	ctx context.Context,
	request contract.SaveEntrantRequestObject,
) (contract.SaveEntrantResponseObject, error) {
	entrant, err := s.Tournaments.SaveEntrant(ctx, identity.FromContext(ctx).UserID, request.ID, *request.Body)
	return contract.SaveEntrant200JSONResponse(entrant), err
}

func (s *Server) EnterRosterTeams(
	ctx context.Context,
	request contract.EnterRosterTeamsRequestObject,
) (contract.EnterRosterTeamsResponseObject, error) {
	entrants, err := s.Tournaments.EnterRosterTeams(
		ctx,
		identity.FromContext(ctx).UserID,
		request.ID,
		request.Body.TeamIds,
	)
	return contract.EnterRosterTeams200JSONResponse(entrants), err
}

func (s *Server) JoinTournament(
	ctx context.Context,
	request contract.JoinTournamentRequestObject,
) (contract.JoinTournamentResponseObject, error) {
	tournament, err := s.Tournaments.JoinTournament(
		ctx,
		identity.FromContext(ctx).UserID,
		request.ID,
		request.Body.TeamName,
	)
	return contract.JoinTournament200JSONResponse(tournament), err
}

func (s *Server) WithdrawFromTournament(
	ctx context.Context,
	request contract.WithdrawFromTournamentRequestObject,
) (contract.WithdrawFromTournamentResponseObject, error) {
	tournament, err := s.Tournaments.WithdrawFromTournament(ctx, identity.FromContext(ctx).UserID, request.ID)
	return contract.WithdrawFromTournament200JSONResponse(tournament), err
}

func (s *Server) DeleteEntrant(
	ctx context.Context,
	request contract.DeleteEntrantRequestObject,
) (contract.DeleteEntrantResponseObject, error) {
	err := s.Tournaments.DeleteEntrant(ctx, identity.FromContext(ctx).UserID, request.ID, request.Params.UpdatedAt)
	return contract.DeleteEntrant204Response{}, err
}

func (s *Server) SaveWeighSlip(
	ctx context.Context,
	request contract.SaveWeighSlipRequestObject,
) (contract.SaveWeighSlipResponseObject, error) {
	slip, err := s.Tournaments.SaveWeighSlip(ctx, identity.FromContext(ctx).UserID, request.ID, *request.Body)
	return contract.SaveWeighSlip200JSONResponse(slip), err
}

func (s *Server) SaveWeigh(
	ctx context.Context,
	request contract.SaveWeighRequestObject,
) (contract.SaveWeighResponseObject, error) {
	weigh, err := s.Tournaments.SaveWeigh(ctx, identity.FromContext(ctx).UserID, *request.Body)
	return contract.SaveWeigh200JSONResponse(weigh), err
}

func (s *Server) DeleteWeigh(
	ctx context.Context,
	request contract.DeleteWeighRequestObject,
) (contract.DeleteWeighResponseObject, error) {
	err := s.Tournaments.DeleteWeigh(ctx, identity.FromContext(ctx).UserID, request.ID, request.Params.UpdatedAt)
	return contract.DeleteWeigh204Response{}, err
}
