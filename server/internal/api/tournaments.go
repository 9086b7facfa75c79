package api

import (
	"context"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/identity"
)

func (s *Server) ListTournaments(
	ctx context.Context,
	request contract.ListTournamentsRequestObject,
) (contract.ListTournamentsResponseObject, error) {
	page, err := s.Tournaments.ListTournaments(ctx, identity.FromContext(ctx).UserID, request.Params)
	return contract.ListTournaments200JSONResponse(page), err
}

func (s *Server) CreateTournament(
	ctx context.Context,
	request contract.CreateTournamentRequestObject,
) (contract.CreateTournamentResponseObject, error) {
	draft, err := s.Tournaments.CreateTournament(ctx, identity.FromContext(ctx).UserID, *request.Body)
	return contract.CreateTournament201JSONResponse(draft), err
}

func (s *Server) GetTournament(
	ctx context.Context,
	request contract.GetTournamentRequestObject,
) (contract.GetTournamentResponseObject, error) {
	tournament, err := s.Tournaments.GetTournament(ctx, identity.FromContext(ctx).UserID, request.ID)
	return contract.GetTournament200JSONResponse(tournament), err
}

func (s *Server) UpdateTournament(
	ctx context.Context,
	request contract.UpdateTournamentRequestObject,
) (contract.UpdateTournamentResponseObject, error) {
	tournament, err := s.Tournaments.UpdateTournament(ctx, identity.FromContext(ctx).UserID, request.ID, *request.Body)
	return contract.UpdateTournament200JSONResponse(tournament), err
}

func (s *Server) DeleteTournament(
	ctx context.Context,
	request contract.DeleteTournamentRequestObject,
) (contract.DeleteTournamentResponseObject, error) {
	err := s.Tournaments.DeleteTournament(ctx, identity.FromContext(ctx).UserID, request.ID)
	return contract.DeleteTournament204Response{}, err
}

func (s *Server) PublishTournament(
	ctx context.Context,
	request contract.PublishTournamentRequestObject,
) (contract.PublishTournamentResponseObject, error) {
	tournament, err := s.Tournaments.PublishTournament(ctx, identity.FromContext(ctx).UserID, request.ID)
	return contract.PublishTournament200JSONResponse(tournament), err
}

func (s *Server) FinaliseTournament(
	ctx context.Context,
	request contract.FinaliseTournamentRequestObject,
) (contract.FinaliseTournamentResponseObject, error) {
	tournament, err := s.Tournaments.FinaliseTournament(ctx, identity.FromContext(ctx).UserID, request.ID)
	return contract.FinaliseTournament200JSONResponse(tournament), err
}

func (s *Server) GetScoreboard(
	ctx context.Context,
	request contract.GetScoreboardRequestObject,
) (contract.GetScoreboardResponseObject, error) {
	scoreboard, err := s.Tournaments.GetScoreboard(ctx, identity.FromContext(ctx).UserID, request.ID)
	return contract.GetScoreboard200JSONResponse(scoreboard), err
}

func (s *Server) ExportResults(
	ctx context.Context,
	request contract.ExportResultsRequestObject,
) (contract.ExportResultsResponseObject, error) {
	file, err := s.Tournaments.ExportResults(ctx, identity.FromContext(ctx).UserID, request.ID)
	headers := contract.ExportResults200ResponseHeaders{ContentDisposition: file.ContentDisposition}
	return contract.ExportResults200TextCsvResponse{Body: file.Content, Headers: headers}, err
}
