package tournament

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"weighpoint/server/internal/contract"
	"weighpoint/server/internal/db"
	"weighpoint/server/internal/pagination"
	"weighpoint/server/internal/problem"
	"weighpoint/server/internal/tournament/names"
)

// GetSeries returns one series.
func (s *Service) GetSeries(ctx context.Context, viewerID, id uuid.UUID) (contract.Series, error) {
	ownTeams, err := s.listOwnTeams(ctx, viewerID)
	if err != nil {
		return contract.Series{}, err
	}
	found, err := s.getSeriesDetails(ctx, []uuid.UUID{id}, ownTeams)
	if err != nil {
		return contract.Series{}, err
	}
	if len(found) == 0 {
		return contract.Series{}, errSeriesNotFound
	}
	return found[0], nil
}

// ListSeries returns one page of the series that match filter, newest first.
func (s *Service) ListSeries(
	ctx context.Context,
	viewerID uuid.UUID,
	filter contract.ListSeriesParams,
) (contract.SeriesPage, error) {
	page, err := pagination.ParsePage[sortKey](filter.Cursor, filter.Limit)
	if err != nil {
		return contract.SeriesPage{}, err
	}
	ownTeams, err := s.listOwnTeams(ctx, viewerID)
	if err != nil {
		return contract.SeriesPage{}, err
	}
	params := db.ListSeriesKeysParams{
		NameText:   names.Clean(getValueOr(filter.Q, "")),
		IsMine:     getValueOr(filter.Mine, false),
		ViewerID:   viewerID,
		EnteredIds: mapSlice(ownTeams, func(team db.RosterTeam) uuid.UUID { return team.SeriesID }),
		RowLimit:   page.QueryLimit(),
	}
	if page.After != nil {
		params.BeforeCreatedAt, params.BeforeID = &page.After.Time, page.After.ID
	}
	rows, err := s.queries.ListSeriesKeys(ctx, params)
	if err != nil {
		return contract.SeriesPage{}, fmt.Errorf("list series: %w", err)
	}
	ids, nextCursor, err := trimKeys(
		page,
		mapSlice(rows, func(row db.ListSeriesKeysRow) sortKey { return sortKey{ID: row.ID, Time: row.CreatedAt} }),
	)
	if err != nil {
		return contract.SeriesPage{}, err
	}
	found, err := s.getSeriesDetails(ctx, ids, ownTeams)
	return contract.SeriesPage{Series: found, NextCursor: nextCursor}, err
}

// CreateSeries stores a series without events.
func (s *Service) CreateSeries(
	ctx context.Context,
	hostID uuid.UUID,
	input contract.SeriesInput,
) (contract.Series, error) {
	id := uuid.New()
	if err := s.runWrite(ctx, func(tx transaction) error { return tx.saveSeries(ctx, hostID, id, input) }); err != nil {
		return contract.Series{}, err
	}
	return s.GetSeries(ctx, hostID, id)
}

// UpdateSeries replaces the settings of a series, which rescores its events that are not final.
func (s *Service) UpdateSeries(
	ctx context.Context,
	hostID, id uuid.UUID,
	input contract.SeriesInput,
) (contract.Series, error) {
	err := s.changeSeries(ctx, hostID, id, func(tx transaction) error {
		if err := tx.saveSeries(ctx, hostID, id, input); err != nil {
			return err
		}
		return tx.markSeriesEventsChanged(ctx, id)
	})
	if err != nil {
		return contract.Series{}, err
	}
	return s.GetSeries(ctx, hostID, id)
}

// DeleteSeries removes a series that has no events, with its roster.
func (s *Service) DeleteSeries(ctx context.Context, hostID, id uuid.UUID) error {
	return s.changeSeries(ctx, hostID, id, func(tx transaction) error {
		eventIDs, err := tx.queries.ListSeriesEventIDs(ctx, id)
		if err != nil {
			return fmt.Errorf("list series events: %w", err)
		}
		if len(eventIDs) > 0 {
			return problem.Conflict("A series with events can't be deleted.")
		}
		return wrapError("delete series", tx.queries.DeleteSeries(ctx, id))
	})
}

