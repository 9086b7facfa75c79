package api

import (
	"context"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/identity"
)

func (s *Server) ListSeries(
	ctx context.Context,
	request contract.ListSeriesRequestObject,
) (contract.ListSeriesResponseObject, error) {
	page, err := s.Tournaments.ListSeries(ctx, identity.FromContext(ctx).UserID, request.Params)
	return contract.ListSeries200JSONResponse(page), err
}

func (s *Server) CreateSeries(
	ctx context.Context,
	request contract.CreateSeriesRequestObject,
) (contract.CreateSeriesResponseObject, error) {
	series, err := s.Tournaments.CreateSeries(ctx, identity.FromContext(ctx).UserID, *request.Body)
	return contract.CreateSeries201JSONResponse(series), err
}

func (s *Server) GetSeries(
	ctx context.Context,
	request contract.GetSeriesRequestObject,
) (contract.GetSeriesResponseObject, error) {
	series, err := s.Tournaments.GetSeries(ctx, identity.FromContext(ctx).UserID, request.ID)
	return contract.GetSeries200JSONResponse(series), err
}

func (s *Server) UpdateSeries(
	ctx context.Context,
	request contract.UpdateSeriesRequestObject,
) (contract.UpdateSeriesResponseObject, error) {
	series, err := s.Tournaments.UpdateSeries(ctx, identity.FromContext(ctx).UserID, request.ID, *request.Body)
	return contract.UpdateSeries200JSONResponse(series), err
}

func (s *Server) DeleteSeries(
	ctx context.Context,
	request contract.DeleteSeriesRequestObject,
) (contract.DeleteSeriesResponseObject, error) {
	err := s.Tournaments.DeleteSeries(ctx, identity.FromContext(ctx).UserID, request.ID)
	return contract.DeleteSeries204Response{}, err
}

func (s *Server) GetStandings(
	ctx context.Context,
	request contract.GetStandingsRequestObject,
) (contract.GetStandingsResponseObject, error) {
	standings, err := s.Tournaments.GetStandings(ctx, request.ID)
	return contract.GetStandings200JSONResponse(standings), err
}

func (s *Server) ExportStandings(
	ctx context.Context,
	request contract.ExportStandingsRequestObject,
) (contract.ExportStandingsResponseObject, error) {
	file, err := s.Tournaments.ExportStandings(ctx, request.ID)
	headers := contract.ExportStandings200ResponseHeaders{ContentDisposition: file.ContentDisposition}
	return contract.ExportStandings200TextCsvResponse{Body: file.Content, Headers: headers}, err
}

func (s *Server) GetRoster(
	ctx context.Context,
	request contract.GetRosterRequestObject,
) (contract.GetRosterResponseObject, error) {
	roster, err := s.Tournaments.GetRoster(ctx, request.ID)
	return contract.GetRoster200JSONResponse(roster), err
}

func (s *Server) AddRosterTeams(
	ctx context.Context,
	request contract.AddRosterTeamsRequestObject,
) (contract.AddRosterTeamsResponseObject, error) {
	roster, err := s.Tournaments.AddRosterTeams(ctx, identity.FromContext(ctx).UserID, request.ID, request.Body.Names)
	return contract.AddRosterTeams200JSONResponse(roster), err
}

func (s *Server) PreviewRoster(
	ctx context.Context,
	request contract.PreviewRosterRequestObject,
) (contract.PreviewRosterResponseObject, error) {
	preview, err := s.Tournaments.PreviewRoster(ctx, identity.FromContext(ctx).UserID, request.ID, request.Body.Text)
	return contract.PreviewRoster200JSONResponse(preview), err
}

func (s *Server) UpdateRosterTeam(
	ctx context.Context,
	request contract.UpdateRosterTeamRequestObject,
) (contract.UpdateRosterTeamResponseObject, error) {
	roster, err := s.Tournaments.UpdateRosterTeam(ctx, identity.FromContext(ctx).UserID, request.ID, *request.Body)
	return contract.UpdateRosterTeam200JSONResponse(roster), err
}

func (s *Server) DeleteRosterTeam(
	ctx context.Context,
	request contract.DeleteRosterTeamRequestObject,
) (contract.DeleteRosterTeamResponseObject, error) {
	roster, err := s.Tournaments.DeleteRosterTeam(ctx, identity.FromContext(ctx).UserID, request.ID)
	return contract.DeleteRosterTeam200JSONResponse(roster), err
}

func (s *Server) MergeRosterTeam(
	ctx context.Context,
	request contract.MergeRosterTeamRequestObject,
) (contract.MergeRosterTeamResponseObject, error) {
	roster, err := s.Tournaments.MergeRosterTeam(
		ctx,
		identity.FromContext(ctx).UserID,
		request.ID,
		request.Body.TargetTeamID,
	)
	return contract.MergeRosterTeam200JSONResponse(roster), err
}