// changeSeries runs change for the host of a series, and notifies the viewers of its standings.
func (s *Service) changeSeries(ctx context.Context, hostID, id uuid.UUID, change func(transaction) error) error {
	return s.runWrite(ctx, func(tx transaction) error {
		if err := tx.lockHost(ctx, &hostID); err != nil {
			return err
		}
		if err := tx.checkSeriesHost(ctx, hostID, id); err != nil {
			return err
		}
		if err := change(tx); err != nil {
			return err
		}
		return tx.markSeriesChanged(ctx, &id)
	})
}

func (tx transaction) getSeries(ctx context.Context, id uuid.UUID) (db.Series, error) {
	series, err := tx.queries.GetSeries(ctx, id)
	return series, wrapLookupError("get series", err, errSeriesNotFound)
}

func (tx transaction) checkSeriesHost(ctx context.Context, hostID, id uuid.UUID) error {
	series, err := tx.getSeries(ctx, id)
	if err == nil && !isSameID(series.HostID, hostID) {
		return errNotHost
	}
	return err
}

func (tx transaction) saveSeries(ctx context.Context, hostID, id uuid.UUID, input contract.SeriesInput) error {
	name, err := names.Require("name", input.Name)
	if err != nil {
		return err
	}
	clubRules, err := encodeClubRules(new(getValueOr(input.ClubRules, DefaultClubRules())))
	if err != nil {
		return err
	}
	params := db.SaveSeriesParams{
		ID:        id,
		HostID:    &hostID,
		Name:      name,
		Year:      int32(input.Year),
		ClubRules: clubRules,
		Now:       tx.now,
	}
	if input.BestEventCount != nil {
		params.BestEventCount = new(int32(*input.BestEventCount))
	}
	return wrapError("save series", tx.queries.SaveSeries(ctx, params))
}

func (s *Service) listOwnTeams(ctx context.Context, viewerID uuid.UUID) ([]db.RosterTeam, error) {
	if viewerID == uuid.Nil {
		return nil, nil
	}
	teams, err := s.queries.ListUserTeams(ctx, viewerID)
	return teams, wrapError("list user teams", err)
}

func (s *Service) getSeriesDetails(
	ctx context.Context,
	ids []uuid.UUID,
	ownTeams []db.RosterTeam,
) ([]contract.Series, error) {
	rows, err := s.queries.GetSeriesDetails(ctx, db.GetSeriesDetailsParams{Ids: ids, Now: s.clock.Now()})
	if err != nil {
		return nil, fmt.Errorf("get series details: %w", err)
	}
	found := make([]contract.Series, len(rows))
	for index, row := range rows {
		if found[index], err = s.convertSeries(row, ownTeams); err != nil {
			return nil, err
		}
	}
	return found, nil
}

func (s *Service) convertSeries(row db.GetSeriesDetailsRow, ownTeams []db.RosterTeam) (contract.Series, error) {
	clubRules, err := decodeClubRules(row.Series.ClubRules)
	if err != nil {
		return contract.Series{}, err
	}
	series := contract.Series{
		ID:              row.Series.ID,
		HostID:          row.Series.HostID,
		HostName:        getValueOr(row.HostName, formerHostName),
		Name:            row.Series.Name,
		Year:            int(row.Series.Year),
		ClubRules:       clubRules,
		RuleSentences:   describeSeriesRules(row.Series.BestEventCount, clubRules),
		EventCount:      int(row.EventCount),
		FinalEventCount: int(row.FinalEventCount),
		LiveEventCount:  int(row.LiveEventCount),
		TeamCount:       int(row.TeamCount),
		ShareURL:        s.publicURL.JoinPath(StandingsPath, row.Series.ID.String()).String(),
	}
	if row.Series.BestEventCount != nil {
		series.BestEventCount = new(int(*row.Series.BestEventCount))
	}
	for _, team := range ownTeams {
		if team.SeriesID == series.ID {
			series.MyTeamID = &team.ID
		}
	}
	return series, nil
}
